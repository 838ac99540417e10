import { mean } from '@/utils/collections';

import { noticedIn } from '../noticed';
import { COURSES, simulator } from './diaries';

const share = simulator(20270109);
const DIARIES = 250;
const byCourse = (kind, test?) =>
  Object.keys(COURSES).map((course) => share(DIARIES, { course, ...kind }, test));

describe('on seeded diaries of three pains and five tags', () => {
  it.each([
    ['four weeks', {}],
    ['four weeks whose tags come in runs', { runs: 0.6 }],
    ['eight weeks, scored twice a day', { length: 56, runs: 0.6, twice: true }],
  ])('finds something in under 5%% of those with nothing to find: %s', (_, kind) => {
    expect(mean(byCourse(kind))).toBeLessThan(0.05);
  });

  it.each([
    ['a bad night', { night: 2 }, 'bad-night'],
    ['the morning', { morning: 2 }, undefined],
  ])('finds 2 points from %s in 80%% of them, within four weeks', (_, kind, tag) => {
    const isIt = (found) =>
      found.painId === 'back' && found.tag === tag && found.points > 0;
    expect(mean(byCourse(kind, isIt))).toBeGreaterThanOrEqual(0.8);
  });
});

describe('a plain diary', () => {
  function noticed(tag, isTagged, scoreOf) {
    const days = Array.from({ length: 24 }, (_, nth) => ({
      nth,
      day: `2027-01-${String(nth + 1).padStart(2, '0')}`,
    }));
    return noticedIn(
      days.map(({ day, nth }) => ({
        painId: 'back',
        day,
        score: scoreOf(nth),
        morning: null,
        later: scoreOf(nth),
      })),
      days.filter(({ nth }) => isTagged(nth)).map(({ day }) => ({ day, tags: [tag] }))
    );
  }
  const third = (nth) => nth % 3 === 0;

  it('gives the size of the difference and the days behind it', () => {
    expect(noticed('stress', third, (nth) => (third(nth) ? 6 : 3))).toMatchObject([
      { tag: 'stress', points: expect.closeTo(3), days: 8, otherDays: 16 },
    ]);
  });

  it('notices better days only for a tag of one’s own', () => {
    const better = (nth) => (third(nth) ? 2 : 5);
    expect(noticed('Swimming', third, better)).toMatchObject([
      { points: expect.closeTo(-3) },
    ]);
    expect(noticed('stress', third, better)).toEqual([]);
  });

  it('makes nothing of painkillers, of one bad week, or of a pain that never moves', () => {
    const week = (nth) => nth >= 7 && nth < 14;
    expect(noticed('painkillers', third, (nth) => (third(nth) ? 6 : 3))).toEqual([]);
    expect(noticed('stress', week, (nth) => (week(nth) ? 8 : 3))).toEqual([]);
    expect(noticed('stress', third, () => 0)).toEqual([]);
  });
});
