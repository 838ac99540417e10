import { HIP, KNEE, THIGH } from '../../zones';
import { all, any, at, feels, not, weeks } from '../conditions';
import { GENERAL_PRACTICE, homeCare, only } from '../levels';
import { NETS } from '../safetyNets';
import { INJURED, aged } from '../terms';
import { NERVE_IN_LEG } from './back';
import { FRESH_SPRAIN, MAY_FALL, MAY_LOAD, ONE_LEG, PLAIN_ACHE } from './person';

const JOINT_ACHE = not(any(FRESH_SPRAIN, NERVE_IN_LEG, feels('tingling')));

/** Where NICE NG226 makes exercise the treatment, and asks for no X-ray. */
export const WORN_JOINT = all(
  at('knee-front', 'knee-inner', 'knee-outer', HIP),
  weeks(6),
  aged(45),
  JOINT_ACHE,
  not(INJURED)
);
const TO_STRENGTHEN = all(WORN_JOINT, MAY_LOAD);

const STAIRS = [
  only(ONE_LEG, 'On stairs, go up better leg first, and down sore leg first.'),
  only(not(ONE_LEG), 'Take stairs one at a time, holding the rail.'),
];

export const LEG_RULES = [
  homeCare('joint-strength', {
    when: TO_STRENGTHEN,
    title: 'Strengthen your legs: it is the main treatment',
    why: 'Strong muscles ease the joint, often within 6 to 12 weeks.',
    steps: [
      only(MAY_FALL, 'Rise from a firm chair five times, using its arms.'),
      only(not(MAY_FALL), 'Rise slowly from a chair ten times, twice a day.'),
      'Expect some aching at first.',
      ...STAIRS,
      NETS.joint,
    ],
    habit: 'Slow rises from a chair',
    guideline: 'NICE NG226',
  }),
  homeCare('leg-care', {
    when: all(at(KNEE), JOINT_ACHE, not(TO_STRENGTHEN)),
    title: 'Ease the load on your knee',
    why: 'Knees do best with little and often.',
    steps: [
      only(at('knee-front'), 'Cut back deep squats and kneeling for now.'),
      only(at('knee-inner'), 'Turn by stepping round, not by twisting.'),
      only(at('knee-outer'), 'Keep to flat routes for now.'),
      only(at('knee-back'), 'Avoid bending it fully, or locking it straight.'),
      ...STAIRS,
      only(at('knee-back'), NETS.calf),
      NETS.joint,
    ],
    habit: 'Go easy on my knee',
    guideline: 'NHS advice on knee pain',
  }),
  homeCare('hip-care', {
    when: all(at(HIP, 'buttock'), JOINT_ACHE),
    title: 'Take the pressure off your hip',
    why: 'Long pressure keeps it sore.',
    steps: [
      only(at('hip'), 'Keep your legs uncrossed, and stand evenly on both.'),
      only(at('groin'), 'Choose higher seats, and take shorter strides.'),
      only(at('buttock'), 'Choose a soft seat, and get up often.'),
      'Sleep with a pillow between your knees.',
      NETS.weight,
    ],
    habit: 'Keep pressure off my hip',
    guideline: 'NHS advice on hip pain',
  }),
  homeCare('leg-muscle-care', {
    when: all(at(THIGH, 'shin', 'calf'), PLAIN_ACHE),
    title: 'Ease the load on your leg',
    why: 'Legs do best with little and often.',
    steps: [
      only(at('shin'), 'Walk on soft ground, in cushioned shoes.'),
      only(at('calf'), 'Wear shoes with a small heel, and avoid hills.'),
      only(at('thigh-back'), 'Take shorter strides, and do not stretch it hard.'),
      only(at('thigh-front'), 'Go slowly downhill and downstairs.'),
      'Walk a few minutes more each week.',
      NETS.calf,
    ],
    habit: 'An easy walk',
    guideline: GENERAL_PRACTICE,
  }),
];
