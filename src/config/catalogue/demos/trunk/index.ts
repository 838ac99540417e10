import type { Demo } from '@/types/demo';

import { BREATHING_DEMOS } from './breathing';
import { BUTTOCK_DEMOS } from './buttock';
import { CHEST_DEMOS } from './chest';
import { CORE_DEMOS } from './core';
import { LOWER_BACK_DEMOS } from './lowerBack';
import { PELVIS_DEMOS } from './pelvis';
import { UPPER_SPINE_DEMOS } from './upperSpine';

export const TRUNK_DEMOS: Record<string, Demo> = {
  ...BREATHING_DEMOS,
  ...BUTTOCK_DEMOS,
  ...CHEST_DEMOS,
  ...CORE_DEMOS,
  ...LOWER_BACK_DEMOS,
  ...PELVIS_DEMOS,
  ...UPPER_SPINE_DEMOS,
};
