import type { PatternId } from '@/types/pattern';
import type { Matcher } from '@/types/patternMatch';

import { WHOLE_BODY_MATCHERS } from './anywhere';
import { ARM_MATCHERS } from './arm';
import { BACK_MATCHERS } from './back';
import { FOOT_MATCHERS } from './foot';
import { HAND_MATCHERS } from './hand';
import { HEAD_AND_NECK_MATCHERS } from './head';
import { HIP_MATCHERS } from './hip';
import { KNEE_MATCHERS } from './knee';

/** The numbers are estimates that put patterns in order. They are not measured rates. */
export const MATCHERS: Record<PatternId, Matcher> = {
  ...HEAD_AND_NECK_MATCHERS,
  ...ARM_MATCHERS,
  ...HAND_MATCHERS,
  ...BACK_MATCHERS,
  ...HIP_MATCHERS,
  ...KNEE_MATCHERS,
  ...FOOT_MATCHERS,
  ...WHOLE_BODY_MATCHERS,
};
