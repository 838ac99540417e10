// Runs the whole app on the React Native preset, with real SQLite and the real backend.
import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import os from 'node:os';
import path from 'node:path';

import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createLocalApp } from '../server/local/app';
import { App } from '../src/App';
import { claimStorage } from '../src/platform/claimStorage';
import { resumeAccount, signIn } from '../src/store/auth';
import { purchaseUnlock } from '../src/store/slices/unlock';
import { device } from './device';

/** `intercept(request, response, pass)` stands in front of the backend, to make it misbehave. */
const backend = { intercept: undefined };
let server;
let dataDir;

beforeAll(async () => {
  dataDir = fs.mkdtempSync(path.join(os.tmpdir(), 'pain-test-'));
  const app = createLocalApp({ dataDir, filmedDir: dataDir, rateLimit: 10_000 });
  server = http.createServer((request, response) => {
    // Each clip counts as filmed: a thread that rendered one would outlive the test.
    const [, videoId] = request.url.match(/^\/video\/([\w-]+)/) ?? [];
    if (videoId) {
      fs.writeFileSync(path.join(dataDir, `${videoId}.mp4`), 'filmed');
    }
    const pass = () => app(request, response);
    return backend.intercept ? backend.intercept(request, response, pass) : pass();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

beforeEach(() => {
  jest.useRealTimers();
  device.reset();
  device.backendUrl = `http://127.0.0.1:${server.address().port}`;
  backend.intercept = undefined;
});

afterAll(async () => {
  server.closeAllConnections();
  server.close();
  fs.rmSync(dataDir, { recursive: true });
  // RTK Query's last timer is as long as Jest waits for a worker to end.
  jest.useRealTimers();
  await new Promise((resolve) => setTimeout(resolve, 500));
});

const settle = (ms = 30) => act(() => new Promise((resolve) => setTimeout(resolve, ms)));

/** Signs in with no screen and gives the store, to lay down data with the app's own thunks. */
async function signedInStore({ unlocked = false } = {}) {
  await claimStorage();
  await signIn();
  const { store } = await resumeAccount();
  if (unlocked) {
    await store.dispatch(purchaseUnlock('test-unlock'));
  }
  await settle();
  return store;
}

/** Starts the app from what is stored. */
const launch = () => render(<App />);

/** Kills the app and starts it again. */
async function relaunch() {
  await settle();
  screen.unmount();
  launch();
}

/** Waits for the control with that name, and presses it. */
async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

/** Moves the clock, and leaves timers alone. */
function setClock(time) {
  const doNotFake = [
    'hrtime',
    'nextTick',
    'performance',
    'queueMicrotask',
    'requestAnimationFrame',
    'cancelAnimationFrame',
    'requestIdleCallback',
    'cancelIdleCallback',
    'setImmediate',
    'clearImmediate',
    'setInterval',
    'clearInterval',
    'setTimeout',
    'clearTimeout',
  ];
  jest.useFakeTimers({ doNotFake, now: new Date(time) });
}

export { backend, device, launch, press, relaunch, setClock, settle, signedInStore };
