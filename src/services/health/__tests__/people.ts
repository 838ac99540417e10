import fc from 'fast-check';

import { QUESTIONS } from '@/config/health/questions';
import { TRIGGERS } from '@/config/triggers';
import { PLACES, placeKey } from '@/services/pain/places';
import type { SignedPain } from '@/types/health';
import { PAIN_TYPES } from '@/types/region';
import { signIdSchema } from '@/types/sign';

export const pain = (given: Partial<SignedPain> = {}): SignedPain => ({
  regionCode: 'lower-back',
  side: 'left',
  painType: 'dull',
  depth: 'deep',
  intensity: 4,
  durationWeeks: 1,
  triggers: [],
  signs: [],
  ...given,
});

export const RUNS = { numRuns: Number(process.env.RULE_RUNS ?? 300) };

export const SIGN_IDS = signIdSchema.options;
export const YES_NO_IDS = Object.keys(QUESTIONS).filter(
  (id) => QUESTIONS[id].kind === 'yes-no'
);

// Few yeses at a time: with many, nearly everyone would be an emergency.
const few = (items, maxLength) =>
  fc.uniqueArray(fc.constantFrom(...items), { maxLength });

const anyPain = fc
  .tuple(
    fc.constantFrom(...PLACES),
    fc.record({
      painType: fc.constantFrom(...PAIN_TYPES),
      depth: fc.constantFrom('deep', 'surface'),
      intensity: fc.integer({ min: 0, max: 10 }),
      durationWeeks: fc.constantFrom(0, 1, 2, 3, 6, 9, 13, 52, 260),
      triggers: few(Object.keys(TRIGGERS), 3),
      signs: few(SIGN_IDS, 3),
      qualities: few(['tingling', 'numb', 'tender'], 1),
      timesOfDay: few(['morning', 'night'], 1),
      travelsTo: few(PLACES, 1),
      began: fc.constantFrom(undefined, 'suddenly'),
      course: fc.constantFrom(undefined, 'constant'),
    })
  )
  .map(([place, rest]) => pain({ ...place, ...rest }));

export const anyPerson = fc.record({
  answers: fc
    .tuple(fc.integer({ min: 18, max: 95 }), few(YES_NO_IDS, 4))
    .map(([age, yeses]) => ({
      age,
      ...Object.fromEntries(yeses.map((id) => [id, true])),
    })),
  pains: fc.uniqueArray(anyPain, { maxLength: 3, selector: placeKey }),
});
