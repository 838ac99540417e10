import type { Drawing, Shape } from '@/types/drawing';
import type { TrendPoint } from '@/types/report';
import { countOf } from '@/utils/text';

import type { ReportInput } from './input';
import { INK, TYPE } from './look';
import { dayOf, figure, line, section, small } from './parts';

const PLOT = { width: 470, height: 120 };
const SCORES = [0, 2, 4, 6, 8, 10];

const label = (
  text: string,
  x: number,
  y: number,
  textAnchor: 'start' | 'middle' | 'end'
): Shape => ({
  kind: 'text',
  text,
  x,
  y,
  textAnchor,
  fill: INK.quiet,
  fontSize: TYPE.small,
});

/** Shapes tell the two kinds of score apart, as colour would not in black and white. */
function drawTrend(points: readonly TrendPoint[]): Drawing {
  const times = points.map(({ time }) => time);
  const [first, last] = [Math.min(...times), Math.max(...times)];
  const x = (time: number) =>
    PLOT.width * (last > first ? (time - first) / (last - first) : 0.5);
  const y = (score: number) => PLOT.height * (1 - score / 10);
  const at = ({ time, score }: TrendPoint) =>
    `${x(time).toFixed(1)} ${y(score).toFixed(1)}`;
  const sessions = points.filter(({ kind }) => kind === 'session');
  const below = PLOT.height + 15;
  const dates =
    dayOf(first) === dayOf(last)
      ? [label(dayOf(first), PLOT.width / 2, below, 'middle')]
      : [
          label(dayOf(first), 0, below, 'start'),
          label(dayOf(last), PLOT.width, below, 'end'),
        ];
  return {
    box: [-24, -8, PLOT.width + 36, PLOT.height + 28],
    shapes: [
      ...SCORES.flatMap((score): Shape[] => [
        {
          kind: 'path',
          d: `M0 ${y(score)}H${PLOT.width}`,
          stroke: INK.line,
          strokeWidth: 0.5,
        },
        label(String(score), -9, y(score) + 3, 'end'),
      ]),
      ...dates,
      ...points
        .filter(({ kind }) => kind === 'map')
        .map(
          (point): Shape => ({
            kind: 'path',
            d: `M${at(point)}m0 -4l4 4l-4 4l-4 -4z`,
            stroke: INK.text,
            strokeWidth: 1,
          })
        ),
      {
        kind: 'path',
        d: sessions
          .map((point, index) => `${index > 0 ? 'L' : 'M'}${at(point)}`)
          .join(''),
        stroke: INK.brand,
        strokeWidth: 1.2,
      },
      ...sessions.map(
        ({ time, score }): Shape => ({
          kind: 'circle',
          cx: x(time),
          cy: y(score),
          r: 2,
          fill: INK.brand,
        })
      ),
    ],
  };
}

export function trendSection({ trend }: ReportInput) {
  const total = (kind: TrendPoint['kind']) =>
    trend.reduce((sum, point) => sum + (point.kind === kind ? point.count : 0), 0);
  const key = [
    '0 is no pain and 10 is the worst. ',
    `Diamonds: the worst pain on a body map (${countOf(total('map'), 'map')}). `,
    `Dots: pain after exercising (${countOf(total('session'), 'session')}). `,
    trend.some(({ count }) => count > 1) && 'Scores that lie close in time are averaged.',
  ];
  return section(
    'Pain over time',
    trend.length > 0
      ? [
          line(
            figure(() => drawTrend(trend)),
            6
          ),
          small(key, 2),
        ]
      : line('No pain scores yet.', 4)
  );
}
