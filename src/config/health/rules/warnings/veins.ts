import { LINKS } from '../../links';
import { ELBOW, LIMB, THIGH, VEIN_ZONE, WALKING_MUSCLES } from '../../zones';
import { all, any, at, onSide, scoreFrom, worstAt } from '../conditions';
import { GENERAL_PRACTICE, thisWeek, today } from '../levels';
import {
  ACTIVE,
  ONE_SIDE,
  QUICKLY_WORSE,
  RECENT,
  UNDER_3_MONTHS,
  flaring,
  newly,
} from '../terms';
import { CLOT_RISK, CLOT_SIGNS, HIGH_CLOT_RISK } from './risks';

const CLOT = { guideline: 'NHS advice on deep vein thrombosis', link: LINKS.clot };
const CLOT_WARNING =
  'Call the emergency number if you get short of breath or have chest pain.';

export const VEIN_RULES = [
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
