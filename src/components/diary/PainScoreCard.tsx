import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, Fill, Inline, Text } from '@/components/common';
import { useAppSelector } from '@/hooks/store';
import { reachOf } from '@/services/diary/reach';
import type { Scored } from '@/services/pain/changes';
import { placeLabel } from '@/services/pain/places';
import { selectLife } from '@/store/slices/health';
import type { RootState } from '@/store/types';
import { SPACE } from '@/theme';
import type { TrackedPain } from '@/types/painFact';
import { lastOf } from '@/utils/collections';

import { ReachChoice } from './ReachChoice';
import { ScoreKeys } from './ScoreKeys';

interface Props {
  pain: TrackedPain;
  said?: Scored;
  /** False for an earlier time, to which the last score is no guide. */
  isNow: boolean;
  onChange(said: Scored): void;
}

/** The way that it last took from this side, even if it has since drawn back. */
const selectRoute = (state: RootState, { id, side }: TrackedPain) =>
  lastOf(
    selectLife(state).facts.filter(
      ({ painId, description }) =>
        painId === id && description?.side === side && description.travelsTo?.length
    )
  )?.description?.travelsTo;

export const PainScoreCard = memo(({ pain, said, isNow, onChange }: Props) => {
  const route = useAppSelector((state) => selectRoute(state, pain));
  const [asking, setAsking] = useState(false);
  const label = placeLabel(pain);
  const reach = reachOf({ ...pain, ...said }).name;
  const change = (part: Partial<Scored>) =>
    onChange({ ...said, ...part, painId: pain.id });
  return (
    <Card>
      <Inline>
        <Fill>
          <Text variant="label" heading={2}>
            {label}
          </Text>
        </Fill>
        {isNow && <Text tone="secondary">{`was ${pain.intensity}`}</Text>}
      </Inline>
      <ScoreKeys
        label={label}
        value={said?.ended ? 'gone' : said?.score}
        was={isNow ? pain.intensity : undefined}
        onChange={(key) =>
          change({ ended: key === 'gone', score: key === 'gone' ? undefined : key })
        }
      />
      {said?.ended && (
        <Text variant="caption" tone="secondary" aria-live="polite">
          It leaves your map, and its history stays. If it may come back soon, choose 0.
        </Text>
      )}
      {route &&
        !said?.ended &&
        (asking ? (
          <ReachChoice
            pain={{ ...pain, ...said }}
            route={route}
            onChange={(travelsTo) => change({ travelsTo })}
          />
        ) : (
          <Button
            variant="link"
            label={`${reach ? `Travels to your ${reach}` : 'Does not travel'}. Change`}
            onPress={() => setAsking(true)}
            style={styles.travel}
          />
        ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  travel: { alignSelf: 'flex-start', marginVertical: -SPACE.s },
});
