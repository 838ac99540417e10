import { z } from 'zod';

import { painScoreSchema, type Pain } from './pain';
import type { PatternFacts } from './pattern';
import { placeSchema, type Place } from './region';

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

export const RED_FLAG_IDS = [
  'night-pain',
  'fever',
  'numbness',
  'bladder-change',
  'recent-trauma',
  'weight-loss',
] as const;

const yesNo = z.boolean();
const twoWeekScore = z.number().int().min(0).max(3);

/** An answer is absent until it is given. */
export const answersSchema = z
  .object({
    age: z
      .number('Enter your age in years.')
      .int('Enter your age in whole years.')
      .min(18, 'This app is for people aged 18 or over.')
      .max(120, 'Enter an age of 120 or less.'),

    'night-pain': yesNo,
    'night-pain-spine': yesNo,
    fever: yesNo,
    'fever-back-pain': yesNo,
    'fever-very-unwell': yesNo,
    numbness: yesNo,
    'numbness-saddle': yesNo,
    'numbness-sudden': yesNo,
    'bladder-change': yesNo,
    'bladder-back-pain': yesNo,
    'recent-trauma': yesNo,
    'trauma-serious': yesNo,
    'trauma-head': yesNo,
    'trauma-spine': yesNo,
    'weight-loss': yesNo,
    'weight-loss-spine': yesNo,

    cancer: yesNo,
    osteoporosis: yesNo,
    diabetes: yesNo,
    'heart-disease': yesNo,
    'weak-immunity': yesNo,
    'inflammatory-history': yesNo,
    steroids: yesNo,
    'blood-thinners': yesNo,
    quinolone: yesNo,
    'recent-surgery': yesNo,
    'surgery-here': yesNo,
    pregnant: yesNo,
    'recent-birth': yesNo,
    falls: yesNo,
    'floor-difficult': yesNo,

    activity: z.enum(['low', 'medium', 'high']),
    'job-posture': z.enum(['sitting', 'standing', 'lifting', 'mixed']),
    sleep: z.enum(['good', 'fair', 'poor']),

    oestrogen: yesNo,
    'past-clot': yesNo,
    'long-travel': yesNo,
    immobile: yesNo,
    'past-smoker': yesNo,
    'high-blood-pressure': yesNo,
    'recent-infection': yesNo,
    statin: yesNo,
    'bone-medicine': yesNo,
    'hip-replaced': yesNo,
    'knee-replaced': yesNo,
    'heavy-drinking': yesNo,
    'sickle-cell': yesNo,
    'kidney-disease': yesNo,
    'liver-disease': yesNo,
    'stomach-ulcer': yesNo,
    asthma: yesNo,
    'nsaid-reaction': yesNo,
    'past-stroke': yesNo,
    'other-medicines': yesNo,
    'low-weight': yesNo,
    sex: z.enum(['female', 'male', 'not-said']),

    'other-areas': yesNo,
    'fear-of-movement': yesNo,
    smoker: yesNo,
    'painkiller-days': z
      .number('Enter a number of days.')
      .int('Enter whole days.')
      .min(0, 'Enter 0 to 31 days.')
      .max(31, 'Enter 0 to 31 days.'),
    'strong-painkillers': yesNo,
    'weight-kg': z
      .number('Enter your weight in kilograms.')
      .min(25, 'Enter 25 to 350 kilograms.')
      .max(350, 'Enter 25 to 350 kilograms.'),
    'height-cm': z
      .number('Enter your height in centimetres.')
      .min(100, 'Enter 100 to 230 centimetres.')
      .max(230, 'Enter 100 to 230 centimetres.'),
    'phq-interest': twoWeekScore,
    'phq-mood': twoWeekScore,
    'self-harm': z.enum(['no', 'thoughts', 'unsafe']),
    'gad-nervous': twoWeekScore,
    'gad-worry': twoWeekScore,
    'wakes-second-half': yesNo,
    'buttock-pain': yesNo,
    'eases-with-movement': yesNo,
    'nsaid-helps': yesNo,
    'past-arthritis': yesNo,
    'past-enthesitis': yesNo,
  })
  .partial();
export const answerIdSchema = answersSchema.keyof();

/** Signs about one pain. */
const PAIN_SIGN_IDS = [
  'after-injury',
  'deformed',
  'cannot-use',
  'snap',
  'blackout-or-vomiting',
  'hard-impact',
  'bone-tender',
  'sudden-severe',
  'on-exertion',
  'waves-to-groin',
  'walking-cramp',
  'getting-worse',
  'swollen',
  'hot-or-red',
  'cold-or-pale',
  'rash',
  'lump',
  'wound',
  'locks-or-gives-way',
  'morning-stiffness',
  'jaw-locked',
  'worse-over-days',
  'unchanged-by-movement',
  'with-meals',
  'lost-power',
  'more-training',
  'hurts-each-step',
  'agony-on-stretch',
  'skin-broken',
  'big-bruise',
  'usual-attack',
  'new-or-worse',
] as const;

/** Signs about the person: told with one pain or with none, and read for all of them. */
const PERSON_SIGN_IDS = [
  'faint-or-confused',
  'breathless',
  'chest-pressure',
  'sweaty-or-sick',
  'stroke-signs',
  'limb-weakness',
  'unsteady',
  'saddle-numbness',
  'both-legs',
  'vision-change',
  'sight-loss',
  'stiff-neck-or-light',
  'tender-scalp',
  'urine-pain-or-blood',
  'belly-pulse',
  'bleeding-or-fluid',
  'heavy-bleeding',
  'contractions',
  'dark-urine',
  'black-stools',
  'testicle-pain',
  'run-down',
  'lasting-cough',
  'jaw-tires',
  'hard-to-swallow',
] as const;
export const signIdSchema = z.enum([...PAIN_SIGN_IDS, ...PERSON_SIGN_IDS]);

const PERSON_SIGNS = new Set<SignId>(PERSON_SIGN_IDS);
export const isPersonSign = (sign: SignId) => PERSON_SIGNS.has(sign);

/** A sign with the place of the pain that it is stored with. */
export const placedSignSchema = placeSchema.extend({ sign: signIdSchema });

export const painFeedbackSchema = z.object({
  daysAgo: z.number().min(0),
  painNow: painScoreSchema,
});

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
export type RedFlagId = (typeof RED_FLAG_IDS)[number];
export type Answers = z.infer<typeof answersSchema>;
export type AnswerId = keyof Answers;
export type AnswerValue = NonNullable<Answers[AnswerId]>;
export type YesNoId = {
  [Id in AnswerId]-?: Required<Answers>[Id] extends boolean ? Id : never;
}[AnswerId];
export type SignId = z.infer<typeof signIdSchema>;
export type PlacedSign = z.infer<typeof placedSignSchema>;
export type SignedPain = Pain &
  PatternFacts & {
    /** Among them, `new-or-worse` is short for "all of these are new". */
    signs: SignId[];
    /** The signs that began, or clearly worsened, in the last two weeks. */
    newSigns?: SignId[];
    /** Its own scores over time. */
    scores?: readonly PainFeedback[];
  };
export type PainFeedback = z.infer<typeof painFeedbackSchema>;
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

export interface HealthInput {
  answers: Answers;
  pains: readonly SignedPain[];
  /** Signs about the person that were told with no pain. */
  signs?: readonly SignId[];
  feedback?: readonly PainFeedback[];
}

export interface Assessment {
  urgency: Urgency;
  blocked: boolean;
  measures: Measure[];
}
