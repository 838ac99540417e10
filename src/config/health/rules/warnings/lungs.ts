import { LINKS } from '../../links';
import { BACK, NECK, SHOULDER, zone } from '../../zones';
import {
  all,
  anotherPain,
  any,
  at,
  atLeast,
  feels,
  not,
  scoreFrom,
  weeks,
  worseWith,
  worstAt,
} from '../conditions';
import { GENERAL_PRACTICE, emergency, thisWeek, today } from '../levels';
import {
  ACTIVE,
  CONSTANT,
  FRESH,
  NERVE_LIKE,
  ONE_SIDE,
  SUDDEN,
  UNDER_A_WEEK,
  aged,
  named,
} from '../terms';
import { CLOT_RISK, CLOT_SIGNS, SMOKED } from './risks';

const CLOT = { guideline: 'NHS advice on blood clots', link: LINKS.clot };

const AROUND_LUNGS = zone(
  'chest, ribs, shoulder area, or upper or middle back',
  'chest',
  'ribs',
  SHOULDER,
  'upper-back',
  'mid-back'
);
const LUNG_TOP = zone(
  'shoulder area, upper arm, inner elbow, upper back, chest or ribs',
  SHOULDER,
  'upper-arm',
  'elbow-inner',
  'upper-back',
  'chest',
  'ribs'
);
const NEW_PAIN_ON_BREATHING = named(
  'new pain on breathing',
  all(at(AROUND_LUNGS), worseWith('deep-breath'), ACTIVE)
);
const LIKE_A_STRAIN = named(
  'like a strain',
  worseWith('twisting', 'lifting', 'reaching', 'bending', 'turning-head', 'sport')
);

export const LUNG_RULES = [
  emergency('lung-clot-signs', {
    when: any(
      all(
        at('chest'),
        ACTIVE,
        anotherPain(any(CLOT_SIGNS, all(at('calf'), ONE_SIDE, FRESH, CLOT_RISK)))
      ),
      all(NEW_PAIN_ON_BREATHING, CLOT_RISK)
    ),
    why: 'Your lungs need checking for a blood clot at once.',
    steps: ['Sit upright and stay still while you wait.'],
    ...CLOT,
  }),
  emergency('leg-clot-with-rib-pain', {
    when: all(
      CLOT_SIGNS,
      anotherPain(any(all(at('ribs', 'upper-back'), FRESH), NEW_PAIN_ON_BREATHING))
    ),
    why: 'With these two pains together, your lungs need checking for a blood clot at once.',
    steps: ['Sit upright and stay still while you wait.'],
    ...CLOT,
  }),
  emergency('sudden-pain-on-breathing', {
    when: all(
      NEW_PAIN_ON_BREATHING,
      UNDER_A_WEEK,
      any(
        scoreFrom(8),
        'sudden-severe',
        all(
          ONE_SIDE,
          any(SUDDEN, feels('sharp', 'stabbing')),
          scoreFrom(5),
          any(not(LIKE_A_STRAIN), 'unchanged-by-movement')
        )
      )
    ),
    why: 'A clot or an air leak in the lung needs ruling out at once.',
    steps: ['Sit upright and stay still while you wait.'],
    guideline: GENERAL_PRACTICE,
    icdCode: 'R07.1',
  }),

  today('pain-on-breathing', {
    when: all(
      NEW_PAIN_ON_BREATHING,
      any(not(LIKE_A_STRAIN), at('shoulder'), scoreFrom(7), 'fever', 'lasting-cough')
    ),
    why: 'Your lungs should be checked before this is put down to a muscle.',
    steps: [
      'Say that it hurts to breathe in.',
      'Call the emergency number if you get short of breath or cough blood.',
    ],
    guideline: GENERAL_PRACTICE,
    icdCode: 'R07.1',
  }),

  thisWeek('lung-check', {
    when: any(
      all(at(LUNG_TOP, NECK, BACK), 'lasting-cough'),
      all(
        at(LUNG_TOP),
        ONE_SIDE,
        weeks(3),
        aged(45),
        atLeast(
          3,
          'getting-worse',
          scoreFrom(7),
          CONSTANT,
          NERVE_LIKE,
          worstAt('night'),
          not(all(at('shoulder', 'upper-arm'), worseWith('reaching', 'dressing')))
        ),
        SMOKED
      )
    ),
    why: 'Pain here sometimes comes from the lung, which a chest X-ray can check.',
    steps: [
      'Ask whether you need a chest X-ray.',
      'Tell them about any cough, and whether you have ever smoked.',
    ],
    guideline: 'NICE NG12',
  }),
];
