import type { Demo } from '@/types/demo';

import { ANKLE_DEMOS } from './ankle';
import { BALANCE_DEMOS } from './balance';
import { CALF_DEMOS } from './calf';
import { FOOT_DEMOS } from './foot';
import { GROIN_DEMOS } from './groin';
import { HIP_DEMOS } from './hip';
import { KNEE_DEMOS } from './knee';
import { NERVE_DEMOS } from './nerves';
import { SQUAT_DEMOS } from './squats';
import { THIGH_DEMOS } from './thigh';

export const LEG_DEMOS: Record<string, Demo> = {
  ...HIP_DEMOS,
  ...GROIN_DEMOS,
  ...THIGH_DEMOS,
  ...KNEE_DEMOS,
  ...SQUAT_DEMOS,
  ...NERVE_DEMOS,
  ...ANKLE_DEMOS,
  ...CALF_DEMOS,
  ...FOOT_DEMOS,
  ...BALANCE_DEMOS,
};
