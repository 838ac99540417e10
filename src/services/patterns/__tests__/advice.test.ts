import { PATTERN_WORDS } from '@/config/patterns/words';
import { pain } from '@/services/health/__tests__/people';
import { PATTERN_IDS } from '@/types/pattern';

import { adviceFor } from '../advice';
import { headlineOf } from '../headline';
import { whyItFits } from '../reasons';
import { TEXTBOOK } from './textbook';

function advice(id, changes = {}, answers = {}) {
  const { pains, answers: usual } = TEXTBOOK[id];
  const input = {
    answers: { ...usual, ...answers },
    pains: [{ ...pains[0], ...changes }],
  };
  return adviceFor(id, input.pains[0], input);
}
const tips = (...given) => {
  const { helps, easesNow } = advice(...given);
  return [...helps, ...easesNow].join('. ');
};

test.each(PATTERN_IDS)(
  '%s says why it fits and what to do, and never "you have"',
  (id) => {
    const input = TEXTBOOK[id];
    const { helps, easesNow, daily } = advice(id);
    expect(whyItFits(id, input.pains[0], input)).not.toContain(
      'This can cause pain here'
    );
    expect(helps.length).toBeGreaterThan(1);
    expect(easesNow.length).toBeGreaterThan(0);
    expect(daily.split(' ').length).toBeLessThanOrEqual(6);
    expect(headlineOf(id, input.pains[0])).toMatchObject({
      lead: 'Pain like this is often',
      note: 'Only an examination can tell for sure.',
    });
  }
);

test('no two patterns give the same advice', () => {
  const all = PATTERN_IDS.map((id) => JSON.stringify(advice(id).helps));
  expect(new Set(all).size).toBe(PATTERN_IDS.length);
});

test('the reasons are the person’s own, the strongest first', () => {
  const input = TEXTBOOK['plantar-heel'];
  expect(whyItFits('plantar-heel', input.pains[0], input)).toEqual([
    'It is worse with first steps of the day and with standing',
    'It stabs',
    'You stand for most of the day',
    'This is a common cause of pain here',
  ]);
});

test('a fresh injury gets first aid, and only later the work that builds it up', () => {
  expect(tips('calf-strain', { durationWeeks: 0 })).toMatch(/rest it, cool it/);
  expect(tips('calf-strain', { durationWeeks: 0 })).not.toMatch(/heel raises/);
  expect(tips('calf-strain', { durationWeeks: 4 })).toMatch(/heel raises/);
});

test.each([
  [
    'weight, unless heavy',
    /weight/,
    ['knee-arthritis', {}, { 'weight-kg': 100, 'height-cm': 170 }],
    ['knee-arthritis'],
  ],
  [
    'the good side, with two sore hips',
    /side that does not hurt/,
    ['hip-arthritis'],
    ['hip-arthritis', { side: 'both' }],
  ],
  [
    'ice, for a foot with diabetes',
    /cold pack/,
    ['plantar-heel'],
    ['plantar-heel', {}, { diabetes: true }],
  ],
  [
    'strength work, after an operation',
    /Strengthen/,
    ['rotator-cuff'],
    ['rotator-cuff', {}, { 'recent-surgery': true }],
  ],
])('nothing is said of %s', (_, words, fits, doesNotFit) => {
  expect(tips(...fits)).toMatch(words);
  expect(tips(...doesNotFit)).not.toMatch(words);
});

test.each(PATTERN_IDS)('a worsening %s is never told to wait or to skip a test', (id) => {
  const given = advice(id, { signs: ['getting-worse'] });
  const { expect: usualCourse, noTests } = PATTERN_WORDS[id];
  expect(given.expect).not.toContain(usualCourse);
  expect(given.cause).not.toContain(String(noTests));
  expect(given.whenToGo).toMatch(/time to see a doctor/);
  expect(given.daily).toBeUndefined();
});

test('a pattern that needs a doctor is not talked down to a physiotherapist', () => {
  expect(advice('frozen-shoulder').whenToGo).toMatch(/see a doctor/i);
  expect(advice('rotator-cuff').whenToGo).toMatch(/time to see a physiotherapist/);
});

test('a pattern’s own reason to be seen stays when a rule asks for the visit', () => {
  expect(advice('migraine').whenToGo).toMatch(/time to see a doctor.*combined pill/);
});

test('with no pattern, the place’s own advice is given', () => {
  const back = pain();
  expect(
    adviceFor(undefined, back, { answers: { age: 40 }, pains: [back] })
  ).toMatchObject({
    helps: ['Stay active, with short walks', 'Change position often'],
    expect: undefined,
    sooner: expect.stringContaining('numb between your legs'),
  });
});

test('a knee that may be the replaced one is not left at arthritis', () => {
  const knee = pain({ regionCode: 'knee-inner', durationWeeks: 104 });
  const input = { answers: { age: 74, 'knee-replaced': true }, pains: [knee] };
  expect(adviceFor('knee-arthritis', knee, input).whenToGo).toMatch(/replaced joint/);
});
