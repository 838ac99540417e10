import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { deleteAllData, resumeAccount } from '@/store/auth';
import { saveAnswers } from '@/store/slices/health';

import { backend, device, launch, press, relaunch, settle } from '../../../test/app';
import { failWrites, mendWrites, personalData, reopened } from '../../../test/faults';
import { describePain, openMap, tapBody } from '../../../test/map';
import { aPain } from '../../../test/pain';
import { storeWithPain } from '../../../test/programme';
import { mapPains } from '../../../test/record';

const welcome = () => screen.findByRole('button', { name: 'Continue with Google' });
const today = () => screen.findByRole('heading', { name: 'Today' });
const accountFile = () => personalData().find((name) => name.startsWith('account-'));

const onRenew = (handle) => {
  backend.intercept = (request, response, pass) =>
    request.url === '/auth/renew' ? handle(request, response, pass) : pass();
};

/** The person returns to the app, and the backend refuses the token. */
async function meet401() {
  const refused = new Promise((resolve) =>
    onRenew((_, response) => response.writeHead(401).end('{}', resolve))
  );
  await act(async () =>
    jest
      .mocked(AppState.addEventListener)
      .mock.calls.forEach(([, listener]) => listener('active'))
  );
  await refused;
  await settle(100);
}

async function deleteEverything() {
  await press(/^Delete all data/);
  await press('Delete everything');
}

async function inSettings() {
  await storeWithPain();
  launch();
  await press('Settings');
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

describe('signing out', () => {
  test('says so when it fails, and leaves the app working', async () => {
    await inSettings();
    failWrites((name) => name === 'credentials');
    await press(/^Sign out/);
    await screen.findByText(/could not sign you out/);
    await press('Pain history');
    await screen.findByText(/lower back/);

    mendWrites();
    await press('Back');
    await press(/^Sign out/);
    await welcome();
  });

  test.each([
    ['a sign-out', () => press(/^Sign out/)],
    ['a deletion', deleteEverything],
  ])('a renewal that arrives after %s signs nobody in', async (_, leave) => {
    const held = new Promise((resolve) => onRenew((...call) => resolve(call.at(-1))));
    await inSettings();
    const answer = await held;
    await leave();
    await welcome();
    answer();
    await settle(200);
    expect(device.keychain.has('credentials')).toBe(false);
  });
});

describe('a 401', () => {
  test('waits for the sheet, and then for the warning that the sheet raised', async () => {
    await openMap();
    await tapBody('calf', 'left');
    await describePain();
    await press('Nothing special');
    await press(/looks or feels different/, 'checkbox');
    await press('It is swollen', 'checkbox');
    await meet401();

    await press(/hot to touch/, 'checkbox');
    await press('Continue');
    await press('None of these');
    await screen.findByRole('heading', { name: 'See a doctor before starting' });
    await settle(100);
    const { facts, record } = await reopened();
    expect(facts).toMatchObject([{ description: { regionCode: 'calf' } }]);
    expect(record.flags).not.toEqual([]);

    await press('Back');
    await welcome();
  });

  test('whose sign-out fails leaves the app working, until the next', async () => {
    await storeWithPain();
    launch();
    await today();
    failWrites((name) => name === 'credentials');
    await meet401();
    await press('Pain Map');
    await screen.findByText('Left lower back · 5');

    mendWrites();
    await meet401();
    await welcome();
  });
});

describe('deleting all data', () => {
  test.each(['.sqlite', 'drafts', 'health', 'credentials'])(
    'says so when it fails at %s, and the next try finishes it',
    async (failing) => {
      await inSettings();
      failWrites((name) => name.endsWith(failing));
      await deleteEverything();
      await screen.findByText(/could not be deleted/);

      mendWrites();
      await press('Try again');
      await welcome();
      expect(personalData()).toEqual([]);
    }
  );

  test('is finished at the next start, if the person gives up', async () => {
    await inSettings();
    failWrites((name) => name.endsWith('health'));
    await deleteEverything();
    await screen.findByText(/could not be deleted/);
    mendWrites();
    await relaunch();
    await welcome();
    expect(personalData()).toEqual([]);
  });

  test('is not undone by a save that comes late', async () => {
    const { store, close } = await storeWithPain().then(resumeAccount);
    const early = store.dispatch(saveAnswers({ smoker: true }));
    await close();
    await deleteAllData();
    await early;
    await expect(store.dispatch(saveAnswers({ sleep: 'poor' }))).rejects.toThrow();
    await expect(store.dispatch(mapPains([aPain({ intensity: 2 })]))).rejects.toThrow();
    expect(personalData()).toEqual([]);
  });
});

describe('when the app will not open', () => {
  async function launchAfter(damage) {
    await storeWithPain();
    damage();
    launch();
  }
  const damageFile = (name) => device.disk.get(name).fill(7, 0, 100);

  test.each([
    ['database', () => damageFile(accountFile())],
    [
      'health record',
      () =>
        device.keychain.set(
          personalData().find((name) => /health$/.test(name)),
          '{'
        ),
    ],
  ])('a damaged %s can be deleted, after a question', async (_, damage) => {
    await launchAfter(damage);
    await press('Delete all data and start again');
    await press('Keep it');
    expect(accountFile()).toBeDefined();

    await deleteEverything();
    await press(/18 or older/, 'checkbox');
    expect(personalData()).toEqual([]);
    await press('Continue with Google');
    await screen.findByText(/How old are you/);
  });

  test('a damaged token is mended by signing in again, with the data kept', async () => {
    await launchAfter(() => device.keychain.set('credentials', '{"tok'));
    await press('Sign out');
    await press(/18 or older/, 'checkbox');
    await press('Continue with Google');
    await press('Pain Map');
    await screen.findByText('Left lower back · 5');
  });

  test('a damaged install marker stops nothing and wipes nothing', async () => {
    await launchAfter(() => damageFile('install.sqlite'));
    await press('Pain Map');
    await screen.findByText('Left lower back · 5');
  });
});
