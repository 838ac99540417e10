import { RULES } from '@/config/health/rules';

import { assessCase } from '../../../../scripts/assessCases';
import emergency from './cases/emergency.json';
import more from './cases/more.json';
import ordinary from './cases/ordinary.json';
import presentations from './cases/presentations.json';
import thisWeek from './cases/this-week.json';
import today from './cases/today.json';

// Model-labelled. A `firstLabel` was changed after the rules were run on its case.
const CASES = [
  ...emergency,
  ...today,
  ...thisWeek,
  ...ordinary,
  ...more,
  ...presentations,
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
