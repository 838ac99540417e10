import { useCallback, useEffect, useState } from 'react';

import { MESSAGES } from '@/constants/messages';
import { messageOf } from '@/utils/errors';

/** Runs `load` whenever it changes, so wrap it in `useCallback`. The last data stays meanwhile. */
export function useLoad<T>(
  load: () => Promise<T>,
  failure: string = MESSAGES.readFailed
) {
  const [result, setResult] = useState<{ data?: T; error?: string }>({});
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let current = true;
    load().then(
      (data) => current && setResult({ data }),
      (cause: unknown) => current && setResult({ error: messageOf(cause, failure) })
    );
    return () => {
      current = false;
    };
  }, [load, failure, attempt]);

  const reload = useCallback(() => {
    setResult(({ data }) => ({ data }));
    setAttempt((count) => count + 1);
  }, []);

  return { ...result, reload };
}
