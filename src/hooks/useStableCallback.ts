import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function that always calls the newest, so that a memoised child is not drawn again. */
export function useStableCallback<Args extends unknown[], Result>(
  callback: (...args: Args) => Result
) {
  const newest = useRef(callback);
  useLayoutEffect(() => {
    newest.current = callback;
  });
  return useCallback((...args: Args) => newest.current(...args), []);
}
