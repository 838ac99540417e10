import { lexicon } from './lexicon';
import type { Found, Placed } from './terms';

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
export function describedBy(word: Placed, words: Placed[], places: Found[]) {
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
