import { createRemoteJWKSet } from 'jose';

import type { IdentityProvider } from '../auth/idTokens';

const KEYS_URL = 'https://www.googleapis.com/oauth2/v3/certs';

export const googleProvider = (
  clientIds: string[],
  keysUrl = KEYS_URL
): IdentityProvider => ({
  issuers: ['https://accounts.google.com', 'accounts.google.com'],
  audiences: clientIds,
  keys: createRemoteJWKSet(new URL(keysUrl)),
});
