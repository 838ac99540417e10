import { QUESTIONS } from '@/config/health/questions';
import { placeKey, samePlace } from '@/services/pain/places';
import type { Finding } from '@/types/finding';
import { RED_FLAG_IDS, type AnswerId } from '@/types/health';
import type { Cause, SignReport, Situation } from '@/types/healthRecord';
import { lastOf, uniqueBy } from '@/utils/collections';

import { isPersonSign, placeOf } from '../signLists';

const WARNINGS = new Set<AnswerId>([...RED_FLAG_IDS, 'self-harm']);

/** The warning that this answer is, or follows up. History such as age or diabetes has none. */
export const warningOf = (id: AnswerId) =>
  [id, QUESTIONS[id].followUp?.of].find((one) => one && WARNINGS.has(one));

export const isWarning = (id: AnswerId) => warningOf(id) !== undefined;

export const idOf = (cause: Cause) => ('answer' in cause ? cause.answer : cause.sign);

export const causeKey = (cause: Cause) =>
  'sign' in cause && cause.place ? `${cause.sign}@${placeKey(cause.place)}` : idOf(cause);

export const distinctCauses = (causes: Cause[]) => uniqueBy(causes, causeKey);

/** The warnings and signs behind a finding. A sign about the person has no place. */
export const causesOf = ({
  answers,
  signs,
}: Pick<Finding, 'answers' | 'signs'>): Cause[] => [
  ...answers.filter(isWarning).map((answer) => ({ answer })),
  ...signs.map((told) =>
    'side' in told && !isPersonSign(told.sign)
      ? { sign: told.sign, place: placeOf(told) }
      : { sign: told.sign }
  ),
];

/** Whether a report tells of this cause, among these pains. */
export const tellsOf =
  (cause: Cause, pains: Situation['pains']) => (report: SignReport) =>
    'sign' in cause &&
    report.signs.includes(cause.sign) &&
    (!cause.place ||
      pains.some(
        (pain) => pain.id === report.painId && cause.place && samePlace(pain, cause.place)
      ));

/** When the person last reported this cause. A follow-up has the date of its warning. */
export const toldAt = (cause: Cause, { at, answeredAt, reports, pains }: Situation) =>
  ('answer' in cause
    ? answeredAt[warningOf(cause.answer) ?? cause.answer]
    : lastOf(reports.filter(tellsOf(cause, pains)))?.at) ?? at;
