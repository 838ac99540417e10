import type { Point } from '@/types/drawing';
import type { BodyView } from '@/types/figure';

import { areasOn, type Area } from './areas';
import { distanceToBox, distanceToPolygon } from './geometry';

/** The area under the point, or else the nearest within `reach`: seams and near misses count. */
export function areaAt(view: BodyView, point: Point, reach: number) {
  const candidates = areasOn(view)
    .map((area) => ({ area, atLeast: distanceToBox(point, area.bounds) }))
    .filter(({ atLeast }) => atLeast < reach)
    .sort((a, b) => a.atLeast - b.atLeast);
  let found: Area | undefined;
  let nearest = reach;
  for (const { area, atLeast } of candidates) {
    if (atLeast >= nearest) {
      break;
    }
    const distance = distanceToPolygon(point, area.points);
    if (distance < nearest) {
      nearest = distance;
      found = area;
    }
  }
  return found;
}
