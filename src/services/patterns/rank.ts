import { MATCHERS } from '@/config/patterns/matching';
import type { HealthInput, SignedPain } from '@/types/health';
import type { PatternId } from '@/types/pattern';
import type { RankedPattern } from '@/types/patternMatch';

import { candidatesFor, patternsAt } from './odds';

const MAX_RANKED = 3;
/** Below this share a pattern is not worth naming. */
const POSSIBLE = 0.002;
/** The first pattern must hold this share, and more than "something else", to lead. */
const FITS = 0.35;

/** A clinician's word counts only where that pattern is felt, so never for the chest or belly. */
const toldPattern = (pain: SignedPain) =>
  pain.told && patternsAt(pain).find((id) => id === pain.told);

/**
 * The patterns that could fit one of the input's pains: at most three, the best first.
 * What a clinician said that it is comes before all others.
 */
export function rankPatterns(pain: SignedPain, input: HealthInput): RankedPattern[] {
  if (pain.told === 'other') {
    return [];
  }
  const told = toldPattern(pain);
  const ranked = candidatesFor(pain, input).flatMap(({ id, share }) =>
    id && id !== told && share >= POSSIBLE ? { id, share } : []
  );
  return [...(told ? [{ id: told, share: 1 }] : []), ...ranked].slice(0, MAX_RANKED);
}

/** The pattern to act on. There is none when nothing fits well. */
export function leadingPattern(pain: SignedPain, input: HealthInput) {
  const told = toldPattern(pain);
  if (told || pain.told === 'other') {
    return told;
  }
  const [first] = candidatesFor(pain, input);
  return first && first.share >= FITS ? first.id : undefined;
}

/** The best of the others, until a clinician has spoken. */
export function runnerUp(pain: SignedPain, input: HealthInput) {
  const leading = leadingPattern(pain, input);
  return pain.told
    ? undefined
    : rankPatterns(pain, input).find(({ id }) => id !== leading)?.id;
}

/** Most are much better this many weeks after the onset. Undefined when it is long-term. */
export const usualCourseWeeks = (id: PatternId) => MATCHERS[id].courseWeeks;

export const whomToSee = (id: PatternId) => MATCHERS[id].see ?? 'physiotherapist';
