import { DAY_TAGS, TIME_MEASURES } from '@/config/dayTags';
import { RULES } from '@/config/health/rules';
import { addDays } from '@/utils/dates';

import { directionOf } from '../direction';
import { followUp } from '../followUp';
import { moveFact } from '../move';
import { noticedFor } from '../noticedWords';
import { reachChange, reachChoices } from '../reach';
import { safetyQuestion } from '../safetyQuestion';
import { blankDay, withTypedTag } from '../tags';

const TODAY = '2027-01-20';
const left = (...codes) => codes.map((regionCode) => ({ regionCode, side: 'left' }));
const [BACK] = left('lower-back');

/** A score for each day up to today, with null for a day that was missed. */
function scoredDaily(daily) {
  const scores = daily
    .map((painNow, nth) => ({ painNow, daysAgo: daily.length - 1 - nth }))
    .filter(({ painNow }) => painNow !== null)
    .map((one) => ({ ...one, at: `${addDays(TODAY, -one.daysAgo)}T09:00:00.000+00:00` }));
  return {
    ...BACK,
    scores,
    intensity: scores.at(-1).painNow,
    scoredAt: scores.at(-1).at,
  };
}

it.each([
  [[5], undefined],
  [[5, 4], 'Down 1 since yesterday'],
  [[6, 6, 5, 5, 4, 4, 3, 3], 'Down 3 in 7 days'],
  [[4, 5, 4, 3, 4, 5, 4], 'Steady for 7 days'],
  [[4, 6, 4, 3, 5, 3, 5], 'Steady for 7 days'],
  [[4, 4, 4, 8, 7, 5, 4], 'Up and down for 7 days'],
  [[7, 7, 6, 5, 4, 3, 3, 6], 'Up 3 since yesterday'],
  [[6, ...Array(41).fill(null), 5], 'Down 1 in 6 weeks'],
])('gives the direction of %j', (daily, words) => {
  const heading = directionOf(scoredDaily(daily));
  expect(heading && `${heading.change} ${heading.over}`).toBe(words);
});

it.each([
  [[8], /^today/],
  [[8, null], /^ask.*yesterday/],
  [[8, 5], /^eased.*from 8 to 5/],
  [[8, 7], /^lasting.*If it keeps getting worse/],
  [[8, 7, null], /^ask.*2 days ago/],
  [[8, 8, 8, 7, 8, 8, 7, 8], /^lasting.*a week or more/],
  [[8, 5, null], /^undefined/],
  [[8, ...Array(15).fill(null)], /^undefined/],
])('follows up a bad day that went on as %j', (daily, words) => {
  const bad = { ...blankDay(addDays(TODAY, 1 - daily.length)), bad: true };
  const next = followUp([bad], [scoredDaily(daily)], TODAY);
  expect(`${next?.kind} ${next?.words}`).toMatch(words);
});

it('offers each stop along the leg, on the side and the route that the pain took', () => {
  const choices = reachChoices(BACK, left('thigh-front', 'shin'));
  expect(choices.map(({ name }) => name)).toEqual([
    'buttock',
    'thigh',
    'knee',
    'shin',
    'foot',
  ]);
  expect(choices[1].travelsTo).toEqual(left('thigh-front'));
  expect(choices[4].travelsTo).toEqual(left('thigh-front', 'shin', 'foot'));
});

it.each([
  [[['calf', 'foot'], ['calf']], 'It reached your foot. Now it stops at your calf.'],
  [[['calf'], []], 'It reached your calf. Now it does not travel.'],
  [[['buttock'], ['foot', 'buttock']], 'It now travels further, to your foot.'],
  [[['calf']], 'It travels to your calf.'],
  [[[]], undefined],
])('says what became of the travel %j', (routes, words) => {
  expect(
    reachChange(routes.map((codes) => ({ ...BACK, travelsTo: left(...codes) })))
  ).toBe(words);
});

it('asks about the gravest signs for the places that hurt', () => {
  expect(safetyQuestion([BACK])).toBe(
    'Any new weakness, numbness, trouble peeing, fever or anything else new?'
  );
  expect(safetyQuestion(left('calf'))).toMatch(/breathlessness, hot swelling/);
  expect(safetyQuestion(left('forehead'))).toMatch(/speech, sight loss/);
  expect(safetyQuestion(left('shoulder'))).toMatch(/chest pressure/);
});

it('counts a typed tag with the one that it repeats', () => {
  const offered = ['stress', 'Gardening'];
  expect(withTypedTag([], ' STRESS ', offered)).toEqual(['stress']);
  expect(withTypedTag(['Gardening'], 'gardening', offered)).toEqual(['Gardening']);
  expect(withTypedTag([], ' ', offered)).toEqual([]);
});

it('words a finding, and offers loosening up for a back but not for a headache', () => {
  const scored = [9, 8, 7, 6, 5, 4].map((ago) => ({
    painId: 'one',
    day: addDays(TODAY, -ago),
    score: 4,
    morning: 5,
    later: 3,
  }));
  const noticedAt = (place) => noticedFor([{ id: 'one', ...place }], scored, []);
  expect(noticedAt(BACK)).toMatchObject([
    {
      words:
        'About 2 points worse in the morning (6 days) than later in the day (6 days).',
      measures: ['loosen-stiffness'],
    },
  ]);
  expect(noticedAt(...left('forehead'))).toMatchObject([{ measures: [] }]);
});

it('leads only to measures that exist', () => {
  const named = [
    ...Object.values(TIME_MEASURES),
    ...[...DAY_TAGS.values()].map(({ measures = [] }) => measures),
  ];
  expect(RULES.map(({ id }) => id)).toEqual(expect.arrayContaining(named.flat()));
});

it('keeps a pain described from its first fact when facts change places', () => {
  const at = (day) => `2027-01-0${day}T09:00:00.000+00:00`;
  const first = { id: 'a', at: at(2), description: BACK };
  const second = { id: 'b', at: at(3), description: null };
  expect(moveFact([first, second], second, at(1))).toEqual([
    { id: 'b', at: at(1), description: BACK },
  ]);
  expect(moveFact([first, second], first, at(4))).toEqual([
    { ...second, description: BACK },
    { ...first, at: at(4) },
  ]);
});
