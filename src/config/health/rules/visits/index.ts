import { CAUSE_RULES } from './causes';
import { COURSE_RULES } from './course';
import { HISTORY_RULES } from './history';
import { INFLAMMATION_RULES } from './inflammation';
import { MOOD_RULES } from './mood';

export const VISIT_RULES = [
  ...COURSE_RULES,
  ...INFLAMMATION_RULES,
  ...CAUSE_RULES,
  ...HISTORY_RULES,
  ...MOOD_RULES,
];
