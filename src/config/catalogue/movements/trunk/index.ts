import type { Movement } from '@/types/movement';

import { BREATHING_MOVEMENTS } from './breathing';
import { BUTTOCK_MOVEMENTS } from './buttock';
import { CHEST_MOVEMENTS } from './chest';
import { CORE_MOVEMENTS } from './core';
import { LOWER_BACK_MOVEMENTS } from './lowerBack';
import { PELVIS_MOVEMENTS } from './pelvis';
import { UPPER_SPINE_MOVEMENTS } from './upperSpine';

export const TRUNK_MOVEMENTS: Movement[] = [
  ...BREATHING_MOVEMENTS,
  ...PELVIS_MOVEMENTS,
  ...UPPER_SPINE_MOVEMENTS,
  ...CHEST_MOVEMENTS,
  ...LOWER_BACK_MOVEMENTS,
  ...CORE_MOVEMENTS,
  ...BUTTOCK_MOVEMENTS,
];
