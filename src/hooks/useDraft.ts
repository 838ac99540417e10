import { useCallback, useMemo } from 'react';
import type { z } from 'zod';

import { draftChanged } from '@/store/slices/drafts';

import { useAppDispatch, useAppSelector } from './store';
import { useStaySignedIn } from './useAccount';

/** State that survives a kill, and that a 401 waits for. Set it to undefined when finished. */
export function useDraft<T>(name: string, schema: z.ZodType<T>) {
  const dispatch = useAppDispatch();
  const stored = useAppSelector((state) => state.drafts[name]);
  const draft = useMemo(() => schema.safeParse(stored).data, [schema, stored]);
  useStaySignedIn(draft !== undefined);
  const setDraft = useCallback(
    (value: T | undefined) => void dispatch(draftChanged({ name, value })),
    [dispatch, name]
  );
  return [draft, setDraft] as const;
}
