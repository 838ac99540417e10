import type { Colours } from '@/constants/colours';
import type { Drawing, Point, Shape } from '@/types/drawing';
import type { BodyView } from '@/types/figure';
import type { Place } from '@/types/region';
import { clamp } from '@/utils/collections';

import { areasOf, bestView, FIGURE_BOX, showsOn, sideAt, VIEWS } from './areas';
import { badgeShapes } from './badges';
import { boxAround, centreOf } from './geometry';
import { arcShape, bodyShape, painShapes, type Mark } from './shapes';
import { boundsOfMarks } from './travel';

const [LEFT, TOP, WIDTH, HEIGHT] = FIGURE_BOX;

interface Joined {
  from: Place;
  to: Place;
}

/** Front and back side by side, each named, with the person's left and right. */
export function drawBothViews(
  layer: (view: BodyView) => Shape[],
  colours: Colours,
  width: number
): Drawing {
  const fontSize = (14 * 2 * WIDTH) / width;
  const word = (text: string, x: number, y: number): Shape => ({
    kind: 'text',
    text,
    x,
    y,
    fill: colours.secondary,
    fontSize,
    fontWeight: 'bold',
    textAnchor: 'middle',
  });
  return {
    box: [LEFT, TOP, 2 * WIDTH, HEIGHT + 1.6 * fontSize],
    shapes: VIEWS.map((view, index) => ({
      kind: 'group',
      dx: index * WIDTH,
      shapes: [
        bodyShape(view, colours),
        ...layer(view),
        ...[-140, 140].map((x) =>
          word(sideAt(view, x) === 'left' ? 'Left' : 'Right', x, 90)
        ),
        word(view === 'front' ? 'Front' : 'Back', 0, HEIGHT + 1.2 * fontSize),
      ],
    })),
  };
}

/** A link stays on one view where it can, and otherwise crosses from one figure to the other. */
function linkShape(
  { from, to }: Joined,
  views: readonly BodyView[],
  colour: string,
  unit: number
) {
  const ends = (place: Place) =>
    views.flatMap((view, index) =>
      areasOf(view, place).map(({ site, anchor: [x, y] }) => ({
        index,
        side: site.side,
        at: [x + index * WIDTH, y] as Point,
      }))
    );
  const [pair] = ends(from)
    .flatMap((a) =>
      ends(to).map((b) => ({
        a,
        b,
        cost: 2 * Math.abs(a.index - b.index) + Number(a.side !== b.side),
      }))
    )
    .sort((one, other) => one.cost - other.cost);
  return pair ? [arcShape(pair.a.at, pair.b.at, colour, unit, pair.a.index * WIDTH)] : [];
}

/** A whole entry, for showing `width` points wide. */
export function drawPainMap(
  marks: readonly Mark[],
  links: readonly Joined[],
  colours: Colours,
  width: number
): Drawing {
  const unit = (2 * WIDTH) / width;
  const { box, shapes } = drawBothViews(
    (view) => painShapes(view, marks, colours, unit),
    colours,
    width
  );
  return {
    box,
    shapes: [
      ...shapes,
      ...links.flatMap((link) => linkShape(link, VIEWS, colours.text, unit)),
      ...VIEWS.map(
        (view, index): Shape => ({
          kind: 'group',
          dx: index * WIDTH,
          shapes: badgeShapes(view, marks, unit),
        })
      ),
    ],
  };
}

/** The part of one view that holds every mark, or undefined when no one view shows them all. */
export function drawCropped(
  marks: readonly Mark[],
  links: readonly Joined[],
  colours: Colours,
  width: number,
  height: number
): Drawing | undefined {
  const places = marks.flatMap((mark) => [mark, ...(mark.travelsTo ?? [])]);
  const view = bestView(places, 'back');
  if (!marks.every((mark) => showsOn(view, mark))) {
    return undefined;
  }
  const bounds = boundsOfMarks(view, marks);
  const unit = Math.max(1.6, (bounds[2] + 70) / width, (bounds[3] + 70) / height);
  const [x, y] = centreOf(bounds);
  const reach = Math.min(HEIGHT, height * unit) / 2;
  return {
    box: boxAround([x, clamp(y, reach, HEIGHT - reach)], width * unit, height * unit),
    shapes: [
      bodyShape(view, colours),
      ...painShapes(view, marks, colours, unit),
      ...links.flatMap((link) => linkShape(link, [view], colours.text, unit)),
      ...badgeShapes(view, marks, unit),
    ],
  };
}
