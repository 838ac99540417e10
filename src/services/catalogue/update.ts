import { catalogueSchema, type Catalogue } from '@/types/catalogue';
import { unique } from '@/utils/collections';

import { exerciseById } from './lookup';
import { movementNumberOf } from './numbering';

export function repeatsIn<T>(items: readonly T[]) {
  const seen = new Set<T>();
  return unique(items.filter((item) => seen.has(item) || !seen.add(item)));
}

/** What the app relies on in any catalogue, beyond its shape. */
export function structureProblems({ exercises, descriptors, demos }: Catalogue) {
  const numbers = new Map(exercises.map((e) => [e.movementId, movementNumberOf(e.id)]));
  return [
    ...repeatsIn(exercises.map(({ id }) => id)).map((id) => `Exercise id ${id} repeats.`),
    ...repeatsIn(descriptors.map(({ id }) => id)).map(
      (id) => `Descriptor id ${id} repeats.`
    ),
    ...repeatsIn([...numbers.values()]).map((n) => `Movement number ${n} repeats.`),
    ...exercises.flatMap((e) => [
      ...(numbers.get(e.movementId) === movementNumberOf(e.id)
        ? []
        : [`Exercise ${e.id} is outside the ids of "${e.movementId}".`]),
      ...(e.reps || e.holdSec ? [] : [`Exercise ${e.id} has no dose.`]),
      ...(demos[e.videoId] ? [] : [`Exercise ${e.id} has no demonstration.`]),
    ]),
  ];
}

/** People store exercise and descriptor ids, so an update must keep what each one means. */
function brokenIds(next: Catalogue, current: Catalogue) {
  const meaning = (d: Catalogue['descriptors'][number]) =>
    `${d.id} ${d.regionCode} ${d.side} ${d.painType}`;
  const meanings = new Set(next.descriptors.map(meaning));
  return [
    ...current.exercises
      .filter(({ id, movementId }) => exerciseById(next, id)?.movementId !== movementId)
      .map(({ id }) => `Exercise ${id} is gone, or is now another movement.`),
    ...current.descriptors
      .filter((descriptor) => !meanings.has(meaning(descriptor)))
      .map(({ id }) => `Descriptor ${id} is gone, or has changed its meaning.`),
  ];
}

/** Gives the download as a catalogue that can follow `current`, or throws. */
export function acceptUpdate(download: unknown, current: Catalogue): Catalogue {
  // A backend from before the guides serves none.
  const guides = catalogueSchema.shape.guides.default(current.guides);
  const next = catalogueSchema.extend({ guides }).parse(download);
  const [problem] = [...structureProblems(next), ...brokenIds(next, current)];
  if (problem) {
    throw new Error(problem);
  }
  return next;
}
