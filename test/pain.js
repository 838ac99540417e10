/** A whole pain, with whatever a test cares about changed. */
export const aPain = (changes = {}) => ({
  regionCode: 'lower-back',
  side: 'left',
  painType: 'dull',
  depth: 'deep',
  intensity: 5,
  durationWeeks: 3,
  triggers: [],
  ...changes,
});
