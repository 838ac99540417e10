import { MESSAGES } from '@/constants/messages';
import type { Product, PurchaseResult } from '@/platform/billing/types';
import { PlainError } from '@/utils/errors';

import { api } from '../api';
import type { AppThunk } from '../types';
import { selectUnlocked, updateUser } from './account';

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
        read: ({ billing }) => billing.getProducts(),
        failure: MESSAGES.storeFailed,
      }),
    }),
  }),
});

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
  async (dispatch, _, { billing }) =>
    dispatch(keepUnlock(await billing.restore()));
