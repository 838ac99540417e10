import fc from 'fast-check';

import { triggersFor } from '@/config/triggers';

import { anyPerson } from './people';

const scores = (...painNow) =>
  painNow.map((score, index) => ({
    painNow: score,
    daysAgo: (painNow.length - 1 - index) * 10,
  }));

/** Anyone, with a daily life and a course. Most have few signs, so that they get cards that can wait. */
export const anyLife = fc
  .record({
    person: anyPerson,
    life: fc.record({
      activity: fc.constantFrom('low', 'medium', 'high'),
      'job-posture': fc.constantFrom('sitting', 'standing', 'lifting', 'mixed'),
      sleep: fc.constantFrom('good', 'fair', 'poor'),
      'painkiller-days': fc.constantFrom(0, 20),
      'phq-mood': fc.constantFrom(0, 0, 3),
      'weight-kg': fc.constantFrom(60, 95),
      'height-cm': fc.constant(170),
    }),
    signs: fc.constantFrom([], [], [], ['getting-worse'], ['after-injury'], undefined),
    inDetail: fc.boolean(),
    feedback: fc.constantFrom(
      [],
      [],
      [],
      scores(3, 3, 6, 6),
      scores(7, 6, 4, 3),
      scores(5, 5, 5, 5),
      scores(3, 6)
    ),
  })
  .map(({ person, life, signs, inDetail, feedback }) => ({
    answers: { ...person.answers, ...life },
    pains: person.pains.map((pain, index) => ({
      ...pain,
      ...(signs && { signs: index === 0 ? signs : [] }),
      ...(inDetail && {
        triggers: triggersFor(pain.regionCode),
        qualities: ['throbbing'],
      }),
    })),
    feedback,
  }));
