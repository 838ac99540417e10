import type { Rule } from '@/types/healthRule';

import { HOME_TOPICS } from './home';
import { MEDICINE_RULES } from './medicines';
import { MIND_RULES } from './mind';
import { PHYSIOTHERAPY_RULES } from './physiotherapy';
import { VISIT_RULES } from './visits';
import { WARNING_TOPICS } from './warnings';

/** Among rules of one urgency, the earlier leads a shared card. So general rules come late. */
export const RULE_TOPICS: Record<string, Rule[]> = {
  ...WARNING_TOPICS,
  'Doctor, pharmacist and dentist': VISIT_RULES,
  Physiotherapy: PHYSIOTHERAPY_RULES,
  Mind: MIND_RULES,
  Painkillers: MEDICINE_RULES,
  ...HOME_TOPICS,
};

export const RULES = Object.values(RULE_TOPICS).flat();
