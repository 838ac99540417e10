import type { Movement } from '@/types/movement';

import { ANKLE_MOVEMENTS } from './ankle';
import { BALANCE_MOVEMENTS } from './balance';
import { CALF_MOVEMENTS } from './calf';
import { FOOT_MOVEMENTS } from './foot';
import { GROIN_MOVEMENTS } from './groin';
import { HIP_MOVEMENTS } from './hip';
import { KNEE_MOVEMENTS } from './knee';
import { NERVE_MOVEMENTS } from './nerves';
import { SQUAT_MOVEMENTS } from './squats';
import { THIGH_MOVEMENTS } from './thigh';

export const LEG_MOVEMENTS: Movement[] = [
  ...HIP_MOVEMENTS,
  ...GROIN_MOVEMENTS,
  ...THIGH_MOVEMENTS,
  ...KNEE_MOVEMENTS,
  ...SQUAT_MOVEMENTS,
  ...NERVE_MOVEMENTS,
  ...ANKLE_MOVEMENTS,
  ...CALF_MOVEMENTS,
  ...FOOT_MOVEMENTS,
  ...BALANCE_MOVEMENTS,
];
