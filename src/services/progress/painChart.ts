import type { Drawing, Point, Shape } from '@/types/drawing';
import type { Span, TrendPoint } from '@/types/trend';
import { addDays, daysBetween } from '@/utils/dates';

const SCORES = [0, 5, 10];
/** A letter's width against its height, on the wide side. */
const LETTER = 0.6;

export interface ChartLook {
  width: number;
  height: number;
  fontSize: number;
  /** The radius of a dot. The lines are in proportion to it. */
  markSize: number;
  ink: Record<'line' | 'label' | 'grid', string>;
  dayOf(day: string): string;
}

const pair = ([x, y]: Point) => `${x.toFixed(1)} ${y.toFixed(1)}`;

type Anchor = 'start' | 'middle' | 'end';

/** Both ends, and the middle too where it is another day and there is room. */
function datesOf({ from, to }: Span, width: number, { dayOf, fontSize }: ChartLook) {
  const [first, middle, last] = [
    dayOf(from),
    dayOf(addDays(from, daysBetween(from, to) / 2)),
    dayOf(to),
  ];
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
  const length = daysBetween(span.from, span.to);
  const y = (score: number) => height * (1 - score / 10);
  const at = ({ first, last, score }: TrendPoint): Point => [
    width *
      (length > 0
        ? (daysBetween(span.from, first) + daysBetween(span.from, last)) / 2 / length
        : 0.5),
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
  const joins: Shape = {
    kind: 'path',
    d: `M${points.map(at).map(pair).join('L')}`,
    stroke: ink.line,
    strokeWidth: markSize * 0.7,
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
      ...(points.length > 1 ? [joins] : []),
      ...points
        .map(at)
        .map(
          ([cx, cy]): Shape => ({ kind: 'circle', cx, cy, r: markSize, fill: ink.line })
        ),
    ],
  };
}
