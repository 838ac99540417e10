// A pain's number in a disc. It is one path, since laying out text costs more than the rest of a mark.
import { inkOnPain, PAIN_COLOURS } from '@/constants/colours';
import type { Point, Shape } from '@/types/drawing';
import type { BodyView } from '@/types/figure';

import { areasOf, showsOn } from './areas';

import type { Mark } from './shapes';
import { spreadOut } from './spread';

// Sizes are in screen points.
const RADIUS = 10;
export const BADGE_PEN = 1.8;
const WIDTH = 2 * RADIUS + BADGE_PEN;

/**
 * The pen strokes of 0 to 10, each from the badge's centre. They all turn clockwise, as the disc
 * does: one that turned the other way would cut a hole in the fill.
 */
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

const tenths = (size: number) => Math.round(size * 10) / 10;

function buildOutlines(unit: number) {
  const r = tenths(RADIUS * unit);
  const ring = `a${r} ${r} 0 0 1 ${2 * r} 0 ${r} ${r} 0 0 1 ${-2 * r} 0`;
  const disc = `m${-r} 0${ring}m${r} 0`;
  return NUMERALS.map(
    (numeral) =>
      disc + numeral.replace(/[\d.]+/g, (size) => String(tenths(Number(size) * unit)))
  );
}

let sized = { unit: NaN, outlines: [''] };

// Neighbours make room for each other, so that no number is covered.
function centresOf(view: BodyView, marks: readonly Mark[], unit: number) {
  const anchors: Point[] = [];
  for (const mark of marks) {
    for (const { anchor } of areasOf(view, mark)) {
      anchors.push(anchor);
    }
  }
  return spreadOut(anchors, WIDTH * unit);
}

/** The marked area whose badge is under the point. A badge often lies over other areas. */
export function badgeAt(
  view: BodyView,
  marks: readonly Mark[],
  unit: number,
  [x, y]: Point
) {
  const index = centresOf(view, marks, unit).findIndex(
    (centre) => Math.hypot(x - centre[0], y - centre[1]) <= (WIDTH / 2) * unit
  );
  return marks.flatMap((mark) => areasOf(view, mark))[index];
}

/** The path of each mark's badges. `unit` is the figure's units for one screen point. */
export function badgePaths(view: BodyView, marks: readonly Mark[], unit: number) {
  if (sized.unit !== unit) {
    sized = { unit, outlines: buildOutlines(unit) };
  }
  const centres = centresOf(view, marks, unit);
  return marks.map((mark) => {
    let path = '';
    for (const centre of centres.splice(0, areasOf(view, mark).length)) {
      path += `M${Math.round(centre[0])} ${Math.round(centre[1])}${
        sized.outlines[mark.intensity]
      }`;
    }
    return path;
  });
}

export function badgeShapes(view: BodyView, marks: readonly Mark[], unit: number) {
  const shown = marks.filter((mark) => showsOn(view, mark));
  const paths = badgePaths(view, shown, unit);
  return shown.map(
    ({ intensity }, index): Shape => ({
      kind: 'path',
      d: paths[index] ?? '',
      fill: PAIN_COLOURS[intensity],
      stroke: inkOnPain(intensity),
      strokeWidth: BADGE_PEN * unit,
    })
  );
}
