import { z } from 'zod';

import type { AnswerId } from './health';
import type { Place } from './region';
import type { PlacedSign, SignId } from './sign';

// Every id in this file is stored on people's phones, so none is ever renamed.

/** Most urgent first. The first three stop exercise until cleared. */
export const URGENCIES = [
  'emergency',
  'today',
  'this-week',
  'routine',
  'self-care',
] as const;
export const urgencySchema = z.enum(URGENCIES);

/** Findings that ask for the same visit share one card. */
export const visitSchema = z.enum([
  'urgent-care',
  'crisis',
  'doctor',
  'physiotherapist',
  'dentist',
  'pharmacist',
]);

export type Urgency = z.infer<typeof urgencySchema>;
export type Visit = z.infer<typeof visitSchema>;

/** One part of a reason: a pain ("a dull ache in your left calf"), what was said, or both. */
export interface Clue {
  pain?: string;
  said?: string;
}

/** What a rule and its card have in common. */
interface Guidance {
  urgency: Urgency;
  visit?: Visit;
  /** An action: "Get medical advice today". */
  title: string;
  /** The most useful first: a card shows as many as fit. */
  steps: string[];
  guideline: string;
  /** Where a rule leaves these two out, they come from the region of the pain. */
  icdCode?: string;
  link?: { label: string; url: string };
}

export interface Advice extends Guidance {
  /** Ends the reason. It says what needs ruling out or what helps, never what someone has. */
  why: string;
  /** What to tick each day, when a home measure joins the plan. */
  habit?: string;
  /** Follows "Ask about", on a card that several rules share. */
  topic?: string;
  /** A question to take to the visit. */
  ask?: string;
  /** Calms or encourages movement, so it is hidden beside anything urgent or worsening. */
  reassuring?: boolean;
  /** Says that no test is needed, so it is hidden when any pain needs a doctor. */
  allClear?: boolean;
  /** Warns of harm, so it is never folded away. */
  warning?: boolean;
}

/** One rule that fired, with the steps that suit this person. */
export interface Finding extends Advice {
  /** The rule's id. */
  code: string;
  /** What made it fire. */
  answers: AnswerId[];
  /** A sign about the person has no place when it was told with no pain. */
  signs: (PlacedSign | { sign: SignId })[];
  places: Place[];
  clues: Clue[];
  /** It fired because a pain is getting worse. */
  worsening: boolean;
}

/** One card. Its `code` is that of its first, most urgent finding. */
export interface Measure extends Guidance {
  code: string;
  /** A line or two, made from this person's own answers. */
  reason: string;
  /** What did not fit on the card. */
  more: { told: string[]; whys: string[]; steps: string[] };
  findings: Finding[];
}

export interface Assessment {
  urgency: Urgency;
  blocked: boolean;
  measures: Measure[];
}
