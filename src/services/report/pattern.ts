import { PATTERN_WORDS } from '@/config/patterns/words';
import { isQuiet } from '@/services/health/agreement';
import { leadingPattern } from '@/services/patterns/rank';
import type { PainNow } from '@/types/person';

import type { ReportInput } from './input';
import { labelled } from './parts';

/** Beside something urgent, an everyday name could steer the reader wrong. */
export function patternLine(pain: PainNow, { person, paused }: ReportInput) {
  const id = leadingPattern(pain, person);
  const told = id === pain.told;
  return (
    id &&
    (told || !(paused || isQuiet(pain))) &&
    labelled({
      label: told
        ? 'They say that a clinician called it'
        : 'By the app’s reading, it fits',
      value: PATTERN_WORDS[id].clinical,
    })
  );
}
