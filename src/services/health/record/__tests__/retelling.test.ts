import { correctAnswers, takeBackTick } from '../corrections';
import { flagReport } from '../report';
import { painIn, Person } from './support';

const BACK = painIn('lower-back');
const NECK = painIn('neck');
const KNEE = painIn('knee-front', { durationWeeks: 0 });
const HOT = ['swollen', 'hot-or-red'];
const FEVER = { fever: true, 'fever-back-pain': false, 'fever-very-unwell': false };
const BLADDER = { 'bladder-change': true, 'bladder-back-pain': false };

const reported = (person, key) =>
  flagReport(person.record).find((row) => row.key === key);

describe('a warning that is told again', () => {
  it('is a new report when a cleared fever is answered yes once more', () => {
    const person = new Person(FEVER).isCleared().waits(20).answers({ fever: true });
    expect(person.blocked).toBe(true);
    expect(person.does(takeBackTick, { answer: 'fever' }).blocked).toBe(false);
  });

  it('is none when cleared night pain stays answered yes', () => {
    const night = { 'night-pain': true };
    expect(new Person(night).isCleared().waits(20).answers(night).blocked).toBe(false);
  });

  it('is current when only its follow-up changes', () => {
    const person = new Person(FEVER).waits(10).answers({ 'fever-very-unwell': true });
    expect(person.urgency).toBe('emergency');
    expect(person.standing.inDoubt).toEqual([]);
  });

  it('takes its new date while the first flag still stands', () => {
    const person = new Person().marks(NECK, ['stroke-signs']).waits(25);
    person.checksIn({ signs: [['stroke-signs', NECK]] });
    expect(person.standing.measures[0].reason).toContain('you have a drooping face');
    expect(reported(person, 'stroke-signs').at).toMatch(/^2027-01-29/);

    person.does(takeBackTick, { sign: 'stroke-signs' });
    expect(person.urgency).toBe('emergency');
    expect(reported(person, 'stroke-signs').at).toMatch(/^2027-01-04/);
  });
});

describe('an old red flag', () => {
  it('keeps its own date in a flag that a later pain raised', () => {
    const person = new Person(FEVER).isCleared().waits(5).marks(KNEE, HOT).waits(3);
    expect(person.quoted).toContain('fever or shivers on 4 Jan 2027');
    expect(reported(person, 'fever').at).toMatch(/^2027-01-04/);
  });

  it('about the bladder is asked again before a new pain makes it an emergency', () => {
    const person = new Person(BLADDER).isCleared().waits(40).marks(BACK);
    expect(person.standing.inDoubt).toEqual([{ answer: 'bladder-change' }]);
    expect(person.copy().checksIn({ stillTrue: true }).urgency).toBe('emergency');
    expect(person.checksIn({ stillTrue: false }).blocked).toBe(false);
  });

  it('is in doubt again when a yes to "still true" is taken back', () => {
    const person = new Person(FEVER).isCleared().waits(20).marks(KNEE, ['swollen']);
    person.checksIn({ stillTrue: true }).does(takeBackTick, { answer: 'fever' });
    expect(person.record.flags).toEqual([]);
    expect(person.standing.inDoubt).toEqual([{ answer: 'fever' }]);
  });
});

describe('a correction', () => {
  it('of a follow-up brings back the clearance of its red flag', () => {
    const person = new Person(BLADDER).isCleared().answers({ 'bladder-back-pain': true });
    expect(person.urgency).toBe('emergency');
    expect(person.does(correctAnswers, { 'bladder-back-pain': false }).blocked).toBe(
      false
    );
  });

  it('of something else leaves a flag whose rule has since been narrowed', () => {
    const person = new Person({ 'weight-loss': true });
    person.record.flags[0].rules['stroke-signs'] = 'emergency';
    person.does(correctAnswers, { 'weight-loss': false });
    expect(person.rules).toEqual(['stroke-signs']);
  });

  it('of a score leaves the flag of a sign that has passed', () => {
    const person = new Person().marks(NECK, ['stroke-signs']).waits(7);
    const mended = { ...NECK, durationWeeks: 4, intensity: 3 };
    expect(person.marks(mended, [], { isCorrection: true }).urgency).toBe('emergency');
  });
});

it('a sign that was told with no pain ends when a sheet denies it', () => {
  const person = new Person().checksIn({ signs: [['limb-weakness']] }).isCleared();
  expect(person.waits(200).marks(BACK).blocked).toBe(false);
});

it('a cleared, lasting sign is asked again only when a later pain would make it urgent', () => {
  const person = new Person({ age: 66 }).marks(BACK, ['unsteady'], {
    newSigns: ['unsteady'],
  });
  person.isCleared().waits(60).checksIn();
  expect(person.owesCheckIn).toBe(false);

  person.marks({ ...NECK, durationWeeks: 0 });
  expect(person.record.flags).toEqual([]);
  expect(person.quoted).toContain('clumsy (as of 4 Jan 2027)');
  expect(person.copy().checksIn({ stillTrue: true }).urgency).toBe('emergency');
  expect(person.checksIn({ stillTrue: false }).blocked).toBe(false);
});
