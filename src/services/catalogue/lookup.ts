import type { Catalogue } from '@/types/catalogue';
import type { Exercise } from '@/types/exercise';
import type { RegionCode } from '@/types/region';

type Exercises = Pick<Catalogue, 'exercises'>;

interface Index {
  byId: Map<number, Exercise>;
  byMovement: Map<string, Exercise[]>;
  movementByVideo: Map<string, string>;
  movementsByRegion: Map<RegionCode, Set<string>>;
}

const indexes = new WeakMap<Exercise[], Index>();

function indexOf({ exercises }: Exercises) {
  const known = indexes.get(exercises);
  if (known) {
    return known;
  }
  const index: Index = {
    byId: new Map(),
    byMovement: new Map(),
    movementByVideo: new Map(),
    movementsByRegion: new Map(),
  };
  for (const exercise of exercises) {
    const { id, movementId, regionCodes } = exercise;
    index.byId.set(id, exercise);
    index.movementByVideo.set(exercise.videoId, movementId);
    const forms = index.byMovement.get(movementId) ?? [];
    forms.push(exercise);
    index.byMovement.set(movementId, forms);
    for (const region of regionCodes) {
      const movements = index.movementsByRegion.get(region) ?? new Set();
      index.movementsByRegion.set(region, movements.add(movementId));
    }
  }
  indexes.set(exercises, index);
  return index;
}

export const exerciseById = (catalogue: Exercises, id: number) =>
  indexOf(catalogue).byId.get(id);

/** In the order asked for. Unknown ids are left out. */
export const exercisesByIds = (catalogue: Exercises, ids: readonly number[]) =>
  ids.flatMap((id) => exerciseById(catalogue, id) ?? []);

/** Every variation and level of a movement. */
export const formsOf = (catalogue: Exercises, movementId: string) =>
  indexOf(catalogue).byMovement.get(movementId) ?? [];

export const movementOf = (catalogue: Exercises, videoId: string) =>
  indexOf(catalogue).movementByVideo.get(videoId);

export const movementsFor = (catalogue: Exercises, region: RegionCode) => [
  ...(indexOf(catalogue).movementsByRegion.get(region) ?? []),
];
