import { LINKS } from '../../links';
import { BIG_MUSCLES, LIMB, LOW_BACK } from '../../zones';
import { all, any, askedIf, at, markedNew, onSide, weeks } from '../conditions';
import { GENERAL_PRACTICE, doctor } from '../levels';
import { NETS } from '../safetyNets';
import { DOWN_BOTH_LEGS, aged } from '../terms';
import { SPRAINS } from './advice';
import { FAMILIAR_HEADACHE, HEART_RISK, USUAL_ATTACK } from './risks';

// Signs that alarm when new, and only need a planned visit once they are settled.
export const FAMILIAR_RULES = [
  doctor('known-migraine', {
    when: any(USUAL_ATTACK, all(FAMILIAR_HEADACHE, 'vision-change')),
    title: 'Talk to your doctor about your headaches',
    why: 'Attacks like these have their own treatment.',
    steps: ['Mention any change in sight, and if you take the pill.', NETS.head],
    topic: 'your headaches',
    ask: 'What should I take in an attack, and what should I avoid?',
    guideline: 'NICE CG150',
    link: LINKS.head,
  }),
  doctor('legs-ache-from-back', {
    when: all(at(LOW_BACK), any(DOWN_BOTH_LEGS, all(weeks(3), 'walking-cramp'))),
    title: 'Have your back and legs examined',
    why: 'Nerves or circulation can both do this.',
    steps: ['Note how far you can walk, and whether leaning forward helps.', NETS.back],
    topic: 'your legs',
    ask: 'Do my legs ache because of my back, or my circulation?',
    guideline: 'NICE NG59',
  }),
  doctor('new-injury-on-old-pain', {
    when: all(weeks(3), markedNew('after-injury')),
    title: 'Let the new injury settle first',
    why: 'It may change which exercises suit you.',
    steps: [
      'Rest from exercise for two or three days.',
      'See a doctor if it is no better in a week.',
    ],
    topic: 'the new injury',
    ask: 'Is it safe to carry on with my exercises?',
    guideline: SPRAINS,
  }),
  doctor('lasting-loss-of-power', {
    when: all(at(LIMB), 'lost-power'),
    title: 'Have your strength tested',
    why: 'An old tear can often still be helped.',
    steps: ['Tell them what you can no longer do.', 'Say when you lost the power.'],
    topic: 'your strength',
    ask: 'Could a tendon be torn, and what would help?',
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
    why: 'Statins sometimes make muscles ache.',
    steps: [
      'Do not stop it without advice.',
      'Weak, or dark pee? Get help the same day.',
    ],
    topic: 'your statin',
    ask: 'Could my statin be causing these aches?',
    guideline: GENERAL_PRACTICE,
  }),
];
