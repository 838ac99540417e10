import { z } from 'zod';

import { stampSchema } from './time';

export const userSchema = z.object({
  id: z.string(),
  authSubject: z.string(),
  createdAt: z.iso.datetime(),
  phase: z.enum(['relief', 'prevention']),
  unlocked: z.coerce.boolean(),
  /** When the person last moved to prevention. */
  preventionSince: stampSchema.nullable(),
  /** When pain last ended the prevention phase. Only later sessions lead back to it. */
  reliefSince: stampSchema.nullable(),
  /** The entry that ended it, so that correcting that entry undoes the change. */
  reliefEntryId: z.string().nullable(),
});

export type User = z.infer<typeof userSchema>;
