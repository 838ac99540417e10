import { Stack, Text } from '@/components/common';
import { minutesOf } from '@/services/programme/dose';
import { outcomeOf } from '@/services/programme/session';
import type { Exercise } from '@/types/exercise';
import type { Session } from '@/types/programme';
import { countOf } from '@/utils/text';

import { ExerciseCard } from './ExerciseCard';

interface Props {
  exercises: Exercise[];
  /** Today's, once it has been started. */
  session: Session | null;
  isUpkeep: boolean;
}

export function SessionList({ exercises, session, isUpkeep }: Props) {
  const name = isUpkeep ? 'Upkeep session' : "Today's session";
  const ending = {
    done: ' is done',
    skipped: ' was skipped',
    pending: '',
    in_progress: '',
  };
  return (
    <Stack>
      <Stack gap="xs">
        <Text variant="section" heading={2}>
          {name + ending[session?.status ?? 'pending']}
        </Text>
        <Text tone="secondary">
          {countOf(exercises.length, 'exercise')}, about{' '}
          {countOf(minutesOf(exercises), 'minute')}.
          {isUpkeep && ' Two or three a week help to keep the pain away.'}
        </Text>
      </Stack>
      {exercises.map((exercise, index) => (
        <ExerciseCard
          key={exercise.id}
          exercise={exercise}
          number={index + 1}
          state={(session && outcomeOf(session, exercise.id)) ?? 'waiting'}
        />
      ))}
    </Stack>
  );
}
