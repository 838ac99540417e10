import {
  all,
  any,
  at,
  scoreFrom,
  weeks,
  worseWith,
} from '@/config/health/rules/conditions';
import { SITS } from '@/config/health/rules/home/person';
import { travelsTo } from '@/config/health/rules/terms';
import { ELBOW } from '@/config/health/zones';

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
  GRADUAL,
  HURT,
  JUST_HURT,
  LIFTS,
  matcher,
  NOT_NERVE,
  NOTHING_OF_A_NERVE,
  OVERDONE,
  SHALLOW,
  SPORTY,
  TINGLES,
} from './shared';

const SORE_INNER_ELBOW = saying('your inner elbow hurts too', alsoAt('elbow-inner'));

// prettier-ignore
export const ARM_MATCHERS = {
  'rotator-cuff': matcher({
    places: { shoulder: 52, 'upper-arm': 38, 'shoulder-top': 9, 'shoulder-blade': 5 },
    courseWeeks: 26,
    clues: [[worseWith('reaching'), 3], [worseWith('lying', 'dressing'), 1.6], [worseWith('lifting', 'sport'), 1.4], [worstIn('night'), 1.4], [travelsTo('upper arm', 'upper-arm'), 1.5], [ages(35, 75), 1.3], [under(30), 0.7], [OVERDONE, 1.6], [LIFTS, 1.4], [easesWith('rest'), 1.2], NOT_NERVE, [BOTH_SIDES, 0.4]],
    asks: { 'hurts-to-raise': 86, 'shoulder-blocked': 9, 'one-moment': 25 },
  }),
  'frozen-shoulder': matcher({
    places: { shoulder: 14, 'upper-arm': 10, 'shoulder-top': 1 },
    see: 'doctor',
    courseWeeks: 104,
    clues: [[any(feelsLike('stiff'), 'morning-stiffness'), 6], ['diabetes', 2.5], [ages(45, 64), 1.7], [under(40), 0.1], [ages(72), 0.5], [worseWith('reaching'), 2.5], [worseWith('dressing'), 2.4], [worseWith('lying'), 1.3], [worstIn('night'), 1.8], [weeks(0, 3), 0.25], [weeks(13), 1.4], [scoreFrom(7), 1.3], [SPORTY, 0.6], [HURT, 0.5], NOT_NERVE, [BOTH_SIDES, 0.25]],
    asks: { 'shoulder-blocked': 92, 'hurts-to-raise': 15 },
  }),
  'collarbone-joint': matcher({
    places: { shoulder: 8, 'shoulder-top': 13 },
    courseWeeks: 12,
    clues: [[worseWith('reaching-across'), 8], [worseWith('reaching'), 2.5], [worseWith('lifting', 'sport'), 2.2], [worseWith('lying'), 1.8], [SHALLOW, 2], [feelsLike('tender'), 2.4], [feelsLike('sharp', 'stabbing'), 1.4], [HURT, 3], [all(at('shoulder-top'), JUST_HURT), 2], [any('lump', 'swollen', 'deformed'), 4], [SPORTY, 1.5], NOT_NERVE, [BOTH_SIDES, 0.3]],
    asks: { 'collarbone-tip': 92, 'hurts-to-raise': 55, 'one-moment': 40 },
  }),
  'shoulder-instability': matcher({
    places: { shoulder: 5 },
    courseWeeks: 52,
    clues: [['locks-or-gives-way', 14], [ages(18, 25), 1.6], [ages(18, 32), 2.2], [ages(45), 0.2], [worseWith('sport'), 2], [worseWith('reaching'), 2.4], [HURT, 2.2], [SPORTY, 1.3], [feelsLike('stiff'), 0.3]],
    asks: { 'shoulder-slips': 93, 'hurts-to-raise': 45, 'one-moment': 55, tingles: 25 },
  }),
  'tennis-elbow': matcher({
    places: { 'elbow-outer': 78, forearm: 20 },
    courseWeeks: 52,
    clues: [[worseWith('gripping'), 2.5], [worseWith('lifting', 'twisting', 'sport'), 2], [worseWith('typing'), 1.2], [saying('your outer elbow hurts too', alsoAt('elbow-outer')), 5], [ages(35, 54), 1.5], [OVERDONE, 1.5], ...GRADUAL, [BOTH_SIDES, 0.4]],
    asks: { 'outer-elbow-point': 94, 'fades-on-days-off': 35 },
  }),
  'golfers-elbow': matcher({
    places: { 'elbow-inner': 56, forearm: 8 },
    courseWeeks: 52,
    clues: [[worseWith('gripping'), 2.5], [worseWith('lifting', 'twisting', 'sport'), 2], [SORE_INNER_ELBOW, 5], [feelsLike('dull', 'tender'), 1.3], [ages(40, 60), 1.5], [OVERDONE, 1.5], ...GRADUAL, [BOTH_SIDES, 0.4]],
    asks: { 'inner-elbow-point': 94, 'fades-on-days-off': 35, 'little-finger': 12, tingles: 15 },
  }),
  'ulnar-nerve': matcher({
    places: { 'elbow-inner': 18, forearm: 6, hand: 7, wrist: 2, 'elbow-outer': 1 },
    see: 'doctor',
    courseWeeks: 13,
    clues: [[TINGLES, 7], [NOTHING_OF_A_NERVE, 0.4], [worseWith('elbow-bent'), 8], [worseWith('leaning'), 5], [all(at(ELBOW, 'forearm'), travelsTo('hand', 'hand')), 3], [SORE_INNER_ELBOW, 6], [worstIn('night'), 2], [any('numbness', 'limb-weakness'), 2.5], [easesWith('position'), 1.5], [BOTH_SIDES, 0.5]],
    asks: { 'little-finger': 94, tingles: 96, 'inner-elbow-point': 25, 'shaking-helps': 30 },
  }),
  'forearm-overuse': matcher({
    places: { forearm: 34, wrist: 18, hand: 8, thumb: 3, 'elbow-outer': 4, 'elbow-inner': 4 },
    courseWeeks: 13,
    clues: [[worseWith('typing'), 3.2], [SITS, 1.5], [BOTH_SIDES, 1.6], [feelsLike('dull', 'burning', 'cramping', 'pulling'), 1.6], [worstIn('evening', 'daytime'), 1.7], [easesWith('rest'), 1.4], [worseWith('gripping'), 1.3], [OVERDONE, 1.5], [TINGLES, 0.6], [worstIn('night'), 0.5], [HURT, 0.2], [any('swollen', 'lump'), 0.4], [ages(65), 0.3]],
    asks: { 'fades-on-days-off': 86, tingles: 25, 'outer-elbow-point': 12 },
  }),
};
