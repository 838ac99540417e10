import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useLoad } from '@/hooks/useLoad';
import { fetchPainEntries, selectLatestEntry } from '@/store/slices/pain';

const PAGE = 40;

/** The entries, newest first. Only as many are read as the person scrolls to. */
export function usePainHistory() {
  const dispatch = useAppDispatch();
  const [limit, setLimit] = useState(PAGE);
  const latest = useAppSelector(selectLatestEntry);
  const load = useCallback(
    async () => (latest ? dispatch(fetchPainEntries(limit)) : []),
    [dispatch, limit, latest]
  );
  const { data: entries, error, reload } = useLoad(load);
  // An older entry may have been deleted meanwhile.
  useFocusEffect(reload);
  return {
    entries,
    error,
    reload,
    loadMore: () => entries?.length === limit && setLimit(limit * 2),
  };
}
