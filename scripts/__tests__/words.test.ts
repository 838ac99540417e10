import { assessCase } from '../assessCases';

test('words give what was heard, and whether it is urgent', () => {
  expect(assessCase({ words: 'stiff right neck for a week' }).heard).toEqual({
    pains: [
      {
        regionCode: 'neck',
        side: 'right',
        painType: 'stiff',
        durationWeeks: 1,
        durationDays: 0,
      },
    ],
    urgent: false,
  });
  expect(assessCase({ words: 'I cannot move my leg' }).heard.urgent).toBe(true);
  expect(assessCase({ words: 'toothache' }).heard).toEqual({ pains: [], urgent: false });
  expect(() => assessCase({ words: 5 })).toThrow(/words is 5/);
});
