// What the generation, session and feedback thunks share.
import {
  keepCopiesOf,
  putSession,
  putStreakDay,
} from '@/platform/database/tables/programme';
import type { Database, Statement } from '@/platform/database/types';
import { localDay, streakDayFor } from '@/services/programme/days';
import { retiredBy } from '@/services/programme/hurts';
import type { Needs } from '@/services/programme/needs';
import { needsFor } from '@/services/programme/person';
import { markClosed, isOpen } from '@/services/programme/session';
import type { Programme, Session } from '@/types/programme';
import { PlainError } from '@/utils/errors';
import { createQueue } from '@/utils/queue';

import type { AppThunk, RootState } from '../types';
import { selectBlocked, selectExercisedPains, selectPerson } from './health';
import { programmeSaved, selectLastTried, type ProgrammeState } from './programme';

const queues = new WeakMap<Database, ReturnType<typeof createQueue>>();

/** Each change reads the state that the one before left, so a double tap counts once. */
export const inTurn =
  <T>(thunk: AppThunk<T>): AppThunk<T> =>
  (dispatch, _, { db }) => {
    const queue = queues.get(db) ?? createQueue();
    queues.set(db, queue);
    return queue(() => dispatch(thunk));
  };

/** One transaction. The screen sees the change only once it is on disk. */
export const save =
  (statements: Statement[], change: Partial<ProgrammeState>): AppThunk =>
  async (dispatch, _, { db }) => {
    await db.write(statements);
    dispatch(programmeSaved(change));
  };

/** Saves the newest session. Once `done`, it extends the streak in the same transaction. */
export const saveSession =
  (
    session: Session,
    more: Statement[] = [],
    change: Partial<ProgrammeState> = {}
  ): AppThunk =>
  (dispatch, getState, { now }) => {
    const before = getState().programme;
    const statements = [putSession(session), ...more];
    const after = { ...change, session };
    if (session.id !== before.session?.id) {
      after.earlier = selectLastTried(getState());
      statements.push(keepCopiesOf(session, after.earlier));
    }
    if (session.status === 'done') {
      const { date } = session;
      const day = streakDayFor(before.streakDays, { ...localDay(now()), date });
      after.streakDays = [day, ...before.streakDays.filter((old) => old.date !== date)];
      statements.push(putStreakDay(day));
    }
    return dispatch(save(statements, after));
  };

/** Files the open session, if there is one, under the day on which it began. */
export const closeSession: AppThunk = async (dispatch, getState) => {
  const { session } = getState().programme;
  if (session && isOpen(session)) {
    await dispatch(saveSession(markClosed(session)));
  }
};

export function refuseIfBlocked(state: RootState) {
  if (selectBlocked(state)) {
    throw new PlainError('Exercise is paused until you have had medical advice.');
  }
}

/** A pain that has left the map still counts while the programme works its place. */
export const personOf = (state: RootState) => ({
  ...selectPerson(state),
  pains: selectExercisedPains(state),
});

export const needsOf = (
  state: RootState,
  {
    pains,
    intensityLevel,
    leftOut,
  }: Pick<Programme, 'pains' | 'intensityLevel' | 'leftOut'>,
  hurts = state.programme.hurts
): Needs => ({
  ...needsFor(personOf(state), pains, intensityLevel),
  retiredMovements: retiredBy(hurts),
  leftOut,
});
