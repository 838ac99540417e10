import type { Guide, Guides } from '@/types/guide';
import type { PatternId } from '@/types/pattern';

import { LEG_GUIDES } from './legs';
import { REGION_GUIDES } from './regions';
import { TRIGGER_GUIDES } from './triggers';
import { TRUNK_GUIDES } from './trunk';
import { UPPER_GUIDES } from './upper';

const patterns: Record<PatternId, Guide> = {
  ...UPPER_GUIDES,
  ...TRUNK_GUIDES,
  ...LEG_GUIDES,
};

export const GUIDES: Guides = {
  patterns,
  regions: REGION_GUIDES,
  triggers: TRIGGER_GUIDES,
};
