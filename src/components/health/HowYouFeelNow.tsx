import { ChoiceCard, Stack, Text } from '@/components/common';
import type { Answers } from '@/types/health';

type Feeling = Answers['self-harm'];

const QUESTION = 'How are things now?';
const FEELINGS = [
  { value: 'no', label: 'The thoughts have passed' },
  { value: 'thoughts', label: 'I still have them, but I have support and can stay safe' },
  { value: 'unsafe', label: 'I do not feel safe' },
] as const;

interface Props {
  value: Feeling;
  onChange(value: Feeling): void;
}

/** The way back after thoughts of self-harm. */
export function HowYouFeelNow({ value, onChange }: Props) {
  return (
    <Stack gap="s">
      <Text variant="label" heading={3}>
        {QUESTION}
      </Text>
      <Stack gap="s">
        {FEELINGS.map((feeling) => (
          <ChoiceCard
            key={feeling.value}
            title={feeling.label}
            selected={feeling.value === value}
            onPress={() => onChange(feeling.value)}
          />
        ))}
      </Stack>
    </Stack>
  );
}
