import type { Pain } from '@/types/pain';
import type { Place } from '@/types/region';

import { placeKey, samePlace, sitesOf } from './places';

export interface Change {
  place: Place;
  kind: 'worse' | 'new' | 'same' | 'better' | 'gone';
  before?: number;
  after?: number;
}

const ORDER: Change['kind'][] = ['worse', 'new', 'same', 'better', 'gone'];

function kindOf(before = 0, after = 0): Change['kind'] {
  if (before === after) {
    return 'same';
  }
  if (before === 0 || after === 0) {
    return before === 0 ? 'new' : 'gone';
  }
  return after > before ? 'worse' : 'better';
}

/** Compares side by side, so "both knees" then "left knee" reads as the right one gone. */
export function compareEntries(
  earlier: readonly Pain[],
  later: readonly Pain[]
): Change[] {
  const sites = new Map(
    [...later, ...earlier].flatMap(sitesOf).map((site) => [placeKey(site), site])
  );
  const scoreAt = (pains: readonly Pain[], site: Place) =>
    pains.find((pain) => sitesOf(pain).some((own) => samePlace(own, site)))?.intensity;

  const changes = new Map<string, Change>();
  for (const site of sites.values()) {
    const [before, after] = [scoreAt(earlier, site), scoreAt(later, site)];
    const key = [site.regionCode, site.side === 'centre', before, after].join();
    const place: Place = changes.has(key) ? { ...site, side: 'both' } : site;
    changes.set(key, { place, kind: kindOf(before, after), before, after });
  }
  return [...changes.values()].sort(
    (a, b) => ORDER.indexOf(a.kind) - ORDER.indexOf(b.kind)
  );
}
