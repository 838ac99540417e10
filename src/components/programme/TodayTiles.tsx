import { StyleSheet } from 'react-native';

import { Card, Inline, Text } from '@/components/common';
import { useAppSelector } from '@/hooks/store';
import { useLayoutRoom } from '@/hooks/useLayoutRoom';
import { useToday } from '@/hooks/useToday';
import { streakOn } from '@/services/programme/days';
import { selectCurrentPain, selectStreakDays } from '@/store/slices/programme';
import { SPACE } from '@/theme';
import type { Level } from '@/types/exercise';
import { countOf } from '@/utils/text';

export function TodayTiles({ level }: { level: Level }) {
  const { short, largeText } = useLayoutRoom();
  const streak = streakOn(useAppSelector(selectStreakDays), useToday());
  const pain = useAppSelector(selectCurrentPain);
  const tiles = [
    { value: streak, label: 'Day streak', spoken: `Streak: ${countOf(streak, 'day')}` },
    {
      value: pain ?? '–',
      label: 'Pain now',
      spoken: `Pain now: ${pain === undefined ? 'not recorded' : `${pain} of 10`}`,
    },
    { value: level, label: 'Level', spoken: `Level ${level} of 5` },
  ];
  return (
    <Inline wrap={largeText} style={styles.tiles}>
      {tiles.map(({ value, label, spoken }) => (
        <Card
          key={label}
          flush
          accessible
          role="img"
          aria-label={spoken}
          style={[styles.tile, !largeText && styles.equal]}
        >
          <Text variant={short ? 'title' : 'question'} tone="brand" centred>
            {value}
          </Text>
          <Text variant="caption" tone="secondary" centred>
            {label}
          </Text>
        </Card>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: { flexGrow: 1, paddingVertical: SPACE.s, paddingHorizontal: SPACE.xs },
  equal: { flexBasis: 0 },
});
