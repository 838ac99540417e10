import type { Demo } from '@/types/demo';

import { LEG_DEMOS } from './legs';

/** Every demonstration, by `videoId`. */
export const DEMOS: Record<string, Demo> = { ...LEG_DEMOS };
