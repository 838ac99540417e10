import { QUESTIONS } from '@/config/health/questions';
import { DEEPER_GROUPS } from '@/config/health/steps';

import { withoutMood } from '../mood';

test('every question on mood is left out of a report, with its follow-ups, and no other', () => {
  const asked = DEEPER_GROUPS.find(({ id }) => id === 'mood').steps.map(({ id }) => id);
  const all = Object.keys(QUESTIONS);
  const { answers } = withoutMood({
    answers: Object.fromEntries(all.map((id) => [id, 1])),
    flags: [],
    clearances: [],
    measures: [],
    dismissed: [],
  });
  expect(all.filter((id) => !(id in answers))).toEqual(
    all.filter((id) => asked.includes(id) || asked.includes(QUESTIONS[id].followUp?.of))
  );
});
