import type { Finding } from '@/types/finding';
import type { Flag, HealthRecord, Situation } from '@/types/healthRecord';
import type { Life } from '@/types/person';
import { compareStamps, dayOf } from '@/utils/dates';

import { findingsFor } from '../findings';
import { causeKey, causesOf, toldAt } from './causes';
import { unclearedFindings, type LowestScores } from './coverage';
import { findingsOfFlag } from './flagFindings';
import { withoutRunOut } from './passing';
import { inputOf, painsBehind, situationNow } from './situation';

/** A pain that ended counts as 0, so it is no longer the pain that was cleared. */
export function lowestScores({ record: { seen }, facts }: Life) {
  const lowest: LowestScores = {};
  for (const { painId, at, score, ended } of seen ? facts : []) {
    if (seen && compareStamps(at, seen.at) > 0) {
      lowest[painId] = Math.min(
        lowest[painId] ?? Infinity,
        ended ? 0 : score ?? Infinity
      );
    }
  }
  return lowest;
}

/** A sign that is told again on a later day is news, even while its first flag stands. */
const groundsOf = (finding: Finding, situation: Situation) => [
  `rule:${finding.code}`,
  ...causesOf(finding).map((one) => `${causeKey(one)} ${dayOf(toldAt(one, situation))}`),
  ...painsBehind(finding, situation.pains).map(({ id }) => id),
];

/** The findings that no flag holds yet. */
export function withoutFlagged(flags: Flag[], findings: Finding[], situation: Situation) {
  const raised = (findings.length > 0 ? flags : []).flatMap((flag) =>
    findingsOfFlag(flag).map((finding) => groundsOf(finding, flag.situation))
  );
  return findings.filter((finding) => {
    const grounds = groundsOf(finding, situation);
    return !raised.some((held) => grounds.every((ground) => held.includes(ground)));
  });
}

interface Raising {
  id?: string;
  lowest?: LowestScores;
  /** These rules are flagged if they fire, cleared or not. */
  kept?: string[];
}

/** Adds one flag for all that stops exercise and has none yet. A fact that ran out raises none. */
function raiseFlag(
  record: HealthRecord,
  whole: Situation,
  { id, lowest, kept }: Raising
): HealthRecord {
  const situation = withoutRunOut(whole);
  const findings = findingsFor(inputOf(situation));
  const raised = withoutFlagged(
    record.flags,
    [
      ...unclearedFindings(record, situation, findings, lowest),
      ...findings.filter(({ code }) => kept?.includes(code)),
    ],
    situation
  );
  if (raised.length === 0) {
    return record;
  }
  const flag = {
    id: id ?? `${situation.at} ${record.flags.length}`,
    rules: Object.fromEntries(raised.map(({ code, urgency }) => [code, urgency])),
    situation,
  };
  return { ...record, flags: [...record.flags, flag] };
}

/** Every change ends with this. It never lifts a flag. */
export const reviewLife = (life: Life, situation = situationNow(life), id?: string) =>
  raiseFlag(life.record, situation, { id, lowest: lowestScores(life) });

/** The rules that were flagged for more than the situation shows, such as a return of the pain. */
function rulesBeyond({ rules, situation }: Flag, record: HealthRecord) {
  const shown = unclearedFindings(record, situation, findingsFor(inputOf(situation)));
  return Object.keys(rules).filter((code) => !shown.some((one) => one.code === code));
}

/** Its rules that have lost their detail, or that a later release narrowed. No mistake explains them. */
function unexplainedPart({ id, rules, situation }: Flag): Flag[] {
  const fired = findingsFor(inputOf(situation)).map(({ code }) => code);
  const rest = Object.entries(rules).filter(([code]) => !fired.includes(code));
  return rest.length > 0
    ? [{ id: `${id}+`, rules: Object.fromEntries(rest), situation }]
    : [];
}

/**
 * Works a flag out again wherever `correct` gives its situation with a mistake put right.
 * Besides clearance, this is the only way that a flag ends.
 */
export const reworkFlags = (
  before: HealthRecord,
  change: Partial<HealthRecord>,
  correct: (flag: Flag) => Situation | false
) =>
  before.flags.reduce<HealthRecord>(
    (next, flag) => {
      const situation = correct(flag);
      const flags = [...next.flags, ...(situation ? unexplainedPart(flag) : [flag])];
      return situation
        ? raiseFlag({ ...next, flags }, situation, {
            id: flag.id,
            kept: rulesBeyond(flag, before),
          })
        : { ...next, flags };
    },
    { ...before, ...change, flags: [] }
  );
