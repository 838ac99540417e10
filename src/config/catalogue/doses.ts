import type { Exercise, ExerciseKind, Level } from '@/types/exercise';
import type { Movement } from '@/types/movement';

type Dose = Pick<Exercise, 'sets' | 'reps' | 'holdSec'>;

const times = (reps: number, sets = 1): Dose => ({ sets, reps });
const holds = (reps: number, holdSec: number): Dose => ({ sets: 1, reps, holdSec });

/** Each level is more work than the one before. Breathing counts breaths. */
// prettier-ignore
const DOSES: Record<ExerciseKind, Record<Level, Dose>> = {
  breathing: { 1: times(6), 2: times(8), 3: times(10), 4: times(12), 5: times(15) },
  mobility: { 1: times(6), 2: times(8), 3: times(10), 4: times(12), 5: times(15) },
  'nerve-glide': { 1: times(5), 2: times(6), 3: times(8), 4: times(10), 5: times(12) },
  strength: { 1: times(8), 2: times(10), 3: times(12), 4: times(8, 2), 5: times(10, 2) },
  isometric: { 1: holds(5, 5), 2: holds(6, 5), 3: holds(5, 8), 4: holds(5, 10), 5: holds(6, 10) },
  stretch: { 1: holds(2, 10), 2: holds(2, 15), 3: holds(2, 20), 4: holds(2, 25), 5: holds(2, 30) },
  balance: { 1: holds(2, 10), 2: holds(2, 15), 3: holds(2, 20), 4: holds(2, 25), 5: holds(2, 30) },
};

/** Here the load is the treatment, for a tendon or a worn joint, so the dose is larger. */
// prettier-ignore
const LOADING = [
  'arm-raise', 'shoulder-press-out', 'wrist-lift-press', 'wrist-curl-press',
  'outer-hip-press', 'inner-thigh-squeeze', 'heel-dig', 'knee-extension',
  'sit-to-stand', 'squat', 'wall-sit', 'heel-raise', 'calf-hold',
];

// prettier-ignore
const LOADING_DOSES: Partial<typeof DOSES> = {
  strength: { 1: times(8, 2), 2: times(10, 2), 3: times(8, 3), 4: times(10, 3), 5: times(12, 3) },
  isometric: { 1: holds(4, 10), 2: holds(4, 15), 3: holds(4, 20), 4: holds(3, 30), 5: holds(3, 40) },
};

export const doseFor = ({ id, kind }: Movement, level: Level) =>
  ((LOADING.includes(id) && LOADING_DOSES[kind]) || DOSES[kind])[level];

/** The pace, in seconds, behind the player's timer and every length shown. */
export const PACE = {
  repetition: 4,
  slowRepetition: 5,
  breath: 8,
  betweenHolds: 4,
  betweenSides: 5,
  betweenSets: 20,
  /** Reading the steps and getting into position. */
  gettingReady: 25,
};
