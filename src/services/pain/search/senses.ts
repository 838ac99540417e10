import { deniedPositions } from './denials';
import { isCue, lexicon } from './lexicon';
import { isUnknown, type Word } from './spelling';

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

/** The words that the search knows, where they are used in the sense that it knows. */
export function meaningful(words: Word[]) {
  const { known, sides } = lexicon();
  const denied = deniedPositions(words);
  const kept: Word[] = [];
  let apart = false;
  words.forEach(({ text, spelling, pair }, at) => {
    if (
      known.has(text) &&
      (sides.has(text) ? namesSide(words, at) : !namesActivity(words, at))
    ) {
      kept.push({ text, spelling, pair, apart, denied: denied.has(at) });
      // Dictation has no commas, and "my back my hip" is not the back of the hip.
      apart = spelling === 'back' && textAt(words, at + 1) === 'my';
    } else {
      apart ||= !isCue('withinTerm', text);
    }
  });
  return kept;
}
