import { nanoid } from '@reduxjs/toolkit';

import {
  putPreventionResult,
  readLatestResult,
  readPainTallies,
} from '@/platform/database/tables/prevention';
import { planPrevention } from '@/services/prevention/plan';
import type { CauseAnswers } from '@/types/prevention';

import { api, storedQuery } from '../api';
import type { AppThunk, Extra } from '../types';

const planFor = async ({ db, catalogue }: Extra, answers: CauseAnswers) =>
  planPrevention(answers, await readPainTallies(db), await catalogue());

export const preventionApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** The plan is worked out afresh, so it takes in pains recorded since the last answers. */
    prevention: storedQuery(build, async (extra) => {
      const result = await readLatestResult(extra.db);
      return { result, plan: await planFor(extra, result?.answers ?? {}) };
    }),
  }),
});

export const saveCauseAnswers =
  (answers: CauseAnswers): AppThunk =>
  async (_, __, extra) => {
    const { db, userId, now } = extra;
    const { chains } = await planFor(extra, answers);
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
