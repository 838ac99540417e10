import type { Point } from '@/types/drawing';
import type { BodyView } from '@/types/figure';
import type { Pain } from '@/types/pain';
import type { PainDraft, SheetStep, UnfinishedPain } from '@/types/painDraft';
import type { Place, RegionCode } from '@/types/region';

import { bestView } from '../figure/areas';
import { overlaps, sidesOf } from './places';

/** The steps of a new pain, in order. */
export const MAIN_STEPS: readonly SheetStep[] = [
  'type',
  'intensity',
  'depth',
  'duration',
  'triggers',
  'signs',
];

/** Where the mark is drawn while the side is still open. */
export const shownPlace = ({
  regionCode,
  side,
}: Pick<UnfinishedPain, 'regionCode' | 'side'>): Place => ({
  regionCode,
  side: side ?? (sidesOf(regionCode).includes('both') ? 'both' : 'centre'),
});

type Stated = { regionCode: RegionCode } & Partial<Pick<Pain, 'side' | 'painType'>>;

/** Opens the pain that is already at that place, or else a new one with only what was stated. */
export function startDraft(
  pains: readonly Pain[],
  stated: Stated,
  view: BodyView,
  point?: Point
): PainDraft {
  const { regionCode, painType } = stated;
  const sides = sidesOf(regionCode);
  const side = stated.side ?? (sides.length === 1 ? sides[0] : undefined);
  const known = side && pains.find((pain) => overlaps(pain, { regionCode, side }));
  const values = {
    ...(known || { regionCode, triggers: [] }),
    ...(painType && { painType }),
  };
  const shownView = bestView([shownPlace({ regionCode, side })], view);
  return known
    ? {
        values: side === 'both' ? { ...values, side } : values,
        step: 'review',
        view: shownView,
        editing: { regionCode, side: known.side },
      }
    : { values: { ...values, side }, step: 'type', view: shownView, point };
}

export function stepAfter({
  step,
  editing,
}: Pick<PainDraft, 'step' | 'editing'>): SheetStep {
  if (step === 'travel') {
    return 'details';
  }
  if (editing && step !== 'review') {
    return 'review';
  }
  return MAIN_STEPS[MAIN_STEPS.indexOf(step) + 1 || MAIN_STEPS.length] ?? 'signs';
}

/** Undefined on the first step. */
export function stepBefore({
  step,
  editing,
}: Pick<PainDraft, 'step' | 'editing'>): SheetStep | undefined {
  if (step === 'travel') {
    return 'details';
  }
  if (editing) {
    return step === 'review' ? undefined : 'review';
  }
  return step === 'details' || step === 'locked'
    ? 'triggers'
    : MAIN_STEPS[MAIN_STEPS.indexOf(step) - 1];
}
