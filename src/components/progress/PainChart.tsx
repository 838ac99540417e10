import moment from 'moment';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card, DrawingView, Inline, Text } from '@/components/common';
import { TONES } from '@/components/diary/tones';
import { useLayoutRoom } from '@/hooks/useLayoutRoom';
import { drawPainChart, type ChartLook } from '@/services/progress/painChart';
import { summarise } from '@/services/progress/summary';
import { SIZE, SPACE, TYPE, useColours } from '@/theme';
import type { Span, TrendLine } from '@/types/trend';
import { daysBetween } from '@/utils/dates';

const MANY_POINTS = 10;

/** One place's line, or that of the scores after exercise, with how it went. */
export function PainChart({ line, span }: { line: TrendLine; span: Span }) {
  const colours = useColours();
  const { largeText } = useLayoutRoom();
  const { width } = useWindowDimensions();
  const { title, direction, headline, detail } = summarise(line);
  const isLong = daysBetween(span.from, span.to) > 180;
  const look: ChartLook = {
    width: Math.min(width, SIZE.column) - 2 * (SPACE.gutter + SPACE.l),
    height: largeText ? 180 : 130,
    fontSize: (largeText ? TYPE.section : TYPE.caption).fontSize,
    markSize: line.points.length > MANY_POINTS ? 2.5 : 4,
    ink: { line: colours.brand, label: colours.secondary, grid: colours.line },
    dayOf: (day) => moment(day).format(isLong ? 'MMM YYYY' : 'D MMM'),
  };
  return (
    <Card>
      <Inline wrap style={styles.heading}>
        <Text variant="label" heading={3} style={styles.words}>
          {title}
        </Text>
        <Text variant="strong" tone={TONES[direction]} style={styles.words}>
          {headline}
        </Text>
      </Inline>
      <DrawingView
        drawing={drawPainChart(line.points, span, look)}
        label={`Chart of your pain from ${look.dayOf(span.from)} to ${look.dayOf(
          span.to
        )}: ${title}`}
      />
      <Text variant="caption" tone="secondary">
        {detail}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between' },
  words: { maxWidth: '100%' },
});
