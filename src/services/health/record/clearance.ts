import { placeKey } from '@/services/pain/places';
import type { Finding } from '@/types/finding';
import type { AnswerId, Answers } from '@/types/health';
import type { Flag, FreshAnswer, HealthRecord } from '@/types/healthRecord';
import type { Life } from '@/types/person';
import type { SignId } from '@/types/sign';
import { uniqueBy } from '@/utils/collections';
import { PlainError } from '@/utils/errors';

import { toAssessment } from '../assess';
import { compareUrgency, highestUrgency } from '../urgency';
import { recordAnswers } from './answers';
import { causeKey, causesOf, distinctCauses, idOf, tellsOf } from './causes';
import { findingsOfFlags } from './flagFindings';
import { personNow } from './person';
import { withoutSigns } from './reports';
import { situationWith } from './situation';
import { standingOf } from './standing';

const MAX_CLEARANCES = 20;

/** Nobody should exercise while one of these lasts, whoever has seen it. */
const MUST_BE_GONE = new Set<AnswerId | SignId>([
  'fever-very-unwell',
  'faint-or-confused',
  'breathless',
  'chest-pressure',
  'stiff-neck-or-light',
  'heavy-bleeding',
]);

const emergencies = (flags: Flag[]) =>
  findingsOfFlags(flags).filter(
    ({ urgency, visit }) => urgency === 'emergency' && visit !== 'crisis'
  );

/** Thoughts of self-harm have a way back of their own. */
export function concernsOf(flags: Flag[]) {
  const visits = findingsOfFlags(flags).map(({ visit }) => visit);
  const mind = visits.includes('crisis');
  return { mind, body: !mind || visits.some((visit) => visit !== 'crisis') };
}

export const needsExamination = (flags: Flag[]) => emergencies(flags).length > 0;

/** What is asked afresh before an emergency is cleared. */
export const freshQuestions = (flags: Flag[]) =>
  distinctCauses(emergencies(flags).flatMap(causesOf));

export interface ClearanceClaim {
  /** The flags that the person had before them. One raised since is not cleared. */
  flagIds: string[];
  examined: boolean;
  /** By `causeKey`. */
  fresh: Record<string, FreshAnswer | undefined>;
  /** After thoughts of self-harm: how things are now. */
  selfHarm?: Answers['self-harm'];
}

export const stillNeedsHelp = (flags: Flag[], { fresh, selfHarm }: ClearanceClaim) =>
  selfHarm === 'unsafe' ||
  freshQuestions(flags).some((cause) => {
    const answer = fresh[causeKey(cause)];
    return answer === 'worse' || (answer === 'same' && MUST_BE_GONE.has(idOf(cause)));
  });

function goneCauses(flags: Flag[], claim: ClearanceClaim) {
  const causes = freshQuestions(flags);
  if (needsExamination(flags) && !claim.examined) {
    throw new PlainError('A doctor or nurse needs to examine you first.');
  }
  if (stillNeedsHelp(flags, claim)) {
    throw new PlainError(
      'This still needs help now, even though you have been seen. Call the emergency number. Exercise stays paused.'
    );
  }
  if (
    causes.some((cause) => !claim.fresh[causeKey(cause)]) ||
    (concernsOf(flags).mind && !claim.selfHarm)
  ) {
    throw new PlainError('Please answer each question first.');
  }
  return causes.filter((cause) => claim.fresh[causeKey(cause)] === 'gone');
}

const cardsOf = (findings: Finding[]) =>
  toAssessment(findings).measures.map(({ code, reason, findings: own }) => ({
    code,
    reason,
    causes: distinctCauses(own.flatMap(causesOf)),
    places: uniqueBy(
      own.flatMap(({ places }) => places),
      placeKey
    ),
  }));

/** Retires the flags to history. Throws, in words for the person, if the claim falls short. */
export function applyClearance(life: Life, claim: ClearanceClaim): HealthRecord {
  const flags = life.record.flags.filter(({ id }) => claim.flagIds.includes(id));
  if (flags.length === 0) {
    return life.record;
  }
  const flagged = highestUrgency(findingsOfFlags(life.record.flags));
  if (compareUrgency(standingOf(life).urgency, flagged) < 0) {
    throw new PlainError('First tell us what is still true.');
  }
  const gone = goneCauses(flags, claim);
  const denied = gone.flatMap((cause) =>
    'answer' in cause ? [[cause.answer, false]] : []
  );
  const record = recordAnswers(life, {
    ...Object.fromEntries(denied),
    ...(claim.selfHarm && { 'self-harm': claim.selfHarm }),
  });

  const { pains } = personNow(life);
  const known = [...pains, ...flags.flatMap(({ situation }) => situation.pains)];
  const reports = withoutSigns(record.reports, (sign, report) =>
    gone.some((cause) => idOf(cause) === sign && tellsOf(cause, known)(report))
  ).map((report) => ({ ...report, seen: true }));
  const cards = cardsOf(findingsOfFlags(flags, life.now));
  return {
    ...record,
    reports,
    tellings: [],
    flags: record.flags.filter((flag) => !flags.includes(flag)),
    seen: situationWith(record, pains, life.now),
    clearances: [
      { clearedAt: life.now, examined: claim.examined, cards },
      ...record.clearances,
    ].slice(0, MAX_CLEARANCES),
  };
}
