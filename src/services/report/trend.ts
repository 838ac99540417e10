import { drawPainChart } from '@/services/progress/painChart';
import { countScores, spanOf } from '@/services/progress/trend';
import { countOf } from '@/utils/text';

import type { ReportInput } from './input';
import { INK, TYPE } from './look';
import { dayOf, figure, line, section, small } from './parts';

const ON_PAPER = {
  width: 506,
  height: 148,
  fontSize: TYPE.small,
  markSize: 2,
  ink: { session: INK.brand, map: INK.text, label: INK.quiet, grid: INK.line },
  dayOf,
};

export function trendSection({ trend }: ReportInput) {
  const key = [
    '0 is no pain and 10 is the worst. ',
    `Diamonds: the worst pain on a body map (${countOf(
      countScores(trend, 'map'),
      'map'
    )}). `,
    `Dots: pain after exercising (${countOf(
      countScores(trend, 'session'),
      'session'
    )}). `,
    trend.some(({ count }) => count > 1) && 'Scores that lie close in time are averaged.',
  ];
  return section(
    'Pain over time',
    trend.length > 0
      ? [
          line(
            figure(() => drawPainChart(trend, spanOf(trend), ON_PAPER)),
            6
          ),
          small(key, 2),
        ]
      : line('No pain scores yet.', 4)
  );
}
