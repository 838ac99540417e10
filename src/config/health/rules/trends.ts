import type { PainFeedback } from '@/types/health';
import type { Condition } from '@/types/healthRule';
import { mean, unique } from '@/utils/collections';

import { any } from './conditions';

/** Two points on the 0 to 10 scale is a clear change, and one point the least that matters. */
const CLEAR_CHANGE = 2;

interface Trend {
  from: number;
  to: number;
  /** Days from the first score to the last. */
  span: number;
}

const meanScore = (scores: PainFeedback[]) => mean(scores.map(({ painNow }) => painNow));

/** One mean for each day, oldest first: ten scores on one bad day are one day. */
const daily = (scores: readonly PainFeedback[], days: number): PainFeedback[] =>
  unique(scores.map(({ daysAgo }) => Math.floor(daysAgo)))
    .filter((day) => day <= days)
    .sort((a, b) => b - a)
    .map((day) => ({
      daysAgo: day,
      painNow: meanScore(scores.filter(({ daysAgo }) => Math.floor(daysAgo) === day)),
    }));

/** The first and last few scores are averaged, so that one bad day is no trend. */
function trendOver(feedback: readonly PainFeedback[], days: number): Trend | undefined {
  const scores = daily(feedback, days);
  const first = scores[0];
  const last = scores[scores.length - 1];
  if (!first || !last || scores.length < 3) {
    return undefined;
  }
  const few = Math.min(3, Math.floor(scores.length / 2));
  return {
    from: meanScore(scores.slice(0, few)),
    to: meanScore(scores.slice(-few)),
    span: first.daysAgo - last.daysAgo,
  };
}

const trend = (
  text: string,
  days: number,
  holds: (trend: Trend) => boolean
): Condition => ({
  text,
  test: ({ feedback = [] }) => {
    const found = trendOver(feedback, days);
    if (!found || !holds(found)) {
      return null;
    }
    const [from, to] = [Math.round(found.from), Math.round(found.to)];
    const course =
      from === to
        ? `stayed at about ${to}`
        : `${to > from ? 'risen' : 'fallen'} from ${from} to ${to}`;
    return [{ said: `your pain has ${course}` }];
  },
});

/** No rule looks further back than this. */
const FEEDBACK_DAYS = 56;

export const RISING = trend(
  'scores after exercise up 2+ over 1 to 8 weeks',
  FEEDBACK_DAYS,
  ({ from, to, span }) => span >= 7 && to - from >= CLEAR_CHANGE
);
export const STALLED = trend(
  'scores after exercise 3+, and neither down 1 nor up 2, over 4 to 8 weeks',
  FEEDBACK_DAYS,
  ({ from, to, span }) =>
    span >= 28 && to >= 3 && from - to < 1 && to - from < CLEAR_CHANGE
);
export const EASING = trend(
  'scores after exercise down 2+ over 1 to 8 weeks',
  FEEDBACK_DAYS,
  ({ from, to, span }) => span >= 7 && from - to >= CLEAR_CHANGE
);

/** Such a pain needs examining, so nothing about it reassures or encourages. */
export const WORSENING = any('getting-worse', RISING);

export const FLARE: Condition = {
  text: 'a score in the last 3 days is 2+ above the mean of the 2 weeks before',
  test: ({ feedback = [] }) => {
    const earlier = daily(feedback, 17);
    const last = earlier.pop();
    return last && last.daysAgo <= 3 && last.painNow - meanScore(earlier) >= CLEAR_CHANGE
      ? [
          {
            said: `your pain rose to ${Math.round(
              last.painNow
            )} out of 10 after your last session`,
          },
        ]
      : null;
  },
};
