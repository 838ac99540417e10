import { samePlace } from '@/services/pain/places';
import type { PlacedSign, SignId } from '@/types/health';
import type { HealthRecord } from '@/types/healthRecord';
import type { Pain } from '@/types/pain';
import type { Place } from '@/types/region';
import { unique } from '@/utils/collections';
import { daysSince } from '@/utils/dates';

import { findingsFor } from '../assess';
import { isPersonSign, placeOf, signLists, signsIn } from '../signLists';
import { blocks, compareUrgency, highestUrgency } from '../urgency';
import { causeKey, clearedAround, keysToClear, uncleared } from './causes';
import { CLEARANCE_DAYS, unclearedFindings, withCorrectedFlags } from './flags';
import { inputOf, notedAt, type Present } from './record';

const MAX_PLACES = 12;

/** One pain as the sheet has it, before it is saved. */
interface Described {
  pain: Pain;
  signs: SignId[];
  otherPains: readonly Pain[];
}

export const painsOf = ({ pain, otherPains }: Described) => [
  ...otherPains.filter((other) => !samePlace(other, pain)),
  pain,
];

export function noted(record: HealthRecord, pain: Pain, signs: SignId[], now: Date) {
  const others = record.signs.filter((other) => !samePlace(other, pain));
  const note = {
    ...pain,
    note: undefined,
    signs: unique(signs),
    notedAt: now.toISOString(),
  };
  return { ...record, signs: [note, ...others].slice(0, MAX_PLACES) };
}

/** Replaces a place's signs. A sign that is left out this time lifts no flag. */
export function described(
  record: HealthRecord,
  { pain, signs, otherPains }: Described,
  now: Date
): HealthRecord {
  // An edit does not ask again about the person, so what they said today still holds.
  const asked = signLists(pain, record.answers, otherPains).flatMap(({ items }) =>
    signsIn(items)
  );
  const before = notedAt(record, pain);
  const kept =
    before && daysSince(before.notedAt, now) < 1
      ? before.signs.filter((sign) => isPersonSign(sign) && !asked.includes(sign))
      : [];

  const clearedFor = (days: number) => (key: string) => {
    const at = record.cleared[key]?.at;
    return at !== undefined && daysSince(at, now) >= days;
  };
  // Ticking it again in an edit on the day of the clearance is not a further worsening.
  const worse = signs.includes('getting-worse')
    ? clearedAround(record, pain).filter(
        (key) => !before?.signs.includes('getting-worse') || clearedFor(1)(key)
      )
    : [];
  const age = pain.durationWeeks * 7 + (pain.durationDays ?? 0);
  const isAnotherPain = !before || daysSince(before.notedAt, now) >= age + 1;
  const reportedAnew = signs
    .map((sign) => ({ sign, key: causeKey({ ...placeOf(pain), sign }) }))
    .filter(
      ({ sign, key }) =>
        isAnotherPain || !before.signs.includes(sign) || clearedFor(CLEARANCE_DAYS)(key)
    )
    .map(({ key }) => key);
  const next = noted(record, pain, [...signs, ...kept], now);
  // No clinician has seen a pain that began after the clearance.
  const unseen = findingsFor(inputOf(next, { pains: [pain], feedback: [], now }))
    .filter(({ places }) => places.length > 0)
    .flatMap(keysToClear)
    .filter(clearedFor(age));
  return uncleared(next, [...worse, ...reportedAnew, ...(isAnotherPain ? unseen : [])]);
}

/** The level that this pain's own signs reach, leaving aside what has been cleared. */
export function urgencyOfSigns(record: HealthRecord, report: Described, now: Date) {
  const next = described(record, report, now);
  const findings = findingsFor(
    inputOf(next, { pains: painsOf(report), feedback: [], now })
  );
  return highestUrgency(
    unclearedFindings(next, findings).filter(({ signs }) =>
      signs.some((sign) => 'side' in sign && samePlace(sign, report.pain))
    )
  );
}

/** Whether the signs so far are urgent, and none of those still `unasked` could be more so. */
export function cannotWait(
  record: HealthRecord,
  report: Described,
  unasked: SignId[],
  now: Date
) {
  const urgency = urgencyOfSigns(record, report, now);
  const worst = { ...report, signs: [...report.signs, ...unasked] };
  return (
    blocks(urgency) && compareUrgency(urgency, urgencyOfSigns(record, worst, now)) <= 0
  );
}

const without = <T extends Place & { signs: SignId[] }>(
  holders: T[],
  gone: PlacedSign[]
) =>
  holders.map((holder) => ({
    ...holder,
    signs: holder.signs.filter(
      (sign) => !gone.map(causeKey).includes(causeKey({ ...placeOf(holder), sign }))
    ),
  }));

export const withoutSigns = (record: HealthRecord, gone: PlacedSign[]): HealthRecord => ({
  ...record,
  signs: without(record.signs, gone),
});

/** These signs were ticked by mistake. */
export const signsCorrected = (record: HealthRecord, wrong: PlacedSign[]) =>
  withCorrectedFlags(
    withoutSigns(record, wrong),
    () => true,
    (input) => ({ ...input, pains: without(input.pains, wrong) })
  );

/** This pain was described wrongly: flags take it as the map now has it, or not at all. */
export const painCorrected = (record: HealthRecord, place: Place, present: Present) =>
  withCorrectedFlags(
    record,
    ({ input }) => input.pains.some((pain) => samePlace(pain, place)),
    (input) => ({
      ...input,
      pains: [
        ...input.pains.filter((pain) => !samePlace(pain, place)),
        ...inputOf(record, present).pains.filter((pain) => samePlace(pain, place)),
      ],
    })
  );
