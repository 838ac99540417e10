import type { HealthInput, SignedPain } from '@/types/health';
import { FOLLOW_UP_IDS, type FollowUpId } from '@/types/pattern';
import { keysOf, sum } from '@/utils/collections';

import { applies, candidatesFor, chanceOfYes, type Candidate } from './odds';

export const MAX_FOLLOW_UPS = 3;
/** With this share, the first is no longer close to any other. */
const CLEAR = 0.9;
/** A question that tells less than this many bits is not worth a tap. */
const WORTH_ASKING = 0.04;

const doubt = (chance: number) =>
  -chance * Math.log2(chance) - (1 - chance) * Math.log2(1 - chance);

/** How much the answer is expected to tell about which candidate it is, in bits. */
function worthOf(question: FollowUpId, candidates: readonly Candidate[]) {
  const expected = (of: (chance: number) => number) =>
    sum(candidates.map(({ id, share }) => share * of(chanceOfYes(question, id))));
  return doubt(expected((chance) => chance)) - expected(doubt);
}

/** The question that best tells the close patterns apart, while there is one to ask. */
export function nextFollowUp(pain: SignedPain, input: HealthInput) {
  const asked = keysOf(pain.followUps ?? {});
  const candidates = candidatesFor(pain, input);
  if (
    pain.told ||
    asked.length >= MAX_FOLLOW_UPS ||
    candidates.some(({ share }) => share >= CLEAR)
  ) {
    return undefined;
  }
  return FOLLOW_UP_IDS.filter((id) => !asked.includes(id) && applies(id, pain, input))
    .map((id) => ({ id, worth: worthOf(id, candidates) }))
    .filter(({ worth }) => worth >= WORTH_ASKING)
    .sort((a, b) => b.worth - a.worth)[0]?.id;
}

/** The pain with these replies in place of its own, and the input that holds it. */
export function withFollowUps(
  followUps: SignedPain['followUps'],
  given: SignedPain,
  input: HealthInput
): [SignedPain, HealthInput] {
  const pain = { ...given, followUps };
  return [
    pain,
    { ...input, pains: input.pains.map((one) => (one === given ? pain : one)) },
  ];
}

/**
 * The input as the app would hold it: of each pain's follow-ups, only those that it would ask.
 * One that is asked but was not given counts as "not sure". A pain that gives none skips them.
 */
export function withAskedFollowUps(input: HealthInput): HealthInput {
  const pains = input.pains.map((given) => {
    const followUps: SignedPain['followUps'] = {};
    const next = () =>
      given.followUps && nextFollowUp(...withFollowUps(followUps, given, input));
    for (let question = next(); question; question = next()) {
      followUps[question] = given.followUps?.[question] ?? null;
    }
    return { ...given, followUps };
  });
  return { ...input, pains };
}
