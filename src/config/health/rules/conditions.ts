import { EASERS } from '@/config/painWords';
import { TRIGGERS, type TriggerId } from '@/config/triggers';
import {
  PERSON_SIGN_IDS,
  type AnswerId,
  type Answers,
  type SignId,
  type SignedPain,
  type YesNoId,
} from '@/types/health';
import type { Condition, Evidence } from '@/types/healthRule';
import type { Quality, TimeOfDay } from '@/types/pain';
import type { RegionCode, Side } from '@/types/region';
import { countOf, listOf, uncapitalise } from '@/utils/text';

import { hasFeeling } from '../nerve';
import { QUESTIONS } from '../questions';
import { SIGNS } from '../signs';
import { zone, type Zone } from '../zones';

// The words that rules are written in. Each condition tests, gathers evidence and describes
// itself, so a reason and the clinicians' page can never drift from what was tested.

/** A bare id means a yes to that question, or that sign. */
export type Term = Condition | SignId | YesNoId;

const isSign = (id: string): id is SignId => id in SIGNS;

/** The evidence that an answer gives; none while it is unanswered. */
export function answerEvidence(answer: AnswerId, answers: Answers): Evidence[] {
  const question = QUESTIONS[answer];
  const value = answers[answer];
  if (value === undefined) {
    return [];
  }
  switch (question.kind) {
    case 'yes-no':
      return [{ answer, said: question.said }];
    case 'number':
      return [{ answer, said: question.said(Number(value)) }];
    case 'choice':
      return [
        { answer, said: question.choices.find((choice) => choice.value === value)?.said },
      ];
  }
}

export const answerIs = <Id extends AnswerId>(
  id: Id,
  ...values: Answers[Id][]
): Condition => ({
  text: `\`${id}\`${values[0] === true ? '' : ` is ${values.join(' or ')}`}`,
  test: ({ answers }) =>
    values.includes(answers[id]) ? answerEvidence(id, answers) : null,
});

export const answerFrom = (id: 'age' | 'painkiller-days', min: number): Condition => ({
  text: `\`${id}\` ${min}+`,
  test: ({ answers }) => ((answers[id] ?? 0) >= min ? answerEvidence(id, answers) : null),
});

function hasSign(sign: SignId): Condition {
  const aboutPerson = PERSON_SIGN_IDS.some((id) => id === sign);
  const carries = (pain?: SignedPain) => pain?.signs.includes(sign);
  return {
    text: `\`${sign}\``,
    test: ({ pains, signs }, focus) => {
      const pain = aboutPerson ? pains.find(carries) : focus;
      return carries(pain) || (aboutPerson && signs?.includes(sign))
        ? [{ sign, pain, said: SIGNS[sign].said }]
        : null;
    },
  };
}

export function conditionOf(term: Term): Condition {
  if (typeof term !== 'string') {
    return term;
  }
  return isSign(term) ? hasSign(term) : answerIs(term, true);
}

const joined = (parts: Condition[], word: string) =>
  `(${parts.map(({ text }) => text).join(word)})`;

export function all(...terms: Term[]): Condition {
  const parts = terms.map(conditionOf);
  return {
    text: joined(parts, ' and '),
    test: (input, pain) => {
      const evidence = [];
      for (const part of parts) {
        const found = part.test(input, pain);
        if (!found) {
          return null;
        }
        evidence.push(...found);
      }
      return evidence;
    },
  };
}

/** Keeps the evidence of every part that holds, not only of the first. */
export function atLeast(count: number, ...terms: Term[]): Condition {
  const parts = terms.map(conditionOf);
  return {
    text:
      count === 1 ? joined(parts, ' or ') : `${count} or more of ${joined(parts, '; ')}`,
    test: (input, pain) => {
      const held = parts.map((part) => part.test(input, pain)).filter((found) => !!found);
      return held.length >= count ? held.flat() : null;
    },
  };
}

export const any = (...terms: Term[]) => atLeast(1, ...terms);

/** Take care around an answer or a sign: a yes must never lower the urgency. */
export function not(term: Term): Condition {
  const { text, test } = conditionOf(term);
  return { text: `not ${text}`, test: (input, pain) => (test(input, pain) ? null : []) };
}

/** A different pain of the entry meets all of these. */
export function anotherPain(...terms: Term[]): Condition {
  const { text, test } = all(...terms);
  return {
    text: `another pain ${text}`,
    test: (input, focus) => {
      const held = input.pains
        .map((pain) => (pain === focus ? null : test(input, pain)))
        .filter((found) => !!found);
      return held.length > 0 ? held.flat() : null;
    },
  };
}

export const painTest = (
  text: string,
  holds: (pain: SignedPain, answers: Answers) => boolean | undefined,
  said?: (pain: SignedPain) => string
): Condition => ({
  text,
  test: ({ answers }, pain) =>
    pain && holds(pain, answers) ? [{ pain, said: said?.(pain) }] : null,
});

export function at(...parts: (RegionCode | Zone)[]): Condition {
  const { regions } = zone('', ...parts);
  const names = parts.map((part) => (typeof part === 'string' ? part : part.name));
  return painTest(`in [${names.join('; ')}]`, (pain) => regions.has(pain.regionCode));
}

/** As the type, or as a further quality. */
export const feels = (...feelings: readonly Quality[]) =>
  painTest(feelings.join('/'), (pain) => feelings.some((one) => hasFeeling(pain, one)));

export const worstAt = (time: TimeOfDay) =>
  painTest(
    `worst in the ${time}`,
    ({ timesOfDay }) => timesOfDay?.includes(time),
    () => `it is worst in the ${time}`
  );

export const easedBy = (easer: keyof typeof EASERS) =>
  painTest(
    `eased by ${easer}`,
    (pain) => pain.easedBy?.includes(easer),
    () => `it eases with ${uncapitalise(EASERS[easer] ?? easer)}`
  );

export const onSide = (...sides: Side[]) =>
  painTest(`side ${sides.join('/')}`, (pain) => sides.includes(pain.side));

export const scoreFrom = (min: number) =>
  painTest(
    `${min}+/10`,
    (pain) => pain.intensity >= min,
    (pain) => `it scores ${pain.intensity} out of 10`
  );

/** Both ends count. */
export function weeks(min: number, max = Infinity): Condition {
  const upTo = max === 0 ? 'under a week' : `up to ${countOf(max, 'week')}`;
  const from = max === Infinity ? `${min}+ weeks` : `${min} to ${max} weeks`;
  return {
    text: min === 0 ? upTo : from,
    test: (_, pain) =>
      pain && pain.durationWeeks >= min && pain.durationWeeks <= max
        ? [{ pain, duration: true }]
        : null,
  };
}

export const worseWith = (...triggers: TriggerId[]) =>
  painTest(
    `worse with ${triggers.join('/')}`,
    (pain) => triggers.some((trigger) => pain.triggers.includes(trigger)),
    (pain) =>
      `it is worse with ${listOf(
        triggers
          .filter((trigger) => pain.triggers.includes(trigger))
          .map((trigger) => uncapitalise(TRIGGERS[trigger]))
      )}`
  );
