import { z } from 'zod';

import { visitSchema } from './finding';
import { answerIdSchema } from './health';
import { painScoreSchema } from './pain';
import { signIdSchema } from './sign';
import { stampSchema } from './time';

export const MAX_HABITS = 3;
export const MAX_GOALS = 2;
export const MAX_QUESTIONS = 5;

const ownWords = (what: string, letters: number) =>
  z
    .string()
    .trim()
    .max(letters, `${what} can hold ${letters} letters. Please shorten it.`);

/** A home measure, as it can join the plan. */
export const offerSchema = z.object({
  /** The rule's id, or "pattern:" and the pattern's. */
  code: z.string(),
  /** What is ticked each day. */
  label: z.string(),
  painId: z.string().nullish(),
  /** The answer behind it, which is asked again at a review. */
  answerId: answerIdSchema.nullish(),
  /** Has nothing to do with moving, so it need not wait while a pain worsens. */
  restful: z.coerce.boolean().optional(),
});

export const outcomeSchema = z.enum(['helped', 'not-yet', 'not-managed']);

export const habitSchema = offerSchema.extend({
  id: z.string(),
  startedAt: stampSchema,
  endedAt: stampSchema.nullable(),
  /** The pain's score and that answer when it began. */
  baseline: z.object({
    score: painScoreSchema.optional(),
    answer: z.union([z.string(), z.number(), z.boolean()]).optional(),
  }),
  /** Oldest first. One stays open until the habit is kept or stopped. */
  reviews: z.array(
    z.object({ at: stampSchema, outcome: outcomeSchema, kept: z.boolean() })
  ),
});

export const clinicianSchema = visitSchema.exclude(['urgent-care', 'crisis']);
export const visitResultSchema = z.enum([
  'exercises',
  'rest',
  'medicine',
  'tests',
  'referral',
  'come-back',
]);
export const questionSchema = ownWords('A question', 120).min(
  1,
  'Write your question first.'
);

/** What the person tells of a visit afterwards. */
export const visitStorySchema = z.object({
  day: z.iso.date(),
  results: z.array(visitResultSchema),
  note: ownWords('A note', 1000),
});

export const appointmentSchema = visitStorySchema.extend({
  id: z.string(),
  clinician: clinicianSchema,
  day: z.iso.date().nullable(),
  bookedAt: stampSchema,
  doneAt: stampSchema.nullable(),
  /** The rules and signs that it is for, and each pain's score by `painId`. */
  about: z.object({
    codes: z.array(z.string()),
    signs: z.array(signIdSchema),
    scores: z.record(z.string(), painScoreSchema),
  }),
  questions: z.array(questionSchema).max(MAX_QUESTIONS),
});

export const activitySchema = ownWords('A goal', 60).min(
  1,
  'Choose an activity, or write your own.'
);

export const goalSchema = z.object({
  id: z.string(),
  activity: activitySchema,
  /** Oldest first, one a day at most: 0 is not at all, and 10 as well as before. */
  scores: z.array(z.object({ at: stampSchema, score: painScoreSchema })).min(1),
  endedAt: stampSchema.nullable(),
});

export type Offer = z.infer<typeof offerSchema>;
export type Outcome = z.infer<typeof outcomeSchema>;
export type StoredHabit = z.infer<typeof habitSchema>;
export type Clinician = z.infer<typeof clinicianSchema>;
export type VisitResult = z.infer<typeof visitResultSchema>;
export type VisitStory = z.infer<typeof visitStorySchema>;
export type Appointment = z.infer<typeof appointmentSchema>;
export type Goal = z.infer<typeof goalSchema>;

export interface Habit extends StoredHabit {
  /** The newest days that were ticked, and how many there are in all. */
  days: string[];
  daysDone: number;
}

/** Each list is oldest first, and holds what has ended too. */
export interface Plan {
  habits: Habit[];
  appointments: Appointment[];
  goals: Goal[];
}
