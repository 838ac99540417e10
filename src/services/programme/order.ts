import type { Exercise, ExerciseKind, Position } from '@/types/exercise';

const EFFORT: Record<ExerciseKind, number> = {
  breathing: 0,
  mobility: 1,
  'nerve-glide': 2,
  isometric: 3,
  balance: 4,
  strength: 5,
  stretch: 6,
};

// Within the floor work, each position is one roll from the next.
const PLACE_IN_BLOCK: Record<Position, number> = {
  seated: 0,
  standing: 1,
  'lying-back': 0,
  'lying-side': 1,
  'lying-front': 2,
  kneeling: 3,
};

const onFloor = (exercise: Exercise) => exercise.tags.includes('floor');

const byEffort = (a: Exercise, b: Exercise) => EFFORT[a.kind] - EFFORT[b.kind];

/** Keeps each position together, and starts with the one that has the gentlest exercise. */
function byPosition(exercises: Exercise[]) {
  const first = exercises[0]?.position;
  const place = ({ position }: Exercise) =>
    position === first ? -1 : PLACE_IN_BLOCK[position];
  return exercises.sort((a, b) => place(a) - place(b) || byEffort(a, b));
}

/** Gentle first, and down to the floor at most once. */
export function inSessionOrder(exercises: readonly Exercise[]) {
  const sorted = [...exercises].sort(byEffort);
  const floor = byPosition(sorted.filter(onFloor));
  const upright = byPosition(sorted.filter((exercise) => !onFloor(exercise)));
  return floor[0] && upright[0] && byEffort(floor[0], upright[0]) < 0
    ? [...floor, ...upright]
    : [...upright, ...floor];
}
