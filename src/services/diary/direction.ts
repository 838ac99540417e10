import type { TrackedPain } from '@/types/painFact';
import { groupBy, mean } from '@/utils/collections';
import { countOf } from '@/utils/text';

import { courseOf, jumpIn, type Direction } from '../progress/course';

const DAYS_LOOKED_AT = 28;

export const agoWords = (days: number) =>
  ['today', 'yesterday'][days] ?? `${days} days ago`;

const spanWords = (days: number) =>
  days < 14 ? countOf(days, 'day') : countOf(Math.round(days / 7), 'week');

function moved(by: number, days: number) {
  const direction: Direction = by < 0 ? 'Better' : 'Worse';
  return {
    direction,
    change: `${by < 0 ? 'Down' : 'Up'} ${Math.abs(by)}`,
    over: ['today', 'since yesterday'][days] ?? `in ${spanWords(days)}`,
  };
}

/** Where a pain is heading: "Down 3", "in 4 weeks". A jump in the newest score comes first. */
export function directionOf({ scores }: Pick<TrackedPain, 'scores'>) {
  const [before, newest] = scores.slice(-2);
  if (!before || !newest) {
    return undefined;
  }
  if (jumpIn(scores.map(({ painNow }) => painNow))) {
    return moved(newest.painNow - before.painNow, before.daysAgo);
  }
  const recent = scores.filter(
    (one) => one.daysAgo <= Math.max(DAYS_LOOKED_AT, before.daysAgo)
  );
  const days = groupBy(recent, ({ daysAgo }) => daysAgo);
  const course = courseOf(days.map((day) => mean(day.map(({ painNow }) => painNow))));
  const since = recent[0]?.daysAgo ?? 0;
  if (course?.direction === 'Steady') {
    const span = since - newest.daysAgo + 1;
    return {
      direction: course.direction,
      change: course.swings ? 'Up and down' : 'Steady',
      over: `for ${spanWords(span)}`,
    };
  }
  return course && moved(course.after - course.before, since);
}
