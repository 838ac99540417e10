import { device } from '../../../test/device';
import { identity } from '../signIn';

const CONFIG = { mode: 'production', googleClientId: 'web-client' };

function signInAs(idToken) {
  device.google.choose = () => idToken;
  return identity.getIdToken(CONFIG);
}

beforeEach(device.reset);

test('asks Google for a token meant for the backend', async () => {
  expect(await signInAs('first')).toBe('first');
  expect(device.google.settings.webClientId).toBe('web-client');
});

test('backing out of the chooser is no error', async () => {
  expect(await signInAs(null)).toBeNull();
});

test('a sign-out after a restart brings the chooser back', async () => {
  await signInAs('first');
  delete device.google.settings;
  await identity.forget();
  expect(await signInAs('second')).toBe('second');
});

test('a phone without Play services is told so, and not to check its connection', async () => {
  device.google.missing = true;
  await expect(signInAs('first')).rejects.toThrow(/needs Google Play services/);
});

test('Google’s refusal is not taken for backing out', async () => {
  device.google.choose = () => Promise.reject(new Error('DEVELOPER_ERROR'));
  await expect(identity.getIdToken(CONFIG)).rejects.toThrow('DEVELOPER_ERROR');
});
