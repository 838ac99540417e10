import { useCallback } from 'react';

import { fetchCatalogue } from '@/store/slices/catalogue';

import { useAppDispatch } from './store';
import { useLoad } from './useLoad';

/** The catalogue in use, or undefined while it loads. It is loaded once, on first need. */
export function useCatalogue() {
  const dispatch = useAppDispatch();
  return useLoad(useCallback(() => dispatch(fetchCatalogue()), [dispatch])).data;
}
