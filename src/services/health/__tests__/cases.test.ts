import { RULES } from '@/config/health/rules';

import { assessCase } from '../../../../scripts/assessCases';
import { deeperGroupsFor } from '../questionnaire';
import borderline from './cases/borderline.json';
import disguised from './cases/disguised.json';
import emergency from './cases/emergency.json';
import more from './cases/more.json';
import ordinary from './cases/ordinary.json';
import presentations from './cases/presentations.json';
import settled from './cases/settled.json';
import thisWeek from './cases/this-week.json';
import today from './cases/today.json';
import { pain } from './people';

// Model-labelled. A `firstLabel` was changed after the rules were run on its case.
const CASES = [
  ...emergency,
  ...today,
  ...thisWeek,
  ...ordinary,
  ...more,
  ...presentations,
  ...disguised,
  ...settled,
  ...borderline,
];

test.each(CASES)('$name is $expected', (given) => {
  expect(assessCase(given)).toMatchObject({
    urgency: given.expected,
    blocked: !['routine', 'self-care'].includes(given.expected),
    notAsked: [],
  });
});

test('every rule for a visit fires in some case', () => {
  const fired = CASES.flatMap((given) => assessCase(given).measures).flatMap(
    (m) => m.rules
  );
  const visits = RULES.filter(({ visit }) => visit).map(({ id }) => id);
  expect(visits.filter((id) => !fired.includes(id))).toEqual([]);
});

test('a runner whose groin hurts at each step is told to keep weight off it', () => {
  const runner = disguised.find(({ name }) => name.startsWith('A marathon runner'));
  expect(assessCase(runner).measures[0].steps.join(' ')).toMatch(/Keep weight off/);
});

test('two years of morning back pain that eases with movement leads to a doctor at 25', () => {
  const answers = { age: 25 };
  const pains = [
    pain({ durationWeeks: 104, timesOfDay: ['morning'], easedBy: ['movement'] }),
  ];
  const rules = assessCase({ answers, pains }).measures.flatMap(
    (measure) => measure.rules
  );
  expect(rules).toContain('blood-tests-for-back');
  expect(rules).not.toContain('no-scan-needed-for-spine');
  expect(deeperGroupsFor(answers, pains).map(({ id }) => id)).toContain('back-pattern');
});
