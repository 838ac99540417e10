import type { HealthInput, PainFeedback } from './health';
import type { HealthRecord, Ticked } from './healthRecord';
import type { FactChange, PainFact, TrackedPain } from './painFact';
import type { PatternEntry, PatternFacts } from './pattern';
import type { SignId } from './sign';
import type { Stamp } from './time';

/** All that one person has told the app, and the time at which it is read. */
export interface Life {
  record: HealthRecord;
  /** Oldest first. */
  facts: readonly PainFact[];
  /** The newest for each pain. */
  patternEntries?: readonly PatternEntry[];
  /** After each session of the current programme, oldest first. */
  feedback: readonly { createdAt: Stamp; painNow: number }[];
  now: Stamp;
}

/** What one thing that the person does changes in the two stores. */
export interface LifeChange {
  record: HealthRecord;
  facts?: FactChange;
}

export type PainNow = TrackedPain & Ticked & PatternFacts;

export interface Person extends HealthInput {
  now: Stamp;
  /** Those on the map. */
  pains: PainNow[];
  endedPains: PainNow[];
  signs: SignId[];
  feedback: PainFeedback[];
}
