import { MAX_PAINS } from '@/types/pain';
import type { FactChange, PainFact, TrackedPain } from '@/types/painFact';
import type { Stamp } from '@/types/time';
import { groupBy, lastOf } from '@/utils/collections';
import { HOUR_MS, compareStamps, dayOf, daysBetween, isAhead } from '@/utils/dates';

import { durationSince } from './duration';
import { overlaps } from './places';

/** What is said within this time counts as said at one sitting. */
export const SITTING_MS = HOUR_MS;

/** The facts after a change, oldest first. A corrected one keeps its place. */
export function applyChange(facts: readonly PainFact[], { put, drop }: FactChange) {
  const byId = new Map([...facts, ...put].map((fact) => [fact.id, fact]));
  drop.forEach(({ id }) => byId.delete(id));
  return [...byId.values()].sort((a, b) => compareStamps(a.at, b.at));
}

/** The newest fact that says this of its pain. */
export const newestWith = <Key extends 'score' | 'description' | 'note'>(
  facts: readonly PainFact[],
  key: Key
) =>
  lastOf(
    facts.filter(
      (fact): fact is PainFact & Record<Key, NonNullable<PainFact[Key]>> =>
        fact[key] !== null
    )
  );

function trackPain(facts: PainFact[], now: Stamp): TrackedPain[] {
  const returns = facts.map(({ ended }, index) => !ended && facts[index - 1]?.ended);
  const spell = facts.slice(Math.max(0, returns.lastIndexOf(true)));
  const scores = spell.flatMap(({ at, score }) =>
    score === null
      ? []
      : { at, painNow: score, daysAgo: Math.max(0, daysBetween(at, now)) }
  );
  const [first, newest] = [scores[0], lastOf(scores)];
  const described = newestWith(facts, 'description');
  const noted = newestWith(spell, 'note');
  if (!described || !first || !newest) {
    return [];
  }
  return [
    {
      ...described.description,
      ...durationSince(described.description.onset, now),
      ...(noted?.note && { note: noted.note, notedAt: noted.at }),
      id: described.painId,
      ended: lastOf(facts)?.ended === true,
      intensity: newest.painNow,
      markedAt: first.at,
      firstScore: first.painNow,
      describedAt: described.at,
      scoredAt: newest.at,
      scores,
    },
  ];
}

// One save reads the same facts many times over.
const tracked = new WeakMap<readonly PainFact[], { day: string; pains: TrackedPain[] }>();

/** Every pain that these facts tell of, in the order in which they were first marked. */
export function trackPains(
  facts: readonly PainFact[],
  now: Stamp
): readonly TrackedPain[] {
  const [day, last] = [dayOf(now), tracked.get(facts)];
  if (last?.day === day) {
    return last.pains;
  }
  const pains = groupBy(
    facts.filter(({ at }) => !isAhead(at, now)),
    ({ painId }) => painId
  ).flatMap((own) => trackPain(own, now));
  tracked.set(facts, { day, pains });
  return pains;
}

/**
 * The pains that the map holds. A wrong clock can hide one for a while, so that its place is
 * marked again: then the one that was scored last stays.
 */
export function mappedPains<T extends TrackedPain>(pains: readonly T[]) {
  const kept = pains
    .filter(({ ended }) => !ended)
    .sort((a, b) => compareStamps(b.scoredAt, a.scoredAt))
    .filter((pain, index, all) => all.findIndex((one) => overlaps(one, pain)) === index)
    .slice(0, MAX_PAINS);
  return pains.filter((pain) => kept.includes(pain));
}

/** The map as it stood at that time. */
export const mapAt = (facts: readonly PainFact[], time: Stamp) =>
  mappedPains(
    trackPains(
      facts.filter(({ at }) => compareStamps(at, time) <= 0),
      time
    )
  );
