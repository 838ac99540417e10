import fc from 'fast-check';

import { WHEN_NEEDED_QUESTIONS } from '@/config/health/questions/whenNeeded';
import { RULES } from '@/config/health/rules';
import { SIGNS } from '@/config/health/signs';
import { triggersFor } from '@/config/triggers';
import { PLACES } from '@/services/pain/places';
import { isPersonSign } from '@/types/sign';
import { unique } from '@/utils/collections';

import { findingsFor } from '../findings';
import { signLists, signsIn } from '../signLists';
import { unknownsOf } from '../unknowns';
import { blocks, compareUrgency, highestUrgency } from '../urgency';
import { questionsWorthAsking } from '../worthAsking';
import { RUNS, SIGN_IDS, anyPerson, pain } from './people';

const itemsFor = (...given) => signLists(...given).flatMap(({ items }) => items);
const askedOf = (given, answers = { age: 40 }) => signsIn(itemsFor(pain(given), answers));
const urgencyOf = (input) => highestUrgency(findingsFor(input));

/** What someone who has these signs can tick: a follow-up needs its parent. */
const ticked = (items, signs) =>
  items.flatMap(({ sign, followUps }) =>
    sign && !signs.includes(sign) ? [] : [sign ?? [], ticked(followUps, signs)].flat()
  );

/** The rules about a pain that its signs would fire, but that its ticks do not. */
function lostByAsking({ answers, pains: given }) {
  const pains = given.map((one) => ({
    ...one,
    signs: one.signs
      .filter((sign) => sign !== 'new-or-worse')
      .flatMap((sign) => [SIGNS[sign].detailOf ?? sign, sign]),
  }));
  const aboutPerson = pains.flatMap(({ signs }) => signs.filter(isPersonSign));
  const told = pains.map((one, index) => ({
    ...one,
    signs: ticked(itemsFor(one, answers, pains.slice(0, index)), [
      ...one.signs,
      ...aboutPerson,
    ]),
  }));
  const reached = urgencyOf({ answers, pains: told });
  return findingsFor({ answers, pains })
    .filter(
      ({ urgency, places }) => places.length > 0 && compareUrgency(urgency, reached) < 0
    )
    .map(({ code, signs }) => `${code} reads ${signs.map(({ sign }) => sign)}`);
}

describe('a sign that could raise the urgency of a pain can be ticked', () => {
  test('for each sign in each region', () => {
    const places = PLACES.filter(
      ({ regionCode }, at) => regionCode !== PLACES[at - 1]?.regionCode
    );
    const lost = places.flatMap((place) =>
      SIGN_IDS.flatMap((sign) =>
        lostByAsking({
          answers: { age: 66, diabetes: true },
          pains: [pain({ ...place, intensity: 7, signs: [sign] })],
        })
      )
    );
    expect(unique(lost)).toEqual([]);
  });

  test('for any entry, in the order that it was marked', () => {
    fc.assert(
      fc.property(anyPerson, (person) => {
        expect(lostByAsking(person)).toEqual([]);
      }),
      RUNS
    );
  });

  test.each([
    ['thigh-front', 'limb-weakness'],
    ['thigh-front', 'urine-pain-or-blood'],
    ['hip', 'sudden-severe'],
    ['calf', 'sudden-severe'],
    ['lower-back', 'on-exertion'],
    ['mid-back', 'bone-tender'],
  ])('%s: %s', (regionCode, sign) => {
    expect(askedOf({ regionCode })).toContain(sign);
  });
});

test('a sign that no rule reads for this pain is not asked', () => {
  const asked = askedOf({ regionCode: 'ankle' });
  const idle = [
    'jaw-locked',
    'on-exertion',
    'chest-pressure',
    'saddle-numbness',
    'new-or-worse',
    'worse-over-days',
  ];
  expect(idle.filter((sign) => asked.includes(sign))).toEqual([]);
});

test.each([
  { painType: 'tingling', qualities: ['dull'] },
  { painType: 'dull', qualities: ['tingling'] },
  { qualities: ['numb'] },
  { travelsTo: [{ regionCode: 'foot', side: 'left' }] },
])('nerve-like pain gets the nerve questions however it was entered: %j', (given) => {
  expect(askedOf({ regionCode: 'thigh-back' })).not.toContain('saddle-numbness');
  expect(askedOf({ regionCode: 'thigh-back', ...given })).toEqual(
    expect.arrayContaining(['saddle-numbness', 'limb-weakness', 'both-legs'])
  );
});

test('a pain has at most two lists of six, and a sign about the person is asked once', () => {
  const fits = (items) =>
    items.length <= 6 && items.every((item) => fits(item.followUps));
  fc.assert(
    fc.property(anyPerson, ({ answers, pains }) => {
      const sheets = pains.map((one, index) =>
        signLists(one, answers, pains.slice(0, index))
      );
      const aboutPerson = sheets
        .flat()
        .flatMap(({ items }) => signsIn(items))
        .filter(isPersonSign);
      expect(
        sheets.every(
          (lists) => lists.length <= 2 && lists.every(({ items }) => fits(items))
        )
      ).toBe(true);
      expect(aboutPerson).toEqual(unique(aboutPerson));
    }),
    RUNS
  );
});

test('further questions are asked when they could raise the urgency, and not otherwise', () => {
  const yesTo = (ids) =>
    Object.fromEntries(ids.map((id) => [id, id === 'sex' ? 'female' : true]));
  // Their rules say of whom these are worth asking.
  const RARE = ['bone-medicine', 'statin', 'sickle-cell'];
  fc.assert(
    fc.property(anyPerson, (person) => {
      const withYes = (ids) =>
        urgencyOf({ ...person, answers: { ...yesTo(ids), ...person.answers } });
      const asked = questionsWorthAsking(person, urgencyOf(person));
      const common = Object.keys(WHEN_NEEDED_QUESTIONS).filter(
        (id) => !RARE.includes(id)
      );
      expect(withYes([...asked, ...common])).toBe(withYes(asked));
      expect(withYes(asked) !== urgencyOf(person)).toBe(asked.length > 0);
    }),
    RUNS
  );
});

test('wherever a warning rule reads triggers, the sheet offers one of them', () => {
  const warnings = RULES.filter(({ urgency }) => blocks(urgency)).map(({ when }) => when);
  const missing = PLACES.flatMap((place) =>
    unknownsOf(
      warnings,
      { answers: {}, pains: [pain(place)] },
      (shape) => shape?.kind !== 'place'
    )
      .flatMap(({ shape }) => (shape?.kind === 'triggers' ? [shape.triggers] : []))
      .filter((read) => !read.some((id) => triggersFor(place.regionCode).includes(id)))
      .map((read) => `${place.regionCode}: ${read}`)
  );
  expect(unique(missing)).toEqual([]);
});
