import { REGIONS } from '@/config/regions';

import { lexicon, termKey } from './lexicon';
import type { Word } from './spelling';
import { findTerms, type Found, type Mention, type Placed } from './terms';

/** Whether a phrase puts each side, or each type, after its place: "hip left knee right". */
function followsItsPlace({ word, phrase }: Placed, words: Placed[], places: Found[]) {
  const { sides, types } = lexicon();
  const kind = [sides, types].find((table) => table.has(word.text));
  const stated = words.filter(
    (other) => other.phrase === phrase && kind?.has(other.word.text)
  );
  return (
    stated.length === places.length &&
    places.every(({ last }, nth) => last.at < (stated[nth]?.at ?? 0))
  );
}

/** The place that a word describes: the next in its phrase, else the one before, else the first. */
function describedBy(word: Placed, words: Placed[], places: Found[]) {
  const { at, phrase } = word;
  const near = places.filter(
    ({ first, last }) => first.phrase <= phrase && phrase <= last.phrase
  );
  const looksBack = near.length > 1 && followsItsPlace(word, words, near);
  const earlier = places.filter(({ last }) => last.at < at);
  return (
    (looksBack ? undefined : near.find(({ last, denied }) => last.at > at && !denied)) ??
    earlier.filter(({ denied }) => !denied).pop() ??
    earlier.pop() ??
    places[0]
  );
}

function addTo(mention: Found, { text }: Word) {
  const { termsByKey, sides, types } = lexicon();
  // "My knee hurts after a walk, on the inside", or "not my inner knee, the outer".
  const named = mention.denied ? [mention.last.word.text] : mention.term.words;
  const narrower = termsByKey.get(termKey([...named, text]));
  mention.term = narrower ?? mention.term;
  mention.side ??= narrower ? undefined : sides.get(text);
  mention.painType ??= types.get(text);
  // "Not my left knee, the right one" denies only the side.
  mention.denied &&= !narrower && !mention.side;
}

/** In "the knee of my left leg", the leg is there only to say which knee. */
function partOf({ term, side, first }: Found, found: Found[]) {
  const limb = term.place?.limb;
  return (
    limb &&
    found.find(
      (part) =>
        part.first.phrase === first.phrase &&
        part.term !== term &&
        !part.denied &&
        (part.side ?? side) === side &&
        part.term.place?.regions.every((code) => limb.includes(REGIONS[code].area))
    )
  );
}

export function mentionsIn(words: Word[]): Mention[] {
  const { joining } = lexicon();
  let phrase = 0;
  const placed = words.map((word, at) => {
    phrase += joining.has(word.text) ? 1 : 0;
    return { word, at, phrase };
  });
  const found = findTerms(placed);
  const used = new Set(found.flatMap(({ parts }) => parts));
  const exact = found.filter(({ term }) => !term.vague);

  for (const other of placed) {
    if (!used.has(other) && !other.word.denied && !joining.has(other.word.text)) {
      const mention = describedBy(other, placed, exact.length > 0 ? exact : found);
      if (mention) {
        addTo(mention, other.word);
      }
    }
  }
  const stated = new Set(found.filter(({ denied }) => !denied));
  for (const mention of stated) {
    const part = mention.side && partOf(mention, exact);
    if (part) {
      part.side = mention.side;
      part.painType ??= mention.painType;
      stated.delete(mention);
    }
  }
  return [...stated].map(({ term, parts, side, painType }) => ({
    term,
    painType,
    side:
      side ??
      term.place?.side ??
      (parts.some(({ word }) => word.pair) ? 'both' : undefined),
  }));
}
