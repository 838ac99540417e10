import { z } from 'zod';

import { placeSchema } from './region';

// Every id in this file is stored on people's phones, so none is ever renamed.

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

export type SignId = z.infer<typeof signIdSchema>;
export type PlacedSign = z.infer<typeof placedSignSchema>;
