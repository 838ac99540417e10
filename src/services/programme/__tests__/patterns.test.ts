import fc from 'fast-check';

import { acceptUpdate } from '@/services/catalogue/update';
import { pain } from '@/services/health/__tests__/people';
import { TEXTBOOK } from '@/services/patterns/__tests__/textbook';
import { REGION_CODES } from '@/types/region';

import { choiceFor } from '../choose';
import { minutesOf } from '../dose';
import { alternativesTo } from '../edit';
import { swapNote } from '../explain';
import { movementsOf } from '../hurts';
import { isAmong } from '../needs';
import { offlineProgramme } from '../offline';
import { needsFor, startingLevel } from '../person';
import { reviewExercises } from '../review';
import { shortlistFor } from '../shortlist';
import { catalogue } from './support';

const LEVELS = [1, 2, 3, 4, 5];
const needsAt = (person, level) => needsFor(person, person.pains, level);
const withPain = (more, answers = {}) => ({ answers, pains: [pain(more)] });
const titles = (exercises) => exercises.map(({ title }) => title);

/** The first list and three regenerations, at each level, from a ranker that picks the worst. */
const everyList = (person) =>
  LEVELS.flatMap((level) => {
    const lists = [];
    while (lists.length < 4) {
      const { shortlist, choose } = choiceFor(
        catalogue,
        needsAt(person, level),
        lists.map(movementsOf)
      );
      const exerciseIds = shortlist.slice(-8).map(({ id }) => id);
      lists.push(choose({ exerciseIds, source: 'model' }).exercises);
    }
    return lists;
  });

/** The programme as it is at each level, from its first up to the top. */
function climb(person) {
  const { level, exercises } = offlineProgramme(catalogue, person);
  return LEVELS.slice(level).reduce(
    (lists, next) => [
      ...lists,
      reviewExercises(lists.at(-1), catalogue, needsAt(person, next)).exercises,
    ],
    [exercises]
  );
}

const offered = (person) =>
  LEVELS.flatMap((level) => shortlistFor(catalogue, needsAt(person, level)));

// prettier-ignore
test.each([
  ['sciatica', 'sciatic-glide knee-rolls', 'hamstring-stretch'],
  ['spinal-stenosis', 'knee-to-chest roll-down knee-rolls', 'back-bend back-lift'],
  ['back-persistent', 'bird-dog bridge side-plank dead-bug hip-hinge', 'roll-down'],
  ['neck-nerve', 'chin-tuck deep-neck-nod median-nerve-glide', 'neck-side-stretch'],
  ['collarbone-joint', 'blade-squeeze elbow-row shoulder-turn-out', 'cross-body-stretch wall-push-up'],
  ['tennis-elbow', 'wrist-lift-press forearm-turn forearm-top-stretch', ''],
  ['carpal-tunnel', 'finger-glide median-nerve-glide', 'forearm-under-stretch grip-hold'],
  ['outer-hip-tendon', 'outer-hip-press bridge side-steps', 'outer-hip-stretch knee-across figure-four'],
  ['plantar-heel', 'sole-stretch calf-stretch heel-raise', ''],
  ['forefoot', 'calf-stretch arch-lift', 'heel-raise calf-hold'],
])('%s always gets %s, whatever the ranker says', (id, first, never) => {
  for (const list of everyList(TEXTBOOK[id]).map(movementsOf)) {
    expect(list).toEqual(expect.arrayContaining(first.split(' ')));
    expect(list.filter((movement) => never.split(' ').includes(movement))).toEqual([]);
  }
});

test('nothing that provokes a pattern is offered, moved on to or open to a swap', () => {
  for (const [id, person] of Object.entries(TEXTBOOK)) {
    const lists = climb(person);
    const top = { exercises: lists.at(-1) };
    const swaps = top.exercises.flatMap((one) =>
      alternativesTo(one, top, catalogue, needsAt(person, 5))
    );
    const provoking = [...offered(person), ...lists.flat(), ...swaps].filter((one) =>
      isAmong(one, catalogue.guides.patterns[id].avoid)
    );
    expect([id, titles(provoking)]).toEqual([id, []]);
  }
});

test.each([
  ['sitting', 'seated'],
  ['standing', 'standing'],
])('sciatica that is worse %s is not exercised %s', (trigger, position) => {
  const person = withPain(
    { ...TEXTBOOK.sciatica.pains[0], triggers: [trigger] },
    { age: 42 }
  );
  const { exercises } = offlineProgramme(catalogue, person);
  expect(titles(exercises.filter((one) => one.position === position))).toEqual([]);
});

test('a fresh injury or an operation means level 1, with no stretch or tendon load there', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...REGION_CODES),
      fc.boolean(),
      (regionCode, operated) => {
        const person = operated
          ? withPain({ regionCode, durationWeeks: 30 }, { 'recent-surgery': true })
          : withPain({ regionCode, durationWeeks: 1, signs: ['after-injury'] });
        const all = offered(person);
        const hard = all.filter(
          (e) => e.level > 1 || e.kind === 'stretch' || e.tags.includes('tendon-load')
        );
        expect(titles(hard)).toEqual([]);
        expect(movementsOf(all).length).toBeGreaterThanOrEqual(6);
      }
    )
  );
});

test('a freshly pulled hamstring is never asked to sit with the leg out', () => {
  const person = (durationWeeks) =>
    withPain({ regionCode: 'thigh-back', durationWeeks, signs: ['after-injury'] });
  const lengthens = ({ position, steps }) =>
    position === 'seated' &&
    /leg (out|straight)|nearly straight|Straighten/.test(steps.join());
  expect(offered(person(5)).some(lengthens)).toBe(true);
  expect(titles(offered(person(0)).filter(lengthens))).toEqual([]);
});

test('a pain with few details is spared what provokes its likeliest pattern', () => {
  const person = withPain(
    { regionCode: 'foot', durationWeeks: 8, triggers: [] },
    { age: 45 }
  );
  expect(needsAt(person, 2).pains).toMatchObject([
    { pattern: undefined, suspected: 'forefoot' },
  ]);
  expect(movementsOf(offered(person))).not.toContain('heel-raise');
});

test('a rising level keeps to 20 minutes, or else to six exercises', () => {
  for (const [id, person] of Object.entries(TEXTBOOK)) {
    // All eight of a stiff shoulder's exercises are first-line, so none goes.
    const fewest = id === 'frozen-shoulder' ? 8 : 6;
    const tooLong = climb(person).filter(
      (list) => list.length < fewest || minutesOf(list) > (list.length > fewest ? 20 : 25)
    );
    expect([id, tooLong.map(minutesOf)]).toEqual([id, []]);
  }
});

test('it says what made room, and takes nothing from a list that the person has changed', () => {
  const person = TEXTBOOK['knee-arthritis'];
  const [first] = climb(person);
  const atTop = (leftOut) =>
    reviewExercises(first, catalogue, { ...needsAt(person, 5), leftOut });
  expect(atTop([]).swaps.map(swapNote).join()).toMatch(/keep the session short/);
  expect(movementsOf(atTop([]).exercises)).toEqual(
    expect.arrayContaining(['knee-extension', 'sit-to-stand', 'squat', 'heel-slide'])
  );
  expect(atTop(['clam']).exercises).toHaveLength(8);
});

test('an operation somewhere else does not hold the level down', () => {
  const answers = { 'recent-surgery': true, 'surgery-here': false };
  expect(needsAt(withPain({ durationWeeks: 30 }, answers), 3).level).toBe(3);
});

test.each([
  ['hip-replaced', (e) => e.tags.includes('deep-hip-bend')],
  ['knee-replaced', (e) => e.position === 'kneeling'],
])('%s keeps its precautions at every level, wherever the pain is', (answer, isRisky) => {
  const all = (answers) =>
    REGION_CODES.flatMap((regionCode) =>
      offered(withPain({ regionCode, durationWeeks: 30 }, answers))
    );
  expect(all({}).some(isRisky)).toBe(true);
  expect(titles(all({ [answer]: true }).filter(isRisky))).toEqual([]);
});

test('a knee that gives way is never twisted or left without support, even once it has stopped hurting', () => {
  const person = withPain({
    regionCode: 'knee-front',
    durationWeeks: 200,
    signs: ['locks-or-gives-way'],
  });
  const later = {
    ...withPain({ regionCode: 'hip', durationWeeks: 9 }),
    endedPains: person.pains,
  };
  const risky = [...offered(person), ...offered(later), ...climb(person).flat()].filter(
    (one) => isAmong(one, ['unsupported-balance', 'shin-turns', 'lunge'])
  );
  expect(titles(risky)).toEqual([]);
});

test('each level moves two or three exercises on, and never more', () => {
  const moved = Object.values(TEXTBOOK)
    .filter((person) => needsAt(person, 5).level === 5)
    .map(climb)
    .flatMap((lists) =>
      lists
        .slice(1)
        .map(
          (list, before) =>
            titles(list).filter((title) => !titles(lists[before]).includes(title)).length
        )
    );
  expect(Math.max(...moved)).toBe(3);
  // The rest have run out of variations that suit them.
  expect(moved.filter((count) => count >= 2).length / moved.length).toBeGreaterThan(0.9);
});

test.each([
  [{ activity: 'low' }, 3, 20, 1],
  [{ activity: 'medium' }, 3, 20, 2],
  [{ activity: 'high' }, 3, 20, 3],
  [{ activity: 'high' }, 3, 3, 2],
  [{ activity: 'high' }, 6, 20, 2],
  [{ activity: 'high' }, 7, 20, 1],
  [{ activity: 'high', 'heart-disease': true }, 3, 20, 1],
])(
  '%j with pain %i for %i weeks starts at level %i',
  (answers, intensity, durationWeeks, level) => {
    expect(startingLevel(withPain({ intensity, durationWeeks }, answers))).toBe(level);
  }
);

test('load is given in sets, a fit person skips the frail forms, and thin bones get balance', () => {
  const exercisesOf = (more, answers) =>
    offlineProgramme(catalogue, withPain({ durationWeeks: 16, ...more }, answers))
      .exercises;
  const knee = { regionCode: 'knee-front', intensity: 5 };

  expect(exercisesOf({ regionCode: 'achilles' }, { age: 47 })).toContainEqual(
    expect.objectContaining({ title: 'Standing heel raises', sets: 2 })
  );
  expect(titles(exercisesOf(knee, { age: 29 }))).toContain(
    'Sit to stand with arms crossed'
  );
  expect(titles(exercisesOf(knee, { age: 69 }))).toContain('Sit to stand with hands');
  expect(
    movementsOf(exercisesOf({ regionCode: 'mid-back' }, { age: 73, osteoporosis: true }))
  ).toEqual(expect.arrayContaining(['sit-to-stand', 'narrow-stance']));
});

test('a frozen shoulder is stretched only once it has settled', () => {
  const isStretched = (intensity) => {
    const person = withPain(
      { ...TEXTBOOK['frozen-shoulder'].pains[0], intensity },
      { age: 54 }
    );
    return offlineProgramme(catalogue, person).exercises.some(
      ({ kind }) => kind === 'stretch'
    );
  };
  expect([6, 3].map(isStretched)).toEqual([false, true]);
});

test('a catalogue from a backend with no guides keeps those that the app has', () => {
  const served = JSON.parse(JSON.stringify({ ...catalogue, guides: undefined }));
  expect(acceptUpdate(served, catalogue).guides).toEqual(catalogue.guides);
});
