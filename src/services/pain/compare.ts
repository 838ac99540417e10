import type { TrackedPain } from '@/types/painFact';
import { unique } from '@/utils/collections';

import { countSites, samePlace } from './places';

export interface Change {
  /** As it was last described. */
  pain: TrackedPain;
  kind: 'worse' | 'spread' | 'new' | 'moved' | 'same' | 'not scored' | 'better' | 'gone';
  before?: TrackedPain;
  after?: TrackedPain;
}

// prettier-ignore
const ORDER: Change['kind'][] = ['worse', 'spread', 'new', 'moved', 'same', 'not scored', 'better', 'gone'];

function kindOf(before?: TrackedPain, after?: TrackedPain): Change['kind'] {
  if (!before || !after) {
    return before ? 'gone' : 'new';
  }
  if (after.intensity > before.intensity) {
    return 'worse';
  }
  if (countSites(after) > countSites(before)) {
    return 'spread';
  }
  if (after.intensity < before.intensity) {
    return after.intensity === 0 ? 'gone' : 'better';
  }
  if (!samePlace(before, after)) {
    return 'moved';
  }
  return before.scoredAt === after.scoredAt ? 'not scored' : 'same';
}

/** Follows each pain from one map to a later one, wherever it has moved. */
export const compareMaps = (
  earlier: readonly TrackedPain[],
  later: readonly TrackedPain[]
): Change[] =>
  unique([...later, ...earlier].map(({ id }) => id))
    .flatMap((id) => {
      const [before, after] = [earlier, later].map((map) =>
        map.find((one) => one.id === id)
      );
      const pain = after ?? before;
      return pain ? { pain, kind: kindOf(before, after), before, after } : [];
    })
    .sort((a, b) => ORDER.indexOf(a.kind) - ORDER.indexOf(b.kind));
