import { z } from 'zod';

import { exerciseSchema, levelSchema } from './exercise';
import { painScoreSchema } from './pain';
import { rankRequestSchema } from './rank';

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
});

export const sessionSchema = z.object({
  id: z.string(),
  programmeId: z.string(),
  /** The local calendar date on which it was done. */
  date: z.iso.date(),
  status: z.enum(['pending', 'in_progress', 'done', 'skipped']),
  exerciseIds: idsSchema,
  completedExerciseIds: idsSchema,
  skippedExerciseIds: idsSchema,
  /** Stopped with "This hurts". */
  hurtExerciseIds: idsSchema,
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
  createdAt: z.iso.datetime(),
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
