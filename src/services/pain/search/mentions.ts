import { REGIONS } from '@/config/regions';
import type { Side } from '@/types/region';
import type { Details } from '@/types/search';

import { isCue, lexicon, narrowed, type Term } from './lexicon';
import { describedBy } from './scope';
import { sided } from './sides';
import type { Word } from './spelling';
import { findTerms, type Found, type Placed } from './terms';
import { withTravel } from './travel';

/** A place in the query, with what was said about it. */
export interface Mention {
  term: Term;
  side?: Side;
  said: Details[];
  denied?: boolean;
  /** The joining word that leads straight to it; "onwards" for those that mean travel. */
  link?: string;
}

function addTo(found: Found, word: Word) {
  // "My knee hurts after a walk, on the inside", or "not my inner knee, the outer".
  const term = narrowed(
    found.denied ? [found.last.word.text] : found.term.words,
    word.text
  );
  if (term) {
    found.term = term;
  } else {
    found.about.push(word);
  }
  // "Not my left knee, the right one" denies only the side.
  found.denied &&= !term && !word.role;
}

const sideWordsOf = ({ about }: Found) => about.filter(({ role }) => role);

/** In "the knee of my left leg", the leg is there only to say which knee. */
function partOf(limb: Found, places: Found[]) {
  const areas = limb.term.place?.limb;
  const [side] = sideWordsOf(limb);
  return places.find(
    (part) =>
      areas &&
      side &&
      part.first.phrase === limb.first.phrase &&
      part.term !== limb.term &&
      !part.denied &&
      sideWordsOf(part).every(({ text }) => text === side.text) &&
      part.term.place?.regions.every((code) => areas.includes(REGIONS[code].area))
  );
}

function toMention(found: Found, words: Placed[]): Mention {
  const { joining, types } = lexicon();
  const { term, side } = sided(found.term, sideWordsOf(found));
  const own = found.parts.map(({ word }) => word);
  const opening = words.find(({ phrase }) => phrase === found.first.phrase)?.word;
  const link =
    opening && joining.has(opening.text) && !own[0]?.apart ? opening : undefined;
  return {
    term,
    side: side ?? term.place?.side ?? (own.some(({ pair }) => pair) ? 'both' : undefined),
    said: [...own, ...found.about].map(({ text, details }) => ({
      painType: types.get(text),
      ...details,
    })),
    link: link && (isCue('onwards', link.text) ? 'onwards' : link.text),
    // "It does not go down my leg"
    denied: found.denied || (link?.denied && isCue('onwards', link.text)),
  };
}

/** The pains that the words name, in their order. */
export function mentionsIn(words: Word[]): Mention[] {
  const { joining } = lexicon();
  let phrase = 0;
  const placed = words.map((word, at) => {
    phrase += joining.has(word.text) ? 1 : 0;
    return { word, at, phrase };
  });
  const found = findTerms(placed);
  const exact = found.filter(({ term }) => !term.vague);
  const inTerms = new Set(found.flatMap(({ parts }) => parts));

  for (const other of placed) {
    const { text, denied, details } = other.word;
    if (!inTerms.has(other) && !denied && (details || !joining.has(text))) {
      const place = describedBy(other, placed, exact.length > 0 ? exact : found);
      if (place) {
        addTo(place, other.word);
      }
    }
  }
  const wholes = found.filter((limb) => {
    const part = partOf(limb, exact);
    part?.about.push(...limb.about);
    return !part;
  });
  return withTravel(wholes.map((place) => toMention(place, placed)));
}
