import { useEffect, useEffectEvent } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useAction } from '@/hooks/useAction';
import { selectFittingDraft } from '@/store/slices/draftBasis';
import { prepareDraft } from '@/store/slices/generation';
import { selectBlocked } from '@/store/slices/health';

/** The draft for the newest entry. It is made again whenever it stops fitting. */
export function useDraftProgramme(isWanted: boolean) {
  const dispatch = useAppDispatch();
  const draft = useAppSelector(selectFittingDraft);
  const isMissing = !useAppSelector(selectBlocked) && isWanted && !draft;
  const { run, error } = useAction(
    'Your programme could not be made. Your pain is saved. Check that your device has free space, then try again.'
  );
  const reload = () => void run(() => dispatch(prepareDraft()));
  const prepare = useEffectEvent(reload);
  useEffect(() => void (isMissing && prepare()), [isMissing]);
  return { draft, error: isMissing ? error : null, reload };
}
