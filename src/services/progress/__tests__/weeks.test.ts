import { execFileSync } from 'node:child_process';

import fc from 'fast-check';

import { firstWeekShown, sessionsPerWeek } from '../weeks';

const weeksOf = (dates, today) =>
  sessionsPerWeek(
    dates.map((date) => ({ date, sessions: 1 })),
    today
  ).map(({ label, sessions }) => `${label}: ${sessions}`);

test('a week runs from Monday to Sunday, also over the new year', () => {
  const dates = ['2026-12-20', '2026-12-28', '2027-01-03', '2027-01-04'];
  expect(weeksOf(dates, '2027-01-10')).toEqual([
    'This week: 1',
    'Last week: 2',
    'Week of 21 Dec: 0',
    'Week of 14 Dec: 1',
  ]);
});

test('shows this week even with no session, and never more than six weeks', () => {
  expect(weeksOf(['2026-11-29'], '2027-01-06')).toEqual(['This week: 0']);
  expect(weeksOf(['2026-11-29', '2026-11-30'], '2027-01-06')).toHaveLength(6);
});

test('a session dated next week by travel counts for this one', () => {
  expect(weeksOf(['2027-01-11'], '2027-01-10')).toEqual(['This week: 1']);
});

test('every session of the six weeks is counted once', () => {
  const dateOf = (day) => new Date(Date.UTC(2027, 0, day)).toISOString().slice(0, 10);
  fc.assert(
    fc.property(fc.nat(800), fc.array(fc.nat(60)), (today, ages) => {
      const days = ages.map((age) => ({ date: dateOf(today - age), sessions: 2 }));
      const weeks = sessionsPerWeek(days, dateOf(today));
      const shown = days.filter(({ date }) => date >= firstWeekShown(dateOf(today)));
      expect(weeks.reduce((sum, week) => sum + week.sessions, 0)).toBe(2 * shown.length);
    })
  );
});

// A process keeps its time zone, so Berlin needs one of its own.
test("Berlin's clock changes move no session to another week", () => {
  const script = `
    const { localDate } = require('./src/services/programme/days');
    const { sessionsPerWeek } = require('./src/services/progress/weeks');
    const around = (...times) => {
      const days = times.map((time) => ({ date: localDate(new Date(time)), sessions: 1 }));
      const today = days[2].date;
      return sessionsPerWeek(days, today).map((week) => week.sessions);
    };
    console.log(JSON.stringify([
      around('2027-03-22T00:01+01:00', '2027-03-28T23:59+02:00', '2027-03-29T00:01+02:00'),
      around('2027-10-25T00:01+02:00', '2027-10-31T23:59+01:00', '2027-11-01T00:01+01:00'),
    ]));`;
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '-e', script], {
    env: { ...process.env, TZ: 'Europe/Berlin' },
  });
  expect(JSON.parse(output)).toEqual([
    [1, 2],
    [1, 2],
  ]);
});
