import { indexFor, lexicon } from './lexicon';

/** Letters side by side here are neighbouring keys, or sound alike. */
const MISTAKEN_LETTERS = 'qwertyuiop asdfghjkl zxcvbnm kcsz gj fv aeiaoeuayi ou';

const lettersOf = (word: string) => [...word].sort().join('');

const undoubled = (word: string) => word.replace(/(.)\1/g, '$1');

/** The consonants as they are heard, so that "akilles" meets "achilles". */
const soundOf = (word: string) =>
  undoubled(word.replace(/ph/g, 'f').replace(/[cs]h|[ksz]/g, 'c')).replace(
    /[aeiouy]/g,
    ''
  );

/** Whether a finger or an ear explains the one edit. Neither turns "aching" into "acting". */
function isLikelyEdit(typed: string, meant: string) {
  const at = [...typed].findIndex((letter, i) => letter !== meant[i]);
  const [a, b] = [typed.charAt(at), meant.charAt(at)];
  return (
    typed.length !== meant.length ||
    MISTAKEN_LETTERS.includes(a + b) ||
    MISTAKEN_LETTERS.includes(b + a)
  );
}

/**
 * The known word that an unknown one was meant to be. One changed letter turns many short words
 * into others ("food", "foot"), so that counts only where the caller has reason to be `bold`.
 */
export function meantBy(word: string, bold: boolean) {
  if (word.length < 3 || word.length > 24) {
    return undefined;
  }
  const hits = [...indexFor(word).fuzzyGet(word, word.length > 3 ? 2 : 1)]
    .filter(([other]) => other.length > 2)
    .sort(([, [a]], [, [b]]) => a - b);
  const all = hits.map(([other]) => other);
  const near = hits.filter(([, [, edits]]) => edits < 2).map(([other]) => other);
  const { placeWords, synonyms } = lexicon();
  // A loose guess may offer a place to choose. It gives no side, type or note.
  const guessable = (other: string) => placeWords.has(synonyms.get(other) ?? other);
  const far = word.length > 5 ? all.filter(guessable) : [];
  return (
    all.find(
      (other) => other.length === word.length && lettersOf(other) === lettersOf(word)
    ) ??
    near.find((other) => word.length > 3 && other.length > word.length) ??
    near.find((other) => undoubled(other) === undoubled(word)) ??
    near.find((other) => word.length > 5 && isLikelyEdit(word, other)) ??
    near.find((other) => bold && guessable(other)) ??
    far.find((other) => soundOf(other) === soundOf(word)) ??
    (bold || word.length > 9 ? far[0] : undefined)
  );
}
