import fc from 'fast-check';

import figure from '@/config/body-figure.json';
import { COLOURS, PAIN_COLOURS } from '@/constants/colours';
import { drawingToSvg } from '@/utils/markup';

import { aPain } from '../../../../test/pain';
import { overlaps, placeKey, PLACES } from '../../pain/places';
import { areasOf, areasOn, VIEWS } from '../areas';
import { badgeAt, badgeShapes } from '../badges';
import { panned, toFigure, visibleBox, WHOLE_BODY, zoomed } from '../camera';
import { drawCropped, drawPainMap } from '../drawings';
import { distanceToPolygon } from '../geometry';
import { areaAt } from '../hitTest';
import { painShapes } from '../shapes';

const FRAME = { width: 350, height: 560 };
// A finger's reach at the closest zoom, where it is shortest.
const REACH = 17;

test('a grid of taps finds no dead point, and all 84 sites on their own side', () => {
  const reached = new Set();
  for (const view of VIEWS) {
    const outline = figure.views[view].outline
      .slice(1, -1)
      .split('L')
      .map((corner) => corner.split(' ').map(Number));
    const faults = [];
    for (let x = -223; x < 225; x += 5) {
      for (let y = 0; y < 890; y += 5) {
        if (distanceToPolygon([x, y], outline) === 0) {
          const site = areaAt(view, [x, y], REACH)?.site;
          const side = x > 0 === (view === 'front') ? 'left' : 'right';
          site && [side, 'centre'].includes(site.side)
            ? reached.add(placeKey(site))
            : faults.push([x, y]);
        }
      }
    }
    expect(faults).toEqual([]);
  }
  expect(reached).toEqual(
    new Set(PLACES.filter(({ side }) => side !== 'both').map(placeKey))
  );
  expect(reached.size).toBe(84);
});

test('a tap gives the nearest area, as a search through all of them would', () => {
  const anyPoint = fc.tuple(
    fc.integer({ min: -260, max: 260 }),
    fc.integer({ min: -40, max: 930 })
  );
  fc.assert(
    fc.property(fc.constantFrom(...VIEWS), anyPoint, (view, point) => {
      const nearest = Math.min(
        ...areasOn(view).map((area) => distanceToPolygon(point, area.points))
      );
      const found = areaAt(view, point, 70);
      expect(found && distanceToPolygon(point, found.points)).toBe(
        nearest < 70 ? nearest : undefined
      );
    }),
    { numRuns: 300 }
  );
});

test("the shoulder on the screen's left is the right one, and changes sides when turned", () => {
  const { site } = areaAt('front', [-91, 212], REACH);
  expect(site).toEqual({ regionCode: 'shoulder', side: 'right' });
  expect(areasOf('back', site)[0].anchor[0]).toBeGreaterThan(0);
});

test('zooming keeps the pinched point under the fingers, and zooming out comes home', () => {
  const focus = [200, 400];
  const close = zoomed(WHOLE_BODY, 3, focus, FRAME);
  const under = (camera) =>
    toFigure(focus, visibleBox(camera, FRAME), FRAME).map(Math.round);
  expect(under(close)).toEqual(under(WHOLE_BODY));
  expect(
    zoomed(panned(close, [5000, -5000], FRAME), 0.1, focus, FRAME).centre.map(Math.abs)
  ).toEqual(WHOLE_BODY.centre);
});

test('every place can be drawn, with its number and a link to any other', () => {
  fc.assert(
    fc.property(fc.constantFrom(...PLACES), fc.constantFrom(...PLACES), (from, to) => {
      const pains = [aPain({ ...from, intensity: 7 }), aPain(to)];
      const links = [{ from, to }];
      for (const drawing of [
        drawPainMap(pains, links, COLOURS.light, 320),
        drawCropped(pains, links, COLOURS.dark, 132, 190),
      ].filter(Boolean)) {
        const svg = drawingToSvg(drawing, 320);
        expect(svg).toMatch(
          new RegExp(`stroke-dasharray.*<circle [^>]+ fill="${PAIN_COLOURS[7]}" stroke=`)
        );
        expect(svg).not.toMatch(/NaN|Infinity|undefined|d=""/);
      }
    })
  );
});

test('no number covers another, leaves the picture or crosses to the other side', () => {
  const neighbours = fc
    .nat(PLACES.length - 3)
    .chain((first) =>
      fc.shuffledSubarray(PLACES.slice(first, first + 12), { minLength: 3, maxLength: 3 })
    )
    .filter(([a, b, c]) => !overlaps(a, b) && !overlaps(a, c) && !overlaps(b, c));
  // From the closest zoom to both views on the smallest phone.
  const anyUnit = fc.double({ min: 0.4, max: 3.6, noNaN: true });
  fc.assert(
    fc.property(fc.constantFrom(...VIEWS), neighbours, anyUnit, (view, places, unit) => {
      const marks = places.map((place) => ({ ...place, intensity: 10 }));
      const centres = badgeShapes(view, marks, unit)
        .filter(({ kind }) => kind === 'circle')
        .map(({ cx, cy }) => [cx, cy]);
      expect(centres.map(([x]) => Math.sign(x))).toEqual(
        marks
          .flatMap((mark) => areasOf(view, mark))
          .map(({ anchor }) => Math.sign(anchor[0]))
      );
      centres.forEach(([x, y], at) => {
        expect(Math.min(y, 225 - Math.abs(x))).toBeGreaterThan(10 * unit);
        for (const [otherX, otherY] of centres.slice(at + 1)) {
          expect(Math.hypot(x - otherX, y - otherY)).toBeGreaterThan(18 * unit);
        }
      });
    }),
    { numRuns: 500 }
  );
});

test('a knee that hurts all over has one number on each view, and no outline', () => {
  const marks = [{ regionCode: 'knee-inner', side: 'left', allOver: true, intensity: 4 }];
  for (const [view, parts, regionCode] of [
    ['front', 3, 'knee-inner'],
    ['back', 1, 'knee-back'],
  ]) {
    const [area] = areasOf(view, { regionCode, side: 'left' });
    const [{ d, stroke }] = painShapes(view, marks, COLOURS.light, 1.6);
    expect([d.match(/M/g).length, stroke]).toEqual([parts, undefined]);
    expect(badgeShapes(view, marks, 1.6)).toHaveLength(2);
    expect(badgeAt(view, marks, 1.6, area.anchor)).toBe(area);
  }
});

test('each score has a numeral of its own', () => {
  const knee = { regionCode: 'knee-front', side: 'left' };
  const drawn = PAIN_COLOURS.map(
    (_, intensity) => badgeShapes('front', [{ ...knee, intensity }], 1.6)[1].d
  );
  expect(new Set(drawn).size).toBe(11);
  expect(drawn.join('')).not.toMatch(/undefined|NaN/);
});
