import { z } from 'zod';

import { urgencySchema } from './finding';
import { answerIdSchema, answersSchema } from './health';
import { painSchema, painScoreSchema } from './pain';
import { placeSchema } from './region';
import { signIdSchema } from './sign';
import { stampSchema } from './time';

export const RECORD_VERSION = 2;

const datedAnswersSchema = z.object({
  answers: answersSchema,
  answeredAt: z.partialRecord(answerIdSchema, stampSchema),
});

/** The signs that one form reported with one pain, or with none. */
const signReportSchema = z.object({
  formId: z.string(),
  at: stampSchema,
  painId: z.string().optional(),
  signs: z.array(signIdSchema),
  /** Those of them that were said to be new, or clearly worse. */
  newSigns: z.array(signIdSchema),
  /** It was made before a clearance. */
  seen: z.boolean().optional(),
});

/** What a form's lists were told. A sign that it has not `asked` stays as it was. */
export const signAnswersSchema = signReportSchema
  .pick({ signs: true, newSigns: true })
  .extend({ asked: z.array(signIdSchema) });

/** All that the warning rules read at one time. It holds none of the person's own words. */
export const situationSchema = datedAnswersSchema.extend({
  at: stampSchema,
  reports: z.array(signReportSchema),
  pains: z.array(
    painSchema.omit({ note: true, durationOn: true }).extend({
      id: z.string(),
      onset: z.iso.date(),
      describedAt: stampSchema,
      scoredAt: stampSchema,
    })
  ),
});

/** The rules that stopped exercise at one time. It outlives its pains and answers. */
const flagSchema = z.object({
  id: z.string(),
  rules: z.record(z.string(), urgencySchema),
  situation: situationSchema,
});

/** Something that the person reported, and that a finding rests on. */
const causeSchema = z.union([
  z.object({ answer: answerIdSchema }),
  z.object({ sign: signIdSchema, place: placeSchema.optional() }),
]);

const clearanceSchema = z.object({
  clearedAt: stampSchema,
  /** The person stated that a clinician had examined them, as an emergency requires. */
  examined: z.boolean(),
  /** The cards as they read then. */
  cards: z.array(
    z.object({
      code: z.string(),
      reason: z.string(),
      causes: z.array(causeSchema),
      places: z.array(placeSchema),
    })
  ),
});

/** All that a rule had read when its card was dismissed. */
const dismissalSchema = z.object({
  urgency: urgencySchema,
  answers: answersSchema,
  signs: z.array(z.string()),
  pains: z.record(
    z.string(),
    z.object({ score: painScoreSchema, onset: z.iso.date(), sites: z.number() })
  ),
});

export const healthRecordSchema = datedAnswersSchema.extend({
  version: z.literal(RECORD_VERSION),
  /** When the required questions were first all answered. */
  completedAt: stampSchema.nullable(),
  /** The red flags told since the last clearance, each with what it replaced. Oldest first. */
  tellings: z.array(
    z.object({
      warning: answerIdSchema,
      formId: z.string().optional(),
      at: stampSchema,
      before: datedAnswersSchema,
    })
  ),
  /** The signs that still hold. Oldest first. */
  reports: z.array(signReportSchema),
  flags: z.array(flagSchema),
  /** The answers and pains at the last clearance. */
  seen: situationSchema.omit({ reports: true }).nullable(),
  /** Newest first. */
  clearances: z.array(clearanceSchema),
  /** By rule. */
  dismissals: z.record(z.string(), dismissalSchema),
  lastCheckIn: stampSchema.nullable(),
  checkInOwed: z.boolean(),
});

export type HealthRecord = z.infer<typeof healthRecordSchema>;
export type SignReport = z.infer<typeof signReportSchema>;
export type Situation = z.infer<typeof situationSchema>;
export type Flag = z.infer<typeof flagSchema>;
export type Cause = z.infer<typeof causeSchema>;
export type Clearance = z.infer<typeof clearanceSchema>;
export type Dismissal = z.infer<typeof dismissalSchema>;
export type SignAnswers = z.infer<typeof signAnswersSchema>;
export type Ticked = Pick<SignReport, 'signs' | 'newSigns'>;

/** How a cause stands after a clinician has examined the person. */
export type FreshAnswer = 'gone' | 'same' | 'worse';
