import { all, any, at, weeks, worseWith } from '@/config/health/rules/conditions';
import { travelsTo } from '@/config/health/rules/terms';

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
  NOTHING_OF_A_NERVE,
  ON_ONE_SIDE,
  OVERDONE,
  SPRAIN,
  TINGLES,
  WEAR,
} from './shared';

// prettier-ignore
export const HAND_MATCHERS = {
  'carpal-tunnel': matcher({
    places: { hand: 24, wrist: 18, thumb: 7, forearm: 5 },
    see: 'doctor',
    courseWeeks: 13,
    clues: [[TINGLES, 7], [NOTHING_OF_A_NERVE, 0.35], [feelsLike('burning'), 1.6], [worstIn('night'), 3], [easesWith('shaking'), 6], [easesWith('movement'), 1.5], [worseWith('gripping', 'typing', 'driving'), 1.6], [all(at('wrist', 'forearm'), travelsTo('hand', 'hand', 'thumb')), 1.8], ['pregnant', 3], ['diabetes', 1.5], ['numbness', 2.5], [BOTH_SIDES, 1.4], [HEAVY, 1.4], [HURT, 0.4]],
    asks: { 'thumb-side-fingers': 92, 'shaking-helps': 75, tingles: 96, 'fades-on-days-off': 30 },
  }),
  'de-quervain': matcher({
    places: { wrist: 21, thumb: 26, forearm: 3, hand: 1 },
    see: 'doctor',
    courseWeeks: 26,
    clues: [[worseWith('lifting'), 2.4], [worseWith('gripping', 'pinching', 'twisting'), 2.2], [saying('it spans your wrist and thumb', any(all(at('wrist'), alsoAt('thumb')), all(at('thumb'), alsoAt('wrist', 'forearm')))), 3.5], [any('recent-birth', 'pregnant'), 3], [feelsLike('sharp', 'stabbing', 'tender'), 1.5], [ages(28, 50), 1.4], ['swollen', 1.4], [OVERDONE, 1.5], [MAN, 0.5], [weeks(52), 0.5], ...GRADUAL],
    asks: { 'thumb-side-wrist': 94, 'thumb-base': 35, 'fades-on-days-off': 30 },
  }),
  'thumb-arthritis': matcher({
    places: { thumb: 34, wrist: 3, hand: 3 },
    clues: [[worseWith('pinching'), 2.5], [worseWith('gripping', 'twisting'), 2.2], [feelsLike('dull'), 1.4], [MAN, 0.6], ...WEAR],
    asks: { 'thumb-base': 93, 'thumb-side-wrist': 30, 'knobbly-fingers': 28, 'stiff-after-rest': 55 },
  }),
  'hand-arthritis': matcher({
    places: { hand: 24, thumb: 5, wrist: 1 },
    see: 'doctor',
    clues: [[feelsLike('stiff', 'dull'), 2], [BOTH_SIDES, 2.2], [ON_ONE_SIDE, 0.65], [worseWith('gripping', 'pinching'), 1.6], [worseWith('cold'), 2], [any('lump', 'swollen'), 2], [easesWith('heat'), 1.5], [worstIn('morning'), 1.4], ...WEAR],
    asks: { 'knobbly-fingers': 86, 'stiff-after-rest': 80, 'thumb-base': 40 },
  }),
  'trigger-finger': matcher({
    places: { hand: 15, thumb: 12 },
    see: 'doctor',
    courseWeeks: 35,
    clues: [['locks-or-gives-way', 16], [worstIn('morning'), 2.5], [feelsLike('stiff'), 1.8], [feelsLike('tender', 'sharp'), 1.5], [worseWith('gripping'), 2], ['diabetes', 2.5], ['lump', 2.5], [BOTH_SIDES, 0.35], [under(40), 0.5], [weeks(104), 0.5], ...GRADUAL],
    asks: { 'finger-catches': 95, 'stiff-after-rest': 50 },
  }),
  'wrist-sprain': matcher({
    places: { wrist: 22, thumb: 3, hand: 2, forearm: 1 },
    see: 'doctor',
    courseWeeks: 6,
    clues: [...SPRAIN, [worseWith('leaning'), 2], [worseWith('gripping', 'lifting', 'twisting', 'sport'), 1.7], [feelsLike('sharp', 'tender', 'throbbing'), 1.4], [easesWith('cold'), 1.5]],
    asks: { 'one-moment': 95, 'thumb-side-wrist': 15 },
  }),
};
