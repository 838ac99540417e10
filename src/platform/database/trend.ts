import { trendPointSchema } from '@/types/report';

import type { Database } from './types';

const STRETCHES = 80;

// A map's score is that of its worst pain.
const TREND = `
  WITH scores AS MATERIALIZED (
    SELECT 'session' AS kind, unixepoch(createdAt) AS at, painNow AS score
    FROM SessionFeedback
    UNION ALL
    SELECT 'map', unixepoch(createdAt),
      (SELECT max(value ->> 'intensity') FROM json_each(entries))
    FROM PainEntry
  ), span AS (SELECT min(at) AS start, max(at) - min(at) + 1 AS seconds FROM scores)
  SELECT kind, avg(at) * 1000 AS time, avg(score) AS score, count(*) AS count
  FROM scores, span
  GROUP BY kind, (at - start) * ${STRETCHES} / seconds
  ORDER BY time`;

/** Every pain score so far, averaged so that ten years are no more points than a season. */
export const readTrend = async (db: Database) =>
  trendPointSchema.array().parse(await db.read(TREND));
