import { nanoid } from '@reduxjs/toolkit';

import { dropFromPlan, putGoal } from '@/platform/database/tables/plan';
import { activeGoals, withScore } from '@/services/plan/goals';
import { MAX_GOALS } from '@/types/plan';
import { PlainError } from '@/utils/errors';

import { changePlan, withId } from './standing';

export const addGoal = (activity: string, score: number) =>
  changePlan(({ plan }, at) => {
    if (activeGoals(plan).length >= MAX_GOALS) {
      throw new PlainError('You have two goals already. Finish one first.');
    }
    return [putGoal({ id: nanoid(), activity, scores: [{ at, score }], endedAt: null })];
  });

export const scoreGoal = (id: string, score: number) =>
  changePlan(({ plan }, now) =>
    withId(plan.goals, id).map((goal) => putGoal(withScore(goal, score, now)))
  );

/** One that was only ever scored once has no story to keep. */
export const finishGoal = (id: string) =>
  changePlan(({ plan }, now) =>
    withId(plan.goals, id).map((goal) =>
      goal.scores.length > 1
        ? putGoal({ ...goal, endedAt: now })
        : dropFromPlan('Goal', id)
    )
  );
