interface DayTag {
  label: string;
  /** Follows "worse". A tag without it gives no finding: people take painkillers because it hurts. */
  when?: string;
}

/** Ids are stored on people's phones. Any other tag is the person's own words. */
export const DAY_TAGS = new Map<string, DayTag>([
  ['bad-night', { label: 'Slept badly', when: 'after a bad night' }],
  ['sat-a-lot', { label: 'Sat a lot', when: 'when you sat a lot' }],
  ['stress', { label: 'Stress', when: 'on stressful days' }],
  ['painkillers', { label: 'Painkillers' }],
]);
