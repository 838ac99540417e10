import { useState } from 'react';

import { usePainEntriesQuery } from '@/store/slices/pain';

const PAGE = 40;

/** The entries, newest first. Only as many are read as the person scrolls to. */
export function usePainHistory() {
  const [limit, setLimit] = useState(PAGE);
  const { data: entries, error, refetch } = usePainEntriesQuery(limit);
  return {
    entries,
    error: error?.message,
    reload: refetch,
    loadMore: () => entries?.length === limit && setLimit(limit * 2),
  };
}
