import type { ScoreKind, TrendPoint } from '@/types/trend';
import { toTenths } from '@/utils/collections';
import { countOf } from '@/utils/text';

import { countScores, ofKind } from './trend';

const POINTS_FOR_A_TREND = 3;
/** Less than this is the wobble of an ordinary day. */
const REAL_CHANGE = 1;

const averageOf = (points: readonly TrendPoint[]) =>
  toTenths(
    points.reduce((sum, { score, count }) => sum + score * count, 0) /
      points.reduce((sum, { count }) => sum + count, 0)
  );

/** The last third against the first, so that one bad day at either end decides little. */
function courseOf(points: readonly TrendPoint[]) {
  const third = Math.ceil(points.length / 3);
  const before = averageOf(points.slice(0, third));
  const after = averageOf(points.slice(-third));
  const change = toTenths(after - before);
  const moved = change < 0 ? 'Better' : 'Worse';
  const direction = Math.abs(change) < REAL_CHANGE ? 'Steady' : moved;
  return { before, after, change, direction } as const;
}

/**
 * One summary for each kind that has scores, the kind with more of them first. The kinds
 * are never mixed: a map made on a bad day is no sign that exercise has begun to hurt.
 */
export const summarise = (points: readonly TrendPoint[]) =>
  (['session', 'map'] satisfies ScoreKind[])
    .map((kind) => ({
      kind,
      count: countScores(points, kind),
      own: ofKind(points, kind),
    }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count)
    .map(({ kind, count, own }) => ({
      kind,
      count,
      average: averageOf(own),
      course: own.length >= POINTS_FOR_A_TREND ? courseOf(own) : undefined,
    }));

export type Summary = ReturnType<typeof summarise>[number];

const SUBJECTS = {
  session: 'Your pain after exercise',
  map: 'The worst pain on your body map',
};

export function inWords({ kind, count, average, course }: Summary) {
  if (!course) {
    const basis = count > 1 ? `, on average over ${countOf(count, 'score')}` : '';
    return `${SUBJECTS[kind]} was ${average} out of 10${basis}.`;
  }
  const { before, after, direction } = course;
  return direction === 'Steady'
    ? `${SUBJECTS[kind]} began and ended much the same, and averaged ${average} out of 10.`
    : `${SUBJECTS[kind]} went ${
        direction === 'Better' ? 'down' : 'up'
      }, from about ${before} to ${after} out of 10.`;
}
