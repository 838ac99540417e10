import type { Phrase } from '@/types/search';

import { lexicon } from './lexicon';
import { wordsIn } from './text';

export interface Typed {
  typed: string;
  /** Part of a phrase, so it is no slip. */
  fixed?: boolean;
  /** On a phrase's first word: the phrase, and what its groups matched. */
  phrase?: Phrase;
  groups?: string[];
}

const loose = (text: string) => wordsIn(text).map((typed): Typed => ({ typed }));

function reworded(phrase: Phrase, match: RegExpExecArray) {
  const [text, ...groups] = match;
  const as = phrase.as?.replace(/\$(\d)/g, (_, group) => match[Number(group)] ?? '');
  return wordsIn(as ?? text).map(
    (typed, at): Typed => ({
      typed,
      // What a group caught is still the person's own word.
      fixed: !phrase.as?.includes('$'),
      ...(at === 0 && { phrase, groups }),
    })
  );
}

/** The text's words. Of phrases that overlap, the first counts, and then the longest. */
export function typedWords(text: string): Typed[] {
  const found = lexicon()
    .phrases.flatMap((phrase) =>
      [...text.matchAll(phrase.pattern)].map((match) => ({ phrase, match }))
    )
    .sort(({ match: a }, { match: b }) => a.index - b.index || b[0].length - a[0].length);
  const words: Typed[] = [];
  let read = 0;
  for (const { phrase, match } of found) {
    if (match.index >= read) {
      words.push(...loose(text.slice(read, match.index)), ...reworded(phrase, match));
      read = match.index + match[0].length;
    }
  }
  return [...words, ...loose(text.slice(read))];
}
