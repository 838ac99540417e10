import fc from 'fast-check';
import initSqlJs from 'sql.js';

import { countSessionsDone } from '@/platform/database/attendance';
import { ACCOUNT_MIGRATIONS } from '@/platform/database/migrations';
import { readTrend } from '@/platform/database/trend';
import { sum } from '@/utils/collections';

import { aPain } from '../../../../test/pain';
import {
  dailyRows,
  daysAgo,
  mapRows,
  painRows,
  sessionRows,
} from '../../../../test/progress';
import { drawPainChart } from '../painChart';
import { summarise } from '../summary';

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

const dayOf = (ago) => daysAgo(ago).format('YYYY-MM-DD');
const trendOf = async (rows, span = { to: dayOf(0) }, most = 36) =>
  readTrend(await databaseWith(rows), span, most);
const inWords = ({ lines }) =>
  lines.map(summarise).map(({ title, headline }) => `${title}. ${headline}`);

test('each place has its own line, so the worst hides no other', async () => {
  const rows = [
    ...mapRows(daysAgo(9), 7, 4, 6),
    ...mapRows(daysAgo(1), 7, 0, 3),
    ...dailyRows([2, 2, 2]),
  ];
  expect(inWords(await trendOf(rows))).toEqual([
    'Left lower back. Steady: about 7',
    'Left hip. Better: 4 to 0',
    'Left neck. Better: 6 to 3',
    'After exercise. Steady: about 2',
  ]);
});

test('of the pains that have gone, only the last three keep a line', async () => {
  const rows = ['wrist', 'thumb', 'calf', 'ankle', 'hip'].flatMap((regionCode, nth) =>
    painRows(new Date(2027, 0, 1 + nth), [aPain({ regionCode })])
  );
  const trend = await trendOf(
    [...rows, ["UPDATE PainFact SET ended = painId != 'wrist'"]],
    { to: '2027-01-09' }
  );
  expect(trend.omitted).toBe(1);
  expect(inWords(trend)).toEqual([
    'Left wrist. 5 of 10',
    'Left hip. Gone since 5 Jan 2027',
    'Left ankle. Gone since 4 Jan 2027',
    'Left calf. Gone since 3 Jan 2027',
  ]);
});

test('a line that spans a time without pain says so', async () => {
  const rows = [1, 5, 20].flatMap((day) => painRows(new Date(2027, 0, day), [aPain()]));
  const went = [
    "UPDATE PainFact SET ended = 1, score = NULL WHERE at LIKE '2027-01-05%'",
  ];
  const detailFrom = async (from) =>
    summarise((await trendOf([...rows, went], { from, to: '2027-01-21' })).lines[0])
      .detail;
  expect(await detailFrom('2027-01-01')).toMatch(/went on 5 Jan 2027, and came back/);
  expect(await detailFrom('2027-01-15')).not.toMatch(/went/);
});

test('a day counts once, under its local date, and only within the span', async () => {
  const rows = [
    [3, 23, 9],
    [4, 0, 2],
    [4, 23, 4],
    [11, 9, 9],
  ].flatMap(([day, hour, score]) => mapRows(new Date(2027, 0, day, hour), score));
  const { lines } = await trendOf(rows, { from: '2027-01-04', to: '2027-01-10' });
  expect(lines).toMatchObject([{ points: [{ first: '2027-01-04', score: 3, days: 1 }] }]);
});

test('however days are spread, each counts once, in few points, inside the picture', async () => {
  const look = {
    width: 248,
    height: 200,
    fontSize: 14,
    markSize: 4,
    ink: {},
    dayOf: String,
  };
  const history = fc.uniqueArray(fc.tuple(fc.nat(4000), fc.nat(10)), {
    selector: ([ago]) => ago,
    minLength: 1,
    size: 'medium',
  });
  await fc.assert(
    fc.asyncProperty(history, fc.integer({ min: 1, max: 40 }), async (scores, most) => {
      const rows = scores.flatMap(([ago, score]) => mapRows(daysAgo(ago), score));
      const {
        span,
        lines: [{ points }],
      } = await trendOf(rows, undefined, most);
      expect(points.length).toBeLessThanOrEqual(most);
      expect(sum(points.map(({ days }) => days))).toBe(scores.length);
      expect(sum(points.map(({ score, days }) => score * days))).toBeCloseTo(
        sum(scores.map(([, score]) => score))
      );
      const { box, shapes } = drawPainChart(points, span, look);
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
  [[5], '5 of 10'],
  [[5, 2], 'Better: 5 to 2'],
  [[6, 6, 4, 4, 2, 2], 'Better: 6 to 2'],
  [[2, 2, 3], 'Worse: 2 to 3'],
  [[3, 3, 3, 3, 3, 2], 'Steady: about 3'],
  [[5, 2, 6, 3, 4], 'Up and down: about 4'],
  [[8, 8, 7, 6, 5, 4, 3, 3, 3, 7], 'Flared: 3 to 7'],
])('puts %j into words', async (scores, words) => {
  expect(inWords(await trendOf(dailyRows(scores)))).toEqual([`After exercise. ${words}`]);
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
