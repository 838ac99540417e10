import { LINKS } from '../../links';
import {
  BIG_MUSCLES,
  ELBOW,
  HIP,
  LEG,
  LIMB,
  THIGH,
  VEIN_ZONE,
  WALKING_MUSCLES,
} from '../../zones';
import {
  all,
  anotherPain,
  any,
  at,
  atLeast,
  feels,
  not,
  onSide,
  scoreFrom,
  worseWith,
  worstAt,
} from '../conditions';
import { GENERAL_PRACTICE, emergency, thisWeek, today } from '../levels';
import {
  ACTIVE,
  CONSTANT,
  DEEP,
  FRESH,
  INJURED,
  NERVE_LIKE,
  ONE_SIDE,
  QUICKLY_WORSE,
  RECENT,
  SUDDEN,
  UNDER_3_MONTHS,
  UNDER_A_YEAR,
  aged,
  flaring,
  newly,
} from '../terms';
import {
  CLOT_RISK,
  CLOT_SIGNS,
  HEART_RISK,
  HIGH_CLOT_RISK,
  INFECTION_RISK,
  NO_TRIGGER,
  SMOKED,
  SUDDEN_AGONY,
} from './risks';

const CLOT = { guideline: 'NHS advice on deep vein thrombosis', link: LINKS.clot };
const CLOT_WARNING =
  'Call the emergency number if you get short of breath or have chest pain.';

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

  today('leg-clot-signs', {
    when: CLOT_SIGNS,
    why: 'One swollen or warm leg should be checked for a blood clot.',
    steps: ['Do not massage, stretch or exercise the leg.', CLOT_WARNING],
    ...CLOT,
  }),
  today('new-calf-pain-at-risk', {
    when: all(
      ONE_SIDE,
      ACTIVE,
      any(
        all(at('calf', 'knee-back'), CLOT_RISK),
        all(
          at(THIGH, 'groin'),
          any(
            'past-clot',
            'immobile',
            all(at(THIGH), 'recent-birth'),
            all('getting-worse', scoreFrom(6), CLOT_RISK)
          )
        )
      )
    ),
    why: 'In your case, a sore leg is checked for a blood clot even if it looks normal.',
    steps: ['Do not massage, stretch or exercise the leg.', CLOT_WARNING],
    ...CLOT,
  }),
  today('swollen-limb-at-risk', {
    when: any(
      all(
        at('shoulder', ELBOW, 'forearm', 'ankle'),
        ONE_SIDE,
        flaring('swollen'),
        HIGH_CLOT_RISK
      ),
      all(
        at(VEIN_ZONE),
        onSide('both'),
        flaring('swollen'),
        any(HIGH_CLOT_RISK, 'heart-disease')
      )
    ),
    why: 'New swelling matters more with your history, so your circulation needs checking.',
    steps: [CLOT_WARNING],
    ...CLOT,
  }),
  today('swollen-arm-or-groin', {
    when: all(
      at('upper-arm', 'shoulder', 'shoulder-top', 'groin'),
      ONE_SIDE,
      flaring('swollen')
    ),
    why: 'New swelling here should be checked for a blood clot, a tear or an infection.',
    steps: ['Do not massage, stretch or exercise it.', CLOT_WARNING],
    ...CLOT,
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

  thisWeek('circulation-change', {
    when: any(
      all(at(LIMB), 'cold-or-pale', any(UNDER_3_MONTHS, 'getting-worse')),
      all(at(VEIN_ZONE), onSide('both'), any(newly('swollen'), all('swollen', RECENT))),
      all(
        at(WALKING_MUSCLES),
        'walking-cramp',
        any(RECENT, QUICKLY_WORSE, worstAt('night'), all('getting-worse', UNDER_3_MONTHS))
      )
    ),
    why: 'A recent change like this calls for a check of your circulation.',
    steps: [CLOT_WARNING],
    guideline: GENERAL_PRACTICE,
  }),
];
