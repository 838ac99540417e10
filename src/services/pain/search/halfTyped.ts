import { lastOf } from '@/utils/collections';

import { withDenials } from './denials';
import { lexicon } from './lexicon';
import { mentionsIn, type Mention } from './mentions';
import { meaningful } from './senses';
import { completions, mayBeSlip, plainWord, type Word } from './spelling';

/** Past this, the query is a story and its last word is hardly the point. */
const MAX_WORDS_TO_COMPLETE = 16;
const MAX_BEGUN_TERMS = 12;

const read = (words: Word[]) => meaningful(withDenials(words));

/** Terms that the words only begin: "tennis", "lower". */
function begunTerms(words: Word[]): Mention[] {
  const { terms, placeWords } = lexicon();
  const begun = words.filter(({ text, denied }) => placeWords.has(text) && !denied);
  const rest = words.filter((word) => !begun.includes(word));
  const firstWords = new Set(begun.map(({ text }) => text));
  return terms
    .filter((term) => term.place && firstWords.has(term.words[0] ?? ''))
    .slice(0, MAX_BEGUN_TERMS)
    .flatMap((term) => mentionsIn([...rest, ...term.words.map(plainWord)]));
}

const lastTermLength = (reading: Mention[]) => lastOf(reading)?.term.words.length ?? 0;

/** Readings of a half-typed last word. Those that finish a longer term come first. */
function completed(earlier: Word[], start: string): Mention[] {
  const endings = completions(start);
  const wordings = endings.map((ending) => read([...earlier, ending]));
  const readings = wordings
    .map(mentionsIn)
    .sort((a, b) => lastTermLength(b) - lastTermLength(a))
    .flat()
    // A note speaks of doctors, so it waits until its word is nearly whole.
    .filter(({ term }) => !term.note || (start.length > 3 && endings.length === 1));
  return readings.length > 0 ? readings : wordings.slice(0, 3).flatMap(begunTerms);
}

/** What the person may be about to say, where the words so far are unfinished. */
export function orUnfinished(mentions: Mention[], words: Word[], midWord: boolean) {
  const last = lastOf(words);
  const typing =
    last &&
    midWord &&
    words.length <= MAX_WORDS_TO_COMPLETE &&
    (mentions.length === 0 || mayBeSlip(last));
  const earlier = words.filter(({ typed }) => typed !== last?.typed);
  const guesses = typing ? completed(earlier, last.typed) : [];
  return [guesses, mentions].find(({ length }) => length > 0) ?? begunTerms(read(words));
}
