import figure from '@/config/body-figure.json';
import { PAIN_COLOURS, type Colours } from '@/constants/colours';
import type { Point, Shape } from '@/types/drawing';
import type { BodyView } from '@/types/figure';
import type { Place } from '@/types/region';

import type { Extent } from '../pain/places';
import { areasOn, areasUnder, showsOn } from './areas';
import { arrowPath, travelLines } from './travel';

export type Mark = Extent & { intensity: number; travelsTo?: Place[] };

const bodies = new WeakMap<Colours, Partial<Record<BodyView, Shape>>>();

/** The unmarked figure. Its areas are one path and it is built once, so it costs little to show. */
export function bodyShape(view: BodyView, colours: Colours) {
  const built = bodies.get(colours) ?? {};
  bodies.set(colours, built);
  const { outline, landmarks } = figure.views[view];
  return (built[view] ??= {
    kind: 'group',
    dx: 0,
    shapes: [
      { kind: 'path', d: outline, fill: colours.card },
      {
        kind: 'path',
        d: areasOn(view)
          .map((area) => area.path)
          .join(''),
        fill: colours.figure,
      },
      {
        kind: 'path',
        d: outline + landmarks,
        stroke: colours.figureLine,
        strokeWidth: 1.5,
      },
    ],
  });
}

export const fillShape = (
  view: BodyView,
  place: Extent,
  fill: string | undefined,
  opacity?: number
): Shape => ({
  kind: 'path',
  d: areasUnder(view, place).reduce((joined, { path }) => joined + path, ''),
  fill,
  opacity,
});

/** A dotted arc that bows away from the midline at `midX`. */
export function arcShape(
  [ax, ay]: Point,
  [bx, by]: Point,
  stroke: string,
  unit: number,
  midX = 0
): Shape {
  const [x, y] = [(ax + bx) / 2, (ay + by) / 2];
  const length = Math.hypot(bx - ax, by - ay) || 1;
  const across = Math.abs(bx - ax) > Math.abs(by - ay);
  const outward = across ? Math.sign(bx - ax) : Math.sign(by - ay) * (x < midX ? -1 : 1);
  const bow = (outward * Math.min(70, 22 * unit + length / 5)) / length;
  return {
    kind: 'path',
    d: `M${ax} ${ay}Q${x + (by - ay) * bow} ${y - (bx - ax) * bow} ${bx} ${by}`,
    stroke,
    strokeWidth: 2.5 * unit,
    strokeDasharray: `${0.5 * unit} ${5 * unit}`,
  };
}

// On the card's colour, since the figure's blue would turn a pale orange to mud.
const reachedShapes = (
  view: BodyView,
  { travelsTo = [], intensity }: Mark,
  ground: string
) =>
  travelsTo
    .filter((place) => showsOn(view, place))
    .flatMap((place) => [
      fillShape(view, place, ground),
      fillShape(view, place, PAIN_COLOURS[intensity], 0.4),
    ]);

/** All of each mark but its number. `unit` is the figure's units for one screen point. */
export const painShapes = (
  view: BodyView,
  marks: readonly Mark[],
  colours: Colours,
  unit: number
): Shape[] => [
  ...marks.flatMap((mark) => reachedShapes(view, mark, colours.card)),
  ...marks
    .filter((mark) => showsOn(view, mark))
    .map((mark) => fillShape(view, mark, PAIN_COLOURS[mark.intensity])),
  ...marks
    .flatMap((mark) => (mark.travelsTo ? travelLines(view, mark, mark.travelsTo) : []))
    .map((line) => arrowPath(line, unit))
    .filter(Boolean)
    .map(
      (d): Shape => ({ kind: 'path', d, stroke: colours.travel, strokeWidth: 2.5 * unit })
    ),
];
