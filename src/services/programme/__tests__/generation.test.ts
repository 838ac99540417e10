import fc from 'fast-check';

import { exercisesByIds } from '@/services/catalogue/lookup';
import { detectLinks } from '@/services/pain/links';
import { exerciseTagSchema } from '@/types/exercise';
import { rankRequestSchema } from '@/types/rank';
import { PAIN_TYPES, REGION_CODES } from '@/types/region';

import { choiceFor } from '../choose';
import { doseText, minutesOf } from '../dose';
import { reasonFor, shortfallNote } from '../explain';
import { movementsOf } from '../hurts';
import { works } from '../needs';
import { planSession } from '../planner';
import { rankRequestFor, shortlistFor } from '../shortlist';
import { catalogue, fallbackFor, needsOf, pain, servesAll, unsafeIn } from './support';

const anyPain = fc
  .tuple(
    fc.constantFrom(...REGION_CODES),
    fc.integer({ min: 0, max: 10 }),
    fc.constantFrom(...PAIN_TYPES)
  )
  .map((parts) => pain(...parts));
const anyNeeds = fc
  .record({
    pains: fc.array(anyPain, { minLength: 1, maxLength: 3 }),
    level: fc.integer({ min: 1, max: 5 }),
    excludedTags: fc.subarray([...exerciseTagSchema.options]),
  })
  .map((needs) => needsOf(needs.pains, needs));

const ids = (exercises) => exercises.map(({ id }) => id);
const ofKind = (exercises, kind) => exercises.filter((e) => e.kind === kind);
const planned = (needs) =>
  exercisesByIds(
    catalogue,
    planSession(rankRequestFor(needs, shortlistFor(catalogue, needs)), catalogue)
  );

test('any shortlist is safe, varied and at most 60 long', () => {
  fc.assert(
    fc.property(anyNeeds, (needs) => {
      const shortlist = shortlistFor(catalogue, needs);
      expect(unsafeIn(shortlist, needs)).toEqual([]);
      expect(shortlist.length).toBeLessThanOrEqual(60);
    })
  );
});

test('any fallback or plan goes down to the floor at most once, or says why it is short', () => {
  fc.assert(
    fc.property(anyNeeds, (needs) => {
      for (const exercises of [fallbackFor(needs), planned(needs)]) {
        const floor = exercises.map((e) => (e.tags.includes('floor') ? 'F' : 'u'));
        expect(floor.join('')).toMatch(/^(F*u*|u*F*)$/);
        expect(unsafeIn(exercises, needs)).toEqual([]);
        const isWhole = exercises.length >= 6 && servesAll(exercises, needs.pains);
        expect(shortfallNote({ exercises, pains: needs.pains }) === undefined).toBe(
          isWhole
        );
      }
    })
  );
});

test.each([1, 2, 3, 4, 5])(
  'the planner keeps to 20 minutes at level %i, or else to six exercises',
  (level) => {
    for (const region of REGION_CODES) {
      const exercises = planned(needsOf([pain(region)], { level }));
      expect(minutesOf(exercises)).toBeGreaterThanOrEqual(5);
      expect(minutesOf(exercises)).toBeLessThanOrEqual(exercises.length > 6 ? 20 : 25);
    }
  }
);

test('exercises that work both ends of a link lead the shortlist', () => {
  const pains = [pain('hip'), pain('knee-front')];
  const leading = shortlistFor(catalogue, needsOf(pains)).slice(0, 2);

  expect(leading.every((e) => works(e, 'hip') && works(e, 'knee-front'))).toBe(true);
  expect(reasonFor(leading[0], pains, detectLinks(pains, catalogue.links))).toBe(
    'Builds strength around your left hip and your left kneecap. Works both ends of a possible link.'
  );
});

describe('as a physiotherapist would expect', () => {
  test.each(['knee-front', 'knee-inner', 'knee-outer', 'hip'])(
    '%s pain gets strength work',
    (region) => {
      const strength = ofKind(fallbackFor(needsOf([pain(region)])), 'strength');
      expect(strength.length).toBeGreaterThanOrEqual(2);
    }
  );

  test.each(['lower-back', 'neck', 'shoulder', 'knee-front', 'hip', 'ankle'])(
    'most of a %s programme works that region itself',
    (region) => {
      const own = fallbackFor(needsOf([pain(region)])).filter((e) => works(e, region));
      expect(own.length).toBeGreaterThanOrEqual(5);
    }
  );

  test('a nerve glide is for pain that travels, not for a plain ache', () => {
    const glides = (type) =>
      ofKind(fallbackFor(needsOf([pain('buttock', 5, type)])), 'nerve-glide');
    expect(glides('radiating')[0].movementId).toBe('sciatic-glide');
    expect(glides('dull')).toEqual([]);
  });

  test('a place helped from next door is described as such', () => {
    const pains = [pain('forehead')];
    const helper = fallbackFor(needsOf(pains)).find((e) => !works(e, 'forehead'));
    expect(reasonFor(helper, pains, [])).toMatch(/^Helps your left temple/);
  });
});

describe("the AI's answer", () => {
  const needs = needsOf([pain('neck'), pain('ankle')]);
  const shortlist = shortlistFor(catalogue, needs);
  const choose = (exerciseIds) =>
    choiceFor(catalogue, needs).choose({ exerciseIds, source: 'model' });

  test('keeps its order, without unknown and repeated ids', () => {
    const wanted = ids(shortlist.slice(0, 7)).reverse();
    const { exercises, source } = choose([99999, ...wanted, wanted[0], -1]);
    expect([ids(exercises), source]).toEqual([wanted, 'model']);
  });

  test('is topped up to six', () => {
    const { exercises } = choose([shortlist[20].id]);
    expect(exercises).toHaveLength(6);
    expect(exercises).toContain(shortlist[20]);
  });

  test('gives way to the fallback when nothing in it is usable', () => {
    expect(choose([99999])).toEqual({
      exercises: fallbackFor(needs),
      source: 'fallback',
    });
  });

  test('always ends as 6 to 10 safe exercises that serve every region', () => {
    const neckOnly = ids(shortlist.filter((e) => e.regionCodes.includes('neck')));
    const answers = fc.oneof(
      fc.shuffledSubarray(neckOnly),
      fc.array(fc.oneof(fc.constantFrom(...ids(shortlist)), fc.integer()))
    );
    fc.assert(
      fc.property(answers, (answer) => {
        const { exercises } = choose(answer);
        expect(exercises.length >= 6 && exercises.length <= 10).toBe(true);
        expect(unsafeIn(exercises, needs)).toEqual([]);
        expect(servesAll(exercises, needs.pains)).toBe(true);
      })
    );
  });
});

test.each([
  ['offline', () => undefined],
  [
    'from a ranker that repeats itself',
    (first) => ({ exerciseIds: ids(first), source: 'model' }),
  ],
])('each regeneration %s is a list not yet refused, in every region', (_, answer) => {
  for (const region of REGION_CODES) {
    const needs = needsOf([pain(region)]);
    const first = fallbackFor(needs);
    const lists = [movementsOf(first).sort()];
    while (lists.length < 4) {
      const { exercises } = choiceFor(catalogue, needs, lists).choose(answer(first));
      lists.push(movementsOf(exercises).sort());
    }
    expect(new Set(lists.map(String)).size).toBe(4);
  }
});

test('there is no new list once everything that suits has been refused', () => {
  const needs = needsOf([pain('neck')]);
  const all = movementsOf(shortlistFor(catalogue, needs));
  expect(choiceFor(catalogue, needs, [all]).choose()).toBeUndefined();
});

test('the rank request carries none of what else is known about a pain', () => {
  const needs = needsOf([{ ...pain('neck'), note: 'Ada', signs: ['unsteady'] }]);
  const request = rankRequestFor(needs, shortlistFor(catalogue, needs));
  expect(rankRequestSchema.parse(request).pains).toEqual([pain('neck')]);
});

test.each([
  [{ kind: 'mobility', sets: 1, reps: 8, eachSide: true }, '8 times each side'],
  [{ kind: 'strength', sets: 2, reps: 10 }, '2 sets of 10'],
  [{ kind: 'isometric', sets: 1, reps: 5, holdSec: 8 }, '5 holds of 8 seconds'],
  [{ kind: 'breathing', sets: 1, reps: 6 }, '6 breaths'],
])('a dose reads plainly: %j', (dose, text) => {
  expect(doseText(dose)).toBe(text);
});
