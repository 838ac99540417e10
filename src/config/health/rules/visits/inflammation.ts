import { beganBeforeAge } from '../../steps';
import { BACK, JOINT, LIMB, SPINE_OR_BUTTOCK } from '../../zones';
import {
  all,
  anotherPain,
  any,
  at,
  atLeast,
  easedBy,
  painTest,
  weeks,
  worstAt,
} from '../conditions';
import { doctor } from '../levels';
import { LASTING } from '../terms';

const INFLAMED_BACK_FEATURES = [
  painTest(
    'began before age 35',
    (pain, answers) => beganBeforeAge(35, pain, answers),
    () => 'it began before you were 35'
  ),
  'wakes-second-half',
  any('buttock-pain', at('buttock'), anotherPain(at('buttock'))),
  any('eases-with-movement', easedBy('movement')),
  'nsaid-helps',
  'inflammatory-history',
  'past-arthritis',
  'past-enthesitis',
] as const;
const YOUNG_LASTING_BACK = all(
  at(BACK, 'buttock'),
  LASTING,
  painTest('began before age 45', (pain, answers) => beganBeforeAge(45, pain, answers))
);

export const INFLAMMATION_RULES = [
  doctor('inflammatory-back-pattern', {
    when: all(YOUNG_LASTING_BACK, atLeast(4, ...INFLAMED_BACK_FEATURES)),
    title: 'Ask your doctor about a joint specialist',
    why: 'Inflammation in the spine has its own treatment.',
    steps: [
      'Ask to see a joint specialist (rheumatologist).',
      'Say how old you were when it began.',
    ],
    topic: 'a joint specialist',
    ask: 'Could this be inflammation in my spine?',
    guideline: 'NICE NG65',
  }),
  doctor('blood-tests-for-back', {
    when: all(
      YOUNG_LASTING_BACK,
      any(
        atLeast(3, ...INFLAMED_BACK_FEATURES),
        'morning-stiffness',
        all(worstAt('morning'), easedBy('movement')),
        'inflammatory-history'
      )
    ),
    title: 'Ask your doctor about blood tests',
    why: 'Inflammation may play a part.',
    steps: [
      'Ask about blood tests for inflammation.',
      'Ask whether to include one called HLA-B27.',
    ],
    topic: 'blood tests',
    ask: 'Could this be inflammation in my spine?',
    guideline: 'NICE NG65',
  }),
  doctor('blood-tests-for-joints', {
    when: any(
      all(at(LIMB, SPINE_OR_BUTTOCK), 'morning-stiffness', weeks(3)),
      all(at(JOINT, 'achilles', 'heel'), 'inflammatory-history', any('swollen', weeks(6)))
    ),
    title: 'Ask your doctor about blood tests',
    why: 'Inflammation may play a part.',
    steps: [
      'Ask about blood tests for inflammation.',
      'For a week, time your morning stiffness.',
    ],
    topic: 'blood tests',
    ask: 'Could my joints be inflamed?',
    guideline: 'NICE NG226 and QS33',
  }),
];
