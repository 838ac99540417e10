import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';

import {
  dropPainEntry,
  putPainEntry,
  readPainEntries,
} from '@/platform/database/tables/pain';
import { withDescriptor } from '@/services/pain/descriptors';
import { phaseAfterEntry } from '@/services/pain/phase';
import type { Pain, PainEntry } from '@/types/pain';

import { api, storedQuery } from '../api';
import type { AppThunk, RootState } from '../types';
import { changeUser } from './account';

const initialState: { latest: PainEntry | null } = { latest: null };

const slice = createSlice({
  name: 'pain',
  initialState,
  reducers: {
    latestEntryChanged(state, { payload }: PayloadAction<PainEntry | null>) {
      state.latest = payload;
    },
  },
});

export const painReducer = slice.reducer;
const { latestEntryChanged } = slice.actions;

export const selectLatestEntry = (state: RootState) => state.pain.latest;

export const loadPain =
  (): AppThunk =>
  async (dispatch, _, { db }) => {
    const [latest = null] = await readPainEntries(db, 1);
    dispatch(latestEntryChanged(latest));
  };

/** Saves a new entry, or amends the one given. */
export const savePainEntry =
  (pains: Pain[], amended?: PainEntry): AppThunk<PainEntry> =>
  async (dispatch, _, { userId, now }) => {
    const entry = {
      id: amended?.id ?? nanoid(),
      userId,
      createdAt: amended?.createdAt ?? now().toISOString(),
      entries: pains.map(withDescriptor),
    };
    await dispatch(
      changeUser((user) => phaseAfterEntry(user, entry), [putPainEntry(entry)])
    );
    dispatch(latestEntryChanged(entry));
    return entry;
  };

export const deletePainEntry =
  (id: string): AppThunk =>
  async (dispatch, _, { db }) => {
    await db.write([dropPainEntry(id)]);
    await dispatch(loadPain());
  };

export const { usePainEntriesQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    painEntries: storedQuery(build, ({ db }, limit: number) =>
      readPainEntries(db, limit)
    ),
  }),
});

export const fetchPainEntries =
  (limit: number, offset = 0): AppThunk<PainEntry[]> =>
  (_, __, { db }) =>
    readPainEntries(db, limit, offset);
