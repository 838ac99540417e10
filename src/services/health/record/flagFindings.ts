import { RULES } from '@/config/health/rules';
import type { Finding } from '@/types/finding';
import type { Flag } from '@/types/healthRecord';
import type { Evidence } from '@/types/healthRule';
import type { Stamp } from '@/types/time';
import { dateWords, dayOf } from '@/utils/dates';

import { findingsFor } from '../findings';
import { highestUrgency } from '../urgency';
import { inPastTense } from './passing';
import { inputOf } from './situation';

/** A flag's findings, in words that are true at `now`. */
export function findingsOfFlag(
  { rules, situation }: Flag,
  now = situation.at
): Finding[] {
  const dated = inPastTense(situation, now);
  const reword = (evidence: Evidence) =>
    dated(
      dayOf(now) === dayOf(situation.at) ? evidence : { ...evidence, duration: false }
    );
  const own = RULES.filter(({ id }) => id in rules);
  const fired = findingsFor(inputOf(situation), reword, own);
  // A later release may narrow a rule. What it flagged before still stands, as urgent as it was.
  const test = () => [
    { said: `something needed checking on ${dateWords(situation.at)}` },
  ];
  const narrowed = own
    .filter(({ id }) => !fired.some(({ code }) => code === id))
    .map((rule) => ({ ...rule, when: { ...rule.when, test } }));
  return [...fired, ...findingsFor(inputOf(situation), reword, narrowed)].map(
    (finding) => ({
      ...finding,
      urgency: highestUrgency([
        finding,
        { urgency: rules[finding.code] ?? finding.urgency },
      ]),
    })
  );
}

/** Newest first, so that what has just been said leads its card. */
export const findingsOfFlags = (flags: readonly Flag[], now?: Stamp) =>
  [...flags].reverse().flatMap((flag) => findingsOfFlag(flag, now));
