interface DayTag {
  label: string;
  /** Follows "worse". A tag without it gives no finding: people take painkillers because it hurts. */
  when?: string;
  /** The ids of the rules whose measures fit, the most general last. */
  measures?: string[];
}

/** Ids are stored on people's phones. Any other tag is the person's own words. */
export const DAY_TAGS = new Map<string, DayTag>([
  [
    'bad-night',
    {
      label: 'Slept badly',
      when: 'after a bad night',
      measures: ['settle-for-the-night', 'improve-sleep'],
    },
  ],
  [
    'sat-a-lot',
    {
      label: 'Sat a lot',
      when: 'when you sat a lot',
      measures: ['workstation-seat', 'workstation-screen', 'get-up-often'],
    },
  ],
  ['stress', { label: 'Stress', when: 'on stressful days', measures: ['stress'] }],
  ['painkillers', { label: 'Painkillers' }],
]);

export const TIME_MEASURES = { morning: ['loosen-stiffness'], later: ['worst-days'] };
