import { formsOf } from '@/services/catalogue/lookup';
import type { Catalogue } from '@/types/catalogue';
import type { Exercise } from '@/types/exercise';
import { MIN_EXERCISES } from '@/types/programme';

import { isSuitable, suitableForms, type Needs } from './needs';
import { inSessionOrder } from './order';
import { ranked, scorerFor } from './score';
import { candidatesFor } from './shortlist';

export interface Swap {
  from: string;
  /** Missing when nothing suitable was left. */
  to?: string;
  why: 'hurt' | 'unsuitable';
}

/** The same movement at the level needed, done in the most familiar way. */
function closestForm(exercise: Exercise, catalogue: Catalogue, needs: Needs) {
  if (formsOf(catalogue, exercise.movementId).length === 0) {
    return isSuitable(exercise, needs) ? exercise : undefined;
  }
  const forms = suitableForms(catalogue, exercise.movementId, needs);
  return (
    forms.find(({ videoId }) => videoId === exercise.videoId) ??
    forms.find(({ position }) => position === exercise.position) ??
    forms[0]
  );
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
  const pairs = exercises.map((old) => ({
    old,
    form: closestForm(old, catalogue, needs),
  }));
  const kept = pairs.flatMap(({ form }) => form ?? []);
  const wanted = Math.max(exercises.length, MIN_EXERCISES) - kept.length;

  const score = scorerFor(needs.pains, catalogue);
  const others = candidatesFor(catalogue, needs).filter(
    ({ exercise }) => !kept.some(({ movementId }) => movementId === exercise.movementId)
  );
  const added = ranked(
    others,
    wanted,
    kept.map((form) => score(form))
  ).slice(0, wanted);

  const unused = [...added];
  const swaps = pairs.flatMap(({ old, form }): Swap[] => {
    const atAnyLevel: Needs = { ...needs, level: old.level };
    if (form && (form.videoId === old.videoId || isSuitable(old, atAnyLevel))) {
      return [];
    }
    const why = needs.retiredMovements.includes(old.movementId) ? 'hurt' : 'unsuitable';
    return [{ from: old.title, to: (form ?? unused.shift())?.title, why }];
  });

  const movesAbout =
    added.length > 0 || pairs.some(({ old, form }) => form?.position !== old.position);
  return { exercises: movesAbout ? inSessionOrder([...kept, ...added]) : kept, swaps };
}
