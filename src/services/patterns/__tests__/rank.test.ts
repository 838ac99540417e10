import fc from 'fast-check';

import { MATCHERS } from '@/config/patterns/matching';
import { easersFor, TRIGGERS, triggersFor } from '@/config/triggers';
import { anyPerson, pain } from '@/services/health/__tests__/people';
import { assess } from '@/services/health/assess';
import { URGENCIES } from '@/types/finding';
import { FOLLOW_UP_IDS, PATTERN_IDS } from '@/types/pattern';
import { REGION_CODES } from '@/types/region';
import { sum } from '@/utils/collections';

import { patternsAt } from '../odds';
import { nextFollowUp, withAskedFollowUps } from '../questions';
import { leadingPattern, rankPatterns } from '../rank';
import { TEXTBOOK } from './textbook';

const person = (given, answers = { age: 50 }) => ({ answers, pains: [pain(given)] });
const ofFirst = (read) => (input) => read(input.pains[0], input);
const ranked = (input) => ofFirst(rankPatterns)(input).map(({ id }) => id);
const leading = ofFirst(leadingPattern);
const question = ofFirst(nextFollowUp);

const anyReplies = fc.record(
  Object.fromEntries(FOLLOW_UP_IDS.map((id) => [id, fc.constantFrom(true, false, null)]))
);

test.each(PATTERN_IDS)('%s can be reached with what the sheet offers', (id) => {
  const input = withAskedFollowUps(TEXTBOOK[id]);
  const { regionCode, triggers, easedBy = [] } = input.pains[0];
  expect(triggersFor(regionCode)).toEqual(expect.arrayContaining(triggers));
  expect(easersFor(regionCode)).toEqual(expect.arrayContaining(easedBy));
  expect(leading(input)).toBe(id);
});

test('every region leaves room for something else', () => {
  const taken = (region) =>
    sum(patternsAt({ regionCode: region }).map((id) => MATCHERS[id].places[region]));
  expect(REGION_CODES.filter((region) => taken(region) > 98)).toEqual([]);
});

test.each(REGION_CODES)(
  '%s offers every trigger that its common patterns read',
  (regionCode) => {
    const common = PATTERN_IDS.filter((id) => MATCHERS[id].places[regionCode] >= 10);
    const held = (triggers) => {
      const input = person({ regionCode, triggers, durationWeeks: 9 });
      return common.flatMap((id) =>
        MATCHERS[id].clues
          .filter(({ when }) => when.test(input, input.pains[0]))
          .map(({ when }) => `${id}: ${when.text}`)
      );
    };
    const unoffered = Object.keys(TRIGGERS).filter(
      (id) => !triggersFor(regionCode).includes(id)
    );
    expect(held(unoffered)).toEqual(held([]));
  }
);

test('no answer to a follow-up, and no clinician’s word, lowers an urgency', () => {
  const anyWord = fc.constantFrom(undefined, 'other', ...PATTERN_IDS);
  fc.assert(
    fc.property(anyPerson, anyReplies, anyWord, (given, followUps, word) => {
      const pains = given.pains.map((one) => ({
        ...one,
        followUps,
        told: word && (patternsAt(one).at(-1) ?? word),
      }));
      const level = (input) => URGENCIES.indexOf(assess(input).urgency);
      expect(level({ ...given, pains })).toBeLessThanOrEqual(level(given));
    })
  );
});

test('none is given for the chest or the belly, whatever is said', () => {
  fc.assert(
    fc.property(
      anyPerson,
      anyReplies,
      fc.constantFrom('chest', 'abdomen'),
      fc.option(fc.constantFrom(...PATTERN_IDS), { nil: undefined }),
      ({ answers, pains: [first, ...others] }, followUps, regionCode, told) => {
        const pains = [pain({ ...first, regionCode, followUps, told }), ...others];
        expect(ranked({ answers, pains })).toEqual([]);
        expect(leading({ answers, pains })).toBeUndefined();
      }
    )
  );
});

test('at most three questions are asked, and no other answer counts', () => {
  fc.assert(
    fc.property(anyPerson, anyReplies, (given, followUps) => {
      const pains = given.pains.map((one) => ({ ...one, followUps }));
      const input = withAskedFollowUps({ ...given, pains });
      for (const one of input.pains) {
        expect(Object.keys(one.followUps).length).toBeLessThanOrEqual(3);
        expect(nextFollowUp(one, input)).toBeUndefined();
        expect(rankPatterns(one, input).length).toBeLessThanOrEqual(3);
      }
    })
  );
});

test('a textbook heel needs no question', () => {
  expect(question(TEXTBOOK['plantar-heel'])).toBeUndefined();
});

test('two close patterns bring the question that tells them apart', () => {
  const knee = { regionCode: 'knee-front', painType: 'sharp', durationWeeks: 9 };
  const answers = { age: 24, activity: 'high' };
  const asked = question(person(knee, answers));
  const after = (yes) =>
    leading(person({ ...knee, followUps: { [asked]: yes } }, answers));
  expect([after(true), after(false)].sort()).toEqual(['kneecap-pain', 'patellar-tendon']);
});

test('age and duration decide when little else is known', () => {
  const knee = { regionCode: 'knee-front', durationWeeks: 26 };
  expect(leading(person(knee, { age: 22 }))).toBe('kneecap-pain');
  expect(leading(person(knee, { age: 72 }))).toBe('knee-arthritis');
  expect(leading(person({ durationWeeks: 12 }))).toBe('back-acute');
  expect(leading(person({ durationWeeks: 13 }))).toBe('back-persistent');
});

test.each([
  [
    'tingling in both feet at night',
    { regionCode: 'foot', side: 'both', painType: 'tingling', timesOfDay: ['night'] },
  ],
  ['burning ribs with no cause', { regionCode: 'ribs', painType: 'burning' }],
  [
    'an elbow that was just hurt',
    { regionCode: 'elbow-inner', durationWeeks: 0, signs: ['after-injury'] },
  ],
  [
    'a calf that cramps on each walk',
    {
      regionCode: 'calf',
      durationWeeks: 26,
      triggers: ['walking'],
      signs: ['walking-cramp'],
    },
  ],
  ['the front of the neck', { regionCode: 'neck-front', side: 'centre' }],
])('nothing fits %s', (_, given) => {
  expect(leading(person(given, { age: 66 }))).toBeUndefined();
});

test('a joint that hurts all over is judged the same wherever it was tapped', () => {
  const knee = (regionCode) =>
    ranked(person({ regionCode, allOver: true, durationWeeks: 9 }));
  expect(knee('knee-back')).toEqual(knee('knee-front'));
});

test('what a clinician said leads, and ends the questions', () => {
  const shoulder = { regionCode: 'shoulder', durationWeeks: 9 };
  const told = person({ ...shoulder, told: 'frozen-shoulder' });
  expect(ranked(told).slice(0, 2)).toEqual(['frozen-shoulder', 'rotator-cuff']);
  expect(leading(told)).toBe('frozen-shoulder');
  expect(question(told)).toBeUndefined();
  expect(ranked(person({ ...shoulder, told: 'other' }))).toEqual([]);
});

test.each([
  [
    'two burning feet',
    { age: 62 },
    { regionCode: 'foot', side: 'both', painType: 'burning', durationWeeks: 52 },
  ],
  [
    'two sore thighs on a statin',
    { age: 70, statin: true },
    { regionCode: 'thigh-front', side: 'both', durationWeeks: 8 },
  ],
  [
    'an old knee on its first day',
    { age: 80 },
    { regionCode: 'knee-outer', durationWeeks: 0 },
  ],
])('no pattern is named for %s', (_, answers, given) => {
  const sore = pain(given);
  expect(leadingPattern(sore, { answers, pains: [sore] })).toBeUndefined();
});
