import { PAIN_TYPE_WORDS } from '@/config/painWords';
import { REGIONS } from '@/config/regions';
import type { Pain, PainRegion } from '@/types/pain';
import { PAIN_TYPES, type PainType, type Side } from '@/types/region';
import { capitalise } from '@/utils/text';

import { jointOf, PLACES, placeKey, placePhrase, type Extent } from './places';

type Described = Extent & { painType: PainType };

export interface Descriptor extends Described {
  id: number;
  label: string;
  clinicalLabel: string;
  icdCode: string;
}

const CLINICAL_SIDES: Record<Side, string> = {
  left: 'left ',
  right: 'right ',
  both: 'bilateral ',
  centre: 'central ',
};

const PLACE_NUMBERS = new Map(PLACES.map((place, number) => [placeKey(place), number]));

export function descriptorId(pain: Described) {
  const place = PLACE_NUMBERS.get(placeKey(pain));
  if (place === undefined) {
    throw new RangeError(`"${pain.regionCode}" has no side "${pain.side}"`);
  }
  return place * PAIN_TYPES.length + PAIN_TYPES.indexOf(pain.painType) + 1;
}

export function descriptorOf(pain: Described): Descriptor {
  const { regionCode, side, painType } = pain;
  const region = REGIONS[regionCode];
  const words = PAIN_TYPE_WORDS[painType];
  const clinicalSide = region.phrases.left ? CLINICAL_SIDES[side] : '';
  const joint = pain.allOver && jointOf(regionCode);
  const clinicalPlace = joint ? `diffuse ${joint.name}` : region.clinical;
  return {
    id: descriptorId({ regionCode, side, painType }),
    regionCode,
    side,
    painType,
    label: `${words.everyday} ${placePhrase(pain)}`,
    clinicalLabel: capitalise(`${clinicalSide}${clinicalPlace} pain, ${words.clinical}`),
    icdCode: region.icdCode,
  };
}

/** The table of 960, in id order. */
export const allDescriptors = () =>
  PLACES.flatMap((place) =>
    PAIN_TYPES.map((painType) => descriptorOf({ ...place, painType }))
  );

export const withDescriptor = (pain: Pain): PainRegion => ({
  ...pain,
  descriptorId: descriptorId(pain),
});
