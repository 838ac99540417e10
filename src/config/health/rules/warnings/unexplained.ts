import {
  AROUND_HIP,
  CHEST_SPINE,
  FOOT,
  HAND,
  LIMB,
  LONG_BONES,
  SPINE,
  TRUNK,
} from '../../zones';
import { all, any, at, atLeast, not, onSide, scoreFrom, weeks } from '../conditions';
import { thisWeek } from '../levels';
import {
  CONSTANT,
  DEEP,
  NERVE_LIKE,
  UNDER_A_YEAR,
  UP_TO_6_MONTHS,
  aged,
  newly,
} from '../terms';
import { IFOMPT } from './advice';
import { ACHES_AT_NIGHT, NO_TRIGGER } from './risks';

export const UNEXPLAINED_RULES = [
  thisWeek('pain-unchanged-by-movement', {
    when: all(
      at(SPINE, TRUNK, LIMB),
      'unchanged-by-movement',
      not(all(at(HAND, FOOT), onSide('both'))),
      any(UNDER_A_YEAR, 'getting-worse', ACHES_AT_NIGHT, newly('unchanged-by-movement'))
    ),
    why: 'Muscle and joint pain changes as you move, so another cause should be looked for.',
    steps: ['Say that no position changes it. Ask about blood tests and an X-ray.'],
    guideline: 'NICE NG12',
  }),
  thisWeek('unexplained-deep-pain', {
    when: all(
      DEEP,
      not(NERVE_LIKE),
      UP_TO_6_MONTHS,
      any(
        all(
          NO_TRIGGER,
          scoreFrom(6),

          any(
            all(at(TRUNK, CHEST_SPINE), weeks(0, 13)),
            all(at(LONG_BONES, AROUND_HIP), weeks(2), not(onSide('both')))
          )
        ),
        all(
          at('lower-back', 'sacrum'),
          weeks(2),
          any(aged(60), ACHES_AT_NIGHT),
          atLeast(
            3,
            NO_TRIGGER,
            scoreFrom(7),
            aged(60),
            'getting-worse',
            CONSTANT,
            ACHES_AT_NIGHT
          )
        )
      )
    ),
    why: 'This does not behave like a simple strain, so it should be examined first.',
    steps: [
      'Note what you were doing when it began, and what changes it.',
      'Get help the same day if you feel unwell, or it turns severe.',
    ],
    guideline: IFOMPT,
  }),
  thisWeek('pain-when-run-down', {
    when: 'run-down',
    why: 'A sore muscle or joint should not make you feel ill.',
    steps: ['Take your temperature and weigh yourself. Ask about blood tests.'],
    guideline: 'NICE NG12',
    icdCode: 'R53',
  }),
];
