import { useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAppDispatch } from '@/hooks/store';
import { useLoad } from '@/hooks/useLoad';
import type { AppThunk } from '@/store/types';

/** Reads on each return to the screen. Out of view, it reads nothing and keeps its data. */
export function useFocusedLoad<T>(read: () => AppThunk<T>) {
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  return useLoad(
    useCallback(
      () => (focused ? dispatch(read()) : new Promise<T>(() => undefined)),
      [dispatch, focused, read]
    )
  );
}
