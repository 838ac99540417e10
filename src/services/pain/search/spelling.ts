import type { Details } from '@/types/search';
import { unique } from '@/utils/collections';

import { indexFor, lexicon, singular } from './lexicon';
import type { Typed } from './phrases';
import { meantBy } from './slips';

interface Spelled {
  /** As the terms say it: "back" for "behind". */
  text: string;
  spelling: string;
  /** The plural of a paired part: "knees". */
  pair: boolean;
}

/** A word, with what each stage has learnt of it. */
export interface Word extends Typed, Spelled {
  details?: Details;
  denied?: boolean;
  /** Other words stand between this and the one before, so the two make no term. */
  apart?: boolean;
  /** A side word says which of a pair it is, or where on the part, or might say either. */
  role?: 'which' | 'where' | 'either';
}

const MAX_CORRECTIONS = 8;
const MAX_COMPLETIONS = 24;

export const plainWord = (text: string): Word => ({
  typed: text,
  text,
  spelling: text,
  pair: false,
});

function asWords(spelling: string, plural: boolean): Spelled[] {
  const { known, compounds, synonyms, paired } = lexicon();
  const parts = known.has(spelling) ? [spelling] : compounds.get(spelling) ?? [];
  return parts.map((part) => {
    const text = synonyms.get(part) ?? part;
    const many = plural || part === 'feet';
    return { text, spelling: part, pair: many && paired.has(text) };
  });
}

const exactly = (typed: string) =>
  lexicon().small.has(typed) ? [] : asWords(singular(typed), singular(typed) !== typed);

export const isUnknown = (typed: string) =>
  !lexicon().small.has(typed) && exactly(typed).length === 0;

export const mayBeSlip = ({ typed, fixed }: Typed) =>
  !fixed && isUnknown(typed) && !lexicon().everyday.has(singular(typed));

function corrected(typed: string, placeNamed: boolean) {
  const word = singular(typed);
  const spelling = meantBy(word, !placeNamed);
  return spelling ? asWords(spelling, word !== typed) : [];
}

/** Each typed word as the search knows it, with slips put right. "Lowerback" gives two. */
export function spelledWords(words: Typed[]): Word[] {
  const { termsByKey } = lexicon();
  const distinct = unique(words.map(({ typed }) => typed));
  const readings = new Map(distinct.map((word) => [word, exactly(word)]));
  const placeNamed = [...readings.values()]
    .flat()
    .some(({ text }) => termsByKey.has(text) && !termsByKey.get(text)?.vague);
  const slips = unique(words.filter(mayBeSlip).map(({ typed }) => typed));
  for (const word of slips.slice(0, MAX_CORRECTIONS)) {
    readings.set(word, corrected(word, placeNamed));
  }
  return words.flatMap((word) => {
    const reading = readings.get(word.typed);
    return (reading?.length ? reading : [plainWord(word.typed)]).map((spelled) => ({
      ...word,
      ...spelled,
    }));
  });
}

/** What a half-typed word may become, commonest first. Half a word states no side or type. */
export const completions = (start: string) =>
  [...indexFor(start).atPrefix(start)]
    .sort((a, b) => a[1] - b[1])
    .flatMap(([spelling]) => asWords(spelling, false))
    .filter(({ text }) => lexicon().termWords.has(text))
    .slice(0, MAX_COMPLETIONS)
    .map((spelled): Word => ({ typed: start, ...spelled }));
