import moment from 'moment';

import type { Stamp } from '@/types/time';

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

export const daysSince = (time: string, now: Date) =>
  (now.getTime() - Date.parse(time)) / DAY_MS;

export const stampOf = (time: Date): Stamp => moment(time).toISOString(true);

/** The local date on which it was lived: "2027-01-09". */
export const dayOf = (stamp: Stamp) => stamp.slice(0, 10);

/** Calendar days from one date or stamp to another. */
export const daysBetween = (from: string, to: string) =>
  (Date.parse(dayOf(to)) - Date.parse(dayOf(from))) / DAY_MS;

/** Dated after today by a wrong clock. Flying west puts the date ahead, but not the instant. */
export const isAhead = (stamp: Stamp, now: Stamp) =>
  dayOf(stamp) > dayOf(now) && Date.parse(stamp) > Date.parse(now);

export const addDays = (day: string, days: number) =>
  dayOf(new Date(Date.parse(dayOf(day)) + days * DAY_MS).toISOString());

/** Milliseconds from `b` to `a`, so it sorts the oldest first. */
export const compareStamps = (a: Stamp, b: Stamp) => Date.parse(a) - Date.parse(b);

/** "3 Jan 2027". */
export const dateWords = (stamp: Stamp) => moment(dayOf(stamp)).format('D MMM YYYY');

/** "Today, 14:05" or "3 Jan 2027, 09:30", as the person lived it. */
export function dayAndTime(stamp: Stamp, today: string) {
  const day = ['Today', 'Yesterday'][daysBetween(stamp, today)] ?? dateWords(stamp);
  return `${day}, ${stamp.slice(11, 16)}`;
}

/** In milliseconds. */
export const untilTomorrow = () => moment().endOf('day').diff(moment()) + 1000;
