import type { Demo } from '@/types/demo';

/** A starting position, spread into a demo: `{ ...STANDING, poses: [...] }`. */
type Base = Omit<Demo, 'poses' | 'set'>;

const ARMS_DOWN = { shoulderOut: 7, elbow: 6 };
const ARMS_ON_FLOOR = { shoulder: -6, shoulderOut: 12, forearm: -85 };

export const STANDING: Base = {
  base: { ...ARMS_DOWN, hipOut: 2 },
  rest: ['feet'],
  view: 'side',
};

/** Both hands on the back of a chair. */
export const STANDING_AT_CHAIR: Base = {
  ...STANDING,
  base: { ...STANDING.base, shoulder: 20, elbow: 40, hand: 'chairBack' },
  chair: 'front',
};

/** Both palms on the wall at shoulder height. */
export const FACING_WALL: Base = {
  ...STANDING,
  base: { hipOut: 2, shoulder: 70, elbow: 30, hand: 'wall' },
  wall: 'front',
};

/** Hands on the thighs. To move an arm by its angles, free it: `handR: 'free'`. */
export const SEATED: Base = {
  base: { ...ARMS_DOWN, hip: 90, knee: 90, hipOut: 4, hand: 'thigh' },
  rest: ['seat'],
  chair: 'under',
  view: 'side',
};

/** Seated with the arms hanging, ready to move. */
export const SEATED_ARMS_FREE: Base = {
  ...SEATED,
  base: { ...SEATED.base, hand: 'free' },
};

/** The right forearm held out level, thumb up, in close-up. */
export const HAND: Base = {
  ...SEATED,
  base: { ...SEATED.base, handR: 'free', shoulderOutR: 0, elbowR: 90 },
  zoom: 'hand',
};

/** The right hand upright with its palm to the viewer, in close-up. */
export const HAND_UP: Base = {
  ...HAND,
  base: { ...HAND.base, shoulderR: 90, forearmR: -90 },
  view: [70, 0],
};

export const ON_BACK: Base = {
  base: { ...ARMS_ON_FLOOR, pitch: -90, hip: -3, hipOut: 2, ankle: -15 },
  rest: ['hips'],
  view: 'side',
};

/** Knees bent and feet flat. To lift a leg, free it: `footR: 'free'`. */
export const ON_BACK_KNEES_BENT: Base = {
  ...ON_BACK,
  base: { ...ON_BACK.base, hip: 52, knee: 110, ankle: 0, foot: 'floor' },
};

/** Rests on the shoulders and feet, so `hip: 0, knee: 100` lifts into a bridge. */
export const BRIDGE: Base = {
  ...ON_BACK_KNEES_BENT,
  base: { ...ON_BACK_KNEES_BENT.base, shoulder: -40 },
  rest: ['shoulders', 'feet'],
  keep: ['foot'],
};

/** Arms by the sides. */
export const ON_FRONT: Base = {
  base: { pitch: 90, hip: 3, hipOut: 2, ankle: -60, shoulder: 6, shoulderOut: 10 },
  rest: ['hips'],
  view: 'side',
};

/** On the left side, facing the viewer, head on the lower arm. The right limbs are on top. */
export const ON_SIDE: Base = {
  base: {
    pitch: 90,
    roll: 90,
    hipOutL: 2,
    hipOutR: -8,
    shoulderL: 165,
    elbowL: 20,
    handR: 'hip',
  },
  rest: ['hips', 'shoulders'],
  view: [0, 15],
};

/** To lift a hand, free it: `handR: 'free'`. */
export const ALL_FOURS: Base = {
  base: { pitch: 80, hip: 80, knee: 92, ankle: -60, shoulder: 82, hand: 'floor' },
  rest: ['knees'],
  keep: ['hand'],
  view: 'side',
};

export const KNEELING: Base = {
  base: { ...ARMS_DOWN, knee: 92, ankle: -60 },
  rest: ['knees'],
  view: 'side',
};

/** On the right knee, with the left foot in front. */
export const HALF_KNEELING: Base = {
  base: { kneeR: 92, ankleR: -60, hipL: 88, kneeL: 88, footL: 'floor', hand: 'hip' },
  rest: ['kneeR'],
  keep: ['footL'],
  view: 'side',
};
