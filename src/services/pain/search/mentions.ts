import type { PainType, Side } from '@/types/region';

import { isCue, lexicon, termKey, type Term } from './lexicon';
import type { Word } from './spelling';

/** A term in the query, with what was said about it. */
export interface Mention {
  term: Term;
  side?: Side;
  painType?: PainType;
}

type Placed = Word & { at: number; phrase: number };
type Found = Mention & { parts: Placed[] };

const LONGEST_TERM = 4;

/** Takes the longest term at each point. Sides and types may stand inside one: "lower left back". */
function findTerms(words: Placed[]) {
  const { termsByKey, termWords, joining } = lexicon();
  const usable = words.filter(({ text }) => termWords.has(text) || joining.has(text));
  const found: Found[] = [];
  for (let start = 0; start < usable.length; start++) {
    for (
      let length = Math.min(LONGEST_TERM, usable.length - start);
      length > 0;
      length--
    ) {
      const parts = usable.slice(start, start + length);
      const term = termsByKey.get(termKey(parts.map(({ text }) => text)));
      // "Behind" narrows a place, but is not the back.
      if (term && (parts.length > 1 || !isCue('position', parts[0]?.spelling ?? ''))) {
        found.push({ term, parts });
        start += parts.length - 1;
        break;
      }
    }
  }
  return found;
}

/** The place that a word describes: the next in its phrase, else the last. With none there, all. */
function describedBy(word: Placed, found: Found[]) {
  const near = found.filter(({ parts }) =>
    parts.some(({ phrase }) => phrase === word.phrase)
  );
  const owner =
    near.find(({ parts }) => parts.some(({ at }) => at > word.at)) ?? near.pop();
  return owner ? [owner] : found;
}

export function mentionsIn(words: Word[]): Mention[] {
  const { termsByKey, joining, sides, types } = lexicon();
  let phrase = 0;
  const placed = words.map((word, at) => {
    phrase += joining.has(word.text) ? 1 : 0;
    return { ...word, at, phrase };
  });
  const found = findTerms(placed);
  const used = new Set(found.flatMap(({ parts }) => parts));

  for (const word of placed.filter((other) => !used.has(other))) {
    for (const mention of joining.has(word.text) ? [] : describedBy(word, found)) {
      // "My knee hurts after a walk, on the inside."
      const narrower = termsByKey.get(termKey([...mention.term.words, word.text]));
      mention.term = narrower ?? mention.term;
      mention.side ??= narrower ? undefined : sides.get(word.text);
      mention.painType ??= types.get(word.text);
    }
  }
  return found.map(({ term, parts, side, painType }) => ({
    term,
    painType,
    side:
      side ?? term.place?.side ?? (parts.some(({ pair }) => pair) ? 'both' : undefined),
  }));
}
