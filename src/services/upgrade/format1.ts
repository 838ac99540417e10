// What release 1.0 stored, as far as its conversion reads it.
import { z } from 'zod';

import { urgencySchema } from '@/types/finding';
import { answerIdSchema, answersSchema } from '@/types/health';
import { painRegionSchema, painSchema } from '@/types/pain';
import { placeSchema } from '@/types/region';
import { signIdSchema } from '@/types/sign';
import { stampOf } from '@/utils/dates';

/** It kept no time zone, so its times take the device's. */
const time = z.iso.datetime().transform((text) => stampOf(new Date(text)));
const json = z.string().transform((text): unknown => JSON.parse(text));

const signedPainSchema = painSchema.extend({ signs: z.array(signIdSchema) });

const findingSchema = z.object({
  code: z.string(),
  urgency: urgencySchema,
  reason: z.string(),
  answers: z.array(answerIdSchema),
  signs: z.array(placeSchema.extend({ sign: signIdSchema })),
  places: z.array(placeSchema),
});

export const record1Schema = z.object({
  answers: answersSchema,
  answeredAt: z.partialRecord(answerIdSchema, time),
  completedAt: time.nullable(),
  signs: z.array(signedPainSchema.extend({ notedAt: time })),
  flags: z.array(
    z.object({
      raisedAt: time,
      finding: findingSchema,
      input: z.object({ answers: answersSchema, pains: z.array(signedPainSchema) }),
    })
  ),
  cleared: z.record(z.string(), z.unknown()),
  clearances: z.array(
    z.object({ clearedAt: time, examined: z.boolean(), findings: z.array(findingSchema) })
  ),
  dismissals: z.record(z.string(), z.object({ fingerprint: z.string() })),
  lastCheckIn: time.nullable(),
  checkInAsked: z.boolean(),
});

export const entry1Schema = z.object({
  id: z.string(),
  createdAt: time,
  entries: json.pipe(z.array(painRegionSchema)),
});

/** Two things that were no drafts lived among them. */
export const drafts1Schema = json.pipe(
  z.object({
    drafts: json.pipe(
      z.object({
        'map-wiped-entry': z.string().optional(),
        'map-check-in-owed': z.boolean().optional(),
      })
    ),
  })
);

export type Record1 = z.infer<typeof record1Schema>;
export type Entry1 = z.infer<typeof entry1Schema>;
