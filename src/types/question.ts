import type { AnswerId, Answers } from './health';
import type { Place } from './region';
import type { SignId } from './sign';

interface Wording {
  /** The question in everyday words; in a tick list, the item. */
  label: string;
  hint?: string;
  clinical: string;
  /** Why we ask. */
  why: string;
  /** A follow-up is asked only while `when` holds. `of` is the answer that it belongs to. */
  followUp?: { of: AnswerId; when: (answers: Answers) => boolean };
  /** A yes is asked again this many days after it was given. */
  expiresAfterDays?: number;
}

export interface Choice {
  value: string | number;
  label: string;
  hint?: string;
  said: string;
}

/** Each `said` follows "You said that". */
export type Question = Wording &
  (
    | { kind: 'yes-no'; said: string }
    | { kind: 'choice'; choices: Choice[] }
    | { kind: 'number'; unit: string; said: (value: number) => string }
  );

/** One screen: a single question, or yes-no questions as a tick list with "None of these". */
export type Step =
  | { kind: 'single'; id: AnswerId; questions: [AnswerId] }
  | { kind: 'ticks'; id: string; title: string; why: string; questions: AnswerId[] };

export interface SignItem {
  /** Unique among its neighbours. */
  key: string;
  label: string;
  /** What a group holds. */
  hint?: string;
  /** What a tick stores. A group has none: it only opens its follow-ups. */
  sign?: SignId;
  /** In a check-in: the pain that the sign is about. */
  place?: Place;
  /** Stands above the follow-ups. */
  prompt?: string;
  followUps: SignItem[];
}

export interface SignList {
  about: 'pain' | 'person';
  title: string;

  items: SignItem[];
}
