import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { Button, Notice } from '@/components/common';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useAction } from '@/hooks/useAction';
import { selectCheckInDue } from '@/store/slices/health';
import { selectUnratedSession } from '@/store/slices/programme';
import { startSession } from '@/store/slices/session';
import type { Session } from '@/types/programme';

const LABELS: Record<Session['status'], string> = {
  pending: 'Start session',
  in_progress: 'Resume session',
  done: 'Do it again',
  skipped: 'Start again',
};

/** Today's one main action. `session` is today's, once it has been started. */
export function StartButton({ session }: { session: Session | null }) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const unrated = useAppSelector(selectUnratedSession);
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
      await dispatch(startSession());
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

  if (unrated) {
    return (
      <Button
        label="Tell us how it went"
        onPress={() => navigation.navigate('Feedback')}
      />
    );
  }

  return (
    <>
      <Notice tint="danger">{error}</Notice>
      <Button
        label={LABELS[session?.status ?? 'pending']}
        icon="play"
        variant={session?.status === 'done' ? 'outline' : 'filled'}
        busy={busy}
        onPress={start}
      />
    </>
  );
}
