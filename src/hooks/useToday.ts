import { useIsFocused } from '@react-navigation/native';
import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';

import { localDay } from '@/services/programme/days';
import { untilTomorrow } from '@/utils/dates';

/** The local date. The screen is drawn again at midnight, and on each return to it. */
export function useToday() {
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useIsFocused();
  const today = localDay(new Date());

  useEffect(() => {
    const midnight = setTimeout(redraw, untilTomorrow());
    const listener = AppState.addEventListener('change', redraw);
    return () => {
      clearTimeout(midnight);
      listener.remove();
    };
  }, [today.date]);

  return today;
}
