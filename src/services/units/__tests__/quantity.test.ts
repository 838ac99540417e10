import fc from 'fast-check';

import { UNITS } from '@/config/units';

import { fieldsFor, numberIn, quantityIn, usualUnit } from '../quantity';

const read = (id, country, ...fields) =>
  quantityIn(fields, usualUnit(UNITS[id], country), UNITS[id]);

it.each([
  ['US', '150', 68],
  ['DE', '150', 150],
  ['DE', '150lb', 68],
  ['DE', '72,5', 72.5],
  ['US', '70 kg', 70],
  ['GB', '11', 69.9],
  ['US', '11st 4lb', 71.7],
  ['EG', '٧٠', 70],
  [undefined, '70', 70],
  ['US', 'heavy', NaN],
  ['US', '150 160', NaN],
  ['DE', '-70', -70],
])('reads a weight in %s of "%s"', (country, text, kg) => {
  expect(read('weight-kg', country, text)).toBe(kg);
});

it.each([
  ['FR', ['5\'10"'], 177.8],
  ['FR', ['5’10”'], 177.8],
  ['FR', ['5 ft 10 in'], 177.8],
  ['US', ['5', '10'], 177.8],
  ['US', ['5.10', ''], 177.8],
  ['US', ['70 in', ''], 177.8],
  ['US', ['6', ''], 182.9],
  ['US', ['', '6'], NaN],
  ['US', ['178cm', ''], 178],
  ['FR', ['1m78'], 178],
  ['FR', ['1,8'], 180],
  ['FR', ['178'], 178],
])('reads a height in %s of %j', (country, fields, cm) => {
  expect(read('height-cm', country, ...fields)).toBe(cm);
});

it('reads one number, in any digits', () => {
  expect(['58', ' 58 years', '５８', '', '5 8'].map(numberIn)).toEqual([
    58,
    58,
    58,
    NaN,
    NaN,
  ]);
});

it('shows a stored amount in any unit, to the nearest small part', () => {
  fc.assert(
    fc.property(fc.integer({ min: 100, max: 230 }), (amount) =>
      Object.values(UNITS).every((units) =>
        units.every(
          (unit) =>
            Math.abs(quantityIn(fieldsFor(amount, unit), unit, units) - amount) <=
            unit.parts.at(-1).size / 2 + 0.051
        )
      )
    )
  );
});
