import { EASERS } from '@/config/painWords';
import { TRIGGERS } from '@/config/triggers';
import { MAX_PAINS, painSchema, type Pain } from '@/types/pain';
import type { Place } from '@/types/region';

import { withDescriptor } from './descriptors';
import { overlaps, samePlace } from './places';

/** A new pain takes the place of the one being edited, and of any that it covers. */
export const displacedBy = <T extends Place>(
  pains: readonly T[],
  place: Place,
  editing?: Place
) =>
  pains.filter((pain) => overlaps(pain, place) || (editing && samePlace(pain, editing)));

export function withPain<T extends Place>(pains: readonly T[], pain: T, editing?: Place) {
  const displaced = displacedBy(pains, pain, editing);
  return displaced.length === 0
    ? [...pains, pain]
    : pains.flatMap((other) =>
        other === displaced[0] ? [pain] : displaced.includes(other) ? [] : [other]
      );
}

export const isFull = (pains: readonly Pain[]) => pains.length >= MAX_PAINS;

/** The free tier holds one region. Someone who lost the unlock may still edit what they have. */
export const needsUnlock = (before: readonly Place[], after: readonly Place[]) =>
  after.length > Math.max(1, before.length);

/** For a copy of a pain: what the person typed stays in its facts alone, and goes with them. */
export const withoutOwnWords = <T extends Pain>(pain: T): T => ({
  ...pain,
  note: undefined,
  triggers: pain.triggers.filter((trigger) => Object.hasOwn(TRIGGERS, trigger)),
  easedBy: pain.easedBy?.filter((easer) => Object.hasOwn(EASERS, easer)),
});

/** The pains as a `PainEntry` holds them. */
export const entryPains = (pains: readonly Pain[]) =>
  pains.map((pain) => withDescriptor(painSchema.parse(withoutOwnWords(pain))));
