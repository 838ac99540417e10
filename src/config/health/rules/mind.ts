import { LINKS } from '../links';
import { hasHighWorry, hasLowMood } from '../questions/deeper';
import { answerIs } from './conditions';
import { crisis, doctor, selfCare } from './levels';
import { computed } from './terms';

const CRISIS = {
  guideline: 'NHS advice on urgent help for mental health',
  link: LINKS.crisis,
  icdCode: 'R45.8',
};
const HELPLINE = 'In the UK or Ireland you can also ring Samaritans, free, on 116 123.';

export const MIND_RULES = [
  crisis('emergency')('cannot-stay-safe', {
    when: answerIs('self-harm', 'unsafe'),
    title: 'Call the emergency number now, to stay safe',
    why: 'You deserve help right now, and you will not be wasting anyone’s time.',
    steps: [
      'Call your emergency number now, or go to an emergency department.',
      'Ask someone to stay with you, and move away from anything that could harm you.',
      HELPLINE,
    ],
    ...CRISIS,
  }),
  crisis('today')('thoughts-of-self-harm', {
    when: answerIs('self-harm', 'thoughts'),
    title: 'Talk to someone today about how you feel',
    why: 'Pain can wear anyone down. These thoughts can be helped, and you need not face them alone.',
    steps: [
      'Ring your doctor or a crisis line today. In England, ring 111 and choose option 2.',
      HELPLINE,
      'Tell someone you trust.',
      'Call your emergency number if you feel that you cannot stay safe.',
    ],
    ...CRISIS,
  }),
  doctor('low-mood', {
    when: computed('PHQ-2 score 3+', ['phq-interest', 'phq-mood'], hasLowMood),
    title: 'Talk to your doctor about your mood',
    why: 'Low mood and pain feed each other, and help with one often eases the other.',
    steps: [
      'Tell your doctor how your mood has been, and ask about talking therapy.',
      'Plan one small thing that you used to enjoy each day.',
    ],
    guideline: 'PHQ-2; NICE NG59',
    link: LINKS.mood,
    icdCode: 'R45.2',
  }),
  doctor('high-worry', {
    when: computed('GAD-2 score 3+', ['gad-nervous', 'gad-worry'], hasHighWorry),
    title: 'Talk to your doctor about worry',
    why: 'Worry keeps the body on alert and turns pain up, and it can be treated.',
    steps: [
      'Tell your doctor how worry affects your days, and ask about talking therapy.',
      'Breathe slowly for five minutes a day, with a longer breath out than in.',
    ],
    guideline: 'GAD-2; NICE NG59',
    link: LINKS.mood,
    icdCode: 'R45.0',
  }),
  selfCare('fear-of-movement', {
    when: 'fear-of-movement',
    title: 'Build trust in moving, a step at a time',
    why: 'Hurt does not always mean harm, and avoiding movement tends to make pain last longer.',
    steps: [
      'Pick one movement that you avoid, and try a small, slow version each day.',
      'Mild pain that settles by the next morning is all right.',
      'If the fear stays, ask a physiotherapist to guide you.',
    ],
    guideline: 'NICE NG59',
    reassuring: true,
  }),
];
