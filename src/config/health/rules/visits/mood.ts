import { LINKS } from '../../links';
import { hasHighWorry, hasLowMood } from '../../questions/deeper';
import { doctor } from '../levels';
import { computed } from '../terms';

export const MOOD_RULES = [
  doctor('low-mood', {
    when: computed('PHQ-2 score 3+', ['phq-interest', 'phq-mood'], hasLowMood),
    title: 'Talk to your doctor about your mood',
    why: 'Low mood and pain feed each other.',
    steps: [
      'Say how your mood has been, and ask about talking therapy.',
      'Plan one small pleasure each day.',
    ],
    topic: 'your mood',
    ask: 'What help is there for my mood?',
    guideline: 'PHQ-2; NICE NG59',
    link: LINKS.mood,
    icdCode: 'R45.2',
  }),
  doctor('high-worry', {
    when: computed('GAD-2 score 3+', ['gad-nervous', 'gad-worry'], hasHighWorry),
    title: 'Talk to your doctor about worry',
    why: 'Worry turns pain up, and it can be treated.',
    steps: [
      'Say how worry affects your days, and ask about talking therapy.',
      'Breathe slowly for five minutes a day.',
    ],
    topic: 'worry',
    ask: 'What help is there for worry?',
    guideline: 'GAD-2; NICE NG59',
    link: LINKS.mood,
    icdCode: 'R45.0',
  }),
];
