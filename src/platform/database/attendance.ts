import { z } from 'zod';

import type { Stamp } from '@/types/time';
import { dayOf } from '@/utils/dates';

import type { Database } from './types';

// A session has a date and no time, so on the day itself its feedback tells which came first.
const DONE_SINCE = `
  SELECT 1 FROM Session
  WHERE date BETWEEN ?1 AND ?4 AND status = 'done' AND (date > ?1 OR EXISTS (
    SELECT 1 FROM SessionFeedback WHERE sessionId = Session.id
      AND julianday(createdAt) > julianday(?2)
  ))
  LIMIT ?3`;

/** Stops counting at `enough`. With no `since`, every session that was done counts. */
export async function countSessionsDone(
  db: Database,
  since: Stamp | null,
  now: Stamp,
  enough: number
) {
  const rows = await db.read(DONE_SINCE, [dayOf(since ?? ''), since, enough, dayOf(now)]);
  return rows.length;
}

const dayRow = z.object({ date: z.string(), sessions: z.number() });

/** Sessions done on each local date from `from` on. */
export async function readSessionDays(db: Database, from: string) {
  const rows = await db.read(
    `SELECT date, count(*) AS sessions FROM Session
     WHERE date >= ? AND status = 'done' GROUP BY date`,
    [from]
  );
  return dayRow.array().parse(rows);
}
