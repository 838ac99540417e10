import { Stack, Text } from '@/components/common';
import { Bullets } from '@/components/health/Bullets';

interface Props {
  title: string;
  text?: string;
  lines?: readonly string[];
  warning?: string;
}

/** A titled part of a card. With nothing to say, it is left out. */
export function Section({ title, text, lines = [], warning }: Props) {
  if (!text && lines.length === 0) {
    return null;
  }
  return (
    <Stack gap="xs">
      <Text variant="label" heading={3}>
        {title}
      </Text>
      {text && <Text>{text}</Text>}
      <Bullets lines={lines} warning={warning} />
    </Stack>
  );
}
