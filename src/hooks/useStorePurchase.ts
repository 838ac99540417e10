import { useState } from 'react';

import { MESSAGES } from '@/constants/messages';
import { selectUnlocked } from '@/store/slices/account';
import { purchaseUnlock, restoreUnlock } from '@/store/slices/unlock';

import { useAppDispatch, useAppSelector } from './store';
import { useAction } from './useAction';

const PENDING =
  'The store is still waiting for your payment. The app unlocks when it goes through.';

/** Buying and restoring, with what came of it in words. */
export function useStorePurchase() {
  const dispatch = useAppDispatch();
  const { run, busy, error } = useAction(MESSAGES.storeFailed);
  const [outcome, setOutcome] = useState<string>();
  const unlocked = useAppSelector(selectUnlocked);
  const [wasUnlocked, setWasUnlocked] = useState(unlocked);
  const report = (task: () => Promise<string | undefined>) =>
    run(async () => {
      setWasUnlocked(unlocked);
      setOutcome(undefined);
      setOutcome(await task());
    });
  return {
    busy,
    // A slow store may still unlock the app after its error.
    error: unlocked === wasUnlocked ? error : null,
    outcome,
    buy: (id: string) =>
      report(async () =>
        (await dispatch(purchaseUnlock(id))) === 'pending' ? PENDING : undefined
      ),
    restore: () =>
      report(async () =>
        (await dispatch(restoreUnlock()))
          ? 'Your purchase is restored.'
          : 'The store has no purchase for this account.'
      ),
  };
}
