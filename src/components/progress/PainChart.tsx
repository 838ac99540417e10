import moment from 'moment';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { DrawingView, Fill, Inline, Stack, Text } from '@/components/common';
import { useLayoutRoom } from '@/hooks/useLayoutRoom';
import { drawPainChart, markOf, type ChartLook } from '@/services/progress/painChart';
import { countScores, spanOf, type PainTrend } from '@/services/progress/trend';
import { SIZE, SPACE, TYPE, useColours } from '@/theme';
import { keysOf } from '@/utils/collections';
import { countOf } from '@/utils/text';

const LEGEND = {
  session: { words: 'Dots: pain after exercise', noun: 'session' },
  map: { words: 'Diamonds: worst pain on a map', noun: 'map' },
};
const MANY_POINTS = 20;

export function PainChart({ points, asked }: PainTrend) {
  const colours = useColours();
  const { largeText } = useLayoutRoom();
  const { width } = useWindowDimensions();
  const span = spanOf(points, asked);
  const isLong = moment(span.to).diff(span.from, 'months') >= 6;
  const look: ChartLook = {
    width: Math.min(width, SIZE.column) - 2 * (SPACE.gutter + SPACE.l),
    height: largeText ? 240 : 200,
    fontSize: (largeText ? TYPE.section : TYPE.caption).fontSize,
    markSize: points.length > MANY_POINTS ? 2.5 : 4,
    ink: {
      session: colours.brand,
      map: colours.text,
      label: colours.secondary,
      grid: colours.line,
    },
    dayOf: (time) => moment(time).format(isLong ? 'MMM YYYY' : 'D MMM'),
  };
  return (
    <Stack gap="xs">
      <DrawingView
        drawing={drawPainChart(points, span, look)}
        label={`Chart of your pain from ${look.dayOf(span.from)} to ${look.dayOf(
          span.to
        )}`}
      />
      {keysOf(LEGEND)
        .filter((kind) => countScores(points, kind) > 0)
        .map((kind) => (
          <Inline key={kind}>
            <DrawingView
              drawing={{
                box: [-10, -10, 20, 20],
                shapes: [markOf(kind, [0, 0], { ...look, markSize: 4 })],
              }}
              style={styles.mark}
            />
            <Fill>
              <Text variant="caption">
                {`${LEGEND[kind].words} (${countOf(
                  countScores(points, kind),
                  LEGEND[kind].noun
                )})`}
              </Text>
            </Fill>
          </Inline>
        ))}
      <Text variant="caption" tone="secondary">
        0 is no pain and 10 is the worst, so lower is better.
        {points.some(({ count }) => count > 1) && ' Scores close in time are averaged.'}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ mark: { width: 20, height: 20 } });
