import moment from 'moment';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { startReminder, stopReminder } from '@/platform/reminder';
import { selectBlocked } from '@/store/slices/health';
import { reminderChanged } from '@/store/slices/preferences';

import { useAppDispatch, useAppSelector } from './store';

function nextTime(time: string) {
  const today = moment(time, moment.HTML5_FMT.TIME);
  // It must still lie ahead when it reaches the phone.
  const hasPassed = today.isBefore(moment().add(10, 'seconds'));
  return today.add(hasPassed ? 1 : 0, 'day').toDate();
}

/** Keeps the phone's reminder in step with the setting, with a pause and with the time zone. */
export function useReminder() {
  const dispatch = useAppDispatch();
  const time = useAppSelector(
    (state) => !selectBlocked(state) && state.preferences.reminder
  );

  useEffect(() => {
    async function follow() {
      if (!time) {
        await stopReminder().catch(() => undefined);
      } else if (!(await startReminder(nextTime(time)).catch(() => false))) {
        // The switch must not promise a reminder that will not come.
        dispatch(reminderChanged(undefined));
      }
    }
    void follow();
    const listener = AppState.addEventListener(
      'change',
      (state) => state === 'active' && follow()
    );
    return () => listener.remove();
  }, [dispatch, time]);
}
