import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { readProgrammeState } from '@/platform/database/tables/programme';
import type { Hurts } from '@/services/programme/hurts';
import type { Concern, LevelChange } from '@/services/programme/intensity';
import { highestIntensity } from '@/services/programme/needs';
import type { Swap } from '@/services/programme/review';
import { isOpen, wasTried } from '@/services/programme/session';
import type {
  Programme,
  Regenerations,
  Session,
  SessionFeedback,
  StreakDay,
} from '@/types/programme';
import { lastOf } from '@/utils/collections';
import { compareStamps, isAhead } from '@/utils/dates';

import type { AppThunk, RootState } from '../types';
import { selectPerson } from './health/selectors';

export interface ProgrammeState {
  active: Programme | null;
  draft: Programme | null;
  /** The newest session. */
  session: Session | null;
  /** The last one before it in which something of a programme was tried. */
  earlier: Session | null;
  /** The newest twelve weeks or so, oldest first. */
  feedback: (SessionFeedback & { programmeId: string | null })[];
  hurts: Hurts;
  streakDays: StreakDay[];
  regenerations: Regenerations | null;
  /** What has just changed in the programme, for Today to tell. It is not stored. */
  news: { level?: LevelChange; concern?: Concern; swaps: Swap[] };
}

const initialState: ProgrammeState = {
  active: null,
  draft: null,
  session: null,
  earlier: null,
  feedback: [],
  hurts: {},
  streakDays: [],
  regenerations: null,
  news: { swaps: [] },
};

const slice = createSlice({
  name: 'programme',
  initialState,
  reducers: {
    programmeSaved: (state, { payload }: PayloadAction<Partial<ProgrammeState>>) =>
      Object.assign(state, payload),
  },
});

export const programmeReducer = slice.reducer;
export const { programmeSaved } = slice.actions;

export const loadProgramme =
  (): AppThunk =>
  async (dispatch, _, { db }) => {
    dispatch(programmeSaved(await readProgrammeState(db)));
  };

export const selectActiveProgramme = (state: RootState) => state.programme.active;
export const selectEarlierSession = (state: RootState) => state.programme.earlier;
export const selectRecentFeedback = (state: RootState) => state.programme.feedback;
export const selectStreakDays = (state: RootState) => state.programme.streakDays;
export const selectRegenerations = (state: RootState) => state.programme.regenerations;
export const selectProgrammeNews = (state: RootState) => state.programme.news;

export const selectLastFeedback = ({ programme: { feedback } }: RootState) =>
  lastOf(feedback);

export const selectLastTried = ({ programme: { session, earlier } }: RootState) =>
  session && wasTried(session) ? session : earlier;

/** The session that has ended and still waits for its feedback, whatever its programme. */
export function selectUnratedSession(state: RootState) {
  const session = selectLastTried(state);
  if (!session || isOpen(session) || session.exercises.length === 0) {
    return null;
  }
  const isRated = selectLastFeedback(state)?.sessionId === session.id;
  return isRated || session.feedbackDeclined ? null : session;
}

/** The newest feedback, unless a pain on the map has been scored since. */
export function selectFeedbackSinceEntry(state: RootState) {
  const { now, pains } = selectPerson(state);
  const newest = lastOf(
    state.programme.feedback.filter(({ createdAt }) => !isAhead(createdAt, now))
  );
  return newest &&
    pains.every((pain) => compareStamps(pain.scoredAt, newest.createdAt) <= 0)
    ? newest
    : undefined;
}

export function selectCurrentPain(state: RootState) {
  const { pains } = selectPerson(state);
  return pains.length > 0
    ? selectFeedbackSinceEntry(state)?.painNow ?? highestIntensity(pains)
    : undefined;
}
