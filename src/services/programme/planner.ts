import { exercisesByIds } from '@/services/catalogue/lookup';
import type { Catalogue } from '@/types/catalogue';
import { USUAL_EXERCISES } from '@/types/programme';
import type { RankRequest } from '@/types/rank';

import { needsShortening } from './dose';
import { isSafe, severeRegionsOf } from './needs';
import { inSessionOrder } from './order';

/**
 * What the backend answers when no language model is set: up to 20 minutes from the top
 * of the shortlist. Only the device knows the pattern and the answers, so its order stands.
 */
export function planSession(request: RankRequest, catalogue: Catalogue): number[] {
  const { pains, level, exerciseIds } = request;
  const needs = {
    pains,
    level,
    severeRegions: severeRegionsOf(pains),
    excludedTags: [],
    retiredMovements: [],
  };
  const seen = new Set<string>();
  const best = exercisesByIds(catalogue, exerciseIds).filter(
    (exercise) =>
      isSafe(exercise, needs) &&
      !seen.has(exercise.movementId) &&
      seen.add(exercise.movementId)
  );

  let count = USUAL_EXERCISES;
  while (needsShortening(best.slice(0, count))) {
    count--;
  }
  return inSessionOrder(best.slice(0, count)).map(({ id }) => id);
}
