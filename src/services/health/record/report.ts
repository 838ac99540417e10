import { QUESTIONS } from '@/config/health/questions';
import { SIGNS } from '@/config/health/signs';
import { placeLabel } from '@/services/pain/places';
import { RED_FLAG_IDS } from '@/types/health';
import type { Cause, HealthRecord } from '@/types/healthRecord';
import type { Stamp } from '@/types/time';

import { causeKey, causesOf, distinctCauses, toldAt } from './causes';
import { findingsOfFlag } from './flagFindings';

export interface FlagStatus {
  key: string;
  /** In clinical words. */
  label: string;
  status: 'present' | 'cleared' | 'denied' | 'unanswered';
  /** When it was last reported, cleared or last denied. */
  at?: Stamp;
}

function clinicalLabel(cause: Cause) {
  if ('answer' in cause) {
    return QUESTIONS[cause.answer].clinical;
  }
  const { clinical } = SIGNS[cause.sign];
  return cause.place ? `${clinical} (${placeLabel(cause.place)})` : clinical;
}

/** For a clinician: the six red flags, then whatever else has raised a flag. */
export function flagReport(record: HealthRecord): FlagStatus[] {
  const { answers, answeredAt } = record;
  const told = [
    ...[...record.flags].reverse().flatMap((flag) =>
      findingsOfFlag(flag)
        .flatMap(causesOf)
        .map((cause) => ({
          cause,
          status: 'present' as const,
          at: toldAt(cause, flag.situation),
        }))
    ),
    ...record.clearances.flatMap(({ clearedAt, cards }) =>
      cards
        .flatMap(({ causes }) => causes)
        .map((cause) => ({ cause, status: 'cleared' as const, at: clearedAt }))
    ),
  ];
  return distinctCauses([
    ...RED_FLAG_IDS.map((answer) => ({ answer })),
    ...told.map(({ cause }) => cause),
  ]).map((cause) => {
    const key = causeKey(cause);
    const row = { key, label: clinicalLabel(cause) };
    const last = told.find((one) => causeKey(one.cause) === key);
    if (last || !('answer' in cause)) {
      return { ...row, status: last?.status ?? 'cleared', at: last?.at };
    }
    const at = answeredAt[cause.answer];
    return {
      ...row,
      at,
      status: !at ? 'unanswered' : answers[cause.answer] ? 'present' : 'denied',
    };
  });
}
