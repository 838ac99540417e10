import { doseFor } from '@/config/catalogue/doses';
import type { Exercise, ExerciseTag, Position } from '@/types/exercise';
import type { Movement } from '@/types/movement';
import { unique } from '@/utils/collections';

import { EXERCISES_PER_MOVEMENT } from './numbering';

const POSITION_TAGS: Record<Position, ExerciseTag[]> = {
  standing: [],
  seated: [],
  kneeling: ['floor'],
  'lying-back': ['floor'],
  'lying-side': ['floor'],
  'lying-front': ['floor', 'lying-front'],
};

/** One exercise for each level of each variation, numbered in the order written. */
export function exercisesOf(movement: Movement): Exercise[] {
  const regionCodes = unique([...movement.works, ...movement.helps]);
  let id = (movement.number - 1) * EXERCISES_PER_MOVEMENT;

  return movement.variations.flatMap((variation) => {
    const shared = {
      movementId: movement.id,
      title: variation.title,
      kind: movement.kind,
      position: variation.position,
      regionCodes,
      helpsRegions: movement.helps,
      contraRegions: unique([
        ...movement.contraRegions,
        ...(variation.contraRegions ?? []),
      ]),
      chainIds: movement.chainIds,
      tags: unique([...POSITION_TAGS[variation.position], ...(variation.tags ?? [])]),
      eachSide: variation.eachSide,
      videoId: `${movement.id}-${variation.key}`,
      steps: variation.steps,
      feel: movement.feel,
      avoid: variation.avoid ?? movement.avoid,
    };
    return variation.levels.map((level) => ({
      id: ++id,
      ...shared,
      level,
      ...doseFor(movement, level),
    }));
  });
}
