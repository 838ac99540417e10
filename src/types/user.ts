import { z } from 'zod';

export const userSchema = z.object({
  id: z.string(),
  authSubject: z.string(),
  createdAt: z.iso.datetime(),
  phase: z.enum(['relief', 'prevention']),
  unlocked: z.coerce.boolean(),
  /** When pain last ended the prevention phase. Only later sessions lead back to it. */
  reliefSince: z.iso.datetime().nullable(),
  /** The entry that ended it, so that correcting that entry undoes the change. */
  reliefEntryId: z.string().nullable(),
});

export type User = z.infer<typeof userSchema>;
