import { mappedPains, trackPains } from '@/services/pain/facts';
import type { SignReport, Ticked } from '@/types/healthRecord';
import type { Life, Person } from '@/types/person';
import type { Stamp } from '@/types/time';
import { unique } from '@/utils/collections';
import { daysBetween, isAhead } from '@/utils/dates';

/** A sign that was said to be new stays so for this long. */
const NEW_DAYS = 14;

/** What these reports say of one pain or, with no `painId`, of the person alone. */
export function signsOf(
  reports: readonly SignReport[],
  painId: string | undefined,
  now: Stamp
): Ticked {
  const own = reports.filter((report) => report.painId === painId);
  return {
    signs: unique(own.flatMap(({ signs }) => signs)),
    newSigns: unique(
      own.flatMap(({ at, newSigns }) => (daysBetween(at, now) > NEW_DAYS ? [] : newSigns))
    ),
  };
}

/** The one reading of a life that the rules, the planner, the screens and the PDF share. */
export function personNow({ record, facts, feedback, now }: Life): Person {
  const pains = trackPains(facts, now).map((pain) => ({
    ...pain,
    ...signsOf(record.reports, pain.id, now),
  }));
  return {
    now,
    answers: record.answers,
    pains: mappedPains(pains),
    endedPains: pains.filter(({ ended }) => ended),
    signs: signsOf(record.reports, undefined, now).signs,
    feedback: feedback
      .filter(({ createdAt }) => !isAhead(createdAt, now))
      .map(({ createdAt, painNow }) => ({
        daysAgo: Math.max(0, daysBetween(createdAt, now)),
        painNow,
      })),
  };
}
