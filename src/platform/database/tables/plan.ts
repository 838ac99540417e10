import { z } from 'zod';

import {
  appointmentSchema,
  goalSchema,
  habitSchema,
  type Appointment,
  type Goal,
  type Plan,
  type StoredHabit,
} from '@/types/plan';

import { jsonColumn, upsert } from '../sql';
import type { Database, Statement } from '../types';

export const PLAN_TABLES = [
  `CREATE TABLE Habit (
    seq INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, code TEXT NOT NULL, label TEXT NOT NULL,
    painId TEXT, answerId TEXT, restful INTEGER, startedAt TEXT NOT NULL, endedAt TEXT,
    baseline TEXT NOT NULL, reviews TEXT NOT NULL
  )`,
  'CREATE TABLE HabitTick (habitId TEXT NOT NULL, day TEXT NOT NULL, PRIMARY KEY (habitId, day))',
  `CREATE TABLE Appointment (
    seq INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, clinician TEXT NOT NULL, day TEXT,
    bookedAt TEXT NOT NULL, doneAt TEXT, about TEXT NOT NULL, questions TEXT NOT NULL,
    results TEXT NOT NULL, note TEXT NOT NULL
  )`,
  `CREATE TABLE Goal (
    seq INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, activity TEXT NOT NULL,
    scores TEXT NOT NULL, endedAt TEXT
  )`,
];

const habitRow = habitSchema.extend({
  baseline: jsonColumn(habitSchema.shape.baseline),
  reviews: jsonColumn(habitSchema.shape.reviews),
  days: jsonColumn(z.array(z.iso.date())),
  daysDone: z.number(),
});
const appointmentRow = appointmentSchema.extend({
  about: jsonColumn(appointmentSchema.shape.about),
  questions: jsonColumn(appointmentSchema.shape.questions),
  results: jsonColumn(appointmentSchema.shape.results),
});
const goalRow = goalSchema.extend({ scores: jsonColumn(goalSchema.shape.scores) });

export const putHabit = (habit: StoredHabit) => upsert('Habit', habitSchema.parse(habit));
export const putGoal = (goal: Goal) => upsert('Goal', goalSchema.parse(goal));
export const putAppointment = (appointment: Appointment) =>
  upsert('Appointment', appointmentSchema.parse(appointment));

export const dropFromPlan = (
  table: 'Habit' | 'Appointment' | 'Goal',
  id: string
): Statement => [`DELETE FROM ${table} WHERE id = ?`, [id]];

export const setTick = (habitId: string, day: string, done: boolean): Statement => [
  done
    ? 'INSERT OR IGNORE INTO HabitTick (habitId, day) VALUES (?, ?)'
    : 'DELETE FROM HabitTick WHERE habitId = ? AND day = ?',
  [habitId, z.iso.date().parse(day)],
];

export async function readPlan(db: Database): Promise<Plan> {
  const [habits, appointments, goals] = await Promise.all([
    db.read(
      `SELECT *, (SELECT count(*) FROM HabitTick WHERE habitId = Habit.id) AS daysDone,
         (SELECT json_group_array(day) FROM (
           SELECT day FROM HabitTick WHERE habitId = Habit.id ORDER BY day DESC LIMIT 28
         )) AS days
       FROM Habit ORDER BY seq`
    ),
    db.read('SELECT * FROM Appointment ORDER BY seq'),
    db.read('SELECT * FROM Goal ORDER BY seq'),
  ]);
  return {
    habits: habitRow.array().parse(habits),
    appointments: appointmentRow.array().parse(appointments),
    goals: goalRow.array().parse(goals),
  };
}
