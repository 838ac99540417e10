// Lays down a plan with the app's own thunks.
import { readPlan } from '../src/platform/database/tables/plan';
import { addGoal } from '../src/store/slices/plan/goals';
import { addHabit, reviewHabit, tickHabit } from '../src/store/slices/plan/habits';
import { bookVisit, finishVisit } from '../src/store/slices/plan/visits';

/** A goal, a reviewed habit, a visit that is done and one that is booked. */
export async function makePlan({ dispatch }) {
  await dispatch(addGoal('Dig the <b>garden</b>', 3));
  await dispatch(addHabit({ code: 'keep-moving-back', label: 'Two short walks' }));
  const [{ id, startedAt }] = (await dispatch((_, __, { db }) => readPlan(db))).habits;
  const day = startedAt.slice(0, 10);
  await dispatch(tickHabit(id, day, true));
  await dispatch(reviewHabit(id, 'helped'));
  await dispatch(
    finishVisit('physiotherapist', { day, results: ['exercises'], note: 'Go slowly' })
  );
  await dispatch(bookVisit('doctor'));
}
