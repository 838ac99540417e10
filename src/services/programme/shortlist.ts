import { movementsFor } from '@/services/catalogue/lookup';
import type { Catalogue } from '@/types/catalogue';
import type { Exercise } from '@/types/exercise';
import { USUAL_EXERCISES } from '@/types/programme';
import { MAX_SHORTLIST, type RankRequest } from '@/types/rank';
import { unique } from '@/utils/collections';

import { formPickerFor } from './forms';
import { suitableForms, summaryOf, type Needs } from './needs';
import { inSessionOrder } from './order';
import { ranked, scorerFor } from './score';

/** A regeneration: its number that day, and the list that the person turned down. */
export interface Retry {
  seed: number;
  previous: readonly Exercise[];
}

const FIRST_TRY: Retry = { seed: 0, previous: [] };
// Enough to bring in other good exercises, and too little to bring in poor ones.
const SHUFFLE = 4;
const TURNED_DOWN = 6;
/** For each level by which a movement's best suitable form falls short. */
const BELOW_LEVEL = 1;

/** From 0 to 1, and the same each time for the same two numbers. */
const noise = (seed: number, id: number) =>
  ((id * id * 31 + id * seed * 7919) % 1009) / 1009;

/** One suitable form of each movement that matches a pain. */
export function candidatesFor(catalogue: Catalogue, needs: Needs, retry = FIRST_TRY) {
  const { seed, previous } = retry;
  const score = scorerFor(needs.pains, catalogue);
  const pickForm = formPickerFor(needs, seed);
  const movements = unique(
    needs.pains.flatMap(({ regionCode }) => movementsFor(catalogue, regionCode))
  );
  return movements.flatMap((movementId) => {
    const form = pickForm(suitableForms(catalogue, movementId, needs));
    if (!form) {
      return [];
    }
    const wasShown = previous.some((shown) => shown.movementId === movementId);
    const bias =
      (seed && noise(seed, form.id) * SHUFFLE) -
      (wasShown ? TURNED_DOWN : 0) -
      (needs.level - form.level) * BELOW_LEVEL;
    return score(form, bias);
  });
}

export const shortlistFor = (catalogue: Catalogue, needs: Needs, retry?: Retry) =>
  ranked(candidatesFor(catalogue, needs, retry), USUAL_EXERCISES).slice(0, MAX_SHORTLIST);

export const fallbackFrom = (shortlist: readonly Exercise[]) =>
  inSessionOrder(shortlist.slice(0, USUAL_EXERCISES));

export const rankRequestFor = (needs: Needs, shortlist: Exercise[]): RankRequest => ({
  pains: summaryOf(needs.pains),
  level: needs.level,
  exerciseIds: shortlist.map(({ id }) => id),
});
