import { z } from 'zod';

import { PAIN_TYPES, painTypeSchema, placeSchema } from './region';
import { stampSchema } from './time';

export const MAX_PAINS = 3;
export const MAX_WEEKS = 6000;
const MAX_NOTE_LENGTH = 4000;
export const MAX_TRIGGER_LENGTH = 80;

/** Two points on the 0 to 10 scale is a clear change, and one point the least that matters. */
export const CLEAR_CHANGE = 2;

export const painScoreSchema = z.number().int().min(0).max(10);
export const depthSchema = z.enum(['surface', 'deep']);
export const qualitySchema = z.enum([
  'throbbing',
  'cramping',
  'shooting',
  'tender',
  'numb',
  ...PAIN_TYPES,
]);
export const timeOfDaySchema = z.enum(['morning', 'daytime', 'evening', 'night']);

/** One pain as the person describes it. */
export const painSchema = placeSchema.extend({
  /** All over the joint that the region is part of: see `config/joints`. */
  allOver: z.boolean().optional(),
  painType: painTypeSchema,
  depth: depthSchema,
  intensity: painScoreSchema,
  durationWeeks: z.number().int().min(0).max(MAX_WEEKS),
  /** Days on top of those weeks. */
  durationDays: z.number().int().min(0).max(6).optional(),
  /** The date on which it had lasted that long. Left out, it is today. */
  durationOn: z.iso.date().optional(),
  /** Ids from `config/triggers`, or the person's own words. */
  triggers: z.array(z.string().min(1).max(MAX_TRIGGER_LENGTH)),
  qualities: z.array(qualitySchema).optional(),
  travelsTo: z.array(placeSchema).optional(),
  timesOfDay: z.array(timeOfDaySchema).optional(),
  easedBy: z.array(z.string()).optional(),
  course: z.enum(['constant', 'comes-and-goes']).optional(),
  began: z.enum(['suddenly', 'gradually', 'on-waking', 'after-activity']).optional(),
  note: z
    .string()
    .max(
      MAX_NOTE_LENGTH,
      `A note can hold ${MAX_NOTE_LENGTH} letters. Please shorten it.`
    )
    .optional(),
});

export const painRegionSchema = painSchema.extend({
  descriptorId: z.number().int().min(1).max(960),
});

/** The map from which a programme was built. Nothing reads it as the pain of today. */
export const painEntrySchema = z.object({
  id: z.string(),
  userId: z.string(),
  createdAt: stampSchema,
  entries: z.array(painRegionSchema).min(1).max(MAX_PAINS),
});

export type Depth = z.infer<typeof depthSchema>;
export type Quality = z.infer<typeof qualitySchema>;
export type TimeOfDay = z.infer<typeof timeOfDaySchema>;
export type Pain = z.infer<typeof painSchema>;
export type PainRegion = z.infer<typeof painRegionSchema>;
export type PainEntry = z.infer<typeof painEntrySchema>;
