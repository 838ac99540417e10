import { levelSchema, type Level } from '@/types/exercise';
import type { FeedbackAnswers } from '@/types/programme';
import { clamp } from '@/utils/collections';

const CLEAR_RISE = 2;
export const HURTS_TO_RETIRE = 2;

export const painRose = (painNow: number, startPain: number) =>
  painNow - startPain >= CLEAR_RISE;

/** In the prevention phase, a score that calls for a new map. */
export const painIsBack = (painNow: number) => painNow >= 4;

export interface LevelChange {
  from: Level;
  to: Level;
  why: 'pain-rose' | 'hard' | 'easy' | 'easy-but-sore' | 'right';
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
