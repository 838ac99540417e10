import { painFactSchema, type FactChange } from '@/types/painFact';
import type { Stamp } from '@/types/time';
import { DAY_MS } from '@/utils/dates';

import { jsonColumn, upsert } from '../sql';
import type { Database, SqlValue, Statement } from '../types';

export const PAIN_FACT_TABLES = [
  // `time` is the instant of `at`, in milliseconds.
  `CREATE TABLE PainFact (
    seq INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, painId TEXT NOT NULL,
    entryId TEXT NOT NULL, at TEXT NOT NULL, time INTEGER NOT NULL, score INTEGER,
    description TEXT, note TEXT, ended INTEGER NOT NULL
  )`,
  'CREATE INDEX FactsByTime ON PainFact (time)',
  'CREATE INDEX FactsByEntry ON PainFact (entryId)',
  'CREATE INDEX FactsByPain ON PainFact (painId, time)',
  'CREATE INDEX Descriptions ON PainFact (painId, time) WHERE description IS NOT NULL',
  'CREATE INDEX Notes ON PainFact (painId, time) WHERE note IS NOT NULL',
  'CREATE INDEX Endings ON PainFact (painId, time) WHERE ended = 1',
  'ALTER TABLE User ADD COLUMN preventionSince TEXT',
  'DROP INDEX MapScores',
  // Release 1.0 could change or delete a programme's entry, so each gets its own.
  `UPDATE Programme SET painEntryId = 'for-' || id`,
  `INSERT INTO PainEntry (id, userId, createdAt, entries)
    SELECT painEntryId, userId, createdAt, pains FROM Programme`,
  'ALTER TABLE Programme DROP COLUMN pains',
];

const RECENT_MS = 60 * DAY_MS;

const rowsSchema = painFactSchema
  .extend({ description: jsonColumn(painFactSchema.shape.description).nullable() })
  .array();

export const factStatements = ({ put, drop }: FactChange): Statement[] => [
  ...put.map((fact) => {
    const row = { ...painFactSchema.parse(fact), time: Date.parse(fact.at) };
    return upsert('PainFact', row);
  }),
  ...drop.map(({ id }): Statement => ['DELETE FROM PainFact WHERE id = ?', [id]]),
];

const readFacts = async (db: Database, where: string, params: SqlValue[]) =>
  rowsSchema.parse(
    await db.read(`SELECT * FROM PainFact WHERE ${where} ORDER BY time, seq`, params)
  );

const oneOfEachPain = (where: string, order = 'DESC') => `
  SELECT (
    SELECT seq FROM PainFact WHERE painId = pain AND time < ?1 AND ${where}
    ORDER BY time ${order}, seq ${order} LIMIT 1
  ) FROM pains`;

const AROUND = `seq IN (
  WITH pains AS (
    SELECT DISTINCT painId AS pain FROM PainFact WHERE description IS NOT NULL
  )
  SELECT seq FROM PainFact WHERE time BETWEEN ?1 AND ?2 UNION ALL
  ${[
    oneOfEachPain('description IS NOT NULL', 'ASC'),
    oneOfEachPain('description IS NOT NULL'),
    oneOfEachPain('score IS NOT NULL'),
    oneOfEachPain('note IS NOT NULL'),
    oneOfEachPain('ended = 1'),
  ].join(' UNION ALL ')}
)`;

/** All facts in a span of milliseconds, and the few earlier ones that say how each pain stood. */
export const readFactsAround = (
  db: Database,
  from: number,
  to = Number.MAX_SAFE_INTEGER
) => readFacts(db, AROUND, [from, to]);

/** All that "the person now" needs: two months, and a few facts of each older pain. */
export const readRecentFacts = (db: Database, now: Date) =>
  readFactsAround(db, now.getTime() - RECENT_MS);

export const readFactsOfPain = (db: Database, painId: string) =>
  readFacts(db, 'painId = ?', [painId]);

/** Whole entries: those named, and those with a fact from `since` on. */
export const readEntries = (db: Database, since: Stamp, entryIds: string[]) =>
  readFacts(
    db,
    `entryId IN (
      SELECT entryId FROM PainFact WHERE time >= ? UNION ALL SELECT value FROM json_each(?)
    )`,
    [Date.parse(since), JSON.stringify(entryIds)]
  );
