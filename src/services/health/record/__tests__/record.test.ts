import { answersCorrected } from '../answers';
import { answersToReconfirm, isCheckInDue } from '../checkIn';
import { cleared } from '../clearance';
import { dismissed, restored } from '../measures';
import { parseRecord, watchedPains } from '../record';
import { flagReport } from '../report';
import { painCorrected, signsCorrected } from '../signs';
import { painIn, Person } from './support';

const BACK = painIn('lower-back');
const CALF = painIn('calf');
const FEVER = { fever: true, 'fever-back-pain': true, 'fever-very-unwell': false };
const BLADDER = { 'bladder-change': true, 'bladder-back-pain': true };

const withClot = () => new Person().marks(CALF, ['swollen', 'hot-or-red']);

describe('a flag', () => {
  it('outlives its entry, and the pain being described again without it', () => {
    expect(withClot().deletesEntry().waits(400).blocked).toBe(true);
    expect(withClot().marks(CALF).checksIn().blocked).toBe(true);
  });

  it('stays when the sign has passed, and goes when the answer was a mistake', () => {
    const person = new Person(FEVER).answers({ fever: false });
    expect(person.blocked).toBe(true);
    person.does((record, present) => answersCorrected(record, { fever: false }, present));
    expect(person.blocked).toBe(false);
  });

  it('drops to what is left when only a follow-up was wrong', () => {
    const person = new Person(BLADDER).does((record, present) =>
      answersCorrected(record, { 'bladder-back-pain': false }, present)
    );
    expect(person.blocked).toBe(true);
    expect(person.assessment.urgency).not.toBe('emergency');
  });

  it('goes with its mistaken signs, and leaves other flags', () => {
    const wrong = (['swollen', 'hot-or-red'] as const).map((sign) => ({ ...CALF, sign }));
    expect(withClot().does((record) => signsCorrected(record, wrong)).blocked).toBe(
      false
    );
    expect(
      withClot()
        .answers({ 'weight-loss': true })
        .does((record) => signsCorrected(record, wrong)).blocked
    ).toBe(true);
  });

  it('that rests on a pain alone goes once the pain is removed and called a mistake', () => {
    const tendon = painIn('achilles');
    const person = new Person({ quinolone: true }).marks(tendon);
    const disown = () => person.does((record, now) => painCorrected(record, tendon, now));
    expect(disown().blocked).toBe(true);
    expect(person.deletesEntry().blocked).toBe(true);
    expect(disown().blocked).toBe(false);
  });
});

describe('clearance', () => {
  it('lets someone cleared for a fever with back pain go on to mark that pain', () => {
    const person = new Person(FEVER).isCleared().answers({ diabetes: true }).marks(BACK);
    expect(person.blocked).toBe(false);
    expect(person.record.clearances).toMatchObject([
      { clearedAt: '2027-01-04T09:00:00.000Z' },
    ]);
  });

  it('does not cover a new flag, a higher urgency or the other leg', () => {
    expect(new Person(FEVER).isCleared().answers(BLADDER).blocked).toBe(true);
    expect(new Person({ 'weight-loss': true }).isCleared().marks(BACK).blocked).toBe(
      true
    );
    const person = withClot().isCleared();
    const right = { ...CALF, side: 'right' } as const;
    person.present = { ...person.present, pains: [CALF, right] };
    const signs = (['swollen', 'hot-or-red'] as const).map((sign) => ({
      ...right,
      sign,
    }));
    expect(person.checksIn({ signs }).blocked).toBe(true);
  });

  it('ends when it has got worse, or has gone and come back', () => {
    const clearedFever = () => new Person(FEVER).isCleared().waits(3);
    expect(clearedFever().checksIn().blocked).toBe(false);
    expect(clearedFever().checksIn({ redFlags: ['fever'] }).blocked).toBe(true);
    expect(clearedFever().answers({ fever: false }).answers(FEVER).blocked).toBe(true);
    expect(
      withClot()
        .isCleared()
        .checksIn({ signs: [{ ...CALF, sign: 'getting-worse' }] }).blocked
    ).toBe(true);
  });

  it('of a red flag ends when the pain is getting worse, in the sheet or the check-in', () => {
    const seen = () => new Person({ 'night-pain': true }).marks(BACK).isCleared();
    expect(seen().checksIn({ signs: [{ ...BACK, sign: 'getting-worse' }] }).blocked).toBe(
      true
    );
    const person = seen().marks(BACK, ['getting-worse']);
    expect(person.blocked).toBe(true);
    expect(person.isCleared().marks(BACK, ['getting-worse']).blocked).toBe(false);
    expect(person.waits(2).marks(BACK, ['getting-worse']).blocked).toBe(true);
  });

  it('holds through an edit of the pain, but not for the same signs months later', () => {
    const person = withClot().isCleared();
    expect(person.marks(CALF, ['swollen', 'hot-or-red']).blocked).toBe(false);
    expect(person.waits(90).marks(CALF, ['swollen', 'hot-or-red']).blocked).toBe(true);
  });

  it('leaves a flag that was raised after the person read the screen', () => {
    const person = new Person(FEVER);
    const flagIds = person.record.flags.map(({ id }) => id);
    person
      .answers({ 'weight-loss': true })
      .does((record, now) =>
        cleared(record, { flagIds, examined: false, fresh: {} }, now)
      );
    expect(person.blocked).toBe(true);
  });

  it('of an emergency needs an examination and fresh answers', () => {
    expect(() => new Person(BLADDER).isCleared('gone', false)).toThrow(/examine/);
    expect(() => new Person(BLADDER).isCleared('worse')).toThrow(/still needs help/);
    expect(new Person(BLADDER).isCleared('same').blocked).toBe(false);
    expect(new Person(BLADDER).isCleared().record.answers['bladder-change']).toBe(false);
  });

  it('is refused while the chest still feels crushed', () => {
    const person = new Person().marks(painIn('chest'), ['chest-pressure']);
    expect(() => person.isCleared('same')).toThrow(/still needs help/);
    expect(person.isCleared('gone').blocked).toBe(false);
  });
});

describe('the check-in', () => {
  const isDue = ({ record, present }: Person) => isCheckInDue(record, present);

  it('falls due after a week', () => {
    const person = new Person().checksIn();
    expect(isDue(person.waits(6))).toBe(false);
    expect(isDue(person.waits(1))).toBe(true);
    expect(isDue(person.checksIn())).toBe(false);
  });

  it.each([
    [6, false],
    [7, true],
  ])('after a feedback of %i from a start of 5: %s', (painNow, due) => {
    const person = new Person().checksIn().waits(1);
    const createdAt = person.present.now.toISOString();
    person.present.feedback = [{ createdAt, painNow, startPain: 5 }];
    expect(isDue(person)).toBe(due);
    expect(isDue(person.checksIn())).toBe(false);
  });

  it('falls due when a pregnancy brings signs that were never asked', () => {
    expect(isDue(new Person().marks(BACK).checksIn().answers({ pregnant: true }))).toBe(
      true
    );
  });

  it('reconfirms a dated answer, which lifts no flag', () => {
    const person = new Person({ quinolone: true }).marks(painIn('achilles')).waits(60);
    expect(answersToReconfirm(person.record, person.present.now)).toEqual(['quinolone']);
    person.checksIn({ reconfirmed: { quinolone: false } });
    expect(answersToReconfirm(person.record, person.present.now)).toEqual([]);
    expect(person.blocked).toBe(true);
  });

  it('still covers a pain that is exercised after its entry is gone', () => {
    const { record, present } = new Person().marks(CALF).waits(14);
    expect(watchedPains(record, null, [CALF], present.now)).toMatchObject([
      { regionCode: 'calf', durationWeeks: 5 },
    ]);
    expect(watchedPains(record, null, [], present.now)).toEqual([]);
  });
});

describe('dismissal', () => {
  const titles = ({ assessment }: Person) =>
    assessment.measures.map(({ title }) => title);
  const dismissFirst = (person: Person) =>
    person.does((record) =>
      person.assessment.measures.slice(0, 1).reduce(dismissed, record)
    );

  it('lasts until an answer that the rule read changes', () => {
    const person = new Person({ sleep: 'poor' });
    const [sleep] = titles(person);
    dismissFirst(person).answers({ smoker: true });
    expect(titles(person)).not.toContain(sleep);
    expect(
      titles(person.answers({ sleep: 'good' }).answers({ sleep: 'poor' }))
    ).toContain(sleep);
  });

  it('can be undone', () => {
    const person = new Person({ sleep: 'poor' });
    const before = titles(person);
    dismissFirst(person).does((record) =>
      person.assessment.dismissed.reduce(restored, record)
    );
    expect(titles(person)).toEqual(before);
  });

  it('is not possible for an urgent card', () => {
    expect(dismissFirst(new Person(FEVER)).assessment.urgency).toBe('today');
  });
});

it('reports each red flag as present, cleared, denied or unanswered', () => {
  const person = new Person({ ...FEVER, numbness: false }).waits(1).isCleared();
  const rows = flagReport(person.waits(1).answers({ 'recent-trauma': true }).record);
  expect(
    Object.fromEntries(
      rows.map(({ key, status, at }) => [key, [status, at?.slice(0, 10)]])
    )
  ).toMatchObject({
    numbness: ['denied', '2027-01-04'],
    fever: ['cleared', '2027-01-05'],
    'recent-trauma': ['present', '2027-01-06'],
    'night-pain': ['unanswered', undefined],
  });
});

it('refuses a damaged or newer record instead of starting afresh', () => {
  expect(() => parseRecord('{"version":1}')).toThrow(/flags/);
  expect(() => parseRecord('{"version":2}')).toThrow(/newer version/);
});

describe('a clearance says nothing of what comes later', () => {
  const TODAY = { durationWeeks: 0, durationDays: 0, side: 'centre' } as const;

  it('not of an emergency sign that is ticked again with a new pain', () => {
    const person = new Person({ age: 66 }).marks(painIn('neck'), ['stroke-signs']);
    person.isCleared('same').waits(25).marks(painIn('upper-arm'), ['stroke-signs']);
    expect(person.assessment.urgency).toBe('emergency');
  });

  it('not of a chest pain that begins after a fever', () => {
    const person = new Person({ age: 62, 'heart-disease': true, ...FEVER }).isCleared();
    person.waits(5).marks(painIn('chest', { ...TODAY, intensity: 6 }));
    expect(person.assessment.urgency).toBe('today');
  });

  it('not of a second chest pain', () => {
    const person = new Person({ age: 58 });
    person.marks(painIn('chest', { ...TODAY, intensity: 7 })).isCleared();
    person
      .waits(21)
      .marks(painIn('chest', { ...TODAY, painType: 'radiating', intensity: 8 }));
    expect(person.assessment.urgency).toBe('emergency');
  });
});
