import fc from 'fast-check';

import { painSchema } from '@/types/pain';

import { sidesOf } from '../places';
import { searchPlaces } from '../search';

const best = (query: string) => searchPlaces(query).matches[0];

/** What was read besides the place. */
const details = (query: string) => ({
  ...best(query),
  regionCode: undefined,
  side: undefined,
});

const routes = (query: string) =>
  searchPlaces(query).matches.map(({ travelsTo = [], ...source }) =>
    [source, ...travelsTo]
      .map(({ regionCode, side }) => `${regionCode} ${side ?? '?'}`)
      .join(' > ')
  );

describe('a sentence', () => {
  it('becomes one pain with all that it states', () => {
    expect(
      searchPlaces(
        'Low back pain running down my left leg to the foot for three weeks, worse sitting, about a 6'
      )
    ).toEqual({
      matches: [
        {
          regionCode: 'lower-back',
          painType: 'radiating',
          intensity: 6,
          durationWeeks: 3,
          durationDays: 0,
          triggers: ['sitting'],
          travelsTo: ['thigh-back', 'calf', 'foot'].map((regionCode) => ({
            regionCode,
            side: 'left',
          })),
        },
      ],
    });
  });

  it.each([
    ['for 10 days', 10],
    ['for a couple of weeks', 14],
    ['for about 2-3 weeks', 21],
    ['for the last month', 31],
    ['over the past few days', 3],
    ['for 1.5 years', 548],
    ['started a fortnight ago', 14],
    [', 6 weeks', 42],
    ['is bad 2 months', 61],
    ['since yesterday', 1],
    ['since this morning', 0],
  ])('reads how long from "%s"', (words, days) => {
    expect(details(`hip pain ${words}`)).toEqual({
      durationWeeks: Math.floor(days / 7),
      durationDays: days % 7,
    });
  });

  it.each([
    ['hip 7/10', { intensity: 7 }],
    ['hip, eight out of ten', { intensity: 8 }],
    ['hip pain, right now its about 8', { intensity: 8 }],
    ['hip hurts putting socks on', { triggers: ['socks'] }],
    ['lower back is worse leaning back', { triggers: ['arching'] }],
    ['hip pain level 4', { intensity: 4 }],
    ['deep throbbing in my hip', { depth: 'deep', qualities: ['throbbing'] }],
    ['sharp, burning hip', { painType: 'sharp', qualities: ['burning'] }],
    ['hip pain that comes and goes', { course: 'comes-and-goes' }],
    ['woke up with a sore neck', { began: 'on-waking' }],
    ['knee hurts going down the stairs', { triggers: ['stairs'] }],
    [
      'heel hurts with my first steps in the morning',
      { triggers: ['first-steps'], timesOfDay: ['morning'] },
    ],
    [
      'hip is worse sitting, standing and at night',
      { triggers: ['sitting', 'standing'], timesOfDay: ['night'] },
    ],
    [
      'hip worse sitting better walking',
      { triggers: ['sitting'], easedBy: ['movement'] },
    ],
    [
      'sore hip. Rest and heat help, driving makes it worse',
      { triggers: ['driving'], easedBy: ['rest', 'heat'] },
    ],
    ['sore hip, walking is fine but running hurts', { triggers: ['running'] }],
  ])('reads "%s"', (query, stated) => {
    expect(details(query)).toEqual(stated);
  });

  it.each([
    'I am 64 years old and my hip hurts',
    '16 weeks pregnant with hip pain',
    'hip hurts twice a week',
    'had a hip replacement 2 years ago and now it hurts',
    'sore hip, my baby is 6 months',
    'had a knee replacement 2 years ago, now my hip hurts',
    'hip pain for years',
    'hip pain for 900 years',
    'hip pain for 2 years, bad for 3 days',
    'hip hurts after about a 6 mile hike',
    'hip was 8/10, now 3/10',
    'hip 6.5/10',
    'hurt my hip lifting a box',
    'hip pain, not at night',
    "hip doesn't hurt when I walk",
    "sore hip, ibuprofen doesn't help",
    'sore hip, not throbbing',
    'my hip hurt last night',
    'sore hip, can I run?',
  ])('fills in nothing that "%s" does not state', (query) => {
    expect(best(query)).toEqual({ regionCode: 'hip' });
  });

  it.each([
    [
      'neck pain that shoots into my right arm and fingers',
      'neck ? > upper-arm right > forearm right > hand right',
    ],
    ['from my left hip to my knee', 'hip left > knee-front left'],
    [
      'buttock pain down the right leg to the knee',
      'buttock right > thigh-back right > knee-back right',
    ],
    [
      'lower back, spreading to both buttocks',
      'lower-back ? > buttock left > buttock right',
    ],
    ['lower back pain that does not go down my leg', 'lower-back ?'],
    ["lower back pain, doesn't spread to my legs", 'lower-back ?'],
  ])('follows "%s"', (query, route) => {
    expect(routes(query)).toEqual([route]);
  });

  it.each(['all over my left knee', 'my whole left knee', 'left knee hurts all over'])(
    'makes one pain of "%s"',
    (query) => {
      expect(searchPlaces(query)).toEqual({
        matches: [{ regionCode: 'knee-front', side: 'left', allOver: true }],
      });
    }
  );

  it('offers each limb when the words do not say which', () => {
    expect(routes('lower back pain going into my buttock')).toEqual([
      'lower-back ? > buttock left',
      'lower-back ? > buttock right',
    ]);
  });

  it('keeps two pains apart, each with its own details', () => {
    expect(
      searchPlaces('left hip 6/10 on stairs, and my neck is stiff in the morning').matches
    ).toEqual([
      { regionCode: 'hip', side: 'left', intensity: 6, triggers: ['stairs'] },
      { regionCode: 'neck', painType: 'stiff', timesOfDay: ['morning'] },
    ]);
    expect(routes('lower back into my left buttock and my neck hurts')).toEqual([
      'lower-back ? > buttock left',
      'neck ?',
    ]);
  });

  it('states only what a pain can hold, however its phrases are jumbled', () => {
    const phrase = fc.oneof(
      fc.nat(2000).map(String),
      fc.constantFrom(
        ...'my back,left,both,leg,tailbone,crown,knees,arm,down,spreads to,from,to,and,not,for,years,weeks ago,/10,about a,sitting,helps,sharp,.'.split(
          ','
        )
      )
    );
    fc.assert(
      fc.property(fc.array(phrase, { maxLength: 14, size: 'max' }), (phrases) => {
        for (const match of searchPlaces(phrases.join(' ')).matches) {
          expect(painSchema.partial().parse(match)).toEqual(match);
          for (const { regionCode, side } of match.travelsTo ?? []) {
            expect(sidesOf(regionCode)).toContain(side);
            expect(regionCode).not.toBe(match.regionCode);
          }
        }
      }),
      { numRuns: 500 }
    );
  });
});
