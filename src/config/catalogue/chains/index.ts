import type { ChainRule } from '@/types/chain';

import { CAUSE_RULES } from './causeRules';
import { PLACE_RULES } from './placeRules';

export { CHAINS } from './chains';
export const CHAIN_RULES: ChainRule[] = [...PLACE_RULES, ...CAUSE_RULES];
