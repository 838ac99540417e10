import type { Exercise } from '@/types/exercise';
import { MAX_EXERCISES, MIN_EXERCISES, type Programme } from '@/types/programme';
import type { PainSummary, RankResponse } from '@/types/rank';
import { unique } from '@/utils/collections';

import { matches } from './needs';
import { inSessionOrder } from './order';
import { fallbackFrom } from './shortlist';

type Choice = Pick<Programme, 'exercises' | 'source'>;

export const unservedPains = (
  exercises: readonly Exercise[],
  pains: readonly PainSummary[]
) => pains.filter((pain) => !exercises.some((one) => matches(one, pain.regionCode)));

/** Adds the best exercise for each pain that was passed over, making room from the end. */
function servingAll(chosen: Exercise[], shortlist: Exercise[], pains: PainSummary[]) {
  for (let room = MAX_EXERCISES; ; room--) {
    const kept = chosen.slice(0, room);
    const added = unique(
      unservedPains(kept, pains).flatMap(
        (pain) => shortlist.find((one) => matches(one, pain.regionCode)) ?? []
      )
    );
    if (kept.length + added.length <= MAX_EXERCISES) {
      return [...kept, ...added];
    }
  }
}

/** Trusts nothing in the answer but its order. With no usable answer, the fallback. */
export function chooseFrom(
  shortlist: Exercise[],
  pains: PainSummary[],
  answer: RankResponse | undefined
): Choice {
  const byId = new Map(shortlist.map((exercise) => [exercise.id, exercise]));
  const known = unique(answer?.exerciseIds ?? []).flatMap((id) => byId.get(id) ?? []);
  if (!answer || known.length === 0) {
    return { exercises: fallbackFrom(shortlist), source: 'fallback' };
  }
  const served = servingAll(known, shortlist, pains);
  const count = Math.max(served.length, MIN_EXERCISES);
  return {
    exercises: unique([...served, ...shortlist]).slice(0, count),
    source: answer.source,
  };
}

/**
 * Regenerate must show something new, even when the ranker repeats itself. Gives nothing
 * when the shortlist has nothing new to offer.
 */
export function differingFrom(
  previous: readonly Exercise[],
  chosen: Exercise[],
  shortlist: Exercise[],
  pains: PainSummary[]
) {
  const isNew = (exercise: Exercise) => !previous.some(({ id }) => id === exercise.id);
  if (chosen.some(isNew)) {
    return chosen;
  }
  const fresh = shortlist.find(isNew);
  if (!fresh) {
    return undefined;
  }
  const unserved = unservedPains(chosen, pains).length;
  const swapped = [...chosen]
    .sort((a, b) => shortlist.indexOf(b) - shortlist.indexOf(a))
    .map((out) => [...chosen.filter((exercise) => exercise !== out), fresh])
    .find((list) => unservedPains(list, pains).length <= unserved);
  return swapped && inSessionOrder(swapped);
}
