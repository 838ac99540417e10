import { DEPTH_WORDS } from '@/config/painWords';
import type { PlaceMatch } from '@/types/search';
import { capitalise } from '@/utils/text';

import { durationPhrase } from '../duration';
import { painDetails } from '../words';

/** What was read besides the place, for the person to check. */
export function matchSummary(match: PlaceMatch) {
  const { painType, depth, intensity, durationWeeks, durationDays } = match;
  const basics = [
    painType,
    depth && DEPTH_WORDS[depth].short,
    intensity !== undefined && `${intensity} of 10`,
    durationWeeks !== undefined && durationPhrase({ durationWeeks, durationDays }),
  ];
  const lines = [
    capitalise(basics.filter(Boolean).join(', ')),
    ...painDetails(match).map(({ label, value }) => `${label}: ${value}`),
  ];
  return lines.filter(Boolean).join('\n') || undefined;
}
