import { spawnSync } from 'node:child_process';
import fs from 'node:fs';

import { assessCase, assessCases } from '../assessCases';
import { rulesPage } from '../rulesPage';

const withPain = (given) => ({
  pains: [
    {
      regionCode: 'wrist',
      side: 'left',
      painType: 'sharp',
      depth: 'deep',
      intensity: 5,
      durationWeeks: 0,
      ...given,
    },
  ],
});
const run = (input) =>
  spawnSync(process.execPath, ['--import', 'tsx', 'scripts/assess.ts', '-'], {
    input,
    encoding: 'utf8',
  });

test('the command prints JSON for standard input, and fails on a bad case', () => {
  const good = run(`\uFEFF${JSON.stringify([withPain({})])}`);
  expect(JSON.parse(good.stdout)).toMatchObject([
    { urgency: 'self-care', blocked: false },
  ]);
  expect(run('{"answers":{"feaver":true}}')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: 'Case: answers: unknown id "feaver"\n',
  });
});

test('text that is not UTF-8 is refused', () => {
  expect(run(Buffer.from('{"name":"Zoë"}', 'latin1'))).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('not valid UTF-8'),
  });
});

test.each(['deep-breath', 'A deep breath', 'deep_breath', ' Deep Breath ', 'deepBreath'])(
  'the trigger %j is read',
  (trigger) => {
    const given = withPain({ regionCode: 'ribs', triggers: [trigger, 'Gardening'] });
    expect(
      assessCase({ ...given, note: 'A clot', expected: { urgency: 'emergency' } })
    ).toMatchObject({ urgency: 'emergency', ownWords: ['Gardening'] });
  }
);

test('a follow-up sign counts without its parent, and a sign never shown does not', () => {
  expect(assessCase(withPain({ signs: ['deformed'] })).urgency).toBe('emergency');
  expect(assessCase(withPain({ signs: ['contractions'] }))).toMatchObject({
    blocked: false,
    notAsked: ['contractions'],
  });
});

test.each([
  [withPain({ signs: ['swolen'] }), 'pains[0].signs[0]: unknown id "swolen"'],
  [withPain({ regionCode: 'elbow' }), 'unknown id "elbow"'],
  [withPain({ side: 'centre' }), 'pains[0].side is "centre"'],
  [withPain({ intensity: 11 }), 'pains[0].intensity is 11'],
  [withPain({ depth: undefined }), 'pains[0].depth is missing'],
  [{ answers: { age: 17 } }, 'answers.age is 17'],
  [withPain({ triggers: ['breathing in'] }), 'did you mean "deep-breath"?'],
  [withPain({ easedBy: ['moving about', 'movements'] }), 'did you mean "movement"?'],
  [withPain({ newSigns: ['swollen'] }), 'list it in "signs" too'],
  [{ cases: [withPain({})] }, 'unknown id "cases", so the "pains" inside it'],
  [{ pians: withPain({}).pains }, 'unknown id "pians"'],
  [{ anwsers: { fever: true } }, 'unknown id "anwsers"'],
  [{ fever: true }, '"fever" belongs inside "answers"'],
  [withPain({}).pains, 'Case 1: the case: unknown id "regionCode"'],
  [{ pain: [] }, 'unknown id "pain"'],
  [[{}, { answers: { sleep: 'bad' } }], 'Case 2: answers.sleep is "bad"'],
])('a bad case is refused by name (%#)', (given, message) => {
  expect(() => assessCases(given)).toThrow(message);
});

test('docs/rules.md is current (npx tsx scripts/rules-doc.ts)', () => {
  expect(fs.readFileSync('docs/rules.md', 'utf8')).toBe(rulesPage());
});
