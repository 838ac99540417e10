import { lastOf, mean } from '@/utils/collections';

import { painRose } from '../pain/rise';

const MOST_AT_EACH_END = 5;
const WIDE_SWING = 4;

/** The newest score and the one before, if it has clearly left the range of the last few. */
export function jumpIn(scores: readonly number[]) {
  const earlier = scores.slice(-MOST_AT_EACH_END).map(Math.round);
  const after = earlier.pop();
  const before = lastOf(earlier);
  if (after === undefined || before === undefined) {
    return undefined;
  }
  const rose = painRose(after, before) && after > Math.max(...earlier);
  const fell = painRose(before, after) && after < Math.min(...earlier);
  return rose || fell ? { before, after } : undefined;
}

/**
 * How a run of daily scores went. Several days stand for each end, and a change counts once it
 * is a whole point and as large as the usual step from one day to the next.
 */
export function courseOf(scores: readonly number[]) {
  if (scores.length < 2) {
    return undefined;
  }
  const ends = Math.min(MOST_AT_EACH_END, Math.ceil(scores.length / 5));
  const [before, after] = [mean(scores.slice(0, ends)), mean(scores.slice(-ends))];
  const step = mean(
    scores.slice(1).map((score, at) => Math.abs(score - (scores[at] ?? 0)))
  );
  const moved = after < before ? 'Better' : 'Worse';
  return {
    before: Math.round(before),
    after: Math.round(after),
    /** It is not called steady then, though it ended where it began. */
    swings: Math.max(...scores) - Math.min(...scores) >= WIDE_SWING,
    usual: Math.round(mean(scores)),
    direction: Math.abs(after - before) < Math.max(1, step) ? 'Steady' : moved,
  } as const;
}

export type Direction = NonNullable<ReturnType<typeof courseOf>>['direction'];
