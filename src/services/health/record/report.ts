import { QUESTIONS } from '@/config/health/questions';
import { SIGNS } from '@/config/health/signs';
import { placeLabel } from '@/services/pain/places';
import { RED_FLAG_IDS, type Finding } from '@/types/health';
import type { Cause, HealthRecord } from '@/types/healthRecord';

import { isPersonSign } from '../signLists';
import { causeKey, causesOf, distinctCauses } from './causes';

export interface FlagStatus {
  key: string;
  /** In clinical words. */
  label: string;
  status: 'present' | 'cleared' | 'denied' | 'unanswered';
  /** When it was raised, cleared or denied. */
  at?: string;
}

function clinicalLabel(cause: Cause) {
  if ('answer' in cause) {
    return QUESTIONS[cause.answer].clinical;
  }
  const { clinical } = SIGNS[cause.sign];
  return isPersonSign(cause.sign) ? clinical : `${clinical} (${placeLabel(cause)})`;
}

/** For a clinician: the six red flags, then whatever else has raised a flag. */
export function flagReport(record: HealthRecord): FlagStatus[] {
  const { answers, answeredAt, flags, clearances } = record;
  const findings = [
    ...flags.map(({ finding }) => finding),
    ...clearances.flatMap((clearance) => clearance.findings),
  ];
  return distinctCauses([
    ...RED_FLAG_IDS.map((answer) => ({ answer })),
    ...findings.flatMap(causesOf),
  ]).map((cause) => {
    const key = causeKey(cause);
    const row = { key, label: clinicalLabel(cause) };
    const restsOnIt = (finding: Finding) => causesOf(finding).map(causeKey).includes(key);
    const flag = flags.find(({ finding }) => restsOnIt(finding));
    if (flag) {
      return { ...row, status: 'present', at: flag.raisedAt };
    }
    const clearedAt =
      clearances.find((clearance) => clearance.findings.some(restsOnIt))?.clearedAt ??
      record.cleared[key]?.at;
    if (clearedAt || !('answer' in cause)) {
      return { ...row, status: 'cleared', at: clearedAt };
    }
    const at = answeredAt[cause.answer];
    return {
      ...row,
      at,
      status: !at ? 'unanswered' : answers[cause.answer] ? 'present' : 'denied',
    };
  });
}
