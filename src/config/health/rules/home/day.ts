import { LINKS } from '../../links';
import { ARM, BACK, HEAD, KNEE, LEG, LOW_BACK, SHOULDER } from '../../zones';
import { all, anotherPain, answerIs, any, at, not, worseWith } from '../conditions';
import { homeCare, only } from '../levels';
import { SOME_PAIN } from '../terms';
import { AT_A_DESK, MAY_FALL, SITS, WORKING_AGE } from './person';

const COMFORT = {
  guideline:
    'Comfort advice, with weak evidence that it prevents pain (Steffens and others, 2016)',
};
const AT_WORK = { ...COMFORT, link: LINKS.workstation, icdCode: 'Z56.6' };

const HELD_STILL = all(
  at(HEAD, 'neck', SHOULDER, 'upper-back'),
  any(worseWith('screen'), SITS)
);
const SEATED_PART = at('mid-back', LOW_BACK, 'buttock');

/** By how the person spends the day. */
export const DAY_RULES = [
  homeCare('workstation-screen', {
    when: all(HELD_STILL, WORKING_AGE),
    title: 'Adjust your workstation: screen and shoulders',
    why: 'A neck held still gets sore.',
    steps: [
      'Put the top of your screen at eye level.',
      'Rest your forearms.',
      'Look away and roll your shoulders every half hour.',
    ],
    habit: 'Screen breaks',
    ...AT_WORK,
  }),
  homeCare('reading-comfort', {
    when: all(HELD_STILL, not(WORKING_AGE)),
    title: 'Bring your book or screen up',
    why: 'Looking down for long tires the neck.',
    steps: [
      'Prop it on a cushion or a stand.',
      'Look up and roll your shoulders every half hour.',
    ],
    habit: 'Breaks from looking down',
    ...COMFORT,
  }),
  homeCare('workstation-hands', {
    when: all(at(ARM), any(worseWith('typing'), SITS), WORKING_AGE),
    title: 'Adjust your workstation: keyboard and mouse',
    why: 'Small changes spread the work.',
    steps: [
      'Keep both close, at elbow height, with straight wrists.',
      'Shake out your hands every half hour.',
    ],
    habit: 'Hand breaks',
    ...AT_WORK,
  }),
  homeCare('workstation-seat', {
    when: all(AT_A_DESK, any(SEATED_PART, not(SOME_PAIN))),
    title: 'Adjust your workstation: seat and breaks',
    why: 'Moving matters more than sitting straight.',
    steps: [
      'Walk for two minutes every half hour.',
      'Sit with your feet flat and a cushion behind your back.',
    ],
    habit: 'Stand up every half hour',
    ...AT_WORK,
  }),
  homeCare('get-up-often', {
    when: all(
      any(
        all(at(BACK, LEG), worseWith('sitting')),
        all(SITS, any(at('mid-back', LOW_BACK, LEG), not(SOME_PAIN)))
      ),
      not(all(AT_A_DESK, any(SEATED_PART, anotherPain(SEATED_PART), not(SOME_PAIN))))
    ),
    title: 'Stand up every half hour',
    why: 'Joints stiffen while you sit.',
    steps: [
      'Walk about for two minutes each time.',
      only(at(KNEE), 'Bend and straighten your knees before you rise.'),
      only(MAY_FALL, 'Rise slowly, and get your balance before you step.'),
      'Let a timer or the kettle remind you.',
    ],
    habit: 'Stand up every half hour',
    ...COMFORT,
  }),
  homeCare('standing-day', {
    when: all(answerIs('job-posture', 'standing'), at(BACK, LEG)),
    title: 'Break up long spells of standing',
    why: 'Standing still is harder than walking.',
    steps: [
      'Sit for a few minutes each hour.',
      only(all(at(BACK), not(MAY_FALL)), 'Rest one foot on a low step.'),
      'Shift your weight often, in cushioned shoes.',
    ],
    habit: 'Sit down each hour',
    ...COMFORT,
  }),
  homeCare('lifting', {
    when: any(all(at(BACK), worseWith('lifting')), answerIs('job-posture', 'lifting')),
    title: 'Make lifting easier for now',
    why: 'A sore body needs lighter loads for a while.',
    steps: [
      'Hold loads close, and turn with your feet.',
      'Split heavy loads, or ask for help.',
      only(
        all(answerIs('job-posture', 'lifting'), WORKING_AGE),
        'At work, ask for lighter duties before time off.'
      ),
    ],
    habit: 'Lighter loads, held close',
    ...COMFORT,
  }),
];
