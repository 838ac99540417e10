import {
  AFTER_VISIT,
  CONFIRM_PATTERN,
  PATTERNS_TO_CONFIRM,
  noBetterAfter,
  pastUsualCourse,
} from '@/config/plan/nextSteps';
import { isQuiet } from '@/services/health/agreement';
import { findingOf } from '@/services/health/findings';
import { durationSince } from '@/services/pain/duration';
import { painRose } from '@/services/pain/rise';
import { leadingPattern, usualCourseWeeks, whomToSee } from '@/services/patterns/rank';
import type { Finding } from '@/types/finding';
import type { PainNow, Person } from '@/types/person';
import { keysOf } from '@/utils/collections';
import { dateWords } from '@/utils/dates';

import { scoreAt, type PastVisit } from './visits';

/** How long a clinician's treatment gets to work, unless they said to come back. */
const TRIAL_DAYS = 42;
const COME_BACK_DAYS = 14;
const TROUBLING_SCORE = 3;

/** A short-lived pattern stops fitting once it is overdue, so the one that fitted at first counts too. */
function overduePattern(pain: PainNow, person: Person) {
  const atFirst = {
    ...pain,
    ...durationSince(pain.onset, pain.describedAt),
    intensity: pain.firstScore,
  };
  const then = {
    ...person,
    pains: person.pains.map((one) => (one === pain ? atFirst : one)),
  };
  return [leadingPattern(pain, person), leadingPattern(atFirst, then)].find(
    (id) => id && pain.durationWeeks > (usualCourseWeeks(id) ?? Infinity)
  );
}

function toConfirm(pain: PainNow, person: Person): Finding[] {
  const id = !pain.told && !isQuiet(pain) && leadingPattern(pain, person);
  return id && PATTERNS_TO_CONFIRM.includes(id)
    ? [findingOf(CONFIRM_PATTERN, [{ pain }])]
    : [];
}

/** From home care to a first visit, and from a visit that has not helped to the doctor. */
function stepUp(pain: PainNow, person: Person, visits: PastVisit[]): Finding[] {
  const last = visits.find((visit) => scoreAt(visit, pain) !== undefined);
  if (!last) {
    const pattern = !isQuiet(pain) && overduePattern(pain, person);
    return pattern
      ? [findingOf(pastUsualCourse(whomToSee(pattern)), [{ pain, duration: true }])]
      : [];
  }
  const isDue =
    last.daysAgo >= (last.results.includes('come-back') ? COME_BACK_DAYS : TRIAL_DAYS);
  const isBetter = painRose(scoreAt(last, pain) ?? 0, pain.intensity);
  return isDue &&
    !isBetter &&
    pain.intensity >= TROUBLING_SCORE &&
    !last.results.includes('referral')
    ? [
        findingOf(noBetterAfter(last.clinician), [
          { pain, said: `it scored ${pain.intensity} on ${dateWords(pain.scoredAt)}` },
        ]),
      ]
    : [];
}

/** What the person was told to do, for as long as it is fresh. */
const afterVisits = (visits: PastVisit[]): Finding[] =>
  keysOf(AFTER_VISIT).flatMap((result) => {
    const after = AFTER_VISIT[result];
    const visit = visits.find(({ results }) => results.includes(result));
    return after && visit && visit.daysAgo < after.days
      ? findingOf(after.advice, [{ said: `your ${visit.clinician} ${after.said}` }])
      : [];
  });

export const nextSteps = (person: Person, visits: PastVisit[]) => [
  ...person.pains.flatMap((pain) => [
    ...stepUp(pain, person, visits),
    ...toConfirm(pain, person),
  ]),
  ...afterVisits(visits),
];
