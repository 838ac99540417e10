import { useRef, useState } from 'react';

import { MESSAGES } from '@/constants/messages';
import { messageOf } from '@/utils/errors';

/** Runs one task at a time, so a double tap counts once, and words its failure. */
export function useAction(failure: string = MESSAGES.saveFailed) {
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
    try {
      await task();
    } catch (cause) {
      setError(messageOf(cause, failure));
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { run, busy, error };
}
