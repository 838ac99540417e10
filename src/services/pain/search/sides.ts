import { REGIONS, type BodyArea } from '@/config/regions';
import type { Side } from '@/types/region';

import { isOneSide } from '../places';
import { lexicon, narrowed, type Term } from './lexicon';
import type { Word } from './spelling';

const LIMB_AREAS: BodyArea[] = ['arm', 'hand', 'knee', 'foot'];

const isOnLimb = ({ place }: Term) =>
  place?.regions.every(
    (code) => LIMB_AREAS.includes(REGIONS[code].area) || code.startsWith('thigh')
  );

const sideIn = (word?: Word) => word && lexicon().sides.get(word.text);

/**
 * Which of a pair is meant, and where on it: "the left side of my right knee" is the inner
 * right knee. On the trunk, where it is on the part is also its side.
 */
export function sided(term: Term, sideWords: Word[]): { term: Term; side?: Side } {
  const said = (role: Word['role']) => {
    const sides = sideWords.filter((word) => word.role === role).map(sideIn);
    return sides.find(isOneSide) ?? sides[0];
  };
  const [which, either, where] = [said('which'), said('either'), said('where')];
  if (!isOnLimb(term)) {
    const sides = [which, either, where];
    return { term, side: sides.find(isOneSide) ?? sides.find(Boolean) };
  }
  const edge = where ?? either;
  if (isOneSide(which) && isOneSide(edge)) {
    const part = narrowed(
      term.words.filter((word) => word !== 'side'),
      edge === which ? 'outer' : 'inner'
    );
    return { term: part ?? term, side: which };
  }
  return { term, side: which ?? either };
}
