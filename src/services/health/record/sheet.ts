import { PASSING } from '@/config/health/passing';
import { describePain, painIdAt, type Described } from '@/services/pain/changes';
import { onsetOf } from '@/services/pain/duration';
import { applyChange } from '@/services/pain/facts';
import { overlaps, samePlace } from '@/services/pain/places';
import type { SignAnswers, SignReport, Ticked } from '@/types/healthRecord';
import type { Life, LifeChange } from '@/types/person';
import type { Place } from '@/types/region';
import type { SignId } from '@/types/sign';
import { dayOf } from '@/utils/dates';

import { correctFacts, withdrawForm } from './corrections';
import { reviewLife } from './flags';
import { hasRunOut } from './passing';
import { personNow, signsOf } from './person';
import { withoutSigns, withReport } from './reports';
import { situationNow } from './situation';

export interface OpenSheet extends Omit<Described, 'painId'> {
  /** Where the pain that it changes is marked. */
  editing?: Place;
}

export type Sheet = OpenSheet & SignAnswers;

/** The pain on the map that this sheet is about, if there is one. */
function savedPainOf(life: Life, { pain, editing }: OpenSheet) {
  const { pains } = personNow(life);
  return (
    pains.find((other) => editing && samePlace(other, editing)) ??
    pains.find((other) => overlaps(other, pain))
  );
}

/**
 * The signs that an edit opens ticked, and that are no new report if they stay so. A passing
 * sign is asked afresh once it is cleared or old, and so is any of a pain that has begun anew.
 */
export function heldSigns(life: Life, sheet: OpenSheet): Ticked {
  const painId = (sheet.editing && savedPainOf(life, sheet)?.id) ?? sheet.formId;
  const onset = onsetOf(sheet.pain, life.now);
  const isAskedAfresh = (sign: SignId, { formId, at, seen }: SignReport) =>
    formId === sheet.formId ||
    dayOf(at) < onset ||
    (sign in PASSING && (seen || hasRunOut(at, life.now)));
  return signsOf(withoutSigns(life.record.reports, isAskedAfresh), painId, life.now);
}

/** A sign that was told with no pain has no sheet of its own, so any that asks it can end it. */
function withoutUnticked(
  reports: SignReport[],
  painId: string,
  { asked, signs, newSigns }: SignAnswers
) {
  const isOwn = (report: SignReport) => (report.painId ?? painId) === painId;
  const stays = (sign: SignId, ticked: SignId[]) =>
    ticked.includes(sign) || !asked.includes(sign);
  return withoutSigns(
    reports,
    (sign, report) => isOwn(report) && !stays(sign, signs)
  ).map((report) =>
    isOwn(report)
      ? { ...report, newSigns: report.newSigns.filter((sign) => stays(sign, newSigns)) }
      : report
  );
}

function reportsAfter(life: Life, sheet: Sheet, painId: string) {
  const { formId, signs, newSigns } = sheet;
  const held = heldSigns(life, sheet);
  // A sheet can wait at the paywall while what it reported is cleared.
  const cleared = life.record.reports.find((report) => report.formId === formId);
  const fresh = signs.filter(
    (sign) =>
      !cleared?.signs.includes(sign) &&
      !(newSigns.includes(sign) ? held.newSigns : held.signs).includes(sign)
  );
  const isMapped = savedPainOf(life, sheet) !== undefined;
  const kept = withoutSigns(
    withoutUnticked(life.record.reports, painId, sheet),
    (_, report) => report.painId === painId && !isMapped && report !== cleared
  );
  return withReport(kept, {
    formId,
    at: life.now,
    painId,
    signs: fresh,
    newSigns: newSigns.filter((sign) => fresh.includes(sign)),
  });
}

/** The record holds the sheet's flag even if its facts are never saved. */
export function applySheet(before: Life, sheet: Sheet): Required<LifeChange> {
  const life = { ...before, record: withdrawForm(before.record, sheet.formId) };
  const painId = savedPainOf(life, sheet)?.id ?? painIdAt(life, sheet.pain, sheet.formId);
  const facts = describePain(life, { ...sheet, painId });
  const corrected = sheet.isCorrection
    ? correctFacts(life.record, facts.put)
    : life.record;
  const after = {
    ...life,
    record: { ...corrected, reports: reportsAfter(life, sheet, painId) },
    facts: applyChange(life.facts, facts),
  };
  return { record: reviewLife(after, situationNow(after), sheet.formId), facts };
}
