import { Router } from 'express';
import { z } from 'zod';

import { bodyOf, jsonBody } from '../http/body';
import { perMinute } from '../http/rateLimit';
import { authSubjectOf, type IdentityProvider } from './idTokens';
import { accountOf, type Sessions } from './sessions';

const signInSchema = z.object({ idToken: z.string().min(1) });

export function createAuthRouter(
  provider: IdentityProvider,
  sessions: Sessions,
  limit: number
) {
  return Router()
    .use(perMinute(limit), (_request, response, next) => {
      response.set('Cache-Control', 'no-store');
      next();
    })
    .post('/google', jsonBody, async (request, response) => {
      const { idToken } = bodyOf(request, signInSchema);
      response.json(await sessions.issue(await authSubjectOf(idToken, provider)));
    })
    .post('/renew', sessions.requireSession, async (_request, response) => {
      response.json(await sessions.issue(accountOf(response)));
    });
}
