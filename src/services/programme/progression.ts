import type { Catalogue } from '@/types/catalogue';
import type { Exercise } from '@/types/exercise';

import { unservedPains } from './choose';
import { needsShortening } from './dose';
import { comesAt } from './forms';
import type { Options } from './guide';
import { matches, type Needs } from './needs';
import { scorerFor, type Candidate } from './score';
import { candidatesFor } from './shortlist';

const TOP_LEVEL = 5;
const FEWEST_MOVED = 2;
const MOST_MOVED = 3;

/** An exercise of the programme, and its closest form at the level now needed. */
export interface Pair {
  old: Exercise;
  form?: Exercise;
}

const worth = ({ values }: Candidate) => Math.max(...values);

/** Those that have gone up a level and are not first-line, the least useful first. */
const fillersOf = (pairs: Pair[], catalogue: Catalogue, { pains }: Needs) =>
  pairs
    .flatMap(({ old, form }) => (form && form.level > old.level ? form : []))
    .map(scorerFor(pains, catalogue))
    .filter(({ isFirstLine }) => !isFirstLine)
    .sort((a, b) => worth(a) - worth(b))
    .map(({ exercise }) => exercise);

/**
 * A first-line movement that had to wait, while the part healed or was very sore, joins when
 * the level rises. It takes the place of the least useful exercise for that pain.
 */
export function withFirstLine(pairs: Pair[], catalogue: Catalogue, needs: Needs): Pair[] {
  if (pairs.some(({ old }) => old.level >= needs.level)) {
    return pairs;
  }
  const waiting = candidatesFor(catalogue, needs).filter(
    ({ isFirstLine, exercise }) =>
      isFirstLine && !pairs.some(({ old }) => old.movementId === exercise.movementId)
  );
  const fillers = fillersOf(pairs, catalogue, needs);

  const replaced = new Map<Exercise | undefined, Exercise>();
  for (const { exercise: joining } of waiting.slice(0, FEWEST_MOVED)) {
    const out = fillers.find(
      (exercise) =>
        !replaced.has(exercise) &&
        needs.pains.every(
          ({ regionCode }) =>
            matches(joining, regionCode) || !matches(exercise, regionCode)
        )
    );
    if (out) {
      replaced.set(out, joining);
    }
  }
  return pairs.map(({ old, form }) => ({ old, form: replaced.get(form) ?? form }));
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
function moveOn(pairs: Pair[], catalogue: Catalogue, options: Options): Pair[] {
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

/** Higher doses take longer, so fillers make room: first those with no harder variation left. */
export function progressPairs(
  pairs: Pair[],
  catalogue: Catalogue,
  needs: Needs,
  options: Options
): Pair[] {
  const moved = moveOn(pairs, catalogue, options);
  const formsIn = (list: Pair[]) => list.flatMap(({ form }) => form ?? []);
  // What we value least may be what their physiotherapist asked for.
  const isEdited = Boolean(needs.leftOut?.length);
  if (isEdited || !needsShortening(formsIn(moved))) {
    return moved;
  }
  const hasStepLeft = (form: Exercise) =>
    Number(pairs.some((pair) => pair.form === form && stepOf(pair, options)));
  const shorter = fillersOf(pairs, catalogue, needs)
    .sort((a, b) => hasStepLeft(a) - hasStepLeft(b))
    .map((out) => pairs.filter(({ form }) => form !== out))
    .find((rest) => unservedPains(formsIn(rest), needs.pains).length === 0);
  return shorter ? progressPairs(shorter, catalogue, needs, options) : moved;
}
