import { changeWords } from '../words';

const reviewOf = (answerId, then, answers) =>
  changeWords(
    { answerId, baseline: { answer: then }, startedAt: '2027-01-04T12:00:00.000Z' },
    { answers, pains: [], endedPains: [] }
  );

describe('what a habit has changed', () => {
  it('compares the answer then with the answer now', () => {
    expect(reviewOf('smoker', true, { smoker: false })).toMatch(/From “Yes” to “No”\.$/);
    expect(reviewOf('smoker', true, { smoker: true })).toMatch(/Still “Yes”\.$/);
  });

  it.each([
    ['smoker', true],
    ['activity', 'low'],
    ['weight-kg', 95],
  ])('says nothing of %s once that answer is deleted', (answerId, then) => {
    expect(reviewOf(answerId, then, {})).toBeUndefined();
  });
});
