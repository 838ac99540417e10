import type { Box, Point } from '@/types/drawing';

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
  let [ax, ay] = corners[corners.length - 1] ?? [0, 0];
  let inside = false;
  let nearest = Infinity;
  for (const [bx, by] of corners) {
    const [dx, dy] = [bx - ax, by - ay];
    if (ay > y !== by > y && x < ax + ((y - ay) * dx) / dy) {
      inside = !inside;
    }
    const along = Math.min(
      1,
      Math.max(0, ((x - ax) * dx + (y - ay) * dy) / (dx * dx + dy * dy || 1))
    );
    nearest = Math.min(nearest, Math.hypot(x - ax - along * dx, y - ay - along * dy));
    ax = bx;
    ay = by;
  }
  return inside ? 0 : nearest;
}
