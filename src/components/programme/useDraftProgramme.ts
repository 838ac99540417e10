import { useCallback } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useLoad } from '@/hooks/useLoad';
import { prepareDraft, selectFittingDraft } from '@/store/slices/generation';
import { selectBlocked } from '@/store/slices/health';

/** The draft for the newest entry. It is made again whenever it stops fitting. */
export function useDraftProgramme(isWanted: boolean) {
  const dispatch = useAppDispatch();
  const draft = useAppSelector(selectFittingDraft);
  const isMissing = !useAppSelector(selectBlocked) && isWanted && !draft;
  const { error, reload } = useLoad(
    useCallback(async () => isMissing && dispatch(prepareDraft()), [dispatch, isMissing]),
    'Your programme could not be made. Your pain is saved. Check that your device has free space, then try again.'
  );
  return { draft, error, reload };
}
