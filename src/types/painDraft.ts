import { z } from 'zod';

import { bodyViewSchema } from './figure';
import { signAnswersSchema } from './healthRecord';
import { painSchema, type Pain } from './pain';
import { placeSchema } from './region';

/** In the order in which they come. */
export const SHEET_STEPS = [
  'type',
  'intensity',
  'depth',
  'duration',
  'triggers',
  'details',
  'travel',
  'review',
  'signs',
  'locked',
] as const;

const sheetStepSchema = z.enum(SHEET_STEPS);

/** A note may be too long while it is typed, and is still kept. */
const unfinishedPainSchema = painSchema
  .partial()
  .required({ regionCode: true, triggers: true })
  .extend({ note: z.string().optional() });

/** The descriptor sheet while it is open. */
export const painDraftSchema = z.object({
  values: unfinishedPainSchema,
  step: sheetStepSchema,
  /** The steps to go through, where they are not the usual ones. */
  route: z.array(sheetStepSchema).optional(),
  view: bodyViewSchema,
  /** Where the finger landed on the figure. */
  point: z.tuple([z.number(), z.number()]).readonly().optional(),
  /** The saved pain that this one will replace. */
  editing: placeSchema.optional(),
  /** What it replaces was a mistake, and is put right under its own date. */
  isCorrection: z.boolean().optional(),
  /** The ticks so far. Urgent ones are in the health record already, under `formId`. */
  ticked: signAnswersSchema.optional(),
  formId: z.string().optional(),
  /** What is typed in the box for a trigger of one's own, and not yet added. */
  typedTrigger: z.string().optional(),
});

/** Whatever a tap or a sentence has told of a pain. */
export type StatedPain = Partial<Pain> & Pick<Pain, 'regionCode'>;
export type SheetStep = z.infer<typeof sheetStepSchema>;
export type UnfinishedPain = z.infer<typeof unfinishedPainSchema>;
export type PainDraft = z.infer<typeof painDraftSchema>;
