import {
  all,
  anotherPain,
  answerIs,
  any,
  at,
  not,
  painTest,
  weeks,
  worseWith,
} from '@/config/health/rules/conditions';
import { SITS } from '@/config/health/rules/home/person';
import { DOWN_BOTH_LEGS, travelsTo } from '@/config/health/rules/terms';
import { LEG, LOW_BACK, THIGH } from '@/config/health/zones';

import { ages, easesWith, feelsLike, saying, under, worstIn } from '../conditions';
import {
  BOTH_SIDES,
  DOWN_ARM,
  DOWN_LEG,
  HURT,
  LIFTS,
  matcher,
  NOT_NERVE,
  NOTHING_OF_A_NERVE,
  ON_ONE_SIDE,
  OVERDONE,
  PAST_KNEE,
  SHOOTS,
  SORE_BACK,
  SUDDEN,
  TINGLES,
  type Clue,
} from './shared';

const BOTH_LEGS = saying(
  'you feel it in both legs',
  any(
    'both-legs',
    DOWN_BOTH_LEGS,
    all(at(LEG), BOTH_SIDES),
    anotherPain(at('buttock', THIGH, 'calf'), BOTH_SIDES)
  )
);
const BEGAN_YOUNG = painTest(
  'began before 45',
  ({ durationWeeks }, { age = 0 }) => age - durationWeeks / 52 < 45,
  () => 'it began before you were 45'
);

const PLAIN_BACK: Clue[] = [
  [SORE_BACK, 4],
  [easesWith('position', 'heat', 'rest', 'movement'), 1.4],
  [ON_ONE_SIDE, 0.8],
  [TINGLES, 0.3],
  [all(SHOOTS, DOWN_LEG), 0.35],
  [PAST_KNEE, 0.25],
];
const PLAIN_BACK_ASKS = {
  'back-hurts-too': 95,
  'sore-to-press': 70,
  'pelvis-dimple': 10,
};

// prettier-ignore
export const BACK_MATCHERS = {
  'rib-strain': matcher({
    places: { ribs: 50, 'mid-back': 6, 'upper-back': 3, 'shoulder-blade': 3 },
    see: 'doctor',
    courseWeeks: 6,
    clues: [[worseWith('deep-breath', 'coughing'), 3], [worseWith('twisting', 'lifting'), 2], [any(SUDDEN, OVERDONE), 3], [feelsLike('sharp', 'stabbing', 'tender', 'pulling'), 1.6], [not(any(SUDDEN, OVERDONE, worseWith('twisting', 'lifting', 'sport', 'lying'))), 0.4], [weeks(13), 0.3], [feelsLike('burning', 'tingling'), 0.3], ['rash', 0.1]],
    asks: { 'sore-to-press': 92, 'one-moment': 70 },
  }),
  'upper-back-simple': matcher({
    places: { 'upper-back': 64, 'mid-back': 64, 'shoulder-blade': 38, ribs: 7 },
    see: 'doctor',
    courseWeeks: 6,
    clues: [[worseWith('sitting', 'screen'), 2], [worseWith('twisting'), 1.8], [worseWith('lifting'), 1.2], [feelsLike('dull', 'stiff'), 1.5], [easesWith('movement', 'position', 'heat'), 1.5], [SITS, 1.4], NOT_NERVE, [DOWN_ARM, 0.5]],
    asks: { 'sore-to-press': 80, 'fades-on-days-off': 45, 'tight-muscle': 25, 'one-moment': 20 },
  }),
  'back-acute': matcher({
    places: { 'lower-back': 32, sacrum: 15, buttock: 4, 'mid-back': 5, tailbone: 1 },
    courseWeeks: 6,
    clues: [[weeks(0, 12), 2.2], [weeks(13), 0], [weeks(0, 2), 1.4], [worseWith('bending', 'lifting', 'twisting'), 2.2], [any(SUDDEN, OVERDONE), 1.6], [feelsLike('sharp', 'stiff', 'dull', 'pulling', 'cramping'), 1.3], [LIFTS, 1.3], ...PLAIN_BACK],
    asks: { ...PLAIN_BACK_ASKS, 'one-moment': 60 },
  }),
  'back-persistent': matcher({
    places: { 'lower-back': 32, sacrum: 15, buttock: 4, 'mid-back': 5, tailbone: 1 },
    clues: [[weeks(13), 2], [weeks(0, 12), 0], [worseWith('bending', 'lifting', 'twisting'), 1.8], [worseWith('sitting', 'standing'), 1.5], [feelsLike('dull', 'stiff'), 1.4], [any(answerIs('sleep', 'poor'), 'fear-of-movement'), 1.4], ...PLAIN_BACK],
    asks: { ...PLAIN_BACK_ASKS, 'better-with-exercise': 10, 'one-moment': 25, 'wakes-unrefreshed': 35 },
  }),
  sciatica: matcher({
    places: { 'lower-back': 8, sacrum: 4, buttock: 16, 'thigh-back': 20, calf: 10, shin: 6, hip: 3, 'thigh-front': 3, 'knee-back': 2, foot: 2, ankle: 0.5, heel: 0.5 },
    see: 'doctor',
    courseWeeks: 6,
    clues: [[all(at(LOW_BACK, 'buttock'), DOWN_LEG), 2.2], [all(at(LOW_BACK, 'buttock', 'hip', THIGH), PAST_KNEE), 5], [SHOOTS, 3.5], [TINGLES, 3], [feelsLike('burning'), 1.6], [worseWith('coughing'), 3], [worseWith('sitting', 'bending'), 2], [all(at('calf', 'shin', 'foot'), worseWith('sitting', 'bending', 'coughing')), 3], [SORE_BACK, 4], [saying('your leg tingles or shoots too', at(LOW_BACK, 'buttock'), anotherPain(at(LEG), any(TINGLES, SHOOTS, feelsLike('burning')))), 10], [any('numbness', 'limb-weakness'), 2.5], [BOTH_LEGS, 0.25], [ages(70), 0.6]],
    asks: { 'leg-worse': 85, 'below-knee': 86, tingles: 72, 'back-hurts-too': 80, 'mid-buttock': 28, 'one-moment': 35, 'numb-patch': 10 },
  }),
  'spinal-stenosis': matcher({
    places: { 'lower-back': 4, sacrum: 2, buttock: 5, 'thigh-back': 5, calf: 6, 'thigh-front': 2, shin: 2 },
    see: 'doctor',
    clues: [[under(50), 0.06], [ages(60), 2.2], [ages(70), 1.5], [worseWith('walking'), 3], [worseWith('standing', 'arching'), 2], [not(worseWith('walking', 'standing', 'arching')), 0.25], [easesWith('sitting'), 5], ['walking-cramp', 4], [BOTH_LEGS, 4], [all(at(LOW_BACK, 'buttock', THIGH), DOWN_LEG), 3], [TINGLES, 2], [any(SHOOTS, feelsLike('cramping')), 2], [SORE_BACK, 3], [worseWith('sitting', 'bending'), 0.3], [all(at('calf', 'shin'), not(SORE_BACK), NOTHING_OF_A_NERVE), 0.25], [weeks(0, 5), 0.2], [weeks(26), 1.4]],
    asks: { 'eased-leaning-forward': 92, 'leg-worse': 70, 'below-knee': 58, tingles: 60, 'back-hurts-too': 80 },
  }),
  sacroiliac: matcher({
    places: { sacrum: 35, buttock: 13, 'lower-back': 7, hip: 2, tailbone: 3 },
    courseWeeks: 12,
    clues: [[ON_ONE_SIDE, 1.5], [not(ON_ONE_SIDE), 0.5], [worseWith('getting-up', 'stairs', 'turning-in-bed'), 2.8], [worseWith('standing', 'walking'), 1.5], [saying('it spans your back and buttock', any(all(at(LOW_BACK), travelsTo('buttock or groin', 'buttock', 'groin', 'hip')), SORE_BACK)), 1.8], [any(HURT, 'recent-birth'), 1.6], [feelsLike('sharp', 'stabbing', 'dull'), 1.3], [TINGLES, 0.4], [PAST_KNEE, 0.4]],
    asks: { 'pelvis-dimple': 86, 'one-leg-or-bed': 68, 'back-hurts-too': 65, 'mid-buttock': 22, 'one-moment': 40, 'leg-worse': 12 },
  }),
  'pregnancy-pelvic': matcher({
    places: { sacrum: 3, groin: 2, hip: 1, buttock: 1, 'lower-back': 0.7, tailbone: 0.5 },
    see: 'doctor',
    clues: [[any('pregnant', 'recent-birth'), 60], [not(any('pregnant', 'recent-birth')), 0], [worseWith('walking', 'stairs', 'getting-up', 'standing'), 3], [worseWith('turning-in-bed'), 3], [TINGLES, 0.3], [PAST_KNEE, 0.4]],
    asks: { 'one-leg-or-bed': 90, 'pelvis-dimple': 60, 'squeeze-hurts': 40, 'back-hurts-too': 55 },
  }),
  tailbone: matcher({
    places: { tailbone: 84, sacrum: 5, buttock: 1 },
    see: 'doctor',
    courseWeeks: 13,
    clues: [[worseWith('sitting'), 3], [worseWith('getting-up'), 1.6], [any(HURT, 'recent-birth'), 2.5], [feelsLike('tender'), 1.4], [ON_ONE_SIDE, 0.2], [DOWN_LEG, 0.3], NOT_NERVE],
    asks: { 'tip-of-spine': 95, 'one-moment': 55 },
  }),
  'inflammatory-back': matcher({
    places: { 'lower-back': 4, sacrum: 7, buttock: 4, 'mid-back': 3, 'upper-back': 1 },
    see: 'doctor',
    clues: [[weeks(0, 5), 0.15], [weeks(0, 12), 0.25], [BEGAN_YOUNG, 1.8], [not(BEGAN_YOUNG), 0.12], ['morning-stiffness', 7], [any(easesWith('movement'), 'eases-with-movement'), 3.5], [worstIn('morning'), 2.5], [all(worstIn('morning', 'night'), easesWith('movement')), 1.6], [ages(18, 34), 1.5], [any(worstIn('night'), 'wakes-second-half', 'night-pain'), 3], ['inflammatory-history', 5], [feelsLike('stiff'), 2], [any('past-arthritis', 'past-enthesitis'), 2], ['nsaid-helps', 1.8], [any('buttock-pain', all(at('buttock'), BOTH_SIDES), travelsTo('buttocks', 'buttock'), SORE_BACK), 1.8], [easesWith('rest'), 0.3], [worseWith('lifting', 'walking'), 0.5], [SUDDEN, 0.4], [TINGLES, 0.3], [PAST_KNEE, 0.4]],
    asks: { 'better-with-exercise': 90, 'wakes-before-dawn': 72, 'pelvis-dimple': 30, 'back-hurts-too': 85, 'mid-buttock': 30 },
  }),
};
