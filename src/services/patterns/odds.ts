import { MATCHERS } from '@/config/patterns/matching';
import { FOLLOW_UPS } from '@/config/patterns/matching/followUps';
import { SOMETHING_ELSE } from '@/config/patterns/matching/somethingElse';
import { jointOf } from '@/services/pain/places';
import type { HealthInput, SignedPain } from '@/types/health';
import { PATTERN_IDS, type FollowUpId, type PatternId } from '@/types/pattern';
import type { Matcher } from '@/types/patternMatch';
import { keysOf, mean, sum } from '@/utils/collections';

/** One thing that a pain could be. With no id, it is none of our patterns. */
export interface Candidate {
  id?: PatternId;
  share: number;
}

type Spot = Pick<SignedPain, 'regionCode' | 'allOver'>;

/** Pain all over a joint is mostly like pain in its main part. */
const MAIN_PART = 2 / 3;

/** How many in 100 pains there are each pattern, the most common first. */
function usualAt({ regionCode, allOver }: Spot) {
  const joint = allOver && jointOf(regionCode);
  const regions = joint ? joint.regions : [regionCode];
  return PATTERN_IDS.filter((id) => regions.some((part) => part in MATCHERS[id].places))
    .map((id) => {
      const [main = 0, ...others] = regions.map((part) => MATCHERS[id].places[part] ?? 0);
      return {
        id,
        usual: joint ? MAIN_PART * main + (1 - MAIN_PART) * mean(others) : main,
      };
    })
    .sort((a, b) => b.usual - a.usual);
}

/** The patterns that are felt there, the most common first. */
export const patternsAt = (spot: Spot) => usualAt(spot).map(({ id }) => id);

export const chanceOfYes = (question: FollowUpId, id?: PatternId) =>
  ((id && MATCHERS[id].asks[question]) ?? FOLLOW_UPS[question].usual) / 100;

export const applies = (question: FollowUpId, pain: SignedPain, input: HealthInput) =>
  FOLLOW_UPS[question].when?.test(input, pain) !== null;

/** The yes and no answers that still bear on the pain as it is now described. */
export const repliesOf = (pain: SignedPain, input: HealthInput) =>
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
export function candidatesFor(pain: SignedPain, input: HealthInput): Candidate[] {
  const here = usualAt(pain);
  const withClues = (usual: number, clues: Matcher['clues']) =>
    clues.reduce(
      (weight, { when, odds }) => (when.test(input, pain) ? weight * odds : weight),
      usual
    );
  const described = here.map(({ id, usual }) => ({
    id,
    weight: withClues(usual, MATCHERS[id].clues),
  }));
  const left = 100 - sum(here.map(({ usual }) => usual));
  const rest = { id: undefined, weight: withClues(left, SOMETHING_ELSE) };

  const replies = repliesOf(pain, input);
  const weighed = [...described, rest].map(({ id, weight }) => ({
    id,
    weight: replies.reduce((soFar, { question, yes }) => {
      const chance = chanceOfYes(question, id);
      return soFar * (yes ? chance : 1 - chance);
    }, weight),
  }));
  const total = sum(weighed.map(({ weight }) => weight));
  return weighed
    .map(({ id, weight }) => ({ id, share: weight / total }))
    .sort((a, b) => b.share - a.share);
}
