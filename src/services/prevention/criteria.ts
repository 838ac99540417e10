import { painIsBack } from '@/services/programme/intensity';
import type { TrackedPain } from '@/types/painFact';
import type { SessionFeedback } from '@/types/programme';
import type { Stamp } from '@/types/time';
import { lastOf, mean } from '@/utils/collections';
import { compareStamps } from '@/utils/dates';

export const CRITERIA = { sessions: 10, scores: 7, highestAverage: 2 } as const;

interface History {
  /** Sessions with the status `done` from `since` on. */
  sessionsDone: number;
  /** Oldest first. */
  feedback: readonly Pick<SessionFeedback, 'createdAt' | 'painNow'>[];
  since: Stamp | null;
  currentPain?: number;
}

/** A relapse starts the count afresh, and so does a new place that hurts as much. */
export const countedSince = (reliefSince: Stamp | null, pains: readonly TrackedPain[]) =>
  lastOf(
    [
      ...(reliefSince ? [reliefSince] : []),
      ...pains.flatMap((pain) => (painIsBack(pain.firstScore) ? pain.markedAt : [])),
    ].sort(compareStamps)
  ) ?? null;

/** How near the person is to prevention. */
export function readinessOf({ sessionsDone, feedback, since, currentPain = 0 }: History) {
  const scores = feedback
    .filter(({ createdAt }) => !since || compareStamps(createdAt, since) > 0)
    .slice(-CRITERIA.scores)
    .map(({ painNow }) => painNow);
  const average = scores.length > 0 ? mean(scores) : undefined;
  const sessionsToGo = Math.max(0, CRITERIA.sessions - sessionsDone);
  const scoresToGo = CRITERIA.scores - scores.length;
  const painIsLow = scoresToGo === 0 && mean(scores) <= CRITERIA.highestAverage;
  const hurtsNow = painIsBack(currentPain);
  return {
    sessionsToGo,
    scoresToGo,
    average,
    painIsLow,
    hurtsNow,
    ready: sessionsToGo === 0 && painIsLow && !hurtsNow,
  };
}

export type Readiness = ReturnType<typeof readinessOf>;
