// Thunks only: the history stays in the database, and a screen reads what it shows.
import { countSessionsDone, readSessionDays } from '@/platform/database/attendance';
import { readTrend } from '@/platform/database/trend';
import { CRITERIA, readinessOf, type Readiness } from '@/services/prevention/criteria';
import { localDate } from '@/services/programme/days';
import { lastDays, type PainTrend } from '@/services/progress/trend';
import { firstWeekShown, sessionsPerWeek, type Week } from '@/services/progress/weeks';
import { PlainError } from '@/utils/errors';

import type { AppThunk } from '../types';
import { selectUnlocked, selectUser, updateUser } from './account';
import { selectRecentFeedback } from './programme';
import { refuseIfBlocked } from './programmeSteps';

/** More would touch each other on a phone. */
const POINTS_ON_SCREEN = 36;

/** The last `days` up to `today`, or all of the history. */
export const fetchPainTrend =
  (today: string, days?: number): AppThunk<PainTrend> =>
  async (_, __, { db }) => {
    const asked = days ? lastDays(today, days) : undefined;
    const points = await readTrend(db, asked?.from, POINTS_ON_SCREEN);
    return { points, asked };
  };

export const fetchWeeks =
  (today: string): AppThunk<Week[]> =>
  async (_, __, { db }) =>
    sessionsPerWeek(await readSessionDays(db, firstWeekShown(today)), today);

export const fetchReadiness =
  (): AppThunk<Readiness> =>
  async (_, getState, { db }) => {
    const { reliefSince } = selectUser(getState());
    const since = reliefSince
      ? { time: reliefSince, date: localDate(new Date(reliefSince)) }
      : null;
    return readinessOf({
      sessionsDone: await countSessionsDone(db, since, CRITERIA.sessions),
      feedback: selectRecentFeedback(getState()),
      reliefSince,
    });
  };

export const moveToPrevention = (): AppThunk => async (dispatch, getState) => {
  refuseIfBlocked(getState());
  const { ready } = await dispatch(fetchReadiness());
  if (!ready || !selectUnlocked(getState())) {
    throw new PlainError('Prevention is not open to you yet.');
  }
  await dispatch(updateUser({ phase: 'prevention', reliefEntryId: null }));
};
