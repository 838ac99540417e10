import { painEntrySchema, type PainEntry } from '@/types/pain';

import { jsonColumn, upsert } from '../sql';
import type { Database, Statement } from '../types';

export const PAIN_TABLES = [
  // `seq` orders the entries, as a clock that was set back would not.
  `CREATE TABLE PainEntry (
    seq INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, userId TEXT NOT NULL,
    createdAt TEXT NOT NULL, entries TEXT NOT NULL
  )`,
];

const rowSchema = painEntrySchema.extend({
  entries: jsonColumn(painEntrySchema.shape.entries),
});

export const putPainEntry = (entry: PainEntry) =>
  upsert('PainEntry', painEntrySchema.parse(entry));

export const dropPainEntry = (id: string): Statement => [
  'DELETE FROM PainEntry WHERE id = ?',
  [id],
];

/** Newest first. */
export async function readPainEntries(
  db: Database,
  limit: number,
  offset = 0
): Promise<PainEntry[]> {
  const rows = await db.read(
    'SELECT * FROM PainEntry ORDER BY seq DESC LIMIT ? OFFSET ?',
    [limit, offset]
  );
  return rows.map((row) => rowSchema.parse(row));
}
