import { PlainError } from '@/utils/errors';

import NativeStoreBilling from '../NativeStoreBilling';
import { createStoreBilling } from '../storeBilling';

jest.mock('../NativeStoreBilling', () => ({ __esModule: true, default: {} }));
jest.useFakeTimers();

const billing = createStoreBilling();
const never = () => new Promise(() => {});
const refuse = (code) => () => Promise.reject(Object.assign(new Error(code), { code }));
let onDevice;
let onAccount;

/** A stand-in for the Swift and Kotlin, which sells what it is asked for. */
function givenStore(changes = {}) {
  Object.assign(NativeStoreBilling, {
    getProducts: async (ids) => ids.map((id) => ({ id, price: '£4.99' })),
    purchase: async (id) => {
      onDevice.push(id);
      return 'purchased';
    },
    getOwnedProductIds: async () => onDevice,
    syncPurchases: async () => {
      onDevice = onAccount;
    },
    ...changes,
  });
}

beforeEach(() => {
  onDevice = [];
  onAccount = [];
  givenStore();
});

test('a person buys the unlock, and loses it with a refund', async () => {
  const products = await billing.getProducts();
  expect(products).toEqual([{ id: 'full_unlock', price: '£4.99' }]);
  expect(await billing.purchase(products[0].id)).toBe('unlocked');
  expect(await billing.isUnlocked()).toBe(true);
  onDevice = ['something_else'];
  expect(await billing.isUnlocked()).toBe(false);
  expect(jest.getTimerCount()).toBe(0);
});

test.each([
  ['waits for approval', async () => 'pending', 'pending'],
  ['closes the payment sheet', async () => 'cancelled', 'cancelled'],
  ['closes the store’s sign-in', refuse('cancelled'), 'cancelled'],
])('a person who %s is not told that it is unlocked', async (_name, purchase, result) => {
  givenStore({ purchase });
  expect(await billing.purchase('full_unlock')).toBe(result);
});

test('a store that refuses is an error, and is not taken for a refund', async () => {
  givenStore({ purchase: refuse('store'), getOwnedProductIds: refuse('store') });
  await expect(billing.purchase('full_unlock')).rejects.toThrow('store');
  await expect(billing.isUnlocked()).rejects.toThrow('store');
});

test('a person restores the unlock on a new phone', async () => {
  onAccount = ['full_unlock'];
  givenStore({ syncPurchases: refuse('cancelled') });
  expect(await billing.restore()).toBe(false);
  givenStore();
  expect(await billing.restore()).toBe(true);
});

test.each(['getProducts', 'purchase', 'restore', 'isUnlocked'])(
  'a silent store ends %s with a plain message',
  async (call) => {
    givenStore({ getProducts: never, getOwnedProductIds: never, syncPurchases: never });
    const outcome = billing[call]('full_unlock').catch((error) => error);
    await jest.runAllTimersAsync();
    expect(await outcome).toBeInstanceOf(PlainError);
  }
);

test('a person may take ten minutes to pay', async () => {
  givenStore({
    purchase: () => new Promise((resolve) => setTimeout(resolve, 600_000, 'purchased')),
  });
  const outcome = billing.purchase('full_unlock');
  await jest.runAllTimersAsync();
  expect(await outcome).toBe('unlocked');
});
