import { MAX_PAINS } from '@/types/pain';
import { trendPointSchema } from '@/types/trend';

import type { Database } from './types';

const WORST = `max(${Array.from(
  { length: MAX_PAINS },
  (_, index) => `ifnull(entries ->> '$[${index}].intensity', 0)`
).join(', ')})`;

export const TREND_INDEXES = [
  'CREATE INDEX SessionScores ON SessionFeedback (unixepoch(createdAt), painNow)',
  `CREATE INDEX MapScores ON PainEntry (unixepoch(createdAt), ${WORST})`,
];

// A day counts once, at its noon, under the date on which it was lived.
const TREND = `
  WITH day AS (
    SELECT kind, unixepoch(date || ' 12:00', 'utc') * 1000 AS time, score FROM (
      SELECT 'session' AS kind, date, avg(painNow) AS score FROM SessionFeedback GROUP BY 2
      UNION ALL SELECT 'map', date, max(score) FROM (
        SELECT substr(at, 1, 10) AS date, avg(score) AS score FROM PainFact
        WHERE score IS NOT NULL GROUP BY 1, painId
      ) GROUP BY 2
    ) WHERE date BETWEEN ?1 AND ?2
  ),
  span AS (SELECT min(time) AS first, max(time) - min(time) + 1 AS length FROM day)
  SELECT kind, avg(time) AS time, min(time) AS firstTime, max(time) AS lastTime,
    avg(score) AS score, count(*) AS count
  FROM day, span GROUP BY kind, CAST((day.time - first) * ?3 / length AS INTEGER)
  ORDER BY 2`;

/** The pain scores between two dates, oldest first, averaged to at most `most` of each kind. */
export const readTrend = async (db: Database, from: string, today: string, most = 80) =>
  trendPointSchema.array().parse(await db.read(TREND, [from, today, most]));
