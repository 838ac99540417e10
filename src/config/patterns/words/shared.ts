import { all, any, not, weeks, worseWith } from '@/config/health/rules/conditions';
import { only } from '@/config/health/rules/levels';
import type { Tip } from '@/types/patternWords';

import { HEAVY, SITS, SPORTY } from '../matching/shared';

export const FIRST_WEEK = weeks(0, 0);
export const LATER = weeks(1);
export const SITS_A_LOT = any(SITS, worseWith('sitting', 'screen', 'driving'));
export const DOES_SPORT = any(SPORTY, worseWith('sport', 'running', 'jumping'));

export const HEAT = 'Hold a warm pack, wrapped in a towel, on it for 15 minutes';
export const COLD = 'Hold a cold pack, wrapped in a towel, on it for 15 minutes';
export const HEAT_OR_COLD =
  'Try a warm or a cold pack, wrapped in a towel, for 15 minutes';

export const BREAKS = only(SITS_A_LOT, 'Get up and move every half hour when you sit');
export const LOSE_WEIGHT = only(
  all(HEAVY, not('pregnant')),
  'Lose a little weight: even a small amount helps'
);

/** Rest comes first after an injury, and only then the work that builds it up. */
export const healing = (...later: Tip[]): Tip[] => [
  only(FIRST_WEEK, 'For the first 2 to 3 days, rest it, cool it and support it'),
  only(FIRST_WEEK, 'Leave out heat, massage and stretching for now'),
  only(FIRST_WEEK, 'Then move it gently, as the pain allows'),
  ...later.map((tip) =>
    typeof tip === 'string'
      ? only(LATER, tip)
      : only(all(LATER, tip.when ?? LATER), tip.text)
  ),
];

export const NO_SCAN = 'A scan is not usually needed.';
export const PHYSIO_AT_6_WEEKS =
  'See a physiotherapist if it is no better after 6 weeks.';

export const IF_NO_BETTER = 'What is the next step if it does not improve?';
export const WHICH_EXERCISES = 'Which exercises should I do, and how much may they hurt?';
export const BACK_TO_ACTIVITY = 'When can I go back to my usual activities?';

export const WARNINGS = {
  head: 'Call emergency services for a sudden, violent headache, or one with a fever and stiff neck, weakness, confusion or loss of sight.',
  neck: 'Get emergency help if an arm or leg turns weak, your hands turn clumsy, or you become unsteady on your feet.',
  chest:
    'Call emergency services if your chest feels tight, or you are short of breath or in a cold sweat.',
  back: 'Get emergency help if you go numb between your legs, lose control of your bladder or bowels, cannot pee, or both legs turn weak.',
  joint:
    'Get medical advice the same day if it turns hot, red or very swollen, or you have a fever.',
  handNerve:
    'See a doctor within days if your hand gets weak or thin, or stays numb all the time.',
  clot: 'Get medical advice the same day if your calf swells, or turns warm or red. If you are also short of breath, call emergency services.',
  hipBone:
    'Keep your weight off the leg and get medical advice the same day if every step hurts more and more, or you have had a fall.',
  footBone:
    'See a doctor within days if one spot of bone is very sore, or it hurts sooner each time that you walk or run.',
};
