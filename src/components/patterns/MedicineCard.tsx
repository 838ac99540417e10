import { Card, Stack, Text } from '@/components/common';
import { MEDICINE_WORDS } from '@/config/patterns/words/relief';
import type { Judged } from '@/services/patterns/relief';
import { listOf } from '@/utils/text';

const STRIPS = {
  avoid: { tint: 'danger', icon: 'cancel', label: 'Avoid, unless prescribed' },
  suggested: { tint: 'go', icon: 'pill', label: 'May suit you' },
  askFirst: {
    tint: 'caution',
    icon: 'alert-outline',
    label: 'Only if a pharmacist agrees',
  },
} as const;

interface Props {
  kind: keyof typeof STRIPS;
  medicines: readonly Judged[];
}

export function MedicineCard({ kind, medicines }: Props) {
  if (medicines.length === 0) {
    return null;
  }
  return (
    <Card strip={STRIPS[kind]}>
      {kind === 'suggested' && medicines.length > 1 && (
        <Text>Try one at a time, in this order.</Text>
      )}
      {medicines.map(({ medicine, because }) => (
        <Stack key={medicine} gap="xs">
          <Text variant="label" heading={2}>
            {MEDICINE_WORDS[medicine].name}
          </Text>
          <Text tone="secondary">{MEDICINE_WORDS[medicine].such}</Text>
          {because.length > 0 && <Text>You said that {listOf(because)}.</Text>}
        </Stack>
      ))}
    </Card>
  );
}
