import { isCue, lexicon, termKey, type Term } from './lexicon';
import type { Word } from './spelling';

export interface Placed {
  word: Word;
  at: number;
  phrase: number;
}

/** A term in the query. */
export interface Found {
  term: Term;
  parts: Placed[];
  first: Placed;
  last: Placed;
  denied?: boolean;
  /** The other words that describe it. */
  about: Word[];
}

const LONGEST_TERM = 4;

/** The longest term that these words begin. */
function leadingTerm(words: Placed[]): Found | undefined {
  const { termsByKey } = lexicon();
  const gap = words.findIndex(({ word }, at) => at > 0 && word.apart);
  for (let length = gap < 0 ? words.length : gap; length > 0; length--) {
    const parts = words.slice(0, length);
    const term = termsByKey.get(termKey(parts.map(({ word }) => word.text)));
    const [first, last] = term ? [parts[0], parts[length - 1]] : [];
    // "Behind" narrows a place, but is not the back.
    if (
      term &&
      first &&
      last &&
      (length > 1 || !isCue('position', first.word.spelling))
    ) {
      return { term, parts, first, last, denied: first.word.denied, about: [] };
    }
  }
  return undefined;
}

/** Sides and types may stand inside a term: "lower left back". */
export function findTerms(words: Placed[]) {
  const { termWords, joining } = lexicon();
  const usable = words.filter(
    ({ word }) => termWords.has(word.text) || joining.has(word.text)
  );
  const found: Found[] = [];
  for (let start = 0; start < usable.length; start++) {
    const mention = leadingTerm(usable.slice(start, start + LONGEST_TERM));
    if (mention) {
      found.push(mention);
      start += mention.parts.length - 1;
    }
  }
  return found;
}
