import { createHash } from 'node:crypto';

import { errors, jwtVerify, type JWTVerifyGetKey } from 'jose';

import { Refusal } from '../http/errors';

/** Whoever vouches for the person signing in. */
export interface IdentityProvider {
  /** Every spelling of its name. The first one names the accounts. */
  issuers: [string, ...string[]];
  audiences: string[];
  keys: JWTVerifyGetKey;
}

const CLOCK_TOLERANCE_SECONDS = 60;

// Any other failure is in fetching the keys, which is no reason to sign someone out.
const TOKEN_FAULTS = [
  errors.JWSInvalid,
  errors.JWTInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWKSNoMatchingKey,
  errors.JWKSMultipleMatchingKeys,
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
];

/** Checks an ID token and names its account, from the issuer and the subject alone. */
export async function authSubjectOf(idToken: string, provider: IdentityProvider) {
  const { payload } = await jwtVerify(idToken, provider.keys, {
    algorithms: ['RS256', 'ES256'],
    issuer: provider.issuers,
    audience: provider.audiences,
    requiredClaims: ['sub', 'exp'],
    clockTolerance: CLOCK_TOLERANCE_SECONDS,
  }).catch((error: unknown) => {
    throw TOKEN_FAULTS.some((fault) => error instanceof fault)
      ? new Refusal(401, 'The sign-in was not accepted.')
      : new Refusal(503, 'The sign-in cannot be checked just now. Try again soon.');
  });
  return createHash('sha256')
    .update(JSON.stringify([provider.issuers[0], payload.sub]))
    .digest('hex')
    .slice(0, 32);
}
