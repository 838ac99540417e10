import { LINKS } from '../../links';
import { JOINT, LIMB } from '../../zones';
import { all, any, at, atLeast, not, scoreFrom } from '../conditions';
import { GENERAL_PRACTICE, emergency, today } from '../levels';
import {
  ACTIVE,
  FRESH,
  QUICKLY_WORSE,
  UNDER_A_WEEK,
  UNDER_A_YEAR,
  aged,
  flaring,
} from '../terms';
import { FEVER_WARNING } from './advice';
import { INFECTION_RISK, NO_TRIGGER, REPLACED_JOINT } from './risks';

const INFECTION = {
  guideline: 'NHS and NICE CKS advice on joint infection',
  link: LINKS.jointInfection,
};
const AFTER_SURGERY = 'NHS advice after joint replacement';

export const INFECTION_RULES = [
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
    when: any(
      all(
        'fever',
        any('hot-or-red', all(at(LIMB), FRESH, any('skin-broken', 'rash'))),
        any(scoreFrom(8), 'weak-immunity')
      ),
      all(
        at(LIMB),
        scoreFrom(8),
        QUICKLY_WORSE,
        any('fever', all('hot-or-red', any(not(at(JOINT)), 'skin-broken', 'rash')))
      )
    ),
    why: 'This can be an infection that needs treating at once.',
    steps: ['Draw round any red area with a pen, and note the time.'],
    guideline: GENERAL_PRACTICE,
  }),
  emergency('finger-infection-signs', {
    when: all(
      at('hand', 'thumb'),
      flaring('swollen'),
      atLeast(
        2,
        'hot-or-red',
        any('skin-broken', 'wound'),
        any('agony-on-stretch', 'cannot-use', all(scoreFrom(8), QUICKLY_WORSE))
      )
    ),
    why: 'An infection round a finger tendon needs ruling out at once, even with no fever.',
    steps: ['Take off any rings, and keep the hand raised.'],
    guideline: 'Kanavel’s signs',
  }),

  today('hot-joint', {
    when: all(
      at(JOINT),
      any(
        // A shoe can rub a bunion red for years.
        flaring('hot-or-red'),
        all('hot-or-red', any(not(at('foot')), UNDER_A_YEAR, 'swollen', scoreFrom(7))),
        all('fever', any(FRESH, 'getting-worse', at('shoulder'))),
        all(
          flaring('swollen'),
          any(
            'weak-immunity',
            'steroids',
            'diabetes',
            'recent-infection',
            aged(80),
            REPLACED_JOINT
          )
        ),
        all(QUICKLY_WORSE, scoreFrom(7), any('swollen', INFECTION_RISK)),
        all(
          FRESH,
          NO_TRIGGER,
          scoreFrom(6),
          any('weak-immunity', 'steroids', 'recent-infection')
        )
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
  today('deep-infection-signs', {
    when: all(
      ACTIVE,
      any(
        all(at(LIMB), any('fever', all(scoreFrom(6), 'sweaty-or-sick'))),
        all('skin-broken', any('swollen', 'getting-worse', scoreFrom(7))),
        all(
          'getting-worse',
          any('weak-immunity', all(any(scoreFrom(6), NO_TRIGGER), 'recent-infection'))
        ),
        all('run-down', any(UNDER_A_WEEK, 'getting-worse', scoreFrom(7), INFECTION_RISK))
      )
    ),
    why: 'An infection under the skin needs ruling out, even if nothing shows.',
    steps: [
      'Take your temperature. Mention any recent cut, bite, injection or illness.',
      FEVER_WARNING,
    ],
    guideline: GENERAL_PRACTICE,
  }),
];
