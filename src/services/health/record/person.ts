import { mappedPains, trackPains } from '@/services/pain/facts';
import type { SignReport, Ticked } from '@/types/healthRecord';
import type { TrackedPain } from '@/types/painFact';
import type { Life, Person } from '@/types/person';
import type { Stamp } from '@/types/time';
import { unique } from '@/utils/collections';
import { compareStamps, daysBetween, isAhead } from '@/utils/dates';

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

/** What was said of an earlier spell, or of another place, says nothing of this one. */
const patternFactsOf = (pain: TrackedPain, entries: Life['patternEntries']) =>
  entries?.find(
    ({ painId, regionCode, at }) =>
      painId === pain.id &&
      regionCode === pain.regionCode &&
      compareStamps(at, pain.markedAt) >= 0
  )?.facts;

/** The one reading of a life that the rules, the planner, the screens and the PDF share. */
export function personNow({
  record,
  facts,
  patternEntries,
  feedback,
  now,
}: Life): Person {
  const pains = trackPains(facts, now).map((pain) => ({
    ...pain,
    ...signsOf(record.reports, pain.id, now),
    ...patternFactsOf(pain, patternEntries),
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
