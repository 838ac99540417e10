import type { Text as NativeText } from 'react-native';

import { moveFocusTo } from '@/platform/focus';

import { Stack } from './layout';
import { useOnStage } from './Offstage';
import { Text, type TextVariant } from './Text';

const takeFocus = (node: NativeText | null) => void (node && moveFocusTo(node));

interface Props {
  question: string;
  hint?: string;
  variant?: TextVariant;
  centred?: boolean;
}

/** A step's question. It takes the focus, so a screen reader or keyboard starts from it. */
export function Prompt({ question, hint, variant = 'title', centred }: Props) {
  return (
    <Stack gap="xs">
      <Text
        key={question}
        ref={useOnStage() ? takeFocus : undefined}
        variant={variant}
        heading={2}
        centred={centred}
      >
        {question}
      </Text>
      {hint && (
        <Text tone="secondary" centred={centred}>
          {hint}
        </Text>
      )}
    </Stack>
  );
}
