import { hasFeeling } from '@/config/health/nerve';
import { WORSENING } from '@/config/health/rules/trends';
import type { Finding } from '@/types/finding';
import type { HealthInput, SignedPain } from '@/types/health';
import type { Evidence, Rule } from '@/types/healthRule';

import { blocks } from './urgency';

// What keeps the cards from contradicting each other, or the person. It is decided on what the
// rules found, so neither a dismissal nor a clearance brings a contradiction back.

/** A pain that comes and goes, or a tingling, can score 0 and still be there. */
export const isQuiet = (pain: SignedPain) =>
  pain.intensity === 0 &&
  pain.course !== 'comes-and-goes' &&
  !hasFeeling(pain, 'tingling');

/** Whether a rule that holds for one pain, or for the person, may say so. */
export function maySpeakFor(input: HealthInput) {
  const worsening = [...input.pains, undefined].filter((pain) =>
    WORSENING.test(input, pain)
  );
  return (rule: Rule, focus: SignedPain | undefined, evidence: Evidence[]) => {
    const pain = evidence.some((item) => item.pain === focus) ? focus : undefined;
    if (pain && isQuiet(pain) && !blocks(rule.urgency)) {
      return rule.visit !== undefined && evidence.some(({ sign }) => sign);
    }
    return !rule.reassuring || !(pain ? worsening.includes(pain) : worsening.length > 0);
  };
}

/** Beside such a finding, no card says that no test is needed. */
export const asksForADoctor = ({ urgency, visit, places }: Finding) =>
  blocks(urgency) || (visit === 'doctor' && places.length > 0);
