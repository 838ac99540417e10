import { buildCatalogue } from '@/services/catalogue/build';

import { severeRegionsOf, type Needs } from '../needs';
import { fallbackFrom, shortlistFor } from '../shortlist';

export const catalogue = buildCatalogue();

export const pain = (regionCode, intensity = 5, painType = 'dull') => ({
  regionCode,
  side: 'left',
  painType,
  intensity,
});

export const needsOf = (pains, more = {}): Needs => ({
  pains,
  level: 2,
  severeRegions: severeRegionsOf(pains),
  excludedTags: [],
  retiredMovements: [],
  ...more,
});

export const fallbackFor = (needs, refused?) =>
  fallbackFrom(shortlistFor(catalogue, needs, refused));

/** Written apart from the rules under test, straight from the specification. */
export function unsafeIn(exercises, { pains, level, excludedTags, retiredMovements }) {
  return exercises.filter(
    (e, index) =>
      e.level > level ||
      !pains.some((p) => e.regionCodes.includes(p.regionCode)) ||
      pains.some((p) => p.intensity >= 8 && e.contraRegions.includes(p.regionCode)) ||
      e.tags.some((tag) => excludedTags.includes(tag)) ||
      retiredMovements.includes(e.movementId) ||
      exercises.findIndex((other) => other.movementId === e.movementId) !== index
  );
}

export const servesAll = (exercises, pains) =>
  pains.every((p) => exercises.some((e) => e.regionCodes.includes(p.regionCode)));
