import { movementOf } from '@/services/catalogue/lookup';
import { detectLinks } from '@/services/pain/links';
import type { Catalogue } from '@/types/catalogue';
import type { Exercise, ExerciseKind } from '@/types/exercise';
import type { DetectedLink } from '@/types/link';
import type { PainSummary } from '@/types/rank';

import { guideFor } from './guide';
import { fitFor, REPEAT_COST } from './mix';
import { matches, works, type PainNeeds } from './needs';

// How closely an exercise aims at a region. Movements list their main region first.
const MAIN_REGION = 20;
const WORKED = 17;
const HELPED = 7;
// What a guide names outweighs how closely it aims. Each later name counts a little less.
const FIRST_LINE = 90;
const NEXT_BEST = 60;
/** Each further pain that it reaches counts for this share. */
const FURTHER_PAIN = 0.2;
/** Taken off for each exercise that a pain already has, which shares the session out. */
const ALREADY_SERVED = 2.5;
// These two outweigh everything else, in this order.
const FIRST_FOR_A_PAIN = 400;
const BOTH_ENDS_OF_A_LINK = 100;
/** After this many, link exercises compete with the rest, so the mix stays sound. */
const LINK_EXERCISES_FIRST = 2;

export interface Candidate {
  exercise: Exercise;
  /** One for each pain: how closely it aims there, or 0. */
  aims: number[];
  /** One for each pain: its aim, with how well it suits that pain. */
  values: number[];
  treatsLink: boolean;
  isFirstLine: boolean;
  /** How much less it is worth for each of its kind. A guide has seen to its own mix. */
  repeatCost: number;
  bias: number;
}

export const linkTreatedBy = (exercise: Exercise, links: readonly DetectedLink[]) =>
  links.find(
    (link) => works(exercise, link.fromRegion) && works(exercise, link.toRegion)
  );

function aimAt(exercise: Exercise, { regionCode }: PainSummary) {
  if (!matches(exercise, regionCode)) {
    return 0;
  }
  if (exercise.helpsRegions.includes(regionCode)) {
    return HELPED;
  }
  return exercise.regionCodes[0] === regionCode ? MAIN_REGION : WORKED;
}

/** Gives the function that weighs an exercise against these pains. */
export function scorerFor(pains: readonly PainNeeds[], catalogue: Catalogue) {
  const links = detectLinks(pains, catalogue.links);
  const worths = pains.map((pain) => {
    const { first, next } = guideFor(catalogue, pain);
    const listed = (names: string[], top: number) =>
      names.map(
        (name, place) => [movementOf(catalogue, name) ?? name, top - place] as const
      );
    return new Map([...listed(first, FIRST_LINE), ...listed(next, NEXT_BEST)].reverse());
  });

  return (exercise: Exercise): Candidate => {
    const aims = pains.map((pain) => aimAt(exercise, pain));
    const guided = worths.map(
      (worth, index) => (aims[index] && worth.get(exercise.movementId)) ?? 0
    );
    const values = pains.map((pain, index) => {
      const aim = aims[index];
      return aim
        ? pain.intensity / 2 + (guided[index] || aim + fitFor(exercise, pain))
        : 0;
    });
    const best = Math.max(...guided);
    return {
      exercise,
      aims: aims.map((aim, index) => (guided[index] ? MAIN_REGION : aim)),
      values,
      treatsLink: !!linkTreatedBy(exercise, links),
      isFirstLine: best > NEXT_BEST,
      repeatCost: best > 0 ? 0 : REPEAT_COST[exercise.kind],
      bias: 0,
    };
  };
}

/** The session so far. What an exercise is worth depends on what is already in it. */
class Tally {
  private served: number[] = [];
  private kinds: Partial<Record<ExerciseKind, number>> = {};
  private linkExercises = 0;

  add({ exercise, aims, treatsLink }: Candidate) {
    aims.forEach((aim, pain) => {
      this.served[pain] = (this.served[pain] ?? 0) + aim / MAIN_REGION;
    });
    this.kinds[exercise.kind] = (this.kinds[exercise.kind] ?? 0) + 1;
    this.linkExercises += treatsLink ? 1 : 0;
  }

  worth({ exercise: { kind }, aims, values, treatsLink, repeatCost, bias }: Candidate) {
    let best = -FIRST_FOR_A_PAIN;
    let reach = 0;
    let bestAim = 0;
    let isFirst = false;
    for (let pain = 0; pain < aims.length; pain++) {
      const aim = aims[pain];
      if (aim) {
        const served = this.served[pain] ?? 0;
        const value = (values[pain] ?? 0) - served * ALREADY_SERVED;
        isFirst ||= served === 0;
        reach += aim;
        if (value > best) {
          best = value;
          bestAim = aim;
        }
      }
    }
    return (
      best +
      bias +
      (reach - bestAim) * FURTHER_PAIN -
      (this.kinds[kind] ?? 0) * repeatCost +
      (isFirst ? FIRST_FOR_A_PAIN : 0) +
      (treatsLink && this.linkExercises < LINK_EXERCISES_FIRST ? BOTH_ENDS_OF_A_LINK : 0)
    );
  }
}

/**
 * Best first. The first `count` are picked one by one, each as the best addition to those
 * before it and to `kept`, so every leading part of the list is a balanced session.
 */
export function rankCandidates(
  candidates: readonly Candidate[],
  count: number,
  kept: readonly Candidate[] = []
) {
  const tally = new Tally();
  kept.forEach((candidate) => tally.add(candidate));
  const rest = candidates.map((candidate) => ({ candidate, worth: 0 }));
  const picked: Exercise[] = [];

  while (picked.length < count) {
    let best = rest[0];
    if (!best) {
      break;
    }
    for (const entry of rest) {
      entry.worth = tally.worth(entry.candidate);
      best = entry.worth > best.worth ? entry : best;
    }
    rest.splice(rest.indexOf(best), 1);
    tally.add(best.candidate);
    picked.push(best.candidate.exercise);
  }
  rest.sort((a, b) => b.worth - a.worth);
  return picked.concat(rest.map(({ candidate }) => candidate.exercise));
}
