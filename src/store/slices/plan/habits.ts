import { nanoid } from '@reduxjs/toolkit';

import { dropFromPlan, putHabit, setTick } from '@/platform/database/tables/plan';
import { habitFor, wasTried } from '@/services/plan/habits';
import { MAX_HABITS, type Habit, type Offer, type Outcome } from '@/types/plan';
import type { Stamp } from '@/types/time';
import { PlainError } from '@/utils/errors';

import { changePlan, withId } from './standing';

/** One that was never ticked or reviewed was not tried, and leaves no trace. */
const endHabit = (habit: Habit, now: Stamp) =>
  wasTried(habit)
    ? putHabit({ ...habit, endedAt: now })
    : dropFromPlan('Habit', habit.id);

export const addHabit = (offer: Offer, inPlaceOf?: string) =>
  changePlan(({ habits, person, paused }, now) => {
    const leaving = withId(habits, inPlaceOf);
    if (habitFor({ habits }, offer)) {
      return [];
    }
    if (paused) {
      throw new PlainError('Your plan is on hold until you have been seen.');
    }
    if (habits.length - leaving.length >= MAX_HABITS) {
      throw new PlainError('Your plan holds three things. Take one out first.');
    }
    const baseline = {
      score: person.pains.find(({ id }) => id === offer.painId)?.intensity,
      answer: offer.answerId ? person.answers[offer.answerId] : undefined,
    };
    return [
      ...leaving.map((habit) => endHabit(habit, now)),
      putHabit({
        ...offer,
        id: nanoid(),
        startedAt: now,
        endedAt: null,
        baseline,
        reviews: [],
      }),
    ];
  });

export const stopHabit = (id: string) =>
  changePlan(({ habits }, now) =>
    withId(habits, id).map((habit) => endHabit(habit, now))
  );

export const tickHabit = (id: string, day: string, done: boolean) =>
  changePlan(({ habits }) => withId(habits, id).map(() => setTick(id, day, done)));

const changeReviews = (
  id: string,
  change: (habit: Habit, now: Stamp) => Habit['reviews']
) =>
  changePlan(({ habits }, now) =>
    withId(habits, id).map((habit) => putHabit({ ...habit, reviews: change(habit, now) }))
  );

/** Opens a review. With no outcome, it takes the open one back. */
export const reviewHabit = (id: string, outcome?: Outcome) =>
  changeReviews(id, ({ reviews }, at) => [
    ...reviews.filter(({ kept }) => kept),
    ...(outcome ? [{ at, outcome, kept: false }] : []),
  ]);

export const keepHabit = (id: string) =>
  changeReviews(id, ({ reviews }) =>
    reviews.map((review) => ({ ...review, kept: true }))
  );
