import { z } from 'zod';

import { answersSchema, RED_FLAG_IDS } from '@/types/health';
import { painScoreSchema } from '@/types/pain';
import { placeSchema } from '@/types/region';
import { signIdSchema } from '@/types/sign';
import { keysOf } from '@/utils/collections';
import { listOf } from '@/utils/text';

const MAX_EVENTS = 1000;
const MAX_DAY = 36_500;
const CORRECTABLE = ['pain', 'answers', 'score', 'remove'];

const redFlagSchema = z.enum(RED_FLAG_IDS);
const tickSchema = z.union([
  placeSchema.extend({ sign: signIdSchema }).strict(),
  z.strictObject({ sign: signIdSchema }),
]);

/** What a person does after day 0, in the order of the days. */
export function eventsSchema<PainSchema extends z.ZodType>(pain: PainSchema) {
  const deeds = {
    pain,
    answers: answersSchema.strict(),
    score: placeSchema.extend({ intensity: painScoreSchema }).strict(),
    remove: placeSchema.strict(),
    clearance: z.enum(['gone', 'same']),
    checkIn: z.strictObject({
      redFlags: z.array(redFlagSchema).default([]),
      signs: z.array(tickSchema).default([]),
      stillTrue: z.boolean().default(false),
    }),
    takeBack: z.union([z.strictObject({ answer: redFlagSchema }), tickSchema]),
    dismiss: z.string(),
  };
  const names = keysOf(deeds);
  const event = z
    .strictObject(deeds)
    .partial()
    .extend({ day: z.number().min(0).max(MAX_DAY), correction: z.boolean().optional() })
    .refine(
      (given) => names.filter((name) => name in given).length <= 1,
      `an event holds only one of ${listOf(names, 'or')}`
    )
    .refine(
      (given) => !given.correction || CORRECTABLE.some((name) => name in given),
      `"correction" goes with ${listOf(CORRECTABLE, 'or')}`
    );
  return z
    .array(event)
    .max(MAX_EVENTS)
    .refine(
      (all) => all.every(({ day }, index) => day >= (all[index - 1]?.day ?? 0)),
      'list them in the order of their days'
    )
    .default([]);
}
