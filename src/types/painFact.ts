import { z } from 'zod';

import type { PainFeedback } from './health';
import { painSchema, painScoreSchema, type Pain } from './pain';
import { stampSchema, type Stamp } from './time';

/** What a pain is like, and the date on which it began. */
export const painDescriptionSchema = painSchema
  .omit({
    intensity: true,
    durationWeeks: true,
    durationDays: true,
    durationOn: true,
    note: true,
  })
  .extend({ onset: z.iso.date() });

/** What the person said of one pain at one time. What they did not say is null. */
export const painFactSchema = z.object({
  id: z.string(),
  painId: z.string(),
  /** Shared by what was said of several pains at one sitting. */
  entryId: z.string(),
  at: stampSchema,
  score: painScoreSchema.nullable(),
  description: painDescriptionSchema.nullable(),
  note: painSchema.shape.note.unwrap().nullable(),
  ended: z.coerce.boolean(),
});

export type PainDescription = z.infer<typeof painDescriptionSchema>;
export type PainFact = z.infer<typeof painFactSchema>;

export interface FactChange {
  put: PainFact[];
  drop: PainFact[];
}

/** One pain as its facts leave it at some time. */
export interface TrackedPain extends Pain {
  id: string;
  onset: string;
  ended: boolean;
  /** When it was marked, or came back, and its score then. */
  markedAt: Stamp;
  firstScore: number;
  describedAt: Stamp;
  scoredAt: Stamp;
  notedAt?: Stamp;
  /** Since `markedAt`, oldest first. */
  scores: (PainFeedback & { at: Stamp })[];
}
