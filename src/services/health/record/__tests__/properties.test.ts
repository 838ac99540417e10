import fc from 'fast-check';

import { PLACES } from '@/services/pain/places';
import { RED_FLAG_IDS, signIdSchema, type YesNoId } from '@/types/health';

import { compareUrgency, highestUrgency } from '../../urgency';
import { dismissed } from '../measures';
import { parseRecord } from '../record';
import { painIn, Person } from './support';

const YES_NO: YesNoId[] = [
  ...RED_FLAG_IDS,
  'fever-back-pain',
  'bladder-back-pain',
  'cancer',
  'quinolone',
  'pregnant',
  'blood-thinners',
];

/** Anything that a person can do, short of clearance and correction. */
const action: fc.Arbitrary<(person: Person) => unknown> = fc.oneof(
  fc.tuple(fc.constantFrom(...YES_NO), fc.boolean()).map(
    ([id, value]) =>
      (person: Person) =>
        person.answers({ [id]: value })
  ),
  fc
    .tuple(
      fc.constantFrom(...PLACES),
      fc.subarray(signIdSchema.options, { maxLength: 3 })
    )
    .map(
      ([place, signs]) =>
        (person: Person) =>
          person.marks(painIn(place.regionCode, place), signs)
    ),
  fc
    .subarray([...RED_FLAG_IDS], { maxLength: 1 })
    .map((redFlags) => (person: Person) => person.checksIn({ redFlags })),
  fc.nat(60).map((days) => (person: Person) => person.waits(days)),
  fc.constant((person: Person) => person.deletesEntry()),
  fc.constant((person: Person) =>
    person.does((record) => person.assessment.measures.reduce(dismissed, record))
  )
);
const actions = fc.array(action, { maxLength: 12 });
const flagLevel = ({ record }: Person) =>
  highestUrgency(record.flags.map(({ finding }) => finding));

it('nothing but clearance or correction lowers the level of the flags', () => {
  fc.assert(
    fc.property(actions, (steps) => {
      const person = new Person();
      for (const step of steps) {
        const before = flagLevel(person);
        step(person);
        expect(compareUrgency(flagLevel(person), before)).toBeLessThanOrEqual(0);
        expect(person.blocked).toBe(person.record.flags.length > 0);
      }
    })
  );
});

it('clearance ends the block, and any red flag reported afterwards brings it back', () => {
  fc.assert(
    fc.property(actions, fc.constantFrom(...RED_FLAG_IDS), (steps, redFlag) => {
      const person = new Person();
      steps.forEach((step) => step(person));
      expect(person.isCleared().blocked).toBe(false);
      expect(person.checksIn({ redFlags: [redFlag] }).blocked).toBe(true);
    })
  );
});

it('a restart changes nothing', () => {
  fc.assert(
    fc.property(actions, (steps) => {
      const person = new Person();
      steps.forEach((step) => step(person));
      expect(parseRecord(JSON.stringify(person.record))).toEqual(person.record);
    })
  );
});

it('stays small over years of flags and clearances', () => {
  const person = new Person();
  fc.sample(action, 1000).forEach((step, count) => {
    step(person);
    if (count % 5 === 0) {
      person.isCleared();
    }
  });
  expect(person.record.clearances).toHaveLength(20);
  expect(JSON.stringify(person.record).length).toBeLessThan(150_000);
});

it('a new report never gets a lower urgency than it would with no history', () => {
  const report = fc.tuple(
    fc.constantFrom('neck', 'chest', 'lower-back', 'calf'),
    fc.subarray(['stroke-signs', 'swollen', 'limb-weakness'], { maxLength: 1 }),
    fc.integer({ min: 3, max: 8 }),
    fc.integer({ min: 1, max: 30 })
  );
  fc.assert(
    fc.property(fc.array(report, { maxLength: 5 }), (reports) => {
      const person = new Person();
      for (const [region, signs, intensity, days] of reports) {
        const pain = painIn(region, { intensity, durationWeeks: 0, durationDays: 0 });
        const alone = new Person().marks(pain, signs).assessment.urgency;
        const { urgency } = person.marks(pain, signs).assessment;
        expect(compareUrgency(urgency, alone)).toBeLessThanOrEqual(0);
        person.isCleared('same').waits(days);
      }
    })
  );
});
