import { z } from 'zod';

import { PlainError } from '@/utils/errors';
import { withTimeout } from '@/utils/timeout';

import NativeStoreBilling from './NativeStoreBilling';
import type { Billing } from './types';

/** The non-consumable product, under the same id in both stores. */
const UNLOCK = 'full_unlock';
const ANSWER_MS = 15_000;
// A restore on iOS includes the time that the person takes over their password.
const SIGN_IN_MS = 180_000;

const cancellationSchema = z.object({ code: z.literal('cancelled') });

const within = <T>(ms: number, answer: Promise<T>) =>
  withTimeout(
    answer,
    ms,
    new PlainError('The store is taking too long. Try again later.')
  );

const unlessCancelled = (error: unknown) =>
  cancellationSchema.safeParse(error).success
    ? ('cancelled' as const)
    : Promise.reject(error);

/** The App Store or Google Play. The unlock belongs to the person's store account. */
export function createStoreBilling(): Billing {
  const getProducts = () => within(ANSWER_MS, NativeStoreBilling.getProducts([UNLOCK]));
  const isUnlocked = async () =>
    (await within(ANSWER_MS, NativeStoreBilling.getOwnedProductIds())).includes(UNLOCK);

  return {
    getProducts,
    isUnlocked,
    async purchase(id) {
      // Paying has no time limit, so first see that the store answers at all.
      await getProducts();
      const result = await NativeStoreBilling.purchase(id).catch(unlessCancelled);
      return result === 'purchased' ? 'unlocked' : result;
    },
    async restore() {
      await within(SIGN_IN_MS, NativeStoreBilling.syncPurchases()).catch(unlessCancelled);
      return isUnlocked();
    },
  };
}
