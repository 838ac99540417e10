import { BIG_MUSCLES, CHEST_SPINE, HIP, LIMB, SPINE, TRUNK } from '../../zones';
import { all, any, at, atLeast, not, scoreFrom } from '../conditions';
import { GENERAL_PRACTICE, emergency, thisWeek, today } from '../levels';
import {
  ADVANCING,
  FRESH,
  NERVE_LIKE,
  QUICKLY_WORSE,
  SUDDEN,
  UNDER_A_WEEK,
  UP_TO_6_MONTHS,
  aged,
} from '../terms';
import { IFOMPT } from './advice';
import { NO_TRIGGER } from './risks';

// Ordinary pain here is seldom severe, unless it comes from a nerve.
const SELDOM_SEVERE = all(
  at(BIG_MUSCLES, HIP, TRUNK, CHEST_SPINE, 'shoulder-blade'),
  not(NERVE_LIKE)
);

export const GENERAL_RULES = [
  emergency('faint-or-confused', {
    when: 'faint-or-confused',
    why: 'Wherever it hurts, feeling faint or confused with pain needs help at once.',
    steps: ['Lie down, and have someone stay with you.'],
    guideline: GENERAL_PRACTICE,
    icdCode: 'R55',
  }),
  emergency('breathless', {
    when: 'breathless',
    why: 'With new breathlessness, your heart and lungs need checking at once.',
    steps: ['Sit upright and stay still while you wait.'],
    guideline: 'NHS advice on heart attack and blood clots',
    icdCode: 'R06.0',
  }),
  emergency('fever-very-unwell', {
    when: all('fever', 'fever-very-unwell'),
    why: 'A serious infection needs ruling out at once.',
    steps: ['Say that you have a fever, and ask: “Could this be sepsis?”'],
    guideline: GENERAL_PRACTICE,
    icdCode: 'R50.9',
  }),
  today('fever-at-risk', {
    when: all(
      'fever',
      any(
        'weak-immunity',
        'cancer',
        'steroids',
        'diabetes',
        'recent-surgery',
        'rash',
        'bladder-change',
        'run-down'
      )
    ),
    why: 'In your case a fever should not wait, because an infection could spread quickly.',
    steps: [
      'Tell them your temperature, and every medicine that you take.',
      'Call the emergency number if you get confused or breathless, or a rash does not fade under a glass.',
    ],
    guideline: GENERAL_PRACTICE,
    icdCode: 'R50.9',
  }),
  today('several-red-flags', {
    when: atLeast(2, 'night-pain', 'weight-loss', 'fever', 'cancer'),
    why: 'Together, these should be checked without delay.',
    steps: ['Tell them about each of these, and when it began.'],
    guideline: IFOMPT,
  }),
  today('injury-on-blood-thinners', {
    when: all('recent-trauma', 'blood-thinners'),
    why: 'On blood thinners, a hard knock can cause bleeding that you cannot see.',
    steps: ['Tell them which blood thinner you take. Do not stop it unless they say so.'],
    guideline: GENERAL_PRACTICE,
  }),
  today('unbearable-new-pain', {
    when: any(
      all(scoreFrom(9), any(UNDER_A_WEEK, QUICKLY_WORSE)),
      all(
        scoreFrom(8),
        FRESH,
        any(
          SELDOM_SEVERE,
          all(
            UNDER_A_WEEK,
            any(
              'getting-worse',
              all(aged(55), any(NO_TRIGGER, not(NERVE_LIKE))),
              all(SUDDEN, NO_TRIGGER)
            )
          )
        )
      ),
      all(at(LIMB), 'sudden-severe')
    ),
    why: 'A new pain this strong needs a cause found, and proper pain relief.',
    steps: ['Tell them how it started, and what you have taken for it.'],
    guideline: GENERAL_PRACTICE,
  }),
  today('bladder-change-with-belly-pain', {
    when: all('bladder-change', at('abdomen', 'ribs')),
    why: 'Your bladder, bowel and kidneys need checking.',
    steps: ['If you cannot pee at all, go to an emergency department now.'],
    guideline: GENERAL_PRACTICE,
  }),
  thisWeek('severe-and-worsening', {
    when: all(
      scoreFrom(8),
      any(
        ADVANCING,
        all(at(SPINE), 'getting-worse', NO_TRIGGER),
        all(any(SELDOM_SEVERE, all(at(SPINE), aged(60), scoreFrom(9))), UP_TO_6_MONTHS)
      )
    ),
    why: 'Pain this strong should be examined before you exercise.',
    steps: ['Note your pain score each day, and take the list with you.'],
    guideline: IFOMPT,
  }),
];
