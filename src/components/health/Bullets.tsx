import { StyleSheet } from 'react-native';

import { Fill, Icon, Inline, Stack, Text } from '@/components/common';
import { useColours } from '@/theme';

interface Props {
  lines: readonly string[];
  /** The line that stands apart, last, as a warning. */
  warning?: string;
}

export function Bullets({ lines, warning }: Props) {
  const { caution } = useColours();
  return (
    <Stack gap="xs">
      {lines
        .filter((line) => line !== warning)
        .map((line) => (
          <Inline key={line} style={styles.line}>
            <Text variant="strong" tone="brand" centred aria-hidden style={styles.dot}>
              •
            </Text>
            <Fill>
              <Text>{line}</Text>
            </Fill>
          </Inline>
        ))}
      {warning && (
        <Inline style={styles.line}>
          <Icon name="alert-outline" colour={caution} size={20} />
          <Fill>
            <Text>{warning}</Text>
          </Fill>
        </Inline>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
  dot: { minWidth: 20 },
});
