import { REGIONS, type BodyArea } from '@/config/regions';
import type { Exercise, ExerciseTag } from '@/types/exercise';
import type { PainType } from '@/types/region';

import type { Needs } from './needs';

const MILD_PAIN = 5;
const SETTLED: PainType[] = ['dull', 'stiff', 'pulling'];
/** Programmes start at this level or below, before we know what the person can do. */
const UNTRIED_LEVEL = 2;
const DEMANDING: ExerciseTag[] = ['unsupported-balance', 'tendon-load', 'nerve-tension'];
const WORTH_THE_FLOOR: BodyArea[] = ['trunk', 'back', 'hip'];

/**
 * Gives the function that picks one of a movement's variations at a level, from a list
 * with the easiest first. Mild pain gets a fuller one, and `seed` moves on by one.
 */
export function formPickerFor({ pains, level }: Needs, seed: number) {
  const isUntried = level <= UNTRIED_LEVEL;
  const isMild =
    level > 1 &&
    pains.every(
      ({ intensity, painType }) =>
        intensity <= MILD_PAIN && (!isUntried || SETTLED.includes(painType))
    );
  const notToAdd = isUntried ? [...DEMANDING] : [];
  if (
    !pains.some(({ regionCode }) => WORTH_THE_FLOOR.includes(REGIONS[regionCode].area))
  ) {
    notToAdd.push('floor');
  }
  return (forms: readonly Exercise[]) => {
    const open = forms.filter(({ tags }) =>
      notToAdd.every((tag) => !tags.includes(tag) || forms[0]?.tags.includes(tag))
    );
    return open[(seed + (isMild ? open.length - 1 : 0)) % open.length];
  };
}
