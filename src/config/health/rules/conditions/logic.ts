import type { YesNoId } from '@/types/health';
import type { Condition, Evidence } from '@/types/healthRule';
import type { SignId } from '@/types/sign';

import { SIGNS } from '../../signs';
import { answerIs, hasSign } from './told';

/** A bare id means a yes to that question, or that sign. */
export type Term = Condition | SignId | YesNoId;

const isSign = (id: string): id is SignId => id in SIGNS;

export function conditionOf(term: Term): Condition {
  if (typeof term !== 'string') {
    return term;
  }
  return isSign(term) ? hasSign(term) : answerIs(term, true);
}

const joined = (parts: Condition[], word: string) =>
  `(${parts.map(({ text }) => text).join(word)})`;

/** Keeps the evidence of every part that holds, not only of the first. */
const counted = (needed: number, parts: Condition[], text: string): Condition => ({
  text,
  shape: { kind: 'count', needed, parts },
  test: (input, pain) => {
    let evidence: Evidence[] | undefined;
    let spare = parts.length - needed;
    // An index, since iterators are slow where there is no JIT.
    for (let at = 0; at < parts.length; at++) {
      const found = parts[at]?.test(input, pain);
      if (found) {
        evidence = evidence ? evidence.concat(found) : found;
      } else if (--spare < 0) {
        return null;
      }
    }
    return evidence ?? [];
  },
});

export function all(...terms: Term[]) {
  const parts = terms.map(conditionOf);
  return counted(parts.length, parts, joined(parts, ' and '));
}

export function atLeast(count: number, ...terms: Term[]) {
  const parts = terms.map(conditionOf);
  const text =
    count === 1 ? joined(parts, ' or ') : `${count} or more of ${joined(parts, '; ')}`;
  return counted(count, parts, text);
}

export const any = (...terms: Term[]) => atLeast(1, ...terms);

/** Take care around an answer or a sign: only `usual-attack` may lower the urgency. */
export function not(term: Term): Condition {
  const part = conditionOf(term);
  return {
    text: `not ${part.text}`,
    shape: { kind: 'not', part },
    test: (input, pain) => (part.test(input, pain) ? null : []),
  };
}

/** A different pain of the entry meets all of these. */
export function anotherPain(...terms: Term[]): Condition {
  const part = all(...terms);
  return {
    text: `another pain ${part.text}`,
    shape: { kind: 'another-pain', part },
    test: (input, focus) => {
      const held = input.pains
        .map((pain) => (pain === focus ? null : part.test(input, pain)))
        .filter((found) => !!found);
      return held.length > 0 ? held.flat() : null;
    },
  };
}

/** Counts whenever it has been told, but is only worth asking in one of these situations. */
export function askedIf(term: Term, ...situations: Term[]): Condition {
  const part = conditionOf(term);
  const situation = any(...situations);
  return {
    text: `${part.text} {asked if ${situation.text.slice(1, -1)}}`,
    shape: { kind: 'asked-if', part, situation },
    test: part.test,
  };
}
