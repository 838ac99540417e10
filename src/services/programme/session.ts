import { movementNumberOf } from '@/services/catalogue/numbering';
import type { Exercise } from '@/types/exercise';
import type { Session } from '@/types/programme';
import type { Stamp } from '@/types/time';
import { HOUR_MS, compareStamps, dayOf } from '@/utils/dates';

export type Outcome = 'completed' | 'skipped' | 'hurt';

const LISTS = {
  completed: 'completedExerciseIds',
  skipped: 'skippedExerciseIds',
  hurt: 'hurtExerciseIds',
} as const;
/** Each outranks those after it, so going back over an exercise can lose nothing. */
const OUTCOMES = ['hurt', 'completed', 'skipped'] as const;
const FRESH_FOR_MS = 3 * HOUR_MS;

/** Goes by movement, so a tick stays when the level or the variation changes. */
export const outcomeOf = (session: Session, exerciseId: number) =>
  OUTCOMES.find((outcome) =>
    session[LISTS[outcome]].some(
      (id) => movementNumberOf(id) === movementNumberOf(exerciseId)
    )
  );

export const isOpen = ({ status }: Session) =>
  status === 'pending' || status === 'in_progress';

/** Something of the programme was tried, so there is something to give feedback on. */
export const wasTried = (session: Session) =>
  session.kind === 'daily' &&
  session.completedExerciseIds.length + session.hurtExerciseIds.length > 0;

/** Begun today, or played a short while ago on the other side of midnight. */
export const isFresh = ({ date, playedAt }: Session, now: Stamp) =>
  date === dayOf(now) ||
  (playedAt !== null && Math.abs(compareStamps(now, playedAt)) < FRESH_FOR_MS);

export const canResume = (session: Session, now: Stamp) =>
  session.status === 'in_progress' && isFresh(session, now);

export const markClosed = (session: Session): Session => ({
  ...session,
  status: session.completedExerciseIds.length > 0 ? 'done' : 'skipped',
});

export const nextExercise = (session: Session) =>
  isOpen(session)
    ? session.exercises.find(({ id }) => !outcomeOf(session, id))
    : undefined;

const closeIfOver = (session: Session) =>
  nextExercise(session) ? session : markClosed(session);

const listed = (exercises: Exercise[]) => ({
  exercises,
  exerciseIds: exercises.map(({ id }) => id),
});

export const newSession = (
  plan: Pick<Session, 'id' | 'programmeId' | 'kind' | 'exercises'>,
  now: Stamp
): Session => ({
  ...plan,
  ...listed(plan.exercises),
  date: dayOf(now),
  playedAt: now,
  status: 'pending',
  completedExerciseIds: [],
  skippedExerciseIds: [],
  hurtExerciseIds: [],
  feedbackDeclined: false,
});

/** What was done or hurt stays as it was. The rest follows the exercises that suit now. */
export function resumeWith(session: Session, current: readonly Exercise[]) {
  const outcome = ({ id }: Exercise) => outcomeOf(session, id);
  const behind = session.exercises
    .filter(outcome)
    .flatMap((old) =>
      outcome(old) === 'skipped'
        ? current.filter(({ movementId }) => movementId === old.movementId)
        : old
    );
  const ahead = current.filter((exercise) => !outcome(exercise));
  return closeIfOver({ ...session, ...listed([...behind, ...ahead]) });
}

/** Gives the same session back when the outcome adds nothing, as on a double tap. */
export function withOutcome(
  session: Session,
  exerciseId: number,
  outcome: Outcome,
  now: Stamp
): Session {
  const known = outcomeOf(session, exerciseId);
  if (
    !isOpen(session) ||
    !session.exercises.some(({ id }) => id === exerciseId) ||
    (known && OUTCOMES.indexOf(known) <= OUTCOMES.indexOf(outcome))
  ) {
    return session;
  }
  const beginsLate = session.status === 'pending' && !isFresh(session, now);
  return closeIfOver({
    ...session,
    date: beginsLate ? dayOf(now) : session.date,
    playedAt: now,
    status: 'in_progress',
    skippedExerciseIds: session.skippedExerciseIds.filter((id) => id !== exerciseId),
    [LISTS[outcome]]: [...session[LISTS[outcome]], exerciseId],
  });
}

/** Of these, newest first, the one that stands for today. A second go never hides a done one. */
export const sessionOfTheDay = (sessions: readonly Session[], now: Stamp) =>
  sessions.find(({ date, status }) => date === dayOf(now) && status === 'done') ??
  sessions.find(
    (session) =>
      canResume(session, now) ||
      (session.date === dayOf(now) && session.status === 'skipped')
  );
