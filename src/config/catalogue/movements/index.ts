import type { Movement } from '@/types/movement';

import { LEG_MOVEMENTS } from './legs';
import { TRUNK_MOVEMENTS } from './trunk';
import { UPPER_MOVEMENTS } from './upper';

export const MOVEMENTS: Movement[] = [
  ...UPPER_MOVEMENTS,
  ...TRUNK_MOVEMENTS,
  ...LEG_MOVEMENTS,
];
