import { movementsFor } from '@/services/catalogue/lookup';
import type { Catalogue } from '@/types/catalogue';
import type { Exercise } from '@/types/exercise';
import { USUAL_EXERCISES, type Programme } from '@/types/programme';
import { MAX_SHORTLIST, type RankRequest } from '@/types/rank';
import { unique } from '@/utils/collections';

import { formPickerFor } from './forms';
import { optionsFor } from './guide';
import { summaryOf, type Needs } from './needs';
import { inSessionOrder } from './order';
import { rankCandidates, scorerFor } from './score';

/** For each refused list that held it. First-line movements are never marked down. */
const TURNED_DOWN = 10;
const SPARED = 12;
/** For each level by which a movement's best suitable form falls short. */
const BELOW_LEVEL = 1;

type Refused = Programme['refused'];

/** One suitable form of each movement that matches a pain. */
export function candidatesFor(catalogue: Catalogue, needs: Needs, refused: Refused = []) {
  const score = scorerFor(needs.pains, catalogue);
  const options = optionsFor(catalogue, needs);
  const pickForm = formPickerFor(catalogue, needs, options);
  const movements = unique(
    needs.pains.flatMap(({ regionCode }) => movementsFor(catalogue, regionCode))
  );
  return movements.flatMap((movementId) => {
    const form = pickForm(movementId);
    if (!form) {
      return [];
    }
    const candidate = score(form);
    const refusals = refused.filter((list) => list.includes(movementId)).length;
    candidate.bias =
      -(candidate.isFirstLine ? 0 : refusals * TURNED_DOWN) -
      (options.isSpared(form) ? SPARED : 0) -
      (needs.level - form.level) * BELOW_LEVEL;
    return candidate;
  });
}

export const shortlistFor = (catalogue: Catalogue, needs: Needs, refused?: Refused) =>
  rankCandidates(candidatesFor(catalogue, needs, refused), USUAL_EXERCISES).slice(
    0,
    MAX_SHORTLIST
  );

export const fallbackFrom = (shortlist: readonly Exercise[]) =>
  inSessionOrder(shortlist.slice(0, USUAL_EXERCISES));

export const rankRequestFor = (needs: Needs, shortlist: Exercise[]): RankRequest => ({
  pains: summaryOf(needs.pains),
  level: needs.level,
  exerciseIds: shortlist.map(({ id }) => id),
});
