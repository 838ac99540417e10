import { ACTIVITY_RULES } from './activity';
import { ARM_RULES } from './arm';
import { BACK_RULES } from './back';
import { FIRST_AID_RULES, OUTLOOK_RULES } from './course';
import { DAY_RULES } from './day';
import { FEELING_RULES } from './feelings';
import { FOOT_RULES } from './foot';
import { HABIT_RULES } from './habits';
import { LEG_RULES } from './leg';
import { UPPER_BODY_RULES } from './upperBody';

/** In the order of their cards: the first few lead, and the rest fold away. */
export const HOME_TOPICS = {
  'At home: first aid': FIRST_AID_RULES,
  'At home: by place': [
    ...BACK_RULES,
    ...UPPER_BODY_RULES,
    ...ARM_RULES,
    ...LEG_RULES,
    ...FOOT_RULES,
  ],
  'At home: daily life': [...DAY_RULES, ...HABIT_RULES, ...ACTIVITY_RULES],
  'At home: by feeling': FEELING_RULES,
  'At home: outlook': OUTLOOK_RULES,
};
