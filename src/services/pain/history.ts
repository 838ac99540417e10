import type { PainFact, TrackedPain } from '@/types/painFact';
import type { Stamp } from '@/types/time';
import { groupBy, unique } from '@/utils/collections';

import { newestWith, trackPains } from './facts';
import { placeLabel } from './places';
import { chipLabel } from './words';

/** One fact, and its pain as that fact left it. */
export interface Told {
  fact: PainFact;
  pain: TrackedPain;
}

/** What was said at one sitting. */
export interface HistoryEntry {
  id: string;
  at: Stamp;
  told: Told[];
  /** The whole map after it. A pain that it says nothing of has an older score. */
  map: TrackedPain[];
}

/** The entries from a time in milliseconds on, newest first. */
export function entriesIn(facts: readonly PainFact[], from = 0): HistoryEntry[] {
  // Only the few facts that still say how a pain stands are carried along.
  const standing = new Map<string, PainFact[]>();
  const pains = new Map<string, TrackedPain>();

  function tell(fact: PainFact) {
    const own = [...(standing.get(fact.painId) ?? []), fact];
    const telling = unique([
      ...(['description', 'score', 'note'] as const).map((key) => newestWith(own, key)),
      fact,
    ]);
    standing.set(
      fact.painId,
      own.filter((one) => telling.includes(one))
    );
    return trackPains(own, fact.at).map((pain) => {
      pains.set(pain.id, pain);
      const map = [...pains.values()].filter(({ ended }) => !ended);
      return { fact, pain, map };
    });
  }

  return groupBy(facts.flatMap(tell), ({ fact }) => fact.entryId)
    .filter(([{ fact }]) => Date.parse(fact.at) >= from)
    .map((all) => ({
      id: all[0].fact.entryId,
      at: all[0].fact.at,
      told: all.map(({ fact, pain }) => ({ fact, pain })),
      map: all.slice(-1).flatMap(({ map }) => map),
    }))
    .reverse();
}

/** "Left knee · 7", "Left knee · gone": only what this fact says. */
export const toldLabel = ({ fact, pain }: Told) =>
  fact.score === null
    ? `${placeLabel(pain)} · ${
        fact.ended ? 'gone' : fact.description ? 'changed' : 'note'
      }`
    : chipLabel(pain);
