import { Inline, Pill, Text } from '@/components/common';
import { capitalise } from '@/utils/text';

interface Props<T> {
  title: string;
  options: readonly T[];
  chosen: T;
  onChoose(option: T): void;
}

export function OneOf<T extends string>({ title, options, chosen, onChoose }: Props<T>) {
  return (
    <>
      <Text variant="strong" aria-hidden>
        {title}
      </Text>
      <Inline wrap gap="xs" role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <Pill
            key={option}
            role="radio"
            label={capitalise(option)}
            selected={option === chosen}
            onPress={() => onChoose(option)}
          />
        ))}
      </Inline>
    </>
  );
}
