import { PASSING } from '@/config/health/passing';
import type { Answers, RedFlagId } from '@/types/health';
import type { Cause, HealthRecord } from '@/types/healthRecord';
import type { Life } from '@/types/person';
import type { SignId } from '@/types/sign';
import { groupBy, lastOf, pickBy, unique } from '@/utils/collections';

import { recordAnswers, tellWarning } from './answers';
import { tellsOf, warningOf } from './causes';
import { withdrawForm } from './corrections';
import { reviewLife } from './flags';
import { withoutSigns, withReport } from './reports';
import { situationNow } from './situation';

export interface CheckIn {
  formId: string;
  /** What is new, or has got worse. */
  redFlags?: RedFlagId[];
  signs?: { sign: SignId; painId?: string }[];
  /** For each of `causesToReconfirm`: whether it is still true. */
  reconfirmed?: { cause: Cause; isTrue: boolean }[];
  /** Any other answers that the form asked for. */
  answers?: Answers;
  /** The form is still open. Its ticks count, and the check-in stays owed. */
  isUnfinished?: boolean;
}

/** A new report of a red flag, whose follow-ups are then asked again. */
function tickRedFlag(life: Life, warning: keyof Answers, formId: string) {
  const record = tellWarning(life, warning, formId);
  const answers = pickBy(record.answers, (id) => warningOf(id) !== warning);
  return recordAnswers({ ...life, record: { ...record, answers } }, { [warning]: true });
}

/** A passing fact that is still true is a new report. A lasting one only takes today's date. */
function reconfirm(life: Life, cause: Cause, isTrue: boolean, formId: string) {
  const { record, now } = life;
  if ('answer' in cause) {
    return isTrue && cause.answer in PASSING
      ? tickRedFlag(life, cause.answer, formId)
      : recordAnswers(life, { [cause.answer]: isTrue });
  }
  const told = record.reports.filter(tellsOf(cause, situationNow(life).pains));
  const again = { formId, at: now, signs: [cause.sign], newSigns: [] };
  return {
    ...record,
    reports: isTrue
      ? withReport(record.reports, { ...again, painId: lastOf(told)?.painId })
      : withoutSigns(
          record.reports,
          (sign, report) => sign === cause.sign && told.includes(report)
        ),
  };
}

/** What is ticked is a new report, even if it was cleared. What is not ticked stays as it was. */
export function applyCheckIn(before: Life, checkIn: CheckIn): HealthRecord {
  const { formId, redFlags = [], signs = [], reconfirmed = [], answers = {} } = checkIn;
  const life = { ...before, record: withdrawForm(before.record, formId) };
  // Leaving a red flag unticked denies it again, under today's date.
  const denied = pickBy(
    life.record.answers,
    (id, value) => !checkIn.isUnfinished && warningOf(id) === id && value === false
  );
  for (const { cause, isTrue } of reconfirmed) {
    if (!redFlags.some((id) => 'answer' in cause && cause.answer === id)) {
      life.record = reconfirm(life, cause, isTrue, formId);
    }
  }
  for (const id of redFlags) {
    life.record = tickRedFlag(life, id, formId);
  }
  life.record = recordAnswers(life, {
    ...pickBy(denied, (id) => !life.record.answers[id]),
    ...answers,
  });
  const reports = groupBy(signs, ({ painId }) => painId).reduce((all, ticks) => {
    const ids = unique(ticks.map(({ sign }) => sign));
    const [{ painId }] = ticks;
    return withReport(all, { formId, at: life.now, painId, signs: ids, newSigns: ids });
  }, life.record.reports);
  life.record = {
    ...life.record,
    reports,
    ...(!checkIn.isUnfinished && { lastCheckIn: life.now, checkInOwed: false }),
  };
  return reviewLife(life, situationNow(life), formId);
}
