import fc from 'fast-check';

import { cueOf } from '../cues';
import { elapsedOn, phasesOf, readingAt, started, stopped } from '../timer';

const dose = (changes) => ({ kind: 'stretch', sets: 1, eachSide: false, ...changes });
const outline = (one) => phasesOf(one).map(({ kind, seconds }) => `${kind} ${seconds}`);
const cueAt = (one, seconds) => {
  const { phase, secondsLeft } = readingAt(phasesOf(one), seconds * 1000);
  return cueOf(one, phase, secondsLeft);
};

test('30 seconds each side is two full holds with a cue to switch', () => {
  const stretch = dose({ holdSec: 30, eachSide: true });
  expect(outline(stretch)).toEqual(['lead-in 5', 'work 30', 'switch 5', 'work 30']);
  expect(cueAt(stretch, 34.9)).toMatchObject({ number: 1, detail: 'First side' });
  expect(cueAt(stretch, 35).action).toBe('Switch sides');
  expect(cueAt(stretch, 40)).toMatchObject({ number: 30, detail: 'Other side' });
});

test('holds have a pause between them, and sets a rest', () => {
  expect(outline(dose({ holdSec: 8, reps: 2 }))).toEqual([
    'lead-in 5',
    'work 8',
    'relax 4',
    'work 8',
  ]);
  expect(outline(dose({ kind: 'strength', reps: 2, sets: 2 })).join()).toBe(
    'lead-in 5,work 4,work 4,rest 20,work 4,work 4'
  );
});

test('repetitions count up, and breaths say in and out', () => {
  expect(cueAt(dose({ kind: 'strength', reps: 8, sets: 2 }), 14)).toEqual({
    number: 3,
    unit: 'of 8',
    action: 'Move slowly',
    detail: 'Set 1 of 2',
  });
  const breathing = dose({ kind: 'breathing', reps: 6 });
  expect([7, 8, 13].map((second) => cueAt(breathing, second).action)).toEqual([
    'Breathe in',
    'Breathe out',
    'Breathe in',
  ]);
});

test('any dose is worked in full, and ends only then', () => {
  const doses = fc.record({
    sets: fc.integer({ min: 1, max: 3 }),
    reps: fc.integer({ min: 1, max: 15 }),
    holdSec: fc.option(fc.integer({ min: 1, max: 60 }), { nil: undefined }),
    eachSide: fc.boolean(),
  });
  fc.assert(
    fc.property(doses, (one) => {
      const phases = phasesOf(dose(one));
      const totalMs = phases.reduce((sum, { seconds }) => sum + seconds * 1000, 0);
      expect(phases.filter(({ kind }) => kind === 'work')).toHaveLength(
        one.sets * one.reps * (one.eachSide ? 2 : 1)
      );
      expect(readingAt(phases, totalMs - 1)).toMatchObject({
        phase: { kind: 'work' },
        secondsLeft: 1,
      });
      expect(readingAt(phases, totalMs)).toEqual({
        phase: undefined,
        secondsLeft: 0,
        progress: 1,
      });
    })
  );
});

test('paused time does not count, nor does a clock that is put back', () => {
  const paused = stopped(started({ bankedMs: 0, since: null }, 1000), 11_000);
  expect(elapsedOn(paused, 99_000)).toBe(10_000);
  expect(elapsedOn(started(paused, 100_000), 102_000)).toBe(12_000);
  expect(elapsedOn(started(paused, 100_000), 5000)).toBe(10_000);
});
