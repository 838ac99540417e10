import { assess, findingsFor, toAssessment } from '../assess';
import { excludedTags, startsAtLevelOne } from '../exclusions';
import {
  deeperGroupsFor,
  expiredAnswers,
  nextStep,
  stepsFor,
  withAnswers,
} from '../questionnaire';
import { bringsNewSigns, signLists } from '../signLists';
import { pain } from './people';

const finding = (code, answers, ...pains) =>
  findingsFor({ answers, pains }).find((one) => one.code === code);
const calf = pain({
  regionCode: 'calf',
  side: 'right',
  signs: ['swollen', 'hot-or-red'],
});

test('a reason is made from what the person said', () => {
  expect(assess({ answers: {}, pains: [calf] }).measures[0].reason).toMatch(
    /^You described a dull ache in your right calf. The area is hot or red, and it is swollen. .* blood clot.$/
  );
  expect(finding('leg-clot-signs', { 'recent-surgery': true }, calf)).toMatchObject({
    answers: ['recent-surgery'],
    signs: [
      { sign: 'hot-or-red', regionCode: 'calf', side: 'right' },
      { sign: 'swollen', regionCode: 'calf', side: 'right' },
    ],
  });
});

test('rules that ask for one visit share a card, and an emergency stands alone', () => {
  const { measures } = assess({
    answers: { fever: true, 'bladder-change': true, sleep: 'poor' },
    pains: [pain({ durationWeeks: 20 })],
  });
  expect(measures.map(({ title }) => title)).toEqual(['Call the emergency number now']);
  expect(measures[0].more.told.join(' ')).toMatch(/fever/);
  expect(measures[0].steps.join(' ')).not.toMatch(/Ring your doctor/);
});

test('a routine visit is not offered for a pain that an urgent visit will examine', () => {
  const jaw = pain({ regionCode: 'jaw', triggers: ['chewing'] });
  const visits = (...pains) =>
    assess({ answers: { age: 66 }, pains }).measures.flatMap(({ visit }) => visit ?? []);
  expect(visits(jaw)).toEqual(['dentist']);
  expect(visits(jaw, pain({ regionCode: 'forehead' }))).toEqual(['urgent-care']);
  expect(visits(jaw, calf)).toEqual(['urgent-care', 'dentist']);
});

test('with back pain, numbness between the legs and stroke signs each have their own line', () => {
  const [, aboutPerson] = signLists(pain(), { age: 75 });
  expect(aboutPerson.items.map(({ sign }) => sign)).toEqual(
    expect.arrayContaining(['saddle-numbness', 'stroke-signs'])
  );
});

test('reassurance returns once the urgent findings are cleared', () => {
  const findings = findingsFor({ answers: { fever: true }, pains: [pain()] });
  const codes = (some) => toAssessment(some).measures.map(({ code }) => code);
  expect(codes(findings)).toEqual(['fever-with-back-pain']);
  expect(codes(findings.filter(({ urgency }) => urgency === 'self-care'))).toEqual([
    'keep-moving-back',
  ]);
});

test('back pain on the map outweighs a follow-up answered no', () => {
  const answers = { 'bladder-change': true, 'bladder-back-pain': false };
  expect(assess({ answers, pains: [] }).urgency).toBe('this-week');
  expect(assess({ answers, pains: [pain()] }).urgency).toBe('emergency');
});

test('becoming pregnant re-reads a pain, and brings signs to ask', () => {
  const pains = [pain({ regionCode: 'abdomen' })];
  expect(assess({ answers: {}, pains }).blocked).toBe(false);
  expect(assess({ answers: { pregnant: true }, pains }).urgency).toBe('today');
  expect(bringsNewSigns({}, { pregnant: true }, pains)).toBe(true);
  expect(bringsNewSigns({}, { sleep: 'poor' }, pains)).toBe(false);
});

test('a healthy person meets 13 screens, and a yes gets its follow-up at once', () => {
  expect(stepsFor({})).toHaveLength(13);
  const answers = { age: 50, 'night-pain': false, fever: true };
  expect(nextStep(answers).id).toBe('fever-back-pain');
  expect(withAnswers({ ...answers, 'fever-back-pain': true }, { fever: false })).toEqual({
    ...answers,
    fever: false,
  });
});

test('a raised PHQ-2 leads to the question on self-harm', () => {
  const { steps } = deeperGroupsFor({}, []).find(({ id }) => id === 'mood');
  expect(nextStep({ 'phq-interest': 1, 'phq-mood': 2 }, steps).id).toBe('self-harm');
  expect(nextStep({ 'phq-interest': 1, 'phq-mood': 1 }, steps).id).toBe('gad-nervous');
});

test('a dated yes runs out on its day', () => {
  const on = (day) =>
    expiredAnswers({ quinolone: true }, { quinolone: '2026-01-01' }, new Date(day));
  expect([on('2026-03-01'), on('2026-03-02')]).toEqual([[], ['quinolone']]);
});

test('history removes unsuitable exercises, and a healthy person loses none', () => {
  expect(excludedTags({ age: 50 }, [pain()])).toEqual([]);
  expect(excludedTags({ osteoporosis: true }, [])).toContain('deep-spinal-bend');
  expect(excludedTags({ quinolone: true }, [])).toEqual(['tendon-load']);
  expect(excludedTags({}, [pain({ painType: 'radiating', intensity: 8 })])).toEqual([
    'nerve-tension',
  ]);
  expect([{ age: 50 }, { 'heart-disease': true }].map(startsAtLevelOne)).toEqual([
    false,
    true,
  ]);
});
