import { diaryDaySchema, painDaySchema, type DiaryDay } from '@/types/diary';
import { sessionFeedbackSchema } from '@/types/programme';

import { jsonColumn, upsert } from '../sql';
import type { Database, Statement } from '../types';

/** The local date on which a fact was lived. */
export const FACT_DAY = 'substr(at, 1, 10)';
/** The small hours belong to the night before. */
const IS_MORNING = `substr(at, 12, 2) BETWEEN '04' AND '11'`;

export const DIARY_TABLES = [
  `CREATE TABLE DiaryDay (
    id TEXT PRIMARY KEY, tags TEXT NOT NULL, note TEXT NOT NULL, bad INTEGER NOT NULL
  )`,
  `CREATE INDEX FactsByDay ON PainFact (${FACT_DAY})`,
  'CREATE INDEX FeedbackByDay ON SessionFeedback (date, painNow)',
  'DROP INDEX SessionScores',
];

const daysSchema = diaryDaySchema
  .extend({ tags: jsonColumn(diaryDaySchema.shape.tags) })
  .array();
const sessionScoresSchema = sessionFeedbackSchema
  .pick({ id: true, date: true, painNow: true })
  .array();

/** A day with nothing said of it has no row. */
export function putDiaryDay(said: DiaryDay): Statement {
  const { day, ...rest } = diaryDaySchema.parse(said);
  return rest.tags.length > 0 || rest.note || rest.bad
    ? upsert('DiaryDay', { id: day, ...rest })
    : ['DELETE FROM DiaryDay WHERE id = ?', [day]];
}

/** Reads the days from one date to another, both included, oldest first. */
const between =
  <T>(schema: { parse(rows: unknown): T }, sql: string) =>
  async (db: Database, from: string, to: string) =>
    schema.parse(await db.read(sql, [from, to]));

export const readDiaryDays = between(
  daysSchema,
  'SELECT id AS day, * FROM DiaryDay WHERE id BETWEEN ? AND ? ORDER BY id'
);

export const readPainDays = between(
  painDaySchema.array(),
  `SELECT painId, ${FACT_DAY} AS day, avg(score) AS score,
    avg(score) FILTER (WHERE ${IS_MORNING}) AS morning,
    avg(score) FILTER (WHERE NOT ${IS_MORNING}) AS later
  FROM PainFact WHERE ${FACT_DAY} BETWEEN ? AND ? AND score IS NOT NULL
  GROUP BY day, painId ORDER BY day`
);

export const readSessionScores = between(
  sessionScoresSchema,
  'SELECT id, date, painNow FROM SessionFeedback WHERE date BETWEEN ? AND ? ORDER BY seq'
);
