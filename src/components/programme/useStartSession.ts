import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useAppDispatch } from '@/hooks/store';
import { useAction } from '@/hooks/useAction';
import { selectCheckInDue } from '@/store/slices/health';
import { startSession } from '@/store/slices/session';
import type { Session } from '@/types/programme';

/** Opens the player, by way of the check-in when one is owed. */
export function useStartSession(kind: Session['kind']) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { run, busy, error } = useAction();

  const checkingIn = useRef(false);
  const isCheckInDue = () =>
    dispatch((_, getState, { now }) => selectCheckInDue(getState(), now()));

  const start = () =>
    run(async () => {
      checkingIn.current = isCheckInDue();
      if (checkingIn.current) {
        return navigation.navigate('CheckIn');
      }
      await dispatch(startSession(kind));
      navigation.navigate('Player');
    });

  // A check-in that found nothing leads straight on to the session that was asked for.
  useEffect(() =>
    navigation.addListener('focus', () => {
      if (checkingIn.current && !isCheckInDue()) {
        void start();
      }
      checkingIn.current = false;
    })
  );

  return { start, busy, error };
}
