import type { AnswerId, SignId } from '@/types/health';
import type { Cause, Flag, FreshAnswer, HealthRecord } from '@/types/healthRecord';
import { PlainError } from '@/utils/errors';

import { highestUrgency } from '../urgency';
import { answered } from './answers';
import { causeKey, causesOf, distinctCauses, keysToClear } from './causes';
import type { Present } from './record';
import { withoutSigns } from './signs';

const MAX_CLEARANCES = 20;

/** Nobody should exercise while one of these lasts, whoever has seen it. */
const MUST_BE_GONE = new Set<AnswerId | SignId>([
  'fever-very-unwell',
  'self-harm',
  'faint-or-confused',
  'breathless',
  'chest-pressure',
  'stiff-neck-or-light',
  'heavy-bleeding',
]);

const mustBeGone = (cause: Cause) =>
  MUST_BE_GONE.has('answer' in cause ? cause.answer : cause.sign);

const emergencies = (flags: Flag[]) =>
  flags.filter(({ finding }) => finding.urgency === 'emergency');

export const needsExamination = (flags: Flag[]) => emergencies(flags).length > 0;

/** What is asked afresh before an emergency is cleared. */
export const freshQuestions = (flags: Flag[]) =>
  distinctCauses(emergencies(flags).flatMap(({ finding }) => causesOf(finding)));

export interface Statement {
  /** The flags that the person had before them. One raised since is not cleared. */
  flagIds: string[];
  examined: boolean;
  /** By `causeKey`. */
  fresh: Record<string, FreshAnswer | undefined>;
}

function goneCauses(flags: Flag[], { examined, fresh }: Statement) {
  if (needsExamination(flags) && !examined) {
    throw new PlainError('A doctor or nurse needs to examine you first.');
  }
  return freshQuestions(flags).filter((cause) => {
    const answer = fresh[causeKey(cause)];
    if (!answer) {
      throw new PlainError('Please answer each question first.');
    }
    if (answer === 'worse' || (answer === 'same' && mustBeGone(cause))) {
      throw new PlainError(
        'This still needs help now, even though you have been seen. Call the emergency number. Exercise stays paused.'
      );
    }
    return answer === 'gone';
  });
}

/** Retires the flags to history. Throws, in words for the person, if the statement falls short. */
export function cleared(
  record: HealthRecord,
  statement: Statement,
  present: Present
): HealthRecord {
  const flags = record.flags.filter(({ id }) => statement.flagIds.includes(id));
  if (flags.length === 0) {
    return record;
  }
  const gone = goneCauses(flags, statement);
  const at = present.now.toISOString();
  const findings = flags.map(({ finding }) => finding);

  const keys = { ...record.cleared };
  for (const finding of findings) {
    for (const key of keysToClear(finding)) {
      keys[key] = { urgency: highestUrgency([finding, keys[key] ?? finding]), at };
    }
  }
  const noLonger = gone.flatMap((cause) =>
    'answer' in cause ? [[cause.answer, cause.answer === 'self-harm' && 'no']] : []
  );
  const next = withoutSigns(
    answered(record, Object.fromEntries(noLonger), present),
    gone.flatMap((cause) => ('sign' in cause ? [cause] : []))
  );
  return {
    ...next,
    flags: record.flags.filter((flag) => !flags.includes(flag)),
    cleared: keys,
    clearances: [
      { clearedAt: at, examined: statement.examined, findings },
      ...record.clearances,
    ].slice(0, MAX_CLEARANCES),
  };
}
