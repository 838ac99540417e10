import type { Point } from '@/types/drawing';
import type { BodyView } from '@/types/figure';
import type { Pain } from '@/types/pain';
import {
  SHEET_STEPS,
  type PainDraft,
  type SheetStep,
  type StatedPain,
  type UnfinishedPain,
} from '@/types/painDraft';
import { keysOf, unique } from '@/utils/collections';

import { bestView } from '../figure/areas';
import { covers, overlaps, sidesOf, type Extent } from './places';
import { revisePain } from './revise';

/** The questions about a new pain, each with the test of whether it has its answer. */
const ANSWERED: Partial<Record<SheetStep, (pain: UnfinishedPain) => unknown>> = {
  type: ({ side, painType }) => side && painType,
  intensity: ({ intensity }) => intensity !== undefined,
  depth: ({ depth }) => depth,
  duration: ({ durationWeeks }) => durationWeeks !== undefined,
  triggers: ({ triggers }) => triggers.length > 0,
};

const QUESTIONS = keysOf(ANSWERED);
const CLOSING: SheetStep[] = ['review', 'signs'];

/** Where the mark is drawn while the side is still open. */
export const shownPlace = ({
  regionCode,
  side,
  allOver,
}: Pick<UnfinishedPain, 'regionCode' | 'side' | 'allOver'>): Extent => ({
  regionCode,
  side: side ?? (sidesOf(regionCode).includes('both') ? 'both' : 'centre'),
  allOver,
});

const withoutGaps = (stated: Partial<Pain>): Partial<Pain> =>
  Object.fromEntries(Object.entries(stated).filter(([, value]) => String(value ?? '')));

/** Opens the pain that is already at that place, or else a new one, with what was stated. */
export function startDraft(
  pains: readonly Pain[],
  { regionCode, side: statedSide, ...rest }: StatedPain,
  view: BodyView,
  point?: Point
): PainDraft {
  const said = withoutGaps(rest);
  const sides = sidesOf(regionCode);
  const side = statedSide ?? (sides.length === 1 ? sides[0] : undefined);
  const known =
    side &&
    (pains.find((pain) => overlaps(pain, { regionCode, side })) ??
      pains.find((pain) => covers(pain, { regionCode, side })));

  if (known) {
    const editing = { regionCode: known.regionCode, side: known.side };
    const values = revisePain(known, {
      ...('durationWeeks' in said && { durationDays: undefined }),
      ...said,
      ...(side === 'both' && { side }),
      triggers: unique([...known.triggers, ...(said.triggers ?? [])]),
    });
    return { values, step: 'review', view: bestView([editing], view), editing };
  }

  const values = revisePain({ regionCode, side, triggers: [] }, said);
  const draft = {
    values,
    view: bestView([shownPlace({ regionCode, side })], view),
    point,
  };
  if (keysOf(said).every((name) => name === 'painType')) {
    return { ...draft, step: 'type' };
  }
  // What was read from a sentence is not asked again, but is shown before it is saved.
  const route = [...QUESTIONS.filter((step) => !ANSWERED[step]?.(values)), ...CLOSING];
  return { ...draft, step: route[0] ?? 'review', route };
}

type Position = Pick<PainDraft, 'step' | 'route' | 'editing'>;

/** The steps that this draft leads through. Any other is a detour. */
export const routeOf = ({ route, editing }: Position): SheetStep[] =>
  route ?? (editing ? CLOSING : [...QUESTIONS, 'signs']);

/** From the review on, each question leads straight back to it. */
export const movedTo = (step: SheetStep) =>
  step === 'review' ? { step, route: CLOSING } : { step };

const rank = (step: SheetStep) => SHEET_STEPS.indexOf(step);

export const stepAfter = (position: Position): SheetStep =>
  position.step === 'travel'
    ? 'details'
    : routeOf(position).find((step) => rank(step) > rank(position.step)) ?? position.step;

/** Undefined on the first step. */
export function stepBefore(position: Position): SheetStep | undefined {
  if (position.step === 'travel') {
    return 'details';
  }
  const [first, ...later] = routeOf(position).filter((step) => step !== 'signs');
  const before = later.filter((step) => rank(step) < rank(position.step)).pop();
  return before ?? (position.step === first ? undefined : first);
}
