import { LINKS } from '../../links';
import { FOOT, HIP, KNEE, LEG, LIMB, SPINE } from '../../zones';
import { all, answerIs, any, at, not, worseWith } from '../conditions';
import { GENERAL_PRACTICE, PAIN_MONITORING, homeCare, only } from '../levels';
import { aged } from '../terms';
import { FRESH_SPRAIN, MAY_FALL, THIN_BONES, somePain } from './person';

const WHO = 'WHO guidelines on physical activity (2020)';
const WALKING_HURTS = somePain(at(HIP, KNEE, FOOT), worseWith('walking'));

export const ACTIVITY_RULES = [
  homeCare('ease-training', {
    when: all(
      at(SPINE, LIMB),
      worseWith('sport', 'running'),
      not(any(answerIs('activity', 'low'), FRESH_SPRAIN))
    ),
    title: 'Cut back your training, without stopping',
    why: 'Light use helps more than full rest.',
    steps: [
      only(at('shin'), 'Leave out running and jumping for now.'),
      only(not(at('shin')), 'Halve what brings it on.'),
      only(at(LEG), 'Cycle or swim to keep fit.'),
      'Build up only while it stays mild and settles by morning.',
      only(at(LEG), 'Hurts at every step? Stop, and get help the same day.'),
    ],
    habit: 'Train at half my usual load',
    guideline: PAIN_MONITORING,
    link: LINKS.activity,
  }),
  homeCare('fear-of-movement', {
    when: 'fear-of-movement',
    title: 'Build trust in moving, a step at a time',
    why: 'Hurt does not always mean harm.',
    steps: [
      'Try a small, slow version of one movement that you avoid.',
      'Mild pain that settles by morning is all right.',
      'If the fear stays, ask a physiotherapist to guide you.',
    ],
    habit: 'One movement that I avoid',
    guideline: 'NICE NG59',
  }),
  homeCare('move-more', {
    when: answerIs('activity', 'low'),
    title: 'Move a little more each day',
    why: 'Regular activity eases pain, and helps keep it away.',
    steps: [
      only(WALKING_HURTS, 'Start with ten minutes in a pool, or march while seated.'),
      only(
        all(not(WALKING_HURTS), MAY_FALL),
        'Start with five minutes on level ground, with support nearby.'
      ),
      only(not(any(WALKING_HURTS, MAY_FALL)), 'Start with a ten-minute walk.'),
      only(any('heart-disease', 'pregnant'), 'Keep to a pace at which you can talk.'),
      'Add a few minutes each week.',
    ],
    habit: 'A few active minutes',
    guideline: WHO,
    link: LINKS.activity,
    icdCode: 'Z72.3',
  }),
  homeCare('strength-and-balance', {
    when: any('osteoporosis', aged(65)),
    title: 'Train your balance',
    why: 'Strength and balance work protects your bones and keeps you steady.',
    steps: [
      only(MAY_FALL, 'Hold a worktop, and stand with your feet together.'),
      only(not(MAY_FALL), 'Beside a worktop, stand heel to toe.'),
      'Build up to 30 seconds.',
      only(THIN_BONES, 'Bend at your hips and knees, not your back.'),
    ],
    habit: 'Balance at the worktop',
    guideline: `${WHO}; Strong, Steady and Straight (UK consensus, 2022)`,
    link: LINKS.activity,
  }),
  homeCare('exercise-in-pregnancy', {
    when: 'pregnant',
    title: 'Exercise safely in pregnancy',
    why: 'Gentle exercise is good for you both.',
    steps: [
      'Stay able to talk as you move.',
      'Tell your midwife about your exercises.',
      'Bleeding, leaking fluid or regular tightenings? Ring your midwife the same day.',
    ],
    guideline: GENERAL_PRACTICE,
  }),
];
