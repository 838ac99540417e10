import { lexicon } from './lexicon';
import type { Word } from './spelling';

/** Notes for words that worry only together, however far apart: "calf" and "swollen". */
export function warningsIn(words: Word[]) {
  const said = new Set(words.filter(({ denied }) => !denied).map(({ text }) => text));
  return lexicon()
    .signs.filter(({ parts }) =>
      parts.every((part) => part.some((word) => said.has(word)))
    )
    .map(({ note }) => note);
}
