import {
  all,
  any,
  not,
  weeks,
  worseWith,
  type Term,
} from '@/config/health/rules/conditions';
import {
  FEELS_HEAT,
  MAY_LOAD,
  MAY_LOSE_WEIGHT,
  MAY_WARM,
  SITS,
} from '@/config/health/rules/home/person';
import { only } from '@/config/health/rules/levels';
import { WORSENING } from '@/config/health/rules/trends';
import type { Tip } from '@/types/patternWords';

import { HEAVY, HURT, SPORTY } from '../matching/shared';

export const FIRST_WEEK = weeks(0, 0);
export const LATER = weeks(1);
const SITS_A_LOT = any(SITS, worseWith('sitting', 'screen', 'driving'));
export const DOES_SPORT = any(SPORTY, worseWith('sport', 'running', 'jumping'));

/** The tip, for fewer people than before. */
export const narrowed = (when: Term, tip: Tip) =>
  typeof tip === 'string' ? only(when, tip) : only(all(when, tip.when ?? when), tip.text);

export const warming = (text: string) => only(MAY_WARM, text);
/** Not for two weeks after an injury, as in the programme. */
export const MAY_WORK_IT = all(MAY_LOAD, not(any(WORSENING, all(HURT, weeks(0, 1)))));
export const loading = (text: string) => only(MAY_WORK_IT, text);

export const HEAT = warming('Put a warm pack on it for 15 minutes, wrapped in a towel');
export const COLD = only(
  FEELS_HEAT,
  'Put a cold pack on it for 15 minutes, wrapped in a towel'
);
export const HEAT_OR_COLD = [
  warming('Try a warm or a cold pack for 15 minutes, wrapped in a towel'),
  narrowed(not(MAY_WARM), COLD),
];

export const BREAKS = only(SITS_A_LOT, 'Get up and move every half hour when you sit');
export const LOSE_WEIGHT = only(
  all(HEAVY, MAY_LOSE_WEIGHT),
  'Lose a little weight: even a small amount helps'
);

/** Rest comes first after an injury, and only then the work that builds it up. */
export const healing = (...later: Tip[]): Tip[] => [
  only(FIRST_WEEK, 'For the first 2 to 3 days, rest it, cool it and support it'),
  only(FIRST_WEEK, 'Leave out heat, massage and stretching for now'),
  only(FIRST_WEEK, 'Then move it gently, as the pain allows'),
  ...later.map((tip) => narrowed(LATER, tip)),
];

export const NO_SCAN = 'A scan is not usually needed.';
export const PHYSIO_AT_2_WEEKS =
  'See a physiotherapist if it is no better after 2 weeks.';
export const PHYSIO_AT_6_WEEKS =
  'See a physiotherapist if it is no better after 6 weeks.';
export const PHYSIO_IN_WEEKS = 'See a physiotherapist unless it eases in a few weeks.';

export const IF_NO_BETTER = 'What is the next step if it does not improve?';
export const WHICH_EXERCISES = 'Which exercises should I do, and how much may they hurt?';
export const BACK_TO_ACTIVITY = 'When can I go back to my usual activities?';

export const WARNINGS = {
  head: 'Call the emergency number for a sudden, violent headache, or one with a fever and stiff neck, weakness, confusion or loss of sight.',
  neck: 'Get medical advice the same day if an arm gets weak, your hands turn clumsy or you become unsteady. If that happens suddenly, call the emergency number.',
  chest:
    'Call the emergency number if your chest feels tight, or you are short of breath or in a cold sweat.',
  back: 'Call the emergency number if you go numb between your legs, lose control of your bladder or bowels, cannot pee, or both legs turn weak.',
  joint:
    'Get medical advice the same day if it turns hot, red or very swollen, or you have a fever.',
  handNerve:
    'See a doctor within days if your hand gets weak, loses muscle or stays numb all the time.',
  clot: 'Get medical advice the same day if your calf swells, or turns warm or red. If you are also short of breath, call the emergency number.',
  hipBone:
    'Keep your weight off the leg and get medical advice the same day if every step hurts more and more, or you have had a fall.',
  footBone:
    'See a doctor within days if one spot of bone is very sore, or it hurts sooner each time that you walk or run.',
};
