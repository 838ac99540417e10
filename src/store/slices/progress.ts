// The history stays in the database, and a screen reads what it shows.
import { countSessionsDone, readSessionDays } from '@/platform/database/attendance';
import { readTrend } from '@/platform/database/trend';
import { CRITERIA, readinessOf, type Readiness } from '@/services/prevention/criteria';
import { localDate } from '@/services/programme/days';
import { lastDays } from '@/services/progress/trend';
import { firstWeekShown, sessionsPerWeek } from '@/services/progress/weeks';
import { PlainError } from '@/utils/errors';

import { api, storedQuery } from '../api';
import type { AppThunk, Extra, RootState } from '../types';
import { selectUnlocked, selectUser, updateUser } from './account';
import { selectRecentFeedback } from './programme';
import { refuseIfBlocked } from './programmeSteps';

/** More would touch each other on a phone. */
const POINTS_ON_SCREEN = 36;

function countSessions({ db }: Extra, reliefSince: string | null) {
  const since = reliefSince
    ? { time: reliefSince, date: localDate(new Date(reliefSince)) }
    : null;
  return countSessionsDone(db, since, CRITERIA.sessions);
}

export const { usePainTrendQuery, useWeeksQuery, useSessionsDoneQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      /** The last `days` up to `today`, or all of the history. */
      painTrend: storedQuery(
        build,
        async ({ db }, { today, days }: { today: string; days?: number }) => {
          const asked = days ? lastDays(today, days) : undefined;
          return { asked, points: await readTrend(db, asked?.from, POINTS_ON_SCREEN) };
        }
      ),
      weeks: storedQuery(build, async ({ db }, today: string) =>
        sessionsPerWeek(await readSessionDays(db, firstWeekShown(today)), today)
      ),
      sessionsDone: storedQuery(build, countSessions),
    }),
  });

export const selectCountedSince = (state: RootState) => selectUser(state).reliefSince;

export const selectReadiness = (state: RootState, sessionsDone: number) =>
  readinessOf({
    sessionsDone,
    feedback: selectRecentFeedback(state),
    reliefSince: selectCountedSince(state),
  });

export const fetchReadiness = (): AppThunk<Readiness> => async (_, getState, extra) =>
  selectReadiness(getState(), await countSessions(extra, selectCountedSince(getState())));

export const moveToPrevention = (): AppThunk => async (dispatch, getState) => {
  refuseIfBlocked(getState());
  const { ready } = await dispatch(fetchReadiness());
  if (!ready || !selectUnlocked(getState())) {
    throw new PlainError('Prevention is not open to you yet.');
  }
  await dispatch(updateUser({ phase: 'prevention', reliefEntryId: null }));
};
