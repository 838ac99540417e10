import { REGIONS } from '@/config/regions';
import { REGION_CODES, SIDES, type Place, type RegionCode } from '@/types/region';
import { capitalise } from '@/utils/text';

export const sidesOf = (regionCode: RegionCode) =>
  SIDES.filter((side) => side in REGIONS[regionCode].phrases);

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

export const overlaps = (a: Place, b: Place) =>
  sitesOf(a).some((site) => sitesOf(b).some((other) => samePlace(site, other)));

/** For a sentence: "the inner side of your left knee". */
export function placePhrase({ regionCode, side }: Place) {
  const phrase = REGIONS[regionCode].phrases[side];
  if (!phrase) {
    throw new RangeError(`"${regionCode}" has no side "${side}"`);
  }
  return phrase;
}

/** For a heading: "Inner side of your left knee". */
export const placeTitle = (place: Place) =>
  capitalise(placePhrase(place).replace(/^the /, ''));

/** For a chip: "Left inner knee", "Both heels", "Back of thigh, left". */
export function placeLabel({ regionCode, side }: Place) {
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
