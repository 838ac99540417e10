import { isCue, lexicon } from './lexicon';
import type { Word } from './spelling';

/** The positions of words that follow a denial: "not my left knee", "no tingling or numbness". */
function afterDenial(words: Word[]) {
  const { sides } = lexicon();
  const denied: number[] = [];
  let state: 'stating' | 'denying' | 'denied' = 'stating';
  words.forEach(({ text }, at) => {
    if (isCue('denies', text) || (state === 'denied' && text === 'or')) {
      state = 'denying';
    } else if (state === 'denying' && !isCue('withinDenial', text)) {
      denied.push(at);
      state = 'denied';
      // A side takes its place with it, and "spreading" its "into".
      if (sides.has(text) || isCue('onwards', words[at + 1]?.text ?? '')) {
        denied.push(at + 1);
      }
    } else if (state === 'denied' && !isCue('withinDenial', text)) {
      state = 'stating';
    }
  });
  return denied;
}

/** "The left is fine, but the right hurts". A knee that "is fine, but clicks" is still the place. */
function calledFine(words: Word[]) {
  const { joining, sides, termsByKey } = lexicon();
  const fine = words.findIndex(({ text }) => text === 'fine');
  const rest = fine < 0 ? [] : words.slice(fine + 1);
  const denied: number[] = [];
  if (
    isCue('afterFine', rest[0]?.text ?? '') &&
    rest.some(({ text }) => sides.has(text) || termsByKey.has(text))
  ) {
    for (let at = fine; !joining.has(words[at]?.text ?? 'and'); at--) {
      denied.push(at);
    }
  }
  return denied;
}

export function withDenials(words: Word[]): Word[] {
  const denied = new Set([...afterDenial(words), ...calledFine(words)]);
  return words.map((word, at) => (denied.has(at) ? { ...word, denied: true } : word));
}
