import {
  all,
  anotherPain,
  any,
  at,
  not,
  onSide,
  scoreFrom,
  weeks,
  worseWith,
} from '@/config/health/rules/conditions';
import { SITS } from '@/config/health/rules/home/person';
import { travelsTo } from '@/config/health/rules/terms';
import { ARM, ELBOW, HAND, HEAD } from '@/config/health/zones';

import {
  ages,
  alsoAt,
  began,
  easesWith,
  feelsLike,
  saying,
  under,
  worstIn,
} from '../conditions';
import {
  BOTH_SIDES,
  DOWN_ARM,
  GRADUAL,
  HURT,
  IN_SPELLS,
  JUST_HURT,
  MAN,
  matcher,
  NOT_NERVE,
  ON_ONE_SIDE,
  PAST_ELBOW,
  SHOOTS,
  SORE_NECK,
  SUDDEN,
  TINGLES,
} from './shared';

const HEADACHE_TOO = saying('your head aches too', at('neck'), alsoAt(HEAD));

// prettier-ignore
export const HEAD_AND_NECK_MATCHERS = {
  'tension-headache': matcher({
    places: { forehead: 45, 'head-top': 55, 'head-back': 34, jaw: 2 },
    see: 'doctor',
    clues: [[saying('it is not on one side only', onSide('both', 'centre')), 1.4], [JUST_HURT, 0.3], [ON_ONE_SIDE, 0.35], [feelsLike('dull'), 1.6], [feelsLike('pulling'), 2.5], [feelsLike('throbbing'), 0.3], [worseWith('stress', 'screen'), 1.8], [worstIn('evening', 'daytime'), 1.5], [easesWith('massage'), 1.4], [scoreFrom(7), 0.35], ['sweaty-or-sick', 0.2]],
    asks: { 'tight-band': 80, 'stops-activity': 6, 'neck-sets-off': 15, clenches: 30 },
  }),
  'neck-headache': matcher({
    places: { 'head-back': 32, forehead: 7, 'head-top': 6, neck: 2 },
    courseWeeks: 12,
    clues: [[all(at(HEAD), worseWith('turning-head', 'looking-up')), 6], [all(at('neck'), worseWith('turning-head', 'looking-up')), 1.6], [SORE_NECK, 3.5], [HEADACHE_TOO, 28], [JUST_HURT, 0.4], [ON_ONE_SIDE, 1.8], [BOTH_SIDES, 0.5], [all(at('head-back'), travelsTo('forehead or crown', 'forehead', 'head-top')), 2], [feelsLike('stiff', 'radiating', 'dull'), 1.5], [worseWith('screen', 'driving'), 1.4], [feelsLike('throbbing'), 0.5]],
    asks: { 'neck-sets-off': 90, 'hard-to-turn': 80, 'rises-to-head': 92, 'sick-or-light': 20, 'head-jolted': 12, 'tight-muscle': 35 },
  }),
  migraine: matcher({
    places: { forehead: 32, 'head-top': 22, 'head-back': 12 },
    see: 'doctor',
    clues: [[feelsLike('throbbing'), 5], [worseWith('light-or-noise'), 6], [any('sweaty-or-sick', 'stiff-neck-or-light', 'vision-change'), 5], [easesWith('dark-room'), 4], [ON_ONE_SIDE, 1.6], [scoreFrom(7), 2.2], [not(scoreFrom(5)), 0.5], [worseWith('bending', 'sport'), 2], [easesWith('rest'), 1.4], [worseWith('stress'), 1.3], [IN_SPELLS, 1.3], [JUST_HURT, 0.3], [ages(60), 0.4], [MAN, 0.6]],
    asks: { 'sick-or-light': 92, 'stops-activity': 85 },
  }),
  'jaw-joint': matcher({
    places: { jaw: 70, forehead: 4 },
    see: 'dentist',
    courseWeeks: 12,
    clues: [[worseWith('chewing', 'yawning'), 8], [saying('your jaw hurts too', at('forehead'), alsoAt('jaw')), 8], [all(at('forehead'), worseWith('chewing', 'yawning')), 4], ['jaw-locked', 4], [worseWith('stress'), 1.5], [feelsLike('dull', 'stiff', 'tender'), 1.5], [worstIn('morning'), 1.5], [feelsLike('shooting', 'tingling'), 0.25], [ages(60), 0.6]],
    asks: { 'jaw-clicks': 92, clenches: 60 },
  }),
  'neck-simple': matcher({
    places: { neck: 48, 'shoulder-top': 13, 'head-back': 4, 'shoulder-blade': 5, 'upper-back': 4 },
    courseWeeks: 6,
    clues: [[worseWith('turning-head', 'looking-up'), 2], [worseWith('screen', 'driving'), 1.8], [feelsLike('dull', 'stiff'), 1.5], [SORE_NECK, 2], [SITS, 1.3], [easesWith('heat', 'movement', 'position'), 1.3], [worseWith('stress'), 1.2], NOT_NERVE, [PAST_ELBOW, 0.3], [HURT, 0.4]],
    asks: { 'hard-to-turn': 80, 'tight-muscle': 40, 'fades-on-days-off': 35, 'neck-sets-off': 70, 'rises-to-head': 15 },
  }),
  'wry-neck': matcher({
    places: { neck: 7, 'shoulder-top': 2 },
    see: 'doctor',
    courseWeeks: 1,
    clues: [[weeks(0, 0), 4], [weeks(2), 0.15], [weeks(4), 0.1], [any(began('on-waking'), began('suddenly')), 4], [began('gradually'), 0.25], [ON_ONE_SIDE, 1.6], [not(ON_ONE_SIDE), 0.3], [worseWith('turning-head', 'looking-up'), 2.2], [feelsLike('stiff', 'sharp', 'stabbing', 'cramping'), 1.8], [worstIn('morning'), 1.5], [scoreFrom(6), 1.4], [HURT, 0.15], [ages(55), 0.5], NOT_NERVE, [DOWN_ARM, 0.4]],
    asks: { 'head-stuck': 85, 'hard-to-turn': 98, 'tight-muscle': 55 },
  }),
  'neck-nerve': matcher({
    places: { neck: 9, 'shoulder-top': 5, 'shoulder-blade': 10, shoulder: 3, 'upper-back': 2, 'upper-arm': 13, 'elbow-outer': 2, 'elbow-inner': 2, forearm: 7, hand: 4, thumb: 2 },
    see: 'doctor',
    courseWeeks: 6,
    clues: [[all(not(at(ARM, 'shoulder')), DOWN_ARM), 5], [all(not(at(ELBOW, 'forearm', HAND)), PAST_ELBOW), 3], [TINGLES, 5], [SHOOTS, 3], [feelsLike('burning'), 1.6], [all(at(ARM, 'shoulder', 'shoulder-blade'), SORE_NECK), 5], [saying('your arm tingles or shoots too', not(at(ARM)), anotherPain(at(ARM), any(TINGLES, SHOOTS))), 10], [worseWith('looking-up', 'turning-head'), 2], [all(at(ARM, 'shoulder'), worseWith('looking-up', 'turning-head')), 6], [any('numbness', 'limb-weakness'), 3], [BOTH_SIDES, 0.4], [under(30), 0.4]],
    asks: { 'neck-sends-down-arm': 80, tingles: 82, 'hard-to-turn': 70, 'thumb-side-fingers': 35, 'little-finger': 18 },
  }),
  whiplash: matcher({
    places: { neck: 8, 'shoulder-top': 3, 'head-back': 4, 'upper-back': 1 },
    courseWeeks: 12,
    clues: [[any(HURT, 'trauma-spine'), 16], [not(any(SUDDEN, 'trauma-spine')), 0.15], [worseWith('turning-head', 'looking-up', 'driving'), 2], [feelsLike('stiff', 'dull'), 1.5], [any(SORE_NECK, HEADACHE_TOO), 2.5], [weeks(0, 6), 1.4], [PAST_ELBOW, 0.6]],
    asks: { 'head-jolted': 97, 'hard-to-turn': 90, 'one-moment': 90, 'neck-sets-off': 75, 'rises-to-head': 35, 'tight-muscle': 50, tingles: 15 },
  }),
  'shoulder-tension': matcher({
    places: { 'shoulder-top': 42, neck: 11, 'shoulder-blade': 22, 'upper-back': 11, shoulder: 3 },
    courseWeeks: 10,
    clues: [[worseWith('screen'), 2.2], [worseWith('stress'), 2.5], [all(at('shoulder'), worseWith('screen', 'stress')), 3], [feelsLike('pulling', 'tender', 'cramping', 'burning'), 2], [feelsLike('dull', 'stiff'), 1.3], [easesWith('massage', 'heat'), 1.7], [worstIn('evening', 'daytime'), 1.5], [SITS, 1.5], [BOTH_SIDES, 1.4], ...GRADUAL, [PAST_ELBOW, 0.4]],
    asks: { 'tight-muscle': 92, 'fades-on-days-off': 65, 'hard-to-turn': 35, 'rises-to-head': 20, 'sore-to-press': 80 },
  }),
};
