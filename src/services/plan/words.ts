import moment from 'moment';

import { QUESTIONS } from '@/config/health/questions';
import { CLINICIAN_WORDS, OUTCOME_WORDS, RESULT_WORDS } from '@/config/plan/words';
import { answerLabel } from '@/services/health/questionnaire';
import { placeLabel } from '@/services/pain/places';
import type { Person } from '@/types/person';
import type { Appointment, Goal, Habit, Outcome } from '@/types/plan';
import { lastOf } from '@/utils/collections';
import { dateWords, daysBetween } from '@/utils/dates';
import { countOf } from '@/utils/text';

import { isWorthKeeping } from './habits';

/** "today", "tomorrow", "on Thursday", "on 3 February". */
export function dayPhrase(day: string, today: string) {
  const ahead = daysBetween(today, day);
  const format = ahead > 0 && ahead < 7 ? 'dddd' : 'D MMMM';
  return (
    ['yesterday', 'today', 'tomorrow'][ahead + 1] ?? `on ${moment(day).format(format)}`
  );
}

export const visitTitle = (
  { clinician, day }: Pick<Appointment, 'clinician' | 'day'>,
  today: string
) => `${CLINICIAN_WORDS[clinician]} ${day ? dayPhrase(day, today) : 'booked'}`;

export const resultWords = ({ results }: Appointment) =>
  results.map((result) => RESULT_WORDS[result]).join('; ');

/** "Helped. Ticked on 12 of 15 days". */
export function habitRecord(
  { startedAt, endedAt, reviews, daysDone }: Habit,
  today: string
) {
  const outcome = lastOf(reviews)?.outcome;
  const days = Math.max(daysDone, daysBetween(startedAt, endedAt ?? today) + 1);
  const done = `Ticked on ${daysDone} of ${countOf(days, 'day')}`;
  return outcome ? `${OUTCOME_WORDS[outcome].told}. ${done}` : done;
}

/** "3 of 10 on 9 Jan 2027, then 6 on 23 Jan 2027". */
export function goalRecord({ scores }: Goal) {
  const [first, last] = [scores[0], scores.length > 1 ? lastOf(scores) : undefined];
  return [
    first && `${first.score} of 10 on ${dateWords(first.at)}`,
    last && `then ${last.score} on ${dateWords(last.at)}`,
  ]
    .filter(Boolean)
    .join(', ');
}

/** What the habit was meant to change, then and now. A pain counts once it has been scored afresh. */
export function changeWords(
  { answerId, painId, baseline, startedAt }: Habit,
  person: Person
) {
  if (answerId) {
    const [then, now] = [baseline.answer, person.answers[answerId]].map((value) =>
      value === undefined ? undefined : answerLabel(answerId, value)
    );
    if (!then || !now) {
      return undefined;
    }
    return `${QUESTIONS[answerId].label} ${
      then === now ? `Still “${now}”.` : `From “${then}” to “${now}”.`
    }`;
  }
  const pain = [...person.pains, ...person.endedPains].find(({ id }) => id === painId);
  if (pain?.ended) {
    return `${placeLabel(pain)}: no longer on your map.`;
  }
  if (!pain || daysBetween(startedAt, pain.scoredAt) < 1) {
    return undefined;
  }
  const course =
    pain.intensity === baseline.score ? 'still' : `from ${baseline.score} to`;
  return `${placeLabel(pain)}: ${course} ${pain.intensity}.`;
}

const VERDICTS: Record<Outcome, string> = {
  helped: 'Then it is worth keeping.',
  'not-yet': 'Many measures take longer than two weeks.',
  'not-managed': 'Try less of it, at a fixed time of day. Or choose another.',
};

export function verdictOn(habit: Habit) {
  const outcome = lastOf(habit.reviews)?.outcome;
  return outcome === 'not-yet' && !isWorthKeeping(habit)
    ? 'It has had a fair try. Something else may suit you better.'
    : outcome && VERDICTS[outcome];
}
