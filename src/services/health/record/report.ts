import { QUESTIONS } from '@/config/health/questions';
import { SIGNS } from '@/config/health/signs';
import { placeLabel } from '@/services/pain/places';
import { RED_FLAG_IDS } from '@/types/health';
import type { Cause, HealthRecord } from '@/types/healthRecord';
import type { Stamp } from '@/types/time';

import { causeKey, causesOf, distinctCauses } from './causes';
import { findingsOfFlag } from './flagFindings';

export interface FlagStatus {
  key: string;
  /** In clinical words. */
  label: string;
  status: 'present' | 'cleared' | 'denied' | 'unanswered';
  /** When it was raised, cleared or last denied. */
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
    ...record.flags.map((flag) => ({
      status: 'present' as const,
      at: flag.situation.at,
      causes: findingsOfFlag(flag).flatMap(causesOf),
    })),
    ...record.clearances.map(({ clearedAt, cards }) => ({
      status: 'cleared' as const,
      at: clearedAt,
      causes: cards.flatMap(({ causes }) => causes),
    })),
  ];
  return distinctCauses([
    ...RED_FLAG_IDS.map((answer) => ({ answer })),
    ...told.flatMap(({ causes }) => causes),
  ]).map((cause) => {
    const key = causeKey(cause);
    const row = { key, label: clinicalLabel(cause) };
    const last = told.find(({ causes }) => causes.map(causeKey).includes(key));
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
