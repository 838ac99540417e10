import type { Demo } from '@/types/demo';

import { LEG_DEMOS } from './legs';
import { TRUNK_DEMOS } from './trunk';
import { UPPER_DEMOS } from './upper';

/** Every demonstration, by `videoId`. */
export const DEMOS: Record<string, Demo> = {
  ...UPPER_DEMOS,
  ...TRUNK_DEMOS,
  ...LEG_DEMOS,
};
