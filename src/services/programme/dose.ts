import { PACE } from '@/config/catalogue/doses';
import type { Exercise } from '@/types/exercise';
import { MIN_EXERCISES } from '@/types/programme';
import { countOf } from '@/utils/text';

const LONGEST_MINUTES = 20;

type Dosed = Pick<Exercise, 'kind' | 'sets' | 'reps' | 'holdSec' | 'eachSide'>;

/** One repetition, breath or hold. */
export function repetitionSeconds({ kind, holdSec }: Dosed) {
  if (holdSec) {
    return holdSec;
  }
  if (kind === 'breathing') {
    return PACE.breath;
  }
  return kind === 'strength' ? PACE.repetition : PACE.slowRepetition;
}

function exerciseSeconds(exercise: Dosed) {
  const { sets, reps = 1, holdSec, eachSide } = exercise;
  const side =
    reps * repetitionSeconds(exercise) + (holdSec ? (reps - 1) * PACE.betweenHolds : 0);
  const set = eachSide ? 2 * side + PACE.betweenSides : side;
  return PACE.gettingReady + sets * set + (sets - 1) * PACE.betweenSets;
}

/** Whole minutes, and at least one. */
export const minutesOf = (exercises: readonly Dosed[]) =>
  Math.max(
    1,
    Math.round(exercises.reduce((sum, one) => sum + exerciseSeconds(one), 0) / 60)
  );

export const needsShortening = (exercises: readonly Dosed[]) =>
  exercises.length > MIN_EXERCISES && minutesOf(exercises) > LONGEST_MINUTES;

/** "8 times each side", "2 sets of 10", "5 holds of 8 seconds", "6 breaths". */
export function doseText({ kind, sets, reps = 1, holdSec, eachSide }: Dosed) {
  const count = holdSec
    ? `${countOf(reps, 'hold')} of ${holdSec} seconds`
    : countOf(reps, kind === 'breathing' ? 'breath' : 'time');
  const all = sets > 1 ? `${sets} sets of ${count.replace(/ times$/, '')}` : count;
  return eachSide ? `${all} each side` : all;
}
