import type { Pose } from '@/types/demo';

export const ARMS_CROSSED: Pose = { handR: 'shoulderL', handL: 'shoulderR' };

/** Upright forearms in front of the chest, to rest on a wall. */
export const FOREARMS_UP: Pose = { shoulder: 70, elbow: 108, forearm: -85 };

/** Seconds that a stretch or a squeeze is shown for. */
export const HELD: Pose = { hold: 2.5 };

export const FULL_BREATH: Pose = { hold: 1 };
