// The history stays in the database, and a screen reads what it shows.
import { countSessionsDone, readSessionDays } from '@/platform/database/attendance';
import { readTrend } from '@/platform/database/trend';
import {
  countedSince,
  CRITERIA,
  readinessOf,
  type Readiness,
} from '@/services/prevention/criteria';
import { firstWeekShown, sessionsPerWeek } from '@/services/progress/weeks';
import type { Stamp } from '@/types/time';
import { addDays, isAhead, stampOf } from '@/utils/dates';
import { PlainError } from '@/utils/errors';

import { api, storedQuery } from '../api';
import type { AppThunk, Extra, RootState } from '../types';
import { selectUnlocked, selectUser, updateUser } from './account';
import { selectPerson } from './health';
import { selectCurrentPain, selectRecentFeedback } from './programme';
import { refuseIfBlocked } from './programmeSteps';

/** More would touch each other on a phone. */
const POINTS_ON_SCREEN = 36;

const countSessions = ({ db, now }: Extra, since: Stamp | null) =>
  countSessionsDone(db, since, stampOf(now()), CRITERIA.sessions);

export const { usePainTrendQuery, useWeeksQuery, useSessionsDoneQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      /** The last `days` up to `today`, or all of the history. */
      painTrend: storedQuery(
        build,
        ({ db }, { today, days }: { today: string; days?: number }) =>
          readTrend(
            db,
            { from: days ? addDays(today, 1 - days) : undefined, to: today },
            POINTS_ON_SCREEN
          )
      ),
      weeks: storedQuery(build, async ({ db }, today: string) =>
        sessionsPerWeek(await readSessionDays(db, firstWeekShown(today)), today)
      ),
      sessionsDone: storedQuery(build, countSessions),
    }),
  });

export function selectCountedSince(state: RootState) {
  const { pains, endedPains } = selectPerson(state);
  return countedSince(selectUser(state).reliefSince, [...pains, ...endedPains]);
}

export const selectReadiness = (state: RootState, sessionsDone: number) =>
  readinessOf({
    sessionsDone,
    feedback: selectRecentFeedback(state).filter(
      ({ createdAt }) => !isAhead(createdAt, selectPerson(state).now)
    ),
    since: selectCountedSince(state),
    currentPain: selectCurrentPain(state),
  });

export const fetchReadiness = (): AppThunk<Readiness> => async (_, getState, extra) =>
  selectReadiness(getState(), await countSessions(extra, selectCountedSince(getState())));

export const moveToPrevention =
  (): AppThunk =>
  async (dispatch, getState, { now }) => {
    refuseIfBlocked(getState());
    const { ready } = await dispatch(fetchReadiness());
    if (!ready || !selectUnlocked(getState())) {
      throw new PlainError('Prevention is not open to you yet.');
    }
    await dispatch(
      updateUser({
        phase: 'prevention',
        preventionSince: stampOf(now()),
        reliefEntryId: null,
      })
    );
  };
