import { scorePatterns, scoreTriage } from '../publishedCases';

const scores = { ...scoreTriage(), ...scorePatterns() };

test.each([
  [100, 'emergencies sent for help the same day'],
  [97, 'serious cases blocked'],
  [95, 'ordinary cases left open'],
  [72, 'first from the sheet alone'],
  [92, 'among three from the sheet alone'],
  [85, 'first with the follow-ups'],
])('of the published cases, at least %i%% are %s', (percent, what) => {
  const { of, misses } = scores[what];
  expect(of).toBeGreaterThan(50);
  expect(misses.slice(Math.floor((of * (100 - percent)) / 100))).toEqual([]);
});
