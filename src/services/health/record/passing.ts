// A passing fact that has run out still counts, to be safe, but is never quoted as current.
import { PASSING, PASSING_DAYS } from '@/config/health/passing';
import { SIGNS } from '@/config/health/signs';
import type { Finding } from '@/types/finding';
import type { Cause, SignReport, Situation } from '@/types/healthRecord';
import type { Evidence } from '@/types/healthRule';
import type { Person } from '@/types/person';
import { isPersonSign, type SignId } from '@/types/sign';
import type { Stamp } from '@/types/time';
import { keysOf } from '@/utils/collections';
import { dateWords, daysBetween } from '@/utils/dates';

import { findingsFor } from '../findings';
import { withAnswers } from '../questionnaire';
import { causesOf, toldAt, warningOf } from './causes';
import { withoutSigns } from './reports';
import { inputOf } from './situation';

export const hasRunOut = (at: Stamp, now: Stamp) => daysBetween(at, now) >= PASSING_DAYS;

/** A sign about the person may last, but is not taken for granted beside a later pain. */
const runsOut = (sign: SignId) => sign in PASSING || isPersonSign(sign);

/** "you had a fever or shivers on 3 Jan 2027", if this cause has run out by `now`. */
export function pastWords(cause: Cause, situation: Situation, now: Stamp) {
  const at = toldAt(cause, situation);
  if (!hasRunOut(at, now)) {
    return undefined;
  }
  const words =
    PASSING['sign' in cause ? cause.sign : warningOf(cause.answer) ?? cause.answer];
  if (!words && 'sign' in cause && runsOut(cause.sign)) {
    return `${SIGNS[cause.sign].said} (as of ${dateWords(at)})`;
  }
  return words && `${words} on ${dateWords(at)}`;
}

export const inPastTense =
  (situation: Situation, now: Stamp) =>
  (evidence: Evidence): Evidence => {
    const { answer, sign, pain } = evidence;
    const [cause] = causesOf({
      answers: answer ? [answer] : [],
      signs: sign ? [{ ...pain, sign }] : [],
    });
    const said = cause && pastWords(cause, situation, now);
    return said ? { ...evidence, said } : evidence;
  };

/** The situation without what has run out. It is the same object when nothing has. */
export function withoutRunOut(situation: Situation): Situation {
  const { at: now, answers, answeredAt, reports } = situation;
  const isPast = (sign: SignId, { at }: SignReport) =>
    runsOut(sign) && hasRunOut(at, now);
  const past = keysOf(answers).filter(
    (id) => answers[id] && id in PASSING && hasRunOut(answeredAt[id] ?? now, now)
  );
  if (
    past.length === 0 &&
    !reports.some((one) => one.signs.some((sign) => isPast(sign, one)))
  ) {
    return situation;
  }
  return {
    ...situation,
    answers: withAnswers(answers, Object.fromEntries(past.map((id) => [id, false]))),
    reports: withoutSigns(reports, isPast),
  };
}

/** Every finding, and among them those that hold only if a past fact is still true. */
export function findingsIn(person: Person, situation: Situation) {
  const all = findingsFor(person, inPastTense(situation, situation.at));
  const current = withoutRunOut(situation);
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
