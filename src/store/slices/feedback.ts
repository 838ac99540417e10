import { nanoid } from '@reduxjs/toolkit';

import {
  putFeedback,
  putHurt,
  putProgramme,
  RECENT_FEEDBACK,
} from '@/platform/database/tables/programme';
import { exercisesByIds } from '@/services/catalogue/lookup';
import { levelAfter } from '@/services/programme/intensity';
import { reviewExercises } from '@/services/programme/review';
import type { FeedbackAnswers } from '@/types/programme';
import { unique } from '@/utils/collections';

import type { AppThunk } from '../types';
import { selectUnratedSession } from './programme';
import { inTurn, needsOf, save } from './programmeSteps';

/** Saves the feedback with all that follows from it, in one transaction and only once. */
export const submitFeedback = (answers: FeedbackAnswers): AppThunk =>
  inTurn(async (dispatch, getState, { catalogue, now }) => {
    const content = await catalogue();
    const state = getState();
    const session = selectUnratedSession(state);
    const { active: before, feedback: earlier, hurts: hurtBefore } = state.programme;
    if (!session || !before) {
      return;
    }
    const feedback = {
      ...answers,
      id: nanoid(),
      sessionId: session.id,
      createdAt: now().toISOString(),
      date: session.date,
      startPain: before.startPain,
      level: before.intensityLevel,
    };

    const sore = unique(
      exercisesByIds(content, answers.hurtExerciseIds).map(({ movementId }) => movementId)
    ).map((id) => ({ id, times: (hurtBefore[id] ?? 0) + 1 }));
    const hurts = {
      ...hurtBefore,
      ...Object.fromEntries(sore.map(({ id, times }) => [id, times])),
    };

    // A session with nothing completed cannot have shown that the level is too easy.
    const isUnproven = session.status !== 'done' && answers.effort === 'easy';
    const level = levelAfter(before.intensityLevel, before.startPain, {
      painNow: answers.painNow,
      effort: isUnproven ? 'right' : answers.effort,
    });
    const moved = { ...before, intensityLevel: level.to };
    const { exercises, swaps } = reviewExercises(
      before.exercises,
      content,
      needsOf(state, moved, hurts)
    );
    const active = { ...moved, exercises };

    await dispatch(
      save([putFeedback(feedback), putProgramme(active), ...sore.map(putHurt)], {
        active,
        hurts,
        feedback: [...earlier, { ...feedback, programmeId: active.id }].slice(
          -RECENT_FEEDBACK
        ),
        news: { level, swaps },
      })
    );
  });
