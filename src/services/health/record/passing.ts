// A passing fact that has run out still counts, to be safe, but is never quoted as current.
import { PASSING, PASSING_DAYS } from '@/config/health/passing';
import type { Finding } from '@/types/health';
import type { Cause, HealthRecord, Situation } from '@/types/healthRecord';
import type { Evidence } from '@/types/healthRule';
import type { Person } from '@/types/person';
import type { Stamp } from '@/types/time';
import { keysOf, lastOf } from '@/utils/collections';
import { dateWords, daysBetween } from '@/utils/dates';

import { findingsFor } from '../findings';
import { withAnswers } from '../questionnaire';
import { causesOf, tellsOf, warningOf } from './causes';
import { withoutSigns } from './reports';
import { inputOf } from './situation';

type Dates = HealthRecord['answeredAt'];

export const hasRunOut = (at: Stamp, now: Stamp) => daysBetween(at, now) >= PASSING_DAYS;

/** "you had a fever or shivers on 3 Jan 2027", if this cause has run out by `now`. */
export function pastWords(cause: Cause, situation: Situation, dates: Dates, now: Stamp) {
  const warning = 'answer' in cause ? warningOf(cause.answer) : undefined;
  const id = 'sign' in cause ? cause.sign : warning;
  const at = warning
    ? dates[warning] ?? situation.at
    : lastOf(situation.reports.filter(tellsOf(cause, situation.pains)))?.at;
  const words = id && PASSING[id];
  return words && at && hasRunOut(at, now) ? `${words} on ${dateWords(at)}` : undefined;
}

export const inPastTense =
  (situation: Situation, dates: Dates, now: Stamp) =>
  (evidence: Evidence): Evidence => {
    const { answer, sign, pain } = evidence;
    const [cause] = causesOf({
      answers: answer ? [answer] : [],
      signs: sign ? [{ ...pain, sign }] : [],
    });
    const said = cause && pastWords(cause, situation, dates, now);
    return said ? { ...evidence, said } : evidence;
  };

/** The situation without what has run out. It is the same object when nothing has. */
export function withoutRunOut(situation: Situation, dates: Dates): Situation {
  const { at: now, answers, reports } = situation;
  const isPast = (id: keyof typeof PASSING, at = now) =>
    id in PASSING && hasRunOut(at, now);
  const past = keysOf(answers).filter((id) => answers[id] && isPast(id, dates[id]));
  if (
    past.length === 0 &&
    !reports.some(({ signs, at }) => signs.some((sign) => isPast(sign, at)))
  ) {
    return situation;
  }
  return {
    ...situation,
    answers: withAnswers(answers, Object.fromEntries(past.map((id) => [id, false]))),
    reports: withoutSigns(reports, (sign, { at }) => isPast(sign, at)),
  };
}

/** Every finding, and among them those that hold only if a past fact is still true. */
export function findingsIn(person: Person, situation: Situation, dates: Dates) {
  const all = findingsFor(person, inPastTense(situation, dates, situation.at));
  const current = withoutRunOut(situation, dates);
  const sure =
    current === situation
      ? all
      : findingsFor({ ...person, ...inputOf({ ...current, pains: person.pains }) });
  const asSure = ({ code, places }: Finding) =>
    sure.find((one) => one.code === code && one.places.length === places.length);
  return {
    findings: all.map((finding) => asSure(finding) ?? finding),
    unsure: all.filter((finding) => !asSure(finding)),
  };
}
