import type { AnswerId, Answers } from '@/types/health';
import type { HealthRecord } from '@/types/healthRecord';
import type { Life } from '@/types/person';
import { keysOf, lastOf, pickBy, unique } from '@/utils/collections';

import { nextStep, withAnswers } from '../questionnaire';
import { bringsNewSigns } from '../signLists';
import { warningOf } from './causes';
import { personNow } from './person';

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
  const record = unique(
    changed
      .filter((id) => changes[id] && changes[id] !== 'no')
      .flatMap((id) => warningOf(id) ?? [])
  )
    .filter((warning) => !before.tellings.some((one) => one.warning === warning))
    .reduce((next, warning) => tellWarning({ ...life, record: next }, warning), before);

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
        id in changes ? now : record.answeredAt[id] ?? now,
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
