import { thisWeek } from '../levels';
import { IFOMPT } from './advice';

export const RED_FLAG_RULES = [
  thisWeek('red-flag-night-pain', {
    when: 'night-pain',
    why: 'Aches from muscles and joints usually ease in some position, so this should be checked.',
    steps: ['Tell them how many nights it has kept you awake.'],
    guideline: IFOMPT,
  }),
  thisWeek('red-flag-fever', {
    when: 'fever',
    why: 'A doctor should find the cause of a fever before you exercise.',
    steps: [
      'Take your temperature twice a day, and drink plenty.',
      'Get help the same day if a joint turns hot or swollen, or you feel worse.',
    ],
    guideline: IFOMPT,
    icdCode: 'R50.9',
  }),
  thisWeek('red-flag-numbness', {
    when: 'numbness',
    why: 'A doctor should test the feeling and strength in that area.',
    steps: [
      'Note where the numbness starts and ends.',
      'Call the emergency number if it spreads between your legs, or one side goes weak.',
    ],
    guideline: IFOMPT,
    icdCode: 'R20.8',
  }),
  thisWeek('red-flag-bladder-change', {
    when: 'bladder-change',
    why: 'A new change like this needs a cause found.',
    steps: [
      'Call the emergency number if you cannot pee, or get back pain, weak legs or numbness between your legs.',
    ],
    guideline: IFOMPT,
  }),
  thisWeek('red-flag-recent-trauma', {
    when: 'recent-trauma',
    why: 'An injury should be examined before you exercise it.',
    steps: [
      'Tell them how and when it happened.',
      'Get help the same day if you cannot use a limb, or the pain is rising.',
    ],
    guideline: IFOMPT,
  }),
  thisWeek('red-flag-weight-loss', {
    when: 'weight-loss',
    why: 'Weight loss with no clear cause should be looked into.',
    steps: ['Tell them how much you have lost, and over how long.'],
    guideline: IFOMPT,
    icdCode: 'R63.4',
  }),
];
