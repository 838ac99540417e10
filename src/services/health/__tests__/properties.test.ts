import fc from 'fast-check';

import { RULES } from '@/config/health/rules';
import { allDescriptors } from '@/services/pain/descriptors';
import { RED_FLAG_IDS } from '@/types/health';

import { assess } from '../assess';
import { blocks, compareUrgency } from '../urgency';
import { RUNS, SIGN_IDS, YES_NO_IDS, anyPerson, pain } from './people';

test('adding a yes or a sign never lowers the urgency', () => {
  fc.assert(
    fc.property(
      anyPerson,
      fc.constantFrom(...YES_NO_IDS),
      fc.constantFrom(...SIGN_IDS.filter((sign) => sign !== 'usual-attack')),
      ({ answers, pains }, id, sign) => {
        const before = assess({ answers, pains }).urgency;
        const signed = pains.map((one, index) =>
          index ? one : { ...one, signs: [...one.signs, sign] }
        );
        for (const after of [
          assess({ answers: { ...answers, [id]: true }, pains }),
          assess({ answers, pains: signed }),
        ]) {
          expect(compareUrgency(after.urgency, before)).toBeLessThanOrEqual(0);
        }
      }
    ),
    RUNS
  );
});

test('the order of the pains does not matter', () => {
  fc.assert(
    fc.property(anyPerson, ({ answers, pains }) => {
      expect(assess({ answers, pains: [...pains].reverse() })).toEqual(
        assess({ answers, pains })
      );
    })
  );
});

test.each(RED_FLAG_IDS)(
  '%s blocks whatever else is said, and is named as a cause',
  (flag) => {
    fc.assert(
      fc.property(anyPerson, ({ answers, pains }) => {
        const { blocked, measures } = assess({
          answers: { ...answers, [flag]: true },
          pains,
        });
        expect(blocked).toBe(true);
        expect(measures[0].findings.flatMap((finding) => finding.answers)).toContain(
          flag
        );
      }),
      { numRuns: 40 }
    );
  }
);

const BROKEN = /undefined|null|NaN|\s\s|\s[.,]|\.\.|that that|said\./;

function expectSound({ measures, blocked }) {
  for (const { reason, steps, findings } of measures) {
    expect(reason).toMatch(/^(You|The) .*\.$/);
    expect(reason).not.toMatch(BROKEN);
    expect(steps.length >= 1 && steps.length <= 4).toBe(true);
    expect(blocked && findings.some(({ reassuring }) => reassuring)).toBe(false);
  }
}

test('each of the 960 descriptors gets advice in whole sentences, and a mild ache is not blocked', () => {
  for (const { regionCode, side, painType } of allDescriptors()) {
    const one = pain({ regionCode, side, painType, intensity: 3, durationWeeks: 4 });
    const result = assess({ answers: { age: 40 }, pains: [one] });
    expect([one, result.blocked, result.measures.length > 0]).toEqual([one, false, true]);
    expectSound(result);
  }
});

test('cards are whole, and the most urgent comes first', () => {
  fc.assert(
    fc.property(anyPerson, (person) => {
      const result = assess(person);
      const levels = result.measures.map(({ urgency }) => urgency);
      expectSound(result);
      expect(levels).toEqual([...levels].sort(compareUrgency));
      expect(levels.filter(blocks).length).toBeLessThanOrEqual(1);
    })
  );
});

test('rules have distinct ids and at least two steps', () => {
  expect(new Set(RULES.map(({ id }) => id)).size).toBe(RULES.length);
  expect(RULES.filter(({ steps }) => steps.length < 2)).toEqual([]);
});
