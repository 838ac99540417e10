import moment from 'moment';

import type { ScoreKind, TrendPoint } from '@/types/trend';

/** In milliseconds. */
export interface Span {
  from: number;
  to: number;
}

export interface PainTrend {
  points: TrendPoint[];
  /** Absent for the whole history. */
  asked?: Span;
}

/** Whole local days, of which today is the last. */
export const lastDays = (today: string, days: number): Span => ({
  from: moment(today)
    .subtract(days - 1, 'days')
    .valueOf(),
  to: moment(today).endOf('day').valueOf(),
});

/** Covers every score, even one that a clock set back has left in the future. */
export function spanOf(points: readonly TrendPoint[], asked?: Span): Span {
  const times = [
    ...points.flatMap(({ firstTime, lastTime }) => [firstTime, lastTime]),
    ...(asked ? [asked.from, asked.to] : []),
  ];
  return { from: Math.min(...times), to: Math.max(...times) };
}

export const ofKind = (points: readonly TrendPoint[], kind: ScoreKind) =>
  points.filter((point) => point.kind === kind);

export const countScores = (points: readonly TrendPoint[], kind: ScoreKind) =>
  ofKind(points, kind).reduce((sum, { count }) => sum + count, 0);
