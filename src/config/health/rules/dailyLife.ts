import { LINKS } from '../links';
import {
  ARM,
  BACK,
  FOOT,
  HEAD,
  HIP,
  KNEE,
  LEG,
  LOW_BACK,
  NECK,
  SHOULDER,
} from '../zones';
import { all, answerIs, any, at, not, worseWith } from './conditions';
import { GENERAL_PRACTICE, selfCare } from './levels';
import { SOME_PAIN, aged, computed } from './terms';

const WHO = 'WHO guidelines on physical activity (2020)';
const COMFORT = {
  guideline:
    'Comfort advice; the evidence that it prevents pain is weak (Steffens and others, 2016)',
  link: LINKS.workstation,
  icdCode: 'Z56.6',
  reassuring: true,
};

const SITS = answerIs('job-posture', 'sitting');
const OVERWEIGHT = computed(
  'body mass index 25+',
  ['weight-kg', 'height-cm'],
  (answers) => {
    const metres = (answers['height-cm'] ?? Infinity) / 100;
    return (answers['weight-kg'] ?? 0) / metres ** 2 >= 25;
  }
);

export const DAILY_LIFE_RULES = [
  selfCare('improve-sleep', {
    when: answerIs('sleep', 'poor', 'fair'),
    title: 'Improve your sleep',
    why: 'Poor sleep turns pain up, and better sleep turns it down.',
    steps: [
      'Get up at the same time every day, and get daylight early.',
      'Have no caffeine after midday, and no screens in the last hour.',
      'Support the sore part with a pillow.',
      'If bad nights go on for a month, tell your doctor.',
    ],
    guideline: 'NHS advice on sleep',
    link: LINKS.sleep,
    icdCode: 'G47.0',
  }),
  selfCare('workstation-screen', {
    when: all(at(HEAD, NECK, SHOULDER, 'upper-back'), any(SITS, worseWith('screen'))),
    title: 'Adjust your workstation: screen and shoulders',
    why: 'No posture is perfect, but a neck held still for hours gets sore.',
    steps: [
      'Put the top of your screen or book near eye level, an arm’s length away.',
      'Rest your forearms, so that your shoulders can drop.',
      'Look away and roll your shoulders every half hour.',
    ],
    ...COMFORT,
  }),
  selfCare('workstation-hands', {
    when: all(at(ARM), any(SITS, worseWith('typing'))),
    title: 'Adjust your workstation: keyboard and mouse',
    why: 'Small changes spread the work across your arm.',
    steps: [
      'Keep the keyboard and mouse close, at elbow height, with your wrists straight.',
      'Hold the mouse or pen lightly, and shake out your hands every half hour.',
    ],
    ...COMFORT,
  }),
  selfCare('workstation-seat', {
    when: all(SITS, any(at('mid-back', LOW_BACK, LEG), not(SOME_PAIN))),
    title: 'Adjust your workstation: seat and breaks',
    why: 'Changing position often matters more than sitting up straight.',
    steps: [
      'Stand up and move for two minutes every half hour.',
      'Sit with your feet flat, your hips a little above your knees and a cushion behind your lower back.',
    ],
    ...COMFORT,
  }),
  selfCare('standing-day', {
    when: all(answerIs('job-posture', 'standing'), at(BACK, LEG)),
    title: 'Break up long spells of standing',
    why: 'Standing still is harder on the back and legs than walking is.',
    steps: [
      'Shift your weight often, or rest one foot on a low step.',
      'Wear cushioned shoes, and sit for a few minutes each hour.',
    ],
    ...COMFORT,
  }),
  selfCare('lifting', {
    when: any(answerIs('job-posture', 'lifting'), all(at(BACK), worseWith('lifting'))),
    title: 'Make lifting easier for now',
    why: 'Lifting is not bad for you, but a sore body needs a lighter load for a while.',
    steps: [
      'Hold loads close, and turn with your feet.',
      'Split heavy loads, use a trolley or ask for help.',
      'At work, ask about lighter duties. They are usually better than time off.',
    ],
    ...COMFORT,
  }),
  selfCare('move-more', {
    when: answerIs('activity', 'low'),
    title: 'Move a little more each day',
    why: 'Regular activity eases pain, and makes it less likely to come back.',
    steps: [
      'Start with a ten-minute walk on most days.',
      'Add a few minutes each week, towards 150 minutes a week.',
    ],
    guideline: WHO,
    link: LINKS.activity,
    icdCode: 'Z72.3',
    reassuring: true,
  }),
  selfCare('ease-training', {
    when: all(answerIs('activity', 'high'), worseWith('sport', 'running')),
    title: 'Cut back your training, without stopping',
    why: 'A sore part recovers best with a load that it can settle from overnight.',
    steps: [
      'Halve what brings the pain on, and keep fit in other ways.',
      'Build up again only while the pain stays under 5 out of 10 and settles by morning.',
    ],
    guideline: 'Pain-monitoring model (Silbernagel and others, 2007)',
    link: LINKS.activity,
    reassuring: true,
  }),
  selfCare('strength-and-balance', {
    when: any(aged(65), 'osteoporosis'),
    title: 'Train your strength and balance',
    why: 'Strength and balance work protects your bones and keeps you steady.',
    steps: [
      'On three days a week, practise standing up from a chair and balancing beside a worktop.',
      'Bend at your hips and knees, not deeply through your back.',
    ],
    guideline: `${WHO}; Strong, Steady and Straight (UK consensus, 2022)`,
    link: LINKS.activity,
    reassuring: true,
  }),
  selfCare('exercise-in-pregnancy', {
    when: 'pregnant',
    title: 'Exercise safely in pregnancy',
    why: 'Gentle exercise is good for you both. We leave out lying on your front, and long spells on your back.',
    steps: [
      'Tell your midwife about your exercises, and stay able to talk as you move.',
      'Stop and ring your midwife for any bleeding, leaking fluid or regular tightenings.',
    ],
    guideline: GENERAL_PRACTICE,
    reassuring: true,
  }),
  selfCare('stress', {
    when: worseWith('stress'),
    title: 'Wind down every day',
    why: 'Stress tightens muscles and makes pain louder.',
    steps: [
      'Breathe slowly for five minutes, twice a day.',
      'Make time for a walk or a chat with someone.',
    ],
    guideline: 'NHS five steps to mental wellbeing',
    link: LINKS.mood,
    icdCode: 'Z73.3',
    reassuring: true,
  }),
  selfCare('stop-smoking', {
    when: 'smoker',
    title: 'Get help to stop smoking',
    why: 'People who smoke get more lasting pain, and heal more slowly.',
    steps: [
      'Ask a pharmacist or a stop smoking service for support.',
      'Set a date, and tell someone.',
    ],
    guideline: 'Shiri and others (2010), on smoking and back pain',
    link: LINKS.smoking,
    icdCode: 'Z72.0',
  }),
  selfCare('lighten-the-load', {
    when: all(
      OVERWEIGHT,
      at(HIP, KNEE, FOOT, LOW_BACK),
      not(any('pregnant', 'weight-loss'))
    ),
    title: 'Lighten the load on your joints',
    why: 'Any weight that you lose can ease the joints that carry it.',
    steps: [
      'Aim first for a twentieth of your weight, over a few months.',
      'Start with one change, such as smaller portions or no sugary drinks.',
    ],
    guideline: 'NICE NG226',
    link: LINKS.weight,
    reassuring: true,
  }),
];
