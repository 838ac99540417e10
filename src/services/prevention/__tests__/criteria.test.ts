import fc from 'fast-check';

import { readinessOf } from '../criteria';

const timeOf = (day) => new Date(Date.UTC(2027, 0, 1 + day)).toISOString();
const after = (sessionsDone, scores, since = null) =>
  readinessOf({
    sessionsDone,
    since,
    feedback: scores.map((painNow, day) => ({ painNow, createdAt: timeOf(day) })),
  });
const TWOS = [2, 2, 2, 2, 2, 2, 2];

test.each([
  ['ten sessions and an average of exactly 2', 10, TWOS, true],
  ['nine sessions', 9, TWOS, false],
  ['an average just over 2', 10, [3, 2, 2, 2, 2, 2, 2], false],
  ['one high score that the others make up for', 10, [8, 1, 1, 1, 1, 1, 1], true],
  ['only six scores', 10, [0, 0, 0, 0, 0, 0], false],
  ['a high score eighth from last', 10, [10, ...TWOS], true],
  ['a high score seventh from last', 10, [0, 0, 0, 10, 1, 1, 1, 1, 1, 0], false],
  ['many sessions and no score', 400, [], false],
])('%s', (_, sessions, scores, ready) => {
  expect(after(sessions, scores).ready).toBe(ready);
});

test('says what is still needed', () => {
  expect(after(4, [5, 4, 3])).toMatchObject({
    sessionsToGo: 6,
    scoresToGo: 4,
    average: 4,
  });
  expect(after(0, [])).toMatchObject({ scoresToGo: 7, average: undefined });
  expect(after(12, TWOS)).toMatchObject({ sessionsToGo: 0, scoresToGo: 0 });
});

test('a score from the very moment of a relapse does not count', () => {
  expect(after(10, TWOS, timeOf(0))).toMatchObject({ ready: false, scoresToGo: 1 });
  expect(after(10, TWOS, timeOf(-1)).ready).toBe(true);
});

const scoresUpTo = (max, minLength = 0) =>
  fc.array(fc.nat(max), { minLength, maxLength: 12 });

test('one more session, or a lower score, never takes the card away', () => {
  fc.assert(
    fc.property(fc.nat(14), scoresUpTo(4, 6), fc.nat(11), (sessions, scores, eased) => {
      fc.pre(after(sessions, scores).ready);
      const lower = scores.map((score, day) => (day === eased ? 0 : score));
      expect(after(sessions + 1, lower).ready).toBe(true);
    })
  );
});

test('nothing before a relapse, or before the last seven scores, matters', () => {
  fc.assert(
    fc.property(fc.nat(14), scoresUpTo(10), scoresUpTo(4), (sessions, old, recent) => {
      const all = [...old, ...recent];
      expect(after(sessions, all, timeOf(old.length - 1))).toEqual(
        after(sessions, recent)
      );
      expect(after(sessions, all)).toEqual(after(sessions, all.slice(-7)));
    })
  );
});
