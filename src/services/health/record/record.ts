import { MESSAGES } from '@/constants/messages';
import { withDescriptor } from '@/services/pain/descriptors';
import { painsAsOf } from '@/services/pain/duration';
import { samePlace } from '@/services/pain/places';
import type { SignedPain } from '@/types/health';
import {
  healthRecordSchema,
  RECORD_VERSION,
  type Flag,
  type HealthRecord,
} from '@/types/healthRecord';
import type { Pain, PainEntry } from '@/types/pain';
import type { Place } from '@/types/region';
import { PlainError } from '@/utils/errors';
import { daysSince } from '@/utils/dates';

/** What the record is read beside. */
export interface Present {
  /** With their durations grown to `now`. */
  pains: readonly Pain[];
  /** After each session of the current programme. */
  feedback: readonly { createdAt: string; painNow: number; startPain: number }[];
  now: Date;
}

export const EMPTY_RECORD: HealthRecord = {
  version: RECORD_VERSION,
  answers: {},
  answeredAt: {},
  completedAt: null,
  signs: [],
  flags: [],
  cleared: {},
  clearances: [],
  dismissals: {},
  lastCheckIn: null,
  checkInAsked: false,
};

/** Throws on a record that it cannot read: starting afresh would lift its flags. */
export function parseRecord(stored: string | null): HealthRecord {
  if (stored === null) {
    return EMPTY_RECORD;
  }
  const data = JSON.parse(stored);
  if (data.version > RECORD_VERSION) {
    throw new PlainError(MESSAGES.newerData);
  }
  return healthRecordSchema.parse(data);
}

export const notedAt = (record: HealthRecord, place: Place) =>
  record.signs.find((noted) => samePlace(noted, place));

/**
 * The newest entry's pains, then any others that the programme still exercises: those need
 * watching even when their entry is gone.
 */
export function watchedPains(
  record: HealthRecord,
  entry: PainEntry | null,
  exercised: readonly Place[],
  now: Date
): Pain[] {
  const mapped = entry ? painsAsOf(entry, now) : [];
  const others = record.signs
    .filter((pain) => exercised.some((place) => samePlace(place, pain)))
    .filter((pain) => !mapped.some((other) => samePlace(other, pain)))
    .flatMap((pain) =>
      painsAsOf(
        { id: '', userId: '', createdAt: pain.notedAt, entries: [withDescriptor(pain)] },
        now
      )
    );
  return [...mapped, ...others];
}

export const withSigns = (record: HealthRecord, pains: readonly Pain[]): SignedPain[] =>
  pains.map((pain) => ({ ...pain, signs: notedAt(record, pain)?.signs ?? [] }));

/** What the rules read. No rule reads a note, and flags keep copies, so notes stay out. */
export const inputOf = (
  record: HealthRecord,
  { pains, feedback, now }: Present
): Flag['input'] => ({
  answers: record.answers,
  pains: withSigns(record, pains).map((pain) => ({ ...pain, note: undefined })),
  feedback: feedback.map(({ createdAt, painNow }) => ({
    daysAgo: Math.max(0, Math.floor(daysSince(createdAt, now))),
    painNow,
  })),
});
