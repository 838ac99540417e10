import { CHAIN_ROUTES, MUSCLE_OUTLINES } from '@/config/prevention/chainFigure';
import { AMBER, COLOURS, type Colours } from '@/constants/colours';
import { FIGURE_BOX } from '@/services/figure/areas';
import { drawBothViews } from '@/services/figure/drawings';
import type { MuscleChain } from '@/types/chain';
import type { Drawing, Point, Shape } from '@/types/drawing';
import type { BodyView } from '@/types/figure';
import { lastOf, mean } from '@/utils/collections';

/** Lines lie on amber, which is the same in light and dark. */
const EDGE = COLOURS.light.caution;

const pointsOf = (flat: readonly number[], sign: number) =>
  flat.flatMap((x, i): Point[] => (i % 2 ? [] : [[x * sign, flat[i + 1] ?? 0]]));

const midway = ([ax, ay]: Point, [bx, by]: Point) => `${(ax + bx) / 2} ${(ay + by) / 2}`;

/** Bends at each corner and passes halfway between them. */
const curves = (points: Point[]) =>
  points.map((at, i) => `Q${at.join(' ')} ${midway(at, points[i + 1] ?? at)}`).join('');

const routePath = ([first = [0, 0], ...rest]: Point[]) =>
  `M${first.join(' ')}${curves(rest)}`;

const outlinePath = (points: Point[]) =>
  points
    .map((at, i) => {
      const end = midway(at, points[(i + 1) % points.length] ?? at);
      const start = i === 0 ? `M${midway(lastOf(points) ?? at, at)}` : '';
      return `${start}Q${at.join(' ')} ${end}`;
    })
    .join('');

const bothSides = (flat: readonly number[], path: (points: Point[]) => string) =>
  [1, -1].map((sign) => path(pointsOf(flat, sign))).join('');

function numberShapes(
  number: number,
  [badgeX, y]: Point,
  corners: readonly number[],
  colours: Colours,
  unit: number
): Shape[] {
  // Neighbours take opposite sides, so that their numbers never touch.
  const sign = number % 2 ? -1 : 1;
  const points = pointsOf(corners, sign);
  const x = badgeX * sign;
  const pin = `${mean(points.map((at) => at[0]))} ${mean(points.map((at) => at[1]))}`;
  return [
    { kind: 'path', d: `M${x} ${y}L${pin}`, stroke: colours.text, strokeWidth: unit },
    { kind: 'circle', cx: x, cy: y, r: 10 * unit, fill: colours.text },
    {
      kind: 'text',
      text: String(number),
      x,
      y: y + 5 * unit,
      fill: colours.card,
      fontSize: 14 * unit,
      fontWeight: 'bold',
      textAnchor: 'middle',
    },
  ];
}

function chainShapes(
  view: BodyView,
  { muscles, diagramKey }: MuscleChain,
  colours: Colours,
  unit: number
): Shape[] {
  // A newer catalogue may name a muscle that this figure lacks. The list still names it.
  const shown = muscles.flatMap(({ key }, index) => {
    const outline = MUSCLE_OUTLINES[key];
    return outline?.[0] === view ? [{ number: index + 1, outline }] : [];
  });
  const route = CHAIN_ROUTES[diagramKey]?.[view];
  const line = (stroke: string, strokeWidth: number): Shape[] =>
    route ? [{ kind: 'path', d: bothSides(route, routePath), stroke, strokeWidth }] : [];
  return [
    ...line(EDGE, 9),
    ...line(AMBER, 5),
    ...shown.map(
      ({ outline: [, , corners] }): Shape => ({
        kind: 'path',
        d: bothSides(corners, outlinePath),
        fill: AMBER,
        stroke: EDGE,
        strokeWidth: 2,
      })
    ),
    ...shown.flatMap(({ number, outline: [, badge, corners] }) =>
      numberShapes(number, badge, corners, colours, unit)
    ),
  ];
}

/** A chain on the front and back, its muscles numbered in order, for showing `width` points wide. */
export function drawChain(chain: MuscleChain, colours: Colours, width: number): Drawing {
  const unit = (2 * FIGURE_BOX[2]) / width;
  return drawBothViews((view) => chainShapes(view, chain, colours, unit), colours, width);
}
