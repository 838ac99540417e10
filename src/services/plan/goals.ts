import { GOAL_IDEAS } from '@/config/plan/words';
import { REGIONS } from '@/config/regions';
import type { Goal, Plan } from '@/types/plan';
import type { Place } from '@/types/region';
import type { Stamp } from '@/types/time';
import { lastOf, unique } from '@/utils/collections';
import { dayOf, daysBetween } from '@/utils/dates';

import { REVIEW_DAYS } from './habits';

export const activeGoals = ({ goals }: Plan) => goals.filter(({ endedAt }) => !endedAt);

export const isGoalDue = ({ scores }: Goal, today: string) =>
  daysBetween(lastOf(scores)?.at ?? today, today) >= REVIEW_DAYS;

/** A second score on one day corrects the first. */
export const withScore = (goal: Goal, score: number, at: Stamp): Goal => ({
  ...goal,
  scores: [
    ...goal.scores.filter((earlier) => dayOf(earlier.at) !== dayOf(at)),
    { at, score },
  ],
});

export const goalIdeas = (pains: readonly Place[], plan: Plan) =>
  unique(pains.flatMap(({ regionCode }) => GOAL_IDEAS[REGIONS[regionCode].area]))
    .concat('Sleep through the night')
    .filter((idea) => activeGoals(plan).every(({ activity }) => activity !== idea));
