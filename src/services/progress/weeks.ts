import moment from 'moment';

import { daysBetween } from '@/utils/dates';

const WEEKS_SHOWN = 6;

// Calendar dates are read as UTC, where no day has 23 or 25 hours.
const mondayBefore = (today: string, weeksAgo: number) =>
  moment.utc(today).startOf('isoWeek').subtract(weeksAgo, 'weeks');

export const firstWeekShown = (today: string) =>
  mondayBefore(today, WEEKS_SHOWN - 1).format('YYYY-MM-DD');

export interface Week {
  label: string;
  sessions: number;
}

/** Monday to Sunday, newest first, back to the oldest week shown that has a session. */
export function sessionsPerWeek(
  days: readonly { date: string; sessions: number }[],
  today: string
): Week[] {
  const first = firstWeekShown(today);
  const counts = [0];
  for (const { date, sessions } of days.filter((day) => day.date >= first)) {
    // Travel can leave a date in next week, and that session still counts.
    const weeksAgo = Math.max(
      0,
      WEEKS_SHOWN - 1 - Math.floor(daysBetween(first, date) / 7)
    );
    counts[weeksAgo] = (counts[weeksAgo] ?? 0) + sessions;
  }
  return Array.from(counts, (sessions = 0, weeksAgo) => ({
    label:
      ['This week', 'Last week'][weeksAgo] ??
      mondayBefore(today, weeksAgo).format('[Week of] D MMM'),
    sessions,
  }));
}
