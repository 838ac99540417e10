// How far a pain travels. A nerve pain that draws back towards the spine is easing.
import { REGIONS } from '@/config/regions';
import type { Pain } from '@/types/pain';
import { REGION_CODES, type Place, type RegionCode } from '@/types/region';
import { lastOf, unique } from '@/utils/collections';

type Travelling = Pick<Pain, 'regionCode' | 'travelsTo'>;

/** The stops that are offered along a limb, each with the regions that lie at its level. */
const LIMBS: [RegionCode, ...RegionCode[]][][] = [
  [
    ['shoulder', 'shoulder-top', 'shoulder-blade'],
    ['upper-arm'],
    ['elbow-outer', 'elbow-inner'],
    ['forearm', 'wrist'],
    ['hand', 'thumb'],
  ],
  [
    ['buttock', 'hip', 'groin'],
    ['thigh-back', 'thigh-front'],
    ['knee-back', 'knee-front', 'knee-inner', 'knee-outer'],
    ['calf', 'shin'],
    ['foot', 'heel'],
  ],
];

/** The codes run from the head down the arm, then down the trunk and the leg. */
const stepsFrom = ({ regionCode }: Travelling, to: RegionCode) =>
  REGION_CODES.indexOf(to) - REGION_CODES.indexOf(regionCode);

const nearestFirst = (pain: Travelling, regions: RegionCode[]) =>
  unique(regions).sort(
    (a, b) => Math.abs(stepsFrom(pain, a)) - Math.abs(stepsFrom(pain, b))
  );

const regionsOf = (places: readonly Place[] = []) =>
  places.map(({ regionCode }) => regionCode);

/** "thigh", not "back of thigh". */
const nameOf = (region: RegionCode) =>
  REGIONS[region].short.replace(/^(\w+ of|inner|outer) /, '');

export function reachOf(pain: Travelling) {
  const end = lastOf(nearestFirst(pain, regionsOf(pain.travelsTo)));
  return { name: end && nameOf(end), length: end ? Math.abs(stepsFrom(pain, end)) : 0 };
}

/** Each place at which the pain might now stop, along the route that it last took and beyond. */
export function reachChoices(pain: Travelling, route: readonly Place[]) {
  const known = regionsOf(route);
  const end = lastOf(nearestFirst(pain, known));
  const limb = LIMBS.find((levels) => end && levels.flat().includes(end)) ?? [];
  const more = limb
    .filter((level) => ![...known, pain.regionCode].some((code) => level.includes(code)))
    .filter(([regionCode]) => stepsFrom(pain, regionCode) > 0)
    .flatMap(([regionCode]) =>
      route
        .filter((place) => place.regionCode === end)
        .map(({ side }) => ({ regionCode, side }))
    );
  const stops = nearestFirst(pain, [...known, ...regionsOf(more)]);
  const choices = stops.map((stop, at) => ({
    name: nameOf(stop),
    travelsTo: [
      ...route.filter(({ regionCode }) => stops.indexOf(regionCode) <= at),
      ...more.filter(({ regionCode }) => regionCode === stop),
    ],
  }));
  return choices.filter(({ name }, at) => name !== choices[at + 1]?.name);
}

/** What became of the travel over a pain's descriptions, oldest first. */
export function reachChange(descriptions: readonly Travelling[]) {
  const reaches = descriptions.map(reachOf);
  const [first, now] = [reaches[0], lastOf(reaches)];
  const [farthest] = reaches.sort((a, b) => b.length - a.length);
  if (farthest?.name && farthest.name !== now?.name) {
    const rest = now?.name ? `stops at your ${now.name}` : 'does not travel';
    return `It reached your ${farthest.name}. Now it ${rest}.`;
  }
  const further = first?.name === now?.name ? 'travels' : 'now travels further,';
  return now?.name && `It ${further} to your ${now.name}.`;
}
