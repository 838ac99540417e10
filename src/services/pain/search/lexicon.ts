import SearchableMap from 'minisearch/SearchableMap';

import { CIRCUMSTANCES, EFFECTS } from '@/config/search/circumstances';
import { STATEMENTS } from '@/config/search/details';
import { IDIOMS } from '@/config/search/idioms';
import { NOTE_TERMS, type NoteTerms } from '@/config/search/notes';
import { CONDITION_TERMS, PLACE_TERMS, type PlaceTerms } from '@/config/search/places';
import {
  CUES,
  EVERYDAY_WORDS,
  JOINING_WORDS,
  PAIRED_WORDS,
  SIDE_WORDS,
  SMALL_WORDS,
  SYNONYMS,
  TYPE_WORDS,
} from '@/config/search/words';
import { keysOf, unique } from '@/utils/collections';

import { AMOUNTS } from './amounts';
import { wholeWords, wordsIn } from './text';

export interface Term {
  words: string[];
  place?: PlaceTerms;
  /** Counts only when no place is named. */
  vague?: boolean;
  note?: NoteTerms;
}

export const singular = (word: string) =>
  word.length > 3 && word.endsWith('s') && !'siu'.includes(word.charAt(word.length - 2))
    ? word.slice(0, -1)
    : word;

/** "Back of knee" and "knee, at the back" are one term. */
export const termKey = (words: string[]) =>
  (words.length > 1 ? [...words].sort() : words).join(' ');

const byWord = <K extends string>(table: Record<K, string>) =>
  new Map(
    keysOf(table).flatMap((key) =>
      wordsIn(table[key]).map((word) => [singular(word), key] as const)
    )
  );

function buildLexicon() {
  const small = new Set(wordsIn(SMALL_WORDS));
  const synonyms = byWord(SYNONYMS);
  const sides = byWord(SIDE_WORDS);
  const types = byWord(TYPE_WORDS);
  const joining = new Set(wordsIn(JOINING_WORDS));

  const usual = (word: string) => synonyms.get(word) ?? singular(word);
  const termsIn = (list: string, meaning: Omit<Term, 'words'>): Term[] =>
    list
      .replace(/'s/g, '')
      .split(',')
      .map((term) => ({
        ...meaning,
        words: wordsIn(term)
          .filter((word) => !small.has(word))
          .map(usual),
      }));
  const terms = [
    ...PLACE_TERMS.flatMap((place) => termsIn(place.terms, { place })),
    ...CONDITION_TERMS.flatMap((place) => termsIn(place.terms, { place, vague: true })),
    ...NOTE_TERMS.flatMap((note) => termsIn(note.terms, { note })),
  ];

  const termWords = new Set(terms.flatMap((term) => term.words));
  const signs = NOTE_TERMS.flatMap((note) =>
    (note.signs ?? []).map((sign) => ({
      note,
      parts: sign.split('+').map((part) => wordsIn(part).map(usual)),
    }))
  );
  const spellings = unique([
    ...termWords,
    ...synonyms.keys(),
    ...sides.keys(),
    ...types.keys(),
    ...signs.flatMap(({ parts }) => parts.flat()),
  ]);

  return {
    terms,
    signs,
    phrases: [...IDIOMS, ...STATEMENTS, ...CIRCUMSTANCES, ...EFFECTS, ...AMOUNTS].map(
      (phrase) => ({ ...phrase, pattern: wholeWords(phrase.pattern) })
    ),
    warnings: NOTE_TERMS.flatMap((note) =>
      (note.phrases ?? []).map((pattern) => ({ note, pattern: wholeWords(pattern) }))
    ),
    termsByKey: new Map(terms.map((term) => [termKey(term.words), term])),
    /** "lowerback", typed without its space. */
    compounds: new Map(
      terms
        .filter(({ words }) => words.length === 2)
        .map(({ words }) => [words.join(''), words])
    ),
    known: new Set([...spellings, ...joining]),
    everyday: new Set(wordsIn(EVERYDAY_WORDS)),
    paired: new Set(wordsIn(PAIRED_WORDS)),
    cues: new Map(keysOf(CUES).map((cue) => [cue, new Set(wordsIn(CUES[cue]))])),
    small,
    joining,
    synonyms,
    sides,
    types,
    termWords,
    placeWords: new Set(
      terms
        .flatMap((term) => (term.place ? term.words : []))
        .filter((word) => !joining.has(word))
    ),
    spellings,
  };
}

let built: ReturnType<typeof buildLexicon> | undefined;

/** Built on first use, so that start-up does not pay for it. */
export const lexicon = () => (built ??= buildLexicon());

const indexes = new Map<string, SearchableMap<number>>();

/**
 * The known words with this one's first letter, which a slip seldom changes, each with its rank.
 * A letter is indexed when it is first needed, so that no one frame pays for them all.
 */
export function indexFor(word: string): SearchableMap<number> {
  const initial = word.charAt(0);
  const index =
    indexes.get(initial) ??
    SearchableMap.from(
      lexicon()
        .spellings.filter((other) => other[0] === initial)
        .map((other, rank): [string, number] => [other, rank])
    );
  indexes.set(initial, index);
  return index;
}

/** The term that one more word makes: "knee" and "inner". */
export const narrowed = (words: string[], word: string) =>
  lexicon().termsByKey.get(termKey([...words, word]));

export const isCue = (cue: keyof typeof CUES, word: string) =>
  lexicon().cues.get(cue)?.has(word) === true;
