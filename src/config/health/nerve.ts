import type { Pain, Quality } from '@/types/pain';

import { FOOT, HAND, HIP, SHOULDER, SPINE_OR_BUTTOCK, zone } from './zones';

type Felt = Pick<Pain, 'regionCode' | 'painType' | 'qualities' | 'travelsTo'>;

const NERVE_ROOTS = zone('', SPINE_OR_BUTTOCK, SHOULDER, HIP, 'thigh-back');
const FAR_LIMB = zone('', 'forearm', HAND, 'shin', 'calf', FOOT);

/** A feeling counts as the type or as a further quality. Numbness counts as tingling too. */
export const hasFeeling = ({ painType, qualities }: Felt, feeling: Quality) =>
  painType === feeling ||
  (qualities !== undefined &&
    (qualities.includes(feeling) ||
      (feeling === 'tingling' && qualities.includes('numb'))));

const NERVE_FEELINGS: Quality[] = ['radiating', 'tingling', 'shooting'];

/** It radiates, shoots, tingles or is numb, or runs from near the spine past an elbow or knee. */
export const isNerveLike = (pain: Felt) =>
  NERVE_FEELINGS.some((feeling) => hasFeeling(pain, feeling)) ||
  (NERVE_ROOTS.regions.has(pain.regionCode) &&
    (pain.travelsTo ?? []).some(({ regionCode }) => FAR_LIMB.regions.has(regionCode)));
