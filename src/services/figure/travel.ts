// Where a pain travels: one line along each limb that it reaches, ending in an arrow.
import { FOOT_STATION, TRAVEL_ROUTES, type Station } from '@/config/travelRoutes';
import type { Point } from '@/types/drawing';
import type { BodyView } from '@/types/figure';
import type { Place, RegionCode } from '@/types/region';
import { lastOf, toTenths } from '@/utils/collections';

import { sitesOf, type Extent } from '../pain/places';
import { areasOf, areasUnder, showsOn, sideAt } from './areas';
import { boundsOf } from './geometry';

// In screen points. A shorter line would lie under the pain's number.
const SHORTEST = 20;
const BARB = 7;

/** From the collar to the region. */
function wayTo(region: RegionCode) {
  const ways = TRAVEL_ROUTES.map((route) =>
    route.slice(0, route.findIndex(({ regions }) => regions.includes(region)) + 1)
  );
  return ways.find((way) => way.length > 0) ?? [];
}

/** Both ends included. */
function stationsBetween(from: RegionCode, to: RegionCode) {
  const [up, down] = [wayTo(from), wayTo(to)];
  const shared = up.filter((station) => down.includes(station)).length;
  return [...up.slice(shared).reverse(), ...down.slice(shared - 1)];
}

/** The ways to the places that this view shows, without those that lie along a longer one. */
function longestWays(view: BodyView, source: Place, reached: readonly Place[]) {
  const ways = reached
    .flatMap(sitesOf)
    .map((end) => ({ end, way: stationsBetween(source.regionCode, end.regionCode) }))
    // The foot is in sight from either side, though only one view draws each of its areas.
    .filter(
      ({ end, way }) =>
        showsOn(view, end) || (showsOn(view, source) && way.indexOf(FOOT_STATION) > 0)
    )
    .sort((a, b) => b.way.length - a.way.length);
  return ways.filter(
    ({ end, way }, index) =>
      !ways
        .slice(0, index)
        .some(
          (longer) =>
            [longer.end.side, 'centre'].includes(end.side) &&
            way.every((station) => longer.way.includes(station))
        )
  );
}

/** The points that each line bends towards, from the pain to the farthest place. */
export function travelLines(view: BodyView, source: Place, reached: readonly Place[]) {
  const sources = areasOf(view, source);
  const shown = reached.filter((place) => showsOn(view, place));
  return longestWays(view, source, reached).map(({ end, way }) => {
    const { side } = end.side === 'centre' ? source : end;
    const sign = side === 'centre' ? 0 : side === sideAt(view, 1) ? 1 : -1;
    const points = way.map(({ at: [x, y] }): Point => [x * sign, y]);
    const from = sources.find(({ site }) => site.side === end.side) ?? sources[0];
    // From the other side of the body, it comes into view just before the first place.
    const isShown = ({ regions }: Station) =>
      shown.some(({ regionCode }) => regions.includes(regionCode));
    const first = from ? 0 : Math.max(0, way.findIndex(isShown) - 1);
    return [
      from?.anchor ?? points[first],
      ...points.slice(first + 1, -1),
      areasOf(view, end)[0]?.anchor ?? lastOf(points),
    ].filter((point) => point !== undefined);
  });
}

/** What holds the marks, with all that they reach. */
export const boundsOfMarks = (
  view: BodyView,
  marks: readonly (Extent & { travelsTo?: Place[] })[]
) =>
  boundsOf(
    marks.flatMap(({ travelsTo = [], ...mark }) => [
      ...[mark, ...travelsTo]
        .flatMap((place) => areasUnder(view, place))
        .flatMap((area) => area.points),
      ...travelLines(view, mark, travelsTo).flat(),
    ])
  );

const written = ([x, y]: Point) => `${toTenths(x)} ${toTenths(y)}`;

/** A curve through the middles of the line's stretches. Empty when it is too short to see. */
export function arrowPath([start, ...rest]: readonly Point[], unit: number) {
  const tip = rest.pop();
  if (
    !start ||
    !tip ||
    Math.hypot(tip[0] - start[0], tip[1] - start[1]) < SHORTEST * unit
  ) {
    return '';
  }
  const bends = rest.map((bend, index) => {
    const [x, y] = rest[index + 1] ?? tip;
    return `Q${written(bend)} ${written([(bend[0] + x) / 2, (bend[1] + y) / 2])}`;
  });
  const last = lastOf(rest) ?? start;
  const backwards = Math.atan2(last[1] - tip[1], last[0] - tip[0]);
  const [left, right] = [backwards - 0.6, backwards + 0.6].map((angle) =>
    written([
      tip[0] + BARB * unit * Math.cos(angle),
      tip[1] + BARB * unit * Math.sin(angle),
    ])
  );
  const end = written(tip);
  return `M${written(start)}${bends.join('')}L${end}M${left}L${end}L${right}`;
}
