import { WHEN_NEEDED_QUESTIONS } from '@/config/health/questions/whenNeeded';
import { RULES } from '@/config/health/rules';
import type { Urgency } from '@/types/finding';
import type { AnswerId, Answers, HealthInput } from '@/types/health';
import type { Pain } from '@/types/pain';
import { isPersonSign, type SignId } from '@/types/sign';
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

export const merged = (...some: SignsToAsk[]): SignsToAsk => ({
  sign: new Set(some.flatMap(({ sign }) => [...sign])),
  newness: new Set(some.flatMap(({ newness }) => [...newness])),
});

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

  const worth = { person: merged(), pain: merged() };
  for (const { shape } of unknownsOf(NEEDS_A_VISIT, { answers, pains }, isUnknown)) {
    if (shape && 'sign' in shape) {
      const toAsk = isPersonSign(shape.sign) ? worth.person : worth.pain;
      toAsk.sign.add(shape.sign);
      toAsk[shape.kind].add(shape.sign);
    }
  }
  return worth;
}

/** What one pain is asked at `first`. Signs that only matter after an injury wait for that tick. */
export function signsForPain(pain: Pain, answers: Answers) {
  const first = signsWorthAsking([pain], answers, 'after-injury').pain;
  first.sign.add('after-injury');
  return { first, later: signsWorthAsking([pain], answers).pain };
}

/** The unanswered questions that could take this person above the urgency that they have. */
export function questionsWorthAsking(
  input: HealthInput,
  urgency: Urgency,
  focus?: HealthInput['pains']
): AnswerId[] {
  const open = keysOf(WHEN_NEEDED_QUESTIONS).filter(
    (id) => input.answers[id] === undefined
  );
  const isUnknown: IsUnknown = (shape) =>
    shape?.kind === 'answer' && open.some((id) => id === shape.answer);
  const unknowns = unknownsOf(above(urgency), input, isUnknown, focus);
  return open.filter((id) =>
    unknowns.some(({ shape }) => shape?.kind === 'answer' && shape.answer === id)
  );
}
