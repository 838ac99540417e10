import type { Catalogue } from '@/types/catalogue';
import type { Exercise } from '@/types/exercise';

import { comesAt } from './forms';
import type { Options } from './guide';

const TOP_LEVEL = 5;
const FEWEST_MOVED = 2;
const MOST_MOVED = 3;

/** An exercise of the programme, and its closest form at the level now needed. */
export interface Pair {
  old: Exercise;
  form?: Exercise;
}

/** The variation after this one when the level has risen, or the one before when it has dropped. */
function stepOf({ old, form }: Pair, options: Options) {
  if (!form || form.level === old.level || form.videoId !== old.videoId) {
    return undefined;
  }
  const forms = options
    .formsOf(form.movementId)
    .filter((other) => options.isSpared(form) || !options.isSpared(other));
  const place = forms.indexOf(form);
  if (form.level > old.level) {
    return forms[place + 1];
  }
  return options.isNamed(form) ? undefined : forms[place - 1];
}

/**
 * At a new level, two or three exercises change to their next variation, and the rest change
 * only in dose. Variations that stop short of the top level go first, so that few must change
 * at once there.
 */
export function movedOn(pairs: Pair[], catalogue: Catalogue, options: Options): Pair[] {
  const lasts = (form: Exercise) => Number(comesAt(catalogue, form, TOP_LEVEL));
  const steps = pairs.flatMap((pair) => {
    const to = stepOf(pair, options);
    if (!to) {
      return [];
    }
    const order = to.level > pair.old.level ? 2 * lasts(pair.old) - lasts(to) : lasts(to);
    return { pair, to, order };
  });
  const forced = pairs.filter(
    ({ old, form }) => form && form.level !== old.level && form.videoId !== old.videoId
  ).length;
  const levelsLeft = TOP_LEVEL - (steps[0]?.to.level ?? TOP_LEVEL);
  const hasPlenty = steps.length - MOST_MOVED >= FEWEST_MOVED * levelsLeft;
  const taken = steps
    .sort((a, b) => a.order - b.order)
    .slice(0, Math.max(0, (hasPlenty ? MOST_MOVED : FEWEST_MOVED) - forced));

  return pairs.map((pair) => ({
    ...pair,
    form: taken.find((step) => step.pair === pair)?.to ?? pair.form,
  }));
}
