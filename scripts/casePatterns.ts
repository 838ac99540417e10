import { personNow } from '@/services/health/record/person';
import { samePlace } from '@/services/pain/places';
import { withAskedFollowUps } from '@/services/patterns/questions';
import type { Life } from '@/types/person';

import type { Case } from './caseFile';

/** Adds what the case says of each pain's pattern, as far as the app would have asked it. */
export function withPatternFacts(life: Life, { pains, events }: Case): Life {
  const given = [...pains, ...events.flatMap(({ pain }) => pain ?? [])].reverse();
  const person = personNow(life);
  const asked = withAskedFollowUps({
    ...person,
    pains: person.pains.map((pain) => {
      const { followUps, told } = given.find((one) => samePlace(one, pain)) ?? {};
      return { ...pain, followUps, told };
    }),
  });
  const patternEntries = person.pains.map(({ id, regionCode }, index) => {
    const { followUps, told } = asked.pains[index] ?? {};
    return { id, painId: id, regionCode, at: life.now, facts: { followUps, told } };
  });
  return { ...life, patternEntries };
}
