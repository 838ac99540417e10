import fc from 'fast-check';

import { anyLife } from '@/services/health/__tests__/lives';
import { pain } from '@/services/health/__tests__/people';
import { assess } from '@/services/health/assess';
import { blocks } from '@/services/health/urgency';
import { durationSince } from '@/services/pain/duration';
import { clinicianSchema, visitResultSchema } from '@/types/plan';
import { addDays } from '@/utils/dates';

import { offerOf } from '../habits';
import { planStanding } from '../standing';
import { aboutOf, findingsWith } from '../visits';

const START = '2027-01-04';
const at = (day) => `${addDays(START, day)}T10:00:00.000+00:00`;
const EMPTY = { habits: [], appointments: [], goals: [] };

/** Someone who described these pains on day 0, as they stand on a later day. */
const personOn = (day, { pains, ...rest }) => ({
  answers: { age: 50 },
  signs: [],
  feedback: [],
  endedPains: [],
  ...rest,
  now: at(day),
  pains: pains.map(pain).map((one, index) => {
    const onset = addDays(START, -7 * one.durationWeeks);
    return {
      id: `pain-${index}`,
      firstScore: one.intensity,
      scores: [],
      ...one,
      ...durationSince(onset, at(day)),
      onset,
      markedAt: at(0),
      scoredAt: at(day),
      describedAt: at(0),
    };
  }),
});

const standingOf = (person, plan = {}) =>
  planStanding(person, assess(person).measures, () => false, { ...EMPTY, ...plan });
const codesOf = (...args) =>
  standingOf(...args).measures.flatMap(({ findings }) =>
    findings.map(({ code }) => code)
  );

const visitBy = (person, clinician, results = []) => ({
  clinician,
  results,
  day: person.now.slice(0, 10),
  doneAt: person.now,
  about: aboutOf(findingsWith(standingOf(person).measures, clinician), person),
});
const habitsOf = (person) =>
  assess(person)
    .measures.flatMap((measure) => offerOf(measure, person) ?? [])
    .map((offer) => ({ ...offer, startedAt: at(0), endedAt: null, reviews: [] }));

const BACK = { durationWeeks: 17, intensity: 5 };
const back = (day, changes = {}) => personOn(day, { pains: [{ ...BACK, ...changes }] });

describe('a pain steps up by itself', () => {
  test('when it outlasts the pattern that fitted at first', () => {
    const wryNeck = {
      regionCode: 'neck',
      painType: 'stiff',
      durationWeeks: 0,
      began: 'on-waking',
      triggers: ['turning-head'],
    };
    const titleOn = (day, changes) =>
      standingOf(personOn(day, { pains: [{ ...wryNeck, ...changes }] })).measures[0]
        ?.title;
    expect([titleOn(10), titleOn(14), titleOn(14, { intensity: 0 })]).toEqual([
      'Keep your neck gently moving',
      'It is time to see a doctor',
      undefined,
    ]);
  });

  test('to the doctor, when six weeks have passed since a visit and it is no better', () => {
    const after = (results) => ({
      appointments: [visitBy(back(0), 'physiotherapist', results)],
    });
    const stepsUp = (person, results) =>
      codesOf(person, after(results)).includes('no-better-after-physiotherapist');
    expect([
      stepsUp(back(41)),
      stepsUp(back(42)),
      stepsUp(back(42, { intensity: 3 })),
    ]).toEqual([false, true, false]);
    expect([stepsUp(back(14), ['come-back']), stepsUp(back(42), ['referral'])]).toEqual([
      true,
      false,
    ]);
    expect(codesOf(back(42), after())).not.toContain('no-scan-needed-for-spine');
  });
});

describe('a visit', () => {
  const strong = { intensity: 8 };
  const worse = { signs: ['getting-worse'] };
  const isAsked = (then, day, now = then) =>
    codesOf(back(day, now), {
      appointments: [visitBy(back(0, then), 'doctor')],
    }).includes('severe-or-worsening-pain');

  test.each([
    ['answers its card', strong, 30, strong, false],
    ['but not for ever', strong, 84, strong, true],
    [
      'nor a score that has risen by two',
      { ...worse, intensity: 2 },
      3,
      { ...worse, intensity: 4 },
      true,
    ],
    [
      'nor a new sign',
      { ...strong, durationWeeks: 1 },
      3,
      { ...worse, durationWeeks: 1 },
      true,
    ],
    ['nor another pain in that place', strong, 3, { ...strong, id: 'another' }, true],
    ['answers a worsening pain for 13 days', worse, 13, worse, false],
    ['and no longer', worse, 14, worse, true],
  ])('%s', (_, then, day, now, asked) => expect(isAsked(then, day, now)).toBe(asked));

  test('changes the measures by what was said', () => {
    const after = (...results) =>
      codesOf(back(1), { appointments: [visitBy(back(0), 'physiotherapist', results)] });
    expect(after()).toEqual(['pace-lasting-back', 'no-scan-needed-for-spine']);
    expect(after('exercises', 'tests')).toEqual([
      'after-visit-exercises',
      'after-visit-tests',
      'pace-lasting-back',
    ]);
    expect(after('rest')).toEqual(['after-visit-rest']);
  });
});

test('a habit that means moving waits while its pain worsens, until that has been examined', () => {
  const life = (changes) =>
    personOn(3, {
      answers: { age: 50, sleep: 'poor' },
      pains: [{ ...BACK, ...changes }],
    });
  const habits = habitsOf(life());
  const worse = life({ signs: ['getting-worse'] });
  const holds = (plan) =>
    standingOf(worse, plan).habits.map(({ code, hold }) => [code, hold]);
  expect(holds({ habits })).toEqual([
    ['pace-lasting-back', 'worsening'],
    ['improve-sleep', undefined],
  ]);
  expect(holds({ habits, appointments: [visitBy(worse, 'doctor')] })[0]).toEqual([
    'pace-lasting-back',
    undefined,
  ]);
});

test('what was tried goes last, and the next measure is one that was not', () => {
  const person = personOn(20, {
    answers: { age: 50, sleep: 'poor' },
    pains: [{ regionCode: 'heel' }],
  });
  const [tried] = habitsOf(person);
  const { measures, next } = standingOf(person, {
    habits: [{ ...tried, endedAt: at(14) }],
  });
  expect([measures.at(-1).code, next.code, next.answerId]).toEqual([
    'heel-care',
    'improve-sleep',
    'sleep',
  ]);
});

test('no plan changes an urgent card, and none urges or reassures during a pause', () => {
  const told = fc.tuple(
    fc.constantFrom(...clinicianSchema.options),
    fc.subarray(visitResultSchema.options)
  );
  fc.assert(
    fc.property(
      anyLife,
      fc.array(told, { maxLength: 2 }),
      fc.nat(100),
      (life, visits, day) => {
        const [then, now] = [personOn(0, life), personOn(day, life)];
        const plan = {
          habits: habitsOf(back(0)),
          appointments: visits.map((visit) => visitBy(then, ...visit)),
        };
        const { measures, habits, next, paused } = standingOf(now, plan);
        const urgent = (some) => some.filter(({ urgency }) => blocks(urgency));
        expect(urgent(measures)).toEqual(urgent(assess(now).measures));
        expect(measures.filter(({ reason }) => !reason)).toEqual([]);
        const urging = [
          ...measures.filter(({ findings }) => findings[0].reassuring),
          ...habits.filter(({ hold }) => !hold),
          ...(next ? [next] : []),
        ];
        expect(paused ? urging : []).toEqual([]);
      }
    ),
    { numRuns: 200 }
  );
});

test('a pattern that needs confirming sends to a doctor, until a clinician has named it', () => {
  const thigh = {
    regionCode: 'thigh-front',
    painType: 'burning',
    depth: 'surface',
    triggers: ['standing'],
  };
  const isSent = (told) =>
    codesOf(personOn(0, { pains: [{ ...thigh, told }] })).includes('confirm-pattern');
  expect([isSent(), isSent('thigh-nerve')]).toEqual([true, false]);
});
