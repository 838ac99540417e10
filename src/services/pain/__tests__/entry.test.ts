import fc from 'fast-check';

import { aPain } from '../../../../test/pain';
import { compareEntries } from '../compare';
import { durationPhrase, painsAsOf } from '../duration';
import { isAmendable, withPain } from '../entry';
import { phaseAfterEntry } from '../phase';
import { overlaps, PLACES } from '../places';
import { triggerFromWords } from '../words';

const knee = (side, intensity) => aPain({ regionCode: 'knee-front', side, intensity });
const entryOf = (...entries) => ({
  id: 'a',
  createdAt: '2027-01-01T09:00:00.000Z',
  entries,
});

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

test('an entry can be corrected for an hour, and not after the clock was set back', () => {
  const at = (time) => isAmendable(entryOf(), new Date(`2027-01-01T${time}Z`));
  expect(['08:59', '09:00', '09:59', '10:00'].map(at)).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

test('a duration grows from its onset', () => {
  const entry = entryOf(aPain({ durationWeeks: 0, durationDays: 3 }));
  const on = (day) => durationPhrase(painsAsOf(entry, new Date(`${day}T10:00Z`))[0]);
  expect(
    ['2026-12-01', '2027-01-03', '2027-01-05', '2027-05-01', '2029-01-01'].map(on)
  ).toEqual([
    'for less than a week',
    'for less than a week',
    'for about 1 week',
    'for about 4 months',
    'for about 2 years',
  ]);
});

test('a duration keeps growing when the entry is repeated every day', () => {
  let entry = entryOf(aPain({ durationWeeks: 2 }));
  for (let day = 0; day < 85; day++) {
    const now = new Date(Date.parse(entry.createdAt) + 23.9 * 3_600_000);
    entry = { ...entry, createdAt: now.toISOString(), entries: painsAsOf(entry, now) };
  }
  expect(entry.entries[0].durationWeeks).toBe(14);
});

test('comparing says what is worse, new, better and gone', () => {
  const changes = compareEntries(
    [knee('both', 6), aPain({ intensity: 3 })],
    [
      knee('left', 2),
      aPain({ intensity: 5 }),
      aPain({ regionCode: 'heel', side: 'both' }),
    ]
  );
  expect(
    changes.map(({ kind, place }) => `${kind} ${place.side} ${place.regionCode}`)
  ).toEqual([
    'worse left lower-back',
    'new both heel',
    'better left knee-front',
    'gone right knee-front',
  ]);
});

test('comparing the other way round gives the opposite', () => {
  const OPPOSITE = {
    worse: 'better',
    better: 'worse',
    new: 'gone',
    gone: 'new',
    same: 'same',
  };
  const said = (changes, name) =>
    changes
      .map(({ kind, place }) => `${name(kind)} ${place.side} ${place.regionCode}`)
      .sort();
  fc.assert(
    fc.property(anyMap, anyMap, (a, b) => {
      expect(said(compareEntries(a, b), (kind) => OPPOSITE[kind])).toEqual(
        said(compareEntries(b, a), String)
      );
    })
  );
});

test('an entry that averages 4 ends prevention, and a correction undoes that', () => {
  const user = { phase: 'prevention', reliefSince: null, reliefEntryId: null };
  expect(phaseAfterEntry(user, entryOf(knee('left', 4), knee('right', 3))).phase).toBe(
    'prevention'
  );
  const relapsed = phaseAfterEntry(user, entryOf(knee('left', 4)));
  expect(relapsed.phase).toBe('relief');
  expect(
    phaseAfterEntry(relapsed, entryOf(knee('left', 4), knee('right', 1))).phase
  ).toBe('prevention');
  expect(phaseAfterEntry(relapsed, { ...entryOf(knee('left', 1)), id: 'b' }).phase).toBe(
    'relief'
  );
});

test('typing one of our own triggers picks it', () => {
  expect([' STAIRS ', 'lifting  or carrying', 'My guitar'].map(triggerFromWords)).toEqual(
    ['stairs', 'lifting', 'My guitar']
  );
});
