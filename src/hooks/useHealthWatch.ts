import { useEffect } from 'react';
import { AppState } from 'react-native';

import { reviewHealth, selectLife } from '@/store/slices/health';
import { selectRecentFeedback } from '@/store/slices/programme';
import { dayOf, untilTomorrow } from '@/utils/dates';

import { useAppDispatch, useAppSelector } from './store';

/** Looks at the health record again each day, on each return to the app, and after each feedback. */
export function useHealthWatch() {
  const dispatch = useAppDispatch();
  const feedback = useAppSelector(selectRecentFeedback);
  const day = useAppSelector((state) => dayOf(selectLife(state).now));
  useEffect(() => {
    // If the write fails, the finding still blocks, and the next review saves it.
    const review = () => dispatch(reviewHealth()).catch(() => undefined);
    void review();
    const timer = setTimeout(review, untilTomorrow());
    const listener = AppState.addEventListener(
      'change',
      (state) => state === 'active' && review()
    );
    return () => {
      clearTimeout(timer);
      listener.remove();
    };
  }, [dispatch, day, feedback]);
}
