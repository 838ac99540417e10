import { FOOT, JOINT } from '../../zones';
import { all, any, at, not } from '../conditions';
import { GENERAL_PRACTICE, thisWeek, today } from '../levels';
import { UP_TO_6_MONTHS, newly } from '../terms';
import { FEVER_WARNING } from './advice';

export const SKIN_RULES = [
  today('foot-trouble-with-diabetes', {
    when: all(
      'diabetes',
      at(FOOT),
      any(
        'wound',
        'skin-broken',
        'hot-or-red',
        newly('swollen'),
        all('swollen', any(UP_TO_6_MONTHS, 'getting-worse'))
      )
    ),
    why: 'With diabetes, a foot problem can get serious quickly, even if it hurts little.',
    steps: ['Keep weight off the foot, and say that you have diabetes.'],
    guideline: GENERAL_PRACTICE,
  }),
  today('hot-red-skin', {
    when: all('hot-or-red', not(at(JOINT))),
    why: 'Hot or red skin over a pain needs checking for infection.',
    steps: [
      'Draw round the red area with a pen, to see whether it spreads.',
      FEVER_WARNING,
    ],
    guideline: GENERAL_PRACTICE,
  }),
  today('painful-rash', {
    when: 'rash',
    why: 'A painful rash needs checking for shingles, which is best treated in its first three days.',
    steps: [
      'Keep it covered, and say if it is near your eye.',
      'Call the emergency number if it does not fade when you press a glass on it.',
    ],
    guideline: GENERAL_PRACTICE,
    icdCode: 'R21',
  }),

  thisWeek('open-sore', {
    when: 'wound',
    why: 'A sore that leaks or will not heal should be examined.',
    steps: [
      'Keep it clean and covered.',
      'Get help the same day if it turns hot, red or swollen.',
    ],
    guideline: GENERAL_PRACTICE,
  }),
];
