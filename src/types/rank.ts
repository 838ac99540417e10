import { z } from 'zod';

import { exerciseSchema, levelSchema } from './exercise';
import { MAX_PAINS, painScoreSchema } from './pain';
import { painTypeSchema, regionCodeSchema, sideSchema } from './region';

export const MAX_SHORTLIST = 60;
export const RANK_TIMEOUT_MS = 15_000;

/** Strict, and made of numbers and fixed words only, so nothing personal can ride along. */
export const rankRequestSchema = z.strictObject({
  pains: z
    .array(
      z.strictObject({
        regionCode: regionCodeSchema,
        side: sideSchema,
        painType: painTypeSchema,
        intensity: painScoreSchema,
      })
    )
    .min(1)
    .max(MAX_PAINS),
  level: levelSchema,
  /** The shortlist, best first. */
  exerciseIds: z.array(exerciseSchema.shape.id).min(1).max(MAX_SHORTLIST),
});

export const rankResponseSchema = z.object({
  /** In the order to do them. */
  exerciseIds: z.array(z.number()),
  source: z.enum(['model', 'planner']),
});

export type RankRequest = z.infer<typeof rankRequestSchema>;
export type RankResponse = z.infer<typeof rankResponseSchema>;
export type PainSummary = RankRequest['pains'][number];
