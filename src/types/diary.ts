import { z } from 'zod';

/** One pain on one day: the mean of its scores, and of those before and after noon. */
export const painDaySchema = z.object({
  painId: z.string(),
  day: z.iso.date(),
  score: z.number(),
  morning: z.number().nullable(),
  later: z.number().nullable(),
});

export type PainDay = z.infer<typeof painDaySchema>;
