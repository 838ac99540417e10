import { LINKS } from '../../links';
import { BACK, LEG, LOW_BACK } from '../../zones';
import { all, anotherPain, any, at, not, worseWith } from '../conditions';
import { homeCare, only } from '../levels';
import { NETS } from '../safetyNets';
import { LASTING, NERVE_LIKE, UNDER_3_MONTHS } from '../terms';
import { THIN_BONES } from './person';

export const NERVE_IN_LEG = all(
  NERVE_LIKE,
  any(at(LOW_BACK, 'buttock', 'thigh-back'), all(at(LEG), anotherPain(at(LOW_BACK))))
);
const UPPER = at('upper-back', 'mid-back');
const BACK_ACHE = all(at(BACK), not(any(NERVE_IN_LEG, at('tailbone'))));
const ON_FEET = worseWith('walking', 'standing');

const BACK_STEPS = [
  only(all(UPPER, not(THIN_BONES)), 'Each hour, sit tall and turn slowly each way.'),
  only(all(UPPER, THIN_BONES), 'Each hour, sit tall and squeeze your shoulder blades.'),
  only(all(not(UPPER), ON_FEET), 'Walk in short spells, and sit before the pain builds.'),
];

export const BACK_RULES = [
  homeCare('keep-moving-back', {
    when: all(BACK_ACHE, UNDER_3_MONTHS),
    title: 'Keep your back gently moving',
    why: 'Backs ease sooner with movement than with rest.',
    steps: [
      ...BACK_STEPS,
      only(not(ON_FEET), 'Take two short walks a day.'),
      'Carry on with light, usual tasks.',
      only(THIN_BONES, 'Bend at your hips and knees, not your back.'),
      NETS.back,
    ],
    habit: 'Keep my back moving',
    guideline: 'NICE NG59',
  }),
  homeCare('pace-lasting-back', {
    when: all(BACK_ACHE, LASTING),
    title: 'Build your back up steadily',
    why: 'Regular exercise is the main treatment.',
    steps: [
      only(not(ON_FEET), 'Pick a walk that you can manage on bad days too.'),
      ...BACK_STEPS,
      'Add a few minutes each week.',
      only(THIN_BONES, 'Bend at your hips and knees, not your back.'),
      NETS.back,
    ],
    habit: 'A steady walk',
    guideline: 'NICE NG59',
  }),
  homeCare('nerve-pain-in-leg', {
    when: NERVE_IN_LEG,
    title: 'Calm the nerve to your leg',
    why: 'An irritated nerve usually settles over weeks to months.',
    steps: [
      only(ON_FEET, 'Walk in short spells, and sit before the pain builds.'),
      only(not(ON_FEET), 'Change position often, and take short walks.'),
      'Ease off whatever sends it further down.',
      NETS.back,
    ],
    habit: 'Short walks, little and often',
    guideline: 'NICE NG59',
    link: LINKS.sciatica,
  }),
  homeCare('tailbone-care', {
    when: all(at('tailbone'), not(NERVE_IN_LEG)),
    title: 'Take the weight off your tailbone',
    why: 'It settles when less presses on it.',
    steps: [
      'Sit on a cut-out cushion, leaning a little forward.',
      'Lie on your side.',
      NETS.back,
    ],
    habit: 'Sit on a cut-out cushion',
    guideline: 'NHS advice on tailbone pain',
  }),
];
