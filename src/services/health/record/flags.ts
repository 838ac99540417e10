import type { Finding } from '@/types/health';
import type { Flag, HealthRecord } from '@/types/healthRecord';
import { keysOf } from '@/utils/collections';
import { daysSince } from '@/utils/dates';

import { findingsFor } from '../assess';
import { blocks, compareUrgency } from '../urgency';
import { causeKey, isCleared, keysToClear, RULE_KEY, uncleared } from './causes';
import { inputOf, type Present } from './record';

/** After this long, reporting the same thing again is a new report. */
export const CLEARANCE_DAYS = 28;
const MAX_FLAGS_FOR_A_RULE = 4;

/** The findings that stop exercise and that no clearance covers. */
export const unclearedFindings = (record: HealthRecord, findings: Finding[]) =>
  findings.filter((finding) => blocks(finding.urgency) && !isCleared(record, finding));

export const isFlagged = (flags: Flag[], finding: Finding) =>
  flags.some(
    (flag) =>
      flag.finding.code === finding.code &&
      compareUrgency(flag.finding.urgency, finding.urgency) <= 0 &&
      keysToClear(finding).every((key) => keysToClear(flag.finding).includes(key))
  );

function withFlag(flags: Flag[], flag: Flag) {
  const sameRule = flags
    .filter(({ finding }) => finding.code === flag.finding.code)
    .sort((a, b) => compareUrgency(a.finding.urgency, b.finding.urgency));
  const spare = sameRule.slice(MAX_FLAGS_FOR_A_RULE - 1);
  return [...flags.filter((other) => !spare.includes(other)), flag];
}

function raise(record: HealthRecord, input: Flag['input'], raisedAt: string) {
  let { flags } = record;
  for (const finding of unclearedFindings(record, findingsFor(input))) {
    if (!isFlagged(flags, finding)) {
      const id = [finding.code, finding.urgency, ...keysToClear(finding)].join(' ');
      flags = withFlag(flags, { id, raisedAt, finding, input });
    }
  }
  return flags === record.flags ? record : { ...record, flags };
}

/** A clearance lasts while its cause does, so a fever that goes and returns blocks again. */
function withoutLapsed(record: HealthRecord, input: Flag['input'], now: Date) {
  const keys = Object.entries(record.cleared);
  if (keys.length === 0) {
    return record;
  }
  const { answers, signs } = record;
  const present = new Set([
    ...keysOf(answers).filter((id) => answers[id] && answers[id] !== 'no'),
    ...signs.flatMap((noted) => noted.signs.map((sign) => causeKey({ ...noted, sign }))),
    ...findingsFor(input).flatMap(keysToClear),
  ]);
  const lapsed = keys
    .filter(([key]) => !present.has(key))
    .filter(
      ([key, { at }]) => !key.startsWith(RULE_KEY) || daysSince(at, now) > CLEARANCE_DAYS
    )
    .map(([key]) => key);
  return lapsed.length > 0 ? uncleared(record, lapsed) : record;
}

/** Turns whatever blocks now into flags. Every change ends with this; it never lifts one. */
export function reviewed(record: HealthRecord, present: Present): HealthRecord {
  const input = inputOf(record, present);
  return raise(
    withoutLapsed(record, input, present.now),
    input,
    present.now.toISOString()
  );
}

/**
 * Works out again each flag that `concerns` picks, from its own input with the mistake put
 * right. Besides clearance, this is the only way that a flag ends.
 */
export function withCorrectedFlags(
  record: HealthRecord,
  concerns: (flag: Flag) => boolean,
  correct: (input: Flag['input']) => Flag['input']
): HealthRecord {
  const kept = record.flags.filter((flag) => !concerns(flag));
  return record.flags
    .filter(concerns)
    .reduce((next, { input, raisedAt }) => raise(next, correct(input), raisedAt), {
      ...record,
      flags: kept,
    });
}

/** Whether `after` holds a flag that `before` did not. */
export const raisedFlag = (before: HealthRecord, after: HealthRecord) =>
  after.flags.some(({ finding }) => !isFlagged(before.flags, finding));
