import figure from '@/config/body-figure.json';
import type { Box, Point } from '@/types/drawing';
import type { BodyView } from '@/types/figure';
import { regionCodeSchema, type Place, type RegionCode } from '@/types/region';

import { partsOf, samePlace, sitesOf, type Extent } from '../pain/places';
import { boundsOf } from './geometry';

export const VIEWS: readonly BodyView[] = ['front', 'back'];

/** The midline is x = 0. */
export const FIGURE_BOX: Box = [-225, 0, 450, 890];

/** One site as it is drawn on one view. */
export interface Area {
  site: Place;
  points: Point[];
  bounds: Box;
  /** The point deepest inside it. */
  anchor: Point;
  path: string;
}

export const otherView = (view: BodyView): BodyView =>
  view === 'front' ? 'back' : 'front';

/** Facing us, the person's left is on our right. */
export const sideAt = (view: BodyView, x: number) =>
  x > 0 === (view === 'front') ? 'left' : 'right';

function readAreas(view: BodyView) {
  return figure.views[view].areas.flatMap(
    ({ region, mirrored, anchor: [anchorX = 0, anchorY = 0], path }) => {
      const corners = path
        .slice(1, -1)
        .split('L')
        .map((corner) => corner.split(' ').map(Number));
      return (mirrored ? [1, -1] : [1]).map((sign): Area => {
        const points = corners.map(([x = 0, y = 0]): Point => [x * sign, y]);
        return {
          site: {
            regionCode: regionCodeSchema.parse(region),
            side: mirrored ? sideAt(view, sign) : 'centre',
          },
          points,
          bounds: boundsOf(points),
          anchor: [mirrored ? anchorX * sign : 0, anchorY],
          path: `M${points.map(([x, y]) => `${x} ${y}`).join('L')}Z`,
        };
      });
    }
  );
}

const read: Partial<Record<BodyView, Area[]>> = {};

export const areasOn = (view: BodyView) => (read[view] ??= readAreas(view));

type BySide = Partial<Record<Place['side'], readonly Area[]>>;
const found: Record<BodyView, Partial<Record<RegionCode, BySide>>> = {
  front: {},
  back: {},
};

/** None when the place is on the other view, and two for both sides. */
export const areasOf = (view: BodyView, place: Place) =>
  ((found[view][place.regionCode] ??= {})[place.side] ??= sitesOf(place).flatMap((site) =>
    areasOn(view).filter((area) => samePlace(area.site, site))
  ));

/** The areas of every part that hurts. */
export const areasUnder = (view: BodyView, extent: Extent) =>
  extent.allOver
    ? partsOf(extent).flatMap((part) => areasOf(view, part))
    : areasOf(view, extent);

/** Those that carry a pain's number or dot: one for each side. */
export const markedAreas = (view: BodyView, extent: Extent) =>
  areasUnder(view, extent).slice(0, extent.side === 'both' ? 2 : 1);

export const showsOn = (view: BodyView, extent: Extent) =>
  areasUnder(view, extent).length > 0;

/** The view that shows most of the places. */
export function bestView(places: readonly Extent[], preferred: BodyView = 'front') {
  const shown = (view: BodyView) => places.filter((place) => showsOn(view, place)).length;
  return shown(otherView(preferred)) > shown(preferred)
    ? otherView(preferred)
    : preferred;
}
