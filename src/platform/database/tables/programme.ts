import { z } from 'zod';

import {
  programmeSchema,
  regenerationsSchema,
  sessionFeedbackSchema,
  sessionSchema,
  streakDaySchema,
  type Programme,
  type Regenerations,
  type Session,
  type SessionFeedback,
  type StreakDay,
} from '@/types/programme';

import { jsonColumn, upsert } from '../sql';
import type { Database, Statement } from '../types';

// `seq` gives the order, as a clock that was set back would not.
export const PROGRAMME_TABLES = [
  `CREATE TABLE Programme (
    seq INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, userId TEXT NOT NULL,
    painEntryId TEXT NOT NULL, createdAt TEXT NOT NULL, status TEXT NOT NULL,
    intensityLevel INTEGER NOT NULL, exercises TEXT NOT NULL, pains TEXT NOT NULL,
    startPain INTEGER NOT NULL, source TEXT NOT NULL, regenerationsToday INTEGER NOT NULL
  )`,
  `CREATE UNIQUE INDEX OneDraftOneActive ON Programme (status) WHERE status != 'archived'`,
  `CREATE TABLE Session (
    seq INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, programmeId TEXT NOT NULL,
    date TEXT NOT NULL, status TEXT NOT NULL, exerciseIds TEXT NOT NULL,
    completedExerciseIds TEXT NOT NULL, skippedExerciseIds TEXT NOT NULL,
    hurtExerciseIds TEXT NOT NULL
  )`,
  'CREATE INDEX SessionByDate ON Session (date, status)',
  `CREATE TABLE SessionFeedback (
    seq INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, sessionId TEXT NOT NULL UNIQUE,
    createdAt TEXT NOT NULL, date TEXT NOT NULL, painNow INTEGER NOT NULL,
    effort TEXT NOT NULL, hurtExerciseIds TEXT NOT NULL, startPain INTEGER NOT NULL,
    level INTEGER NOT NULL
  )`,
  // Running totals, so that start-up never reads the whole history.
  'CREATE TABLE HurtMovement (id TEXT PRIMARY KEY, times INTEGER NOT NULL)',
  `CREATE TABLE StreakDay (
    id TEXT PRIMARY KEY, utcOffset INTEGER NOT NULL, streak INTEGER NOT NULL
  )`,
  `CREATE TABLE Regenerations (
    id TEXT PRIMARY KEY, date TEXT NOT NULL, count INTEGER NOT NULL
  )`,
];

/** About twelve weeks of daily sessions. */
const RECENT_FEEDBACK = 90;
const RECENT_STREAK_DAYS = 14;

const idsColumn = jsonColumn(sessionSchema.shape.exerciseIds);
const programmeRow = programmeSchema.extend({
  exercises: jsonColumn(programmeSchema.shape.exercises),
  pains: jsonColumn(programmeSchema.shape.pains.element.strip().array()),
  leftOut: jsonColumn(programmeSchema.shape.leftOut),
  refused: jsonColumn(programmeSchema.shape.refused),
});
const sessionRow = sessionSchema.extend({
  exerciseIds: idsColumn,
  exercises: programmeRow.shape.exercises,
  completedExerciseIds: idsColumn,
  skippedExerciseIds: idsColumn,
  hurtExerciseIds: idsColumn,
});
const feedbackRow = sessionFeedbackSchema.extend({
  hurtExerciseIds: idsColumn,
  programmeId: z.string().nullable(),
});
const hurtRow = z.object({ id: z.string(), times: z.number() });

// The pains that it was made for stand once, in its entry.
const storedProgramme = programmeSchema.omit({ pains: true });
const PROGRAMMES = `SELECT *, (SELECT entries FROM PainEntry WHERE id = painEntryId) AS pains
  FROM Programme`;

export const putProgramme = (programme: Programme) =>
  upsert('Programme', storedProgramme.parse(programme));

export const DROP_DRAFT: Statement = [`DELETE FROM Programme WHERE status = 'draft'`];

export const putSession = (session: z.input<typeof sessionSchema>) =>
  upsert('Session', session);

/** Older sessions need only their ids, which keeps the file small. */
export const keepCopiesOf = (newest: Session, earlier: Session | null): Statement => [
  `UPDATE Session SET exercises = '[]' WHERE exercises != '[]' AND id NOT IN (?, ?)`,
  [newest.id, earlier?.id ?? ''],
];

export const putFeedback = (feedback: SessionFeedback) =>
  upsert('SessionFeedback', sessionFeedbackSchema.parse(feedback));

export const dropFeedback = (sessionId: string): Statement => [
  'DELETE FROM SessionFeedback WHERE sessionId = ?',
  [sessionId],
];

const putHurt = (row: z.infer<typeof hurtRow>) => upsert('HurtMovement', row);

export const putHurts = (counts: Record<string, number>) =>
  Object.entries(counts).map(([id, times]) => putHurt({ id, times }));

export const putStreakDay = ({ date, ...day }: StreakDay) =>
  upsert('StreakDay', { id: date, ...day });

export const putRegenerations = (used: Regenerations) =>
  upsert('Regenerations', { id: 'latest', ...used });

export const readProgramme = async (db: Database, id: string) =>
  programmeRow.parse((await db.read(`${PROGRAMMES} WHERE id = ?`, [id]))[0]);

export async function readRatedSession(db: Database, feedbackId: string) {
  const [row] = await db.read('SELECT * FROM SessionFeedback WHERE id = ?', [feedbackId]);
  if (!row) {
    return undefined;
  }
  const feedback = feedbackRow.omit({ programmeId: true }).parse(row);
  const [session] = await db.read('SELECT * FROM Session WHERE id = ?', [
    feedback.sessionId,
  ]);
  return { feedback, session: sessionRow.parse(session) };
}

const EARLIER_SESSION = `SELECT * FROM Session
  WHERE seq < (SELECT max(seq) FROM Session) AND kind = 'daily'
    AND (completedExerciseIds != '[]' OR hurtExerciseIds != '[]')
  ORDER BY seq DESC LIMIT 1`;

/** All that Today needs, which does not grow with the history. */
export async function readProgrammeState(db: Database) {
  const read = async <T>(row: z.ZodType<T>, sql: string) =>
    z.array(row).parse(await db.read(sql));
  const [programmes, sessions, earlier, feedback, hurts, streakDays, regenerations] =
    await Promise.all([
      read(programmeRow, `${PROGRAMMES} WHERE status != 'archived'`),
      read(sessionRow, 'SELECT * FROM Session ORDER BY seq DESC LIMIT 1'),
      read(sessionRow, EARLIER_SESSION),
      read(
        feedbackRow,
        `SELECT *, (SELECT programmeId FROM Session WHERE id = sessionId) AS programmeId
         FROM SessionFeedback ORDER BY seq DESC LIMIT ${RECENT_FEEDBACK}`
      ),
      read(hurtRow, 'SELECT * FROM HurtMovement'),
      read(
        streakDaySchema,
        `SELECT id AS date, * FROM StreakDay ORDER BY id DESC LIMIT ${RECENT_STREAK_DAYS}`
      ),
      read(regenerationsSchema, 'SELECT * FROM Regenerations'),
    ]);
  return {
    active: programmes.find(({ status }) => status === 'active') ?? null,
    draft: programmes.find(({ status }) => status === 'draft') ?? null,
    session: sessions[0] ?? null,
    earlier: earlier[0] ?? null,
    feedback: feedback.reverse(),
    hurts: Object.fromEntries(hurts.map(({ id, times }) => [id, times])),
    streakDays,
    regenerations: regenerations[0] ?? null,
  };
}
