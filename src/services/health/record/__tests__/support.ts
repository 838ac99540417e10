import { removePain, scorePains } from '@/services/pain/changes';
import { overlaps } from '@/services/pain/places';
import { healthRecordSchema } from '@/types/healthRecord';
import { signIdSchema } from '@/types/sign';

import { recordAnswers } from '../answers';
import { causeKey } from '../causes';
import { applyCheckIn } from '../checkIn';
import { causesToReconfirm, isCheckInDue } from '../checkInDue';
import { applyClearance, freshQuestions } from '../clearance';
import { dismissFindings } from '../dismissals';
import { advanceLife } from '../life';
import { personNow } from '../person';
import { applySheet } from '../sheet';
import { standingOf } from '../standing';
import { EMPTY_RECORD } from '../stored';

export const painIn = (regionCode, more = {}) => ({
  regionCode,
  side: 'left',
  painType: 'dull',
  depth: 'deep',
  intensity: 4,
  durationWeeks: 3,
  triggers: [],
  ...more,
});

/** One person over time, through the functions that the store calls. */
export class Person {
  life = {
    record: EMPTY_RECORD,
    facts: [],
    feedback: [],
    now: '2027-01-04T09:00:00.000Z',
  };
  forms = 0;

  constructor(answers = {}) {
    this.answers({ age: 45, ...answers });
  }

  changes(apply) {
    const now = new Date(Date.parse(this.life.now) + 1000).toISOString();
    const life = { ...this.life, now };
    this.life = advanceLife(life, apply(life, `form-${++this.forms}`));
    return this;
  }

  does(apply, ...more) {
    return this.changes((life) => ({ record: apply(life, ...more) }));
  }

  answers(changes) {
    return this.does(recordAnswers, changes);
  }

  painAt(place) {
    return this.pains.find((pain) => overlaps(pain, place));
  }

  marks(pain, signs = [], more = {}) {
    const sheet = { pain, signs, newSigns: [], asked: signIdSchema.options };
    return this.changes((life, formId) =>
      applySheet(life, { ...sheet, formId, editing: this.painAt(pain), ...more })
    );
  }

  scores(place, score) {
    return this.changes((life, formId) => ({
      record: life.record,
      facts: scorePains(life, formId, [{ painId: this.painAt(place).id, score }]),
    }));
  }

  removes(place) {
    return this.changes((life, formId) => ({
      record: life.record,
      facts: removePain(life, formId, this.painAt(place).id),
    }));
  }

  waits(days) {
    const now = new Date(Date.parse(this.life.now) + days * 86_400_000).toISOString();
    this.life = { ...this.life, now };
    return this.does(({ record }) => record);
  }

  checksIn({ signs = [], stillTrue, ...more } = {}) {
    const reconfirmed =
      stillTrue === undefined
        ? []
        : causesToReconfirm(this.life).map((cause) => ({ cause, isTrue: stillTrue }));
    const ticks = signs.map(([sign, place]) => ({
      sign,
      painId: place && this.painAt(place).id,
    }));
    return this.changes((life, formId) => ({
      record: applyCheckIn(life, { formId, signs: ticks, reconfirmed, ...more }),
    }));
  }

  isCleared(answer = 'gone', examined = true) {
    const { flags } = this.record;
    const fresh = Object.fromEntries(
      freshQuestions(flags).map((cause) => [causeKey(cause), answer])
    );
    return this.does(applyClearance, {
      flagIds: flags.map(({ id }) => id),
      examined,
      fresh,
    });
  }

  dismisses(code) {
    const card = this.standing.measures.find(({ findings }) =>
      findings.some((finding) => finding.code === code)
    );
    return this.does(dismissFindings, card.findings);
  }

  restarts() {
    const stored = JSON.parse(JSON.stringify(this.life));
    this.life = { ...stored, record: healthRecordSchema.parse(stored.record) };
    return this;
  }

  copy() {
    return Object.assign(new Person(), this);
  }

  get record() {
    return this.life.record;
  }

  get pains() {
    return personNow(this.life).pains;
  }

  get standing() {
    return standingOf(this.life);
  }

  get urgency() {
    return this.standing.urgency;
  }

  get blocked() {
    return this.standing.blocked;
  }

  get rules() {
    return this.standing.measures.flatMap(({ findings }) =>
      findings.map(({ code }) => code)
    );
  }

  /** All that the cards say the person told us. */
  get quoted() {
    return JSON.stringify(
      this.standing.measures.map(({ reason, findings }) => [
        reason,
        findings.map(({ clues }) => clues),
      ])
    );
  }

  get owesCheckIn() {
    return isCheckInDue(this.life);
  }
}
