import fc from 'fast-check';

import { RULES } from '@/config/health/rules';
import { TRIGGERS, triggersFor } from '@/config/triggers';
import { allDescriptors } from '@/services/pain/descriptors';
import { PLACES } from '@/services/pain/places';
import { RED_FLAG_IDS, findingSchema } from '@/types/health';

import { assess, findingsFor } from '../assess';
import { checkInLists, isPersonSign, signLists, signsIn } from '../signLists';
import { blocks, compareUrgency } from '../urgency';
import { SIGN_IDS, YES_NO_IDS, anyPerson, pain } from './people';

const RUNS = { numRuns: Number(process.env.RULE_RUNS ?? 500) };
const shownFor = (one, answers) =>
  signsIn(signLists(one, answers).flatMap((l) => l.items));

test('adding a yes or a sign never lowers the urgency', () => {
  fc.assert(
    fc.property(
      anyPerson,
      fc.constantFrom(...YES_NO_IDS),
      fc.constantFrom(...SIGN_IDS),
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

test('the sheet offers every trigger that could send someone to be seen', () => {
  const visits = (answers, pains) =>
    findingsFor({ answers, pains })
      .filter(({ urgency }) => urgency !== 'self-care')
      .map(({ code }) => code);
  const swollenCalf = pain({ regionCode: 'calf', side: 'right', signs: ['swollen'] });
  const people = [
    [{ age: 70, smoker: true }, [pain({ regionCode: 'forehead', side: 'right' })]],
    [{ age: 40, 'recent-surgery': true }, []],
    [{ age: 40 }, [swollenCalf]],
  ];
  const unreachable = PLACES.flatMap(({ regionCode, side }) =>
    people.flatMap(([answers, others]) =>
      [0, 9].flatMap((durationWeeks) => {
        const [offered, all] = [triggersFor(regionCode), Object.keys(TRIGGERS)].map(
          (triggers) =>
            visits(answers, [
              pain({ regionCode, side, durationWeeks, triggers }),
              ...others,
            ])
        );
        return all
          .filter((code) => !offered.includes(code))
          .map((code) => `${regionCode}: ${code}`);
      })
    )
  );
  expect(new Set(unreachable)).toEqual(new Set());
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

describe('every sign that a rule reads is shown to everyone for whom it could fire', () => {
  function unshown({ answers, pains }) {
    const shown = pains.map((one) => shownFor(one, answers));
    return findingsFor({ answers, pains }).flatMap(({ code, signs, places }) =>
      signs
        .filter(({ sign, regionCode, side }) => {
          const index = pains.findIndex(
            (p) => p.regionCode === regionCode && p.side === side
          );
          // A pain under two weeks old is new without asking.
          const implied = sign === 'new-or-worse' && pains[index].durationWeeks <= 2;
          // A rule that names no pain reads a sign about the person wherever it was asked.
          const anywhere = isPersonSign(sign) && places.length === 0;
          return (
            !implied &&
            !anywhere &&
            !(isPersonSign(sign) ? shown.flat() : shown[index]).includes(sign)
          );
        })
        .map(({ sign }) => `${code} reads ${sign}`)
    );
  }

  test('for one pain with every sign', () => {
    const people = [
      { age: 30 },
      { age: 75, ...Object.fromEntries(YES_NO_IDS.map((id) => [id, true])) },
      { age: 66, cancer: true, fever: true, diabetes: true },
    ];
    const missed = PLACES.flatMap((place) =>
      people.flatMap((answers) =>
        [
          { painType: 'dull', durationWeeks: 0, intensity: 8 },
          { painType: 'tingling', durationWeeks: 20 },
        ].flatMap((rest) =>
          unshown({ answers, pains: [pain({ ...place, ...rest, signs: SIGN_IDS })] })
        )
      )
    );
    expect([...new Set(missed)]).toEqual([]);
  });

  test('for any entry', () => {
    fc.assert(
      fc.property(anyPerson, (person) => {
        expect(unshown(person)).toEqual([]);
      }),
      RUNS
    );
  });
});

test('an entry asks each sign about the person once, in lists of at most six, as the check-in does', () => {
  const fits = (items) =>
    items.length <= 6 && items.every((item) => fits(item.followUps));
  fc.assert(
    fc.property(anyPerson, ({ answers, pains }) => {
      const lists = pains.flatMap((one, index) =>
        signLists(one, answers, pains.slice(0, index))
      );
      const checkIn = checkInLists(pains, answers);
      const aboutPerson = (some) =>
        some
          .flatMap(({ items }) => signsIn(items))
          .filter(isPersonSign)
          .sort();
      const needed = [...new Set(pains.flatMap((one) => shownFor(one, answers)))];
      expect([...lists, ...checkIn].every(({ items }) => fits(items))).toBe(true);
      expect(aboutPerson(lists)).toEqual(needed.filter(isPersonSign).sort());
      expect(aboutPerson(checkIn)).toEqual(aboutPerson(lists));
    })
  );
});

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

test('cards are whole, most urgent first, and their findings can be stored', () => {
  fc.assert(
    fc.property(anyPerson, (person) => {
      const result = assess(person);
      const levels = result.measures.map(({ urgency }) => urgency);
      expectSound(result);
      expect(levels).toEqual([...levels].sort(compareUrgency));
      expect(levels.filter(blocks).length).toBeLessThanOrEqual(1);
      findingsFor(person).forEach((finding) => findingSchema.parse(finding));
    })
  );
});

test('rules have distinct ids and at least two steps', () => {
  expect(new Set(RULES.map(({ id }) => id)).size).toBe(RULES.length);
  expect(RULES.filter(({ steps }) => steps.length < 2)).toEqual([]);
});
