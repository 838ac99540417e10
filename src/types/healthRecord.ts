import { z } from 'zod';

import {
  answerIdSchema,
  answersSchema,
  findingSchema,
  painFeedbackSchema,
  signIdSchema,
  urgencySchema,
  type AnswerId,
  type PlacedSign,
} from './health';
import { painSchema } from './pain';

export const RECORD_VERSION = 1;

const time = z.iso.datetime();
const signedPainSchema = painSchema.extend({ signs: z.array(signIdSchema) });

/** A blocking finding, with all that it was worked out from, so that it outlives its pain. */
const flagSchema = z.object({
  id: z.string(),
  raisedAt: time,
  finding: findingSchema,
  input: z.object({
    answers: answersSchema,
    pains: z.array(signedPainSchema),
    feedback: z.array(painFeedbackSchema),
  }),
});

const clearanceSchema = z.object({
  clearedAt: time,
  /** The person stated that a clinician had examined them, as an emergency requires. */
  examined: z.boolean(),
  findings: z.array(findingSchema),
});

export const healthRecordSchema = z.object({
  version: z.literal(RECORD_VERSION),
  answers: answersSchema,
  answeredAt: z.partialRecord(answerIdSchema, time),
  /** When the required questions were first all answered. */
  completedAt: time.nullable(),
  /** The pains last described, with their signs, newest first. */
  signs: z.array(signedPainSchema.extend({ notedAt: time })),
  flags: z.array(flagSchema),
  /** What a clinician has seen and need not block again, by the keys of `record/causes`. */
  cleared: z.record(z.string(), z.object({ urgency: urgencySchema, at: time })),
  /** Newest first. */
  clearances: z.array(clearanceSchema),
  /** By rule: what its finding had read when it was dismissed. */
  dismissals: z.record(
    z.string(),
    z.object({ fingerprint: z.string(), answers: z.array(answerIdSchema) })
  ),
  lastCheckIn: time.nullable(),
  /** A changed answer has brought signs that the person's pains were never asked. */
  checkInAsked: z.boolean(),
});

export type HealthRecord = z.infer<typeof healthRecordSchema>;
export type Flag = z.infer<typeof flagSchema>;
export type Clearance = z.infer<typeof clearanceSchema>;

/** Something that the person reported, and that a flag rests on. */
export type Cause = { answer: AnswerId } | PlacedSign;

/** How a cause stands after a clinician has examined the person. */
export type FreshAnswer = 'gone' | 'same' | 'worse';
