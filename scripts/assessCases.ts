import { REGION_LINKS } from '@/config/catalogue/links';
import { TRIGGERS } from '@/config/triggers';
import { assess } from '@/services/health/assess';
import { descriptorId } from '@/services/pain/descriptors';
import { detectLinks } from '@/services/pain/links';

import { asInTheApp, withParentAnswers } from './asAsked';
import { parseCase } from './caseFile';

export function assessCase(given: unknown, label = 'Case') {
  const parsed = parseCase(given, label);
  const { name, feedback } = parsed;
  const answers = withParentAnswers(parsed.answers);
  const { pains, notAsked } = asInTheApp(parsed.pains, answers);
  const { urgency, blocked, measures } = assess({ answers, pains, feedback });
  return {
    name,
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
    notAsked,
    ownWords: pains.flatMap(({ triggers }) => triggers.filter((id) => !(id in TRIGGERS))),
  };
}

/** One result for one case, and an array of results for an array of cases. */
export const assessCases = (file: unknown) =>
  Array.isArray(file)
    ? file.map((given, index) => assessCase(given, `Case ${index + 1}`))
    : assessCase(file);
