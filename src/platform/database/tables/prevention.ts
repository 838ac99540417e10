import {
  painTallySchema,
  preventionResultSchema,
  type PainTally,
  type PreventionResult,
} from '@/types/prevention';

import { jsonColumn, upsert } from '../sql';
import type { Database } from '../types';

export const PREVENTION_TABLES = [
  `CREATE TABLE PreventionResult (
    seq INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, userId TEXT NOT NULL,
    answers TEXT NOT NULL, chainIds TEXT NOT NULL, createdAt TEXT NOT NULL
  )`,
];

const resultRow = preventionResultSchema.extend({
  answers: jsonColumn(preventionResultSchema.shape.answers),
  chainIds: jsonColumn(preventionResultSchema.shape.chainIds),
});

const tallyRow = painTallySchema.extend({
  triggers: jsonColumn(painTallySchema.shape.triggers.array()).transform((lists) => [
    ...new Set(lists.flat()),
  ]),
});

export const putPreventionResult = (result: PreventionResult) =>
  upsert('PreventionResult', preventionResultSchema.parse(result));

export async function readLatestResult(db: Database) {
  const [row] = await db.read('SELECT * FROM PreventionResult ORDER BY seq DESC LIMIT 1');
  return row && resultRow.parse(row);
}

/** One row for each place that has ever hurt, with the days on which it was scored. */
export async function readPainTallies(db: Database): Promise<PainTally[]> {
  const rows = await db.read(
    `SELECT description ->> 'regionCode' AS regionCode, description ->> 'side' AS side,
       max(days) AS times, avg(score) AS averageIntensity,
       '[' || group_concat(DISTINCT description -> 'triggers') || ']' AS triggers
     FROM (SELECT painId, description FROM PainFact WHERE description IS NOT NULL)
     JOIN (
       SELECT painId, count(*) AS days, avg(score) AS score FROM (
         SELECT painId, avg(score) AS score FROM PainFact WHERE score IS NOT NULL
         GROUP BY painId, substr(at, 1, 10)
       ) GROUP BY painId
     ) USING (painId)
     GROUP BY 1, 2`
  );
  return rows.map((row) => tallyRow.parse(row));
}
