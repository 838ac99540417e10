import { all, any, at, feels, not, worseWith } from '../conditions';
import { homeCare, only } from '../levels';
import { NETS } from '../safetyNets';
import { FRESH } from '../terms';
import { FEELS_HEAT, FRESH_SPRAIN, MAY_FALL, MAY_LOAD, NERVES_OF_FEET } from './person';

const FOOT_PAIN = 'NHS advice on foot pain';
const DIABETES = only(
  'diabetes',
  'Check your feet daily. Any sore or redness? Get help the same day.'
);
const UNDER_HEEL = any(at('heel'), all(at('foot'), worseWith('first-steps')));
const MAY_TRAIN = all(MAY_LOAD, not(FRESH));

export const FOOT_RULES = [
  homeCare('heel-care', {
    when: all(UNDER_HEEL, not(FRESH_SPRAIN)),
    title: 'Cushion your heel',
    why: 'Hard floors keep it sore.',
    steps: [
      'Wear cushioned shoes, indoors too.',
      only(MAY_LOAD, 'Pull your toes towards you before you get up.'),
      only(not(MAY_LOAD), 'Leave stretching for now.'),
      only(FEELS_HEAT, 'Roll your sole over a cold bottle.'),
      DIABETES,
    ],
    habit: 'Cushioned shoes all day',
    guideline: FOOT_PAIN,
  }),
  homeCare('achilles-care', {
    when: all(at('achilles'), not(FRESH_SPRAIN)),
    title: 'Ease the pull on your tendon',
    why: 'Tendons recover under a light, steady load.',
    steps: [
      'Wear shoes with a small heel, and avoid hills.',
      only(MAY_TRAIN, 'Rise slowly onto your toes, holding a worktop.'),
      'A snap, or cannot push off? Get help the same day.',
      DIABETES,
    ],
    habit: 'Flat walks, in a small heel',
    guideline: FOOT_PAIN,
  }),
  homeCare('ankle-care', {
    when: all(at('ankle'), not(FRESH_SPRAIN)),
    title: 'Steady your ankle',
    why: 'A trained ankle turns over less.',
    steps: [
      only(
        all(MAY_TRAIN, not(MAY_FALL)),
        'Balance on one leg beside a worktop, each day.'
      ),
      only(any(not(MAY_TRAIN), MAY_FALL), 'Seated, draw slow circles with your foot.'),
      'Wear firm, laced shoes on rough ground.',
      DIABETES,
      NETS.joint,
    ],
    habit: 'Ankle practice',
    guideline: FOOT_PAIN,
  }),
  homeCare('foot-care', {
    when: all(at('foot'), not(any(FRESH_SPRAIN, UNDER_HEEL))),
    title: 'Give your toes room',
    why: 'Tight or high shoes press on the front of the foot.',
    steps: [
      'Wear wide, low shoes with a firm sole.',
      only(
        not(any('diabetes', NERVES_OF_FEET, feels('stiff'))),
        'Try a soft pad behind the ball of the foot.'
      ),
      DIABETES,
    ],
    habit: 'Wide, low shoes',
    guideline: FOOT_PAIN,
  }),
];
