import type { SessionFeedback } from '@/types/programme';
import { mean } from '@/utils/collections';

export const CRITERIA = { sessions: 10, scores: 7, highestAverage: 2 } as const;

interface History {
  /** Sessions with the status `done` since `reliefSince`. */
  sessionsDone: number;
  /** Oldest first. */
  feedback: readonly Pick<SessionFeedback, 'createdAt' | 'painNow'>[];
  reliefSince: string | null;
}

/** How near the person is to prevention. After a relapse, only what came later counts. */
export function readinessOf({ sessionsDone, feedback, reliefSince }: History) {
  const scores = feedback
    .filter(({ createdAt }) => createdAt > (reliefSince ?? ''))
    .slice(-CRITERIA.scores)
    .map(({ painNow }) => painNow);
  const average = scores.length > 0 ? mean(scores) : undefined;
  const sessionsToGo = Math.max(0, CRITERIA.sessions - sessionsDone);
  const scoresToGo = CRITERIA.scores - scores.length;
  const painIsLow = scoresToGo === 0 && mean(scores) <= CRITERIA.highestAverage;
  return {
    sessionsToGo,
    scoresToGo,
    average,
    painIsLow,
    ready: sessionsToGo === 0 && painIsLow,
  };
}

export type Readiness = ReturnType<typeof readinessOf>;
