import { screen } from '@testing-library/react-native';

import { backend, device, launch, press, settle } from '../../../test/app';
import { reopened } from '../../../test/faults';
import { storeWithPain } from '../../../test/programme';

const FAULTS = [
  ['is down', (request) => request.destroy()],
  ['fails', (_, response) => response.writeHead(500).end('{"error":"No"}')],
  ['answers with a web page', (_, response) => response.end('<html>Log in</html>')],
  ['answers in another shape', (_, response) => response.end('{"token":7,"url":[]}')],
  ['cuts its answer off', (_, response) => response.end('{"token":"abc')],
];
const REFUSES = ['answers 401', (_, response) => response.writeHead(401).end('{}')];
const HANGS = ['never answers', () => {}];

const breakCalls = (pattern, fault) => {
  backend.intercept = (request, response, pass) =>
    pattern.test(request.url) ? fault(request, response) : pass();
};

async function makeAndStartProgramme() {
  launch();
  await press('Pain Map');
  await press('Analyse');
  await screen.findByText(/^Chosen by|this device chose/);
  await press('Accept');
  await press('Start session');
  await press('Skip');
}

test.each(['/config', '/local/id-token', '/auth/google'])(
  'sign-in offers to try again, whatever goes wrong with %s',
  async (route) => {
    launch();
    await press(/18 or older/, 'checkbox');
    for (const [, fault] of [...FAULTS, REFUSES]) {
      breakCalls(new RegExp(`^${route}`), fault);
      await press('Continue with Google');
      await screen.findByText(/could not sign you in/);
      expect(device.keychain.has('credentials')).toBe(false);
    }
    // A renewal that outlived this test would sign in the next one's device.
    breakCalls(/renew/, HANGS[1]);
    await press('Try again');
    await screen.findByText(/How old are you/);
  }
);

test.each(FAULTS)(
  'with a backend that %s to every call, a programme is made and played',
  async (_, fault) => {
    await storeWithPain();
    const credentials = device.keychain.get('credentials');
    breakCalls(/./, fault);
    await makeAndStartProgramme();
    await screen.findByText('Exercise 2 of 8');
    expect((await reopened()).programme.active.source).toBe('fallback');
    expect(device.keychain.get('credentials')).toBe(credentials);
  }
);

test.each([
  [...HANGS, /^\/(auth|catalogue|video)/],
  [...REFUSES, /^\/(catalogue|video)/],
])(
  'a backend that %s to the background calls holds nothing up',
  async (_, fault, calls) => {
    await storeWithPain();
    breakCalls(calls, fault);
    await makeAndStartProgramme();
    expect(await screen.findByText('Exercise 2 of 8')).toBeOnTheScreen();
  }
);

test('a 401 to the ranking returns to Welcome, and the pain is kept', async () => {
  await storeWithPain();
  breakCalls(/rank/, REFUSES[1]);
  launch();
  await press('Pain Map');
  await press('Analyse');
  await press(/18 or older/, 'checkbox');
  backend.intercept = undefined;
  await press('Continue with Google');
  await press('Pain Map');
  expect(await screen.findByText('Left lower back · 5')).toBeOnTheScreen();
});

test('a renewal that names another account is ignored', async () => {
  await storeWithPain();
  const credentials = device.keychain.get('credentials');
  const other = JSON.stringify({ ...JSON.parse(credentials), authSubject: 'other' });
  const answered = new Promise((resolve) =>
    breakCalls(/renew/, (_, response) => response.end(other, resolve))
  );
  launch();
  await screen.findByRole('heading', { name: 'Today' });
  await answered;
  await settle(100);
  expect(device.keychain.get('credentials')).toBe(credentials);
});
