import { BIG_MUSCLES, HIP, LEG, LIMB, WALKING_MUSCLES } from '../../zones';
import {
  all,
  anotherPain,
  any,
  at,
  atLeast,
  feels,
  not,
  scoreFrom,
  worseWith,
  worstAt,
} from '../conditions';
import { GENERAL_PRACTICE, emergency, today } from '../levels';
import {
  CONSTANT,
  DEEP,
  FRESH,
  INJURED,
  NERVE_LIKE,
  ONE_SIDE,
  QUICKLY_WORSE,
  RECENT,
  SUDDEN,
  UNDER_A_YEAR,
  aged,
  flaring,
} from '../terms';
import { HEART_RISK, INFECTION_RISK, NO_TRIGGER, SMOKED, SUDDEN_AGONY } from './risks';

export const CIRCULATION_RULES = [
  emergency('cold-pale-limb', {
    when: all(
      at(LIMB),
      any(flaring('cold-or-pale'), all('cold-or-pale', any(INJURED, 'sudden-severe')))
    ),
    why: 'The blood supply to the limb needs checking at once.',
    steps: ['Keep the limb still and level. Do not rub or heat it.'],
    guideline: GENERAL_PRACTICE,
    icdCode: 'R23.1',
  }),
  emergency('sudden-severe-limb-pain', {
    when: all(
      at(LIMB),
      any('sudden-severe', all(SUDDEN_AGONY, NO_TRIGGER, not(NERVE_LIKE))),
      any(
        'numbness',
        'limb-weakness',
        all(at('hip', BIG_MUSCLES), any(HEART_RISK, 'blood-thinners', 'cancer'))
      )
    ),
    why: 'A blocked artery, a bleed or a broken bone needs ruling out at once.',
    steps: ['Keep the limb still and level. Do not rub or heat it.'],
    guideline: GENERAL_PRACTICE,
  }),

  today('cold-limb-with-rest-pain', {
    when: all(
      at(LIMB),
      'cold-or-pale',
      any(
        'night-pain',
        scoreFrom(7),
        'numbness',
        'diabetes',
        'wound',
        'fever',
        all(RECENT, ONE_SIDE),
        all(at(LEG), any('getting-worse', worstAt('night')))
      )
    ),
    why: 'The blood supply to the limb needs checking.',
    steps: ['Call the emergency number if it suddenly turns colder, numb or weak.'],
    guideline: GENERAL_PRACTICE,
  }),

  today('unprovoked-limb-pain', {
    when: all(
      at(BIG_MUSCLES, HIP, 'knee-back'),
      FRESH,
      DEEP,
      NO_TRIGGER,
      scoreFrom(5),
      not(NERVE_LIKE),
      any(
        'heart-disease',
        'blood-thinners',
        'cancer',
        INFECTION_RISK,
        all(any(scoreFrom(6), SUDDEN), aged(60)),
        all(scoreFrom(6), QUICKLY_WORSE)
      )
    ),
    why: 'In your case, the blood vessels and muscle should be checked before any exercise.',
    steps: [
      'Rest the limb, and name every medicine that you take.',
      'Call the emergency number if it turns cold, pale, numb or weak.',
    ],
    guideline: GENERAL_PRACTICE,
  }),
  today('leg-pain-at-rest', {
    when: all(
      at('calf', 'shin', 'foot'),
      any(ONE_SIDE, not(any(NERVE_LIKE, feels('burning')))),
      UNDER_A_YEAR,
      aged(55),
      atLeast(
        2,
        any(CONSTANT, worstAt('night')),
        any(
          'walking-cramp',
          all(at('calf'), worseWith('walking')),
          anotherPain(at(WALKING_MUSCLES), worseWith('walking'))
        ),
        scoreFrom(7),
        'wound'
      ),
      any('diabetes', 'heart-disease', SMOKED)
    ),
    why: 'With your history, the blood supply to the leg needs checking.',
    steps: [
      'Ask for a check of the pulses in your foot.',
      'Call the emergency number if it turns cold, pale, numb or weak.',
    ],
    guideline: GENERAL_PRACTICE,
  }),
];
