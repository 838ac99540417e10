import { WHEN_NEEDED_QUESTIONS } from '@/config/health/questions/whenNeeded';
import { RULES } from '@/config/health/rules';
import {
  isPersonSign,
  type Answers,
  type HealthInput,
  type SignId,
  type Urgency,
} from '@/types/health';
import type { Pain } from '@/types/pain';
import { keysOf } from '@/utils/collections';

import { unknownsOf, type IsUnknown } from './unknowns';
import { compareUrgency } from './urgency';

const above = (level: Urgency) =>
  RULES.filter(({ urgency }) => compareUrgency(urgency, level) < 0).map(
    ({ when }) => when
  );

const NEEDS_A_VISIT = above('self-care');

/** The signs to ask, and those of which to ask whether they are new. */
export type SignsToAsk = Record<'sign' | 'newness', Set<SignId>>;

const nothing = (): SignsToAsk => ({ sign: new Set(), newness: new Set() });

/** The signs that could send this person to be seen, if the `denied` one is absent. */
export function signsWorthAsking(
  given: readonly Pain[],
  answers: Answers,
  denied?: SignId
) {
  const pains = given.map((pain) => ({ ...pain, signs: [] }));
  const isUnknown: IsUnknown = (shape, pain) =>
    shape !== undefined &&
    'sign' in shape &&
    shape.sign !== denied &&
    (pain !== undefined || isPersonSign(shape.sign));

  const person = nothing();
  const byPain = new Map<Pain | undefined, SignsToAsk>(
    pains.map((pain) => [pain, nothing()])
  );
  for (const { shape, pain } of unknownsOf(
    NEEDS_A_VISIT,
    { answers, pains },
    isUnknown
  )) {
    if (shape && 'sign' in shape) {
      const toAsk = isPersonSign(shape.sign) ? person : byPain.get(pain);
      toAsk?.sign.add(shape.sign);
      toAsk?.[shape.kind].add(shape.sign);
    }
  }
  return { person, pains: [...byPain.values()] };
}

/** The unanswered questions that could take this person above the urgency that they have. */
export function questionsWorthAsking(input: HealthInput, urgency: Urgency) {
  const open = keysOf(WHEN_NEEDED_QUESTIONS).filter(
    (id) => input.answers[id] === undefined
  );
  const isUnknown: IsUnknown = (shape) =>
    shape?.kind === 'answer' && open.some((id) => id === shape.answer);
  const unknowns = unknownsOf(above(urgency), input, isUnknown);
  return open.filter((id) =>
    unknowns.some(({ shape }) => shape?.kind === 'answer' && shape.answer === id)
  );
}
