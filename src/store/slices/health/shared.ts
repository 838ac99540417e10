import { createSelector } from '@reduxjs/toolkit';

import { withoutMood } from '@/services/health/mood';
import type { Plan } from '@/types/plan';

import type { RootState } from '../../types';
import { selectPlanStanding } from '../plan/standing';
import {
  selectAnswers,
  selectClearances,
  selectDismissed,
  selectFlagReport,
  selectMeasures,
} from './selectors';

/** What a report says of the health record. The screen lists the same. */
export const selectSharedHealth = createSelector(
  [
    selectAnswers,
    selectFlagReport,
    selectClearances,
    (state: RootState, _: boolean, plan?: Plan) =>
      plan ? selectPlanStanding(state, plan).measures : selectMeasures(state),
    selectDismissed,
    (_: RootState, withMood: boolean) => withMood,
  ],
  (answers, flags, clearances, measures, dismissed, withMood) => {
    const health = { answers, flags, clearances, measures, dismissed };
    return withMood ? health : withoutMood(health);
  }
);
