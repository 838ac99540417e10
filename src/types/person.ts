import type { HealthInput, PainFeedback, SignId } from './health';
import type { HealthRecord, Ticked } from './healthRecord';
import type { FactChange, PainFact, TrackedPain } from './painFact';
import type { Stamp } from './time';

/** All that one person has told the app, and the time at which it is read. */
export interface Life {
  record: HealthRecord;
  /** Oldest first. */
  facts: readonly PainFact[];
  /** After each session of the current programme, oldest first. */
  feedback: readonly { createdAt: Stamp; painNow: number }[];
  now: Stamp;
}

/** What one thing that the person does changes in the two stores. */
export interface LifeChange {
  record: HealthRecord;
  facts?: FactChange;
}

export type PainNow = TrackedPain & Ticked;

export interface Person extends HealthInput {
  now: Stamp;
  /** Those on the map. */
  pains: PainNow[];
  endedPains: PainNow[];
  signs: SignId[];
  feedback: PainFeedback[];
}
