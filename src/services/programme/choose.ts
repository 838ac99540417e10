import type { Catalogue } from '@/types/catalogue';
import type { Exercise } from '@/types/exercise';
import { MAX_EXERCISES, MIN_EXERCISES, type Programme } from '@/types/programme';
import type { PainSummary, RankResponse } from '@/types/rank';
import { clamp, unique } from '@/utils/collections';

import { matches, type Needs } from './needs';
import { inSessionOrder } from './order';
import { scorerFor } from './score';
import { fallbackFrom, shortlistFor } from './shortlist';

type Choice = Pick<Programme, 'exercises' | 'source'>;

export const unservedPains = (
  exercises: readonly Exercise[],
  pains: readonly PainSummary[]
) => pains.filter((pain) => !exercises.some((one) => matches(one, pain.regionCode)));

/** The shortlist, and the way from any ranker's answer, or none, to a programme. */
export function choiceFor(
  catalogue: Catalogue,
  needs: Needs,
  refused: Programme['refused'] = []
) {
  const { pains } = needs;
  const shortlist = shortlistFor(catalogue, needs, refused);
  const fallback = fallbackFrom(shortlist);
  const score = scorerFor(pains, catalogue);
  const firstLine = fallback.filter((exercise) => score(exercise).isFirstLine);

  /** What no ranker may pass over: the first-line movements, and something for each pain. */
  const essentials = (list: Exercise[]) =>
    unique([
      ...firstLine,
      ...unservedPains(firstLine, pains).flatMap(
        ({ regionCode }) =>
          [...list, ...shortlist].find((one) => matches(one, regionCode)) ?? []
      ),
    ]);

  /** Trusts nothing in the answer but its order. */
  function cleaned(answer?: RankResponse): Choice {
    const known = unique(answer?.exerciseIds ?? []).flatMap(
      (id) => shortlist.find((exercise) => exercise.id === id) ?? []
    );
    if (!answer || known.length === 0) {
      return { exercises: fallback, source: 'fallback' };
    }
    const needed = essentials(known);
    const count = clamp(
      Math.max(known.length, needed.length),
      MIN_EXERCISES,
      MAX_EXERCISES
    );
    const chosen = unique([...needed, ...known, ...shortlist]).slice(0, count);
    const inItsOrder = known.filter((exercise) => chosen.includes(exercise));
    return {
      exercises:
        inItsOrder.length === chosen.length ? inItsOrder : inSessionOrder(chosen),
      source: answer.source,
    };
  }

  const isNew = (list: Exercise[]) =>
    !refused.some((old) => list.every(({ movementId }) => old.includes(movementId)));

  /** A ranker may repeat itself. The least needed exercise then gives way to the next best. */
  function notYetRefused(chosen: Exercise[]) {
    if (isNew(chosen)) {
      return chosen;
    }
    const needed = essentials(chosen);
    const spare = shortlist
      .filter((one) => chosen.includes(one) && !needed.includes(one))
      .reverse();
    const changed = shortlist
      .filter((fresh) => !chosen.includes(fresh))
      .flatMap((fresh) =>
        [...spare, undefined].map((out) => [
          ...chosen.filter((one) => one !== out),
          fresh,
        ])
      )
      .find((list) => list.length <= MAX_EXERCISES && isNew(list));
    return changed && inSessionOrder(changed);
  }

  return {
    shortlist,
    /** Gives nothing when every list that suits has been refused. */
    choose(answer?: RankResponse): Choice | undefined {
      const choice = cleaned(answer);
      const exercises = notYetRefused(choice.exercises);
      return exercises && { ...choice, exercises };
    },
  };
}
