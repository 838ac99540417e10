import { nanoid } from '@reduxjs/toolkit';

import {
  putProgramme,
  putSession,
  putStreakDay,
} from '@/platform/database/tables/programme';
import { localDate, localDay, streakDayFor } from '@/services/programme/days';
import { reviewExercises } from '@/services/programme/review';
import {
  isOpen,
  newSession,
  outcomeOf,
  resumed,
  withOutcome,
  type Outcome,
} from '@/services/programme/session';
import type { Exercise } from '@/types/exercise';
import type { Programme, Session } from '@/types/programme';
import { PlainError } from '@/utils/errors';

import type { AppThunk, RootState } from '../types';
import { selectRecord } from './health';
import { programmeSaved } from './programme';
import { inTurn, needsOf, refuseIfBlocked, save } from './programmeSteps';

const NO_EXERCISES: Exercise[] = [];

export const selectSession = (state: RootState) => state.programme.session;

export const selectSessionExercises = (state: RootState) =>
  state.programme.active?.exercises ?? NO_EXERCISES;

/** The first that has not been dealt with. Undefined once the session has ended. */
export function selectCurrentExercise(state: RootState) {
  const session = selectSession(state);
  return session && isOpen(session)
    ? selectSessionExercises(state).find(
        ({ id }) => session.exerciseIds.includes(id) && !outcomeOf(session, id)
      )
    : undefined;
}

/** A session that has just become `done` extends the streak in the same transaction. */
const saveSession =
  (session: Session): AppThunk =>
  (dispatch, getState, { now }) => {
    if (session.status !== 'done') {
      return dispatch(save([putSession(session)], { session }));
    }
    const days = getState().programme.streakDays;
    const day = streakDayFor(days, { ...localDay(now()), date: session.date });
    return dispatch(
      save([putSession(session), putStreakDay(day)], {
        session,
        streakDays: [day, ...days],
      })
    );
  };

/** An operation reported since the level was last set takes it back to the start. */
function levelNow(state: RootState, programme: Programme) {
  const { answers, answeredAt } = selectRecord(state);
  const reported = answeredAt['recent-surgery'] ?? '';
  const isNews = [programme, ...state.programme.feedback].every(
    ({ createdAt }) => createdAt < reported
  );
  return answers['recent-surgery'] && isNews ? 1 : programme.intensityLevel;
}

const review: AppThunk = async (dispatch, getState, { catalogue }) => {
  const content = await catalogue();
  const { active: before, news } = getState().programme;
  refuseIfBlocked(getState());
  if (!before) {
    return;
  }
  const intensityLevel = levelNow(getState(), before);
  const needs = needsOf(getState(), { ...before, intensityLevel });
  const { exercises, swaps } = reviewExercises(before.exercises, content, needs);
  const text = (list: Exercise[]) =>
    JSON.stringify(list.map((e) => Object.entries(e).sort()));
  if (text(exercises) !== text(before.exercises)) {
    const active = { ...before, intensityLevel, exercises };
    await dispatch(
      save([putProgramme(active)], {
        active,
        news: { ...news, swaps: [...news.swaps, ...swaps] },
      })
    );
  }
};

/** Applies the newest answers, pains and catalogue to the active programme. */
export const reviewProgramme = (): AppThunk => inTurn(review);

/** Reviews the programme, then resumes the open session or begins a new one. */
export const startSession = (): AppThunk =>
  inTurn(async (dispatch, getState, { now }) => {
    const told = getState().programme.news.swaps.length;
    await dispatch(review);
    const { active, session, news } = getState().programme;
    if (!active?.exercises.length) {
      throw new PlainError('There is no exercise to do. Map your pain to get some.');
    }
    const today = localDate(now());
    await dispatch(
      saveSession(
        session && isOpen(session)
          ? resumed(session, active, today)
          : newSession(nanoid(), active, today)
      )
    );
    dispatch(programmeSaved({ news: { swaps: news.swaps.slice(told) } }));
  });

/** The last exercise ends the session. A second outcome for an exercise is ignored. */
export const recordExercise = (result: {
  exerciseId: number;
  outcome: Outcome;
}): AppThunk =>
  inTurn(async (dispatch, getState, { now }) => {
    refuseIfBlocked(getState());
    const before = selectSession(getState());
    const session =
      before && withOutcome(before, result.exerciseId, result.outcome, localDate(now()));
    if (session && session !== before) {
      await dispatch(saveSession(session));
    }
  });
