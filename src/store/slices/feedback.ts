import { nanoid } from '@reduxjs/toolkit';

import {
  dropFeedback,
  putFeedback,
  putHurts,
  putProgramme,
  putSession,
  readProgramme,
  readProgrammeState,
  readRatedSession,
} from '@/platform/database/tables/programme';
import type { Statement } from '@/platform/database/types';
import { exercisesByIds } from '@/services/catalogue/lookup';
import { recountHurts } from '@/services/programme/hurts';
import { concernOf, heldAt, levelAfter } from '@/services/programme/intensity';
import { reviewExercises } from '@/services/programme/review';
import { isFresh } from '@/services/programme/session';
import type { FeedbackAnswers, Session, SessionFeedback } from '@/types/programme';
import { stampOf } from '@/utils/dates';

import type { AppThunk } from '../types';
import {
  programmeSaved,
  selectCurrentPain,
  selectLastFeedback,
  selectUnratedSession,
  type ProgrammeState,
} from './programme';
import { inTurn, needsOf } from './programmeSteps';

/** A session with nothing completed cannot have shown that the level is too easy. */
function levelChangeOf(
  session: Session,
  { level, startPain, ...given }: SessionFeedback
) {
  const isUnproven = session.status !== 'done' && given.effort === 'easy';
  return levelAfter(level, startPain, isUnproven ? { ...given, effort: 'right' } : given);
}

/** Gives a session another feedback, or none, with all that follows, in one transaction. */
const replaceFeedback =
  (
    session: Session,
    { before, after }: { before?: SessionFeedback; after?: SessionFeedback },
    news: ProgrammeState['news'] = { swaps: [] }
  ): AppThunk =>
  async (dispatch, getState, { catalogue, db }) => {
    const content = await catalogue();
    const state = getState();
    const { active, hurts } = state.programme;
    // The marks made in the player stand until a feedback says otherwise.
    const sore = (feedback?: SessionFeedback) =>
      exercisesByIds(content, (feedback ?? session).hurtExerciseIds);
    const counts = recountHurts(hurts, sore(before), sore(after));
    const statements: Statement[] = [
      putSession({ ...session, feedbackDeclined: !after }),
      after ? putFeedback(after) : dropFeedback(session.id),
      ...putHurts(counts),
    ];

    if (active) {
      const setsLevel =
        session.programmeId === active.id &&
        (!before || before.id === selectLastFeedback(state)?.id);
      const change = setsLevel && after ? levelChangeOf(session, after) : undefined;
      const undone = setsLevel ? before?.level : undefined;
      const intensityLevel = change?.to ?? undone ?? active.intensityLevel;
      const needs = needsOf(
        state,
        { ...active, intensityLevel },
        { ...hurts, ...counts }
      );
      const { exercises, swaps } = reviewExercises(active.exercises, content, needs);
      statements.push(
        putProgramme({ ...active, intensityLevel: needs.level, exercises })
      );
      news = { ...news, level: change && heldAt(needs.level, change), swaps };
    }
    await db.write(statements);
    dispatch(programmeSaved({ ...(await readProgrammeState(db)), news }));
  };

/** Saves it only once. One that comes late is dated when its session was played. */
export const submitFeedback = (answers: FeedbackAnswers): AppThunk =>
  inTurn(async (dispatch, getState, { db, now }) => {
    const session = selectUnratedSession(getState());
    if (!session) {
      return;
    }
    const { startPain, intensityLevel } = await readProgramme(db, session.programmeId);
    const time = stampOf(now());
    const playedAt = session.playedAt ?? stampOf(new Date(`${session.date}T12:00:00`));
    const after = {
      ...answers,
      id: nanoid(),
      sessionId: session.id,
      createdAt: isFresh(session, time) ? time : playedAt,
      date: session.date,
      startPain,
      level: intensityLevel,
    };
    const concern = concernOf(session, after, selectCurrentPain(getState()));
    await dispatch(replaceFeedback(session, { after }, { concern, swaps: [] }));
  });

export const declineFeedback = (): AppThunk =>
  inTurn(async (dispatch, getState) => {
    const session = selectUnratedSession(getState());
    if (session) {
      await dispatch(replaceFeedback(session, {}));
    }
  });

const amendFeedback = (
  id: string,
  amend: (before: SessionFeedback) => SessionFeedback | undefined
): AppThunk =>
  inTurn(async (dispatch, _, { db }) => {
    const rated = await readRatedSession(db, id);
    if (rated) {
      const { session, feedback: before } = rated;
      await dispatch(replaceFeedback(session, { before, after: amend(before) }));
    }
  });

/** Keeps the feedback's own date. If it is the newest, the level is worked out again. */
export const correctFeedback = (id: string, painNow: number) =>
  amendFeedback(id, (before) => ({ ...before, painNow }));

/** The session stays done. If the feedback was the newest, its level change is undone. */
export const deleteFeedback = (id: string) => amendFeedback(id, () => undefined);
