import fc from 'fast-check';

import { CHAIN_RULES, CHAINS } from '@/config/catalogue/chains';
import { CAUSE_QUESTIONS } from '@/config/prevention/questions';
import { TRIGGERS } from '@/config/triggers';
import { COLOURS } from '@/constants/colours';
import { buildCatalogue } from '@/services/catalogue/build';
import { placeKey, placePhrase, PLACES } from '@/services/pain/places';
import { drawingToSvg } from '@/utils/markup';

import { answersInWords, questionsFor } from '../answers';
import { chainProblems } from '../checks';
import { drawChain } from '../diagram';
import { planPrevention } from '../plan';

const catalogue = { chains: CHAINS, chainRules: CHAIN_RULES };
const plan = (answers, pains) => planPrevention(answers, pains, catalogue);
const chainsOf = (answers, pains) =>
  plan(answers, pains).chains.map(({ chain }) => chain.id);
const tally = (regionCode, more = {}) => ({
  regionCode,
  side: 'left',
  times: 1,
  averageIntensity: 5,
  triggers: [],
  ...more,
});

const anyAnswers = fc.record(
  Object.fromEntries(
    CAUSE_QUESTIONS.map(({ id, choices }) => [
      id,
      fc.subarray(choices.map(({ value }) => value)),
    ])
  ),
  { requiredKeys: [] }
);
const anyPains = fc.uniqueArray(
  fc
    .tuple(
      fc.constantFrom(...PLACES),
      fc.record({
        times: fc.integer({ min: 1, max: 4000 }),
        averageIntensity: fc.integer({ min: 0, max: 10 }),
        triggers: fc.subarray([...Object.keys(TRIGGERS), 'my own words']),
      })
    )
    .map(([place, rest]) => ({ ...place, ...rest })),
  { minLength: 1, selector: placeKey }
);

test('every place gives a chain with no answers, even at a score of 0', () => {
  for (const place of PLACES) {
    const { chains, causes } = plan({}, [tally('', { ...place, averageIntensity: 0 })]);
    expect(chains[0].reasons).toEqual([expect.stringContaining(placePhrase(place))]);
    expect(causes).toEqual([]);
  }
});

test('a chain through two pains comes before a chain through one', () => {
  expect(chainsOf({}, [tally('sacrum')])[0]).toBe('back-diagonal');
  expect(chainsOf({}, [tally('sacrum'), tally('heel')])[0]).toBe('back-line');
});

test('a stronger or more frequent pain leads', () => {
  const first = (heel, wrist) =>
    chainsOf({}, [tally('heel', heel), tally('wrist', wrist)])[0];
  expect(first({}, { averageIntensity: 8 })).toBe('arm-front');
  expect(first({ times: 20 }, { averageIntensity: 8 })).toBe('back-line');
});

test('answers change the order, and say why', () => {
  const knee = [tally('knee-front')];
  const { chains, causes } = plan(
    { 'one-leg': ['limited'], injury: ['foot'], sport: ['running'] },
    knee
  );
  expect(chainsOf({}, knee)[0]).toBe('front-line');
  expect(chains[0].chain.id).toBe('side-line');
  expect(chains[0].reasons).toContain('You said that you wobble on one leg.');
  expect(causes.map(({ id }) => id).sort()).toEqual(['balance', 'distance', 'old-leg']);
});

test('a clue counts only for a pain that it could explain', () => {
  const pains = [tally('heel', { triggers: ['sitting'] }), tally('neck')];
  expect(plan({ work: ['hands'] }, pains).causes).toEqual([]);
  expect(plan({}, [tally('neck', { triggers: ['sitting'] })]).causes).toMatchObject([
    { id: 'sitting', reason: 'Your pain was worse with sitting.' },
  ]);
});

test('every cause rule can apply', () => {
  for (const rule of CHAIN_RULES.filter(({ kind }) => kind === 'cause')) {
    const [question, choice] = rule.answers[0].split(':');
    const place = PLACES.find(
      ({ regionCode }) => regionCode === (rule.regions?.[0] ?? 'neck')
    );
    const { causes } = plan({ [question]: [choice] }, [tally('', place)]);
    expect(causes.map(({ id }) => id)).toContain(rule.id);
  }
});

test('a downloaded rule counts', () => {
  const chainRules = [{ kind: 'place', regions: ['heel'], chainIds: ['spiral'] }];
  const { chains } = planPrevention({}, [tally('heel')], { chains: CHAINS, chainRules });
  expect(chains.map(({ chain }) => chain.id)).toEqual(['spiral']);
});

test('any person gets one to three chains and at most five causes, each with a reason', () =>
  fc.assert(
    fc.property(anyAnswers, anyPains, (answers, pains) => {
      const { chains, causes } = plan(answers, pains);
      expect([1, 2, 3]).toContain(new Set(chains.map(({ chain }) => chain.id)).size);
      expect(causes.length).toBeLessThanOrEqual(5);
      for (const reason of [
        ...chains.map((c) => c.reasons.join(' ')),
        ...causes.map((c) => c.reason),
      ]) {
        expect(reason).toMatch(/^[A-Z].+\.$/);
        expect(reason).not.toMatch(/undefined|caused by|my own words/);
      }
    })
  ));

test('the order of the pains makes no difference', () =>
  fc.assert(
    fc.property(anyAnswers, anyPains, (answers, pains) => {
      expect(plan(answers, [...pains].reverse())).toEqual(plan(answers, pains));
    })
  ));

test('answers alone suggest nothing', () =>
  fc.assert(
    fc.property(anyAnswers, (answers) => {
      expect(plan(answers, [])).toEqual({ chains: [], causes: [] });
    })
  ));

test('self-checks follow the safety rules for exercise', () => {
  const checks = (...args) =>
    questionsFor(...args)
      .filter(({ kind }) => kind === 'check')
      .map(({ id }) => id);
  expect(checks(false, [])).toContain('one-leg');
  expect(checks(false, ['unsupported-balance', 'nerve-tension'])).toEqual([
    'neck-turn',
    'arm-lift',
    'chair-rise',
  ]);
  expect(checks(true, [])).toEqual([]);
});

test('a skipped check reads differently from "none"', () => {
  expect(answersInWords({ sport: [], 'arm-lift': [] })).toEqual([
    { label: 'Sport', value: 'None of those listed' },
    { label: 'Arm lift, seated', value: 'Skipped' },
  ]);
});

test.each(CHAINS)('the diagram of $name numbers each muscle once', (chain) => {
  const svg = drawingToSvg(drawChain(chain, COLOURS.light, 320), 320);
  const numbers = [...svg.matchAll(/>(\d+)<\/text>/g)].map(([, number]) =>
    Number(number)
  );
  expect(numbers.sort()).toEqual(chain.muscles.map((_, index) => index + 1));
});

test('the checks catch a missing chain, region, outline and answer', () => {
  const [, second, ...rest] = CHAINS;
  const problems = chainProblems({
    ...buildCatalogue(),
    chains: [{ ...second, muscles: [{ key: 'wing' }] }, ...rest],
    chainRules: [...CHAIN_RULES.slice(1), { kind: 'cause', answers: ['work:flying'] }],
  });
  expect(problems.join(' ')).toMatch(/"back-line".*"wing".*"head-top".*"work:flying"/);
});
