import { QUESTIONS } from '@/config/health/questions';
import { placeKey } from '@/services/pain/places';
import { RED_FLAG_IDS, type AnswerId, type Finding } from '@/types/health';
import type { Cause, HealthRecord } from '@/types/healthRecord';
import type { Place } from '@/types/region';

import { isPersonSign } from '../signLists';
import { compareUrgency } from '../urgency';

const WARNINGS = new Set<AnswerId>([...RED_FLAG_IDS, 'self-harm']);

/** A warning sign or its follow-up, as against history such as age or diabetes. */
export const isWarning = (id: AnswerId) =>
  WARNINGS.has(id) || WARNINGS.has(QUESTIONS[id].followUp?.of ?? id);

export function causeKey(cause: Cause) {
  if ('answer' in cause) {
    return cause.answer;
  }
  return isPersonSign(cause.sign) ? cause.sign : `${cause.sign}@${placeKey(cause)}`;
}

export const distinctCauses = (causes: Cause[]) => [
  ...new Map(causes.map((cause) => [causeKey(cause), cause])).values(),
];

/** The warnings and signs behind a finding. */
export const causesOf = ({ answers, signs }: Finding): Cause[] => [
  ...answers.filter(isWarning).map((answer) => ({ answer })),
  ...signs.filter((sign) => 'side' in sign),
];

export const RULE_KEY = 'rule:';

/**
 * What must have been cleared for a finding not to block. It is the causes, not the rule, so
 * someone cleared for a fever with back pain can then mark that pain. An emergency, and a
 * finding that rests on a pain or on scores alone, must also have been cleared itself.
 */
export function keysToClear(finding: Finding) {
  const causes = causesOf(finding).map(causeKey);
  const rule = RULE_KEY + finding.code;
  if (causes.length === 0) {
    return [rule, ...finding.places.map((place) => `${rule}@${placeKey(place)}`)];
  }
  return finding.urgency === 'emergency' ? [rule, ...causes] : causes;
}

export const isCleared = ({ cleared }: HealthRecord, finding: Finding) =>
  keysToClear(finding).every((key) => {
    const level = cleared[key]?.urgency;
    return level !== undefined && compareUrgency(level, finding.urgency) <= 0;
  });

/** Ends the clearance of these keys, so that they block again. */
export const uncleared = (record: HealthRecord, keys: string[]): HealthRecord => ({
  ...record,
  cleared: Object.fromEntries(
    Object.entries(record.cleared).filter(([key]) => !keys.includes(key))
  ),
});

/** What was cleared about this place, or about the person: all that its worsening puts in doubt. */
export const clearedAround = ({ cleared }: HealthRecord, place: Place) =>
  Object.keys(cleared).filter(
    (key) => !key.includes('@') || key.endsWith(`@${placeKey(place)}`)
  );
