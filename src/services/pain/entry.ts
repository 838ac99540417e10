import { MAX_PAINS, type Pain, type PainEntry } from '@/types/pain';
import type { Place } from '@/types/region';

import { overlaps, samePlace } from './places';

const AMENDABLE_MS = 60 * 60_000;

/** For an hour a change corrects the entry. After that it is news, and starts another. */
export function isAmendable(entry: PainEntry, now: Date) {
  const age = now.getTime() - Date.parse(entry.createdAt);
  return age >= 0 && age < AMENDABLE_MS;
}

/** A new pain takes the place of the one being edited, and of any that it covers. */
export const displacedBy = (pains: readonly Pain[], place: Place, editing?: Place) =>
  pains.filter((pain) => overlaps(pain, place) || (editing && samePlace(pain, editing)));

export function withPain(pains: readonly Pain[], pain: Pain, editing?: Place) {
  const displaced = displacedBy(pains, pain, editing);
  return displaced.length === 0
    ? [...pains, pain]
    : pains.flatMap((other) =>
        other === displaced[0] ? [pain] : displaced.includes(other) ? [] : [other]
      );
}

export const isFull = (pains: readonly Pain[]) => pains.length >= MAX_PAINS;

/** The free tier holds one region. Someone who lost the unlock may still edit what they have. */
export const needsUnlock = (before: readonly Pain[], after: readonly Pain[]) =>
  after.length > Math.max(1, before.length);
