import { IDIOMS } from '@/config/search/idioms';
import { unique } from '@/utils/collections';

import { indexFor, lexicon, singular, wordsIn } from './lexicon';
import { meantBy } from './slips';

export interface Word {
  /** As the terms say it: "back" for "behind". */
  text: string;
  spelling: string;
  /** The plural of a paired part: "knees". */
  pair: boolean;
  denied?: boolean;
  /** Other words stand between this and the one before, so the two make no term. */
  apart?: boolean;
}

const MAX_CHARACTERS = 2000;
const MAX_CORRECTIONS = 8;
const MAX_COMPLETIONS = 24;

/** Plain lower-case words, with "and" for the punctuation that parts phrases. */
export function typedWords(query: string) {
  const plain = query
    .slice(0, MAX_CHARACTERS)
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['’`]s\b|['’`]/g, '')
    .replace(/\b(l|r|lt|rt)\./g, '$1 ')
    .replace(/[,;.!?&+\n]+/g, ' and ')
    .replace(/[^a-z0-9]+/g, ' ');
  return wordsIn(
    IDIOMS.reduce((text, [idiom, meaning]) => text.replace(idiom, meaning), plain)
  );
}

export const plainWord = (text: string): Word => ({ text, spelling: text, pair: false });

function asWords(spelling: string, plural: boolean): Word[] {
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

export const mayBeSlip = (typed: string) =>
  isUnknown(typed) && !lexicon().everyday.has(singular(typed));

function corrected(typed: string, placeNamed: boolean) {
  const word = singular(typed);
  const spelling = meantBy(word, !placeNamed);
  return spelling ? asWords(spelling, word !== typed) : [];
}

/** Each typed word as the search knows it, with slips put right. "Lowerback" gives two. */
export function spelledWords(typed: string[]): Word[][] {
  const { termsByKey } = lexicon();
  const distinct = unique(typed);
  const readings = new Map(distinct.map((word) => [word, exactly(word)]));
  const placeNamed = [...readings.values()]
    .flat()
    .some(({ text }) => termsByKey.has(text) && !termsByKey.get(text)?.vague);
  for (const word of distinct.filter(mayBeSlip).slice(0, MAX_CORRECTIONS)) {
    readings.set(word, corrected(word, placeNamed));
  }
  return typed.map((word) => {
    const reading = readings.get(word);
    return reading?.length ? reading : [plainWord(word)];
  });
}

/** What a half-typed word may become, commonest first. Half a word states no side or type. */
export const completions = (start: string) =>
  [...indexFor(start).atPrefix(start)]
    .sort((a, b) => a[1] - b[1])
    .flatMap(([spelling]) => asWords(spelling, false))
    .filter(({ text }) => lexicon().termWords.has(text))
    .slice(0, MAX_COMPLETIONS);
