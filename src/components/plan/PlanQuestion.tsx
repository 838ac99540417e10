import { activeGoals, isGoalDue } from '@/services/plan/goals';
import { isUpForReview } from '@/services/plan/habits';
import type { PlanStanding } from '@/services/plan/standing';

import { GoalQuestion } from './GoalQuestion';
import { HabitReview } from './HabitReview';

/** Whatever two weeks have made due, one question at a time. */
export function PlanQuestion({
  standing,
  today,
}: {
  standing: PlanStanding;
  today: string;
}) {
  const habit = standing.habits.find((one) => !one.hold && isUpForReview(one, today));
  if (habit) {
    return <HabitReview key={habit.id} habit={habit} standing={standing} today={today} />;
  }
  const goal = activeGoals(standing.plan).find((one) => isGoalDue(one, today));
  return !standing.paused && <GoalQuestion goal={goal} />;
}
