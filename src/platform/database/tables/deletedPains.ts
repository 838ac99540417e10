import type { Database } from '../types';

const DELETED = 'NOT IN (SELECT painId FROM PainFact WHERE description IS NOT NULL)';
const ENTRIES = `FROM PatternEntry WHERE painId ${DELETED}`;
const HABITS = `FROM Habit WHERE painId IS NOT NULL AND painId ${DELETED}`;
const SCORES = "FROM json_each(about, '$.scores')";
const VISITS = `WHERE EXISTS (SELECT 1 ${SCORES} WHERE key ${DELETED})`;

/** Erases what patterns and the plan hold of pains that have no fact left. */
export async function forgetDeletedPains(db: Database) {
  const left = await db.read(
    `SELECT 1 ${ENTRIES} UNION SELECT 1 ${HABITS} UNION SELECT 1 FROM Appointment ${VISITS}`
  );
  if (left.length > 0) {
    await db.write([
      [`DELETE ${ENTRIES}`],
      [`DELETE FROM HabitTick WHERE habitId IN (SELECT id ${HABITS})`],
      [`DELETE ${HABITS}`],
      [
        `UPDATE Appointment SET about = json_set(about, '$.scores', json((
          SELECT json_group_object(key, value) ${SCORES} WHERE NOT key ${DELETED}
        ))) ${VISITS}`,
      ],
    ]);
  }
}
