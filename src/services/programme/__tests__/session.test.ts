import { canResume, newSession, outcomeOf, resumeWith, withOutcome } from '../session';

const LATE = '2027-01-06T23:52:00.000+01:00';
const AFTER_MIDNIGHT = '2027-01-07T00:02:00.000+01:00';
const MORNING = '2027-01-07T09:00:00.000+01:00';

const exercises = [
  { id: 2, movementId: 'a' },
  { id: 12, movementId: 'b' },
];
const fresh = newSession({ id: 's', programmeId: 'p', kind: 'daily', exercises }, LATE);
const begun = withOutcome(fresh, 2, 'completed', LATE);
const after = (first, second) =>
  withOutcome(withOutcome(fresh, 2, first, LATE), 12, second, AFTER_MIDNIGHT);

test('is done with one exercise completed, on the date when it began', () => {
  expect(after('completed', 'skipped')).toMatchObject({
    status: 'done',
    date: '2027-01-06',
  });
});

test('that was only opened last night begins with its first exercise', () => {
  expect(withOutcome(fresh, 2, 'completed', MORNING).date).toBe('2027-01-07');
});

test('is skipped when nothing was completed', () => {
  expect(after('skipped', 'skipped').status).toBe('skipped');
  expect(after('hurt', 'skipped').status).toBe('skipped');
});

test('takes each exercise once, and keeps its tick at another level', () => {
  expect(withOutcome(begun, 2, 'skipped', LATE)).toBe(begun);
  expect(withOutcome(begun, 999, 'completed', LATE)).toBe(begun);
  expect(outcomeOf(begun, 3)).toBe('completed');
});

test('resumes across midnight, but not the next morning', () => {
  expect([AFTER_MIDNIGHT, MORNING].map((now) => canResume(begun, now))).toEqual([
    true,
    false,
  ]);
});

test('resumes with what was done as it was, and the rest as it is now', () => {
  const now = [
    { id: 1, movementId: 'a' },
    { id: 21, movementId: 'c' },
  ];
  expect(resumeWith(begun, now).exerciseIds).toEqual([2, 21]);
});
