import { nanoid } from '@reduxjs/toolkit';

import { putHurts, putProgramme } from '@/platform/database/tables/programme';
import { gentleExercises } from '@/services/programme/gentle';
import { recountHurts } from '@/services/programme/hurts';
import { reviewExercises } from '@/services/programme/review';
import {
  canResume,
  newSession,
  nextExercise,
  resumeWith,
  withOutcome,
  type Outcome,
} from '@/services/programme/session';
import type { Exercise } from '@/types/exercise';
import type { Session } from '@/types/programme';
import { stampOf } from '@/utils/dates';
import { PlainError } from '@/utils/errors';

import type { AppThunk, RootState } from '../types';
import { draftNeedsOf } from './draftBasis';
import { selectBlocked, selectCheckInDue } from './health';
import { programmeSaved } from './programme';
import {
  closeSession,
  inTurn,
  needsOf,
  refuseIfBlocked,
  save,
  saveSession,
} from './programmeSteps';

const NO_EXERCISES: Exercise[] = [];

export const selectSession = (state: RootState) => state.programme.session;

export const selectSessionExercises = (state: RootState) =>
  selectSession(state)?.exercises ?? NO_EXERCISES;

/** The first that has not been dealt with. Undefined once the session has ended. */
export function selectCurrentExercise(state: RootState) {
  const session = selectSession(state);
  return session ? nextExercise(session) : undefined;
}

const review: AppThunk = async (dispatch, getState, { catalogue, now }) => {
  const left = selectSession(getState());
  if (left?.status === 'in_progress' && !canResume(left, stampOf(now()))) {
    await dispatch(closeSession);
  }
  const content = await catalogue();
  const { active: before, news } = getState().programme;
  if (!before || selectBlocked(getState())) {
    return;
  }
  const needs = needsOf(getState(), before);
  const { exercises, swaps } = reviewExercises(before.exercises, content, needs);
  const text = (list: Exercise[]) =>
    JSON.stringify(list.map((e) => Object.entries(e).sort()));
  if (text(exercises) !== text(before.exercises)) {
    const active = { ...before, intensityLevel: needs.level, exercises };
    await dispatch(
      save([putProgramme(active)], {
        active,
        news: { ...news, swaps: [...news.swaps, ...swaps] },
      })
    );
  }
};

/**
 * Files a session that was left on another day, and applies the newest answers, pains and
 * catalogue to the active programme.
 */
export const reviewProgramme = (): AppThunk => inTurn(review);

/**
 * Reviews the programme, then resumes the open session or begins a new one. A `gentle` one,
 * for a bad day, needs no programme or unlock and changes no level.
 */
export const startSession = (kind: Session['kind'] = 'daily'): AppThunk =>
  inTurn(async (dispatch, getState, { catalogue, now }) => {
    const told = getState().programme.news.swaps.length;
    const content = await catalogue();
    await dispatch(review);
    const state = getState();
    refuseIfBlocked(state);
    if (selectCheckInDue(state, now())) {
      throw new PlainError('Please answer the quick check before you exercise.');
    }
    const { active, session, news } = state.programme;
    const exercises =
      kind === 'gentle'
        ? gentleExercises(content, draftNeedsOf(state))
        : active?.exercises;
    if (!exercises?.length) {
      throw new PlainError('There is no exercise to do. Map your pain to get some.');
    }
    const time = stampOf(now());
    if (session?.kind === kind && canResume(session, time)) {
      await dispatch(saveSession(resumeWith(session, exercises)));
    } else {
      // One that was opened and never begun leaves no trace.
      const unused = session?.status === 'pending' ? session.id : undefined;
      if (!unused) {
        await dispatch(closeSession);
      }
      const plan = { id: unused ?? nanoid(), programmeId: active?.id ?? '' };
      await dispatch(saveSession(newSession({ ...plan, kind, exercises }, time)));
    }
    dispatch(programmeSaved({ news: { swaps: news.swaps.slice(told) } }));
  });

/** The last exercise ends the session. A hurt counts at once, whatever becomes of the feedback. */
export const recordExercise = ({
  exerciseId,
  outcome,
}: {
  exerciseId: number;
  outcome: Outcome;
}): AppThunk =>
  inTurn(async (dispatch, getState, { now }) => {
    refuseIfBlocked(getState());
    const { session: before, hurts } = getState().programme;
    const session = before && withOutcome(before, exerciseId, outcome, stampOf(now()));
    if (session && session !== before) {
      const sore = session.exercises.filter(({ id }) => id === exerciseId);
      const counts = outcome === 'hurt' ? recountHurts(hurts, [], sore) : {};
      await dispatch(
        saveSession(session, putHurts(counts), { hurts: { ...hurts, ...counts } })
      );
    }
  });

/** Ends the session where it is. What was done counts. */
export const finishSession = (): AppThunk => inTurn(closeSession);
