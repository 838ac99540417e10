import type { Movement } from '@/types/movement';

import { ARM_NERVE_MOVEMENTS } from './armNerves';
import { ELBOW_MOVEMENTS } from './elbow';
import { HAND_MOVEMENTS } from './hand';
import { JAW_MOVEMENTS } from './jaw';
import { NECK_MOVEMENTS } from './neck';
import { SHOULDER_MOVEMENTS } from './shoulder';
import { SHOULDER_BLADE_MOVEMENTS } from './shoulderBlade';
import { WRIST_MOVEMENTS } from './wrist';

export const UPPER_MOVEMENTS: Movement[] = [
  ...NECK_MOVEMENTS,
  ...JAW_MOVEMENTS,
  ...SHOULDER_BLADE_MOVEMENTS,
  ...SHOULDER_MOVEMENTS,
  ...ELBOW_MOVEMENTS,
  ...WRIST_MOVEMENTS,
  ...HAND_MOVEMENTS,
  ...ARM_NERVE_MOVEMENTS,
];
