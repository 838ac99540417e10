import { useAppDispatch } from '@/hooks/store';
import { useAction } from '@/hooks/useAction';
import type { AppThunk } from '@/store/types';

/** Saves one change to the plan, and only then does what follows from it. */
export function usePlanAction() {
  const dispatch = useAppDispatch();
  const { run, busy, error } = useAction();
  const save = (change: AppThunk<unknown>, then?: () => void) =>
    void run(() => dispatch(change).then(then));
  return { save, busy, error };
}
