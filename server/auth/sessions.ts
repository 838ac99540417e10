import { subtle } from 'node:crypto';

import type { RequestHandler, Response } from 'express';
import { jwtVerify, SignJWT } from 'jose';

import type { Credentials } from '@/types/auth';

import { Refusal } from '../http/errors';

const NAME = 'pain-exercise-therapy';
const LIFETIME_SECONDS = 30 * 24 * 60 * 60;

/** The account of a request that has passed `requireSession`. */
export const accountOf = (response: Response) => String(response.locals.authSubject);

/** Signed tokens with nothing stored, so any copy with the same secret accepts them. */
export function createSessions(secret: string) {
  const key = subtle.importKey(
    'raw',
    Buffer.from(secret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify']
  );

  async function issue(authSubject: string): Promise<Credentials> {
    const expiry = Math.floor(Date.now() / 1000) + LIFETIME_SECONDS;
    const token = await new SignJWT()
      .setProtectedHeader({ alg: 'HS256' })
      .setIssuer(NAME)
      .setAudience(NAME)
      .setSubject(authSubject)
      .setExpirationTime(expiry)
      .sign(await key);
    return { token, authSubject, expiresAt: new Date(expiry * 1000).toISOString() };
  }

  const requireSession: RequestHandler = async (request, response, next) => {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1] ?? '';
    const { payload } = await jwtVerify(token, await key, {
      algorithms: ['HS256'],
      issuer: NAME,
      audience: NAME,
      requiredClaims: ['sub', 'exp'],
    }).catch(() => {
      response.set('WWW-Authenticate', 'Bearer');
      throw new Refusal(401, 'Please sign in again.');
    });
    response.locals.authSubject = payload.sub;
    next();
  };

  return { issue, requireSession };
}

export type Sessions = ReturnType<typeof createSessions>;
