import { z } from 'zod';

/** The mean of the scores of one kind in one stretch of time. Times are in milliseconds. */
export const trendPointSchema = z.object({
  kind: z.enum(['map', 'session']),
  time: z.number(),
  firstTime: z.number(),
  lastTime: z.number(),
  score: z.number(),
  count: z.number(),
});

export type TrendPoint = z.infer<typeof trendPointSchema>;
export type ScoreKind = TrendPoint['kind'];
