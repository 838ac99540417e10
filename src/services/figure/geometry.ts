import type { Box, Point } from '@/types/drawing';
import { lastOf } from '@/utils/collections';

export function boundsOf(points: readonly Point[]): Box {
  const xs = points.map(([x]) => x);
  const ys = points.map(([, y]) => y);
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  return [left, top, Math.max(...xs) - left, Math.max(...ys) - top];
}

export const centreOf = ([x, y, width, height]: Box): Point => [
  x + width / 2,
  y + height / 2,
];

export const boxAround = ([x, y]: Point, width: number, height: number): Box => [
  x - width / 2,
  y - height / 2,
  width,
  height,
];

export const distanceToBox = ([x, y]: Point, [left, top, width, height]: Box) =>
  Math.hypot(
    Math.max(left - x, 0, x - left - width),
    Math.max(top - y, 0, y - top - height)
  );

/** Zero inside the polygon. */
export function distanceToPolygon([x, y]: Point, corners: readonly Point[]) {
  let from = lastOf(corners) ?? [0, 0];
  let inside = false;
  let nearestSquared = Infinity;
  for (const to of corners) {
    const edgeX = to[0] - from[0];
    const edgeY = to[1] - from[1];
    const offX = x - from[0];
    const offY = y - from[1];
    if (from[1] > y !== to[1] > y && offX < (offY * edgeX) / edgeY) {
      inside = !inside;
    }
    const share = (offX * edgeX + offY * edgeY) / (edgeX * edgeX + edgeY * edgeY || 1);
    const along = share < 0 ? 0 : share > 1 ? 1 : share;
    const squared = (offX - along * edgeX) ** 2 + (offY - along * edgeY) ** 2;
    nearestSquared = squared < nearestSquared ? squared : nearestSquared;
    from = to;
  }
  return inside ? 0 : Math.sqrt(nearestSquared);
}
