import moment from 'moment';

import type { Pain, PainEntry, PainRegion } from '@/types/pain';
import { countOf } from '@/utils/text';

type Duration = Pick<Pain, 'durationWeeks' | 'durationDays'>;

const WEEKS_IN_MONTH = 52 / 12;

/** An entry's pains with their durations grown to `now`. A clock set back takes nothing off. */
export function painsAsOf(entry: PainEntry, now: Date): PainRegion[] {
  // Calendar days, so that entries less than 24 hours apart still add up.
  const since = moment(now)
    .startOf('day')
    .diff(moment(entry.createdAt).startOf('day'), 'days');
  if (since < 1) {
    return entry.entries;
  }
  return entry.entries.map((pain) => {
    const days = pain.durationWeeks * 7 + (pain.durationDays ?? 0) + since;
    return { ...pain, durationWeeks: Math.floor(days / 7), durationDays: days % 7 };
  });
}

/** "since today", "for less than a week", "for about 4 months". */
export function durationPhrase({ durationWeeks: weeks, durationDays }: Duration) {
  if (weeks === 0) {
    return durationDays === 0 ? 'since today' : 'for less than a week';
  }
  if (weeks < 13) {
    return `for about ${countOf(weeks, 'week')}`;
  }
  const months = Math.round(weeks / WEEKS_IN_MONTH);
  return months < 12 || (months > 14 && months < 21)
    ? `for about ${months} months`
    : `for ${weeks < 260 ? 'about' : 'at least'} ${countOf(
        Math.round(weeks / 52),
        'year'
      )}`;
}
