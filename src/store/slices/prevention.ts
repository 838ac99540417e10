import { nanoid } from '@reduxjs/toolkit';

import {
  putPreventionResult,
  readLatestResult,
  readPainTallies,
} from '@/platform/database/tables/prevention';
import { planPrevention } from '@/services/prevention/plan';
import type { CauseAnswers, PreventionPlan, PreventionResult } from '@/types/prevention';

import type { AppThunk } from '../types';

const planFor =
  (answers: CauseAnswers): AppThunk<PreventionPlan> =>
  async (_, __, { db, catalogue }) =>
    planPrevention(answers, await readPainTallies(db), await catalogue());

/** The plan is worked out afresh, so it takes in pains recorded since the last answers. */
export const fetchPrevention =
  (): AppThunk<{ plan: PreventionPlan; result?: PreventionResult }> =>
  async (dispatch, _, { db }) => {
    const result = await readLatestResult(db);
    return { result, plan: await dispatch(planFor(result?.answers ?? {})) };
  };

export const saveCauseAnswers =
  (answers: CauseAnswers): AppThunk =>
  async (dispatch, _, { db, userId, now }) => {
    const { chains } = await dispatch(planFor(answers));
    await db.write([
      putPreventionResult({
        id: nanoid(),
        userId,
        answers,
        chainIds: chains.map(({ chain }) => chain.id),
        createdAt: now().toISOString(),
      }),
    ]);
  };
