import { formsOf } from '@/services/catalogue/lookup';
import { EXERCISES_PER_MOVEMENT } from '@/services/catalogue/numbering';
import type { Catalogue } from '@/types/catalogue';
import type { Exercise } from '@/types/exercise';
import { MIN_EXERCISES } from '@/types/programme';

import { optionsFor, type Options } from './guide';
import type { Needs } from './needs';
import { inSessionOrder } from './order';
import { progressPairs, withFirstLine } from './progression';
import { rankCandidates, scorerFor } from './score';
import { candidatesFor } from './shortlist';

export interface Swap {
  from: string;
  /** Missing when nothing takes its place. */
  to?: string;
  why: 'hurt' | 'unsuitable' | 'level';
}

/** The same movement at the level needed, done in the most familiar way. */
function closestForm(exercise: Exercise, catalogue: Catalogue, options: Options) {
  if (formsOf(catalogue, exercise.movementId).length === 0) {
    return options.suits(exercise) ? exercise : undefined;
  }
  const distance = (form: Exercise) =>
    form.videoId === exercise.videoId
      ? 0
      : Math.abs(form.id - exercise.id) +
        (options.isSpared(form) ? EXERCISES_PER_MOVEMENT : 0);
  return options
    .formsOf(exercise.movementId)
    .sort((a, b) => distance(a) - distance(b))[0];
}

/** The other movements that suit, best first. The first `count` go well together. */
export function bestAdditions(
  kept: readonly Exercise[],
  catalogue: Catalogue,
  needs: Needs,
  count: number
) {
  const others = candidatesFor(catalogue, needs).filter(
    ({ exercise }) => !kept.some(({ movementId }) => movementId === exercise.movementId)
  );
  return rankCandidates(others, count, kept.map(scorerFor(needs.pains, catalogue)));
}

/**
 * Fits a programme to today's needs: its level, the newest answers and pains, and what
 * hurt twice. Run before each session and after each feedback.
 */
export function reviewExercises(
  exercises: readonly Exercise[],
  catalogue: Catalogue,
  needs: Needs
) {
  const options = optionsFor(catalogue, needs);
  const closest = exercises.map((old) => ({
    old,
    form: closestForm(old, catalogue, options),
  }));
  const joined = withFirstLine(closest, catalogue, needs);
  const pairs = progressPairs(joined, catalogue, needs, options);
  const kept = pairs.flatMap(({ form }) => form ?? []);
  const wanted = Math.max(pairs.length, MIN_EXERCISES) - kept.length;
  const added =
    wanted > 0 ? bestAdditions(kept, catalogue, needs, wanted).slice(0, wanted) : [];

  const unused = [...added];
  const swaps = exercises.flatMap((old): Swap[] => {
    const pair = pairs.find((one) => one.old === old);
    if (!pair) {
      return [{ from: old.title, why: 'level' }];
    }
    const { form } = pair;
    if (form?.videoId === old.videoId) {
      return [];
    }
    if (form && form.level !== old.level && form.level === needs.level) {
      return [{ from: old.title, to: form.title, why: 'level' }];
    }
    const why = needs.retiredMovements.includes(old.movementId) ? 'hurt' : 'unsuitable';
    return [{ from: old.title, to: (form ?? unused.shift())?.title, why }];
  });

  const movesAbout =
    added.length > 0 || pairs.some(({ old, form }) => form?.position !== old.position);
  return { exercises: movesAbout ? inSessionOrder([...kept, ...added]) : kept, swaps };
}
