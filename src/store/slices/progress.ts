// Thunks only: the history stays in the database, and a screen reads what it shows.
import { countSessionsDone } from '@/platform/database/attendance';
import { CRITERIA, readinessOf, type Readiness } from '@/services/prevention/criteria';
import { localDate } from '@/services/programme/days';
import { PlainError } from '@/utils/errors';

import type { AppThunk } from '../types';
import { selectUnlocked, selectUser, updateUser } from './account';
import { selectRecentFeedback } from './programme';
import { refuseIfBlocked } from './programmeSteps';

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
