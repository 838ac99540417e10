import type { Rule } from '@/types/healthRule';

import { BELLY_RULES } from './belly';
import { GENERAL_RULES } from './general';
import { HEAD_RULES } from './head';
import { HEART_RULES } from './heart';
import { HOME_TOPICS } from './home';
import { INJURY_RULES } from './injuries';
import { JOINT_RULES } from './joints';
import { MEDICINE_RULES } from './medicines';
import { MIND_RULES } from './mind';
import { PHYSIOTHERAPY_RULES } from './physiotherapy';
import { SPINE_RULES } from './spine';
import { VISIT_RULES } from './visits';

/** Among rules of one urgency, the earlier leads a shared card. So general rules come late. */
export const RULE_TOPICS: Record<string, Rule[]> = {
  'Heart, lungs and circulation': HEART_RULES,
  'Head and jaw': HEAD_RULES,
  'Spine and nerves': SPINE_RULES,
  'Belly, kidneys and pregnancy': BELLY_RULES,
  'Joints and skin': JOINT_RULES,
  Injuries: INJURY_RULES,
  'Unwell, and the six red flags': GENERAL_RULES,
  'Doctor, pharmacist and dentist': VISIT_RULES,
  Physiotherapy: PHYSIOTHERAPY_RULES,
  Mind: MIND_RULES,
  Painkillers: MEDICINE_RULES,
  ...HOME_TOPICS,
};

export const RULES = Object.values(RULE_TOPICS).flat();
