import moment from 'moment';

import {
  REGENERATIONS_A_DAY,
  type Regenerations,
  type StreakDay,
} from '@/types/programme';
import { daysBetween } from '@/utils/dates';

export const localDate = (now: Date) => moment(now).format('YYYY-MM-DD');

type LocalDay = Omit<StreakDay, 'streak'>;

export const localDay = (now: Date): LocalDay => ({
  date: localDate(now),
  utcOffset: moment(now).utcOffset(),
});

const HALF_A_DAY = 12 * 60;

/** Flying over the date line towards Asia skips a date that the person never had. */
const reaches = (day: StreakDay, today: LocalDay) =>
  daysBetween(day.date, today.date) <=
  (today.utcOffset - day.utcOffset >= HALF_A_DAY ? 2 : 1);

const longest = (days: StreakDay[]) => Math.max(0, ...days.map(({ streak }) => streak));

/** Today counts against a streak only once it is over. Later dates come from travel. */
export const streakOn = (days: readonly StreakDay[], today: LocalDay) =>
  longest(days.filter((day) => reaches(day, today)));

export function streakDayFor(days: readonly StreakDay[], today: LocalDay): StreakDay {
  const before = days.filter((day) => day.date < today.date && reaches(day, today));
  const known = days.filter(({ date }) => date === today.date);
  return { ...today, streak: Math.max(longest(before) + 1, longest(known)) };
}

/** Setting the clock back a little does not start the count again. Mending one that ran far ahead does. */
export const regenerationsOn = (
  used: Regenerations | null,
  today: string
): Regenerations =>
  used &&
  used.count > 0 &&
  used.date >= today &&
  moment(used.date).diff(today, 'days') <= 7
    ? used
    : { date: today, count: 0 };

export const regenerationsLeft = (used: Regenerations | null, today: string) =>
  Math.max(0, REGENERATIONS_A_DAY - regenerationsOn(used, today).count);
