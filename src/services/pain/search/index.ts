import type { SearchNote } from '@/config/search/notes';
import type { PlaceMatch } from '@/types/search';

import { withDenials } from './denials';
import { withDetails } from './details';
import { orUnfinished } from './halfTyped';
import { matchesFor } from './matches';
import { mentionsIn } from './mentions';
import { typedWords } from './phrases';
import { meaningful } from './senses';
import { spelledWords } from './spelling';
import { plainText } from './text';
import { noteFor } from './warnings';

export type { PlaceMatch };

/**
 * The pains that a person's words may mean, best first, with only what they stated filled in.
 * An empty query finds nothing, but builds the index ahead of the first keystroke.
 */
export function searchPlaces(query: string): {
  matches: PlaceMatch[];
  note?: SearchNote;
} {
  // 1. Words: phrases are read as wholes, and slips put right.
  const text = plainText(query);
  const words = withDetails(spelledWords(typedWords(text)));
  // 2. Senses: what is denied, and which words tell of the pain.
  const said = withDenials(words);
  // 3. Places, each with its side, its details and where it travels.
  const whole = mentionsIn(meaningful(said));
  const mentions = orUnfinished(whole, words, /[a-z]$/i.test(query));
  // 4. Answers.
  const note = noteFor(text, said, [...whole, ...mentions]);
  return { matches: matchesFor(mentions), ...(note && { note }) };
}
