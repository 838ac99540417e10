import { useIsFocused } from '@react-navigation/native';
import moment from 'moment';
import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';

import { localDay } from '@/services/programme/days';

/** The local date. The screen is drawn again at midnight, and on each return to it. */
export function useToday() {
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useIsFocused();
  const today = localDay(new Date());

  useEffect(() => {
    const midnight = setTimeout(redraw, moment().endOf('day').diff(moment()) + 1000);
    const listener = AppState.addEventListener('change', redraw);
    return () => {
      clearTimeout(midnight);
      listener.remove();
    };
  }, [today.date]);

  return today;
}
