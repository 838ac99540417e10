import figure from '@/config/body-figure.json';
import { inkOnPain, PAIN_COLOURS, type Colours } from '@/constants/colours';
import type { Point, Shape } from '@/types/drawing';
import type { BodyView } from '@/types/figure';
import type { Place } from '@/types/region';

import { areasOf, areasOn } from './areas';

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

export const fillShapes = (
  view: BodyView,
  place: Place,
  fill: string | undefined,
  opacity = 1
) =>
  areasOf(view, place).map(
    ({ path }): Shape => ({ kind: 'path', d: path, fill, opacity })
  );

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

/** The painful areas in their colours, and paler the areas that each pain travels to. */
export function painShapes(
  view: BodyView,
  marks: readonly Mark[],
  colours: Colours,
  unit: number
) {
  const paths = marks.flatMap(({ travelsTo = [], ...mark }) =>
    travelsTo
      .flatMap((place) => areasOf(view, place))
      .flatMap((to) => {
        const sources = areasOf(view, mark);
        const from =
          sources.find((area) => area.site.side === to.site.side) ?? sources[0];
        return from
          ? [arcShape(from.anchor, to.anchor, colours.secondary, unit * 0.8)]
          : [];
      })
  );
  return [
    ...marks.flatMap(({ intensity, travelsTo = [] }) =>
      travelsTo.flatMap((place) => fillShapes(view, place, PAIN_COLOURS[intensity], 0.45))
    ),
    ...marks.flatMap((mark) => fillShapes(view, mark, PAIN_COLOURS[mark.intensity])),
    ...paths,
  ];
}

/** Each pain's number. `unit` is the figure's units for one screen point. */
export const scoreShapes = (
  view: BodyView,
  marks: readonly Mark[],
  colours: Colours,
  unit: number
) =>
  marks.flatMap((mark) =>
    areasOf(view, mark).flatMap(({ anchor: [x, y] }): Shape[] => [
      {
        kind: 'circle',
        cx: x,
        cy: y,
        r: 10.5 * unit,
        fill: PAIN_COLOURS[mark.intensity],
        stroke: colours.card,
        strokeWidth: 1.5 * unit,
      },
      {
        kind: 'text',
        text: String(mark.intensity),
        x,
        y: y + 5 * unit,
        fill: inkOnPain(mark.intensity),
        fontSize: 14 * unit,
        fontWeight: 'bold',
        textAnchor: 'middle',
      },
    ])
  );
