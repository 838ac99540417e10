import { generateKeyPairSync } from 'node:crypto';

import { Router } from 'express';
import { SignJWT } from 'jose';
import { z } from 'zod';

import type { IdentityProvider } from '../auth/idTokens';
import { bodyOf, jsonBody } from '../http/body';

// Accounts are named from these two, so changing either hides what people have saved.
const ISSUER = 'urn:pain-exercise-therapy:local-issuer';
const DEFAULT_ACCOUNT = 'local';
const AUDIENCE = 'local-app';

const requestSchema = z.object({
  account: z.string().min(1).max(100).default(DEFAULT_ACCOUNT),
});

/** Stands where Google does: its ID tokens go through the same check. */
export function createLocalIssuer() {
  // An ID token is used at once, so its key need not outlive the process.
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  const provider: IdentityProvider = {
    issuers: [ISSUER],
    audiences: [AUDIENCE],
    keys: () => publicKey,
  };

  const routes = Router().post('/local/id-token', jsonBody, async (request, response) => {
    const idToken = await new SignJWT()
      .setProtectedHeader({ alg: 'ES256' })
      .setIssuer(ISSUER)
      .setAudience(AUDIENCE)
      .setSubject(bodyOf(request, requestSchema).account)
      .setExpirationTime('5m')
      .sign(privateKey);
    response.json({ idToken });
  });

  return { provider, routes };
}
