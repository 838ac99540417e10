import fc from 'fast-check';

import { RULES } from '@/config/health/rules';
import { URGENCY_WORDS } from '@/config/health/urgency';
import { allDescriptors } from '@/services/pain/descriptors';
import { samePlace } from '@/services/pain/places';

import { assess, findingsFor, toAssessment } from '../assess';
import { sequelsOf } from '../card';
import { blocks } from '../urgency';
import { anyLife } from './lives';
import { pain } from './people';

const RUNS = { numRuns: Number(process.env.RULE_RUNS ?? 500) };
const forAnyone = (check) => fc.assert(fc.property(anyLife, check), RUNS);
const textOf = ({ title, reason, steps, more }) =>
  [title, reason, ...steps, ...more.whys, ...more.steps].join(' ');

const BUTTONS = {
  routine: 'I have booked I have been Dismiss More',
  'self-care': 'Add to my plan Dismiss More',
};

test('a card shows 60 words at most, with its label and buttons, and always a reason and a step', () => {
  forAnyone((person) => {
    for (const { urgency, title, reason, steps } of assess(person).measures) {
      const shown = [
        URGENCY_WORDS[urgency].label,
        title,
        reason,
        ...steps,
        BUTTONS[urgency] ?? 'More',
      ];
      expect(shown.join(' ').split(' ').length).toBeLessThanOrEqual(60);
      expect([title, reason]).toEqual([title, expect.stringMatching(/^(You|The) .*\.$/)]);
      expect(shown.join(' ')).not.toMatch(
        /undefined|null|NaN|\s\s|\s[.,]|\.\.|that that/
      );
      expect(steps).not.toEqual([]);
    }
  });
});

test('every step of an urgent card shows, on further cards of 60 words at most', () => {
  forAnyone((person) => {
    for (const measure of assess(person).measures.filter(({ urgency }) =>
      blocks(urgency)
    )) {
      const sequels = sequelsOf(measure);
      expect(sequels.flatMap(({ steps }) => steps)).toHaveLength(
        measure.more.steps.length
      );
      expect(
        sequels.filter(
          ({ title, steps }) => [title, ...steps].join(' ').split(' ').length > 60
        )
      ).toEqual([]);
    }
  });
});

test('nothing is said twice on a card, and no step or safety net is lost', () => {
  forAnyone((person) => {
    const canWait = assess(person).measures.filter(({ urgency }) => !blocks(urgency));
    for (const { steps, more, findings } of canWait) {
      const all = new Set(findings.flatMap((finding) => finding.steps));
      expect([...steps, ...more.steps].filter((step) => all.has(step))).toHaveLength(
        all.size
      );
      expect(new Set(more.told).size).toBe(more.told.length);
      const hasNet = (some) => some.some((step) => /emergency number/.test(step));
      expect(hasNet(steps)).toBe(hasNet([...all]));
    }
  });
});

describe('cards agree with each other', () => {
  test('nothing reassures or encourages about a pain that is getting worse', () => {
    forAnyone((person) => {
      const findings = findingsFor(person);
      const worsening = findings.filter(({ visit, clues }) =>
        clues.some(({ said }) => visit && /getting worse|risen/.test(said))
      );
      const places = person.pains.filter(({ signs }) => signs.includes('getting-worse'));
      const isAboutAnother = (finding) =>
        places.length > 0 &&
        finding.places.length > 0 &&
        !places.some((place) => samePlace(place, finding.places[0]));
      const calming = findings.filter((one) => one.reassuring && !isAboutAnother(one));
      expect(worsening.length > 0 ? calming.map(({ code }) => code) : []).toEqual([]);
    });
  });

  test('"without a scan" never stands beside a scan, a test or a specialist, even a dismissed or cleared one', () => {
    forAnyone((person) => {
      const findings = findingsFor(person);
      const atHome = toAssessment(findings.filter(({ visit }) => !visit)).measures;
      const sent = findings.filter(
        ({ urgency, visit, steps }) =>
          blocks(urgency) ||
          (visit && /scan|X-ray|blood test|specialist/.test(steps.join()))
      );
      const noScan = atHome.filter((measure) =>
        /without (a scan|an X-ray)/.test(measure.title)
      );
      expect(noScan.length > 0 ? sent.map(({ code }) => code) : []).toEqual([]);
    });
  });

  test('only a rule marked as reassuring calms or urges movement', () => {
    const unmarked = RULES.filter(
      ({ urgency, reassuring }) => urgency === 'self-care' && !reassuring
    );
    expect(unmarked.map(({ id }) => id)).toEqual([
      'no-ibuprofen',
      'improve-sleep',
      'stop-smoking',
    ]);
  });

  test('a worsening 7 gets a doctor and the warning for its place, and no word of bad days', () => {
    const back = pain({ intensity: 7, durationWeeks: 4, signs: ['getting-worse'] });
    const { measures } = assess({ answers: { age: 40 }, pains: [back] });
    expect(measures.map(({ visit }) => visit)).toEqual(['doctor']);
    expect(measures[0].steps.join(' ')).toMatch(/cannot pee/);
  });
});

test('the 960 descriptors give one person over 250 sets of advice', () => {
  const sets = allDescriptors().map(({ regionCode, side, painType }) =>
    assess({
      answers: { age: 50 },
      pains: [pain({ regionCode, side, painType, intensity: 5, durationWeeks: 3 })],
    })
      .measures.flatMap(({ title, steps }) => [title, ...steps])
      .join()
  );
  expect(sets).not.toContain('');
  expect(new Set(sets).size).toBeGreaterThan(250);
});

test('every home rule, and each of its steps, is for someone', () => {
  const given = new Set(
    fc
      .sample(anyLife, 4000)
      .flatMap((person) => findingsFor(person).flatMap(({ steps }) => steps))
  );
  const steps = RULES.filter(({ urgency }) => urgency === 'self-care').flatMap(
    (rule) => rule.steps
  );
  expect(steps.map(({ text }) => text).filter((text) => !given.has(text))).toEqual([]);
});

describe('advice is this person’s', () => {
  const advice = (answers, ...pains) =>
    assess({ answers, pains: pains.map(pain) })
      .measures.map(textOf)
      .join(' ');
  const knee = { regionCode: 'knee-inner', durationWeeks: 104, triggers: ['stairs'] };
  const sits = { 'job-posture': 'sitting' };

  test.each([
    [
      'at 78 there is no workstation',
      { age: 78, ...sits },
      [knee, { regionCode: 'neck' }],
      /half hour/,
      /workstation/,
    ],
    [
      'at 40 there is',
      { age: 40, ...sits },
      [{ regionCode: 'neck' }],
      /workstation/,
      /book or screen/,
    ],
    [
      'one sore knee has a better leg',
      { age: 60 },
      [knee],
      /better leg/,
      /one at a time/,
    ],
    [
      'two have none',
      { age: 60 },
      [{ ...knee, side: 'both' }],
      /one at a time/,
      /better leg/,
    ],
    [
      'nor when marked apart',
      { age: 60 },
      [knee, { ...knee, side: 'right' }],
      /one at a time/,
      /better leg/,
    ],
    [
      'a worn knee needs strength, not a scan',
      { age: 68 },
      [{ ...knee, intensity: 7 }],
      /main treatment/,
      /scan|X-ray/,
    ],
    [
      'a lasting back keeps its warning',
      { age: 50 },
      [{ durationWeeks: 52 }],
      /cannot pee/,
      /within weeks/,
    ],
    [
      'an ache at 0 is not spoken of',
      { age: 50 },
      [{ intensity: 0, durationWeeks: 20 }, knee],
      /knee/,
      /back/,
    ],
    [
      'but its lump is',
      { age: 50 },
      [{ ...knee, intensity: 0, signs: ['lump'] }],
      /swelling/,
      /physiotherapist/,
    ],
    [
      'blood thinners rule out rubbing',
      { age: 50, 'blood-thinners': true },
      [{ painType: 'pulling' }],
      /tightness/,
      /Rub/,
    ],
    [
      'diabetes rules out cold on a foot',
      { age: 50, diabetes: true },
      [{ regionCode: 'heel' }],
      /Check your feet/,
      /cold/,
    ],
    [
      'falls rule out standing on one leg',
      { age: 60, falls: true },
      [{ regionCode: 'ankle', durationWeeks: 4 }],
      /Seated/,
      /one leg/,
    ],
    [
      'a visit that is due is not put off by a newer pain',
      { age: 52 },
      [{ durationWeeks: 20 }, { regionCode: 'shoulder', durationWeeks: 7 }],
      /See a physiotherapist/,
      /if (it is not easing|this week)/,
    ],
    [
      'years of headaches are for a doctor',
      { age: 30 },
      [{ regionCode: 'forehead', durationWeeks: 104 }],
      /your headaches/,
      /physiotherapist/,
    ],
    [
      'two burning feet need their nerves checked',
      { age: 62, diabetes: true },
      [{ regionCode: 'foot', side: 'both', painType: 'burning', durationWeeks: 52 }],
      /nerve check/,
      /physiotherapist|pad/,
    ],
    [
      'a replaced knee may need its X-ray',
      { age: 74, 'knee-replaced': true },
      [knee],
      /physiotherapist/,
      /without an X-ray/,
    ],
    [
      'so may a back with thin bones',
      { age: 60, osteoporosis: true },
      [{ durationWeeks: 60 }],
      /physiotherapist/,
      /without a scan/,
    ],
    [
      'a muscle pulled this week is not rubbed or trained',
      { age: 25 },
      [
        {
          regionCode: 'thigh-back',
          painType: 'pulling',
          durationWeeks: 0,
          triggers: ['running'],
        },
      ],
      /fresh strain/,
      /Rub|training/,
    ],
    [
      'a sole that hurts on first steps is treated as a heel',
      { age: 60 },
      [{ regionCode: 'foot', triggers: ['first-steps'] }],
      /Cushion your heel/,
      /toes room/,
    ],
  ])('%s', (_, answers, pains, said, unsaid) => {
    expect(advice(answers, ...pains)).toMatch(said);
    expect(advice(answers, ...pains)).not.toMatch(unsaid);
  });
});

test('at home, each pain has its main card first, from the strongest down', () => {
  const pains = [
    pain({ painType: 'stiff' }),
    pain({ regionCode: 'heel', painType: 'sharp', intensity: 6 }),
  ];
  const codes = assess({ answers: { age: 40 }, pains }).measures.map(({ code }) => code);
  expect(codes.slice(0, 2)).toEqual(['heel-care', 'keep-moving-back']);
});

test('a pain’s own scores make a trend by days, and one bad day is only a flare', () => {
  const codesFor = (...scored) => {
    const scores = scored.map(([daysAgo, painNow]) => ({ daysAgo, painNow }));
    const pains = [pain({ scores }), pain({ regionCode: 'heel', intensity: 2 })];
    return assess({ answers: { age: 40 }, pains }).measures.map(({ code }) => code);
  };
  expect(codesFor([14, 3], [7, 3], [2, 5], [0, 6])).toEqual([
    'pain-rising-with-exercise',
    'heel-care',
  ]);
  expect(codesFor([14, 3], [7, 3], [0, 7], [0, 7], [0, 7])[0]).toBe('flare-up');
});
