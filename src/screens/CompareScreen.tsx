import type { StaticScreenProps } from '@react-navigation/native';

import { Badge, Card, Screen, Stack, Text } from '@/components/common';
import { PainFigure } from '@/components/pain/PainFigure';
import type { Tint } from '@/constants/colours';
import { compareEntries, type Change } from '@/services/pain/compare';
import { placeKey, placeLabel } from '@/services/pain/places';
import type { PainEntry } from '@/types/pain';
import { dayAndTime } from '@/utils/dates';
import { capitalise } from '@/utils/text';

const TINTS: Record<Change['kind'], Tint> = {
  worse: 'danger',
  new: 'caution',
  same: 'neutral',
  better: 'go',
  gone: 'go',
};

const score = (intensity?: number) =>
  intensity === undefined ? 'not marked' : `${intensity} of 10`;

export function CompareScreen({
  route,
}: StaticScreenProps<{ earlier: PainEntry; later: PainEntry }>) {
  const { earlier, later } = route.params;
  return (
    <Screen title="What changed">
      <Card>
        <Stack gap="l">
          {compareEntries(earlier.entries, later.entries).map(
            ({ place, kind, before, after }) => (
              <Stack key={placeKey(place)} gap="xs">
                <Badge tint={TINTS[kind]} label={capitalise(kind)} />
                <Text variant="label">{placeLabel(place)}</Text>
                <Text tone="secondary">{`Was ${score(before)}, then ${score(
                  after
                )}`}</Text>
              </Stack>
            )
          )}
        </Stack>
      </Card>
      {Object.entries({ Before: earlier, After: later }).map(([name, entry]) => (
        <Card key={name}>
          <Text variant="label" heading={2}>{`${name}: ${dayAndTime(
            entry.createdAt
          )}`}</Text>
          <PainFigure pains={entry.entries} />
        </Card>
      ))}
    </Screen>
  );
}
