import { all, any, at, not, weeks, worseWith } from '@/config/health/rules/conditions';
import { travelsTo } from '@/config/health/rules/terms';

import {
  ages,
  alsoAt,
  easesWith,
  feelsLike,
  saying,
  under,
  worstIn,
} from '../conditions';
import {
  BOTH_SIDES,
  DOWN_LEG,
  GRADUAL,
  HEAVY,
  INACTIVE,
  MAN,
  matcher,
  OVERDONE,
  PAST_KNEE,
  SHALLOW,
  SHOOTS,
  SORE_BACK,
  SPORTY,
  STRAIN,
  TINGLES,
  WEAR,
} from './shared';

const IN_GROIN_TOO = saying('you feel it in your groin too', alsoAt('groin'));

// prettier-ignore
export const HIP_MATCHERS = {
  'hip-arthritis': matcher({
    places: { groin: 28, hip: 24, 'thigh-front': 8, buttock: 2, 'knee-front': 0.3, 'knee-inner': 0.3 },
    clues: [...WEAR, [any(feelsLike('stiff'), 'morning-stiffness'), 2.5], [worseWith('socks'), 4], [worseWith('walking', 'stairs'), 1.8], [worseWith('getting-up'), 1.8], [IN_GROIN_TOO, 3.5], [travelsTo('thigh or knee', 'thigh-front', 'knee-front'), 1.4], [worstIn('morning'), 1.5], [feelsLike('dull'), 1.2], [SHALLOW, 0.3], ['hip-replaced', 0.5]],
    asks: { 'socks-hard': 85, 'stiff-after-rest': 78, 'hip-pinches': 60, 'outer-hip-point': 18, 'one-leg-or-bed': 40 },
  }),
  'outer-hip-tendon': matcher({
    places: { hip: 38, buttock: 8, 'thigh-front': 3 },
    courseWeeks: 52,
    clues: [[worseWith('lying'), 5], [worstIn('night'), 1.8], [worseWith('stairs', 'walking', 'standing', 'running'), 1.8], [feelsLike('tender'), 2], [SHALLOW, 1.6], [ages(40), 1.5], [ages(55), 1.3], [under(35), 0.5], [MAN, 0.5], [IN_GROIN_TOO, 0.4], ...GRADUAL],
    asks: { 'outer-hip-point': 94, 'one-leg-or-bed': 68, 'stiff-after-rest': 25 },
  }),
  'deep-buttock': matcher({
    places: { buttock: 22, 'thigh-back': 6, hip: 2, sacrum: 1 },
    courseWeeks: 12,
    clues: [[worseWith('sitting'), 3], [all(at('buttock'), DOWN_LEG), 2.5], [all(at('buttock'), PAST_KNEE), 1.4], [any(SHOOTS, TINGLES, feelsLike('burning')), 2.2], [feelsLike('dull', 'tender'), 1.3], [easesWith('movement'), 1.6], [SORE_BACK, 0.4], [worseWith('coughing'), 0.5], [BOTH_SIDES, 0.3], [SHALLOW, 0.5]],
    asks: { 'mid-buttock': 90, tingles: 50, 'leg-worse': 55, 'below-knee': 35, 'sitting-bone': 15 },
  }),
  'hip-impingement': matcher({
    places: { groin: 22, hip: 13, 'thigh-front': 1 },
    courseWeeks: 26,
    clues: [[ages(18, 40), 2], [ages(50), 0.3], [ages(60), 0.3], [worseWith('sitting'), 2.8], [worseWith('kneeling', 'twisting', 'socks'), 2.5], [worseWith('sport', 'running'), 1.7], [IN_GROIN_TOO, 3], ['locks-or-gives-way', 3], [feelsLike('sharp', 'stabbing'), 1.4], [SPORTY, 1.4], [weeks(13), 1.5], [weeks(0, 3), 0.35], [SHALLOW, 0.35], ...GRADUAL],
    asks: { 'hip-pinches': 90, 'socks-hard': 30, 'squeeze-hurts': 18 },
  }),
  'groin-strain': matcher({
    places: { groin: 28, hip: 2 },
    courseWeeks: 8,
    clues: [...STRAIN, [worseWith('sport', 'running'), 2.5], [feelsLike('pulling', 'tender'), 2], [feelsLike('sharp', 'stabbing'), 1.3], [SPORTY, 1.7], [OVERDONE, 1.5], [all(worseWith('sport', 'running'), weeks(9)), 1.8], [ages(60), 0.4], ['lump', 0.2]],
    asks: { 'squeeze-hurts': 90, 'one-moment': 78, 'hip-pinches': 18 },
  }),
  'hamstring-strain': matcher({
    places: { 'thigh-back': 34, buttock: 3, 'knee-back': 6 },
    courseWeeks: 8,
    clues: [...STRAIN, [worseWith('running', 'sport'), 2.2], [worseWith('bending', 'walking'), 1.4], [feelsLike('pulling', 'sharp', 'stabbing'), 1.8], [SPORTY, 1.5], [BOTH_SIDES, 0.15], [PAST_KNEE, 0.3]],
    asks: { 'one-moment': 92, 'sitting-bone': 25 },
  }),
  'hamstring-tendon': matcher({
    places: { buttock: 11, 'thigh-back': 15 },
    courseWeeks: 52,
    clues: [[worseWith('sitting'), 2.8], [worseWith('running', 'sport'), 3.5], [SPORTY, 1.8], [INACTIVE, 0.4], [OVERDONE, 2], [ages(65), 0.5], [feelsLike('dull', 'pulling', 'tender'), 1.5], [all(travelsTo('thigh', 'thigh-back'), not(PAST_KNEE)), 1.6], [weeks(0, 2), 0.4], [weeks(9), 1.4], [PAST_KNEE, 0.3], [BOTH_SIDES, 0.5], ...GRADUAL],
    asks: { 'sitting-bone': 92, 'mid-buttock': 20 },
  }),
  'thigh-strain': matcher({
    places: { 'thigh-front': 30 },
    courseWeeks: 8,
    clues: [...STRAIN, [worseWith('running', 'sport', 'stairs', 'kneeling'), 2], [feelsLike('pulling', 'sharp', 'stabbing', 'tender'), 1.8], [SPORTY, 1.5], ['swollen', 1.5], [BOTH_SIDES, 0.15]],
    asks: { 'one-moment': 93 },
  }),
  'thigh-nerve': matcher({
    places: { 'thigh-front': 18, hip: 3 },
    see: 'doctor',
    courseWeeks: 26,
    clues: [[TINGLES, 7], [feelsLike('burning'), 5], [not(feelsLike('tingling', 'burning')), 0.2], [SHALLOW, 2.2], [worseWith('standing', 'walking'), 1.7], [worseWith('tight-clothes'), 6], [any('pregnant', 'diabetes'), 1.8], [HEAVY, 2], ['numbness', 2], [PAST_KNEE, 0.15], [BOTH_SIDES, 0.4]],
    asks: { 'numb-patch': 95, tingles: 95 },
  }),
};
