import figure from '@/config/body-figure.json';
import { PAIN_COLOURS, type Colours } from '@/constants/colours';
import type { Drawing, Shape } from '@/types/drawing';
import type { BodyView } from '@/types/figure';

import {
  bestView,
  FIGURE_BOX,
  markedAreas,
  otherView,
  showsOn,
  VIEWS,
} from '../figure/areas';
import { BADGE_WIDTH, badgeShapes } from '../figure/badges';
import { bodyShape, painShapes, type Mark } from '../figure/shapes';

const [LEFT, TOP, WIDTH, HEIGHT] = FIGURE_BOX;
const DOT = 80;
/** In points. A number on a heel, a hand or the crown reaches past the body. */
const MARGIN = BADGE_WIDTH / 2;

export const viewOf = (marks: readonly Mark[]) =>
  bestView(marks, bestView(marks.flatMap(({ travelsTo = [] }) => travelsTo)));

/** The one view that shows every pain, or else both, as large as fits the room in points. */
export function drawPains(
  marks: readonly Mark[],
  colours: Colours,
  room: { width: number; height: number }
) {
  const best = viewOf(marks);
  const views = marks.every((mark) => showsOn(best, mark)) ? [best] : VIEWS;
  const width = views.length * WIDTH;
  const unit = Math.max(
    width / (room.width - 2 * MARGIN),
    HEIGHT / (room.height - 2 * MARGIN)
  );
  const margin = MARGIN * unit;
  const drawing: Drawing = {
    box: [LEFT - margin, TOP - margin, width + 2 * margin, HEIGHT + 2 * margin],
    shapes: views.map((view, nth) => ({
      kind: 'group',
      dx: nth * WIDTH,
      shapes: [
        bodyShape(view, colours),
        ...painShapes(view, marks, colours, unit),
        ...badgeShapes(view, marks, unit),
      ],
    })),
  };
  return {
    drawing,
    size: { width: drawing.box[2] / unit, height: drawing.box[3] / unit },
  };
}

/** For a calendar: an outline with a dot for each pain. Those on the far side show through. */
export function drawDots(
  marks: readonly Mark[],
  view: BodyView,
  colours: Colours
): Drawing {
  const dots = marks.flatMap((mark) => {
    const facing = showsOn(view, mark);
    return markedAreas(facing ? view : otherView(view), mark).map(
      ({ anchor: [x, cy] }): Shape => ({
        kind: 'circle',
        cx: facing ? x : -x,
        cy,
        r: DOT,
        fill: PAIN_COLOURS[mark.intensity],
      })
    );
  });
  return {
    box: FIGURE_BOX,
    shapes: [
      { kind: 'path', d: figure.views[view].outline, fill: colours.figure },
      ...dots,
    ],
  };
}
