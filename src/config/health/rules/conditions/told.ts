import type { AnswerId, Answers, SignedPain } from '@/types/health';
import type { Condition, Evidence } from '@/types/healthRule';
import { isPersonSign, type SignId } from '@/types/sign';

import { QUESTIONS } from '../../questions';
import { SIGNS } from '../../signs';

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
  shape: { kind: 'answer', answer: id },
  test: ({ answers }) =>
    values.includes(answers[id]) ? answerEvidence(id, answers) : null,
});

export const answerFrom = (id: 'age' | 'painkiller-days', min: number): Condition => ({
  text: `\`${id}\` ${min}+`,
  test: ({ answers }) => ((answers[id] ?? 0) >= min ? answerEvidence(id, answers) : null),
});

/** A sign about the person counts with whichever pain it was told, or with none. */
function signTest(
  sign: SignId,
  carries: (pain: SignedPain) => boolean
): Condition['test'] {
  const aboutPerson = isPersonSign(sign);
  return ({ pains, signs }, focus) => {
    const pain = aboutPerson ? pains.find(carries) : focus;
    return (pain && carries(pain)) || (aboutPerson && signs?.includes(sign))
      ? [{ sign, pain, said: SIGNS[sign].said }]
      : null;
  };
}

export const hasSign = (sign: SignId): Condition => ({
  text: `\`${sign}\``,
  shape: { kind: 'sign', sign },
  test: signTest(sign, ({ signs }) => signs.includes(sign)),
});

/** The person said that this sign is new or worse. One that was told with no pain always is. */
export const markedNew = (sign: SignId): Condition => ({
  text: `\`${sign}\` marked new`,
  shape: { kind: 'newness', sign },
  test: signTest(
    sign,
    ({ signs, newSigns = [] }) =>
      signs.includes(sign) && (newSigns.includes(sign) || signs.includes('new-or-worse'))
  ),
});
