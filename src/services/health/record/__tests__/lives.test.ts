// Random lives, played beside a model that only writes down what the person said.
import fc from 'fast-check';

import { QUESTIONS } from '@/config/health/questions';
import { overlaps, placeKey, PLACES } from '@/services/pain/places';
import { RED_FLAG_IDS } from '@/types/health';
import { signIdSchema } from '@/types/sign';
import { addDays, dayOf } from '@/utils/dates';

import { signLists, signsIn } from '../../signLists';
import { blocks, compareUrgency, highestUrgency } from '../../urgency';
import { causeKey, causesOf } from '../causes';
import { freshQuestions, stillNeedsHelp } from '../clearance';
import { takeBackTick } from '../corrections';
import { findingsOfFlags } from '../flagFindings';
import { heldSigns } from '../sheet';
import { painIn, Person } from './support';

const SIGNS = signIdSchema.options.filter((sign) => sign !== 'new-or-worse');
// Few places and signs, so that a life keeps meeting its own past.
const SPOTS = ['neck', 'chest', 'lower-back', 'calf', 'knee-front'].map((regionCode) => ({
  regionCode,
  side: 'left',
}));
// prettier-ignore
const USUAL = ['stroke-signs', 'limb-weakness', 'swollen', 'hot-or-red', 'getting-worse', 'after-injury'];
const HISTORY = ['cancer', 'quinolone', 'heart-disease', 'recent-surgery', 'diabetes'];
const RUNS = { numRuns: Number(process.env.RULE_RUNS ?? 100) };

const sign = fc.oneof(fc.constantFrom(...USUAL), fc.constantFrom(...SIGNS));
const score = fc.integer({ min: 0, max: 10 });
const spot = fc.constantFrom(...SPOTS);
const flagLevel = ({ record }) => highestUrgency(findingsOfFlags(record.flags));
const expectAtLeast = (urgency, least) =>
  expect([urgency, compareUrgency(urgency, least) <= 0]).toEqual([urgency, true]);

/** A card that was dismissed is no warning, so only those that stop exercise are compared. */
const expectNoLower = (person, alone) =>
  blocks(alone.urgency) && expectAtLeast(person.urgency, alone.urgency);

const withNoHistory = ({ record }) =>
  new Person(
    Object.fromEntries(['age', ...HISTORY].map((id) => [id, record.answers[id] ?? false]))
  );

const step = (name, parts, play) =>
  fc.tuple(...parts).map((values) => ({
    name,
    play: (person, model) => play(person, model, ...values),
    toString: () => `${name} ${JSON.stringify(values)}`,
  }));

/** Does nothing unless a pain is marked there. */
const onPain = (name, parts, play) =>
  step(name, [spot, ...parts], (person, model, place, ...values) => {
    const pain = person.painAt(place);
    return pain && play(person, model.get(placeKey(place)), pain, ...values);
  });

const edit = (person, pain, more) => {
  const held = heldSigns(person.life, { formId: '', pain, editing: pain });
  return person.marks(pain, held.signs, { newSigns: held.newSigns, ...more });
};

const STEPS = [
  step(
    'marks a new pain',
    [spot, score, fc.constantFrom(0, 0, 3, 30), fc.uniqueArray(sign, { maxLength: 2 })],
    (person, model, place, intensity, durationWeeks, signs) => {
      const gone = person.painAt(place) ?? person.pains[2];
      if (gone) {
        person.waits(0.1).removes(gone);
        model.delete(placeKey(gone));
      }
      const pain = painIn(place.regionCode, { intensity, durationWeeks });
      person.marks(pain, signs);
      const { now } = person.life;
      model.set(placeKey(place), {
        onset: addDays(now, -7 * durationWeeks),
        scores: [[now, intensity]],
      });
      expectNoLower(person, withNoHistory(person).marks(pain, signs));
    }
  ),
  onPain('edits', [score], (person, said, pain, intensity) => {
    const reported = person.record.reports.map(({ formId }) => formId);
    edit(person, { ...pain, intensity });
    expect(reported).toEqual(
      expect.arrayContaining(person.record.reports.map(({ formId }) => formId))
    );
    if (intensity !== pain.intensity) {
      said.scores.push([person.life.now, intensity]);
    }
  }),
  onPain('scores', [score], (person, said, pain, intensity) =>
    said.scores.push([person.scores(pain, intensity).life.now, intensity])
  ),
  onPain('corrects', [score], (person, said, pain, intensity) => {
    edit(person, { ...pain, intensity }, { isCorrection: true });
    said.scores.at(-1)[1] = intensity;
  }),
  step(
    'removes',
    [spot],
    (person, model, place) => model.delete(placeKey(place)) && person.removes(place)
  ),
  step(
    'answers',
    [fc.constantFrom(...RED_FLAG_IDS, ...HISTORY), fc.boolean()],
    (person, _, id, yes) => person.answers({ [id]: yes })
  ),
  step('ticks a red flag', [fc.constantFrom(...RED_FLAG_IDS)], (person, _, id) => {
    const report = { redFlags: [id] };
    expectNoLower(person.checksIn(report), withNoHistory(person).checksIn(report));
  }),
  onPain('ticks a sign', [sign], (person, _, pain, ticked) => {
    const report = { signs: [[ticked, pain]] };
    const alone = withNoHistory(person).marks({ ...pain, durationOn: undefined });
    const [before, after] = [alone.urgency, alone.checksIn(report).urgency];
    person.checksIn(report);
    // A sign that calms, such as a known migraine, is part of the person and not of their history.
    if (after !== before && !pain.signs.includes('usual-attack')) {
      expectNoLower(person, alone);
    }
  }),
  onPain('ticks by mistake', [sign], (person, _, pain, ticked) => {
    const before = person.rules;
    const tried = person.copy().checksIn({ signs: [[ticked, pain]] });
    if (!person.blocked && tried.record.flags.length > 0) {
      const [cause] = causesOf({ answers: [], signs: [{ ...pain, sign: ticked }] });
      expect(tried.does(takeBackTick, cause).rules).toEqual(before);
    }
  }),
  step(
    'ticks a red flag by mistake',
    [fc.constantFrom(...RED_FLAG_IDS)],
    (person, _, answer) => {
      const tried = person.copy().checksIn({ redFlags: [answer] });
      expect(tried.does(takeBackTick, { answer }).rules).toEqual(person.rules);
    }
  ),
  step('checks in', [fc.boolean()], (person, _, stillTrue) =>
    person.checksIn({ stillTrue })
  ),
  ...Array(3).fill(
    step('is cleared', [fc.constantFrom('same', 'gone')], (person, _, how) => {
      const { flags } = person.checksIn({ stillTrue: how === 'same' }).record;
      const fresh = Object.fromEntries(
        freshQuestions(flags).map((cause) => [causeKey(cause), how])
      );
      person.isCleared(stillNeedsHelp(flags, { fresh }) ? 'gone' : how);
      expect(person.blocked).toBe(false);
    })
  ),
  step(
    'dismisses',
    [],
    (person) => person.rules.length && person.dismisses(person.rules[0])
  ),
  step('waits', [fc.constantFrom(0.4, 1, 5, 8, 25, 90)], (person, _, days) =>
    person.waits(days)
  ),
  step('restarts', [], (person) => {
    const before = JSON.stringify(person.standing);
    expect(JSON.stringify(person.restarts().standing)).toBe(before);
  }),
];

const MAY_LIFT = ['is cleared', 'corrects'];

function expectTrue(person, model) {
  const told = person.pains.map((pain) => [
    placeKey(pain),
    { onset: pain.onset, scores: pain.scores.map(({ at, painNow }) => [at, painNow]) },
  ]);
  expect(new Map(told)).toEqual(model);

  const { record, now } = person.life;
  const { blocked, inDoubt } = person.standing;
  expect(blocked && inDoubt.length === 0 && record.flags.length === 0).toBe(false);
  expect(blocked || record.flags.length === 0).toBe(true);
  if (dayOf(record.answeredAt.fever ?? now) <= addDays(now, -7)) {
    expect(person.quoted).not.toContain('you have a fever');
  }
}

it('every life keeps what was said, and no history lowers a new report', () => {
  const steps = fc.array(fc.oneof(...STEPS, STEPS[0]), { maxLength: 30, size: 'max' });
  fc.assert(
    fc.property(fc.constantFrom(30, 66), steps, (age, life) => {
      const [person, model] = [new Person({ age }), new Map()];
      for (const { name, play } of life) {
        const before = flagLevel(person);
        play(person, model);
        expectTrue(person, model);
        if (!MAY_LIFT.includes(name)) {
          expectAtLeast(flagLevel(person), before);
        }
      }
    }),
    RUNS
  );
});

it('the worst life stays under 32 KB, and loses no flagged rule', () => {
  const yesNo = Object.keys(QUESTIONS).filter((id) => QUESTIONS[id].kind === 'yes-no');
  const everything = Object.fromEntries(yesNo.map((id) => [id, true]));
  const person = new Person({ ...everything, age: 80 });
  const travelsTo = PLACES.filter(({ side }) => side === 'left');
  const words = { note: 'x'.repeat(4000), triggers: Array(50).fill('y'.repeat(80)) };
  const flagged = () => person.record.flags.flatMap(({ rules }) => Object.keys(rules));

  fc.sample(fc.constantFrom(...PLACES), 20).forEach((place, count) => {
    const before = flagged();
    const gone = person.pains.filter((pain, index) => index > 1 || overlaps(pain, place));
    gone.forEach((pain) => person.waits(1).removes(pain));
    const pain = painIn(place.regionCode, {
      ...place,
      ...words,
      travelsTo,
      intensity: 10,
      durationWeeks: count % 3,
    });
    const signs = signLists(pain, person.record.answers, person.pains)
      .flatMap(({ items }) => signsIn(items))
      .filter((id, index, all) => SIGNS.includes(id) && all.indexOf(id) === index);
    person.marks(pain, signs, { newSigns: signs });
    person.checksIn({ redFlags: RED_FLAG_IDS, signs: signs.map((id) => [id, place]) });
    person.answers(everything);
    expect(flagged()).toEqual(expect.arrayContaining(before));
    expect(Buffer.byteLength(JSON.stringify(person.record))).toBeLessThan(32_000);
    if (count % 8 === 3) {
      person.checksIn({ stillTrue: true }).isCleared();
    }
  });
});
