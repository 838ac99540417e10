import { TEXTBOOK } from '@/services/patterns/__tests__/textbook';
import { PATTERN_IDS } from '@/types/pattern';

import { assessCase } from '../assessCases';

const shoulder = (changes, answers) => ({
  answers: { age: 55, ...answers },
  pains: [{ ...TEXTBOOK['rotator-cuff'].pains[0], ...changes }],
});

test('every pattern can come first, from only what the app asks', () => {
  const results = PATTERN_IDS.map((id) => assessCase(TEXTBOOK[id]));
  expect(results.map(({ patterns }) => patterns[0][0])).toEqual(PATTERN_IDS);
  expect(results.flatMap(({ notAsked }) => notAsked)).toEqual([]);
  expect(PATTERN_IDS.filter((_, index) => results[index].blocked)).toEqual([]);
});

test('patterns are given while blocked, but not for the chest', () => {
  expect(assessCase(shoulder({}, { fever: true }))).toMatchObject({
    blocked: true,
    patterns: [expect.arrayContaining(['rotator-cuff'])],
  });
  expect(assessCase(shoulder({ regionCode: 'chest' })).patterns).toEqual([[]]);
});

test('follow-ups and a clinician’s word change the pattern and the programme', () => {
  const plain = assessCase(shoulder());
  const followUps = {
    'shoulder-blocked': true,
    'hurts-to-raise': false,
    'under-heel': true,
  };
  const answered = assessCase(shoulder({ followUps }));
  expect(answered.patterns[0][0]).toBe('frozen-shoulder');
  expect(answered.followUps[0].asked).not.toHaveProperty('under-heel');
  expect(answered.programme).not.toEqual(plain.programme);
  expect(assessCase(shoulder({ told: 'neck-nerve' })).patterns[0][0]).toBe('neck-nerve');
});

test.each([
  [{ followUps: { 'sholder-slips': true } }, /sholder-slips/],
  [{ followUps: { 'shoulder-slips': 'yes' } }, /shoulder-slips/],
  [{ told: 'frozen' }, /told.*"frozen"/],
])('%j is refused by name', (changes, message) => {
  expect(() => assessCase(shoulder(changes))).toThrow(message);
});
