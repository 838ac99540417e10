import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { Notice, Stack, Text } from '@/components/common';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useToday } from '@/hooks/useToday';
import { minutesOf } from '@/services/programme/dose';
import { phraseOf } from '@/services/programme/explain';
import { isOpen, outcomeOf, resumeWith } from '@/services/programme/session';
import { selectPhase } from '@/store/slices/account';
import { selectActiveProgramme } from '@/store/slices/programme';
import { reviewProgramme } from '@/store/slices/session';
import type { Exercise } from '@/types/exercise';
import type { Programme, Session } from '@/types/programme';
import { countOf } from '@/utils/text';

import { ExerciseCard } from './ExerciseCard';
import { ExerciseSheet } from './ExerciseSheet';
import { useDaySessions } from './useDaySessions';

const ENDINGS = {
  done: ' is done',
  skipped: ' was skipped',
  pending: '',
  in_progress: '',
};

/** What was played, as it was played, and what is still to come, as it is now. */
function exercisesOf(session: Session | undefined, { exercises }: Programme) {
  if (session?.kind === 'daily' && isOpen(session)) {
    return resumeWith(session, exercises).exercises;
  }
  return session?.exercises ?? exercises;
}

/** The day's exercises, each with its state. They are reviewed whenever they come into view. */
export function SessionList() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const { date } = useToday();
  const programme = useAppSelector(selectActiveProgramme);
  const isUpkeep = useAppSelector(selectPhase) === 'prevention';
  const { shown: session, lateDay } = useDaySessions();
  const [opened, setOpened] = useState<Exercise>();

  useEffect(() => {
    if (focused) {
      // Start reviews again, and reports a failure there.
      dispatch(reviewProgramme()).catch(() => undefined);
    }
  }, [dispatch, focused, date, session?.id]);

  if (!programme) {
    return null;
  }
  const exercises = exercisesOf(session, programme);
  const usual = isUpkeep ? 'Upkeep session' : "Today's session";
  const name = session?.kind === 'gentle' ? 'Gentler session' : usual;
  const unreached = session && !isOpen(session) ? 'skipped' : 'waiting';
  const rate = () => navigation.navigate('Feedback');

  return (
    <Stack>
      <Notice tint="info" action={{ label: 'Tell us how it went', onPress: rate }}>
        {lateDay && `You did a session on ${lateDay}.`}
      </Notice>
      <Stack gap="xs">
        <Text variant="section" heading={2}>
          {name + ENDINGS[session?.status ?? 'pending']}
        </Text>
        <Text tone="secondary">
          {countOf(exercises.length, 'exercise')}
          {session?.kind !== 'gentle' && ` for ${phraseOf(programme.pains)}`}, about{' '}
          {countOf(minutesOf(exercises), 'minute')}.
          {isUpkeep && ' Two or three a week help to keep the pain away.'}
        </Text>
      </Stack>
      {exercises.map((exercise, index) => (
        <ExerciseCard
          key={exercise.id}
          exercise={exercise}
          number={index + 1}
          state={(session && outcomeOf(session, exercise.id)) ?? unreached}
          onOpen={setOpened}
        />
      ))}
      {opened && (
        <ExerciseSheet
          of="active"
          exercise={opened}
          onClose={() => setOpened(undefined)}
        />
      )}
    </Stack>
  );
}
