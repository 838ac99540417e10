import { MAX_WEEKS, type Pain } from '@/types/pain';
import type { Stamp } from '@/types/time';
import { clamp } from '@/utils/collections';
import { addDays, daysBetween } from '@/utils/dates';
import { countOf } from '@/utils/text';

type Duration = Pick<Pain, 'durationWeeks' | 'durationDays'>;

const WEEKS_IN_MONTH = 52 / 12;

/** The date on which a pain began. */
export const onsetOf = (
  { durationWeeks, durationDays = 0, durationOn }: Duration & Pick<Pain, 'durationOn'>,
  now: Stamp
) => addDays(durationOn ?? now, -(durationWeeks * 7 + durationDays));

export function durationSince(onset: string, now: Stamp) {
  const days = clamp(daysBetween(onset, now), 0, MAX_WEEKS * 7);
  return {
    durationWeeks: Math.floor(days / 7),
    durationDays: days % 7,
    durationOn: addDays(onset, days),
  };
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
