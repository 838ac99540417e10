import fc from 'fast-check';

import { aPain } from '../../../../test/pain';
import { compareMaps } from '../compare';
import { durationPhrase, durationSince } from '../duration';
import { withPain } from '../entry';
import { phaseAfter } from '../phase';
import { overlaps, PLACES } from '../places';
import { triggerFromWords } from '../words';

const knee = (side, intensity) => aPain({ regionCode: 'knee-front', side, intensity });

const anyPain = fc
  .tuple(fc.constantFrom(...PLACES.slice(0, 12)), fc.integer({ min: 1, max: 10 }))
  .map(([place, intensity]) => aPain({ ...place, intensity }));
const anyMap = fc
  .array(anyPain, { maxLength: 6 })
  .map((pains) => pains.reduce((map, pain) => withPain(map, pain), []));

test('left and right are two pains, and "both" takes the place of the two', () => {
  const two = withPain([knee('left', 7)], knee('right', 3));
  expect(two).toEqual([knee('left', 7), knee('right', 3)]);
  expect(withPain(two, knee('both', 4))).toEqual([knee('both', 4)]);
});

test('no order of marking puts two pains on one site', () => {
  fc.assert(
    fc.property(anyMap, (map) =>
      map.every((a) => map.every((b) => a === b || !overlaps(a, b)))
    )
  );
});

test('a duration grows from its onset', () => {
  const on = (day) => durationPhrase(durationSince('2026-12-29', `${day}T10:00:00Z`));
  expect(
    ['2026-12-29', '2027-01-03', '2027-01-05', '2027-05-01', '2029-01-01'].map(on)
  ).toEqual([
    'since today',
    'for less than a week',
    'for about 1 week',
    'for about 4 months',
    'for about 2 years',
  ]);
});

test('comparing follows each pain, and claims no score that was not given', () => {
  const pain = (id, intensity, scoredAt, side = 'left') =>
    aPain({ id, intensity, scoredAt, side });
  const changes = compareMaps(
    [pain('a', 6, 1), pain('b', 3, 1), pain('c', 3, 1), pain('d', 3, 1), pain('e', 3, 1)],
    [
      pain('a', 2, 2),
      pain('b', 5, 2),
      pain('c', 3, 1),
      pain('d', 3, 1, 'both'),
      pain('f', 3, 2),
    ]
  );
  expect(changes.map((change) => `${change.pain.id} ${change.kind}`)).toEqual([
    'b worse',
    'd spread',
    'f new',
    'c not scored',
    'a better',
    'e gone',
  ]);
});

test('a pain that now hurts all over its joint has spread', () => {
  const before = { ...knee('left', 4), id: 'a' };
  expect(compareMaps([before], [{ ...before, allOver: true }])[0].kind).toBe('spread');
});

test.each([
  [[4, 3], 'prevention'],
  [[4], 'relief'],
  [[7, 0], 'relief'],
  [[2, null], 'prevention'],
  [[0], 'prevention'],
])('an entry with the scores %j leads to %s', (scores, phase) => {
  const user = { phase: 'prevention', preventionSince: '2027-01-01T09:00:00Z' };
  const facts = scores.map((score) => ({
    entryId: 'a',
    at: '2027-01-02T09:00:00Z',
    score,
  }));
  expect(phaseAfter(user, facts).phase).toBe(phase);
});

test('typing one of our own triggers picks it', () => {
  expect([' STAIRS ', 'lifting  or carrying', 'My guitar'].map(triggerFromWords)).toEqual(
    ['stairs', 'lifting', 'My guitar']
  );
});
