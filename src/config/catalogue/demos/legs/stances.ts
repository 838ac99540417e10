import type { Demo, Pose } from '@/types/demo';

import {
  FACING_WALL,
  ON_BACK_KNEES_BENT,
  ON_FRONT,
  ON_SIDE,
  SEATED,
  STANDING,
} from '../base';

type Stance = Omit<Demo, 'poses' | 'set'>;

const adjusted = (stance: Stance, pose: Pose, rest: Partial<Stance> = {}): Stance => ({
  ...stance,
  ...rest,
  base: { ...stance.base, ...pose },
});

/** Nearly from the front, turned enough to show that the knees are bent. */
export const FRONT_ANGLE: Demo['view'] = [68, 14];

export const HOLDING_SEAT = adjusted(SEATED, { hand: 'seat', shoulderOut: 10 });

export const SEAT_EDGE = adjusted(HOLDING_SEAT, {}, { gap: 12 });

/** On the edge of the seat, with the right leg resting on its heel. */
export const LEG_OUT = adjusted(SEAT_EDGE, { hipR: 61, kneeR: 0, footLooseR: 1 });

/** The right foot just clear of the floor. */
export const FOOT_RAISED = adjusted(HOLDING_SEAT, { hipR: 96, kneeR: 58, footLooseR: 1 });

/** Facing the wall with the weight on the left leg, so that the right is free. */
export const WALL_AHEAD = adjusted(FACING_WALL, {}, { rest: ['footL'], keep: ['hand'] });

/** Facing the wall on both feet, with the hands staying put. */
export const WALL_AHEAD_BOTH_FEET = adjusted(WALL_AHEAD, {}, { rest: ['feet'] });

/** The left hand on a wall at the side, seen from the front. */
export const WALL_BESIDE = adjusted(
  STANDING,
  { handL: 'wall', shoulderOutL: 35, shoulderTurnL: 90, elbowL: 85, handR: 'hip' },
  { wall: 'left', rest: ['footL'], keep: ['handL'], view: 'front' }
);

export const BACK_TO_WALL = adjusted(STANDING, { shoulder: 4 }, { wall: 'behind' });

export const ON_LEFT_LEG = adjusted(STANDING, { hand: 'hip' }, { rest: ['footL'] });

/** Lying on the back, with both hands behind the raised right thigh. */
export const HOLDING_THIGH = adjusted(ON_BACK_KNEES_BENT, {
  footR: 'free',
  hipR: 104,
  kneeR: 100,
  squeeze: -0.8,
  shoulder: 40,
  elbow: 40,
  hand: 'thighBackR',
});

/** Lying on the back, with the left knee bent and the right leg long. */
export const ONE_LEG_LONG = adjusted(ON_BACK_KNEES_BENT, {
  footR: 'free',
  hipR: -3,
  kneeR: 0,
});

export const FOREHEAD_ON_HANDS = adjusted(ON_FRONT, {
  shoulder: 0,
  shoulderOut: 135,
  shoulderTurn: 90,
  elbow: 115,
});

export const SIDE_KNEES_BENT = adjusted(
  ON_SIDE,
  { hip: 45, knee: 90 },
  { view: [-35, 22] }
);

export const ARMS_CROSSED: Pose = {
  shoulder: 20,
  elbow: 120,
  handR: 'shoulderL',
  handL: 'shoulderR',
};
