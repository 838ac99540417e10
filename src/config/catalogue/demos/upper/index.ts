import type { Demo } from '@/types/demo';

import { ARM_NERVE_DEMOS } from './armNerves';
import { ELBOW_DEMOS } from './elbow';
import { HAND_DEMOS } from './hand';
import { JAW_DEMOS } from './jaw';
import { NECK_DEMOS } from './neck';
import { SHOULDER_DEMOS } from './shoulder';
import { SHOULDER_BLADE_DEMOS } from './shoulderBlade';
import { WRIST_DEMOS } from './wrist';

export const UPPER_DEMOS: Record<string, Demo> = {
  ...NECK_DEMOS,
  ...JAW_DEMOS,
  ...SHOULDER_BLADE_DEMOS,
  ...SHOULDER_DEMOS,
  ...ELBOW_DEMOS,
  ...WRIST_DEMOS,
  ...HAND_DEMOS,
  ...ARM_NERVE_DEMOS,
};
