import type { Answers, SignId } from '@/types/health';
import type { FreshAnswer, HealthRecord } from '@/types/healthRecord';
import type { Pain } from '@/types/pain';

import { findingsFor } from '../../assess';
import { answered } from '../answers';
import { causeKey } from '../causes';
import { checkedIn, type CheckIn } from '../checkIn';
import { cleared, freshQuestions } from '../clearance';
import { reviewed } from '../flags';
import { measuresOf } from '../measures';
import { EMPTY_RECORD, inputOf, type Present } from '../record';
import { described } from '../signs';

export const painIn = (
  regionCode: Pain['regionCode'],
  more: Partial<Pain> = {}
): Pain => ({
  regionCode,
  side: 'left',
  painType: 'dull',
  depth: 'deep',
  intensity: 4,
  durationWeeks: 3,
  triggers: [],
  ...more,
});

/** One person's record over time, reviewed after each change as the store does. */
export class Person {
  record = EMPTY_RECORD;
  present: Present = { pains: [], feedback: [], now: new Date('2027-01-04T09:00:00Z') };

  constructor(answers: Answers = {}) {
    this.answers({ age: 45, ...answers });
  }

  does(apply: (record: HealthRecord, present: Present) => HealthRecord) {
    this.record = reviewed(apply(this.record, this.present), this.present);
    return this;
  }

  answers(changes: Answers) {
    return this.does((record, present) => answered(record, changes, present));
  }

  marks(pain: Pain, signs: SignId[] = []) {
    const otherPains = this.present.pains
      .filter(({ regionCode }) => regionCode !== pain.regionCode)
      .slice(-2);
    this.present = { ...this.present, pains: [...otherPains, pain] };
    return this.does((record, { now }) =>
      described(record, { pain, signs, otherPains }, now)
    );
  }

  deletesEntry() {
    this.present = { ...this.present, pains: [] };
    return this.does((record) => record);
  }

  waits(days: number) {
    const now = new Date(this.present.now.getTime() + days * 86_400_000);
    this.present = { ...this.present, now };
    return this.does((record) => record);
  }

  checksIn(report: Partial<CheckIn> = {}) {
    return this.does((record, present) =>
      checkedIn(record, { redFlags: [], signs: [], reconfirmed: {}, ...report }, present)
    );
  }

  isCleared(answer: FreshAnswer = 'gone', examined = true) {
    const { flags } = this.record;
    const fresh = Object.fromEntries(
      freshQuestions(flags).map((cause) => [causeKey(cause), answer])
    );
    const flagIds = flags.map(({ id }) => id);
    return this.does((record, present) =>
      cleared(record, { flagIds, examined, fresh }, present)
    );
  }

  get assessment() {
    return measuresOf(this.record, findingsFor(inputOf(this.record, this.present)));
  }

  get blocked() {
    return this.assessment.blocked;
  }
}
