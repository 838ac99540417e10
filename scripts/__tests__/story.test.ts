import { assessCase } from '../assessCases';

const KNEE = { regionCode: 'knee-front', side: 'left' };
const knee = (more = {}) => ({
  ...KNEE,
  painType: 'dull',
  depth: 'deep',
  intensity: 4,
  durationWeeks: 0,
  ...more,
});
const story = (answers, pains, ...events) => assessCase({ answers, pains, events });

it('a clearance with every sign gone leaves no fever behind', () => {
  const after = (clearance) =>
    story(
      { fever: true },
      [],
      { day: 1, clearance },
      { day: 3, pain: knee({ signs: ['swollen'] }) }
    );
  expect(after('same').urgency).toBe('emergency');
  expect(after('gone').urgency).toBe(story({}, [knee({ signs: ['swollen'] })]).urgency);
});

it('a follow-up ticked at a check-in brings its parent', () => {
  const checkIn = { signs: [{ ...KNEE, sign: 'deformed' }] };
  expect(story({}, [knee()], { day: 5, checkIn }).urgency).toBe('emergency');
});

it.each([{ score: { ...KNEE, intensity: 1 } }, { remove: KNEE }])(
  '%j lifts the flag of a 10 only as a correction',
  (event) => {
    const after = (correction) =>
      story({}, [knee({ intensity: 10 })], { day: 1, ...event, correction });
    expect(after(false).blocked).toBe(true);
    expect(after(true).blocked).toBe(false);
  }
);

it('a corrected pain takes back the signs that it leaves out', () => {
  const after = (correction) =>
    story({}, [knee({ signs: ['hot-or-red'] })], { day: 0, pain: knee(), correction });
  expect(after(false).blocked).toBe(true);
  expect(after(true).blocked).toBe(false);
});

it('refuses a correction of what cannot be corrected', () => {
  expect(() => story({}, [], { day: 1, clearance: 'same', correction: true })).toThrow(
    '"correction" goes with pain, answers, score or remove'
  );
});
