// A correction is not news: what followed from the mistake is worked out again without it.
import { durationSince } from '@/services/pain/duration';
import type { AnswerId, Answers } from '@/types/health';
import type { Cause, Flag, HealthRecord, SignReport } from '@/types/healthRecord';
import type { PainFact } from '@/types/painFact';
import type { Life } from '@/types/person';
import { keysOf, lastOf, pickBy } from '@/utils/collections';
import { compareStamps } from '@/utils/dates';

import { withAnswers } from '../questionnaire';
import { isYes, recordAnswers } from './answers';
import { tellsOf, warningOf } from './causes';
import { findingsOfFlag } from './flagFindings';
import { reworkFlags } from './flags';
import { withoutSigns } from './reports';
import { situationNow, situationWith } from './situation';

type Telling = HealthRecord['tellings'][number];

const contradicts = (changes: Answers, flag: Flag) =>
  findingsOfFlag(flag).some(({ answers }) =>
    answers.some((id) => id in changes && changes[id] !== flag.situation.answers[id])
  );

/** Whether these answers go against one that a standing flag rests on. */
export const contradictsFlag = (flags: Flag[], changes: Answers) =>
  flags.some((flag) => contradicts(changes, flag));

/** Whether a warning holds, and says only what it did before this telling. A tick says more. */
const isAsBefore = ({ warning, formId, before }: Telling, answers: Answers) =>
  !formId &&
  isYes(answers[warning]) &&
  keysOf(answers).every(
    (id) => warningOf(id) !== warning || answers[id] === (before.answers[id] ?? false)
  );

/** The earlier answers were mistakes. The right ones take their dates. */
export function correctAnswers(life: Life, changes: Answers): HealthRecord {
  const record = recordAnswers(
    life,
    pickBy(changes, (id, value) => value !== life.record.answers[id])
  );
  const dates = pickBy(life.record.answeredAt, (id) => id in record.answers);
  const warnings = keysOf(changes).map(warningOf);
  const tellings = record.tellings.filter(
    (one) => !(warnings.includes(one.warning) && isAsBefore(one, record.answers))
  );
  return reworkFlags(
    record,
    { answeredAt: { ...record.answeredAt, ...dates }, tellings },
    ({ situation }) =>
      keysOf(changes).some(
        (id) => id in situation.answers && changes[id] !== situation.answers[id]
      ) && { ...situation, answers: withAnswers(situation.answers, changes) }
  );
}

function untell(record: HealthRecord, telling: Telling): HealthRecord {
  const isOther = (id: AnswerId) => warningOf(id) !== telling.warning;
  const restore = ({ answers, answeredAt }: Telling['before']) => ({
    answers: { ...pickBy(answers, isOther), ...telling.before.answers },
    answeredAt: { ...pickBy(answeredAt, isOther), ...telling.before.answeredAt },
  });
  return reworkFlags(
    record,
    {
      ...restore(record),
      tellings: record.tellings.filter((other) => other !== telling),
    },
    ({ situation }) =>
      compareStamps(situation.at, telling.at) >= 0 && {
        ...situation,
        ...restore(situation),
      }
  );
}

const untick = (record: HealthRecord, isWrong: Parameters<typeof withoutSigns>[1]) =>
  reworkFlags(
    record,
    { reports: withoutSigns(record.reports, isWrong) },
    ({ situation }) =>
      situation.reports.some((report) =>
        report.signs.some((sign) => isWrong(sign, report))
      ) && { ...situation, reports: withoutSigns(situation.reports, isWrong) }
  );

/** The tick of this red flag, if that is how it was last told. */
export function tickOf({ tellings }: HealthRecord, answer: AnswerId) {
  const last = lastOf(tellings.filter(({ warning }) => warning === answer));
  return last?.formId ? last : undefined;
}

/** The newest tick of this cause was a mistake, so all is as it was before that tick. */
export function takeBackTick({ record }: Life, cause: Cause): HealthRecord {
  if ('answer' in cause) {
    const telling = tickOf(record, cause.answer);
    return telling ? untell(record, telling) : record;
  }
  const told = record.flags.flatMap(({ situation }) =>
    situation.reports.filter(tellsOf(cause, situation.pains))
  );
  const wrong = lastOf(told);
  return untick(
    record,
    (sign, { formId, painId }) =>
      sign === cause.sign && formId === wrong?.formId && painId === wrong.painId
  );
}

/** An open form saves urgent ticks as they are made. Each save first undoes its last. */
export function withdrawForm(record: HealthRecord, formId: string): HealthRecord {
  const isOwn = (one: Partial<SignReport>) => one.formId === formId && !one.seen;
  const flags = record.flags.filter(({ id }) => id !== formId);
  return record.tellings.filter(isOwn).reduce(
    untell,
    untick({ ...record, flags }, (_, report) => isOwn(report))
  );
}

/** Flags take these facts as they now read, wherever they rested on them. */
export const correctFacts = (record: HealthRecord, facts: readonly PainFact[]) =>
  facts.reduce(
    (next, { painId, at, score, description }) =>
      reworkFlags(next, {}, ({ situation }) => {
        const pain = situation.pains.find(({ id }) => id === painId);
        if (!pain || (pain.scoredAt !== at && pain.describedAt !== at)) {
          return false;
        }
        const { id, scoredAt, describedAt } = pain;
        const described = (describedAt === at && description) || pain;
        const corrected = {
          ...described,
          ...durationSince(described.onset, situation.at),
          id,
          scoredAt,
          describedAt,
          intensity: scoredAt === at ? score ?? pain.intensity : pain.intensity,
        };
        const pains = situation.pains.map((one) => (one === pain ? corrected : one));
        return situationWith(situation, pains, situation.at);
      }),
    record
  );

/** This pain was marked wrongly: flags take it as the map now has it, or not at all. */
export function disownPain(life: Life, painId: string): HealthRecord {
  const mapped = situationNow(life).pains.filter(({ id }) => id === painId);
  return reworkFlags(
    life.record,
    {},
    ({ situation }) =>
      situation.pains.some(({ id }) => id === painId) &&
      situationWith(
        situation,
        [...situation.pains.filter(({ id }) => id !== painId), ...mapped],
        situation.at
      )
  );
}
