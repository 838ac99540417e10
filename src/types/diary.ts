import { z } from 'zod';

import { painSchema } from './pain';

export const MAX_TAG_LENGTH = 30;

/** What the person said of a day as a whole. */
export const diaryDaySchema = z.object({
  day: z.iso.date(),
  /** Ids from `config/dayTags`, or the person's own words. */
  tags: z.array(z.string().min(1).max(MAX_TAG_LENGTH)),
  note: painSchema.shape.note.unwrap(),
  /** They asked for help with a bad day. */
  bad: z.coerce.boolean(),
});

/** One pain on one day: the mean of its scores, and of those before and after noon. */
export const painDaySchema = z.object({
  painId: z.string(),
  day: z.iso.date(),
  score: z.number(),
  morning: z.number().nullable(),
  later: z.number().nullable(),
});

export type DiaryDay = z.infer<typeof diaryDaySchema>;
export type PainDay = z.infer<typeof painDaySchema>;
/** A day while it is filled in. What is typed and not yet added is a tag too. */
export type DayForm = Pick<DiaryDay, 'tags' | 'note'> & { typedTag: string };
