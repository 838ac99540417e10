import type { Condition } from './healthRule';
import type { FollowUpId, PatternId } from './pattern';
import type { RegionCode } from './region';

/** How to recognise one pattern. Its words are kept apart, and load on demand. */
export interface Matcher {
  /** Of 100 pains in each region, about how many are this. The rest are something else. */
  places: Partial<Record<RegionCode, number>>;
  /** Each one that holds multiplies the odds: above 1 for the pattern, below 1 against. */
  clues: { when: Condition; odds: number }[];
  /** How many in 100 with this pattern say yes, where that is not the usual number. */
  asks: Partial<Record<FollowUpId, number>>;
  /** Most are much better this many weeks after the onset. Absent when it is long-term. */
  courseWeeks?: number;
  /** Whom to see about it, when that is not a physiotherapist. */
  see?: 'doctor' | 'dentist';
}

export interface FollowUp {
  /** How many in 100 say yes when their pattern has nothing to do with it. */
  usual: number;
  /** It is asked, and its answer counts, only while this holds. */
  when?: Condition;
}

export interface RankedPattern {
  id: PatternId;
  /** Its part, from 0 to 1, of all that this pain could be. It orders; it is never shown. */
  share: number;
}
