import { isCue, lexicon } from './lexicon';
import { isUnknown, type Word } from './spelling';

const MAX_WORDS = 80;

/** The query's ends part phrases, as "and" does. */
const textAt = (words: Word[], at: number) => words[at]?.text ?? 'and';

/** "Left" and "right" have many senses, so they are sides only where their neighbours say so. */
function namesSide(words: Word[], at: number) {
  const { placeWords, joining, sides, types } = lexicon();
  const side = sides.get(textAt(words, at));
  const [before, after] = [textAt(words, at - 1), textAt(words, at + 1)];
  const led = isCue('beforeSide', before);
  if (placeWords.has(after) || isCue('afterSide', after)) {
    return led || side !== 'right' || !isCue('position', words[at + 1]?.spelling ?? '');
  }
  const unknown = isUnknown(after);
  const describes = (text: string) => types.has(text) || isCue('pain', text);
  // "Left artificial knee"
  if ((unknown || describes(after)) && placeWords.has(textAt(words, at + 2))) {
    return true;
  }
  // "Both sharp and burning"
  if (side === 'both' && types.has(after)) {
    return false;
  }
  const ends = joining.has(after) || describes(after);
  return led
    ? ends || !unknown
    : ends && (placeWords.has(before) || joining.has(before) || describes(before));
}

function namesActivity(words: Word[], at: number) {
  return (
    isCue('activity', textAt(words, at)) &&
    (isCue('beforeActivity', textAt(words, at - 1)) || isUnknown(textAt(words, at + 1)))
  );
}

/** "My left knee", "the left side of my knee", "my knee, on the left side". */
function roleOfSide(words: Word[], at: number): Word['role'] {
  const [next, then] = [textAt(words, at + 1), textAt(words, at + 2)];
  const edge = /^sides?$/.test(next);
  if (isCue('within', textAt(words, at)) || next === 'of' || (edge && then === 'of')) {
    return 'where';
  }
  return edge ? 'either' : 'which';
}

function tellsOfPain(words: Word[], at: number) {
  const { sides, types, termWords, joining } = lexicon();
  const text = textAt(words, at);
  if (sides.has(text)) {
    return namesSide(words, at);
  }
  return types.has(text)
    ? !namesActivity(words, at)
    : termWords.has(text) || joining.has(text);
}

/** The first words that say where or how it hurts, and those that join them. */
export function meaningful(words: Word[]) {
  const { termWords, sides, joining } = lexicon();
  const kept: Word[] = [];
  let apart = false;
  words.some((word, at) => {
    const { text, spelling, details } = word;
    if (tellsOfPain(words, at)) {
      const next = textAt(words, at + 1);
      // In "my leg behind the knee", "behind" belongs to what follows.
      apart ||= isCue('position', spelling) && /^(my|the)$/.test(next);
      kept.push({
        ...word,
        apart,
        ...(sides.has(text) && { role: roleOfSide(words, at) }),
      });
      // A side or type does not close a gap.
      apart &&= !termWords.has(text) && !joining.has(text);
      // Dictation has no commas, and "my back my hip" is not the back of the hip.
      apart ||= spelling === 'back' && next !== 'of' && !termWords.has(next);
    } else {
      apart ||= !isCue('withinTerm', text);
      if (details) {
        kept.push(word);
      }
    }
    return kept.length === MAX_WORDS;
  });
  return kept;
}
