import { exercisesByIds } from '@/services/catalogue/lookup';
import type { Catalogue } from '@/types/catalogue';
import { MAX_EXERCISES, MIN_EXERCISES, USUAL_EXERCISES } from '@/types/programme';
import type { RankRequest } from '@/types/rank';

import { minutesOf } from './dose';
import { isSuitable, severeRegionsOf } from './needs';
import { inSessionOrder } from './order';
import { ranked, scorerFor } from './score';

const SHORTEST_MINUTES = 10;
const LONGEST_MINUTES = 20;
/** The app knows what was turned down, so the order of its shortlist counts too. */
const PER_PLACE_DOWN = 0.6;

/** What the backend answers when no language model is set: a balanced 10 to 20 minutes. */
export function planSession(request: RankRequest, catalogue: Catalogue): number[] {
  const { pains, level, exerciseIds } = request;
  const needs = {
    pains,
    level,
    severeRegions: severeRegionsOf(pains),
    excludedTags: [],
    retiredMovements: [],
  };
  const score = scorerFor(pains, catalogue);
  const seen = new Set<string>();
  const candidates = exercisesByIds(catalogue, exerciseIds)
    .filter(
      (exercise) =>
        isSuitable(exercise, needs) &&
        !seen.has(exercise.movementId) &&
        seen.add(exercise.movementId)
    )
    .map((exercise, place) => score(exercise, -place * PER_PLACE_DOWN));
  const best = ranked(candidates, MAX_EXERCISES);

  let count = USUAL_EXERCISES;
  const minutes = () => minutesOf(best.slice(0, count));
  while (count < MAX_EXERCISES && minutes() < SHORTEST_MINUTES) {
    count++;
  }
  while (count > MIN_EXERCISES && minutes() > LONGEST_MINUTES) {
    count--;
  }
  return inSessionOrder(best.slice(0, count)).map(({ id }) => id);
}
