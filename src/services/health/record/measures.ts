import type { Finding, Measure } from '@/types/health';
import type { HealthRecord } from '@/types/healthRecord';

import { toAssessment } from '../assess';
import { blocks } from '../urgency';
import { isFlagged, unclearedFindings } from './flags';

/** The cards to show and those dismissed, from the flags and the `live` findings. */
export function measuresOf(record: HealthRecord, live: Finding[]) {
  const urgent = [
    ...record.flags.map(({ finding }) => finding),
    ...unclearedFindings(record, live).filter(
      (finding) => !isFlagged(record.flags, finding)
    ),
  ];
  const others = live.filter(({ urgency }) => !blocks(urgency));
  const isDismissed = ({ code, fingerprint }: Finding) =>
    record.dismissals[code]?.fingerprint === fingerprint;
  return {
    ...toAssessment([...urgent, ...others.filter((finding) => !isDismissed(finding))]),
    dismissed: toAssessment([...urgent, ...others.filter(isDismissed)]).measures.filter(
      ({ urgency }) => !blocks(urgency)
    ),
  };
}

/** An urgent card cannot be dismissed. */
export const dismissed = (record: HealthRecord, measure: Measure): HealthRecord =>
  blocks(measure.urgency)
    ? record
    : {
        ...record,
        dismissals: {
          ...record.dismissals,
          ...Object.fromEntries(
            measure.findings.map(({ code, fingerprint, answers }) => [
              code,
              { fingerprint, answers },
            ])
          ),
        },
      };

export const restored = (record: HealthRecord, { findings }: Measure): HealthRecord => ({
  ...record,
  dismissals: Object.fromEntries(
    Object.entries(record.dismissals).filter(([code]) =>
      findings.every((finding) => finding.code !== code)
    )
  ),
});
