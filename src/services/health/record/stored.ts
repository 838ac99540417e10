import {
  healthRecordSchema,
  RECORD_VERSION,
  type Flag,
  type HealthRecord,
} from '@/types/healthRecord';
import type { Life } from '@/types/person';
import { lastOf, pickBy } from '@/utils/collections';

import { personNow } from './person';

/** Some keychains refuse, or are slow with, a larger value. */
const MAX_LENGTH = 31_000;

export const EMPTY_RECORD: HealthRecord = {
  version: RECORD_VERSION,
  answers: {},
  answeredAt: {},
  completedAt: null,
  tellings: [],
  reports: [],
  flags: [],
  seen: null,
  clearances: [],
  dismissals: {},
  lastCheckIn: null,
  checkInOwed: false,
};

/** One flag that keeps the rules and no detail, so that only a clearance ends it. */
const mergeFlags = (first: Flag, second = first): Flag => ({
  id: first.id,
  rules: { ...first.rules, ...second.rules },
  situation: {
    at: first.situation.at,
    answers: {},
    answeredAt: {},
    reports: [],
    pains: [],
  },
});

/** Lets go of the least that matters: ended pains, then the detail of old flags and clearances. */
function lighten(record: HealthRecord, mapped: (string | undefined)[]) {
  const { reports, dismissals, clearances, flags } = record;
  const ended = reports.find(({ painId }) => !mapped.includes(painId));
  const idle = Object.entries(dismissals).find(([, { pains }]) =>
    Object.keys(pains).some((id) => !mapped.includes(id))
  );
  const worded = lastOf(clearances.filter(({ cards }) => cards.length > 0));
  const [first, second, ...later] = flags;
  if (ended || idle) {
    return {
      ...record,
      reports: reports.filter((report) => report !== ended),
      dismissals: pickBy(dismissals, (code) => code !== idle?.[0]),
    };
  }
  if (first && second && (later.length > 2 || !worded)) {
    return { ...record, flags: [mergeFlags(first, second), ...later] };
  }
  if (worded) {
    return {
      ...record,
      clearances: clearances.map((one) => (one === worded ? { ...one, cards: [] } : one)),
    };
  }
  return first?.situation.pains[0] && { ...record, flags: [mergeFlags(first)] };
}

/** The record as it may be written: checked, and small enough. No rule leaves its flags. */
export function toStored(life: Life): HealthRecord {
  let record = healthRecordSchema.parse(life.record);
  while (JSON.stringify(record).length > MAX_LENGTH) {
    const lighter = lighten(record, [
      undefined,
      ...personNow(life).pains.map(({ id }) => id),
    ]);
    if (!lighter) {
      break;
    }
    record = lighter;
  }
  return record;
}
