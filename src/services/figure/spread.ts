import type { Point } from '@/types/drawing';
import { clamp } from '@/utils/collections';

import { FIGURE_BOX } from './areas';

const [LEFT, TOP] = FIGURE_BOX;
const MOST_PASSES = 60;

/** Moves discs `gap` wide until they lie inside the figure's box and clear of each other. */
export function spreadOut(centres: readonly Point[], gap: number): Point[] {
  const edge = -LEFT - gap / 2;
  const discs = centres.map(([x, y]) => ({ x, y }));
  for (let pass = 0, crowded = true; crowded && pass < MOST_PASSES; pass++) {
    crowded = false;
    for (const disc of discs) {
      for (const other of discs) {
        const dx = disc.x - other.x;
        const dy = disc.y - other.y;
        const distance = Math.sqrt(dx * dx + dy * dy);
        if (distance > 0 && distance < 0.98 * gap) {
          const push = (gap - distance) / distance / 2;
          // Never towards the midline, where left could be read as right.
          disc.x += dx * disc.x > 0 ? dx * push : 0;
          disc.y += dy * push;
          crowded = true;
        }
      }
      disc.x = clamp(disc.x, -edge, edge);
      disc.y = Math.max(disc.y, TOP + gap / 2);
    }
  }
  return discs.map(({ x, y }) => [x, y]);
}
