import { REGIONS } from '@/config/regions';
import type { DetectedLink, LinkPattern, RegionLink } from '@/types/link';
import { REGION_CODES, SIDES, type Place, type RegionCode } from '@/types/region';
import { unique } from '@/utils/collections';
import { capitalise, listOf } from '@/utils/text';

import { isOneSide, placePhrase, samePlace } from './places';

// The region list finishes the arm before it starts the trunk; on the body, the upper back
// comes straight after the top of the shoulder.
const depthBelowCrown = (region: RegionCode) =>
  region === 'upper-back'
    ? REGION_CODES.indexOf('shoulder-top') + 0.5
    : REGION_CODES.indexOf(region);

const headToToe = (places: readonly Place[]): Place[] =>
  places
    .filter((place, index) => places.findIndex((p) => samePlace(p, place)) === index)
    .map(({ regionCode, side }) => ({ regionCode, side }))
    .sort(
      (a, b) =>
        depthBelowCrown(a.regionCode) - depthBelowCrown(b.regionCode) ||
        SIDES.indexOf(a.side) - SIDES.indexOf(b.side)
    );

const isOneSided = ({ side }: Place) => isOneSide(side);

const areOpposite = (a: Place, b: Place) =>
  isOneSided(a) && isOneSided(b) && a.side !== b.side;

const joins = (link: RegionLink, from: Place, to: Place) =>
  link.fromRegion === from.regionCode &&
  link.toRegion === to.regionCode &&
  (link.sides === 'any' || !areOpposite(from, to));

const shortName = ({ regionCode }: Place) => REGIONS[regionCode].short;

const sidedName = (place: Place) => {
  const name = shortName(place);
  if (!isOneSided(place)) {
    return name;
  }
  return name.includes(' of ') ? `${name} (${place.side})` : `${place.side} ${name}`;
};

/** Names a side wherever two cards could otherwise read alike. */
function titleOf(places: readonly Place[], entry: readonly Place[]) {
  const sides = unique(places.map(({ side }) => side));
  const regionRepeats = unique(entry.map((p) => p.regionCode)).length < entry.length;
  if (sides.length > 1 || regionRepeats) {
    return capitalise(listOf(places.map(sidedName)));
  }
  const names = capitalise(listOf(places.map(shortName)));
  if (places.every(isOneSided)) {
    return `${names}, same side`;
  }
  return sides.includes('both') ? `${names}, both sides` : names;
}

/** One finding for each linked pair of pains, from head to toe. */
export function detectLinks(
  pains: readonly Place[],
  links: readonly RegionLink[]
): DetectedLink[] {
  const places = headToToe(pains);
  return places.flatMap((upper, index) =>
    places.slice(index + 1).flatMap((lower) => {
      const link = links.find((l) => joins(l, upper, lower) || joins(l, lower, upper));
      if (!link) {
        return [];
      }
      const { fromRegion, toRegion, reason, evidence } = link;
      const [from, to] =
        fromRegion === upper.regionCode ? [upper, lower] : [lower, upper];
      const title = titleOf([upper, lower], places);
      return [{ fromRegion, toRegion, reason, evidence, from, to, title }];
    })
  );
}

/** Links that touch exactly three places always join them all: two of them share an end. */
export function linkPattern(detected: readonly DetectedLink[]): LinkPattern | undefined {
  const places = headToToe(detected.flatMap(({ from, to }) => [from, to]));
  if (places.length !== 3) {
    return undefined;
  }
  return {
    places,
    title: titleOf(places, places),
    sentence: `The pains in ${listOf(
      places.map(placePhrase)
    )} may be one pattern, rather than three separate problems.`,
  };
}
