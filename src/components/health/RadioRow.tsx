import { Inline, Pill, Stack, Text } from '@/components/common';

interface Props<T> {
  label: string;
  choices: readonly { value: T; label: string }[];
  value: T | undefined;
  onChange(value: T): void;
}

/** A short question among others, with nothing chosen at first. */
export function RadioRow<T>({ label, choices, value, onChange }: Props<T>) {
  return (
    <Stack gap="s">
      <Text variant="large">{label}</Text>
      <Inline role="radiogroup" aria-label={label} wrap>
        {choices.map((choice) => (
          <Pill
            key={choice.label}
            role="radio"
            label={choice.label}
            selected={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </Inline>
    </Stack>
  );
}
