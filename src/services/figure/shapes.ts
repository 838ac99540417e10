import figure from '@/config/body-figure.json';
import { PAIN_COLOURS, type Colours } from '@/constants/colours';
import type { Point, Shape } from '@/types/drawing';
import type { BodyView } from '@/types/figure';
import type { Place } from '@/types/region';

import { areasOf, areasOn, pathOf, showsOn } from './areas';

export type Mark = Place & { intensity: number; travelsTo?: Place[] };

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
  place: Place,
  fill: string | undefined,
  opacity?: number
): Shape => ({
  kind: 'path',
  d: pathOf(view, place),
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

/** The areas that each pain travels to, paler, and a dotted line to each. */
export function travelShapes(
  view: BodyView,
  marks: readonly Mark[],
  colours: Colours,
  unit: number
) {
  const shapes: Shape[] = [];
  for (const mark of marks) {
    for (const place of mark.travelsTo ?? []) {
      const sources = areasOf(view, mark);
      for (const to of areasOf(view, place)) {
        shapes.unshift(fillShape(view, to.site, PAIN_COLOURS[mark.intensity], 0.45));
        const from = sources.find(({ site }) => site.side === to.site.side) ?? sources[0];
        if (from) {
          shapes.push(arcShape(from.anchor, to.anchor, colours.secondary, unit * 0.8));
        }
      }
    }
  }
  return shapes;
}

export const painShapes = (
  view: BodyView,
  marks: readonly Mark[],
  colours: Colours,
  unit: number
) => [
  ...marks
    .filter((mark) => showsOn(view, mark))
    .map((mark) => fillShape(view, mark, PAIN_COLOURS[mark.intensity])),
  ...travelShapes(view, marks, colours, unit),
];
