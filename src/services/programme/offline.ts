import type { Catalogue } from '@/types/catalogue';
import type { HealthInput } from '@/types/health';

import { choiceFor } from './choose';
import { needsFor, startingLevel } from './person';

/** The first programme that the app makes for this person with no network. */
export function offlineProgramme(catalogue: Catalogue, person: HealthInput) {
  const needs = needsFor(person, person.pains, startingLevel(person));
  return {
    level: needs.level,
    exercises: choiceFor(catalogue, needs).choose()?.exercises ?? [],
  };
}
