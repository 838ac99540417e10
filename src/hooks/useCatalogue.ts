import { useCallback, useEffect } from 'react';

import { fetchCatalogue } from '@/store/slices/catalogue';

import { useAppDispatch } from './store';
import { useLoad } from './useLoad';

const RETRY_MS = 3000;

/** The catalogue in use, or undefined while it loads. It is loaded once, on first need. */
export function useCatalogue() {
  const dispatch = useAppDispatch();
  const { data, error, reload } = useLoad(
    useCallback(() => dispatch(fetchCatalogue()), [dispatch])
  );
  // In a browser it is fetched, and the network may be away for a while.
  useEffect(() => {
    const timer = error ? setTimeout(reload, RETRY_MS) : undefined;
    return () => clearTimeout(timer);
  }, [error, reload]);
  return data;
}
