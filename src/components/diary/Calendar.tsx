import { StyleSheet, View } from 'react-native';

import { DrawingView, Icon, Text } from '@/components/common';
import { DayPicker } from '@/components/common/DayPicker';
import { inkOnPain, PAIN_COLOURS } from '@/constants/colours';
import { drawDots, viewOf } from '@/services/diary/smallBody';
import type { HistoryEntry } from '@/services/pain/history';
import { chipLabel } from '@/services/pain/words';
import { RADIUS, useColours } from '@/theme';
import { groupBy } from '@/utils/collections';
import { dayOf } from '@/utils/dates';

interface Props {
  day: string;
  today: string;
  entries: readonly HistoryEntry[];
  /** Days that hold something, though perhaps no score. */
  written: readonly string[];
  onChange(day: string): void;
}

/** A month of small bodies, each with its day's highest scores. */
export function Calendar({ day, today, entries, written, onChange }: Props) {
  const colours = useColours();
  const scored = entries
    .flatMap(({ told }) => told)
    .filter(({ fact }) => fact.score !== null)
    .sort((a, b) => b.pain.intensity - a.pain.intensity);
  const highestOf = (told: typeof scored) =>
    groupBy(told, ({ pain }) => pain.id).map(([{ pain }]) => pain);
  const view = viewOf(highestOf(scored));

  function about(shown: string) {
    const pains = highestOf(scored.filter(({ fact }) => dayOf(fact.at) === shown));
    const worst = pains[0]?.intensity;
    if (worst === undefined) {
      const isWritten = written.includes(shown);
      return {
        words: isWritten ? 'Has entries' : undefined,
        picture: (shown <= today || isWritten) && (
          <View style={styles.cell}>{isWritten && <Icon name="circle-small" />}</View>
        ),
      };
    }
    return {
      words: pains.map(chipLabel).join(', '),
      picture: (
        <View style={styles.cell}>
          <DrawingView
            drawing={drawDots(pains.reverse(), view, colours)}
            style={styles.body}
          />
          <Text
            variant="caption"
            centred
            maxFontSizeMultiplier={1}
            colour={inkOnPain(worst)}
            style={[styles.score, { backgroundColor: PAIN_COLOURS[worst] }]}
          >
            {worst}
          </Text>
        </View>
      ),
    };
  }

  return <DayPicker value={day} max={today} onChange={onChange} about={about} />;
}

const styles = StyleSheet.create({
  cell: { height: 48, flexDirection: 'row', alignItems: 'center' },
  body: { width: 22, height: 44 },
  score: {
    width: 18,
    alignSelf: 'flex-end',
    borderRadius: RADIUS.input,
    overflow: 'hidden',
    fontWeight: '700',
  },
});
