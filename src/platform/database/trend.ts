import { z } from 'zod';

import { painDescriptionSchema } from '@/types/painFact';
import { trendPointSchema, type Trend, type TrendLine } from '@/types/trend';
import { groupBy, lastOf } from '@/utils/collections';
import { daysBetween } from '@/utils/dates';

import { jsonColumn } from './sql';
import { FACT_DAY } from './tables/diary';
import type { Database } from './types';

const MOST_GONE = 3;

const POINTS = `
  WITH daily AS (
    SELECT painId, ${FACT_DAY} AS day, avg(score) AS score, count(*) AS count FROM PainFact
    WHERE ${FACT_DAY} BETWEEN ?1 AND ?2 AND score IS NOT NULL GROUP BY day, painId
    UNION ALL SELECT NULL, date, avg(painNow), count(*) FROM SessionFeedback
    WHERE date BETWEEN ?1 AND ?2 GROUP BY date
  )
  SELECT painId, min(day) AS first, max(day) AS last, avg(score) AS score,
    count(*) AS days, sum(count) AS count
  FROM (SELECT *, ntile(?3) OVER (PARTITION BY painId ORDER BY day) AS part FROM daily)
  GROUP BY painId, part ORDER BY first`;

const DESCRIPTIONS = `
  SELECT painId, ${FACT_DAY} AS day, description, (
    SELECT iif(ended, ${FACT_DAY}, NULL) FROM PainFact WHERE painId = described.painId
    ORDER BY time DESC, seq DESC LIMIT 1
  ) AS goneOn, (
    SELECT ${FACT_DAY} FROM PainFact INDEXED BY Endings
    WHERE painId = described.painId AND ended = 1 ORDER BY time DESC LIMIT 1
  ) AS wentOn
  FROM PainFact AS described INDEXED BY Descriptions
  WHERE description IS NOT NULL AND day <= ? ORDER BY time, seq`;

const pointsSchema = trendPointSchema.extend({ painId: z.string().nullable() }).array();
const descriptionsSchema = z
  .object({
    painId: z.string(),
    day: z.string(),
    description: jsonColumn(painDescriptionSchema),
    goneOn: z.string().nullable(),
    wentOn: z.string().nullable(),
  })
  .array();

/**
 * Lines of at most `most` points: for each pain on the map, for the few that went last, and for
 * the scores after exercise. With no `from`, it is the whole history.
 */
export async function readTrend(
  db: Database,
  { from = '', to }: { from?: string; to: string },
  most: number
): Promise<Trend> {
  const points = pointsSchema.parse(await db.read(POINTS, [from, to, most]));
  const described = descriptionsSchema.parse(await db.read(DESCRIPTIONS, [to]));
  const pointsOf = (id: string | null) => points.filter(({ painId }) => painId === id);
  const scored = groupBy(described, ({ painId }) => painId).filter(
    ([{ painId }]) => pointsOf(painId).length > 0
  );
  const gone = scored
    .filter(([{ goneOn }]) => goneOn)
    .sort(([a], [b]) => daysBetween(a.goneOn ?? to, b.goneOn ?? to));
  const ofPains = [
    ...scored.filter((own) => !gone.includes(own)),
    ...gone.slice(0, MOST_GONE),
  ].map((own): TrendLine => {
    const [{ painId: id, goneOn, wentOn, description }] = own;
    const before = own.filter(({ day }) => day < from).length;
    const during = own.slice(Math.max(0, before - 1)).map((one) => one.description);
    return {
      points: pointsOf(id),
      pain: {
        id,
        goneOn,
        wentOn: wentOn && wentOn >= from ? wentOn : null,
        during,
        now: lastOf(during) ?? description,
      },
    };
  });
  return {
    omitted: gone.slice(MOST_GONE).length,
    span: { from: from || (points[0]?.first ?? to), to },
    lines: [...ofPains, { points: pointsOf(null) }].filter(
      (line) => line.points.length > 0
    ),
  };
}
