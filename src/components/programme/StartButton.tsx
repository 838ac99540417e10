import { useNavigation } from '@react-navigation/native';

import { Button, Notice, Text } from '@/components/common';
import { useLayoutRoom } from '@/hooks/useLayoutRoom';
import { usePlan } from '@/hooks/usePlan';
import type { Session } from '@/types/programme';

import { useDaySessions } from './useDaySessions';
import { useStartSession } from './useStartSession';

const LABELS: Record<Session['status'], string> = {
  pending: 'Start session',
  in_progress: 'Resume session',
  done: 'Do it again',
  skipped: 'Start again',
};

/** Today's one main action. */
export function StartButton() {
  const navigation = useNavigation();
  const { largeText } = useLayoutRoom();
  const { shown, open, unrated, lateDay } = useDaySessions();
  const { start, busy, error } = useStartSession(open?.kind ?? 'daily');
  const resting = usePlan().standing?.resting;
  const status = open?.status ?? (shown?.kind === 'daily' ? shown.status : 'pending');

  if (unrated && !lateDay && !open) {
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
      {resting && (
        <Text centred maxFontSizeMultiplier={1.5}>
          You were told to rest it.
        </Text>
      )}
      <Button
        label={LABELS[status]}
        icon={largeText ? undefined : 'play'}
        variant={resting || (shown?.status === 'done' && !open) ? 'outline' : 'filled'}
        busy={busy}
        onPress={start}
      />
    </>
  );
}
