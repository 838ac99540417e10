import { describePain } from '@/services/pain/changes';
import { compareMaps } from '@/services/pain/compare';
import { durationPhrase } from '@/services/pain/duration';
import { entriesIn, toldLabel } from '@/services/pain/history';
import { dayAndTime } from '@/utils/dates';

import { causesToReconfirm } from '../checkInDue';
import { applyClearance } from '../clearance';
import { correctAnswers, disownPain, takeBackTick } from '../corrections';
import { restoreFindings } from '../dismissals';
import { personNow } from '../person';
import { flagReport } from '../report';
import { heldSigns } from '../sheet';
import { painIn, Person } from './support';

const BACK = painIn('lower-back');
const CALF = painIn('calf');
const KNEE = painIn('knee-front');
const TODAY = { durationWeeks: 0, durationDays: 0 };
const chest = (more) => painIn('chest', { ...TODAY, side: 'centre', ...more });
const FEVER = { fever: true, 'fever-back-pain': true, 'fever-very-unwell': false };
const BLADDER = { 'bladder-change': true, 'bladder-back-pain': true };
const CLOT = ['swollen', 'hot-or-red'];

const withClot = () => new Person().marks(CALF, CLOT);

describe('a flag', () => {
  it('outlives its pain, and the pain being described again without it', () => {
    expect(withClot().removes(CALF).waits(400).blocked).toBe(true);
    expect(withClot().marks(CALF).checksIn().blocked).toBe(true);
  });

  it('stays when the sign has passed, and goes when the answer was a mistake', () => {
    const person = new Person(FEVER).answers({ fever: false });
    expect(person.blocked).toBe(true);
    expect(person.does(correctAnswers, { fever: false }).blocked).toBe(false);
  });

  it('drops to what is left when only a follow-up was wrong', () => {
    const person = new Person(BLADDER).does(correctAnswers, {
      'bladder-back-pain': false,
    });
    expect(person.urgency).toBe('this-week');
  });

  it('goes with its mistaken signs, and leaves other flags', () => {
    const takeBack = (person) =>
      CLOT.reduce((one, sign) => one.does(takeBackTick, { sign, place: CALF }), person);
    expect(takeBack(withClot()).blocked).toBe(false);
    expect(takeBack(withClot().answers({ 'weight-loss': true })).blocked).toBe(true);
  });

  it('that rests on a pain alone goes once the pain is removed and called a mistake', () => {
    const tendon = painIn('achilles');
    const person = new Person({ quinolone: true }).marks(tendon);
    const { id } = person.painAt(tendon);
    expect(person.does(disownPain, id).blocked).toBe(true);
    expect(person.removes(tendon).blocked).toBe(true);
    expect(person.does(disownPain, id).blocked).toBe(false);
  });

  it('that rests on a score goes when the score is corrected, not when it falls', () => {
    const flagged = () => new Person().marks({ ...KNEE, ...TODAY, intensity: 10 });
    const mild = { ...KNEE, ...TODAY, intensity: 1 };
    expect(flagged().marks(mild).blocked).toBe(true);
    expect(flagged().marks(mild, [], { isCorrection: true }).blocked).toBe(false);
  });

  it('for a cleared pain that came back outlasts a correction of something else', () => {
    const person = new Person({ age: 58, sleep: 'poor' }).marks(chest({ intensity: 7 }));
    [2, 7, 2].reduce((one, score) => one.scores(chest(), score), person.isCleared());
    expect(person.does(correctAnswers, { sleep: 'good' }).urgency).toBe('emergency');
  });

  it('says nothing that time has made untrue', () => {
    const person = new Person(FEVER).marks({ ...KNEE, ...TODAY, intensity: 10 });
    expect(person.quoted).toMatch(/(since|began) today/);
    expect(person.waits(15).quoted).not.toMatch(/(since|began) today|you have a fever/);
  });
});

describe('clearance', () => {
  it('lets someone cleared for a fever with back pain go on to mark that pain', () => {
    const person = new Person(FEVER).isCleared().marks(BACK);
    expect(person.blocked).toBe(false);
    expect(person.record.clearances[0].clearedAt).toMatch(/^2027-01-04/);
  });

  it('does not cover a new flag, a higher urgency or the other leg', () => {
    expect(new Person(FEVER).isCleared().answers(BLADDER).blocked).toBe(true);
    expect(new Person({ 'weight-loss': true }).isCleared().marks(BACK).blocked).toBe(
      true
    );
    const right = { ...CALF, side: 'right' };
    expect(withClot().isCleared().marks(right, CLOT).blocked).toBe(true);
  });

  it('does not cover an emergency sign that is ticked again', () => {
    const neck = painIn('neck');
    const cleared = () =>
      new Person({ age: 66 }).marks(neck, ['stroke-signs']).isCleared('same');
    expect(cleared().blocked).toBe(false);
    expect(cleared().waits(25).marks(painIn('upper-arm'), ['stroke-signs']).urgency).toBe(
      'emergency'
    );
    expect(cleared().marks(neck, ['stroke-signs']).urgency).toBe('emergency');
  });

  it('does not cover a chest pain that begins after a fever, or was never mentioned', () => {
    const cleared = () =>
      new Person({ age: 62, 'heart-disease': true, ...FEVER }).isCleared();
    const alone = new Person({ age: 62, 'heart-disease': true });
    const pain = chest({ intensity: 6 });
    expect(alone.marks(pain).urgency).toBe('today');
    expect(cleared().waits(5).marks(pain).urgency).toBe('today');
    expect(cleared().marks({ ...pain, durationWeeks: 1 }).urgency).toBe('today');
  });

  it.each([
    [
      'begins again',
      (person) => person.marks(chest({ intensity: 8, painType: 'radiating' })),
    ],
    ['is stronger', (person) => person.scores(chest(), 8)],
    ['eases and returns', (person) => person.scores(chest(), 2).scores(chest(), 7)],
  ])('does not cover a cleared chest pain that %s', (name, change) => {
    const person = new Person({ age: 58 }).marks(chest({ intensity: 7 })).isCleared();
    expect(person.waits(name === 'begins again' ? 21 : 2).blocked).toBe(false);
    expect(change(person).urgency).toBe('emergency');
  });

  it('ends when it is ticked again, has got worse, or has gone and come back', () => {
    const fever = () => new Person(FEVER).isCleared().waits(3);
    expect(fever().checksIn().blocked).toBe(false);
    expect(fever().checksIn({ redFlags: ['fever'] }).blocked).toBe(true);
    expect(fever().answers({ fever: false }).answers(FEVER).blocked).toBe(true);
    const worse = { signs: [['getting-worse', CALF]] };
    expect(withClot().isCleared().checksIn(worse).blocked).toBe(true);
    const night = new Person({ 'night-pain': true }).marks(BACK).isCleared();
    expect(night.marks(BACK, ['getting-worse']).blocked).toBe(true);
  });

  it('holds while a lasting sign stays ticked through edits and scores', () => {
    const person = withClot().isCleared().waits(40).scores(CALF, 5);
    const pain = { ...person.painAt(CALF), intensity: 3 };
    const { signs } = heldSigns(person.life, { formId: 'edit', pain, editing: pain });
    expect(signs).toEqual(CLOT);
    expect(person.marks(pain, signs).blocked).toBe(false);
    expect(person.painAt(CALF).signs).toEqual(CLOT);
    expect(person.marks(pain).marks(pain, CLOT).blocked).toBe(true);
  });

  it('leaves a flag that was raised after the person read the screen', () => {
    const person = new Person(FEVER);
    const flagIds = person.record.flags.map(({ id }) => id);
    person.answers({ 'weight-loss': true });
    expect(
      person.does(applyClearance, { flagIds, examined: false, fresh: {} }).blocked
    ).toBe(true);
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

describe('a tick that is taken back leaves all as it was', () => {
  it('on a knee that has locked for years', () => {
    const person = new Person().marks({ ...KNEE, durationWeeks: 260 }, [
      'locks-or-gives-way',
    ]);
    const before = person.waits(8).rules;
    expect(person.checksIn({ signs: [['locks-or-gives-way', KNEE]] }).blocked).toBe(true);
    person.does(takeBackTick, { sign: 'locks-or-gives-way', place: KNEE });
    expect(person.rules).toEqual(before);
  });

  it('on night pain that was cleared', () => {
    const answers = { 'night-pain': true, 'night-pain-spine': false };
    const person = new Person(answers).isCleared().waits(8);
    expect(person.checksIn({ redFlags: ['night-pain'] }).blocked).toBe(true);
    person
      .answers({ 'night-pain-spine': true })
      .does(takeBackTick, { answer: 'night-pain' });
    expect(person.blocked).toBe(false);
    expect(person.record.answers).toMatchObject(answers);
  });
});

describe('a passing fact', () => {
  const oldFever = () =>
    new Person({ fever: true })
      .isCleared()
      .waits(20)
      .marks({ ...KNEE, ...TODAY }, CLOT);

  it('still counts until it is asked again, and is quoted under its date', () => {
    const person = oldFever();
    expect(person.urgency).toBe('emergency');
    expect(causesToReconfirm(person.life)).toEqual([{ answer: 'fever' }]);
    expect(person.quoted).toContain('you had a fever or shivers on 4 Jan 2027');
    expect(person.quoted).not.toContain('you have a fever');
    expect(() => person.isCleared()).toThrow(/still true/);
  });

  it('supports nothing once denied, and is a new report if confirmed', () => {
    expect(oldFever().checksIn({ stillTrue: false }).urgency).toBe('today');
    const confirmed = oldFever().checksIn({ stillTrue: true });
    expect(confirmed.answers({ fever: false }).urgency).toBe('emergency');
  });

  it('such as "getting worse" is asked again three weeks on', () => {
    const person = new Person().checksIn().marks(BACK, ['getting-worse']);
    expect(person.quoted).toContain('it is getting worse');
    person.waits(21).scores(BACK, 1);
    expect(person.quoted).not.toContain('it is getting worse');
    expect(causesToReconfirm(person.life)).toMatchObject([{ sign: 'getting-worse' }]);
    expect(person.checksIn({ stillTrue: false }).quoted).not.toContain('getting worse');
  });
});

describe('the check-in', () => {
  it('makes only the ticked sign new', () => {
    const neck = painIn('neck', { durationWeeks: 260 });
    const person = new Person({ age: 68 }).marks(neck, ['after-injury']).waits(7);
    expect(person.checksIn({ signs: [['morning-stiffness', neck]] }).urgency).toBe(
      'routine'
    );
  });

  it('takes a sign about the person with no pain mapped', () => {
    expect(new Person().checksIn({ signs: [['breathless']] }).urgency).toBe('emergency');
  });

  it('falls due after a week', () => {
    const person = new Person().checksIn();
    expect(person.waits(6).owesCheckIn).toBe(false);
    expect(person.waits(1).owesCheckIn).toBe(true);
    expect(person.checksIn().owesCheckIn).toBe(false);
  });

  it.each([
    [4, 5, false],
    [4, 6, true],
    [9, 9, true],
  ])('after a score of %i, then %i, is due: %s', (intensity, score, due) => {
    const marked = () =>
      new Person()
        .marks({ ...BACK, intensity })
        .checksIn()
        .waits(1);
    expect(marked().scores(BACK, score).owesCheckIn).toBe(due);
    const person = marked();
    person.life.feedback = [{ createdAt: person.life.now, painNow: score }];
    expect(person.owesCheckIn).toBe(due);
    expect(person.waits(1).removes(BACK).owesCheckIn).toBe(due);
  });

  it('comes once a day at most for scores', () => {
    const person = new Person().marks(BACK).checksIn().scores(BACK, 6).checksIn();
    expect(person.scores(BACK, 8).waits(1).owesCheckIn).toBe(false);
    expect(person.scores(BACK, 10).owesCheckIn).toBe(true);
  });

  it('falls due when a pregnancy brings signs that were never asked', () => {
    const person = new Person().marks(BACK).checksIn();
    expect(person.answers({ pregnant: true }).owesCheckIn).toBe(true);
  });

  it('reconfirms a dated answer, which lifts no flag', () => {
    const person = new Person({ quinolone: true }).marks(painIn('achilles')).waits(60);
    expect(causesToReconfirm(person.life)).toEqual([{ answer: 'quinolone' }]);
    expect(causesToReconfirm(person.checksIn({ stillTrue: false }).life)).toEqual([]);
    expect(person.blocked).toBe(true);
  });
});

describe('dismissal', () => {
  const lasting = { ...BACK, durationWeeks: 17, intensity: 8 };
  const dismissed = () => new Person().marks(lasting).dismisses('physiotherapist');

  it('outlasts time, and a score that moves by 1', () => {
    expect(dismissed().waits(300).scores(BACK, 9).rules).not.toContain('physiotherapist');
  });

  it('ends when the pain is worse or older than it was, and returns if that is corrected', () => {
    const older = { ...lasting, durationWeeks: 104 };
    expect(dismissed().marks(older).rules).toContain('physiotherapist');
    const person = dismissed().scores(BACK, 10);
    expect(person.rules).toContain('physiotherapist');
    expect(person.marks(lasting, [], { isCorrection: true }).rules).not.toContain(
      'physiotherapist'
    );
  });

  it('ends when an answer that the rule read changes, and can be undone', () => {
    const person = new Person({ sleep: 'poor' });
    const [sleep] = person.rules;
    expect(person.dismisses(sleep).answers({ smoker: true }).rules).not.toContain(sleep);
    expect(person.answers({ sleep: 'good' }).answers({ sleep: 'poor' }).rules).toContain(
      sleep
    );
    const [card] = person.dismisses(sleep).standing.dismissed;
    expect(person.does(restoreFindings, card.findings).rules).toContain(sleep);
  });

  it('is not possible for an urgent card', () => {
    expect(new Person(FEVER).dismisses('red-flag-fever').urgency).toBe('today');
  });
});

describe('a pain', () => {
  const history = ({ life }) => entriesIn(life.facts).reverse();

  it('is scored only when the person scores it', () => {
    const shoulder = painIn('shoulder', { intensity: 3 });
    const person = new Person().marks({ ...KNEE, intensity: 7 }).marks(shoulder);
    person.waits(11).removes(shoulder).waits(7).marks(painIn('wrist'));
    expect(history(person).map(({ told }) => told.map(toldLabel))).toEqual([
      ['Left kneecap · 7', 'Left shoulder · 3'],
      ['Left shoulder · gone'],
      ['Left wrist · 4'],
    ]);
  });

  it('is corrected in place, and keeps its note through later scores', () => {
    const person = new Person().marks({ ...KNEE, intensity: 7, note: 'On the stairs' });
    const { scoredAt } = person.painAt(KNEE);
    person
      .waits(0.1)
      .marks({ ...person.painAt(KNEE), intensity: 3 }, [], { isCorrection: true });
    expect(person.painAt(KNEE).scores).toMatchObject([{ at: scoredAt, painNow: 3 }]);
    expect(person.waits(2).scores(KNEE, 2).painAt(KNEE).note).toBe('On the stairs');
  });

  it('can spread, end and come back', () => {
    const centre = { ...BACK, side: 'centre' };
    const person = new Person().marks(centre).waits(3);
    const { id } = person.painAt(centre);
    person.marks({ ...person.painAt(centre), side: 'both' }, [], { editing: centre });
    const [first, second] = history(person);
    expect(compareMaps(first.map, second.map)).toMatchObject([{ kind: 'spread' }]);
    expect(person.waits(1).removes(BACK).pains).toEqual([]);
    expect(person.waits(9).marks({ ...BACK, ...TODAY }).pains).toMatchObject([
      { id, onset: '2027-01-17', scores: [{ painNow: 4 }] },
    ]);
  });

  it('grows a day older at midnight, however often it is edited', () => {
    const person = new Person().waits(14.8 / 24).marks({ ...KNEE, ...TODAY });
    const opened = person.painAt(KNEE);
    person.waits(0.5 / 24).marks({ ...opened, intensity: 5 });
    [6, 7].forEach((intensity) => person.marks({ ...person.painAt(KNEE), intensity }));
    expect(person.painAt(KNEE)).toMatchObject({ onset: '2027-01-04', durationDays: 1 });
  });

  it('keeps its date when the person flies west', () => {
    const now = '2027-01-10T00:30:00.000-05:00';
    const sheet = { formId: 'a', painId: 'a', pain: { ...KNEE, ...TODAY } };
    const facts = describePain({ facts: [], now }, sheet).put;
    const life = { ...new Person().life, facts, now: '2027-01-09T22:00:00.000-08:00' };
    const [pain] = personNow(life).pains;
    expect(durationPhrase(pain)).toBe('since today');
    expect(dayAndTime(pain.scoredAt, '2027-01-20')).toBe('10 Jan 2027, 00:30');
  });

  it('takes no score from a clock that was a year ahead', () => {
    const person = new Person().marks(KNEE).waits(365).scores(KNEE, 1).waits(-365);
    expect(person.painAt(KNEE)).toMatchObject({ intensity: 4, durationWeeks: 3 });
  });
});

it('reports each red flag as present, cleared, denied or unanswered, with its date', () => {
  const person = new Person({ ...FEVER, numbness: false }).waits(1).isCleared();
  const rows = flagReport(
    person.waits(1).checksIn({ redFlags: ['recent-trauma'] }).record
  );
  expect(
    Object.fromEntries(
      rows.map(({ key, status, at }) => [key, [status, at?.slice(0, 10)]])
    )
  ).toMatchObject({
    numbness: ['denied', '2027-01-06'],
    fever: ['cleared', '2027-01-05'],
    'recent-trauma': ['present', '2027-01-06'],
    'night-pain': ['unanswered', undefined],
  });
});
