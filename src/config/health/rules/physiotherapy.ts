import { LINKS } from '../links';
import { FOOT, HIP, LIMB, LOW_BACK, NECK, SHOULDER, SPINE } from '../zones';
import { all, any, at, not, scoreFrom, weeks } from './conditions';
import { WORN_JOINT } from './home/leg';
import { NERVES_OF_FEET } from './home/person';
import { GENERAL_PRACTICE, only, physiotherapist } from './levels';
import { INJURED, LASTING, aged } from './terms';
import { EASING, STALLED, WORSENING } from './trends';

const REPORT = 'Take your report from this app.';
/** A card can serve several pains, so each step is true whichever of them it names. */
const FIRST_VISIT = [
  only(WORN_JOINT, 'They can plan strength work for your legs.'),
  'You can often book without a doctor’s letter.',
  REPORT,
];
/** The rest is for a doctor or a dentist. */
const MUSCLE_OR_JOINT = all(at(SPINE, LIMB, 'ribs', 'head-back'), not(NERVES_OF_FEET));

export const PHYSIOTHERAPY_RULES = [
  physiotherapist('physiotherapist', {
    when: all(MUSCLE_OR_JOINT, LASTING),
    title: 'See a physiotherapist',
    why: 'They can look for the cause, and make a plan.',
    steps: FIRST_VISIT,
    topic: 'an exercise plan',
    guideline: 'NICE NG59 and NG226',
  }),
  physiotherapist('physiotherapist-if-no-better', {
    when: all(
      MUSCLE_OR_JOINT,
      not(any(EASING, WORSENING)),
      any(weeks(6, 12), all(weeks(3, 5), any(at(SHOULDER, FOOT), scoreFrom(6))))
    ),
    title: 'See a physiotherapist if it is not easing',
    why: 'They can show you what helps it to settle.',
    steps: FIRST_VISIT,
    topic: 'an exercise plan',
    guideline: 'NHS advice on joint and back pain',
  }),
  physiotherapist('progress-stalled', {
    when: STALLED,
    title: 'Ask a physiotherapist to review your exercises',
    why: 'After a month, another approach may work better.',
    steps: ['Show them what you have tried.', REPORT],
    topic: 'an exercise plan',
    ask: 'Which of my exercises should I change?',
    guideline: 'Salaffi and others (2004), on meaningful change in pain',
    link: LINKS.rehabilitation,
  }),
  physiotherapist('unstable-joint', {
    when: all(at(LIMB), 'locks-or-gives-way'),
    title: 'Have a physiotherapist examine the joint',
    why: 'Strength work often steadies it.',
    steps: [
      'Note what you are doing when it happens.',
      'Locked, and will not free? Get help the same day.',
    ],
    topic: 'the unsteady joint',
    ask: 'Why does the joint lock or give way?',
    guideline: 'NHS advice on joint pain',
  }),
  physiotherapist('neck-strain', {
    when: all(at(NECK), INJURED),
    title: 'Have your neck examined',
    why: 'An app cannot clear a neck injury.',
    steps: [
      'Tell them how it happened.',
      'Tingling, weakness or a bad headache? Call the emergency number.',
    ],
    topic: 'your neck injury',
    ask: 'Is it safe to move my neck, and to drive?',
    guideline: 'Canadian C-spine rule',
  }),
  physiotherapist('falls-assessment', {
    when: all('falls', any(aged(65), 'osteoporosis', 'floor-difficult')),
    title: 'Ask for a falls assessment',
    why: 'It can help prevent the next one.',
    steps: [
      'Have your balance, sight, blood pressure and medicines checked.',
      'Clear loose rugs, and use a night light.',
    ],
    topic: 'a falls assessment',
    ask: 'What would most cut my risk of falling?',
    guideline: 'WHO guidelines on physical activity (2020)',
    icdCode: 'R29.6',
  }),
  physiotherapist('pelvic-pain-around-birth', {
    when: all(any('pregnant', 'recent-birth'), at(LOW_BACK, HIP, 'buttock')),
    title: 'Ask about a pelvic health physiotherapist',
    why: 'Early treatment helps.',
    steps: [
      'Ask your midwife or doctor to refer you.',
      'Sit down to dress, and turn in bed with your knees together.',
    ],
    topic: 'pelvic health',
    ask: 'Would a support belt help me?',
    guideline: GENERAL_PRACTICE,
  }),
];
