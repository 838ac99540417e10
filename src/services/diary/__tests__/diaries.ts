// Made-up diaries of three pains and five tags, in which the truth is known.
import { clamp, mean } from '@/utils/collections';

import { noticedIn } from '../noticed';

const TAGS = ['bad-night', 'sat-a-lot', 'stress', 'painkillers', 'Gardening'];
const DAYS = Array.from({ length: 90 }, (_, nth) =>
  new Date(Date.UTC(2026, 0, 1 + nth)).toISOString().slice(0, 10)
);

/** How the level under a pain's daily wobble moves from one day to the next. */
export const COURSES = {
  steady: () => 0,
  improving: (level, { length }) => level - 4 / length,
  wandering: (level, { normal }) => level + 0.5 * normal(),
  flaring: (level, { random }) => level * 0.7 + (random() < 0.06 ? 3 : 0),
};

export function simulator(seed) {
  const random = () => (seed = (seed * 48271) % 2147483647) / 2147483647;
  const normal = () =>
    Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());

  /** A tag holds on one day in three. With `runs`, a day tends to repeat the one before. */
  function tagsFor(length, runs) {
    let tags = TAGS.filter(() => random() < 1 / 3);
    return Array.from({ length }, (_, nth) => {
      tags = TAGS.filter((tag) =>
        random() < runs ? tags.includes(tag) : random() < 1 / 3
      );
      return { day: DAYS[nth], tags };
    });
  }

  function diary({
    course,
    length = 28,
    runs = 0,
    twice = false,
    wobble = 1,
    night = 0,
    morning = 0,
  }) {
    const tagged = tagsFor(length, runs);
    const days = ['back', 'neck', 'knee'].flatMap((painId) => {
      const usual = course === 'improving' ? 6.5 : 3 + 2 * random();
      let level = 0;
      return tagged.map(({ day, tags }) => {
        level = COURSES[course](level, { length, normal, random });
        const scoreAt = (early) => {
          const effect = (tags.includes('bad-night') ? night : 0) + (early ? morning : 0);
          const felt =
            usual + level + wobble * normal() + (painId === 'back' ? effect : 0);
          return clamp(Math.round(felt), 0, 10);
        };
        const early = random() < 0.5;
        const halves = [true, false].map((half) =>
          twice || half === early ? scoreAt(half) : null
        );
        const score = mean(halves.filter((half) => half !== null));
        return { painId, day, score, morning: halves[0], later: halves[1] };
      });
    });
    return noticedIn(days, tagged);
  }

  /** The share of such diaries that show a finding which passes the test. */
  return (count, kind, test = () => true) =>
    mean(Array.from({ length: count }, () => Number(diary(kind).some(test))));
}
