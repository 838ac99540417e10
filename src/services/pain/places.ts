import { JOINTS } from '@/config/joints';
import { REGIONS } from '@/config/regions';
import {
  REGION_CODES,
  SIDES,
  type Place,
  type RegionCode,
  type Side,
} from '@/types/region';
import { unique } from '@/utils/collections';
import { capitalise } from '@/utils/text';

/** A place, or with `allOver` the whole joint that it is part of. */
export type Extent = Place & { allOver?: boolean };

export const sidesOf = (regionCode: RegionCode) =>
  SIDES.filter((side) => side in REGIONS[regionCode].phrases);

export const isOneSide = (side?: Side) => side === 'left' || side === 'right';

/** All 120, in the order that numbers the descriptors. */
export const PLACES: readonly Place[] = REGION_CODES.flatMap((regionCode) =>
  sidesOf(regionCode).map((side) => ({ regionCode, side }))
);

export const placeKey = ({ regionCode, side }: Place) => `${regionCode}:${side}`;

export const samePlace = (a: Place, b: Place) =>
  a.regionCode === b.regionCode && a.side === b.side;

/** The sites on the figure that a place covers: `both` is the left and the right. */
export const sitesOf = ({ regionCode, side }: Place): Place[] =>
  side === 'both'
    ? [
        { regionCode, side: 'left' },
        { regionCode, side: 'right' },
      ]
    : [{ regionCode, side }];

/** How many sites a pain is felt at, counting those that it travels to. */
export const countSites = (pain: Extent & { travelsTo?: Place[] }) =>
  [...partsOf(pain), ...(pain.travelsTo ?? [])].flatMap(sitesOf).length;

export const overlaps = (a: Place, b: Place) =>
  sitesOf(a).some((site) => sitesOf(b).some((other) => samePlace(site, other)));

export const jointOf = (regionCode: RegionCode) =>
  JOINTS.find(({ regions }) => regions.includes(regionCode));

const wholeJoint = ({ regionCode, allOver }: Extent) =>
  allOver ? jointOf(regionCode) : undefined;

/** Every place that hurts, the pain's own first. */
export const partsOf = (extent: Extent): Place[] =>
  unique([extent.regionCode, ...(wholeJoint(extent)?.regions ?? [])]).map(
    (regionCode) => ({ regionCode, side: extent.side })
  );

export const covers = (extent: Extent, place: Place) =>
  partsOf(extent).some((part) => overlaps(part, place));

/** For a sentence: "the inner side of your left knee". */
export function placePhrase(extent: Extent) {
  const { regionCode, side } = extent;
  const joint = wholeJoint(extent);
  if (joint) {
    return `the whole of ${
      side === 'both' ? `both ${joint.plural}` : `your ${side} ${joint.name}`
    }`;
  }
  const phrase = REGIONS[regionCode].phrases[side];
  if (!phrase) {
    throw new RangeError(`"${regionCode}" has no side "${side}"`);
  }
  return phrase;
}

/** For a heading: "Inner side of your left knee". */
export const placeTitle = (place: Extent) =>
  capitalise(placePhrase(place).replace(/^the (?!whole)/, ''));

/** For a chip: "Left inner knee", "Both heels", "Back of thigh, left". */
export function placeLabel(extent: Extent) {
  const { regionCode, side } = extent;
  const joint = wholeJoint(extent);
  if (joint) {
    return capitalise(`${side} ${side === 'both' ? joint.plural : joint.name}, all over`);
  }
  const { short, phrases } = REGIONS[regionCode];
  if (side === 'centre') {
    return capitalise(phrases.left ? `${short}, centre` : short);
  }
  if (side === 'both') {
    const phrase = placePhrase({ regionCode, side });
    return capitalise(/^both (?!sides)/.test(phrase) ? phrase : `${short}, both sides`);
  }
  return capitalise(short.includes(' of ') ? `${short}, ${side}` : `${side} ${short}`);
}
