import { all, any, at, not, weeks, worseWith } from '@/config/health/rules/conditions';

import {
  ages,
  alsoAt,
  easesWith,
  feelsLike,
  saying,
  under,
  worstIn,
} from '../conditions';
import {
  BOTH_SIDES,
  GRADUAL,
  HEAVY,
  HURT,
  MAN,
  matcher,
  NOT_NERVE,
  OVERDONE,
  SPORTY,
  SPRAIN,
  STANDS,
  STRAIN,
  TINGLES,
  TRAINING,
} from './shared';

// prettier-ignore
export const FOOT_MATCHERS = {
  'shin-splints': matcher({
    places: { shin: 52, calf: 2, ankle: 0.5 },
    see: 'doctor',
    courseWeeks: 13,
    clues: [[worseWith('running', 'jumping', 'sport'), 3.5], [feelsLike('dull', 'tender'), 1.4], [BOTH_SIDES, 1.5], [easesWith('rest'), 1.3], ...TRAINING],
    asks: { 'along-shin': 92, 'part-way-into-run': 55 },
  }),
  'calf-strain': matcher({
    places: { calf: 40, achilles: 4, 'knee-back': 6 },
    courseWeeks: 8,
    clues: [...STRAIN, [feelsLike('stabbing', 'sharp', 'pulling'), 2], [worseWith('running', 'sport', 'jumping'), 1.8], [worseWith('walking', 'stairs'), 1.5], [BOTH_SIDES, 0.12]],
    asks: { 'one-moment': 92, 'tendon-pinch': 12 },
  }),
  'achilles-tendon': matcher({
    places: { achilles: 82, heel: 13, calf: 7, ankle: 6 },
    courseWeeks: 26,
    clues: [[worseWith('running', 'jumping', 'sport'), 3], [worseWith('first-steps'), 2.5], [any(worstIn('morning'), 'morning-stiffness'), 1.8], [worseWith('stairs'), 1.5], [feelsLike('stiff'), 3], [saying('it reaches the tendon', not(at('achilles')), alsoAt('achilles')), 5], [any('lump', 'swollen'), 1.5], [OVERDONE, 1.6], [SPORTY, 1.4], [easesWith('movement'), 1.5], ...GRADUAL],
    asks: { 'tendon-pinch': 94, 'first-steps-worst': 72, 'stiff-after-rest': 60 },
  }),
  'ankle-sprain': matcher({
    places: { ankle: 38, foot: 4, achilles: 1, heel: 1 },
    courseWeeks: 8,
    clues: [...SPRAIN, [worseWith('walking', 'uneven-ground', 'standing'), 1.6], [feelsLike('sharp', 'throbbing', 'tender'), 1.5], [easesWith('cold'), 1.4], [BOTH_SIDES, 0.1], [weeks(13), 0.5]],
    asks: { 'ankle-rolled': 94, 'one-moment': 97, 'keeps-giving-way': 12 },
  }),
  'ankle-instability': matcher({
    places: { ankle: 16 },
    clues: [['locks-or-gives-way', 8], [worseWith('uneven-ground'), 4], [worseWith('sport', 'running', 'jumping'), 1.5], [all(HURT, weeks(13)), 4], [weeks(0, 5), 0.2], [weeks(26), 1.6], [ages(18, 40), 1.5], [ages(60), 0.5], NOT_NERVE],
    asks: { 'keeps-giving-way': 94, 'ankle-rolled': 40, 'one-moment': 75 },
  }),
  'inner-ankle-tendon': matcher({
    places: { ankle: 18, foot: 8, heel: 2, shin: 2 },
    courseWeeks: 26,
    clues: [[worseWith('walking', 'standing'), 2.2], [worseWith('stairs', 'running'), 1.3], [saying('it spans your ankle and foot', any(all(at('ankle'), alsoAt('foot', 'heel')), all(not(at('ankle')), alsoAt('ankle')))), 3], [ages(40), 1.6], [under(35), 0.6], ['swollen', 1.6], [feelsLike('dull'), 1.3], [worstIn('evening'), 1.4], [HEAVY, 1.8], [MAN, 0.6], ...GRADUAL],
    asks: { 'inner-ankle': 93, 'arch-dropped': 62 },
  }),
  'plantar-heel': matcher({
    places: { heel: 68, foot: 16, achilles: 3, ankle: 1 },
    see: 'doctor',
    courseWeeks: 52,
    clues: [[worseWith('first-steps'), 5], [worstIn('morning'), 2], [worseWith('standing', 'walking'), 1.7], [worseWith('running'), 1.3], [feelsLike('stabbing', 'sharp'), 1.6], [STANDS, 1.5], [easesWith('movement'), 1.4], [ages(40, 60), 1.3], [HEAVY, 1.5], ...GRADUAL],
    asks: { 'under-heel': 93, 'first-steps-worst': 88, 'stiff-after-rest': 45 },
  }),
  forefoot: matcher({
    places: { foot: 29, heel: 2 },
    see: 'doctor',
    courseWeeks: 13,
    clues: [[feelsLike('burning', 'tingling', 'shooting'), 3.5], [worseWith('shoes'), 2.5], [easesWith('shoes-off'), 2.5], [worseWith('walking', 'standing', 'running'), 1.8], [feelsLike('sharp', 'stabbing'), 1.3], [MAN, 0.6], [all(BOTH_SIDES, TINGLES), 0.15], [worstIn('night'), 0.4], [HURT, 0.35]],
    asks: { 'ball-of-foot': 94, tingles: 50 },
  }),
  'big-toe': matcher({
    places: { foot: 19 },
    see: 'doctor',
    clues: [[feelsLike('stiff'), 4], ['lump', 5], [any('swollen', 'hot-or-red'), 1.8], [worseWith('shoes'), 2.5], [easesWith('shoes-off'), 1.6], [worseWith('walking', 'running'), 1.7], [feelsLike('dull', 'throbbing'), 1.4], [ages(50), 1.5], [under(35), 0.4], [weeks(52), 2], [weeks(0, 3), 0.3], ...GRADUAL],
    asks: { 'big-toe-joint': 96, 'stiff-after-rest': 45, 'ball-of-foot': 15 },
  }),
};
