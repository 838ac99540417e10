import type { PatternId } from '@/types/pattern';
import type { PatternWords } from '@/types/patternWords';

import { WHOLE_BODY_WORDS } from './anywhere';
import { ARM_WORDS } from './arm';
import { BACK_WORDS } from './back';
import { FOOT_WORDS } from './foot';
import { HAND_WORDS } from './hand';
import { HEAD_AND_NECK_WORDS } from './head';
import { HIP_WORDS } from './hip';
import { KNEE_WORDS } from './knee';

/** Large, so only code that is loaded with `import()` may import it. */
export const PATTERN_WORDS: Record<PatternId, PatternWords> = {
  ...HEAD_AND_NECK_WORDS,
  ...ARM_WORDS,
  ...HAND_WORDS,
  ...BACK_WORDS,
  ...HIP_WORDS,
  ...KNEE_WORDS,
  ...FOOT_WORDS,
  ...WHOLE_BODY_WORDS,
};
