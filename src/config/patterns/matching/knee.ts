import { all, answerIs, any, at, worseWith } from '@/config/health/rules/conditions';

import { ages, easesWith, feelsLike, under, worstIn } from '../conditions';
import {
  BOTH_SIDES,
  GRADUAL,
  HEAVY,
  matcher,
  NOT_NERVE,
  OVERDONE,
  SHALLOW,
  SPORTY,
  SPRAIN,
  SUDDEN,
  TRAINING,
  WEAR,
} from './shared';

// prettier-ignore
export const KNEE_MATCHERS = {
  'knee-arthritis': matcher({
    places: { 'knee-inner': 36, 'knee-front': 26, 'knee-outer': 20, 'knee-back': 7 },
    clues: [...WEAR, [any(feelsLike('stiff'), 'morning-stiffness'), 1.8], [feelsLike('dull'), 1.4], [worseWith('walking', 'standing'), 1.8], [worseWith('stairs', 'getting-up'), 1.7], [BOTH_SIDES, 1.6], [worstIn('morning', 'evening'), 1.4], [HEAVY, 1.8], [SPORTY, 0.6], ['knee-replaced', 0.5]],
    asks: { 'stiff-after-rest': 82, 'around-kneecap': 35, 'aches-when-bent': 35, 'knee-catches': 20, 'lump-behind-knee': 8 },
  }),
  'kneecap-pain': matcher({
    places: { 'knee-front': 40, 'knee-inner': 9, 'knee-outer': 8, 'knee-back': 1 },
    courseWeeks: 26,
    clues: [[worseWith('sitting'), 3], [worseWith('stairs'), 2], [worseWith('kneeling'), 1.6], [worseWith('running', 'sport', 'jumping'), 1.6], [feelsLike('dull'), 1.5], [BOTH_SIDES, 1.5], [ages(18, 40), 1.4], [ages(50), 0.5], [ages(60), 0.4], [OVERDONE, 1.7], ['swollen', 0.35], ...GRADUAL],
    asks: { 'around-kneecap': 90, 'aches-when-bent': 70, 'below-kneecap': 10, 'part-way-into-run': 35 },
  }),
  'patellar-tendon': matcher({
    places: { 'knee-front': 12 },
    courseWeeks: 26,
    clues: [[worseWith('jumping'), 6], [worseWith('sport'), 2], [worseWith('running'), 1.7], [worseWith('kneeling', 'stairs'), 1.5], [feelsLike('sharp', 'stabbing'), 1.6], [feelsLike('tender'), 2], [SHALLOW, 2], [ages(18, 35), 1.4], [answerIs('sex', 'female'), 0.6], ...TRAINING],
    asks: { 'below-kneecap': 94, 'around-kneecap': 14, 'aches-when-bent': 35 },
  }),
  'it-band': matcher({
    places: { 'knee-outer': 28, 'knee-front': 1 },
    courseWeeks: 12,
    clues: [[worseWith('running'), 4], [worseWith('stairs', 'sport'), 1.6], [feelsLike('sharp', 'burning', 'stabbing'), 1.6], [SHALLOW, 1.5], [any('swollen', 'locks-or-gives-way'), 0.3], ...TRAINING],
    asks: { 'part-way-into-run': 90 },
  }),
  meniscus: matcher({
    places: { 'knee-inner': 25, 'knee-outer': 20, 'knee-back': 10, 'knee-front': 5 },
    courseWeeks: 13,
    clues: [['locks-or-gives-way', 4.5], [worseWith('twisting'), 3], [worseWith('kneeling'), 2], [SUDDEN, 3], ['swollen', 2], [feelsLike('sharp', 'stabbing'), 1.6], [BOTH_SIDES, 0.15], NOT_NERVE],
    asks: { 'knee-catches': 76, 'one-moment': 65, 'forced-sideways': 12, 'stiff-after-rest': 25 },
  }),
  'knee-sprain': matcher({
    places: { 'knee-inner': 17, 'knee-outer': 10, 'knee-front': 3, 'knee-back': 2 },
    courseWeeks: 6,
    clues: [...SPRAIN, [worseWith('twisting', 'sport'), 2], [feelsLike('sharp', 'tender', 'pulling'), 1.6], [SHALLOW, 1.5], [easesWith('cold'), 1.4], ['locks-or-gives-way', 1.5], [BOTH_SIDES, 0.1]],
    asks: { 'forced-sideways': 82, 'one-moment': 96, 'knee-catches': 14 },
  }),
  'bakers-cyst': matcher({
    places: { 'knee-back': 40, calf: 2 },
    see: 'doctor',
    clues: [[any('lump', all(at('knee-back', 'calf'), 'swollen')), 6], [feelsLike('pulling', 'stiff', 'dull'), 1.8], [worseWith('kneeling', 'walking', 'standing'), 1.7], [ages(40), 1.6], [under(30), 0.4], [BOTH_SIDES, 0.4], ...GRADUAL],
    asks: { 'lump-behind-knee': 90, 'stiff-after-rest': 45 },
  }),
};
