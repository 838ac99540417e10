import { painEntrySchema, type PainEntry } from '@/types/pain';

import { upsert } from '../sql';
import type { Statement } from '../types';

export const PAIN_TABLES = [
  // `seq` orders the entries, as a clock that was set back would not.
  `CREATE TABLE PainEntry (
    seq INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, userId TEXT NOT NULL,
    createdAt TEXT NOT NULL, entries TEXT NOT NULL
  )`,
];

export const putPainEntry = (entry: PainEntry) =>
  upsert('PainEntry', painEntrySchema.parse(entry));

export const UNUSED_ENTRIES =
  'FROM PainEntry WHERE id NOT IN (SELECT painEntryId FROM Programme)';

export const DROP_UNUSED_ENTRIES: Statement = [`DELETE ${UNUSED_ENTRIES}`];
