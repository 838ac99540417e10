import { AROUND_HIP, HAND, JOINT, SHOULDER, zone } from '../../zones';
import {
  all,
  anotherPain,
  any,
  at,
  feels,
  not,
  onSide,
  weeks,
  worstAt,
} from '../conditions';
import { thisWeek } from '../levels';
import { UNDER_3_MONTHS, UNDER_A_YEAR, aged, newly } from '../terms';
import { REPLACED_JOINT } from './risks';

const SMALL_JOINTS = zone('wrist, hand or foot', HAND, 'foot');
const SHOULDERS = zone('shoulder area or upper arm', SHOULDER, 'upper-arm');
const BOTH_SIDES = onSide('both');

export const JOINT_RULES = [
  thisWeek('lasting-joint-swelling', {
    when: all(
      at(JOINT),
      'swollen',
      weeks(3),
      any(UNDER_A_YEAR, newly('swollen'), all('getting-worse', 'morning-stiffness')),
      any(
        all(
          at(SMALL_JOINTS),
          any('morning-stiffness', 'inflammatory-history', all(BOTH_SIDES, not(aged(50))))
        ),
        all(
          any(BOTH_SIDES, anotherPain(at(JOINT), 'swollen')),
          any('morning-stiffness', UNDER_3_MONTHS)
        )
      )
    ),
    why: 'Lasting swelling in small joints, or in several, should be checked for inflammation. Early treatment protects joints.',
    steps: [
      'Ask about blood tests and a referral to a joint specialist (rheumatologist).',
      'Take a photo of the swelling on a bad day.',
    ],
    guideline: 'NICE QS33',
    icdCode: 'M25.4',
  }),
  thisWeek('stiff-shoulders-over-50', {
    when: all(
      aged(50),
      at(SHOULDERS, AROUND_HIP),
      weeks(1),
      any(UNDER_A_YEAR, newly('morning-stiffness')),
      any(
        all(
          'morning-stiffness',
          any(
            BOTH_SIDES,
            all(
              at(SHOULDERS),
              anotherPain(at(SHOULDERS, AROUND_HIP), 'morning-stiffness')
            )
          )
        ),
        all(
          at(SHOULDERS),
          BOTH_SIDES,
          any(
            worstAt('morning'),
            all(aged(60), weeks(0, 13), any(feels('stiff'), 'getting-worse')),
            anotherPain(at(AROUND_HIP), BOTH_SIDES, UNDER_A_YEAR)
          )
        )
      )
    ),
    why: 'Stiffness like this can come from inflammation, which responds well to treatment.',
    steps: [
      'Ask about blood tests for inflammation.',
      'Get help the same day for a new headache, a sore scalp or any change in sight.',
    ],
    guideline: 'NHS advice on polymyalgia rheumatica',
    icdCode: 'M25.6',
  }),
  thisWeek('pain-in-replaced-joint', {
    when: all(
      any(UNDER_A_YEAR, 'getting-worse', 'swollen', 'locks-or-gives-way'),
      REPLACED_JOINT
    ),
    why: 'A replaced joint that starts to hurt is checked for loosening and infection.',
    steps: [
      'Say when the joint was replaced, and ask about an X-ray.',
      'Get help the same day if it turns hot or swollen.',
    ],
    guideline: 'NHS advice after joint replacement',
  }),
];
