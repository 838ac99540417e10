import { DROP_UNUSED_ENTRIES } from '@/platform/database/tables/pain';
import { DROP_DRAFT, putProgramme } from '@/platform/database/tables/programme';
import { alternativesTo, withLeftOut, withSwap } from '@/services/programme/edit';
import type { Needs } from '@/services/programme/needs';
import type { Catalogue } from '@/types/catalogue';
import type { Exercise } from '@/types/exercise';
import { MIN_EXERCISES, type Programme } from '@/types/programme';
import { PlainError } from '@/utils/errors';

import type { AppThunk, RootState } from '../types';
import { draftNeedsOf } from './draftBasis';
import { inTurn, needsOf, refuseIfBlocked, save } from './programmeSteps';

/** One exercise of the active programme, or of the draft. */
export interface Slot {
  of: 'active' | 'draft';
  movementId: string;
}

interface Found {
  programme: Programme;
  exercise: Exercise;
  needs: Needs;
}

function find(state: RootState, { of, movementId }: Slot): Found | undefined {
  const programme = state.programme[of];
  const exercise = programme?.exercises.find((one) => one.movementId === movementId);
  if (!programme || !exercise) {
    return undefined;
  }
  const needs = of === 'draft' ? draftNeedsOf(state) : needsOf(state, programme);
  return { programme, exercise, needs };
}

export const fetchAlternatives =
  (slot: Slot): AppThunk<Exercise[]> =>
  async (_, getState, { catalogue }) => {
    const content = await catalogue();
    const found = find(getState(), slot);
    return found
      ? alternativesTo(found.exercise, found.programme, content, found.needs)
      : [];
  };

const edit = (
  slot: Slot,
  change: (found: Found, catalogue: Catalogue) => Programme
): AppThunk =>
  inTurn(async (dispatch, getState, { catalogue }) => {
    const content = await catalogue();
    refuseIfBlocked(getState());
    const found = find(getState(), slot);
    if (found) {
      const programme = change(found, content);
      // A draft from before a change to the active programme would undo it.
      await dispatch(
        save([DROP_DRAFT, putProgramme(programme), DROP_UNUSED_ENTRIES], {
          draft: null,
          [slot.of]: programme,
        })
      );
    }
  });

/** The movement stays out of later programmes too, until it is swapped back in. */
export const leaveOutExercise = (slot: Slot) =>
  edit(slot, ({ programme, exercise, needs }, catalogue) => {
    const shorter = withLeftOut(programme, exercise, catalogue, needs);
    if (shorter.exercises.length < MIN_EXERCISES) {
      throw new PlainError(
        'We have no other exercise for you just now. You can skip this one in each session.'
      );
    }
    return shorter;
  });

export const swapExercise = (slot: Slot, toId: number) =>
  edit(slot, ({ programme, exercise, needs }, catalogue) => {
    const to = alternativesTo(exercise, programme, catalogue, needs).find(
      ({ id }) => id === toId
    );
    if (!to) {
      throw new PlainError('That exercise no longer suits you. Choose another.');
    }
    return withSwap(programme, exercise, to);
  });
