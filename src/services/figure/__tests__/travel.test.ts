import fc from 'fast-check';

import figure from '@/config/body-figure.json';

import { PLACES } from '../../pain/places';
import { areasOf, VIEWS } from '../areas';
import { distanceToPolygon } from '../geometry';
import { arrowPath, travelLines } from '../travel';

const on = (side, ...regions) => regions.map((regionCode) => ({ regionCode, side }));
const anchorOf = (view, place) => areasOf(view, place)[0].anchor;

test('sciatica is one line from the back to its farthest place, in whatever order it was told', () => {
  const [back, ...leg] = on(
    'left',
    'lower-back',
    'calf',
    'buttock',
    'heel',
    'thigh-back'
  );
  const [line, ...others] = travelLines('back', back, leg);
  expect(others).toEqual([]);
  expect([line[0], line.at(-1)]).toEqual([
    anchorOf('back', back),
    anchorOf('back', leg[2]),
  ]);
  expect(travelLines('front', back, leg)).toEqual([]);
});

test('each limb has a line of its own', () => {
  const [neck] = on('centre', 'neck');
  const reached = [...on('both', 'upper-arm', 'hand'), ...on('left', 'head-back')];
  expect(travelLines('back', neck, reached)).toHaveLength(3);
});

test('a line that reaches the toes runs to the foot on the back too', () => {
  const [back, foot] = on('right', 'lower-back', 'foot');
  expect(travelLines('back', back, [foot])[0].at(-1)[1]).toBeGreaterThan(850);
  expect(travelLines('front', back, [foot])[0]).toHaveLength(2);
});

test('from any place to any other, a line bends only inside the body and can be drawn', () => {
  const anyPlace = fc.constantFrom(...PLACES);
  fc.assert(
    fc.property(fc.constantFrom(...VIEWS), anyPlace, anyPlace, (view, from, to) => {
      const outline = figure.views[view].outline
        .slice(1, -1)
        .split('L')
        .map((corner) => corner.split(' ').map(Number));
      for (const line of travelLines(view, from, [to])) {
        expect(line.filter((point) => distanceToPolygon(point, outline) > 0)).toEqual([]);
        expect(arrowPath(line, 1.6)).not.toMatch(/NaN|undefined/);
      }
    }),
    { numRuns: 500 }
  );
});
