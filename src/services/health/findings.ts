import { AREA_LINKS, REGION_PAGES } from '@/config/health/links';
import { RULES } from '@/config/health/rules';
import { REGIONS } from '@/config/regions';
import { descriptorId } from '@/services/pain/descriptors';
import { placeKey } from '@/services/pain/places';
import type { Answers, Finding, HealthInput } from '@/types/health';
import type { Evidence, Rule } from '@/types/healthRule';
import { unique } from '@/utils/collections';

import { asksForADoctor, maySpeakFor } from './agreement';
import { clueOf, describedPain } from './reason';
import { placeOf } from './signLists';

const uniqueBy = <T>(items: T[], key: (item: T) => string) => [
  ...new Map(items.map((item) => [key(item), item])).values(),
];

/** Durations, scores and trends are left out: they drift with no answer being changed. */
function fingerprintOf(evidence: Evidence[], answers: Answers) {
  const parts = evidence.flatMap((item) => {
    const pain = describedPain(item);
    const place = pain ? placeKey(pain) : '';
    return [
      item.answer ? `${item.answer}=${answers[item.answer]}` : place,
      item.sign ? `${place}+${item.sign}` : '',
    ];
  });
  return unique(parts).filter(Boolean).sort().join(' ');
}

function findingOf(
  rule: Rule,
  evidence: Evidence[],
  steps: string[],
  answers: Answers
): Finding {
  const places = unique(evidence.flatMap((item) => describedPain(item) ?? [])).map(
    placeOf
  );
  const region = places[0]?.regionCode;
  const clues = uniqueBy(evidence.map(clueOf), ({ pain, said }) => `${pain}|${said}`);
  return {
    code: rule.id,
    urgency: rule.urgency,
    visit: rule.visit,
    title: rule.title,
    why: rule.why,
    clues,
    steps,
    habit: rule.habit,
    topic: rule.topic,
    ask: rule.ask,
    guideline: rule.guideline,
    icdCode: rule.icdCode ?? (region && REGIONS[region].icdCode),
    link:
      rule.link ??
      // A page on everyday aches would be false comfort in an emergency.
      (region && rule.urgency !== 'emergency'
        ? REGION_PAGES[region] ?? AREA_LINKS[REGIONS[region].area]
        : undefined),
    reassuring: rule.reassuring ?? false,
    answers: unique(evidence.flatMap(({ answer }) => answer ?? [])),
    signs: uniqueBy(
      evidence.flatMap(({ sign, pain }) =>
        sign ? { sign, ...(pain && placeOf(pain)) } : []
      ),
      ({ sign, regionCode, side }) => `${sign}:${regionCode}:${side}`
    ),
    places,
    fingerprint: fingerprintOf(evidence, answers),
  };
}

/** One finding for each rule that fires, in the table's order. */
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
  const fired = rules.flatMap((rule) => {
    const evidence: Evidence[] = [];
    const about = focuses.filter((pain) => {
      const found = rule.when.test(input, pain);
      return found && maySpeak(rule, pain, found) && evidence.push(...found);
    });
    if (about.length === 0) {
      return [];
    }
    const steps = rule.steps
      .filter(({ when }) => !when || about.some((pain) => when.test(input, pain)))
      .map(({ text }) => text);
    return { rule, finding: findingOf(rule, evidence.map(reword), steps, input.answers) };
  });
  const allClear = !fired.some(({ finding }) => asksForADoctor(finding));
  return fired
    .filter(({ rule }) => allClear || !rule.allClear)
    .map(({ finding }) => finding);
}
