import { LINKS } from '../../links';
import { BACK, FOOT, HIP, KNEE, LOW_BACK } from '../../zones';
import { all, answerIs, any, at, not, worseWith } from '../conditions';
import { homeCare, only, selfCare } from '../levels';
import { aged, computed } from '../terms';
import { MAY_LOSE_WEIGHT } from './person';

const OVERWEIGHT = computed(
  'body mass index 25+',
  ['weight-kg', 'height-cm'],
  (answers) => {
    const metres = (answers['height-cm'] ?? Infinity) / 100;
    return (answers['weight-kg'] ?? 0) / metres ** 2 >= 25;
  }
);

export const HABIT_RULES = [
  selfCare('improve-sleep', {
    when: answerIs('sleep', 'poor', 'fair'),
    title: 'Improve your sleep',
    why: 'Poor sleep turns pain up.',
    steps: [
      only('recent-birth', 'Rest when your baby sleeps, and share the nights.'),
      only(not('recent-birth'), 'Get up at the same time every day.'),
      'Have no caffeine after midday, or screens near bedtime.',
      only(
        'strong-painkillers',
        'Never add alcohol or sleeping pills to strong painkillers.'
      ),
      only(at(BACK, HIP, KNEE), 'Try a pillow between your knees.'),
      'If bad nights last a month, tell your doctor.',
    ],
    habit: 'My sleep routine',
    guideline: 'NHS advice on sleep',
    link: LINKS.sleep,
    icdCode: 'G47.0',
  }),
  homeCare('stress', {
    when: worseWith('stress'),
    title: 'Wind down every day',
    why: 'Stress makes pain louder.',
    steps: [
      'Breathe slowly for five minutes, twice a day.',
      'Make time for a chat with someone.',
    ],
    habit: 'Five minutes of slow breathing',
    guideline: 'NHS five steps to mental wellbeing',
    link: LINKS.mood,
    icdCode: 'Z73.3',
  }),
  selfCare('stop-smoking', {
    when: 'smoker',
    title: 'Get help to stop smoking',
    why: 'People who smoke get more lasting pain, and heal more slowly.',
    steps: [
      only('pregnant', 'Ask your midwife for support.'),
      only(not('pregnant'), 'Ask a pharmacist or a stop smoking service for support.'),
      'Set a date, and tell someone.',
    ],
    habit: 'A day without smoking',
    guideline: 'Shiri and others (2010), on smoking and back pain',
    link: LINKS.smoking,
    icdCode: 'Z72.0',
  }),
  homeCare('lighten-the-load', {
    when: all(OVERWEIGHT, at(HIP, KNEE, FOOT, LOW_BACK), MAY_LOSE_WEIGHT),
    title: 'Lighten the load on your joints',
    why: 'Losing even a little weight helps.',
    steps: [
      only(any(aged(75), 'diabetes'), 'Agree a goal with your doctor first.'),
      'Start with one change, such as no sugary drinks.',
      'Aim to lose a twentieth of your weight, over months.',
    ],
    habit: 'My one change to food or drink',
    guideline: 'NICE NG226',
    link: LINKS.weight,
  }),
];
