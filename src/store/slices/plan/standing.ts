import { createSelector } from '@reduxjs/toolkit';

import { readPlan } from '@/platform/database/tables/plan';
import type { Statement } from '@/platform/database/types';
import { planStanding, type PlanStanding } from '@/services/plan/standing';
import type { Plan } from '@/types/plan';
import type { Stamp } from '@/types/time';
import { stampOf } from '@/utils/dates';
import { createQueue } from '@/utils/queue';

import type { AppThunk, RootState } from '../../types';
import { selectIsDismissed, selectMeasures, selectPerson } from '../health';

export const selectPlanStanding = createSelector(
  [selectPerson, selectMeasures, selectIsDismissed, (_: RootState, plan: Plan) => plan],
  planStanding
);

const inTurn = createQueue();

/** Every change is one transaction, and starts from what the last one stored. */
export const changePlan =
  (change: (standing: PlanStanding, now: Stamp) => Statement[]): AppThunk =>
  (_, getState, { db, now }) =>
    inTurn(async () => {
      const plan = await readPlan(db);
      const statements = change(selectPlanStanding(getState(), plan), stampOf(now()));
      if (statements.length > 0) {
        await db.write(statements);
      }
    });

/** The one with that id, as a list: a change to something that has since gone does nothing. */
export const withId = <T extends { id: string }>(items: T[], id?: string) =>
  items.filter((item) => item.id === id);
