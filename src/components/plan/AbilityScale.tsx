import { RadioRow } from '@/components/health/RadioRow';

const SCORES = Array.from({ length: 11 }, (_, value) => ({
  value,
  label: String(value),
}));

export const AbilityScale = ({
  value,
  onChange,
}: {
  value?: number;
  onChange(score: number): void;
}) => (
  <RadioRow
    label="How well can you do it now? 0 is not at all, and 10 is as well as before."
    choices={SCORES}
    value={value}
    onChange={onChange}
  />
);
