import type { RuleStep } from './healthRule';

/** Which row of the pain relief table a pattern reads. */
export type ReliefGroup =
  | 'ache'
  | 'ache-near-skin'
  | 'arthritis'
  | 'back'
  | 'headache'
  | 'inflammatory'
  | 'injury'
  | 'migraine'
  | 'nerve'
  | 'pregnancy'
  | 'sciatica'
  | 'widespread';

/** Something to do: for everyone, or only for those whom it fits. */
export type Tip = string | RuleStep;

/** What can be said of a pain from its place alone. */
export interface Advice {
  /** What helps most, over weeks. */
  helps: Tip[];
  /** What eases it on a bad day. */
  easesNow: Tip[];
  /** Who can find the cause, and how. */
  cause: string;
  /** It gives way once a rule asks for the visit. */
  whenToGo: string;
  /** Further reasons to be seen, which always stay. */
  alsoGo?: Tip[];
  /** What must not wait. */
  sooner: string;
}

export interface PatternWords extends Advice {
  /** In everyday words. It follows "Pain like this is often". */
  name: string;
  clinical: string;
  /** Other names that a clinician may have used. */
  alsoCalled?: string;
  /** One thing to tick each day in the plan, in at most six words. */
  daily: string;
  expect: string;
  /** Which test finds it. */
  tests?: string;
  /** Which test can be spared. It is left out once a rule asks for a doctor. */
  noTests?: string;
  /** Questions to take to a visit. */
  ask: [string, string, string];
  relief: ReliefGroup;
  /** Its page under nhs.uk/conditions. */
  nhs?: string;
}
