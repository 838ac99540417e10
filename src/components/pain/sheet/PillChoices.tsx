import { Inline, Pill, Stack, Text } from '@/components/common';
import { toggled } from '@/utils/collections';

interface Props<T> {
  title?: string;
  options: readonly T[];
  chosen?: readonly T[];
  labelOf(option: T): string;
  onChange(chosen: T[]): void;
}

/** Any number of a few short answers. */
export function PillChoices<T extends string>({
  title,
  options,
  chosen = [],
  labelOf,
  onChange,
}: Props<T>) {
  return (
    <Stack gap="s">
      {title && (
        <Text variant="label" heading={3}>
          {title}
        </Text>
      )}
      <Inline wrap>
        {options.map((option) => (
          <Pill
            key={option}
            role="checkbox"
            label={labelOf(option)}
            selected={chosen.includes(option)}
            onPress={() => onChange(toggled(chosen, option))}
          />
        ))}
      </Inline>
    </Stack>
  );
}
