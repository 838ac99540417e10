import { z } from 'zod';

import { painScoreSchema, type Pain } from './pain';
import type { PatternFacts } from './pattern';
import type { SignId } from './sign';

// Every id in this file is stored on people's phones, so none is ever renamed.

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

export const painFeedbackSchema = z.object({
  daysAgo: z.number().min(0),
  painNow: painScoreSchema,
});

export type RedFlagId = (typeof RED_FLAG_IDS)[number];
export type Answers = z.infer<typeof answersSchema>;
export type AnswerId = keyof Answers;
export type AnswerValue = NonNullable<Answers[AnswerId]>;
export type YesNoId = {
  [Id in AnswerId]-?: Required<Answers>[Id] extends boolean ? Id : never;
}[AnswerId];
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

export interface HealthInput {
  answers: Answers;
  pains: readonly SignedPain[];
  /** Signs about the person that were told with no pain. */
  signs?: readonly SignId[];
  feedback?: readonly PainFeedback[];
}
