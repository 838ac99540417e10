import { useContext, useRef, useState } from 'react';
import { ReactReduxContext } from 'react-redux';

import { MESSAGES } from '@/constants/messages';
import { holdsChanged } from '@/store/slices/account';
import { messageOf } from '@/utils/errors';

/** Runs one task at a time, so a double tap counts once, and words its failure. */
export function useAction(failure: string = MESSAGES.saveFailed) {
  // Before sign-in there is no store.
  const store = useContext(ReactReduxContext)?.store;
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);

  async function run(task: () => Promise<unknown>) {
    if (running.current) {
      return;
    }
    running.current = true;
    setBusy(true);
    setError(null);
    // A 401 must not close the account between two steps of a save.
    store?.dispatch(holdsChanged(1));
    try {
      await task();
    } catch (cause) {
      setError(messageOf(cause, failure));
    } finally {
      running.current = false;
      setBusy(false);
      store?.dispatch(holdsChanged(-1));
    }
  }

  return { run, busy, error };
}
