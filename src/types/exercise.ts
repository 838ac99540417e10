import { z } from 'zod';

import { regionCodeSchema } from './region';

export const levelSchema = z.literal([1, 2, 3, 4, 5]);

export const exerciseKindSchema = z.enum([
  'breathing',
  'mobility',
  'nerve-glide',
  'isometric',
  'strength',
  'balance',
  'stretch',
]);

export const positionSchema = z.enum([
  'standing',
  'seated',
  'kneeling',
  'lying-back',
  'lying-side',
  'lying-front',
]);

/** What makes an exercise unsuitable for some people. */
export const exerciseTagSchema = z.enum([
  'floor',
  'unsupported-balance',
  'deep-spinal-bend',
  'deep-hip-bend',
  'pelvic-strain',
  'long-lying-back',
  'lying-front',
  'nerve-tension',
  'tendon-load',
]);

export const chainIdSchema = z.enum([
  'back-line',
  'front-line',
  'side-line',
  'spiral',
  'back-diagonal',
  'front-diagonal',
  'deep-core',
  'arm-front',
  'arm-back',
]);

export const exerciseSchema = z.object({
  id: z.number().int().positive(),
  movementId: z.string().min(1),
  title: z.string().min(1),
  kind: exerciseKindSchema,
  position: positionSchema,
  /** Every region that it matches: those it works, then those it helps from next door. */
  regionCodes: z.array(regionCodeSchema).min(1),
  /** The part of `regionCodes` that it only helps from next door. */
  helpsRegions: z.array(regionCodeSchema),
  contraRegions: z.array(regionCodeSchema),
  chainIds: z.array(chainIdSchema),
  tags: z.array(exerciseTagSchema),
  level: levelSchema,
  sets: z.number().int().positive(),
  /** With `holdSec` too, each repetition is one hold. */
  reps: z.number().int().positive().optional(),
  holdSec: z.number().int().positive().optional(),
  eachSide: z.boolean(),
  /** Names the demonstration: the clip, the thumbnail and the offline picture. */
  videoId: z.string().regex(/^[a-z0-9-]{1,80}$/),
  steps: z.array(z.string().min(1)).min(3).max(6),
  feel: z.string().min(1),
  avoid: z.string().min(1),
});

export type Level = z.infer<typeof levelSchema>;
export type ExerciseKind = z.infer<typeof exerciseKindSchema>;
export type Position = z.infer<typeof positionSchema>;
export type ExerciseTag = z.infer<typeof exerciseTagSchema>;
export type ChainId = z.infer<typeof chainIdSchema>;
export type Exercise = z.infer<typeof exerciseSchema>;
