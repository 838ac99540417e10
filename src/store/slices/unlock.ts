import { MESSAGES } from '@/constants/messages';
import type { Product, PurchaseResult } from '@/platform/billing/types';
import { PlainError } from '@/utils/errors';
import { withTimeout } from '@/utils/timeout';

import { api } from '../api';
import type { AppThunk } from '../types';
import { selectUnlocked, updateUser } from './account';

const STORE_TIMEOUT_MS = 15_000;
const PAID_BUT_UNSAVED =
  'Your purchase went through, but it could not be saved. Free some space on this device, then choose Restore purchases. You will not pay again.';

// The user's record keeps the store's last answer, so a bought unlock works offline.
const keepUnlock =
  (unlocked: boolean): AppThunk<boolean> =>
  async (dispatch, getState) => {
    if (unlocked !== selectUnlocked(getState())) {
      await dispatch(updateUser({ unlocked }));
    }
    return unlocked;
  };

/** Picks up a refund, or a pending purchase that has gone through. */
export const refreshUnlock =
  (): AppThunk<boolean> =>
  async (dispatch, _, { billing }) =>
    dispatch(keepUnlock(await billing.isUnlocked()));

export const { useProductsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    products: build.query<Product[], void>({
      query: () => ({
        read: ({ billing }) => withTimeout(billing.getProducts(), STORE_TIMEOUT_MS),
        failure: MESSAGES.storeFailed,
      }),
    }),
  }),
});

/** It has no time limit, as the person is in the store's own sheet. */
export const purchaseUnlock =
  (id: string): AppThunk<PurchaseResult> =>
  async (dispatch, _, { billing }) => {
    const result = await billing.purchase(id);
    if (result === 'unlocked') {
      await dispatch(keepUnlock(true)).catch(() => {
        throw new PlainError(PAID_BUT_UNSAVED);
      });
    }
    return result;
  };

export const restoreUnlock =
  (): AppThunk<boolean> =>
  (dispatch, _, { billing }) =>
    withTimeout(
      billing.restore().then((unlocked) => dispatch(keepUnlock(unlocked))),
      STORE_TIMEOUT_MS
    );
