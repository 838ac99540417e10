import type { Dose, Phase, Reading } from './timer';

/** What the timer shows: one number, what it counts, and what to do now. */
interface Cue {
  number: number;
  unit: string;
  action: string;
  /** Where in the exercise this is. */
  detail: string;
}

const PAUSES: Record<Exclude<Phase['kind'], 'work'>, string> = {
  'lead-in': 'Get ready',
  relax: 'Relax',
  switch: 'Switch sides',
  rest: 'Rest',
};

function detailOf(
  { sets, reps = 1, holdSec, eachSide }: Dose,
  { set, side, rep }: Phase
) {
  return [
    holdSec && reps > 1 && `Hold ${rep} of ${reps}`,
    eachSide && (side === 1 ? 'First side' : 'Other side'),
    sets > 1 && `Set ${set} of ${sets}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function cueOf(
  dose: Dose,
  phase: Phase,
  secondsLeft: Reading['secondsLeft']
): Cue {
  const detail = detailOf(dose, phase);
  if (phase.kind !== 'work' || dose.holdSec) {
    const action = phase.kind === 'work' ? 'Hold' : PAUSES[phase.kind];
    return { number: secondsLeft, unit: 'sec', action, detail };
  }
  // A little longer out than in, which calms.
  const breath = secondsLeft > phase.seconds * 0.65 ? 'Breathe in' : 'Breathe out';
  return {
    number: phase.rep,
    unit: `of ${dose.reps ?? 1}`,
    action: dose.kind === 'breathing' ? breath : 'Move slowly',
    detail,
  };
}

/** Before the start: the length of a hold, or the number of repetitions. */
export const openingCue = ({ kind, reps = 1, holdSec }: Dose) =>
  holdSec
    ? { number: holdSec, unit: 'sec' }
    : { number: reps, unit: kind === 'breathing' ? 'breaths' : 'times' };
