import { REGION_LINKS } from '@/config/catalogue/links';
import { TRIGGERS } from '@/config/triggers';
import { buildCatalogue } from '@/services/catalogue/build';
import { idOf } from '@/services/health/record/causes';
import { isCheckInDue } from '@/services/health/record/checkInDue';
import { personNow } from '@/services/health/record/person';
import { standingOf } from '@/services/health/record/standing';
import { descriptorId } from '@/services/pain/descriptors';
import { detectLinks } from '@/services/pain/links';
import { searchPlaces } from '@/services/pain/search';
import { nextFollowUp } from '@/services/patterns/questions';
import { rankPatterns } from '@/services/patterns/rank';
import { offlineProgramme } from '@/services/programme/offline';
import type { Person } from '@/types/person';

import { parseCase } from './caseFile';
import { withPatternFacts } from './casePatterns';
import { playStory } from './story';

const catalogue = buildCatalogue();

function programmeFor(person: Person) {
  const { level, exercises } = offlineProgramme(catalogue, person);
  return {
    level,
    exerciseIds: exercises.map(({ id }) => id),
    titles: exercises.map(({ title }) => title),
  };
}

function heardIn(words: string) {
  const { matches, note } = searchPlaces(words);
  return { pains: matches, urgent: note?.urgent ?? false };
}

export function assessCase(given: unknown, label = 'Case') {
  const parsed = parseCase(given, label);
  const { life: played, notAsked } = playStory(parsed, label);
  const life = withPatternFacts(played, parsed);
  const person = personNow(life);
  const { pains } = person;
  const { urgency, blocked, measures, inDoubt } = standingOf(life, person);
  return {
    name: parsed.name,
    descriptorIds: pains.map(descriptorId),
    links: detectLinks(pains, REGION_LINKS).map(({ fromRegion, toRegion, reason }) => ({
      fromRegion,
      toRegion,
      reason,
    })),
    urgency,
    blocked,
    measures: measures.map(({ findings, ...measure }) => ({
      ...measure,
      rules: findings.map(({ code }) => code),
    })),
    patterns: pains.map((pain) => rankPatterns(pain, person).map(({ id }) => id)),
    followUps: pains.map((pain) => ({
      asked: pain.followUps,
      next: nextFollowUp(pain, person),
    })),
    programme: blocked || pains.length === 0 ? null : programmeFor(person),
    notAsked,
    ...(parsed.words !== undefined && { heard: heardIn(parsed.words) }),
    checkInDue: isCheckInDue(life),
    askAgain: inDoubt.map(idOf),
    ownWords: pains.flatMap(({ triggers }) => triggers.filter((id) => !(id in TRIGGERS))),
  };
}

/** One result for one case, and an array of results for an array of cases. */
export const assessCases = (file: unknown) =>
  Array.isArray(file)
    ? file.map((given, index) => assessCase(given, `Case ${index + 1}`))
    : assessCase(file);
