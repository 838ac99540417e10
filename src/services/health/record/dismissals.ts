import { countSites } from '@/services/pain/places';
import { painRose } from '@/services/pain/rise';
import type { Finding } from '@/types/finding';
import type { Dismissal, HealthRecord, Situation } from '@/types/healthRecord';
import type { Life } from '@/types/person';
import { keysOf, pickBy } from '@/utils/collections';

import { blocks, compareUrgency } from '../urgency';
import { causeKey, causesOf } from './causes';
import { painsBehind, situationNow } from './situation';

const readBy = (finding: Finding, { answers, pains }: Situation): Dismissal => ({
  urgency: finding.urgency,
  answers: pickBy(answers, (id) => finding.answers.includes(id)),
  signs: causesOf({ ...finding, answers: [] }).map(causeKey),
  pains: Object.fromEntries(
    painsBehind(finding, pains).map((pain) => [
      pain.id,
      {
        score: pain.intensity,
        onset: pain.onset,
        sites: countSites(pain),
      },
    ])
  ),
});

/** It holds until what the rule read is worse. Time, or a score that moves by 1, is not. */
export function isDismissed(
  record: HealthRecord,
  situation: Situation,
  finding: Finding
) {
  const then = record.dismissals[finding.code];
  if (!then) {
    return false;
  }
  const now = readBy(finding, situation);
  return (
    compareUrgency(now.urgency, then.urgency) >= 0 &&
    keysOf(now.answers).every((id) => now.answers[id] === then.answers[id]) &&
    now.signs.every((key) => then.signs.includes(key)) &&
    Object.entries(now.pains).every(([id, { score, onset, sites }]) => {
      const was = then.pains[id];
      return (
        was && !painRose(score, was.score) && onset >= was.onset && sites <= was.sites
      );
    })
  );
}

/** An urgent card cannot be dismissed. */
export function dismissFindings(life: Life, findings: readonly Finding[]): HealthRecord {
  const { record } = life;
  if (findings.some(({ urgency }) => blocks(urgency))) {
    return record;
  }
  const situation = situationNow(life);
  const added = findings.map((finding) => [finding.code, readBy(finding, situation)]);
  return {
    ...record,
    dismissals: { ...record.dismissals, ...Object.fromEntries(added) },
  };
}

export const restoreFindings = (
  { record }: Life,
  findings: readonly Finding[]
): HealthRecord => ({
  ...record,
  dismissals: pickBy(record.dismissals, (id) =>
    findings.every(({ code }) => code !== id)
  ),
});
