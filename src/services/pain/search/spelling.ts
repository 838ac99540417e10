import { IDIOMS } from '@/config/search/words';

import { lexicon, singular, wordsIn } from './lexicon';

export interface Word {
  text: string;
  /** The plural of a paired part: "knees". */
  pair: boolean;
}

const MAX_CHARACTERS = 2000;
const MAX_CORRECTIONS = 6;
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

function asWords(spelling: string, plural: boolean): Word[] {
  const { known, compounds, synonyms, paired } = lexicon();
  const parts = known.has(spelling) ? [spelling] : compounds.get(spelling) ?? [];
  return parts.map((part) => {
    const text = synonyms.get(part) ?? part;
    const many = plural || part === 'feet' || part === 'calve';
    return { text, pair: many && paired.has(text) };
  });
}

const exactly = (typed: string) =>
  lexicon().small.has(typed) ? [] : asWords(singular(typed), singular(typed) !== typed);

export const isUnknown = (typed: string) =>
  !lexicon().small.has(typed) && exactly(typed).length === 0;

const indexFor = (word: string) => lexicon().byInitial.get(word.charAt(0));

const lettersOf = (word: string) => [...word].sort().join('');

/**
 * One changed letter turns many short words into others ("hard", "hand"), so that counts as a
 * slip only when nothing else was understood.
 */
function corrected(typed: string, lastResort: boolean) {
  const word = singular(typed);
  if (word.length < 3 || word.length > 24) {
    return [];
  }
  const hits = [...(indexFor(word)?.fuzzyGet(word, word.length > 3 ? 2 : 1) ?? [])]
    .filter(([other]) => other.length > 2)
    .sort(([, [a]], [, [b]]) => a - b);
  const near = hits.filter(([, [, edits]]) => edits < 2).map(([other]) => other);
  const far = hits.map(([other]) => other);
  const spelling =
    far.find((other) => lettersOf(other) === lettersOf(word)) ??
    near.find((other) => word.length > 3 && other.length > word.length) ??
    near.find((other) => other === word.replace(/(.)\1/, '$1')) ??
    (word.length > 5 || lastResort ? near[0] : undefined) ??
    (word.length > 7 || (word.length > 5 && lastResort) ? far[0] : undefined);
  return spelling ? asWords(spelling, word !== typed) : [];
}

/** The words that the search knows, with slips put right and the rest left out. */
export function knownWords(typed: string[]): Word[] {
  const { termsByKey } = lexicon();
  const lastResort = !typed
    .flatMap(exactly)
    .some(({ text }) => termsByKey.has(text) && !termsByKey.get(text)?.vague);
  const doubtful = new Set(typed.filter(isUnknown).slice(0, MAX_CORRECTIONS));
  return typed.flatMap((word) =>
    doubtful.delete(word) ? corrected(word, lastResort) : exactly(word)
  );
}

/** What a half-typed word may become, commonest first. */
export const completions = (start: string) =>
  [...(indexFor(start)?.atPrefix(start) ?? [])]
    .sort((a, b) => a[1] - b[1])
    .slice(0, MAX_COMPLETIONS)
    .flatMap(([spelling]) => asWords(spelling, false));
