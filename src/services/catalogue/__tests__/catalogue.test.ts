import { doseFor } from '@/config/catalogue/doses';
import { MOVEMENTS } from '@/config/catalogue/movements';

import { buildCatalogue } from '../build';
import { contentProblems } from '../checks';
import { acceptUpdate } from '../update';

const catalogue = buildCatalogue();
const [first, second] = catalogue.exercises;
const withFirst = (change) => ({
  ...catalogue,
  exercises: [{ ...first, ...change }, ...catalogue.exercises.slice(1)],
});

test('the content passes its checks, with exercises numbered 1 to 1,530', () => {
  expect(contentProblems(catalogue)).toEqual([]);
  expect(catalogue.exercises.map(({ id }) => id)).toEqual(
    Array.from({ length: 1530 }, (_, index) => index + 1)
  );
  expect(catalogue.descriptors).toHaveLength(960);
});

test('each level of each movement is more work', () => {
  for (const movement of MOVEMENTS) {
    const work = [1, 2, 3, 4, 5]
      .map((level) => doseFor(movement, level))
      .map((d) => d.sets * d.reps * (d.holdSec ?? 1));
    work.slice(1).forEach((amount, below) => expect(amount).toBeGreaterThan(work[below]));
  }
});

test.each([
  [{ id: second.id }, /id 2 repeats/],
  [{ reps: second.reps }, /same steps and dose/],
  [{ reps: undefined }, /no dose/],
  [{ steps: ['Sit.'] }, /exercises\.0\.steps/],
  [{ videoId: 'new', steps: ['Sit.', 'Hold a towel.', 'Pull.'] }, /needs equipment/],
  [{ videoId: 'new', steps: ['Sit.', 'Nod 10 times.', 'Rest.'] }, /dose in its steps/],
  [{ videoId: 'new' }, /no demonstration/],
  [{ movementId: 'another' }, /lacks one of the five levels/],
])('the checks catch %j', (change, message) => {
  expect(contentProblems(withFirst(change)).join('\n')).toMatch(message);
});

describe('an update', () => {
  test('may reword an exercise, and survives the trip through JSON', () => {
    const download = JSON.parse(JSON.stringify(withFirst({ title: 'Reworded' })));
    expect(acceptUpdate(download, catalogue)).toEqual(download);
  });

  test.each([
    ['is not a catalogue', '<html>'],
    ['has no ordered version', { ...catalogue, version: 'latest' }],
    ['drops an exercise', { ...catalogue, exercises: catalogue.exercises.slice(1) }],
    ['gives an id to another movement', withFirst({ movementId: 'another' })],
    ['drops a descriptor', { ...catalogue, descriptors: catalogue.descriptors.slice(1) }],
  ])('is refused when it %s', (_, download) => {
    expect(() => acceptUpdate(download, catalogue)).toThrow();
  });
});
