import { PASSING } from '@/config/health/passing';
import type { AnswerId, Answers } from '@/types/health';
import type { HealthRecord } from '@/types/healthRecord';
import type { Life } from '@/types/person';
import { keysOf, lastOf, pickBy, unique } from '@/utils/collections';

import { nextStep, withAnswers } from '../questionnaire';
import { bringsNewSigns } from '../signLists';
import { warningOf } from './causes';
import { personNow } from './person';

export const isYes = (value: Answers[AnswerId]) => Boolean(value) && value !== 'no';

/** Marks a red flag as told afresh, and keeps what it replaces. */
export function tellWarning(
  { record, now }: Life,
  warning: AnswerId,
  formId?: string
): HealthRecord {
  const isOwn = (id: AnswerId) => warningOf(id) === warning;
  const before = {
    answers: pickBy(record.answers, isOwn),
    answeredAt: pickBy(record.answeredAt, isOwn),
  };
  const last = lastOf(record.tellings.filter((one) => one.warning === warning));
  return {
    ...record,
    tellings: [
      ...record.tellings.filter((one) => one.warning !== warning || one === last),
      { warning, ...(formId && { formId }), at: now, before },
    ],
  };
}

/** Records what is true now, and deletes an answer given as undefined. Flags that earlier answers raised stay. */
export function recordAnswers(life: Life, changes: Answers): HealthRecord {
  const { now, record: before } = life;
  const changed = keysOf(changes).filter((id) => changes[id] !== before.answers[id]);
  // Another yes to a passing fact, such as a fever, is a tick like that of a check-in.
  const repeated = keysOf(changes).filter((id) => id in PASSING && !changed.includes(id));
  const told = unique(
    [...changed, ...repeated]
      .filter((id) => isYes(changes[id]))
      .flatMap((id) => warningOf(id) ?? [])
  );
  const record = told
    .filter((warning) => !before.tellings.some((one) => one.warning === warning))
    .reduce((next, warning) => {
      const formId = repeated.includes(warning) ? `${warning} ${now}` : undefined;
      return tellWarning({ ...life, record: next }, warning, formId);
    }, before);

  const answers = pickBy(
    withAnswers(record.answers, changes),
    (_, value) => value !== undefined
  );
  const justCompleted = !record.completedAt && !nextStep(answers);
  return {
    ...record,
    answers,
    answeredAt: Object.fromEntries(
      keysOf(answers).map((id) => [
        id,
        id in changes || told.includes(id) ? now : record.answeredAt[id] ?? now,
      ])
    ),
    dismissals: pickBy(
      record.dismissals,
      (_, dismissal) => !changed.some((id) => id in dismissal.answers)
    ),
    ...(justCompleted && { completedAt: now, lastCheckIn: now }),
    checkInOwed:
      record.checkInOwed ||
      bringsNewSigns(record.answers, answers, personNow(life).pains),
  };
}
