import { MAX_PAINS } from '@/types/pain';
import { trendPointSchema } from '@/types/trend';

import type { Database } from './types';

const AT = 'unixepoch(createdAt)';

// A map's score is that of its worst pain. An index can hold no subquery, so no json_each.
const WORST = `max(${Array.from(
  { length: MAX_PAINS },
  (_, index) => `ifnull(entries ->> '$[${index}].intensity', 0)`
).join(', ')})`;

/** They hold all that the query needs, so it parses no date and no JSON. */
export const TREND_INDEXES = [
  `CREATE INDEX SessionScores ON SessionFeedback (${AT}, painNow)`,
  `CREATE INDEX MapScores ON PainEntry (${AT}, ${WORST})`,
];

const edge = (end: 'min' | 'max') => `(SELECT ${end}(at) FROM (
  SELECT ${end}(${AT}) AS at FROM SessionFeedback WHERE ${AT} >= ?1
  UNION ALL SELECT ${end}(${AT}) FROM PainEntry WHERE ${AT} >= ?1
))`;

const averaged = (kind: string, table: string, score: string) => `
  SELECT '${kind}' AS kind, avg(${AT}) * 1000 AS time, min(${AT}) * 1000 AS firstTime,
    max(${AT}) * 1000 AS lastTime, avg(${score}) AS score, count(*) AS count
  FROM stretch CROSS JOIN ${table} ON ${AT} >= start AND ${AT} < start + seconds
  GROUP BY start`;

const TREND = `
  WITH RECURSIVE span AS (SELECT ${edge('min')} AS first, ${edge('max')} AS last),
  stretch AS (
    SELECT first AS start, CAST((last - first) / ?2 AS INTEGER) + 1 AS seconds, last FROM span
    UNION ALL SELECT start + seconds, seconds, last FROM stretch WHERE start + seconds <= last
  )
  ${averaged('session', 'SessionFeedback', 'painNow')}
  UNION ALL ${averaged('map', 'PainEntry', WORST)}
  ORDER BY time`;

/** The pain scores from a time on, oldest first, averaged to at most `most` of each kind. */
export const readTrend = async (db: Database, from = 0, most = 80) =>
  trendPointSchema.array().parse(await db.read(TREND, [Math.floor(from / 1000), most]));
