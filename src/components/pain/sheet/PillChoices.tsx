import { Inline, Pill, Stack, Text } from '@/components/common';
import { keysOf, toggled } from '@/utils/collections';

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

interface OneProps<T extends string> {
  title: string;
  labels: Record<T, string>;
  chosen?: T;
  onChange(chosen?: T): void;
}

/** At most one of them. */
export function PillChoice<T extends string>({
  title,
  labels,
  chosen,
  onChange,
}: OneProps<T>) {
  return (
    <PillChoices
      title={title}
      options={keysOf(labels)}
      chosen={chosen && [chosen]}
      labelOf={(option) => labels[option]}
      onChange={(all) => onChange(all.pop())}
    />
  );
}
