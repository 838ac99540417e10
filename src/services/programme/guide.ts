import { formsOf } from '@/services/catalogue/lookup';
import type { Catalogue } from '@/types/catalogue';
import type { Exercise } from '@/types/exercise';
import type { Guide } from '@/types/guide';

import {
  everyPain,
  isAmong,
  isSafe,
  SEVERE_PAIN,
  type Needs,
  type PainNeeds,
} from './needs';

const LATER_LEVEL = 3;
const FIRST_WHILE_HEALING = 3;

/** What the catalogue says for one pain: from its pattern, its place and what makes it worse. */
export function guideFor({ guides }: Catalogue, pain: PainNeeds) {
  const pattern = pain.pattern && guides.patterns[pain.pattern];
  const region = guides.regions.find(({ regions }) => regions.includes(pain.regionCode));
  const provoked = guides.triggers.filter(
    ({ regions, triggers }) =>
      regions.includes(pain.regionCode) &&
      pain.triggers?.some((trigger) => triggers.includes(trigger))
  );
  const all = (list: keyof Guide) =>
    [pattern, region, ...provoked].flatMap((guide) => guide?.[list] ?? []);
  const settled = pain.isSettled && pattern?.settled;
  const gentle = region?.healing ?? [];
  const first = pain.isHealing
    ? gentle.slice(0, FIRST_WHILE_HEALING)
    : settled || all('first');
  return {
    first: first.concat(pain.first ?? []),
    next: [
      ...(pain.isHealing || pain.intensity >= SEVERE_PAIN ? gentle : []),
      ...(pain.isHealing ? [] : all('next')),
    ],
    later: settled ? [] : all('later'),
    avoid: all('avoid').concat(
      (pain.suspected && guides.patterns[pain.suspected]?.avoid) ?? [],
      (pain.isHealing && region?.strains) || []
    ),
    spare: all('spare'),
  };
}

/** The catalogue as it is open to one person: what is safe, and provokes none of their pains. */
export function optionsFor(catalogue: Catalogue, needs: Needs) {
  const guides = everyPain(needs).map((pain) => guideFor(catalogue, pain));
  const avoided = guides.flatMap(({ avoid, later }) =>
    needs.level < LATER_LEVEL ? [...avoid, ...later] : avoid
  );
  const spared = guides.flatMap(({ spare }) => spare).concat(needs.spare ?? []);
  const named = guides.flatMap(({ first, next }) => [...first, ...next]);
  const suits = (exercise: Exercise) =>
    isSafe(exercise, needs) && !isAmong(exercise, avoided);

  return {
    suits,
    isSpared: (exercise: Exercise) => isAmong(exercise, spared),
    /** A guide names this very variation as the one to start with. */
    isNamed: ({ videoId }: Exercise) => named.includes(videoId),
    /** A movement's suitable forms at the highest level that has one, easiest first. */
    formsOf(movementId: string) {
      const all = formsOf(catalogue, movementId);
      for (let level: number = needs.level; level > 0; level--) {
        const forms = all.filter((form) => form.level === level && suits(form));
        if (forms.length > 0) {
          return forms;
        }
      }
      return [];
    },
  };
}

export type Options = ReturnType<typeof optionsFor>;
