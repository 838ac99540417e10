import type { Demo, Pose } from '@/types/demo';

import { SEATED, SEATED_ARMS_FREE, STANDING } from '../base';

type Start = Omit<Demo, 'poses' | 'set'>;

export const FACE: Start = { ...SEATED, zoom: 'head', view: 'front' };

export const PROFILE: Start = { ...SEATED, zoom: 'head' };

/** Seated and seen from the waist up, with both arms ready to move. */
export const BOTH_ARMS: Start = { ...SEATED_ARMS_FREE, zoom: 'upper' };

/** The left hand stays on its thigh. */
export const RIGHT_ARM: Start = {
  ...SEATED,
  base: { ...SEATED.base, handR: 'free' },
  zoom: 'upper',
};

/** Leaning on the wall, with the heels a little way out. */
export const BACK_TO_WALL: Start = {
  ...STANDING,
  base: { ...STANDING.base, hip: 10, knee: 6 },
  wall: 'behind',
};

export const FIST: Pose = {
  knuckles: 85,
  fingers: 100,
  fingertips: 60,
  thumbLift: 38,
  thumbOut: -10,
  thumbBend: 50,
};

export const LOOSE_FIST: Pose = { ...FIST, knuckles: 65, fingers: 80, fingertips: 45 };
