import { useNavigation } from '@react-navigation/native';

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

  if (unrated) {
    return (
      <Button
        label="Tell us how it went"
        onPress={() => navigation.navigate('Feedback')}
      />
    );
  }

  const start = () =>
    run(async () => {
      if (dispatch((_, getState, { now }) => selectCheckInDue(getState(), now()))) {
        return navigation.navigate('CheckIn');
      }
      await dispatch(startSession());
      navigation.navigate('Player');
    });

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
