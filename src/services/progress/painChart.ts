import type { Drawing, Point, Shape } from '@/types/drawing';
import type { ScoreKind, TrendPoint } from '@/types/trend';

import { ofKind, type Span } from './trend';

const SCORES = [0, 2, 4, 6, 8, 10];
/** A letter's width against its height, on the wide side. */
const LETTER = 0.6;

export interface ChartLook {
  width: number;
  height: number;
  fontSize: number;
  /** The radius of a dot. The lines are in proportion to it. */
  markSize: number;
  ink: Record<ScoreKind | 'label' | 'grid', string>;
  dayOf(time: number): string;
}

const pair = ([x, y]: Point) => `${x.toFixed(1)} ${y.toFixed(1)}`;

/** Shapes tell the two kinds of score apart, as colour would not in black and white. */
export function markOf(
  kind: ScoreKind,
  at: Point,
  { markSize, ink }: Pick<ChartLook, 'markSize' | 'ink'>
): Shape {
  const r = markSize * 1.8;
  return kind === 'session'
    ? { kind: 'circle', cx: at[0], cy: at[1], r: markSize, fill: ink.session }
    : {
        kind: 'path',
        d: `M${pair(at)}m0 -${r}l${r} ${r}l-${r} ${r}l-${r} -${r}z`,
        stroke: ink.map,
        strokeWidth: markSize / 2,
      };
}

type Anchor = 'start' | 'middle' | 'end';

/** Both ends, and the middle too where it is another day and there is room. */
function datesOf({ from, to }: Span, width: number, { dayOf, fontSize }: ChartLook) {
  const [first, middle, last] = [dayOf(from), dayOf((from + to) / 2), dayOf(to)];
  const room =
    (Math.max(first.length, last.length) + 1 + middle.length / 2) * fontSize * LETTER;
  const dates: [text: string, x: number, anchor: Anchor][] = [];
  if (first !== last) {
    dates.push([first, 0, 'start'], [last, width, 'end']);
  }
  if (first === last || (middle !== first && middle !== last && room < width / 2)) {
    dates.push([middle, width / 2, 'middle']);
  }
  return dates;
}

/** Pain from 0 to 10 against time, for the screen and for the report. */
export function drawPainChart(
  points: readonly TrendPoint[],
  span: Span,
  look: ChartLook
): Drawing {
  const { fontSize, markSize, ink } = look;
  const [left, top] = [
    fontSize * 1.5 + markSize * 3,
    Math.max(fontSize / 2, markSize * 2) + 2,
  ];
  const width = look.width - left - markSize * 3;
  const height = look.height - top - fontSize * 2;
  const length = span.to - span.from;
  const y = (score: number) => height * (1 - score / 10);
  const at = ({ time, score }: TrendPoint): Point => [
    width * (length > 0 ? (time - span.from) / length : 0.5),
    y(score),
  ];
  const label = (text: string, [x, baseline]: Point, textAnchor: Anchor): Shape => ({
    kind: 'text',
    text,
    x,
    y: baseline,
    textAnchor,
    fill: ink.label,
    fontSize,
  });
  const sessions = ofKind(points, 'session');
  const joins: Shape = {
    kind: 'path',
    d: `M${sessions.map(at).map(pair).join('L')}`,
    stroke: ink.session,
    strokeWidth: markSize * 0.6,
  };
  return {
    box: [-left, -top, look.width, look.height],
    shapes: [
      ...SCORES.flatMap((score): Shape[] => [
        {
          kind: 'path',
          d: `M0 ${y(score)}H${width}`,
          stroke: score === 0 ? ink.label : ink.grid,
          strokeWidth: fontSize / 16,
        },
        label(String(score), [-markSize * 3, y(score) + fontSize * 0.35], 'end'),
      ]),
      ...datesOf(span, width, look).map(([text, x, anchor]) =>
        label(text, [x, height + fontSize * 1.6], anchor)
      ),
      ...(sessions.length > 1 ? [joins] : []),
      ...points.map((point) => markOf(point.kind, at(point), look)),
    ],
  };
}
