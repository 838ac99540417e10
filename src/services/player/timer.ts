import { PACE } from '@/config/catalogue/doses';
import { repetitionSeconds } from '@/services/programme/dose';
import type { Exercise } from '@/types/exercise';

const LEAD_IN_SEC = 5;

export type Dose = Pick<Exercise, 'kind' | 'sets' | 'reps' | 'holdSec' | 'eachSide'>;

/** A stretch of time. A pause carries the set, side and repetition that follow it. */
export interface Phase {
  kind: 'lead-in' | 'work' | 'relax' | 'switch' | 'rest';
  seconds: number;
  set: number;
  side: number;
  rep: number;
}

const upTo = (count: number) => Array.from({ length: count }, (_, index) => index + 1);

function pauseBefore(dose: Dose, { set, side, rep }: Omit<Phase, 'kind' | 'seconds'>) {
  const pause = (kind: Phase['kind'], seconds: number) => [
    { kind, seconds, set, side, rep },
  ];
  if (rep > 1) return dose.holdSec ? pause('relax', PACE.betweenHolds) : [];
  if (side > 1) return pause('switch', PACE.betweenSides);
  return set > 1 ? pause('rest', PACE.betweenSets) : pause('lead-in', LEAD_IN_SEC);
}

export const phasesOf = (dose: Dose): Phase[] =>
  upTo(dose.sets).flatMap((set) =>
    upTo(dose.eachSide ? 2 : 1).flatMap((side) =>
      upTo(dose.reps ?? 1).flatMap((rep): Phase[] => [
        ...pauseBefore(dose, { set, side, rep }),
        { kind: 'work', seconds: repetitionSeconds(dose), set, side, rep },
      ])
    )
  );

export interface Reading {
  /** Undefined once it is over. */
  phase: Phase | undefined;
  secondsLeft: number;
  /** Of the whole exercise, from 0 to 1. */
  progress: number;
}

export function readingAt(phases: Phase[], elapsedMs: number): Reading {
  const total = phases.reduce((sum, { seconds }) => sum + seconds, 0);
  const elapsed = Math.floor(elapsedMs / 1000);
  let end = 0;
  for (const phase of phases) {
    end += phase.seconds;
    if (elapsed < end)
      return { phase, secondsLeft: end - elapsed, progress: elapsed / total };
  }
  return { phase: undefined, secondsLeft: 0, progress: 1 };
}

/** Time is read from the clock, never counted in ticks, so a late tick loses none. */
export interface Stopwatch {
  bankedMs: number;
  /** Null while it is stopped. */
  since: number | null;
}

export const elapsedOn = ({ bankedMs, since }: Stopwatch, now: number) =>
  bankedMs + (since === null ? 0 : Math.max(0, now - since));

export const started = (watch: Stopwatch, now: number): Stopwatch => ({
  bankedMs: elapsedOn(watch, now),
  since: now,
});

export const stopped = (watch: Stopwatch, now: number): Stopwatch => ({
  bankedMs: elapsedOn(watch, now),
  since: null,
});
