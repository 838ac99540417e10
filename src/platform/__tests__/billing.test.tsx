import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { purchaseUnlock, restoreUnlock } from '@/store/slices/unlock';

import { launch, press, relaunch, signedInStore } from '../../../test/app';
import { answerQuestionnaire } from '../../../test/health';
import NativeStoreBilling from '../billing/NativeStoreBilling';
import { createStoreBilling } from '../billing/storeBilling';

jest.mock('../billing/NativeStoreBilling', () => ({ __esModule: true, default: {} }));
// As in a release build.
jest.mock('../billing', () => ({
  createBilling: require('../billing/storeBilling').createStoreBilling,
}));

const never = () => new Promise(() => {});
const refuse = (code) => () => Promise.reject(Object.assign(new Error(code), { code }));
const after = (ms, answer) => () =>
  new Promise((resolve) => setTimeout(resolve, ms, answer));
let owned;

// Follows AppStoreBilling.swift and StoreBillingModule.kt, which reject with "store" or "cancelled".
const givenStore = (changes) =>
  Object.assign(NativeStoreBilling, {
    getProducts: async (ids) => ids.map((id) => ({ id, price: '£4.99' })),
    async purchase(id) {
      owned.push(id);
      return 'purchased';
    },
    getOwnedProductIds: async () => owned,
    syncPurchases: async () => {},
    ...changes,
  });

beforeEach(() => {
  owned = [];
  givenStore();
  AppState.addEventListener.mockClear();
});

const comeForward = () =>
  act(() =>
    Promise.all(
      AppState.addEventListener.mock.calls.map(([, listener]) => listener('active'))
    )
  );

async function openSettings() {
  await answerQuestionnaire(await signedInStore());
  launch();
  await press('Settings');
}

async function buy() {
  await openSettings();
  await press(/^Free version/);
  await press('Unlock for £4.99');
}

test('paid: it stays unlocked while the store fails, and ends with a refund', async () => {
  await buy();
  await screen.findByText('Unlocked');

  givenStore({ getOwnedProductIds: refuse('store') });
  await relaunch();
  await press('Settings');
  expect(screen.getByText('Unlocked')).toBeOnTheScreen();

  owned = ['something_else'];
  givenStore();
  await comeForward();
  expect(await screen.findByText('Free version')).toBeOnTheScreen();
});

test('pending: it unlocks once the payment goes through', async () => {
  givenStore({ purchase: async () => 'pending' });
  await buy();
  await screen.findByText(/still waiting for your payment/);

  owned = ['full_unlock'];
  await comeForward();
  expect(await screen.findByText('Unlocked')).toBeOnTheScreen();
});

test.each([
  ['payment sheet', async () => 'cancelled'],
  ['sign-in', refuse('cancelled')],
])('cancelled at the store’s %s: no unlock, and no error', async (_, purchase) => {
  givenStore({ purchase, syncPurchases: refuse('cancelled') });
  const { dispatch } = await signedInStore();
  expect(await dispatch(purchaseUnlock('full_unlock'))).toBe('cancelled');
  expect(await dispatch(restoreUnlock())).toBe(false);
});

test('a restore’s error goes when the unlock arrives after all', async () => {
  givenStore({ syncPurchases: refuse('store') });
  await openSettings();
  await press('Restore purchases');
  await screen.findByRole('button', { name: /^Free version/ });
  await screen.findByText(/store did not answer/);

  owned = ['full_unlock'];
  await comeForward();
  await screen.findByText('Unlocked');
  expect(screen.queryByText(/store did not answer/)).toBeNull();
});

describe('slow', () => {
  async function inTenMinutes(start) {
    jest.useFakeTimers();
    const outcome = start().catch(({ message }) => message);
    await jest.advanceTimersByTimeAsync(600_000);
    jest.useRealTimers();
    return outcome;
  }

  test.each(['getProducts', 'purchase', 'restore', 'isUnlocked'])(
    'a silent store ends %s with a plain message',
    async (call) => {
      givenStore({ getProducts: never, getOwnedProductIds: never, syncPurchases: never });
      const outcome = await inTenMinutes(() => createStoreBilling()[call]('full_unlock'));
      expect(outcome).toMatch(/taking too long/);
    }
  );

  test('a person may take two minutes over a password, and nine to pay', async () => {
    owned = ['full_unlock'];
    givenStore({ syncPurchases: after(120_000), purchase: after(540_000, 'purchased') });
    const { dispatch } = await signedInStore();
    expect(await inTenMinutes(() => dispatch(restoreUnlock()))).toBe(true);
    expect(await inTenMinutes(() => dispatch(purchaseUnlock('full_unlock')))).toBe(
      'unlocked'
    );
  });
});
