import { Router, type Response } from 'express';

import { exercisesByIds } from '@/services/catalogue/lookup';
import { planSession } from '@/services/programme/planner';
import type { Catalogue } from '@/types/catalogue';
import { rankRequestSchema, type RankResponse } from '@/types/rank';
import { unique } from '@/utils/collections';

import { accountOf, type Sessions } from '../auth/sessions';
import { bodyOf, jsonBody } from '../http/body';
import { callerLeft } from '../http/callerLeft';
import { Refusal } from '../http/errors';
import { perMinute } from '../http/rateLimit';
import { askModel, type Model } from './model';

interface Options {
  catalogue: Catalogue;
  sessions: Sessions;
  rateLimit: number;
  model?: Model;
}

export function createRankRouter({ catalogue, sessions, rateLimit, model }: Options) {
  return Router().post(
    '/programme/rank',
    sessions.requireSession,
    perMinute(rateLimit, { keyGenerator: (_request, response) => accountOf(response) }),
    jsonBody,
    async (request, response: Response<RankResponse>) => {
      const asked = bodyOf(request, rankRequestSchema);
      const shortlist = exercisesByIds(catalogue, unique(asked.exerciseIds));
      if (shortlist.length === 0) {
        throw new Refusal(422, 'None of these exercises is in the catalogue.');
      }
      if (!model) {
        response.json({ exerciseIds: planSession(asked, catalogue), source: 'planner' });
        return;
      }
      const exerciseIds = await askModel(model, asked, shortlist, callerLeft(response));
      response.json({ exerciseIds, source: 'model' });
    }
  );
}
