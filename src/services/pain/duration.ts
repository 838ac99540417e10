import type { Pain, PainEntry, PainRegion } from '@/types/pain';
import { countOf } from '@/utils/text';

type Duration = Pick<Pain, 'durationWeeks' | 'durationDays'>;

const DAY_MS = 86_400_000;
const WEEKS_IN_MONTH = 52 / 12;

/** An entry's pains with their durations grown to `now`. A clock set back takes nothing off. */
export function painsAsOf(entry: PainEntry, now: Date): PainRegion[] {
  const since = Math.floor((now.getTime() - Date.parse(entry.createdAt)) / DAY_MS);
  if (since < 1) {
    return entry.entries;
  }
  return entry.entries.map(({ durationDays = 0, ...pain }) => {
    const days = pain.durationWeeks * 7 + durationDays + since;
    return {
      ...pain,
      durationWeeks: Math.floor(days / 7),
      ...(days < 7 && { durationDays: days }),
    };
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
