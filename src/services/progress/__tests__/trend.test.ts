import fc from 'fast-check';
import initSqlJs from 'sql.js';

import { countSessionsDone } from '@/platform/database/attendance';
import { ACCOUNT_MIGRATIONS } from '@/platform/database/migrations';
import { readTrend } from '@/platform/database/trend';
import { addDays } from '@/utils/dates';

import { dailyRows, daysAgo, mapRows, sessionRows } from '../../../../test/progress';
import { drawPainChart } from '../painChart';
import { inWords, summarise } from '../summary';
import { countScores, ofKind, spanOf } from '../trend';

const engine = initSqlJs();

async function databaseWith(statements) {
  const file = new (await engine).Database();
  file.run(ACCOUNT_MIGRATIONS.flat().join(';'));
  statements.forEach((statement) => file.run(...statement));
  return {
    async read(sql, params) {
      const [{ columns, values } = { values: [] }] = file.exec(sql, params);
      return values.map((row) =>
        Object.fromEntries(columns.map((name, i) => [name, row[i]]))
      );
    },
  };
}

const trendOf = async (rows, from = '', most) =>
  readTrend(await databaseWith(rows), from, '2099', most);

test('a map scores as its worst pain, wherever that is listed', async () => {
  const rows = [
    ...mapRows(daysAgo(3), 4),
    ...mapRows(daysAgo(2), 7, 2),
    ...mapRows(daysAgo(1), 1, 2, 9),
  ];
  expect((await trendOf(rows)).map(({ score }) => score)).toEqual([4, 7, 9]);
});

test('seven days begin at local midnight six days ago', async () => {
  const rows = [
    ...sessionRows('before', new Date(2027, 0, 3, 23, 59, 59), 9),
    ...sessionRows('first', new Date(2027, 0, 4), 3),
  ];
  const from = (today) => addDays(today, -6);
  expect(await trendOf(rows, from('2027-01-10'))).toMatchObject([{ score: 3, count: 1 }]);
  expect(await trendOf(rows, from('2027-01-11'))).toEqual([]);
});

test('however scores are spread, each counts once, in few points, inside the picture', async () => {
  const look = {
    width: 248,
    height: 200,
    fontSize: 14,
    markSize: 4,
    ink: {},
    dayOf: String,
  };
  const history = fc.uniqueArray(fc.tuple(fc.nat(4000), fc.nat(10)), {
    selector: ([day]) => day,
    minLength: 1,
    size: 'medium',
  });
  await fc.assert(
    fc.asyncProperty(history, fc.integer({ min: 1, max: 40 }), async (scores, most) => {
      const rows = scores.flatMap(([day, score], id) =>
        sessionRows(String(id), 1.5e12 + day * 86_400_000, score)
      );
      const points = await trendOf(rows, '', most);
      expect(points.length).toBeLessThanOrEqual(most);
      expect(countScores(points, 'session')).toBe(scores.length);
      expect(
        points.reduce((sum, { score, count }) => sum + score * count, 0)
      ).toBeCloseTo(scores.reduce((sum, [, score]) => sum + score, 0));
      const { box, shapes } = drawPainChart(points, spanOf(points), look);
      const inside = shapes.filter(
        ({ cx, cy, r }) =>
          cx >= 0 &&
          cx + r <= box[0] + box[2] &&
          cy - r >= box[1] &&
          cy + r <= box[1] + box[3]
      );
      expect(inside).toHaveLength(points.length);
    }),
    { numRuns: 30 }
  );
});

test.each([
  [[5], undefined, 'was 5 out of 10.'],
  [[5, 2], undefined, 'was 3.5 out of 10, on average over 2 scores.'],
  [[6, 6, 4, 4, 2, 1], 'Better', 'went down, from about 6 to 1.5 out of 10.'],
  [[2, 2, 3], 'Worse', 'went up, from about 2 to 3 out of 10.'],
  [
    [3, 3, 3, 3, 3, 2],
    'Steady',
    'began and ended much the same, and averaged 2.8 out of 10.',
  ],
])('puts %j into words', async (scores, direction, words) => {
  const [summary] = summarise(await trendOf(dailyRows(scores)));
  expect(summary.course?.direction).toBe(direction);
  expect(inWords(summary)).toBe(`Your pain after exercise ${words}`);
});

test('a bad map is told apart, and does not bend the trend of the sessions', async () => {
  const points = await trendOf([...dailyRows([2, 2, 2]), ...mapRows(daysAgo(0), 8)]);
  expect(ofKind(points, 'map')).toHaveLength(1);
  expect(summarise(points).map(inWords)).toEqual([
    'Your pain after exercise began and ended much the same, and averaged 2 out of 10.',
    'The worst pain on your body map was 8 out of 10.',
  ]);
});

test('only sessions that were done count, and after a relapse only later ones', async () => {
  const at = (day, hour) => new Date(2027, 0, day, hour);
  const db = await databaseWith([
    ...sessionRows('day before', at(4, 12), 1),
    ...sessionRows('that morning', at(5, 9), 1),
    ...sessionRows('that day, unrated', at(5, 10)),
    ...sessionRows('that evening', at(5, 18), 1),
    ...sessionRows('next day, unrated', at(6, 9)),
    ...sessionRows('skipped', at(7, 9), 1, 'skipped'),
    ...sessionRows('open', at(8, 9), undefined, 'in_progress'),
  ]);
  const relapse = at(5, 12).toISOString();
  expect(await countSessionsDone(db, null, '2099', 10)).toBe(5);
  expect(await countSessionsDone(db, null, '2099', 3)).toBe(3);
  expect(await countSessionsDone(db, relapse, '2099', 10)).toBe(2);
});
