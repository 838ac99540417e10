import { ARM, BIG_MUSCLES, HAND, SHOULDER, SPINE_OR_BUTTOCK } from '../../zones';
import {
  all,
  anotherPain,
  any,
  askedIf,
  at,
  feels,
  not,
  onSide,
  scoreFrom,
} from '../conditions';
import { thisWeek, today } from '../levels';
import {
  ACTIVE,
  LASTING,
  NERVE_LIKE,
  UNDER_3_MONTHS,
  UNDER_A_WEEK,
  travelsDownBoth,
} from '../terms';
import { CORD_WARNING } from './advice';
import { NERVES_IN_DOUBT, NEW_IN_BOTH_LEGS } from './risks';

const NERVE_ROOT = 'NHS spinal service referral advice';

const NERVE_PAIN = any(at(SPINE_OR_BUTTOCK), NERVE_LIKE, 'numbness');
const SETTLED_HAND = all(at(HAND, 'forearm', 'elbow-inner'), LASTING);

export const NERVE_RULES = [
  today('limb-weakness', {
    when: all('limb-weakness', any(ACTIVE, all(NERVE_PAIN, not(SETTLED_HAND)))),
    why: 'New weakness can mean that a nerve is under pressure, so your strength should be tested.',
    steps: [
      'Tell them what you can no longer do, such as grip or lift your foot.',
      'Call the emergency number if the weakness came on all at once, or your face droops.',
      CORD_WARNING,
    ],
    guideline: NERVE_ROOT,
    icdCode: 'R29.8',
  }),
  today('unsteady', {
    when: all(
      'unsteady',
      NERVE_PAIN,
      any(at(SPINE_OR_BUTTOCK), UNDER_3_MONTHS, 'getting-worse')
    ),
    why: 'A change in walking or in your hands can come from the spinal cord, which needs checking.',
    steps: [
      'Take care on stairs, and do not let anyone click or stretch your neck.',
      CORD_WARNING,
    ],
    guideline: 'NHS 111 Wales advice on neck problems',
    icdCode: 'R26.8',
  }),
  today('spreading-numbness-from-spine', {
    when: any(
      all(
        'numbness',
        any(at(SPINE_OR_BUTTOCK), feels('radiating'), all(UNDER_A_WEEK, scoreFrom(5)))
      ),
      NEW_IN_BOTH_LEGS
    ),
    why: 'A nerve under pressure should be tested without delay.',
    steps: ['Note where the feeling has changed.', CORD_WARNING],
    guideline: NERVE_ROOT,
  }),

  thisWeek('both-hands-with-neck-pain', {
    when: all(
      at('neck'),
      any(UNDER_3_MONTHS, 'getting-worse'),
      any(
        all(feels('tingling'), travelsDownBoth('arms', ARM)),
        anotherPain(at(ARM), onSide('both'), feels('tingling'))
      )
    ),
    why: 'Tingling in both arms can come from the spinal cord in the neck.',
    steps: ['Do not let anyone click or stretch your neck.', CORD_WARNING],
    guideline: 'NHS 111 Wales advice on neck problems',
  }),
  thisWeek('slow-nerve-change', {
    when: any(
      'limb-weakness',
      askedIf('unsteady', NERVES_IN_DOUBT, at(SHOULDER, BIG_MUSCLES, 'hand'))
    ),
    why: 'Your strength, feeling and balance should be tested.',
    steps: ['Ask whether you need nerve tests or a specialist.'],
    guideline: NERVE_ROOT,
  }),
];
