import { isNerveLike } from '@/config/health/nerve';
import { REGIONS, type BodyArea } from '@/config/regions';
import { formsOf } from '@/services/catalogue/lookup';
import type { Catalogue } from '@/types/catalogue';
import type { Exercise, ExerciseTag } from '@/types/exercise';
import type { PainType } from '@/types/region';
import { lastOf } from '@/utils/collections';

import type { Options } from './guide';
import type { Needs } from './needs';

const MILD_PAIN = 5;
const SETTLED: PainType[] = ['dull', 'stiff', 'pulling'];
/** Most programmes start at this level or below, before we know what a less fit person can do. */
const UNTRIED_LEVEL = 2;
const FULLEST_FROM_LEVEL = 4;
const DEMANDING: ExerciseTag[] = ['tendon-load', 'nerve-tension'];
const WORTH_THE_FLOOR: BodyArea[] = ['trunk', 'back', 'hip'];

/** Whether this variation also comes at that level. */
export const comesAt = (catalogue: Catalogue, form: Exercise, level: number) =>
  formsOf(catalogue, form.movementId).some(
    (other) => other.videoId === form.videoId && other.level === level
  );

/** Those that pass, or all when none does. */
function preferring(forms: Exercise[], passes: (form: Exercise) => boolean) {
  const some = forms.filter(passes);
  return some.length > 0 ? some : forms;
}

/** Gives the function that picks the variation in which a movement joins a programme. */
export function formPickerFor(
  catalogue: Catalogue,
  { pains, level, isFit }: Needs,
  options: Options
) {
  const isUntried = level <= UNTRIED_LEVEL && (!isFit || pains.some(isNerveLike));
  const isMild = pains.every(
    ({ intensity, painType }) =>
      intensity <= MILD_PAIN && (!isUntried || SETTLED.includes(painType))
  );
  const notToAdd = isUntried ? [...DEMANDING] : [];
  if (
    !pains.some(({ regionCode }) => WORTH_THE_FLOOR.includes(REGIONS[regionCode].area))
  ) {
    notToAdd.push('floor');
  }

  return (movementId: string) => {
    const steady = preferring(
      options.formsOf(movementId),
      ({ tags }) => !isUntried || !tags.includes('unsupported-balance')
    );
    const forms = preferring(steady, (form) => !options.isSpared(form));
    const [easiest, ...fuller] = forms.filter(({ tags }) =>
      notToAdd.every((tag) => !tags.includes(tag) || forms[0]?.tags.includes(tag))
    );
    if (isMild && level >= FULLEST_FROM_LEVEL) {
      return lastOf(fuller) ?? easiest;
    }
    // Only the middle one of three, so that each movement has a step up left.
    const hardest = lastOf(formsOf(catalogue, movementId))?.videoId;
    const middle = fuller.find(
      (form) => form.videoId !== hardest && comesAt(catalogue, form, UNTRIED_LEVEL)
    );
    return forms.find(options.isNamed) ?? ((isMild && middle) || easiest);
  };
}
