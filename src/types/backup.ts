import { z } from 'zod';

import { PlainError } from '@/utils/errors';

import { stampSchema } from './time';

const LARGEST_MB = 64;
const SHORTEST_PASSPHRASE = 12;

export const BACKUP_FAULTS = {
  foreign:
    'That file is not a backup from this app. Look for a name that ends in .painbackup.',
  damaged:
    'That backup is cut off or damaged. Copy it to this device again, or choose another.',
  newer:
    'That backup was saved by a newer version of the app. Update the app to open it.',
  oversized: `That file is too large. A backup can be ${LARGEST_MB} MB at most.`,
  passphrase:
    'That is not this backup’s passphrase. Check the capital letters and spaces.',
};

export function checkBackupSize(bytes: number) {
  if (bytes > LARGEST_MB * 1e6) {
    throw new PlainError(BACKUP_FAULTS.oversized);
  }
}

export const newPassphraseSchema = z
  .object({
    passphrase: z
      .string()
      .trim()
      .min(
        SHORTEST_PASSPHRASE,
        `Use at least ${SHORTEST_PASSPHRASE} characters, such as four words.`
      ),
    again: z.string().trim(),
  })
  .refine(({ passphrase, again }) => passphrase === again, {
    path: ['again'],
    error: 'The two do not match.',
  });

const sqlName = z.string().regex(/^\w+$/);

/** A whole database, as it was at that `user_version`. */
const dumpSchema = z.object({
  version: z.int().positive(),
  tables: z.array(
    z.object({
      name: sqlName,
      columns: z.array(sqlName),
      rows: z.array(z.array(z.union([z.string(), z.number(), z.null()]))),
    })
  ),
});

/** What a backup holds. Each part is as it was stored, with a version of its own. */
export const backupSchema = z.object({
  savedAt: stampSchema,
  userId: z.string(),
  database: dumpSchema,
  secrets: z.object({ health: z.string().nullable(), drafts: z.string().nullable() }),
});

export type Dump = z.infer<typeof dumpSchema>;
export type Backup = z.infer<typeof backupSchema>;
