import { useEffect } from 'react';
import { AppState } from 'react-native';

import { reviewHealth } from '@/store/slices/health';
import { selectRecentFeedback } from '@/store/slices/programme';

import { useAppDispatch, useAppSelector } from './store';

const REVIEW_EVERY_MS = 3_600_000;

/** Looks at the health record again as time passes, and after each feedback. */
export function useHealthWatch() {
  const dispatch = useAppDispatch();
  const feedback = useAppSelector(selectRecentFeedback);
  useEffect(() => {
    // If the write fails, the finding still blocks, and the next review saves it.
    const review = () => dispatch(reviewHealth()).catch(() => undefined);
    void review();
    const timer = setInterval(review, REVIEW_EVERY_MS);
    const listener = AppState.addEventListener(
      'change',
      (state) => state === 'active' && review()
    );
    return () => {
      clearInterval(timer);
      listener.remove();
    };
  }, [dispatch, feedback]);
}
