import type { Exercise } from '@/types/exercise';
import { unique } from '@/utils/collections';

/** In how many sessions each movement has hurt. */
export type Hurts = Record<string, number>;

const HURTS_TO_RETIRE = 2;

export const movementsOf = (exercises: readonly Exercise[]) =>
  unique(exercises.map(({ movementId }) => movementId));

export const retiredBy = (hurts: Hurts) =>
  Object.keys(hurts).filter((id) => (hurts[id] ?? 0) >= HURTS_TO_RETIRE);

/** The totals that change when one session's list of what hurt is replaced by another. */
export function recountHurts(
  hurts: Hurts,
  before: readonly Exercise[],
  after: readonly Exercise[]
): Hurts {
  const count = (list: readonly Exercise[], id: string) =>
    Number(movementsOf(list).includes(id));
  return Object.fromEntries(
    movementsOf([...before, ...after]).map((id) => [
      id,
      Math.max(0, (hurts[id] ?? 0) - count(before, id)) + count(after, id),
    ])
  );
}
