import type { Pain, Quality } from '@/types/pain';
import type { UnfinishedPain } from '@/types/painDraft';
import { PAIN_TYPES, type PainType, type Place, type Side } from '@/types/region';

import { covers, isOneSide, jointOf, overlaps, samePlace, sitesOf } from './places';

const isType = (feeling: Quality): feeling is PainType =>
  PAIN_TYPES.some((type) => type === feeling);

/** The first of the eight types is the main one. Numbness alone is filed under tingling. */
export function fromFeelings(feelings: Quality[], otherwise?: PainType) {
  const numb = feelings.includes('numb');
  return {
    painType: feelings.find(isType) ?? (numb ? 'tingling' : otherwise),
    qualities: feelings,
  };
}

export const reaches = ({ travelsTo = [] }: UnfinishedPain, site: Place) =>
  travelsTo.some((place) => overlaps(place, site));

export function withTravelToggled(pain: UnfinishedPain, site: Place) {
  const others = pain.travelsTo
    ?.flatMap(sitesOf)
    .filter((other) => !samePlace(other, site));
  return { travelsTo: [...(others ?? []), ...(reaches(pain, site) ? [] : [site])] };
}

/** Travel crosses over with its pain. A pain that narrows to one side leaves the other's behind. */
function travelOn(side: Side | undefined, before: Side | undefined, reached: Place[]) {
  if (!before || side === before || !isOneSide(side)) {
    return reached;
  }
  return reached
    .map((place) =>
      place.side === 'both' || (isOneSide(before) && place.side === before)
        ? { ...place, side }
        : place
    )
    .filter((place) => place.side === side || place.side === 'centre');
}

/** The pain with these answers, and without what they have made untrue. */
export function revisePain(
  before: UnfinishedPain,
  answers: Partial<Pain>
): UnfinishedPain {
  const pain = { ...before, ...answers };
  const { regionCode, side, painType } = pain;
  const sameJoint = jointOf(regionCode) === jointOf(before.regionCode);
  const allOver = (pain.allOver && sameJoint && !!jointOf(regionCode)) || undefined;
  const reached =
    answers.travelsTo ??
    (before.travelsTo && travelOn(side, before.side, before.travelsTo));
  return {
    ...pain,
    allOver,
    qualities: pain.qualities?.filter((quality) => quality !== painType),
    travelsTo: reached?.filter(
      (place, at) =>
        reached.findIndex((other) => samePlace(other, place)) === at &&
        !(side && covers({ regionCode, side, allOver }, place))
    ),
  };
}
