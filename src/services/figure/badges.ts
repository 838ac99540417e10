// A pain's number. It is a path, since laying out text costs more than the rest of a mark.
import { COLOURS, inkOnPain, PAIN_COLOURS } from '@/constants/colours';
import type { Point, Shape } from '@/types/drawing';
import type { BodyView } from '@/types/figure';
import { toTenths } from '@/utils/collections';

import { markedAreas } from './areas';
import type { Mark } from './shapes';
import { spreadOut } from './spread';

// Sizes are in screen points.
const RADIUS = 11;
const PEN = 1.8;
export const BADGE_WIDTH = 2 * RADIUS + PEN;

/** The pen strokes of 0 to 10, each from its centre. */
const NUMERALS = [
  'm-3 -1.5c0 -4.7 6 -4.7 6 0v3c0 4.7 -6 4.7 -6 0z',
  'm-2.2 -3l2.9 -2v10',
  'm-2.9 -2.6c0.4 -3.2 5.8 -3.3 5.7 0.3c0 2 -3.4 4.4 -5.7 7.3m0 0h6',
  'm-2.8 -3.2c0.9 -2.7 5.5 -2.3 5.4 0.7c0 1.6 -1.5 2.4 -3.1 2.4c1.9 0 3.4 0.8 3.4 2.5c0 3.2 -5 3.4 -5.9 0.7',
  'm3.3 2.2h-6.9l5.2 -7.2m0 0v10',
  'm2.5 -5h-4.7m0 0l-0.5 4.6m0 0c2 -1.6 5.7 -1.1 5.7 2.1c0 3.7 -5 4.2 -5.9 1.5',
  'm-3 1.2c0.8 -3.2 6 -3.3 6 0.6c0 4.2 -6 4.4 -6 -0.2c0 -4.2 1.4 -6.6 4.8 -6.6',
  'm-3 -5h6l-4.2 10',
  'm0 -0.2c-3.6 0 -3.6 -4.8 0 -4.8s3.6 4.8 0 4.8c4 0 4 5.2 0 5.2s-4 -5.2 0 -5.2',
  'm3 -1.2c-0.8 3.2 -6 3.3 -6 -0.6c0 -4.2 6 -4.4 6 0.2c0 4.2 -1.4 6.6 -4.8 6.6',
  'm-6.4 -3.3l2.4 -1.7v10m4.2 -6.7c0 -4.4 5.6 -4.4 5.6 0v3.4c0 4.4 -5.6 4.4 -5.6 0z',
];

// Neighbours make room for each other, so that no number is covered.
function placeNumbers(view: BodyView, marks: readonly Mark[], unit: number) {
  const numbers = marks.flatMap((mark) =>
    markedAreas(view, mark).map((area) => ({ area, score: mark.intensity }))
  );
  const centres = spreadOut(
    numbers.map(({ area }) => area.anchor),
    BADGE_WIDTH * unit
  );
  return numbers.map(({ area, score }, at) => ({
    area,
    score,
    centre: centres[at] ?? area.anchor,
  }));
}

/** The marked area whose disc is under the point. A disc often lies over other areas. */
export const badgeAt = (
  view: BodyView,
  marks: readonly Mark[],
  unit: number,
  [x, y]: Point
) =>
  placeNumbers(view, marks, unit).find(
    ({ centre }) => Math.hypot(x - centre[0], y - centre[1]) <= (BADGE_WIDTH / 2) * unit
  )?.area;

/** A disc and its numeral for each mark. `unit` is the figure's units for one screen point. */
export const badgeShapes = (view: BodyView, marks: readonly Mark[], unit: number) =>
  placeNumbers(view, marks, unit).flatMap(({ centre, score }): Shape[] => {
    const [cx, cy] = [Math.round(centre[0]), Math.round(centre[1])];
    const strokes = NUMERALS[score]?.replace(/[\d.]+/g, (size) =>
      String(toTenths(Number(size) * unit))
    );
    const strokeWidth = PEN * unit;
    return [
      {
        kind: 'circle',
        cx,
        cy,
        r: RADIUS * unit,
        fill: PAIN_COLOURS[score],
        stroke: COLOURS.light.card,
        strokeWidth,
      },
      {
        kind: 'path',
        d: `M${cx} ${cy}${strokes}`,
        stroke: inkOnPain(score),
        strokeWidth,
      },
    ];
  });
