import { LINKS } from '../links';
import { answerIs } from './conditions';
import { crisis } from './levels';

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
];
