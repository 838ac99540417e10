import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { makeStyles, RADIUS, SIZE, SPACE, useColours } from '@/theme';

import { Stack } from './layout';
import { Notice } from './Notice';
import { Text, textStyle } from './Text';

interface Props extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  error?: string;
}

export function TextField({ label, error, style, ...props }: Props) {
  const styles = useStyles();
  const { secondary } = useColours();
  return (
    <Stack gap="xs">
      <Text variant="strong" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={secondary}
        {...props}
        style={[
          textStyle('large'),
          styles.input,
          props.multiline && styles.tall,
          !!error && styles.wrong,
          style,
        ]}
      />
      <Notice tint="danger">{error}</Notice>
    </Stack>
  );
}

const useStyles = makeStyles((colours) => ({
  input: {
    minHeight: SIZE.button,
    padding: SPACE.m,
    borderRadius: RADIUS.input,
    borderWidth: 2,
    borderColor: colours.secondary,
    backgroundColor: colours.card,
    color: colours.text,
  },
  tall: { minHeight: 120, textAlignVertical: 'top' },
  wrong: { borderColor: colours.danger },
}));
