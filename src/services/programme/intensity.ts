import { painRose } from '@/services/pain/rise';
import { levelSchema, type Level } from '@/types/exercise';
import type { FeedbackAnswers, Session, SessionFeedback } from '@/types/programme';
import { clamp } from '@/utils/collections';

const VERY_STRONG = 9;

/** In the prevention phase, a score that calls for a new map. */
export const painIsBack = (painNow: number) => painNow >= 4;

export interface LevelChange {
  from: Level;
  to: Level;
  why: 'pain-rose' | 'hard' | 'easy' | 'easy-but-sore' | 'right' | 'healing';
}

function verdict(
  { painNow, effort }: Omit<FeedbackAnswers, 'hurtExerciseIds'>,
  start: number
) {
  if (painRose(painNow, start)) {
    return 'pain-rose';
  }
  return effort === 'easy' && painNow > start ? 'easy-but-sore' : effort;
}

const STEPS = { 'pain-rose': -1, hard: -1, easy: 1, 'easy-but-sore': 0, right: 0 };

/** The intensity rule. */
export function levelAfter(
  from: Level,
  startPain: number,
  answers: Omit<FeedbackAnswers, 'hurtExerciseIds'>
): LevelChange {
  const why = verdict(answers, startPain);
  return { from, to: levelSchema.parse(clamp(from + STEPS[why], 1, 5)), why };
}

/** A part that is healing holds the level down, however easy the session felt. */
export const heldAt = (level: Level, change: LevelChange): LevelChange =>
  level < change.to ? { ...change, to: level, why: 'healing' } : change;

export type Concern = 'very-strong' | 'above-last' | 'above-start' | 'stopped';

/** Why a feedback calls for care and the check-in, whatever it does to the level. */
export function concernOf(
  session: Session,
  { painNow, startPain, hurtExerciseIds }: SessionFeedback,
  lastScore = startPain
): Concern | undefined {
  if (painNow >= VERY_STRONG) return 'very-strong';
  if (painRose(painNow, startPain)) return 'above-start';
  if (painRose(painNow, lastScore)) return 'above-last';
  const stopped = session.hurtExerciseIds.some((id) => hurtExerciseIds.includes(id));
  return stopped ? 'stopped' : undefined;
}
