import { exerciseTagSchema } from '@/types/exercise';
import { REGION_CODES } from '@/types/region';

import { fallbackFor, needsOf, pain, servesAll, unsafeIn } from './support';

const LEVELS = [1, 2, 3, 4, 5];

const setsOf = (size, from = 0) =>
  size === 0
    ? [[]]
    : REGION_CODES.slice(from).flatMap((region, index) =>
        setsOf(size - 1, from + index + 1).map((rest) => [region, ...rest])
      );

function failures(sets, intensity, more = {}) {
  return sets.flatMap((regions) => {
    const pains = regions.map((region) => pain(region, intensity));
    return LEVELS.filter((level) => {
      const needs = needsOf(pains, { level, ...more });
      const list = fallbackFor(needs);
      return list.length !== 8 || unsafeIn(list, needs).length || !servesAll(list, pains);
    }).map((level) => `${regions} at level ${level}`);
  });
}

describe.each([5, 9])('at pain %i, the fallback has 8 safe movements', (intensity) => {
  test('for every set of one to three regions, at every level', () => {
    const sets = [1, 2, 3].flatMap((size) => setsOf(size));
    expect(sets).toHaveLength(39 + 741 + 9139);
    expect(failures(sets, intensity)).toEqual([]);
  });

  test.each(exerciseTagSchema.options)('for every region, without %s', (tag) => {
    expect(failures(setsOf(1), intensity, { excludedTags: [tag] })).toEqual([]);
  });
});
