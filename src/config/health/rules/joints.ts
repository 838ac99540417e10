import { LINKS } from '../links';
import { FOOT, HAND, HIP, JOINT, LIMB, SHOULDER, zone } from '../zones';
import { all, anotherPain, any, at, not, onSide, scoreFrom, weeks } from './conditions';
import { GENERAL_PRACTICE, emergency, thisWeek, today } from './levels';
import { ACTIVE, FRESH, newly, UNDER_3_MONTHS, aged } from './terms';

const INFECTION = {
  guideline: 'NHS and NICE CKS advice on joint infection',
  link: LINKS.jointInfection,
};
const AFTER_SURGERY = 'NHS advice after joint replacement';
const FEVER_WARNING =
  'Call the emergency number if you get a high fever, or feel faint or confused.';

const SMALL_JOINTS = zone('wrist, hand or foot', HAND, 'foot');
const UNDER_A_YEAR = weeks(0, 51);

export const JOINT_RULES = [
  emergency('hot-joint-with-fever', {
    when: all('fever', at(JOINT), any('hot-or-red', 'swollen', 'cannot-use')),
    why: 'The joint needs checking for infection at once. Quick treatment protects it.',
    steps: ['Say that you have a painful joint and a fever. Keep weight off it.'],
    ...INFECTION,
  }),
  emergency('fever-after-surgery', {
    when: all('fever', 'recent-surgery', any(at(JOINT), 'wound', 'hot-or-red')),
    why: 'An infection after your operation or hospital stay needs ruling out at once.',
    steps: ['Say what was done, and on which date.'],
    guideline: AFTER_SURGERY,
  }),
  emergency('spreading-infection-signs', {
    when: all('fever', 'hot-or-red', any(scoreFrom(8), 'weak-immunity')),
    why: 'This can be an infection that needs treating at once.',
    steps: ['Draw round the red area with a pen, and note the time.'],
    guideline: GENERAL_PRACTICE,
  }),

  today('hot-joint', {
    when: all(
      at(JOINT),
      any(
        'hot-or-red',
        all('fever', any(ACTIVE, at('shoulder'))),
        all(newly('swollen'), 'weak-immunity')
      )
    ),
    why: 'A joint like this needs checking for infection or gout.',
    steps: ['Rest the joint, and take your temperature.', FEVER_WARNING],
    ...INFECTION,
  }),
  today('trouble-after-surgery', {
    when: all(
      'recent-surgery',
      any('wound', 'hot-or-red', all(at(JOINT), 'getting-worse'))
    ),
    why: 'After an operation, rising pain, redness or a leaking wound needs checking for infection.',
    steps: ['Ring the team that treated you, if you have their number.', FEVER_WARNING],
    guideline: AFTER_SURGERY,
  }),
  today('foot-trouble-with-diabetes', {
    when: all(
      'diabetes',
      at(FOOT),
      any('wound', 'hot-or-red', all('swollen', any(newly('swollen'), UNDER_3_MONTHS)))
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

  thisWeek('lasting-joint-swelling', {
    when: all(
      at(JOINT),
      'swollen',
      weeks(3),
      any(UNDER_A_YEAR, newly('swollen')),
      any(
        all(
          at(SMALL_JOINTS),
          any('morning-stiffness', onSide('both'), 'inflammatory-history', weeks(6, 12))
        ),
        all(
          any(onSide('both'), anotherPain(at(JOINT), 'swollen')),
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
      at(SHOULDER, 'upper-arm'),
      any(onSide('both'), anotherPain(at(SHOULDER, HIP), 'morning-stiffness')),
      'morning-stiffness',
      weeks(1),
      any(UNDER_A_YEAR, 'getting-worse')
    ),
    why: 'Stiffness like this can come from inflammation, which responds well to treatment.',
    steps: [
      'Ask about blood tests for inflammation.',
      'Get help the same day for a new headache, a sore scalp or any change in sight.',
    ],
    guideline: 'NHS advice on polymyalgia rheumatica',
    icdCode: 'M25.6',
  }),
  thisWeek('new-lump', {
    when: all(
      'lump',
      any('getting-worse', 'cancer', all(newly('lump'), not(all(FRESH, at(HAND)))))
    ),
    why: 'A lump that is new or growing should be examined.',
    steps: ['Measure it, or take a photo beside a coin.'],
    guideline: GENERAL_PRACTICE,
    icdCode: 'R22.9',
  }),
  thisWeek('rising-pain-after-cancer', {
    when: all('cancer', at(LIMB, 'ribs', 'chest'), 'getting-worse'),
    why: 'After cancer, a pain that keeps rising should be examined.',
    steps: ['Tell them which cancer you had, and ask whether you need an X-ray.'],
    guideline: GENERAL_PRACTICE,
  }),
];
