import moment from 'moment';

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
