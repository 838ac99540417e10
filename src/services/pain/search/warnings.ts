import { NOTE_TERMS, URGENT_TITLES, type SearchNote } from '@/config/search/notes';

import { lexicon } from './lexicon';
import type { Mention } from './mentions';
import type { Word } from './spelling';

/**
 * The most urgent note that is called for: by a wording, by a term, or by words that worry
 * only together, however far apart ("calf" and "swollen").
 */
export function noteFor(
  text: string,
  words: Word[],
  mentions: Mention[]
): SearchNote | undefined {
  const { signs, warnings } = lexicon();
  const said = new Set(words.filter(({ denied }) => !denied).map((word) => word.text));
  const raised = [
    ...warnings.filter(({ pattern }) => text.search(pattern) >= 0),
    ...signs.filter(({ parts }) =>
      parts.every((part) => part.some((word) => said.has(word)))
    ),
    ...mentions.map(({ term }) => term),
  ].map(({ note }) => note);
  const note = NOTE_TERMS.find((row) => raised.includes(row));
  return (
    note && {
      title: note.title,
      body: note.body,
      urgent: URGENT_TITLES.includes(note.title),
    }
  );
}
