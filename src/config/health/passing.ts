import type { AnswerId } from '@/types/health';
import type { SignId } from '@/types/sign';

/** After this long, a passing fact is asked again before it supports a new finding. */
export const PASSING_DAYS = 7;

/**
 * The facts that pass, as a reason words them once they have run out: each follows "You said
 * that" and takes its date. Any other sign lasts until the person unticks it.
 */
export const PASSING: Partial<Record<AnswerId | SignId, string>> = {
  fever: 'you had a fever or shivers',
  numbness: 'you had new or spreading numbness',
  'bladder-change': 'you had new trouble with your pee or poo',
  'recent-trauma': 'you had lately had a hard fall, blow or crash',
  'getting-worse': 'it was getting worse',
  'worse-over-days': 'it was getting worse',
  'sudden-severe': 'it had lately struck as sudden agony',
  'agony-on-stretch': 'it was agony to stretch',
  'faint-or-confused': 'you felt faint or confused',
  breathless: 'you were short of breath',
  'chest-pressure': 'your chest felt tight or heavy',
  'sweaty-or-sick': 'you were in a cold sweat or felt sick',
  'stroke-signs': 'you had a drooping face, slurred speech or a weak side',
  'saddle-numbness': 'you were numb between your legs',
  'both-legs': 'you had new trouble down both legs',
  'sight-loss': 'you had lost some sight',
  'stiff-neck-or-light': 'you could not bend your neck or bear bright light',
  'urine-pain-or-blood': 'you had pain or blood when you peed',
  'dark-urine': 'your pee was very dark',
  'black-stools': 'your poo was black',
  'testicle-pain': 'a testicle hurt',
  'bleeding-or-fluid': 'you were bleeding or leaking fluid',
  'heavy-bleeding': 'you were bleeding heavily',
  contractions: 'you had regular tightenings',
};
