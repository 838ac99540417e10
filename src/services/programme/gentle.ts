import type { Catalogue } from '@/types/catalogue';
import type { ExerciseKind } from '@/types/exercise';

import type { Needs } from './needs';
import { inSessionOrder } from './order';
import { rankCandidates } from './score';
import { candidatesFor } from './shortlist';

const EXERCISES = 4;
const SOOTHING: ExerciseKind[] = ['breathing', 'mobility'];

/** For a bad day: a few easy movements and breaths, at the lowest dose. */
export function gentleExercises(catalogue: Catalogue, needs: Needs) {
  const soothing = candidatesFor(catalogue, { ...needs, level: 1 }).filter(
    ({ exercise }) => SOOTHING.includes(exercise.kind)
  );
  return inSessionOrder(rankCandidates(soothing, EXERCISES).slice(0, EXERCISES));
}
