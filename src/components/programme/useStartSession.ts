import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useAppDispatch } from '@/hooks/store';
import { useAction } from '@/hooks/useAction';
import { selectCheckInDue, selectRecord } from '@/store/slices/health';
import { startSession } from '@/store/slices/session';
import type { Session } from '@/types/programme';

/** Opens the player, by way of the check-in when one is owed. */
export function useStartSession(kind: Session['kind']) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { run, busy, error } = useAction();

  /** What had been reported when the check-in was opened. */
  const checkingIn = useRef<string>(undefined);
  const isCheckInDue = () =>
    dispatch((_, getState, { now }) => selectCheckInDue(getState(), now()));
  const reports = () =>
    dispatch((_, getState) => JSON.stringify(selectRecord(getState()).reports));

  const start = () =>
    run(async () => {
      if (isCheckInDue()) {
        checkingIn.current = reports();
        return navigation.navigate('CheckIn');
      }
      await dispatch(startSession(kind));
      navigation.navigate('Player');
    });

  // A check-in that found nothing leads straight on to the session that was asked for.
  useEffect(() =>
    navigation.addListener('focus', () => {
      if (checkingIn.current === reports() && !isCheckInDue()) {
        void start();
      }
      checkingIn.current = undefined;
    })
  );

  return { start, busy, error };
}
