import { patternEntrySchema, type PatternEntry } from '@/types/pattern';

import { jsonColumn, upsert } from '../sql';
import type { Database } from '../types';

export const PATTERN_TABLES = [
  `CREATE TABLE PatternEntry (
    seq INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, painId TEXT NOT NULL,
    regionCode TEXT NOT NULL, at TEXT NOT NULL, facts TEXT NOT NULL
  )`,
];

const rowsSchema = patternEntrySchema
  .extend({ facts: jsonColumn(patternEntrySchema.shape.facts) })
  .array();

export const patternEntryStatement = (entry: PatternEntry) =>
  upsert('PatternEntry', patternEntrySchema.parse(entry));

/** The newest for each pain. */
export const readPatternEntries = async (db: Database) =>
  rowsSchema.parse(
    await db.read(
      'SELECT * FROM PatternEntry WHERE seq IN (SELECT max(seq) FROM PatternEntry GROUP BY painId)'
    )
  );
