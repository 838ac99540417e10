import moment from 'moment';

import type { Stamp } from '@/types/time';

/** "Today, 14:05" or "3 Jan 2027, 09:30", in local time. */
export const dayAndTime = (time: string) =>
  moment(time).calendar({
    sameDay: '[Today], HH:mm',
    lastDay: '[Yesterday], HH:mm',
    ...Object.fromEntries(
      ['nextDay', 'nextWeek', 'lastWeek', 'sameElse'].map((span) => [
        span,
        'D MMM YYYY, HH:mm',
      ])
    ),
  });

const DAY_MS = 86_400_000;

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
