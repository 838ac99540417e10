import type { PainFeedback } from '@/types/health';
import type { Condition, Evidence } from '@/types/healthRule';
import { CLEAR_CHANGE } from '@/types/pain';
import { groupBy, mean } from '@/utils/collections';

import { any } from './conditions';

/** No rule looks further back than this. */
const TREND_DAYS = 56;

const meanScore = (scores: PainFeedback[]) => mean(scores.map(({ painNow }) => painNow));

/** One mean for each day, oldest first: ten scores on one bad day are one day. */
const daily = (scores: readonly PainFeedback[] = []): PainFeedback[] =>
  groupBy(
    scores.filter(({ daysAgo }) => daysAgo <= TREND_DAYS),
    ({ daysAgo }) => Math.floor(daysAgo)
  )
    .map((day) => ({ daysAgo: Math.floor(day[0].daysAgo), painNow: meanScore(day) }))
    .sort((a, b) => b.daysAgo - a.daysAgo);

/** Tried on the pain's own scores, and then on the scores after exercise. */
const inScores = (
  text: string,
  read: (days: PainFeedback[]) => Evidence | false
): Condition => ({
  text,
  test: ({ feedback }, pain) => {
    const own = read(daily(pain?.scores));
    const found = own ? { ...own, pain } : read(daily(feedback));
    return found
      ? [{ ...found, said: `${own ? 'it' : 'your pain'} ${found.said}` }]
      : null;
  },
});

interface Trend {
  from: number;
  to: number;
  dayBefore: number;
  /** Days from the first score to the last. */
  span: number;
}

/** The first and last few days are averaged, so that one bad day is no trend. */
const trend = (text: string, holds: (trend: Trend) => boolean) =>
  inScores(text, (days) => {
    const [first, dayBefore, last] = [days[0], ...days.slice(1).slice(-2)];
    if (!first || !dayBefore || !last) {
      return false;
    }
    const few = Math.min(3, Math.floor(days.length / 2));
    const [from, to] = [meanScore(days.slice(0, few)), meanScore(days.slice(-few))];
    const course =
      Math.abs(to - from) < CLEAR_CHANGE
        ? `stayed at about ${Math.round(to)}`
        : `${to > from ? 'risen' : 'fallen'} from ${Math.round(from)} to ${Math.round(
            to
          )}`;
    return (
      holds({
        from,
        to,
        dayBefore: dayBefore.painNow,
        span: first.daysAgo - last.daysAgo,
      }) && {
        said: `has ${course}`,
        rising: to - from >= CLEAR_CHANGE,
      }
    );
  });

export const RISING = trend(
  'scores up 2+ over 1 to 8 weeks, and not on one day alone',
  ({ from, to, dayBefore, span }) =>
    span >= 7 && to - from >= CLEAR_CHANGE && dayBefore > from
);
export const STALLED = trend(
  'scores 3+, and neither down 1 nor up 2, over 4 to 8 weeks',
  ({ from, to, span }) =>
    span >= 28 && to >= 3 && from - to < 1 && to - from < CLEAR_CHANGE
);
export const EASING = trend(
  'scores down 2+ over 1 to 8 weeks',
  ({ from, to, span }) => span >= 7 && from - to >= CLEAR_CHANGE
);

/** Such a pain needs examining, so nothing about it reassures or encourages. */
export const WORSENING = any('getting-worse', RISING);

export const FLARE = inScores(
  'a score in the last 3 days is 2+ above the mean of the 2 weeks before',
  (days) => {
    const earlier = days.filter(({ daysAgo }) => daysAgo <= 17);
    const last = earlier.pop();
    return (
      last !== undefined &&
      last.daysAgo <= 3 &&
      last.painNow - meanScore(earlier) >= CLEAR_CHANGE && {
        said: `has jumped to ${Math.round(last.painNow)} out of 10`,
      }
    );
  }
);
