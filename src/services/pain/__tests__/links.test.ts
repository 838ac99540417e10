import fc from 'fast-check';

import { REGION_LINKS } from '@/config/catalogue/links';
import { regionLinkSchema } from '@/types/link';
import { placeSchema, REGION_CODES } from '@/types/region';

import { detectLinks, linkPattern } from '../links';
import { PLACES } from '../places';

const at = (text: string) => {
  const [side, regionCode] = text.split(' ');
  return placeSchema.parse({ side, regionCode });
};
const detect = (...places: string[]) => detectLinks(places.map(at), REGION_LINKS);
const titles = (...places: string[]) => detect(...places).map(({ title }) => title);

describe('the table of links', () => {
  it('holds at least 80 valid links, each pair of regions once', () => {
    const pairs = REGION_LINKS.map((link) => regionLinkSchema.parse(link)).map((link) =>
      [link.fromRegion, link.toRegion].sort().join()
    );
    expect(new Set(pairs).size).toBe(pairs.length);
    expect(pairs.length).toBeGreaterThanOrEqual(80);
  });

  it('reaches every region but the belly', () => {
    const linked = REGION_LINKS.flatMap((link) => [link.fromRegion, link.toRegion]);
    expect(REGION_CODES.filter((code) => !linked.includes(code))).toEqual(['abdomen']);
  });

  it('says "may", and names no cause, condition or nerve root', () => {
    for (const { reason } of REGION_LINKS) {
      expect(reason).toMatch(/\bmay\b/);
      expect(reason).not.toMatch(/caused|itis\b|sciatica|syndrome|\broot|\b[CTLS]\d/i);
    }
  });
});

describe('marking two places', () => {
  it('links the left neck with the left shoulder', () => {
    expect(detect('left shoulder', 'left neck')).toEqual([
      {
        fromRegion: 'neck',
        toRegion: 'shoulder',
        from: at('left neck'),
        to: at('left shoulder'),
        title: 'Neck and shoulder, same side',
        reason: expect.stringContaining('neck and shoulder'),
        evidence: 'moderate',
      },
    ]);
  });

  it.each([
    ['left neck', 'right shoulder', []],
    ['left thumb', 'left heel', []],
    ['left neck', 'right neck', []],
    ['centre neck', 'right shoulder', ['Neck and right shoulder']],
    ['left neck', 'both shoulder', ['Left neck and shoulder']],
    ['both calf', 'both heel', ['Calf and heel, both sides']],
    ['centre neck', 'centre upper-back', ['Neck and upper back']],
    ['left shoulder-blade', 'right buttock', ['Left shoulder blade and right buttock']],
  ])('reads %s with %s as %j', (first, second, expected) => {
    expect(titles(first, second)).toEqual(expected);
  });

  it.each(['left upper-arm', 'left shoulder', 'left jaw', 'centre upper-back'])(
    'offers no muscle explanation for the chest with %s',
    (other) => expect(detect('centre chest', other)).toEqual([])
  );

  it('follows a downloaded table, whichever end it names first', () => {
    const link = regionLinkSchema.parse({
      fromRegion: 'heel',
      toRegion: 'jaw',
      reason: 'They may be connected.',
      sides: 'any',
      evidence: 'weak',
    });
    expect(detectLinks([at('left jaw'), at('right heel')], [link])).toMatchObject([
      { from: at('right heel'), to: at('left jaw'), title: 'Left jaw and right heel' },
    ]);
  });
});

describe('marking three places', () => {
  it('reads a chain as one pattern, from head to toe', () => {
    expect(linkPattern(detect('left calf', 'left lower-back', 'left buttock'))).toEqual({
      places: ['left lower-back', 'left buttock', 'left calf'].map(at),
      title: 'Lower back, buttock and calf, same side',
      sentence: expect.stringMatching(/lower back.*buttock.*calf may be one pattern/),
    });
  });

  it('puts the upper back above the elbow', () => {
    const found = detect('both elbow-outer', 'both upper-back', 'both neck');
    expect(linkPattern(found)?.title).toBe(
      'Neck, upper back and outer elbow, both sides'
    );
  });

  it('gives no pattern when one place stands apart', () => {
    expect(
      linkPattern(detect('left neck', 'left shoulder', 'left heel'))
    ).toBeUndefined();
  });

  it('tells left from right when a region is marked twice', () => {
    expect(titles('right buttock', 'left buttock', 'centre lower-back')).toEqual([
      'Lower back and left buttock',
      'Lower back and right buttock',
    ]);
  });
});

describe('any entry', () => {
  // Places from one stretch of the body, so that most entries hold a link.
  const entries = fc
    .nat(PLACES.length - 15)
    .chain((start) =>
      fc.shuffledSubarray(PLACES.slice(start, start + 15), { minLength: 1, maxLength: 3 })
    );

  it('gives the same findings in any order', () => {
    fc.assert(
      fc.property(entries, (pains) => {
        expect(detectLinks([...pains].reverse(), REGION_LINKS)).toEqual(
          detectLinks(pains, REGION_LINKS)
        );
      })
    );
  });

  it('has a pattern exactly when it has two links or more', () => {
    fc.assert(
      fc.property(entries, (pains) => {
        const found = detectLinks(pains, REGION_LINKS);
        expect(linkPattern(found) !== undefined).toBe(found.length >= 2);
      })
    );
  });

  it('crosses the body only where the table says so', () => {
    for (const { fromRegion, toRegion, sides } of REGION_LINKS) {
      expect(detect(`left ${fromRegion}`, `right ${toRegion}`)).toHaveLength(
        sides === 'any' ? 1 : 0
      );
    }
  });
});
