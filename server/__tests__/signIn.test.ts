import { exportJWK, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';

import { credentialsSchema } from '@/types/auth';

import { createApp } from '../app';
import { googleProvider } from '../production/google';
import { listen, post, signIn, startLocal, tempFolder } from './support';

const DAY_MS = 86_400_000;
const SECRET = 'a-secret-of-at-least-32-characters';
const inSeconds = (seconds: number) => Math.floor(Date.now() / 1000) + seconds;

afterEach(() => jest.restoreAllMocks());

describe('with Google’s keys served on loopback', () => {
  let google;
  let keysUrl;
  let url;

  const startProduction = (secret = SECRET, keys = keysUrl) =>
    listen(
      createApp(
        { dataDir: tempFolder() },
        {
          config: { mode: 'production', googleClientId: 'our-client' },
          secret,
          provider: googleProvider(['our-client'], keys),
        }
      )
    );
  const claims = (changes = {}) => ({
    iss: 'https://accounts.google.com',
    aud: 'our-client',
    sub: '1001',
    email: 'ada@example.com',
    exp: inSeconds(300),
    ...changes,
  });
  const idToken = (changes = {}, key = google.privateKey, kid = 'first') =>
    new SignJWT(claims(changes)).setProtectedHeader({ alg: 'RS256', kid }).sign(key);
  const exchange = async (token, at = url) =>
    post(`${at}/auth/google`, { idToken: await token });
  const strangersKey = async () => (await generateKeyPair('RS256')).privateKey;

  beforeAll(async () => {
    google = await generateKeyPair('RS256');
    const keys = [{ ...(await exportJWK(google.publicKey)), kid: 'first' }];
    keysUrl = await listen((_request, response) =>
      response.end(JSON.stringify({ keys }))
    );
    url = await startProduction();
  });

  test('a person signs in for 30 days, with no e-mail in the token', async () => {
    const { body, headers } = await exchange(idToken());
    const { token, expiresAt } = credentialsSchema.parse(body);
    expect((Date.parse(expiresAt) - Date.now()) / DAY_MS).toBeCloseTo(30, 2);
    expect(Buffer.from(token.split('.')[1], 'base64url').toString()).not.toContain('@');
    expect(headers.get('cache-control')).toBe('no-store');
  });

  test('the account follows the subject, not the e-mail or the secret', async () => {
    const account = async (changes, at = url) =>
      (await exchange(idToken(changes), at)).body.authSubject;
    const ada = await account({});
    expect(await account({ email: 'new@example.com' })).toBe(ada);
    expect(await account({ iss: 'accounts.google.com' })).toBe(ada);
    expect(await account({}, await startProduction(`new-${SECRET}`))).toBe(ada);
    expect(await account({ sub: '1002' })).not.toBe(ada);
  });

  test.each([
    ['forged', async () => idToken({}, await strangersKey())],
    [
      'signed with an unknown key',
      async () => idToken({}, await strangersKey(), 'other'),
    ],
    ['unsigned', () => new UnsecuredJWT(claims()).encode()],
    ['expired', () => idToken({ exp: inSeconds(-120) })],
    ['without an expiry', () => idToken({ exp: undefined })],
    ['without a subject', () => idToken({ sub: undefined })],
    ['for another app', () => idToken({ aud: 'their-client' })],
    ['from another issuer', () => idToken({ iss: 'https://example.com' })],
    ['not a token', () => 'hello'],
  ])('an ID token that is %s is refused', async (_name, make) => {
    expect(await exchange(make())).toMatchObject({
      status: 401,
      body: { error: 'The sign-in was not accepted.' },
    });
  });

  test('when the keys cannot be fetched, the answer is to try again', async () => {
    const down = await listen((_request, response) => response.writeHead(500).end());
    const answer = await exchange(idToken(), await startProduction(SECRET, down));
    expect(answer.status).toBe(503);
  });

  test('a copy accepts another’s token only when they share the secret', async () => {
    const { token, authSubject } = (await exchange(idToken())).body;
    const renewAt = async (secret) =>
      post(`${await startProduction(secret)}/auth/renew`, {}, token);
    expect((await renewAt(SECRET)).body.authSubject).toBe(authSubject);
    expect((await renewAt(`new-${SECRET}`)).status).toBe(401);
  });

  test('neither an ID token nor no token passes as a session token', async () => {
    expect((await post(`${url}/auth/renew`, {}, await idToken())).status).toBe(401);
    expect((await post(`${url}/auth/renew`)).status).toBe(401);
  });
});

describe('on the local server', () => {
  test('a restart keeps the account and its token', async () => {
    const dataDir = tempFolder();
    const before = await signIn(await startLocal({ dataDir }));
    const url = await startLocal({ dataDir });
    expect((await post(`${url}/auth/renew`, {}, before.token)).status).toBe(200);
    expect((await signIn(url)).authSubject).toBe(before.authSubject);
    expect((await signIn(url, 'second')).authSubject).not.toBe(before.authSubject);
  });

  test('renewing gives 30 more days, and an expired token cannot be renewed', async () => {
    const url = await startLocal();
    const first = await signIn(url);
    const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now() - 31 * DAY_MS);
    const old = (await post(`${url}/auth/renew`, {}, first.token)).body;
    now.mockRestore();
    expect((Date.now() - Date.parse(old.expiresAt)) / DAY_MS).toBeCloseTo(1, 2);
    expect((await post(`${url}/auth/renew`, {}, old.token)).status).toBe(401);
  });

  test('too many sign-ins are told when to come back', async () => {
    const url = await startLocal({ rateLimit: 1 });
    const { token } = await signIn(url);
    const { status, headers } = await post(`${url}/auth/renew`, {}, token);
    expect(status).toBe(429);
    expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
  });
});
