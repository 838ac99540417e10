import fc from 'fast-check';

import { PATTERN_WORDS } from '@/config/patterns/words';
import { RELIEF, SAFE_USE } from '@/config/patterns/words/relief';
import { pain, YES_NO_IDS } from '@/services/health/__tests__/people';
import { assess } from '@/services/health/assess';
import { PATTERN_IDS } from '@/types/pattern';

import { reliefFor } from '../relief';

const HEALTHY = {
  ...Object.fromEntries(YES_NO_IDS.map((id) => [id, false])),
  age: 40,
  activity: 'medium',
  'job-posture': 'mixed',
  sleep: 'good',
};

// The table again, apart from the code: tablets, gel and paracetamol. N is no, A is ask first.
// prettier-ignore
const TABLE = {
  'blood-thinners': 'NAA', pregnant: 'NN-', 'recent-birth': 'AA-', 'heart-disease': 'NA-',
  steroids: 'NA-', 'inflammatory-history': 'AA-', quinolone: 'AAA', 'recent-surgery': 'AAA',
  cancer: 'AAA', 'low-weight': 'A-A', 'kidney-disease': 'NAA', 'stomach-ulcer': 'NA-',
  asthma: 'AA-', 'nsaid-reaction': 'NNA', 'liver-disease': 'NAA', 'heavy-drinking': 'NAA',
  'high-blood-pressure': 'AA-', 'past-stroke': 'AA-', 'other-medicines': 'AAA',
};
const COLUMNS = ['tablets', 'gel', 'paracetamol'];
const anyPattern = fc.constantFrom(...PATTERN_IDS);

function relief(id, changes = {}) {
  const input = { answers: { ...HEALTHY, ...changes }, pains: [pain()] };
  const { suggested, askFirst, avoid } = reliefFor(id, input.pains[0], input);
  const names = (list) => list.map(({ medicine }) => medicine);
  return { suggested: names(suggested), askFirst: names(askFirst), avoid: names(avoid) };
}

test('no medicine is suggested against the table', () => {
  const yeses = fc.uniqueArray(fc.constantFrom(...Object.keys(TABLE)), { maxLength: 3 });
  fc.assert(
    fc.property(anyPattern, yeses, (id, ids) => {
      const given = relief(id, Object.fromEntries(ids.map((one) => [one, true])));
      COLUMNS.forEach((medicine, column) => {
        const marks = ids.map((one) => TABLE[one][column]).join('');
        const advised = RELIEF[PATTERN_WORDS[id].relief].suggested.includes(medicine);
        expect(given.suggested.includes(medicine)).toBe(advised && !/[NA]/.test(marks));
        expect(given.askFirst.includes(medicine)).toBe(
          advised && /^[^N]*A[^N]*$/.test(marks)
        );
        expect(given.avoid.includes(medicine)).toBe(marks.includes('N'));
      });
    }),
    { numRuns: 500 }
  );
});

test.each(['age', ...Object.keys(TABLE)])(
  'nothing is suggested while %s is unanswered',
  (open) => {
    for (const id of PATTERN_IDS) {
      expect(relief(id, { [open]: undefined })).toMatchObject({
        suggested: [],
        askFirst: [],
      });
    }
  }
);

test.each([
  ['back-acute', {}, ['tablets']],
  ['knee-arthritis', {}, ['gel', 'tablets']],
  ['knee-arthritis', { age: 78 }, ['gel']],
  ['neck-simple', { 'weight-kg': 46 }, ['gel']],
  ['tension-headache', { 'painkiller-days': 20 }, []],
  ['rotator-cuff', { 'painkiller-days': 4, 'strong-painkillers': true }, []],
  ['sciatica', {}, []],
  ['carpal-tunnel', {}, []],
  ['widespread-pain', {}, []],
  [undefined, {}, []],
])('%s with %j suggests %j', (id, answers, suggested) => {
  expect(relief(id, answers).suggested).toEqual(suggested);
});

test('someone on blood thinners is warned off ibuprofen without asking', () => {
  const titles = (answers) =>
    assess({ answers, pains: [pain()] }).measures.map(({ title }) => title);
  const warning = 'Do not take ibuprofen for this pain';
  expect(titles({ age: 50, 'blood-thinners': true }).slice(0, 3)).toContain(warning);
  expect(titles({ age: 50 })).not.toContain(warning);
});

test('someone who must avoid the tablets is never told how to take them', () => {
  const sore = pain({ durationWeeks: 0 });
  const input = { answers: { ...HEALTHY, 'blood-thinners': true }, pains: [sore] };
  const notes = PATTERN_IDS.flatMap((id) => reliefFor(id, sore, input).notes);
  expect(notes.join()).not.toMatch(/tablets/);
});

test('no dose is given', () => {
  expect(JSON.stringify([RELIEF, SAFE_USE, PATTERN_WORDS])).not.toMatch(
    /\d ?(mg|g|tablets)\b/
  );
});
