import { REGIONS, type BodyArea } from '@/config/regions';
import { REGION_CODES, type Place, type RegionCode, type Side } from '@/types/region';
import { lastOf, unique } from '@/utils/collections';

import { sidesOf, sitesOf } from '../places';
import type { Mention } from './mentions';

const LIMBS: BodyArea[][] = [
  ['shoulder', 'arm', 'hand'],
  ['hip', 'knee', 'foot'],
];
/** The regions that a pain passes through when the words name only "the leg" or "the knee". */
const ARM: RegionCode[] = ['shoulder', 'upper-arm', 'forearm', 'hand'];
const BACK_OF_LEG: RegionCode[] = ['thigh-back', 'knee-back', 'calf', 'foot'];
const FRONT_OF_LEG: RegionCode[] = ['thigh-front', 'knee-front', 'shin', 'foot'];

const regionsOf = ({ term }: Mention) => term.place?.regions ?? [];
const areaOf = (mention: Mention) =>
  regionsOf(mention).map((code) => REGIONS[code].area)[0];
const limbOf = (mention: Mention) =>
  LIMBS.find((areas) => areas.some((area) => area === areaOf(mention)));

/** Whether this place goes on from the route so far: "down my leg", "to the calf and foot". */
function continues(route: Mention[], next: Mention) {
  const last = lastOf(route);
  if (!last?.term.place || !next.term.place) {
    return false;
  }
  const underWay = route.length > 1 || last.link === 'from' || last.link === 'onwards';
  return (
    next.link === 'onwards' ||
    (next.link === 'to' && underWay) ||
    (next.link === 'and' &&
      route.length > 1 &&
      !next.side &&
      limbOf(next) !== undefined &&
      limbOf(next) === limbOf(last))
  );
}

function regionsPassed(source: Mention, stops: Mention[]) {
  const behind = areaOf(source) === 'back' || regionsOf(source)[0] === 'buttock';
  const paths = [ARM, ...(behind ? [BACK_OF_LEG] : []), FRONT_OF_LEG, BACK_OF_LEG];
  const passed = stops.map(
    (stop) =>
      paths
        .map((path) => path.filter((code) => regionsOf(stop).includes(code)))
        .find((codes) => codes.length > 0) ?? regionsOf(stop).slice(0, 1)
  );
  // "Down my leg to the knee" stops there. The codes run from head to foot.
  const end = passed.flat().pop();
  const isReached = (code: RegionCode) =>
    !end || REGION_CODES.indexOf(code) <= REGION_CODES.indexOf(end);
  return unique(
    passed.flatMap((codes, nth) =>
      stops[nth]?.term.place?.limb ? codes.filter(isReached) : codes
    )
  );
}

const sitesAt = (regionCode: RegionCode, side: Side): Place[] =>
  sitesOf({ regionCode, side: sidesOf(regionCode).includes(side) ? side : 'centre' });

/** One pain for the route, or one for each side where the words do not say which limb. */
function alongRoute([source, ...stops]: Mention[]): Mention[] {
  const reached = stops.filter(({ denied }) => !denied);
  if (!source || source.denied) {
    return reached;
  }
  const regions = regionsPassed(source, reached).filter(
    (code) => !regionsOf(source).includes(code)
  );
  if (regions.length === 0) {
    return [source, ...reached];
  }
  const stated = [...reached, source].find(({ side }) => side && side !== 'centre')?.side;
  const central = regions.every((code) => sidesOf(code).includes('centre'));
  const sides: Side[] = stated ? [stated] : central ? ['centre'] : ['left', 'right'];
  return sides.map((side) => ({
    ...source,
    // A hip is on the side of its leg. A back may hurt anywhere.
    side: source.side ?? (limbOf(source) ? side : undefined),
    said: [
      ...[source, ...reached].flatMap(({ said }) => said),
      {
        painType: 'radiating',
        travelsTo: regions.flatMap((code) => sitesAt(code, side)),
      },
    ],
  }));
}

/** Makes one pain of a place and those that it travels to, and drops what was denied. */
export function withTravel(mentions: Mention[]): Mention[] {
  const routes: Mention[][] = [];
  for (const mention of mentions) {
    const route = lastOf(routes);
    if (route && continues(route, mention)) {
      route.push(mention);
    } else {
      routes.push([mention]);
    }
  }
  return routes.flatMap(alongRoute);
}
