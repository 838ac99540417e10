import { movementNumberOf } from '@/services/catalogue/numbering';
import type { Exercise } from '@/types/exercise';
import type { Programme, Session } from '@/types/programme';

import { daysBetween } from './days';

export type Outcome = 'completed' | 'skipped' | 'hurt';

const LISTS = {
  completed: 'completedExerciseIds',
  skipped: 'skippedExerciseIds',
  hurt: 'hurtExerciseIds',
} as const;
const OUTCOMES = ['hurt', 'completed', 'skipped'] as const;

/** Goes by movement, so a tick stays when the level or the variation changes. */
export const outcomeOf = (session: Session, exerciseId: number) =>
  OUTCOMES.find((outcome) =>
    session[LISTS[outcome]].some(
      (id) => movementNumberOf(id) === movementNumberOf(exerciseId)
    )
  );

export const isOpen = ({ status }: Session) =>
  status === 'pending' || status === 'in_progress';

/** Something was tried, so there is something to give feedback on. */
export const wasTried = (session: Session) =>
  session.completedExerciseIds.length + session.hurtExerciseIds.length > 0;

export const closed = (session: Session): Session => ({
  ...session,
  status: session.completedExerciseIds.length > 0 ? 'done' : 'skipped',
});

const closedIfOver = (session: Session) =>
  session.exerciseIds.every((id) => outcomeOf(session, id)) ? closed(session) : session;

/** Half a session from before yesterday is not worth finishing. */
export const canResume = (session: Session, today: string) =>
  isOpen(session) && daysBetween(session.date, today) <= 1;

const idsOf = (exercises: readonly Exercise[]) => exercises.map(({ id }) => id);

export const newSession = (id: string, programme: Programme, date: string): Session => ({
  id,
  programmeId: programme.id,
  date,
  status: 'pending',
  exerciseIds: idsOf(programme.exercises),
  completedExerciseIds: [],
  skippedExerciseIds: [],
  hurtExerciseIds: [],
});

/** Takes up an open session. One that starts over still remembers what hurt. */
export const resumed = (session: Session, programme: Programme, today: string) =>
  closedIfOver({
    ...(canResume(session, today) ? session : newSession(session.id, programme, today)),
    hurtExerciseIds: session.hurtExerciseIds,
    exerciseIds: idsOf(programme.exercises),
  });

/** Gives the same session back when the exercise has been dealt with, as on a double tap. */
export function withOutcome(
  session: Session,
  exerciseId: number,
  outcome: Outcome,
  today: string
): Session {
  if (
    !isOpen(session) ||
    !session.exerciseIds.includes(exerciseId) ||
    outcomeOf(session, exerciseId)
  ) {
    return session;
  }
  return closedIfOver({
    ...session,
    date: today,
    status: 'in_progress',
    [LISTS[outcome]]: [...session[LISTS[outcome]], exerciseId],
  });
}
