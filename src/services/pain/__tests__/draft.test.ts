import fc from 'fast-check';

import { painSchema } from '@/types/pain';
import { PAIN_TYPES } from '@/types/region';

import { aPain } from '../../../../test/pain';
import { movedTo, startDraft, stepAfter, stepBefore } from '../draft';
import { covers, placeLabel, PLACES } from '../places';
import { fromFeelings, revisePain } from '../revise';
import { feelingsOf } from '../words';

const on = (side, ...regions) => regions.map((regionCode) => ({ regionCode, side }));

const stepsOf = (draft) =>
  draft.step === 'signs'
    ? []
    : [draft.step, ...stepsOf({ ...draft, ...movedTo(stepAfter(draft)) })];

const sciatica = {
  regionCode: 'lower-back',
  side: 'left',
  painType: 'radiating',
  intensity: 6,
  durationWeeks: 3,
  triggers: ['sitting'],
  travelsTo: on('left', 'thigh-back', 'calf'),
};

test('a sentence is asked only what it left out, and is then shown to be confirmed', () => {
  const asked = (stated) => stepsOf(startDraft([], stated, 'front'));
  expect(asked(sciatica)).toEqual(['depth', 'review']);
  expect(asked({ ...sciatica, depth: 'deep', intensity: 0 })).toEqual(['review']);
  expect(asked({ ...sciatica, side: undefined })).toEqual(['type', 'depth', 'review']);
  expect(asked({ regionCode: 'hip', triggers: [], intensity: undefined })).toEqual([
    'type',
    'intensity',
    'depth',
    'duration',
    'triggers',
  ]);
});

test('a question opened from the review leads back to it', () => {
  const start = startDraft([], { regionCode: 'hip', intensity: 4 }, 'front');
  const detour = { ...start, ...movedTo('review'), ...movedTo('depth') };
  expect([stepBefore(detour), stepAfter(detour)]).toEqual(['review', 'review']);
});

test('a sentence about a marked pain changes only what it states', () => {
  const saved = aPain({ side: 'left', durationDays: 4, triggers: ['bending'] });
  const { values } = startDraft([saved], { ...sciatica, depth: undefined }, 'front');
  expect(painSchema.parse(values)).toEqual({
    ...sciatica,
    depth: saved.depth,
    triggers: ['bending', 'sitting'],
  });
});

test('a tap on any part of a joint that hurts all over opens that pain', () => {
  const [inner, outer] = on('left', 'knee-inner', 'knee-outer');
  const { values, editing } = startDraft(
    [aPain({ ...inner, allOver: true })],
    outer,
    'front'
  );
  expect([editing, placeLabel(values)]).toEqual([inner, 'Left knee, all over']);
  expect(revisePain(values, outer).allOver).toBe(true);
  expect(revisePain(values, { regionCode: 'shin' }).allOver).toBeUndefined();
});

test('travel follows a change of side', () => {
  expect(revisePain(sciatica, { side: 'right' }).travelsTo).toEqual(
    on('right', 'thigh-back', 'calf')
  );
  expect(revisePain(sciatica, { side: 'centre' }).travelsTo).toEqual(sciatica.travelsTo);
  expect(revisePain({ ...sciatica, side: 'both' }, { side: 'right' }).travelsTo).toEqual(
    []
  );
});

test('no change of place or type leaves the other limb, or one thing said twice', () => {
  const anyPlace = fc.constantFrom(...PLACES);
  const anyType = fc.constantFrom(...PAIN_TYPES);
  const anyMore = fc.record({
    travelsTo: fc.array(anyPlace),
    qualities: fc.array(anyType),
  });
  fc.assert(
    fc.property(anyPlace, anyMore, anyPlace, anyType, (from, more, to, painType) => {
      const pain = revisePain(aPain({ ...from, ...more }), { ...to, painType });
      const otherSide =
        from.side !== to.side && { left: 'right', right: 'left' }[to.side];
      expect(pain.qualities).not.toContain(painType);
      expect(
        pain.travelsTo.filter((at) => at.side === otherSide || covers(to, at))
      ).toEqual([]);
    })
  );
});

test('a summary names every feeling, and numbness alone claims no tingling', () => {
  const said = (feelings) => feelingsOf(revisePain(sciatica, fromFeelings(feelings)));
  expect(said(['numb', 'burning', 'stiff'])).toBe('Burning, numb and stiff');
  expect(said(['numb'])).toBe('Tingling or numb');
});
