import { z } from 'zod';

import { exerciseSchema, levelSchema } from './exercise';
import { painScoreSchema } from './pain';
import { rankRequestSchema } from './rank';
import { stampSchema } from './time';

export const MIN_EXERCISES = 6;
export const USUAL_EXERCISES = 8;
export const MAX_EXERCISES = 10;
export const REGENERATIONS_A_DAY = 3;

const idsSchema = z.array(exerciseSchema.shape.id);

export const programmeSchema = z.object({
  id: z.string(),
  userId: z.string(),
  painEntryId: z.string(),
  createdAt: z.iso.datetime(),
  status: z.enum(['draft', 'active', 'archived']),
  intensityLevel: levelSchema,
  /** Whole copies, in order: no catalogue update can take one away. */
  exercises: z.array(exerciseSchema),
  /** What it was made for, which outlives the pain entry. */
  pains: rankRequestSchema.shape.pains,
  startPain: painScoreSchema,
  source: z.enum(['model', 'planner', 'fallback']),
  /** How many had been used on the day when it was made. */
  regenerationsToday: z.number().int().min(0),
  /** Movements that the person took out. */
  leftOut: z.array(z.string()),
  /** The lists of movements that Regenerate turned down on the way to it. */
  refused: z.array(z.array(z.string())),
  /** Changes with its pains' patterns and triggers, so that a draft can tell it is stale. */
  shapedBy: z.string(),
});

export const sessionSchema = z.object({
  id: z.string(),
  /** Empty for a gentle session of someone with no programme. */
  programmeId: z.string(),
  /** A gentle one is for a bad day. It takes no feedback, so it changes no level. */
  kind: z.enum(['daily', 'gentle']).default('daily'),
  /** The local calendar date on which it began. */
  date: z.iso.date(),
  /** Its newest step. Release 1.0 did not keep it. */
  playedAt: stampSchema.nullable().default(null),
  status: z.enum(['pending', 'in_progress', 'done', 'skipped']),
  exerciseIds: idsSchema,
  /** Whole copies, as they were played. Only the newest sessions keep them. */
  exercises: z.array(exerciseSchema).default([]),
  completedExerciseIds: idsSchema,
  skippedExerciseIds: idsSchema,
  /** Stopped with "This hurts". */
  hurtExerciseIds: idsSchema,
  feedbackDeclined: z.coerce.boolean().default(false),
});

export const effortSchema = z.enum(['easy', 'right', 'hard']);

export const feedbackAnswersSchema = z.object({
  painNow: painScoreSchema,
  effort: effortSchema,
  hurtExerciseIds: idsSchema,
});

export const sessionFeedbackSchema = feedbackAnswersSchema.extend({
  id: z.string(),
  sessionId: z.string(),
  /** When its score was true. */
  createdAt: stampSchema,
  /** The session's local date. */
  date: z.iso.date(),
  /** The programme's start pain and level when the session was done. */
  startPain: painScoreSchema,
  level: levelSchema,
});

/** A local date with a session done, and the length of the streak up to it. */
export const streakDaySchema = z.object({
  date: z.iso.date(),
  /** Minutes east of Greenwich. */
  utcOffset: z.number(),
  streak: z.number().int(),
});

/** How many were used on the latest local date that had any. */
export const regenerationsSchema = z.object({
  date: z.iso.date(),
  count: z.number().int(),
});

export type StreakDay = z.infer<typeof streakDaySchema>;
export type Regenerations = z.infer<typeof regenerationsSchema>;
export type Programme = z.infer<typeof programmeSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type Effort = z.infer<typeof effortSchema>;
export type FeedbackAnswers = z.infer<typeof feedbackAnswersSchema>;
export type SessionFeedback = z.infer<typeof sessionFeedbackSchema>;
