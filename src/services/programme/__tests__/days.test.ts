import { localDay, regenerationsLeft, streakDayFor, streakOn } from '../days';

const on = (date, hoursEast = 0) => ({ date, utcOffset: hoursEast * 60 });
const done = (...days) => days.reduce((all, day) => [...all, streakDayFor(all, day)], []);

test('a streak grows by the day, not by the session', () => {
  const days = done(on('2026-12-31'), on('2027-01-01'), on('2027-01-01'));
  expect(streakOn(days, on('2027-01-01'))).toBe(2);
});

test('today counts against a streak only once it is over', () => {
  const days = done(on('2027-01-05'), on('2027-01-06'));
  expect(streakOn(days, on('2027-01-07'))).toBe(2);
  expect(streakOn(days, on('2027-01-08'))).toBe(0);
  expect(streakDayFor(days, on('2027-01-08')).streak).toBe(1);
});

test('two minutes across local midnight are two days', () => {
  const days = done(
    localDay(new Date(2027, 0, 6, 23, 59)),
    localDay(new Date(2027, 0, 7, 0, 1))
  );
  expect(streakOn(days, localDay(new Date(2027, 0, 7, 9)))).toBe(2);
});

test.each([
  ['the spring clock change in Berlin', on('2027-03-28', 1), on('2027-03-29', 2)],
  ['the autumn clock change in Berlin', on('2027-10-31', 2), on('2027-11-01', 1)],
  [
    'the date lost from Los Angeles to Sydney',
    on('2027-01-04', -8),
    on('2027-01-06', 11),
  ],
])('a streak survives %s', (_, first, second) => {
  expect(streakOn(done(first, second), second)).toBe(2);
});

test('flying back into yesterday neither breaks a streak nor pads it', () => {
  const days = done(on('2027-01-05', 13), on('2027-01-06', 13), on('2027-01-05', -10));
  expect(streakOn(days, on('2027-01-05', -10))).toBe(2);
  expect(streakDayFor(days, on('2027-01-07', -10)).streak).toBe(3);
});

test('regenerations come back the next day, and not by setting the clock back', () => {
  const used = { date: '2027-01-06', count: 3 };
  expect(regenerationsLeft(null, '2027-01-06')).toBe(3);
  expect(regenerationsLeft(used, '2027-01-06')).toBe(0);
  expect(regenerationsLeft(used, '2027-01-05')).toBe(0);
  expect(regenerationsLeft(used, '2027-01-07')).toBe(3);
  expect(regenerationsLeft(used, '2026-01-06')).toBe(3);
});
