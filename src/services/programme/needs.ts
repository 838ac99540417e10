import { formsOf } from '@/services/catalogue/lookup';
import type { Catalogue } from '@/types/catalogue';
import type { Exercise, ExerciseTag, Level } from '@/types/exercise';
import type { PainSummary } from '@/types/rank';
import type { RegionCode } from '@/types/region';

const SEVERE_PAIN = 8;

/** What a programme must do for one person, and what it must leave out. */
export interface Needs {
  pains: readonly PainSummary[];
  level: Level;
  severeRegions: readonly RegionCode[];
  excludedTags: readonly ExerciseTag[];
  /** Movements that hurt twice. They stay out at every level. */
  retiredMovements: readonly string[];
}

/** Copies field by field, so that no note or answer can reach the rank request. */
export const summaryOf = (pains: readonly PainSummary[]): PainSummary[] =>
  pains.map(({ regionCode, side, painType, intensity }) => ({
    regionCode,
    side,
    painType,
    intensity,
  }));

export const highestIntensity = (pains: readonly { intensity: number }[]) =>
  Math.max(0, ...pains.map(({ intensity }) => intensity));

/** A region's newest score counts; one that was not scored again keeps its old one. */
export function severeRegionsOf(
  pains: readonly PainSummary[],
  newest: readonly PainSummary[] = []
) {
  const notScoredAgain = pains.filter(
    (pain) =>
      !newest.some((n) => n.regionCode === pain.regionCode && n.side === pain.side)
  );
  return [...newest, ...notScoredAgain]
    .filter(({ intensity }) => intensity >= SEVERE_PAIN)
    .map(({ regionCode }) => regionCode);
}

export const matches = (exercise: Exercise, region: RegionCode) =>
  exercise.regionCodes.includes(region);

export const works = (exercise: Exercise, region: RegionCode) =>
  matches(exercise, region) && !exercise.helpsRegions.includes(region);

export const isNerveLike = ({ painType }: PainSummary) =>
  painType === 'radiating' || painType === 'tingling';

/** A sore nerve may be glided, but holding it taut stirs it up. */
const pullsOnSoreNerve = (exercise: Exercise, pains: Needs['pains']) =>
  pains.some(
    (pain) =>
      isNerveLike(pain) &&
      exercise.kind !== 'nerve-glide' &&
      exercise.tags.includes('nerve-tension') &&
      matches(exercise, pain.regionCode)
  );

export const isSuitable = (exercise: Exercise, needs: Needs) =>
  exercise.level <= needs.level &&
  !needs.severeRegions.some((region) => exercise.contraRegions.includes(region)) &&
  !needs.excludedTags.some((tag) => exercise.tags.includes(tag)) &&
  !pullsOnSoreNerve(exercise, needs.pains) &&
  !needs.retiredMovements.includes(exercise.movementId);

/** A movement's suitable forms at the highest level that has one, easiest first. */
export function suitableForms(catalogue: Catalogue, movementId: string, needs: Needs) {
  let best: Exercise[] = [];
  let level = 0;
  for (const form of formsOf(catalogue, movementId)) {
    if (form.level >= level && isSuitable(form, needs)) {
      if (form.level > level) {
        best = [];
        level = form.level;
      }
      best.push(form);
    }
  }
  return best;
}
