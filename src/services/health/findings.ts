import { pageFor } from '@/config/health/links';
import { RULES } from '@/config/health/rules';
import { REGIONS } from '@/config/regions';
import { descriptorId } from '@/services/pain/descriptors';
import { samePlace } from '@/services/pain/places';
import type { Advice, Finding } from '@/types/finding';
import type { HealthInput } from '@/types/health';
import type { Evidence } from '@/types/healthRule';
import type { Place } from '@/types/region';
import { unique, uniqueBy } from '@/utils/collections';

import { asksForADoctor, maySpeakFor } from './agreement';
import { cluesOf, describedPain } from './reason';
import { placeOf } from './signLists';

export function findingOf(
  { id, ...advice }: Advice & { id: string },
  evidence: Evidence[]
): Finding {
  const places = unique(evidence.flatMap((item) => describedPain(item) ?? [])).map(
    placeOf
  );
  const region = places[0]?.regionCode;
  return {
    ...advice,
    code: id,
    clues: cluesOf(evidence),
    icdCode: advice.icdCode ?? (region && REGIONS[region].icdCode),
    link:
      advice.link ??
      // A page on everyday aches would be false comfort in an emergency.
      (region && advice.urgency !== 'emergency' ? pageFor(region) : undefined),
    answers: unique(evidence.flatMap(({ answer }) => answer ?? [])),
    signs: uniqueBy(
      evidence.flatMap(({ sign, pain }) =>
        sign ? { sign, ...(pain && placeOf(pain)) } : []
      ),
      ({ sign, regionCode, side }) => `${sign}:${regionCode}:${side}`
    ),
    places,
    worsening: evidence.some(({ sign, rising }) => rising || sign === 'getting-worse'),
  };
}

/** At home, each pain gets its main card before any gets a second. The rest keep the table's order. */
function eachPainFirst(findings: Finding[], pains: readonly Place[]) {
  const isFor =
    (pain: Place) =>
    ({ reassuring, places }: Finding) =>
      reassuring &&
      (places.length === 0 || places.some((place) => samePlace(place, pain)));
  return unique([
    ...findings.filter(({ visit, warning }) => visit || warning),
    ...pains.flatMap((pain) => findings.find(isFor(pain)) ?? []),
    ...findings,
  ]);
}

/** One finding for each rule that fires. */
export function findingsFor(
  given: HealthInput,
  reword = (evidence: Evidence) => evidence,
  rules = RULES
): Finding[] {
  // The strongest pain leads each reason, whatever order the pains were marked in.
  const pains = [...given.pains].sort(
    (a, b) => b.intensity - a.intensity || descriptorId(a) - descriptorId(b)
  );
  const input = { ...given, pains };
  const focuses = pains.length > 0 ? pains : [undefined];
  const maySpeak = maySpeakFor(input);
  const findings = rules.flatMap((rule) => {
    const held = focuses.flatMap((pain) => {
      const evidence = rule.when.test(input, pain);
      return evidence && maySpeak(rule, pain, evidence) ? { pain, evidence } : [];
    });
    if (held.length === 0) {
      return [];
    }
    const steps = rule.steps
      .filter(({ when }) => !when || held.some(({ pain }) => when.test(input, pain)))
      .map(({ text }) => text);
    return findingOf(
      { ...rule, steps },
      held.flatMap(({ evidence }) => evidence).map(reword)
    );
  });
  const needsADoctor = findings.some(asksForADoctor);
  return eachPainFirst(
    findings.filter(({ allClear }) => !(allClear && needsADoctor)),
    pains
  );
}
