import { NOTE_TERMS, type SearchNote } from '@/config/search/notes';
import type { PainType, RegionCode, Side } from '@/types/region';

import { sidesOf } from '../places';
import { withDenials } from './denials';
import { lexicon } from './lexicon';
import { mentionsIn } from './mentions';
import { meaningful } from './senses';
import {
  completions,
  mayBeSlip,
  plainWord,
  spelledWords,
  typedWords,
  type Word,
} from './spelling';
import type { Mention } from './terms';
import { warningsIn } from './warnings';

export interface PlaceMatch {
  regionCode: RegionCode;
  side?: Side;
  painType?: PainType;
}

/** Past this, the query is a story and its last word is hardly the point. */
const MAX_WORDS_TO_COMPLETE = 8;
const MAX_MATCHES = 12;

/** Terms that the words only begin: "tennis", "lower". */
function begunTerms(words: Word[]): Mention[] {
  const { terms, placeWords } = lexicon();
  const begun = words.filter(({ text, denied }) => placeWords.has(text) && !denied);
  const rest = words.filter((word) => !begun.includes(word));
  const firstWords = new Set(begun.map(({ text }) => text));
  return terms
    .filter((term) => term.place && firstWords.has(term.words[0] ?? ''))
    .slice(0, MAX_MATCHES)
    .flatMap((term) => mentionsIn([...rest, ...term.words.map(plainWord)]));
}

/** Readings of a half-typed last word. Those that finish a longer term come first. */
function completed(earlier: Word[], start: string): Mention[] {
  const lastLength = (reading: Mention[]) =>
    reading[reading.length - 1]?.term.words.length ?? 0;
  const endings = completions(start);
  if (!endings[0]) {
    return [];
  }
  // Every ending is a term's word, so one of them settles the sense of the words before.
  const before = meaningful(withDenials([...earlier, endings[0]]));
  const last =
    before[before.length - 1]?.text === endings[0].text ? before.pop() : undefined;
  const readings = endings
    .map((word) => mentionsIn([...before, { ...last, ...word }]))
    .sort((a, b) => lastLength(b) - lastLength(a))
    .flat()
    // A note speaks of doctors, so it waits until its word is nearly whole.
    .filter(({ term }) => !term.note || (start.length > 3 && endings.length === 1));
  return readings.length > 0 || last?.denied
    ? readings
    : begunTerms([...before, ...endings]);
}

function readQuery(query: string) {
  const typed = typedWords(query);
  const spelled = spelledWords(typed);
  const said = withDenials(spelled.flat());
  const words = meaningful(said);
  const whole = mentionsIn(words);
  const last = typed[typed.length - 1];
  const stillTyping =
    last !== undefined &&
    /[a-z]$/i.test(query) &&
    words.length <= MAX_WORDS_TO_COMPLETE &&
    (whole.length === 0 || mayBeSlip(last));
  const guesses = stillTyping ? completed(spelled.slice(0, -1).flat(), last) : [];
  const found = guesses.length > 0 ? guesses : whole;
  return {
    mentions: found.length > 0 ? found : begunTerms(words),
    notes: [...warningsIn(said), ...[...whole, ...guesses].map(({ term }) => term.note)],
  };
}

/**
 * The places that a person's words may mean, best first, with only what they stated filled in.
 * An empty query finds nothing, but builds the index ahead of the first keystroke.
 */
export function searchPlaces(query: string): {
  matches: PlaceMatch[];
  note?: SearchNote;
} {
  const { mentions, notes } = readQuery(query);
  const named = mentions.filter(({ term }) => !term.vague);
  const matches = new Map<string, PlaceMatch>();
  for (const { term, side, painType } of named.length > 0 ? named : mentions) {
    for (const regionCode of term.place?.regions ?? []) {
      const stated = side && sidesOf(regionCode).includes(side) ? side : undefined;
      const key = `${regionCode}:${stated}`;
      if (!matches.has(key)) {
        matches.set(key, {
          regionCode,
          ...(stated && { side: stated }),
          ...(painType && { painType }),
        });
      }
    }
  }
  const all = [...matches.values()];
  // "The fingers of my left hand" names one place twice.
  const fullest = all.filter(
    ({ regionCode, side }) =>
      side || !all.some((other) => other.regionCode === regionCode && other.side)
  );
  // "A trapped nerve in my neck": a place that several of the words point to is the likeliest.
  const support = new Map<RegionCode, number>();
  for (const { term } of mentions) {
    term.place?.regions.forEach((code, rank) =>
      support.set(code, (support.get(code) ?? 0) + 1 / (rank + 1))
    );
  }
  fullest.sort(
    (a, b) => (support.get(b.regionCode) ?? 0) - (support.get(a.regionCode) ?? 0)
  );
  const note = NOTE_TERMS.find((row) => notes.includes(row));
  return {
    matches: fullest.slice(0, MAX_MATCHES),
    ...(note && { note: { title: note.title, body: note.body } }),
  };
}
