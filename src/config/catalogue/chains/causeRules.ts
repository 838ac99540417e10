import type { TriggerId } from '@/config/triggers';
import type { CauseRule } from '@/types/chain';
import type { RegionCode } from '@/types/region';

const HEAD: RegionCode[] = ['head-top', 'forehead', 'head-back', 'jaw'];
const NECK: RegionCode[] = ['neck', 'neck-front', 'shoulder-top', 'upper-back'];
const SHOULDER: RegionCode[] = ['shoulder', 'shoulder-blade', 'upper-arm'];
// prettier-ignore
const HAND: RegionCode[] = ['elbow-outer', 'elbow-inner', 'forearm', 'wrist', 'thumb', 'hand'];
const BACK: RegionCode[] = ['mid-back', 'lower-back', 'sacrum', 'tailbone'];
const HIP: RegionCode[] = ['buttock', 'hip', 'groin', 'thigh-front', 'thigh-back'];
const KNEE: RegionCode[] = ['knee-front', 'knee-inner', 'knee-outer', 'knee-back'];
const FOOT: RegionCode[] = ['shin', 'calf', 'ankle', 'achilles', 'heel', 'foot'];
const LEG = [...HIP, ...KNEE, ...FOOT];

// prettier-ignore
const RULES: (Omit<CauseRule, 'kind'> & { triggers?: TriggerId[] })[] = [
  {
    id: 'sitting', title: 'Long spells of sitting',
    advice: 'Get up and move for a minute or two every half hour.',
    regions: [...NECK, ...BACK, ...HIP, 'knee-front'],
    answers: ['work:sitting'], triggers: ['sitting', 'driving'], chainIds: ['deep-core', 'back-diagonal'],
  },
  {
    id: 'head-still', title: 'Holding your head in one position',
    advice: 'Change position often, and bring screens and books up towards your eyes.',
    regions: [...HEAD, ...NECK, 'shoulder-blade'],
    answers: ['work:screen', 'sport:cycling'], triggers: ['screen', 'looking-up'], chainIds: ['deep-core', 'arm-back'],
  },
  {
    id: 'standing', title: 'Long spells of standing',
    advice: 'Shift your weight, take short seated breaks, and wear comfortable shoes.',
    regions: [...BACK, ...LEG],
    answers: ['work:standing'], triggers: ['standing'], chainIds: ['back-line', 'side-line'],
  },
  {
    id: 'lifting', title: 'A lot of lifting and bending',
    advice: 'Keep loads close, split heavy jobs, and build your strength step by step.',
    regions: [...SHOULDER, ...BACK, ...HIP, ...KNEE, 'upper-back'],
    answers: ['work:lifting', 'sport:weights'], triggers: ['lifting', 'bending'], chainIds: ['back-diagonal', 'back-line'],
  },
  {
    id: 'overhead', title: 'Reaching above your head',
    advice: 'Keep what you use most below shoulder height, and break up overhead jobs.',
    regions: [...NECK, ...SHOULDER],
    answers: ['work:overhead'], triggers: ['reaching'], chainIds: ['arm-back', 'spiral'],
  },
  {
    id: 'gripping', title: 'Repeated gripping or hand work',
    advice: 'Loosen your grip, swap hands when you can, and take short breaks.',
    regions: HAND,
    answers: ['work:hands', 'sport:swinging', 'sport:weights'], triggers: ['gripping', 'typing'], chainIds: ['arm-front', 'arm-back'],
  },
  {
    id: 'distance', title: 'More distance than your legs are used to',
    advice: 'Add distance or speed a little at a time, with easy days in between.',
    regions: LEG,
    answers: ['sport:running', 'sport:team'], triggers: ['running', 'walking'], chainIds: ['back-line', 'side-line'],
  },
  {
    id: 'twisting', title: 'Repeated twisting',
    advice: 'Warm up first, and practise gentle turns to both sides.',
    regions: [...SHOULDER, ...BACK, 'ribs', 'hip', 'groin'],
    answers: ['sport:swinging', 'sport:team'], triggers: ['twisting'], chainIds: ['spiral', 'front-diagonal'],
  },
  {
    id: 'more', title: 'A sudden rise in activity',
    advice: 'Spread big jobs over several days, and build up over weeks.',
    answers: ['change:more'], triggers: ['sport'],
  },
  {
    id: 'less', title: 'A spell of moving less',
    advice: 'Do a little every day. A short walk counts.',
    answers: ['change:less'],
  },
  {
    id: 'stress', title: 'Stress and tension',
    advice: 'Stress can make real pain stronger. Slow breathing, walks and regular sleep can help.',
    answers: ['change:stress'], triggers: ['stress'], chainIds: ['deep-core'],
  },
  {
    id: 'old-neck', title: 'An old neck injury',
    advice: 'Ask a therapist to check how your neck moves and how strong it is.',
    regions: [...HEAD, ...NECK, ...SHOULDER],
    answers: ['injury:neck'], chainIds: ['deep-core', 'arm-back'],
  },
  {
    id: 'old-arm', title: 'An old shoulder or arm injury',
    advice: 'Ask a therapist to compare the strength and reach of your two arms.',
    regions: [...NECK, ...SHOULDER, ...HAND],
    answers: ['injury:arm'], chainIds: ['arm-back', 'arm-front'],
  },
  {
    id: 'old-trunk', title: 'An old back or belly injury',
    advice: 'Ask a therapist which back and belly exercises suit you now.',
    regions: [...BACK, ...HIP, 'abdomen', 'ribs'],
    answers: ['injury:trunk'], chainIds: ['deep-core', 'back-line'],
  },
  {
    id: 'old-leg', title: 'An old leg injury',
    advice: 'Ask a therapist to compare the strength and balance of your two legs.',
    regions: [...BACK, ...LEG],
    answers: ['injury:leg', 'injury:foot'], chainIds: ['side-line', 'front-line'],
  },
  {
    id: 'front-sleep', title: 'Sleeping with your head turned',
    advice: 'If you wake up stiff, try a thinner pillow or start the night on your side.',
    regions: [...HEAD, ...NECK],
    answers: ['sleep:front'],
  },
  {
    id: 'side-sleep', title: 'Lying on the sore side',
    advice: 'Try your other side, with a pillow under your top arm or between your knees.',
    regions: ['shoulder', 'upper-arm', 'hip', 'buttock'],
    answers: ['sleep:side'], triggers: ['lying'],
  },
  {
    id: 'stiff-neck', title: 'A neck that turns less freely',
    advice: 'Turn your head gently each way a few times a day.',
    regions: [...HEAD, ...NECK, ...SHOULDER],
    answers: ['neck-turn:limited'], triggers: ['turning-head'], chainIds: ['spiral', 'deep-core'],
  },
  {
    id: 'short-reach', title: 'Less reach in your shoulders',
    advice: 'Slide your hands up a wall each day, as far as is comfortable.',
    regions: [...NECK, ...SHOULDER, ...HAND, 'chest'],
    answers: ['arm-lift:limited'], chainIds: ['arm-front', 'arm-back'],
  },
  {
    id: 'tight-legs', title: 'Tightness down the back of your legs',
    advice: 'Keep stretches gentle, and stop if anything tingles.',
    regions: [...BACK, ...LEG],
    answers: ['leg-straighten:limited'], triggers: ['first-steps'], chainIds: ['back-line'],
  },
  {
    id: 'leg-strength', title: 'Legs that could be stronger',
    advice: 'Stand up from a firm chair a few extra times each day, using your hands if you need to.',
    regions: [...BACK, ...LEG],
    answers: ['chair-rise:limited'], triggers: ['getting-up', 'stairs'], chainIds: ['front-line', 'back-diagonal'],
  },
  {
    id: 'balance', title: 'Less steadiness on one leg',
    advice: 'Practise with a hand on a worktop. Tell your doctor if you have had a fall.',
    regions: [...BACK, ...LEG],
    answers: ['one-leg:limited'], triggers: ['uneven-ground'], chainIds: ['side-line', 'spiral'],
  },
];

export const CAUSE_RULES = RULES.map((rule): CauseRule => ({ kind: 'cause', ...rule }));
