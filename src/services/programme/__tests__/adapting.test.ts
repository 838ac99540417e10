import fc from 'fast-check';

import { exerciseTagSchema } from '@/types/exercise';
import { REGION_CODES } from '@/types/region';

import { levelAfter } from '../intensity';
import { severeRegionsOf } from '../needs';
import { reviewExercises } from '../review';
import { catalogue, fallbackFor, needsOf, pain, servesAll, unsafeIn } from './support';

const movements = (exercises) => exercises.map((e) => e.movementId).sort();

test.each([
  [2, 'easy', 4, 3],
  [2, 'easy', 5, 3],
  [2, 'easy', 6, 2],
  [2, 'easy', 7, 1],
  [2, 'right', 0, 2],
  [2, 'right', 6, 2],
  [2, 'right', 7, 1],
  [2, 'hard', 0, 1],
  [3, 'hard', 10, 2],
  [5, 'easy', 0, 5],
  [1, 'hard', 9, 1],
])(
  'from level %i and pain 5, "%s" at pain %i gives level %i',
  (from, effort, painNow, to) => {
    expect(levelAfter(from, 5, { effort, painNow }).to).toBe(to);
  }
);

describe('reviewing a programme', () => {
  const needs = needsOf([pain('lower-back'), pain('knee-front')]);
  const programme = fallbackFor(needs);
  const review = (more) => reviewExercises(programme, catalogue, { ...needs, ...more });

  test('changes nothing when nothing has changed', () => {
    expect(review({})).toEqual({ exercises: programme, swaps: [] });
  });

  test.each([
    [1, 8],
    [3, 8],
    [5, 6],
  ])(
    'moves each exercise to the same movement at level %i, where %i fit the time',
    (level, count) => {
      const { exercises, swaps } = review({ level });
      expect(exercises).toHaveLength(count);
      expect(movements(programme)).toEqual(expect.arrayContaining(movements(exercises)));
      expect(exercises.every((e) => e.level === level)).toBe(true);
      expect(swaps.filter(({ why }) => why !== 'level')).toEqual([]);
    }
  );

  test('replaces a movement that hurt twice with another', () => {
    const [sore] = programme;
    const { exercises, swaps } = review({ retiredMovements: [sore.movementId] });
    const added = exercises.filter((e) => !programme.includes(e));

    expect(exercises).toHaveLength(8);
    expect(movements(exercises)).not.toContain(sore.movementId);
    expect(swaps).toEqual([{ from: sore.title, to: added[0].title, why: 'hurt' }]);
  });

  test('takes floor work away from someone who can no longer get up, and says so', () => {
    const onFloor = programme.filter((e) => e.tags.includes('floor'));
    const { exercises, swaps } = review({ excludedTags: ['floor'] });

    expect(onFloor.length).toBeGreaterThan(0);
    expect(exercises.some((e) => e.tags.includes('floor'))).toBe(false);
    expect(swaps.map(({ from }) => from)).toEqual(onFloor.map(({ title }) => title));
  });

  test('keeps an exercise that the catalogue no longer has', () => {
    const emptied = { ...catalogue, exercises: [] };
    expect(reviewExercises(programme, emptied, needs).exercises).toEqual(programme);
  });

  test('is safe and settled after any change of needs', () => {
    fc.assert(
      fc.property(
        fc.uniqueArray(fc.constantFrom(...REGION_CODES), { minLength: 1, maxLength: 3 }),
        fc.integer({ min: 1, max: 5 }),
        fc.constantFrom(5, 9),
        fc.subarray([...exerciseTagSchema.options]),
        fc.nat(2),
        (regions, level, intensity, excludedTags, retired) => {
          const before = fallbackFor(needsOf(regions.map((region) => pain(region))));
          const now = needsOf(
            regions.map((region) => pain(region, intensity)),
            { level, excludedTags, retiredMovements: movements(before).slice(0, retired) }
          );
          const { exercises } = reviewExercises(before, catalogue, now);

          expect(unsafeIn(exercises, now)).toEqual([]);
          expect(servesAll(exercises, now.pains)).toBe(true);
          expect(reviewExercises(exercises, catalogue, now)).toEqual({
            exercises,
            swaps: [],
          });
        }
      )
    );
  });

  test('goes by the newest score of each place', () => {
    const then = [pain('neck', 9), pain('hip', 8)];
    expect(severeRegionsOf(then, [pain('neck', 7), pain('wrist', 8)])).toEqual([
      'wrist',
      'hip',
    ]);
  });
});
