import { MATCHERS } from '@/config/patterns/matching';
import { FOLLOW_UPS } from '@/config/patterns/matching/followUps';
import type { HealthInput } from '@/types/health';
import { PATTERN_IDS, type FollowUpId, type PatternId } from '@/types/pattern';
import type { PatternPain } from '@/types/patternMatch';
import type { RegionCode } from '@/types/region';
import { keysOf, sum } from '@/utils/collections';

/** One thing that a pain could be. With no id, it is none of our patterns. */
export interface Candidate {
  id?: PatternId;
  share: number;
}

const usualShare = (id: PatternId, region: RegionCode) =>
  MATCHERS[id].places[region] ?? 0;

/** The patterns that are felt in a region, the most common first. */
export const patternsAt = (region: RegionCode) =>
  PATTERN_IDS.filter((id) => usualShare(id, region) > 0).sort(
    (a, b) => usualShare(b, region) - usualShare(a, region)
  );

export const chanceOfYes = (question: FollowUpId, id?: PatternId) =>
  ((id && MATCHERS[id].asks[question]) ?? FOLLOW_UPS[question].usual) / 100;

export const applies = (question: FollowUpId, pain: PatternPain, input: HealthInput) =>
  FOLLOW_UPS[question].when?.test(input, pain) !== null;

/** The yes and no answers that still bear on the pain as it is now described. */
export const repliesOf = (pain: PatternPain, input: HealthInput) =>
  keysOf(pain.followUps ?? {}).flatMap((question) => {
    const yes = pain.followUps?.[question];
    return typeof yes === 'boolean' && applies(question, pain, input)
      ? { question, yes }
      : [];
  });

/**
 * All that the pain could be, the likeliest first, with shares that add up to 1: how common
 * each is in that place, times the odds of every clue and reply (naive Bayes).
 */
export function candidatesFor(pain: PatternPain, input: HealthInput): Candidate[] {
  const ids = patternsAt(pain.regionCode);
  const replies = repliesOf(pain, input);
  const described = (id: PatternId) =>
    MATCHERS[id].clues.reduce(
      (weight, { when, odds }) => (when.test(input, pain) ? weight * odds : weight),
      usualShare(id, pain.regionCode)
    );
  const rest = 100 - sum(ids.map((id) => usualShare(id, pain.regionCode)));

  const weighed = [...ids, undefined].map((id) => ({
    id,
    weight: replies.reduce(
      (weight, { question, yes }) => {
        const chance = chanceOfYes(question, id);
        return weight * (yes ? chance : 1 - chance);
      },
      id ? described(id) : rest
    ),
  }));
  const total = sum(weighed.map(({ weight }) => weight));
  return weighed
    .map(({ id, weight }) => ({ id, share: weight / total }))
    .sort((a, b) => b.share - a.share);
}
