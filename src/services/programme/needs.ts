import { isNerveLike } from '@/config/health/nerve';
import type { Exercise, ExerciseTag, Level } from '@/types/exercise';
import type { Pain } from '@/types/pain';
import type { PatternId } from '@/types/pattern';
import type { PainSummary } from '@/types/rank';
import type { RegionCode } from '@/types/region';

export const STRONG_PAIN = 7;
export const SEVERE_PAIN = 8;

/** One pain, with what only the device knows of it. */
export interface PainNeeds
  extends PainSummary,
    Partial<Pick<Pain, 'triggers' | 'qualities' | 'travelsTo'>> {
  pattern?: PatternId;
  /** The best fit when none fits well. It is not treated, and not provoked either. */
  suspected?: PatternId;
  /** First-line for this person, whatever the pattern. */
  first?: string[];
  /** Freshly injured, or operated on. */
  isHealing?: boolean;
  /** Old and mild, so not easily stirred up. */
  isSettled?: boolean;
}

/** What a programme must do for one person, and what it must leave out. */
export interface Needs {
  pains: readonly PainNeeds[];
  /** Those that it does not treat, and must not stir up either. */
  otherPains?: readonly PainNeeds[];
  level: Level;
  /** Strong enough that the easiest variations would do little. */
  isFit?: boolean;
  severeRegions: readonly RegionCode[];
  excludedTags: readonly ExerciseTag[];
  /** Movements that hurt twice. They stay out at every level. */
  retiredMovements: readonly string[];
  /** Movements that the person does not want. */
  leftOut?: readonly string[];
  /** Precautions, in the terms of a `Guide`. */
  avoid?: readonly string[];
  spare?: readonly string[];
}

export const everyPain = ({ pains, otherPains }: Needs) =>
  otherPains?.length ? [...pains, ...otherPains] : pains;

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

export const goesBy = (exercise: Exercise, name: string) =>
  name === exercise.movementId ||
  name === exercise.videoId ||
  name === exercise.position ||
  name === exercise.kind ||
  exercise.tags.some((tag) => tag === name);

export const isAmong = (exercise: Exercise, names: readonly string[] = []) =>
  names.some((name) => goesBy(exercise, name));

/** A sore nerve may be glided, but holding it taut stirs it up. */
const pullsOnSoreNerve = (exercise: Exercise, pain: PainNeeds) =>
  exercise.kind !== 'nerve-glide' &&
  exercise.tags.includes('nerve-tension') &&
  matches(exercise, pain.regionCode) &&
  isNerveLike(pain);

const strainsHealingPart = (exercise: Exercise, { isHealing, regionCode }: PainNeeds) =>
  isHealing &&
  isAmong(exercise, ['stretch', 'tendon-load']) &&
  (matches(exercise, regionCode) || exercise.contraRegions.includes(regionCode));

/** The rules that ship with the app, and so hold whatever a catalogue's guides say. */
export const isSafe = (exercise: Exercise, needs: Needs) =>
  exercise.level <= needs.level &&
  !needs.severeRegions.some((region) => exercise.contraRegions.includes(region)) &&
  !needs.excludedTags.some((tag) => exercise.tags.includes(tag)) &&
  !isAmong(exercise, needs.avoid) &&
  !everyPain(needs).some(
    (pain) => pullsOnSoreNerve(exercise, pain) || strainsHealingPart(exercise, pain)
  ) &&
  !needs.retiredMovements.includes(exercise.movementId) &&
  !needs.leftOut?.includes(exercise.movementId);
