import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Unfinished forms by name. Each reader checks its own against a schema. */
const initialState: Record<string, unknown> = {};

const slice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftChanged(state, { payload }: PayloadAction<{ name: string; value: unknown }>) {
      state[payload.name] = payload.value;
    },
  },
});

export const draftsReducer = slice.reducer;
export const { draftChanged } = slice.actions;
