import { createHash } from 'node:crypto';

import { PAIN_TYPES, REGION_CODES } from '@/types/region';

import { allDescriptors, descriptorId, descriptorOf } from '../descriptors';
import { startDraft } from '../draft';
import { placeLabel, PLACES, sidesOf } from '../places';

const table = allDescriptors();

test('there are 960, and each id leads back to its region, side and type', () => {
  expect(table.map(({ id }) => id)).toEqual(Array.from({ length: 960 }, (_, i) => i + 1));
  table.forEach((descriptor) => expect(descriptorId(descriptor)).toBe(descriptor.id));
});

test('the ids that people have stored keep their meaning', () => {
  const keys = table.map(
    ({ regionCode, side, painType }) => `${regionCode} ${side} ${painType}`
  );
  expect([keys[0], keys[110], keys[959]]).toEqual([
    'head-top centre sharp',
    'neck left stiff',
    'foot both tingling',
  ]);
  expect(createHash('sha1').update(keys.join()).digest('hex')).toBe(
    '40974caabc76136601a5ef05b151aca4d3cdff40'
  );
});

test('each reads differently, in everyday and in clinical words, and has a code', () => {
  expect(new Set(table.map(({ label }) => label)).size).toBe(960);
  expect(new Set(table.map(({ clinicalLabel }) => clinicalLabel)).size).toBe(960);
  expect(new Set(PLACES.map(placeLabel)).size).toBe(120);
  for (const { label, clinicalLabel, icdCode } of table) {
    expect(`${label}. ${clinicalLabel}`).toMatch(/^[A-Z][A-Za-z ]+\. [A-Z][A-Za-z ,]+$/);
    expect(icdCode).toMatch(/^[A-Z]\d\d(\.\d)?$/);
  }
  expect(
    descriptorOf({ regionCode: 'heel', side: 'both', painType: 'burning' })
  ).toMatchObject({
    label: 'Burning pain in both heels',
    clinicalLabel: 'Bilateral plantar heel pain, burning',
  });
});

test('a side that a region lacks has no id', () => {
  expect(() =>
    descriptorId({ regionCode: 'tailbone', side: 'left', painType: 'dull' })
  ).toThrow('"tailbone" has no side "left"');
});

test('a new pain starts with nothing clinical chosen', () => {
  for (const regionCode of REGION_CODES) {
    const sides = sidesOf(regionCode);
    expect(startDraft([], { regionCode }, 'front').values).toEqual({
      regionCode,
      side: sides.length === 1 ? sides[0] : undefined,
      triggers: [],
    });
  }
  expect(PLACES.length * PAIN_TYPES.length).toBe(960);
});
