import type { StaticScreenProps } from '@react-navigation/native';

import { Badge, Card, Screen, Stack, Text } from '@/components/common';
import { PainFigure } from '@/components/pain/PainFigure';
import type { Tint } from '@/constants/colours';
import { useToday } from '@/hooks/useToday';
import { compareMaps, type Change } from '@/services/pain/compare';
import type { HistoryEntry } from '@/services/pain/history';
import { placeLabel } from '@/services/pain/places';
import type { TrackedPain } from '@/types/painFact';
import { dayAndTime } from '@/utils/dates';
import { capitalise } from '@/utils/text';

const TINTS: Record<Change['kind'], Tint> = {
  worse: 'danger',
  spread: 'caution',
  new: 'caution',
  moved: 'neutral',
  'not scored': 'neutral',
  same: 'neutral',
  better: 'go',
  gone: 'go',
};

const score = (pain?: TrackedPain, earlier?: TrackedPain) =>
  !pain
    ? 'not marked'
    : pain.scoredAt === earlier?.scoredAt
    ? 'not scored again'
    : `${pain.intensity} of 10`;

export function CompareScreen({
  route,
}: StaticScreenProps<{ earlier: HistoryEntry; later: HistoryEntry }>) {
  const { earlier, later } = route.params;
  const today = useToday().date;
  return (
    <Screen title="What changed">
      <Card>
        <Stack gap="l">
          {compareMaps(earlier.map, later.map).map(({ pain, kind, before, after }) => (
            <Stack key={pain.id} gap="xs">
              <Badge tint={TINTS[kind]} label={capitalise(kind)} />
              <Text variant="label">{placeLabel(pain)}</Text>
              <Text tone="secondary">{`Was ${score(before)}, then ${score(
                after,
                before
              )}`}</Text>
            </Stack>
          ))}
        </Stack>
      </Card>
      {Object.entries({ Before: earlier, After: later }).map(([name, entry]) => (
        <Card key={name}>
          <Text variant="label" heading={2}>{`${name}: ${dayAndTime(
            entry.at,
            today
          )}`}</Text>
          <PainFigure pains={entry.map} />
        </Card>
      ))}
    </Screen>
  );
}
