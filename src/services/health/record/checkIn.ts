import { painRose } from '@/services/programme/intensity';
import { placeTitle, samePlace } from '@/services/pain/places';
import {
  RED_FLAG_IDS,
  type Answers,
  type PlacedSign,
  type RedFlagId,
} from '@/types/health';
import type { HealthRecord } from '@/types/healthRecord';
import type { Pain } from '@/types/pain';
import type { SignItem } from '@/types/question';
import { daysSince } from '@/utils/dates';

import { expiredAnswers, followUpsOf } from '../questionnaire';
import { checkInLists, isPersonSign } from '../signLists';
import { answered } from './answers';
import { causeKey, clearedAround, uncleared } from './causes';
import { CLEARANCE_DAYS } from './flags';
import { notedAt, type Present } from './record';
import { noted } from './signs';

const CHECK_IN_DAYS = 7;

/** Dated answers that have run out, and red flags that were cleared a while ago. */
export const answersToReconfirm = (record: HealthRecord, now: Date) => [
  ...expiredAnswers(record.answers, record.answeredAt, now),
  ...RED_FLAG_IDS.filter((id) =>
    [record.answeredAt[id], record.cleared[id]?.at].every(
      (at) => at && daysSince(at, now) >= CLEARANCE_DAYS
    )
  ),
];

export function isCheckInDue(record: HealthRecord, { feedback, now }: Present) {
  const { lastCheckIn } = record;
  if (!lastCheckIn) {
    return false;
  }
  // A check-in dated in the future, by a wrong clock, must not put off the next.
  const days = Math.abs(daysSince(lastCheckIn, now));
  return (
    record.checkInAsked ||
    days >= CHECK_IN_DAYS ||
    feedback.some(
      ({ createdAt, painNow, startPain }) =>
        createdAt > lastCheckIn && painRose(painNow, startPain)
    ) ||
    answersToReconfirm(record, now).length > 0
  );
}

const withoutAge = (items: SignItem[]): SignItem[] =>
  items
    .filter(({ sign }) => sign !== 'new-or-worse')
    .map((item) => ({ ...item, followUps: withoutAge(item.followUps) }));

/** The check-in asks only about what is new or worse, so no item asks that again. */
export const checkInSections = (pains: readonly Pain[], answers: Answers) =>
  checkInLists(pains, answers).map(({ about, place, items }) => ({
    title: about === 'person' ? 'How you feel' : placeTitle(place),
    place,
    items: withoutAge(items),
  }));

export interface CheckIn {
  /** What is new, or has got worse. */
  redFlags: RedFlagId[];
  signs: PlacedSign[];
  /** The answers to `answersToReconfirm`. */
  reconfirmed: Answers;
}

/** What is ticked blocks again even if it was cleared. What is not ticked stays as it was. */
export function checkedIn(
  record: HealthRecord,
  { redFlags, signs, reconfirmed }: CheckIn,
  present: Present
): HealthRecord {
  const stale = redFlags.flatMap((id) => followUpsOf(id, record.answers));
  const answers = { ...record.answers };
  stale.forEach((id) => delete answers[id]);

  let next = answered(
    uncleared({ ...record, answers }, [...redFlags, ...stale, ...signs.map(causeKey)]),
    { ...reconfirmed, ...Object.fromEntries(redFlags.map((id) => [id, true])) },
    present
  );
  for (const pain of present.pains) {
    const ticked = signs.filter((sign) => samePlace(sign, pain)).map(({ sign }) => sign);
    const recent = ticked.every(isPersonSign) ? [] : (['new-or-worse'] as const);
    const before = notedAt(next, pain)?.signs ?? [];
    next = noted(next, pain, [...before, ...ticked, ...recent], present.now);
  }
  // A pain that a clinician has seen, and that has since got worse, needs to be seen again.
  for (const worse of signs.filter(({ sign }) => sign === 'getting-worse')) {
    next = uncleared(next, clearedAround(next, worse));
  }
  return { ...next, lastCheckIn: present.now.toISOString(), checkInAsked: false };
}
