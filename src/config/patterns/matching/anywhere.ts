import {
  all,
  anotherPain,
  answerIs,
  any,
  at,
  not,
  weeks,
  worseWith,
} from '@/config/health/rules/conditions';
import { ARM, LEG, LIMB, LOW_BACK, SHOULDER, SPINE, zone } from '@/config/health/zones';

import { ages, easesWith, feelsLike, saying } from '../conditions';
import {
  BOTH_SIDES,
  MAN,
  matcher,
  NOT_NERVE,
  ON_ONE_SIDE,
  OVERDONE,
  SHOOTS,
  SUDDEN,
} from './shared';

const UPPER = at(zone('above the waist', 'neck', 'upper-back', SHOULDER, ARM));
const LOWER = at(zone('below the waist', LOW_BACK, LEG));
const ABOVE_AND_BELOW = saying(
  'you hurt above and below the waist',
  any(all(UPPER, anotherPain(LOWER)), all(LOWER, anotherPain(UPPER)))
);

// prettier-ignore
export const WHOLE_BODY_MATCHERS = {
  'muscle-soreness': matcher({
    places: { 'thigh-front': 14, 'thigh-back': 8, calf: 11, 'upper-arm': 11, buttock: 3, shin: 4, forearm: 4, shoulder: 1, 'shoulder-top': 1, 'shoulder-blade': 2, 'upper-back': 2, 'mid-back': 1, 'lower-back': 0.5, groin: 2 },
    see: 'doctor',
    courseWeeks: 1,
    clues: [[weeks(0, 0), 3], [weeks(2), 0.08], [weeks(4), 0.1], [OVERDONE, 4], [BOTH_SIDES, 4], [ON_ONE_SIDE, 0.4], [feelsLike('stiff', 'tender', 'dull'), 1.8], [any(worseWith('sport'), all(at(LEG), worseWith('stairs')), all(at(ARM), worseWith('lifting'))), 1.4], [easesWith('movement', 'massage'), 1.4], [SUDDEN, 0.15], NOT_NERVE, [SHOOTS, 0.3]],
    asks: { 'day-after-exercise': 96, 'one-moment': 3, 'sore-to-press': 80 },
  }),
  'widespread-pain': matcher({
    places: Object.fromEntries([...zone('', SPINE, LIMB).regions].map((region) => [region, 0.8])),
    see: 'doctor',
    clues: [['other-areas', 25], [ABOVE_AND_BELOW, 8], [saying('several places hurt on both sides', not(ON_ONE_SIDE), anotherPain(BOTH_SIDES)), 4], [answerIs('sleep', 'poor'), 3], [worseWith('stress', 'cold'), 2.5], [feelsLike('dull', 'burning', 'tender'), 1.6], [weeks(52), 1.5], [weeks(0, 12), 0.02], [ON_ONE_SIDE, 0.3], [MAN, 0.5], [ages(70), 0.4]],
    asks: { 'hurts-all-over': 96, 'wakes-unrefreshed': 88, 'tight-muscle': 65, 'sore-to-press': 80, 'back-hurts-too': 80, tingles: 35, 'stiff-after-rest': 40, 'hard-to-turn': 35 },
  }),
};
