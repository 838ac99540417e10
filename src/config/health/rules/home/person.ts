import { ARM, FOOT, LEG, LIMB, SHOULDER, THIGH } from '../../zones';
import {
  all,
  anotherPain,
  answerIs,
  any,
  at,
  feels,
  not,
  onSide,
  worseWith,
  type Term,
} from '../conditions';
import { NERVE_LIKE, ONE_SIDE, UNDER_A_WEEK, aged, newly } from '../terms';

// What makes a step suit one person and not another.

export const somePain = (...terms: Term[]) => any(all(...terms), anotherPain(...terms));

export const WORKING_AGE = not(aged(67));
export const SITS = answerIs('job-posture', 'sitting');
export const AT_A_DESK = all(SITS, WORKING_AGE);

export const ONE_LEG = all(ONE_SIDE, not(anotherPain(at(LEG))));
export const ONE_ARM = all(ONE_SIDE, not(anotherPain(at(SHOULDER, ARM))));

export const MAY_FALL = any('falls', 'floor-difficult', aged(75));
export const THIN_BONES = any('osteoporosis', 'steroids');

/** People often do not call a pulled muscle an injury. */
const JUST_PULLED = all(
  at('groin', THIGH),
  ONE_SIDE,
  UNDER_A_WEEK,
  feels('pulling', 'sharp'),
  worseWith('sport', 'running')
);
export const FRESH_SPRAIN = any(all(at(LIMB), newly('after-injury')), JUST_PULLED);
/** More often the nerves themselves than anything that presses on them. */
export const NERVES_OF_FEET = all(at(FOOT), onSide('both'), feels('burning', 'tingling'));
/** A muscle, joint or tendon that is past first aid. */
export const PLAIN_ACHE = not(any(FRESH_SPRAIN, NERVE_LIKE));

/** Skin with dulled feeling can burn or freeze unnoticed. */
export const FEELS_HEAT = not(
  any(
    feels('tingling'),
    'numbness',
    'cold-or-pale',
    all('diabetes', at(FOOT, 'shin', 'calf'))
  )
);
export const MAY_WARM = all(
  FEELS_HEAT,
  not(any(FRESH_SPRAIN, 'swollen', 'hot-or-red', 'rash'))
);
export const MAY_RUB = not(
  any('blood-thinners', 'lump', 'rash', 'swollen', at('calf', 'knee-back'))
);
export const MAY_LOSE_WEIGHT = not(
  any('pregnant', 'recent-birth', 'weight-loss', 'cancer')
);
/** After an operation the hospital's plan leads, and a quinolone weakens tendons. */
export const MAY_LOAD = not(any('quinolone', 'recent-surgery'));
