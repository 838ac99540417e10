import { LINKS } from '../../links';
import { BIG_MUSCLES, LIMB, LOW_BACK } from '../../zones';
import { all, any, askedIf, at, onSide, weeks } from '../conditions';
import { GENERAL_PRACTICE, doctor } from '../levels';
import { DOWN_BOTH_LEGS, aged } from '../terms';
import { CORD_WARNING } from './advice';
import { FAMILIAR_HEADACHE, HEART_RISK, USUAL_ATTACK } from './risks';

// Signs that alarm when new, and only need a planned visit once they are settled.
export const FAMILIAR_RULES = [
  doctor('known-migraine', {
    when: any(USUAL_ATTACK, all(FAMILIAR_HEADACHE, 'vision-change')),
    title: 'Talk to your doctor about your headaches',
    why: 'Attacks like these have their own treatment, and some medicines do not suit them.',
    steps: [
      'Say if your sight changes in an attack, above all if you take the pill.',
      'Call the emergency number for a sudden, severe headache, or sight loss lasting an hour.',
    ],
    guideline: 'NICE CG150',
    link: LINKS.head,
  }),
  doctor('legs-ache-from-back', {
    when: all(at(LOW_BACK), any(DOWN_BOTH_LEGS, 'walking-cramp')),
    title: 'Have your back and legs examined',
    why: 'A doctor can tell whether the nerves or the circulation make your legs ache.',
    steps: [
      'Note how far you can walk, and whether leaning forward helps.',
      CORD_WARNING,
    ],
    guideline: 'NICE NG59',
  }),
  doctor('lasting-loss-of-power', {
    when: all(at(LIMB), 'lost-power'),
    title: 'Have your strength tested',
    why: 'An old tendon tear can often still be helped.',
    steps: [
      'Tell them what you can no longer do.',
      'Ask whether a scan would change your treatment.',
    ],
    guideline: GENERAL_PRACTICE,
  }),
  doctor('muscle-ache-on-statin', {
    when: all(
      at(BIG_MUSCLES, 'shoulder'),
      onSide('both'),
      weeks(1),
      askedIf('statin', aged(40), HEART_RISK)
    ),
    title: 'Ask whether your statin plays a part',
    why: 'Statins sometimes make muscles ache, and a blood test helps to tell.',
    steps: [
      'Do not stop it without advice. Mention any new medicine.',
      'Get help the same day if you get weak, or your pee turns dark.',
    ],
    guideline: GENERAL_PRACTICE,
  }),
];
