import {
  all,
  answerIs,
  any,
  at,
  conditionOf,
  not,
  onSide,
  painTest,
  weeks,
  type Term,
} from '@/config/health/rules/conditions';
import { travelsTo } from '@/config/health/rules/terms';
import { ARM, FOOT, KNEE, LOW_BACK, THIGH } from '@/config/health/zones';
import type { Matcher } from '@/types/patternMatch';

import { ages, alsoAt, began, feelsLike, saying, under } from '../conditions';

/** A condition, and what it multiplies the odds by. */
export type Clue = [Term, number];

export const cluesOf = (clues: Clue[]) =>
  clues.map(([term, odds]) => ({ when: conditionOf(term), odds }));

export const matcher = (row: Omit<Matcher, 'clues'> & { clues: Clue[] }): Matcher => ({
  ...row,
  clues: cluesOf(row.clues),
});

export const BOTH_SIDES = saying('it is on both sides', onSide('both'));
export const ON_ONE_SIDE = saying('it is on one side', onSide('left', 'right'));
export const SHALLOW = painTest(
  'near the surface',
  (pain) => pain.depth === 'surface',
  () => 'it is near the surface'
);
export const IN_SPELLS = painTest(
  'comes and goes',
  (pain) => pain.course === 'comes-and-goes',
  () => 'it comes and goes'
);

export const TINGLES = feelsLike('tingling');
export const SHOOTS = feelsLike('radiating', 'shooting');
export const NOTHING_OF_A_NERVE = not(
  any(TINGLES, SHOOTS, feelsLike('burning'), 'numbness')
);
export const DOWN_ARM = travelsTo('arm', ARM);
export const PAST_ELBOW = travelsTo(
  'forearm or hand',
  'forearm',
  'wrist',
  'thumb',
  'hand'
);
export const DOWN_LEG = travelsTo('leg', THIGH, KNEE, 'shin', 'calf', FOOT);
export const PAST_KNEE = travelsTo('lower leg', 'shin', 'calf', FOOT);
export const SORE_NECK = saying('your neck hurts too', alsoAt('neck'));
export const SORE_BACK = saying(
  'your lower back hurts too',
  not(at(LOW_BACK)),
  alsoAt('lower-back')
);

export const SPORTY = answerIs('activity', 'high');
export const INACTIVE = answerIs('activity', 'low');
export const STANDS = answerIs('job-posture', 'standing');
export const LIFTS = answerIs('job-posture', 'lifting');
export const MAN = answerIs('sex', 'male');
export const HEAVY = painTest(
  'body mass index 30+',
  (_, { 'weight-kg': kg = 0, 'height-cm': cm = Infinity }) => kg / (cm / 100) ** 2 >= 30
);

export const HURT = saying(
  'it followed an injury',
  any('after-injury', all('recent-trauma', weeks(0, 6)))
);
export const JUST_HURT = all(HURT, weeks(0, 12));
export const SUDDEN = any(HURT, began('suddenly'));
export const OVERDONE = any('more-training', began('after-activity'));

/** A muscle or joint, so tingling points to a nerve instead. */
export const NOT_NERVE: Clue = [TINGLES, 0.2];

/** Builds up with use, over weeks. */
export const GRADUAL: Clue[] = [
  NOT_NERVE,
  [began('gradually'), 1.3],
  [JUST_HURT, 0.35],
  [weeks(0, 0), 0.5],
];

/** A joint that changes with age. */
export const WEAR: Clue[] = [
  ...GRADUAL,
  [under(35), 0.15],
  [under(45), 0.15],
  [ages(55), 2],
  [ages(65), 2],
  [weeks(0, 1), 0.5],
  [weeks(0, 3), 0.5],
  [weeks(26), 1.8],
];

/** Comes with running and jumping. */
export const TRAINING: Clue[] = [
  ...GRADUAL,
  [OVERDONE, 2],
  [SPORTY, 1.8],
  [INACTIVE, 0.4],
  [ages(55), 0.35],
];

/** Torn at one moment, and healed within weeks. */
const TORN: Clue[] = [
  NOT_NERVE,
  [began('gradually'), 0.25],
  [weeks(0, 2), 2],
  [weeks(9), 0.5],
  [weeks(17), 0.4],
];

/** People often do not call a pulled muscle an injury. */
export const STRAIN: Clue[] = [...TORN, [SUDDEN, 5], [not(any(SUDDEN, OVERDONE)), 0.6]];

export const SPRAIN: Clue[] = [...TORN, [HURT, 6], [not(SUDDEN), 0.3], ['swollen', 1.5]];
