import { PAIN_TYPE_WORDS } from '@/config/painWords';
import { REGIONS } from '@/config/regions';
import type { Pain, PainRegion } from '@/types/pain';
import { PAIN_TYPES, type PainType, type Place, type Side } from '@/types/region';
import { capitalise } from '@/utils/text';

import { PLACES, placeKey, placePhrase } from './places';

type Described = Place & { painType: PainType };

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

export function descriptorOf({ regionCode, side, painType }: Described): Descriptor {
  const region = REGIONS[regionCode];
  const words = PAIN_TYPE_WORDS[painType];
  const clinicalSide = region.phrases.left ? CLINICAL_SIDES[side] : '';
  return {
    id: descriptorId({ regionCode, side, painType }),
    regionCode,
    side,
    painType,
    label: `${words.everyday} ${placePhrase({ regionCode, side })}`,
    clinicalLabel: capitalise(
      `${clinicalSide}${region.clinical} pain, ${words.clinical}`
    ),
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
