import type { SignReport } from '@/types/healthRecord';
import type { SignId } from '@/types/sign';

/** Takes signs out of reports. A report with none left goes too. */
export const withoutSigns = (
  reports: readonly SignReport[],
  isGone: (sign: SignId, report: SignReport) => boolean
): SignReport[] =>
  reports
    .map((report) => ({
      ...report,
      signs: report.signs.filter((sign) => !isGone(sign, report)),
      newSigns: report.newSigns.filter((sign) => !isGone(sign, report)),
    }))
    .filter(({ signs }) => signs.length > 0);

/** Of the earlier ticks of a sign, the last stays beneath the new one, in case that is taken back. */
export function withReport(reports: readonly SignReport[], added: SignReport) {
  const isBuried = (sign: SignId, report: SignReport) =>
    report.painId === added.painId &&
    added.signs.includes(sign) &&
    reports
      .slice(reports.indexOf(report) + 1)
      .some(({ painId, signs }) => painId === added.painId && signs.includes(sign));
  return added.signs.length > 0
    ? [...withoutSigns(reports, isBuried), added]
    : [...reports];
}
