import { useCallback, useMemo } from 'react';
import type { z } from 'zod';

import { draftChanged } from '@/store/slices/drafts';

import { useAppDispatch, useAppSelector } from './store';

/** State that survives the app being killed. Set it to undefined when it is finished. */
export function useDraft<T>(name: string, schema: z.ZodType<T>) {
  const dispatch = useAppDispatch();
  const stored = useAppSelector((state) => state.drafts[name]);
  const draft = useMemo(() => schema.safeParse(stored).data, [schema, stored]);
  const setDraft = useCallback(
    (value: T | undefined) => void dispatch(draftChanged({ name, value })),
    [dispatch, name]
  );
  return [draft, setDraft] as const;
}
