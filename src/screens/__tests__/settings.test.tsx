import { screen } from '@testing-library/react-native';
import { trigger } from 'react-native-haptic-feedback';

import { createReport } from '@/store/slices/report';

import {
  backend,
  device,
  launch,
  press,
  relaunch,
  settle,
  signedInStore,
} from '../../../test/app';
import { failWrites, mendWrites } from '../../../test/faults';
import { answerQuestionnaire } from '../../../test/health';
import { aPain } from '../../../test/pain';
import { giveFeedback, playSession, storeWithProgramme } from '../../../test/programme';
import { deleteNewestFact, mapPains } from '../../../test/record';

const CONTINUE = 'Continue with Google';

async function withData() {
  const store = await signedInStore();
  await answerQuestionnaire(store, { sleep: 'poor' });
  await store.dispatch(mapPains([aPain({ note: 'a private note' })]));
}

async function signIn(account?: string) {
  backend.intercept = (request, _, pass) => {
    if (account && request.url === '/local/id-token') {
      request.body = { account };
      request.resume().once('end', pass);
    } else {
      pass();
    }
  };
  await press(/18 or older/, 'checkbox');
  await press(CONTINUE);
}

async function expectTheData() {
  await press('Pain Map');
  expect(await screen.findByText('Left lower back · 5')).toBeOnTheScreen();
}

test('check 11: data deletion', async () => {
  const store = await storeWithProgramme({
    pains: [aPain({ note: 'private' })],
    unlocked: true,
  });
  await playSession(store);
  await giveFeedback(store);
  await store.dispatch(createReport());
  const files = () =>
    [...device.disk.keys()].filter((name) => /^account-|\.pdf$/.test(name));
  expect(files()).toHaveLength(2);

  launch();
  await press('Settings');
  await press('Delete all data');
  await press('Delete everything');
  await screen.findByRole('button', { name: CONTINUE });
  await settle();
  expect(files()).toEqual([]);
  expect([...device.keychain.keys()]).toEqual([]);

  await signIn();
  expect(await screen.findByText(/How old are you/)).toBeOnTheScreen();
});

test('a deleted entry leaves none of its text in the file', async () => {
  await withData();
  const holdsNote = () =>
    [...device.disk.values()].some((bytes) =>
      Buffer.from(bytes).includes('a private note')
    );
  expect(holdsNote()).toBe(true);
  const store = await signedInStore();
  await store.dispatch(deleteNewestFact());
  expect(holdsNote()).toBe(false);
});

test('another account sees nothing of the first, which gets all of its data back', async () => {
  await withData();
  launch();
  await press('Settings');
  await press(/^Sign out/);

  await signIn('second');
  expect(await screen.findByText(/How old are you/)).toBeOnTheScreen();
  expect(
    [...device.disk.keys()].filter((name) => name.startsWith('account-'))
  ).toHaveLength(2);

  await press('Settings');
  await press(/^Sign out/);
  await signIn();
  await expectTheData();
});

test('a 401 returns to Welcome, and the data is kept', async () => {
  await withData();
  const credentials = JSON.parse(device.keychain.get('credentials'));
  device.keychain.set(
    'credentials',
    JSON.stringify({ ...credentials, token: 'expired' })
  );
  launch();
  await signIn();
  await expectTheData();
});

test('the token renews itself', async () => {
  await withData();
  const { expiresAt } = JSON.parse(device.keychain.get('credentials'));
  await settle(1100);
  launch();
  await screen.findByRole('button', { name: 'Settings' });
  await settle(300);
  expect(JSON.parse(device.keychain.get('credentials')).expiresAt > expiresAt).toBe(true);
});

test.each(['credentials', 'health', 'drafts'])(
  'a failed read of %s wipes nothing and signs nobody out',
  async (secret) => {
    await withData();
    const before = new Map(device.keychain);
    device.beforeRead = (key) => {
      if (key.endsWith(secret)) {
        throw new Error('The phone is locked');
      }
    };
    launch();
    expect(await screen.findByText(/Nothing was deleted/)).toBeOnTheScreen();
    expect(device.keychain.get('credentials')).toBe(before.get('credentials'));

    device.beforeRead = () => {};
    await press('Try again');
    await expectTheData();
  }
);

test.each([
  ['unreadable', /could not be read/, (bytes) => bytes.fill(7, 0, 100)],
  ['newer', /newer version/, (bytes) => bytes.fill(99, 63, 64)],
])(
  'a database that is %s is named as such, and left as it is',
  async (_, message, damage) => {
    await withData();
    const [name, bytes] = [...device.disk].find(([file]) => file.startsWith('account-'));
    const damaged = damage(bytes).slice();
    launch();
    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(device.disk.get(name)).toEqual(damaged);
  }
);

test('the haptics switch is obeyed, and kept', async () => {
  await withData();
  launch();
  await press('Settings');
  await press('Vibrate on taps', 'switch');
  await relaunch();
  trigger.mockClear();
  await press('Pain Map');
  await press('Front', 'radio');
  expect(trigger).not.toHaveBeenCalled();
});

test('a setting that cannot be written says so, until a write works', async () => {
  await withData();
  launch();
  await press('Settings');
  failWrites();
  await press('Vibrate on taps', 'switch');
  expect(await screen.findByText(/will be lost if the app closes/)).toBeOnTheScreen();

  mendWrites();
  await press('Vibrate on taps', 'switch');
  await settle();
  expect(screen.queryByText(/will be lost/)).toBeNull();
});

test('a store that refuses leaves the free version, and says so', async () => {
  await withData();
  launch();
  await press('Settings');
  await press('Restore purchases');
  expect(await screen.findByText(/no purchase/)).toBeOnTheScreen();

  await press(/^Free version/);
  device.beforeWrite = () => {
    throw new Error('Declined');
  };
  await press('Unlock for free');
  expect(
    await screen.findByText(/store did not answer, or it refused/)
  ).toBeOnTheScreen();
  await press('Back');
  expect(await screen.findByText('Free version')).toBeOnTheScreen();
});
