import type { Colours } from '@/constants/colours';
import type { Box, Point, Shape } from '@/types/drawing';
import type { BodyView } from '@/types/figure';

import type { Extent } from '../pain/places';
import { badgeShapes } from './badges';
import { boxAround, centreOf } from './geometry';
import { bodyShape, fillShape, painShapes, type Mark } from './shapes';
import { boundsOfMarks } from './travel';

/** A pain that may have no score yet. */
export type Sketch = Extent & Partial<Mark>;

/** In screen points. It is larger than any window that it is seen through. */
export const CLOSE_UP = { width: 440, height: 900 };

/** The window that the pain must fit, and the largest scale, in the figure's units for a point. */
const WINDOW = { width: 250, height: 150 };
const CLOSEST = 0.7;

export function closeUpBox(view: BodyView, pain: Sketch, height = WINDOW.height): Box {
  const bounds = boundsOfMarks(view, [pain]);
  const unit = Math.max(CLOSEST, bounds[2] / WINDOW.width, bounds[3] / height);
  return boxAround(centreOf(bounds), CLOSE_UP.width * unit, CLOSE_UP.height * unit);
}

/** The mark as the map will show it. Before it has a score, a dot shows where the finger landed. */
export function closeUpShapes(
  view: BodyView,
  pain: Sketch,
  colours: Colours,
  box: Box,
  point?: Point
): Shape[] {
  const unit = box[2] / CLOSE_UP.width;
  const body = bodyShape(view, colours);
  const { intensity } = pain;
  if (intensity !== undefined) {
    const marks = [{ ...pain, intensity }];
    return [
      body,
      ...painShapes(view, marks, colours, unit),
      ...badgeShapes(view, marks, unit),
    ];
  }
  const dot = ([cx, cy]: Point): Shape => ({
    kind: 'circle',
    cx,
    cy,
    r: 5 * unit,
    fill: colours.card,
    stroke: colours.brand,
    strokeWidth: 2 * unit,
  });
  return [body, fillShape(view, pain, colours.brand), ...(point ? [dot(point)] : [])];
}
