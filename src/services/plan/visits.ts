import { painsBehind } from '@/services/health/record/situation';
import { painRose } from '@/services/pain/rise';
import type { Finding, Measure } from '@/types/finding';
import type { PainNow, Person } from '@/types/person';
import type { Appointment, Clinician, Plan } from '@/types/plan';
import { unique } from '@/utils/collections';
import { compareStamps, daysBetween } from '@/utils/dates';

/** How long a visit answers the cards that asked for it. A pain that keeps worsening is due sooner. */
const ANSWERS_DAYS = 84;
export const WORSENING_DAYS = 14;

export type PastVisit = Appointment & { day: string; daysAgo: number };

export const bookedVisits = ({ appointments }: Plan) =>
  appointments.filter(({ doneAt }) => !doneAt);

export const bookingWith = (plan: Plan, clinician?: string) =>
  bookedVisits(plan).find((booking) => booking.clinician === clinician);

/** Newest first. One that a wrong clock dated after tomorrow counts for nothing yet. */
export const pastVisits = ({ appointments }: Plan, today: string): PastVisit[] =>
  appointments
    .flatMap((visit) =>
      visit.doneAt && visit.day
        ? { ...visit, day: visit.day, daysAgo: daysBetween(visit.day, today) }
        : []
    )
    .filter(({ daysAgo }) => daysAgo >= -1)
    .reverse()
    .sort((a, b) => a.daysAgo - b.daysAgo);

/** What a visit is about: these findings, on top of what it was booked for. */
export function aboutOf(
  findings: readonly Finding[],
  { pains }: Person,
  booked?: Appointment['about']
): Appointment['about'] {
  const seen = pains.filter(
    (pain) =>
      pain.id in (booked?.scores ?? {}) ||
      findings.some((finding) => painsBehind(finding, pains).includes(pain))
  );
  return {
    codes: unique([...(booked?.codes ?? []), ...findings.map(({ code }) => code)]),
    signs: unique([
      ...(booked?.signs ?? []),
      ...findings.flatMap(({ signs }) => signs.map(({ sign }) => sign)),
    ]),
    scores: Object.fromEntries(seen.map(({ id, intensity }) => [id, intensity])),
  };
}

/** The pain's score then, if the visit was about it. One that has come back since starts afresh. */
export const scoreAt = ({ about, doneAt }: Appointment, { id, markedAt }: PainNow) =>
  doneAt && compareStamps(markedAt, doneAt) <= 0 ? about.scores[id] : undefined;

/** A visit answers what was known by then. A new sign, a new pain or a clear rise asks again. */
export const answersFinding = (visit: PastVisit, finding: Finding, { pains }: Person) =>
  finding.visit === visit.clinician &&
  visit.daysAgo < (finding.worsening ? WORSENING_DAYS : ANSWERS_DAYS) &&
  visit.about.codes.includes(finding.code) &&
  finding.signs.every(({ sign }) => visit.about.signs.includes(sign)) &&
  painsBehind(finding, pains).every((pain) => {
    const then = scoreAt(visit, pain);
    return then !== undefined && !painRose(pain.intensity, then);
  });

export const findingsWith = (measures: readonly Measure[], clinician: Clinician) =>
  measures.find(({ visit }) => visit === clinician)?.findings ?? [];
