import { LINKS } from '../links';
import { FOOT, HIP, LIMB, LOW_BACK, NECK, SHOULDER } from '../zones';
import { all, any, at, not, scoreFrom, weeks } from './conditions';
import { GENERAL_PRACTICE, physiotherapist } from './levels';
import { INJURED, LASTING, aged } from './terms';
import { EASING, STALLED } from './trends';

const REPORT = 'Take your report from this app, with the pain map and chart.';

export const PHYSIOTHERAPY_RULES = [
  physiotherapist('physiotherapist', {
    when: LASTING,
    title: 'See a physiotherapist',
    why: 'When pain lasts over 12 weeks, a physiotherapist can examine you and make a plan for you.',
    steps: [
      'Book a physiotherapist. In many places you need no letter from a doctor.',
      REPORT,
      'Think of two things that you want to be able to do again.',
    ],
    guideline: 'NICE NG59 and NG226',
  }),
  physiotherapist('physiotherapist-if-no-better', {
    when: all(
      not(EASING),
      any(weeks(6, 12), all(weeks(3, 5), any(at(SHOULDER, FOOT), scoreFrom(6))))
    ),
    title: 'See a physiotherapist if it is not easing',
    why: 'Most pains are easing by now. If yours is not, a physiotherapist can find out why.',
    steps: ['Book a physiotherapist if this week is no better than last week.', REPORT],
    guideline: 'NHS advice on joint and back pain',
  }),
  physiotherapist('progress-stalled', {
    when: STALLED,
    title: 'Ask a physiotherapist to review your exercises',
    why: 'After a month with no real change, a different approach may work better.',
    steps: ['Show them your exercises, and ask what to change.', REPORT],
    guideline: 'Salaffi and others (2004), on meaningful change in pain',
    link: LINKS.rehabilitation,
  }),
  physiotherapist('unstable-joint', {
    when: all(at(LIMB), 'locks-or-gives-way'),
    title: 'Have the joint examined by a physiotherapist',
    why: 'A joint that locks or gives way should be examined, and strength work often steadies it.',
    steps: [
      'Note what you are doing when it locks or gives way.',
      'Get help the same day if it locks and will not free.',
    ],
    guideline: 'NHS advice on joint pain',
  }),
  physiotherapist('neck-strain', {
    when: all(at(NECK), INJURED),
    title: 'Have your neck examined',
    why: 'An app cannot clear a neck injury, so it is worth having it examined.',
    steps: [
      'Tell them how the injury happened.',
      'Call the emergency number if you get tingling, weakness or a bad headache.',
    ],
    guideline: 'Canadian C-spine rule',
  }),
  physiotherapist('falls-assessment', {
    when: all('falls', any(aged(65), 'osteoporosis', 'floor-difficult')),
    title: 'Ask for a falls assessment',
    why: 'One fall makes another more likely, and balance training cuts that risk.',
    steps: [
      'Ask for a check of your balance, sight, blood pressure and medicines.',
      'Clear loose rugs, and light the way to the toilet at night.',
    ],
    guideline: 'WHO guidelines on physical activity (2020)',
    icdCode: 'R29.6',
  }),
  physiotherapist('pelvic-pain-around-birth', {
    when: all(any('pregnant', 'recent-birth'), at(LOW_BACK, HIP, 'buttock')),
    title: 'Ask about a pelvic health physiotherapist',
    why: 'Back and pelvic pain are common around pregnancy, and early treatment helps.',
    steps: [
      'Tell your midwife or doctor, and ask for a referral.',
      'Sit down to dress, and keep your knees together as you turn in bed.',
    ],
    guideline: GENERAL_PRACTICE,
  }),
];
