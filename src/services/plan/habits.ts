import { samePlace } from '@/services/pain/places';
import type { Measure } from '@/types/finding';
import type { AnswerId } from '@/types/health';
import type { Person } from '@/types/person';
import type { Habit, Offer, Plan, StoredHabit } from '@/types/plan';
import { lastOf } from '@/utils/collections';
import { daysBetween } from '@/utils/dates';

export const REVIEW_DAYS = 14;

/** The answers that a measure sets out to change. */
const CHANGEABLE: readonly AnswerId[] = [
  'sleep',
  'activity',
  'smoker',
  'fear-of-movement',
  'weight-kg',
];

export const activeHabits = ({ habits }: Plan) =>
  habits.filter(({ endedAt }) => !endedAt);

export const wasTried = ({ daysDone, reviews }: Habit) => daysDone + reviews.length > 0;

/** The newest time that this was in the plan. A card and a pattern can offer the same thing. */
export const habitFor = (
  { habits }: Pick<Plan, 'habits'>,
  { code, label }: { code: string; label?: string }
) => lastOf(habits.filter((habit) => habit.code === code || habit.label === label));

export function offerOf(
  { findings: [lead] }: Measure,
  { pains }: Person
): Offer | undefined {
  if (!lead?.habit) {
    return undefined;
  }
  const [place] = lead.places;
  return {
    code: lead.code,
    label: lead.habit,
    painId: place && pains.find((pain) => samePlace(pain, place))?.id,
    answerId: lead.answers.find((id) => CHANGEABLE.includes(id)),
    restful: !lead.reassuring,
  };
}

/** A review that has its outcome, and waits for "keep it" or "stop". */
export function openReview({ reviews }: StoredHabit) {
  const last = lastOf(reviews);
  return last?.kept ? undefined : last;
}

const reviewedAt = ({ reviews, startedAt }: StoredHabit) =>
  lastOf(reviews)?.at ?? startedAt;

/** What helps is asked about half as often. */
export const daysToReview = (habit: StoredHabit, today: string) =>
  REVIEW_DAYS * (lastOf(habit.reviews)?.outcome === 'helped' ? 2 : 1) -
  daysBetween(reviewedAt(habit), today);

export const isUpForReview = (habit: StoredHabit, today: string) =>
  openReview(habit) !== undefined || daysToReview(habit, today) <= 0;

/** Of the two weeks before today. */
export const daysKeptTo = ({ days }: Habit, today: string) =>
  days.filter((day) => day < today && daysBetween(day, today) <= REVIEW_DAYS).length;

/** Two weeks is early, so a first "not yet" is no reason to stop. */
export function isWorthKeeping({ reviews }: StoredHabit) {
  const [last, before] = [...reviews].reverse().map(({ outcome }) => outcome);
  return last === 'helped' || (last === 'not-yet' && before !== 'not-yet');
}
