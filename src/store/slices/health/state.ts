import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { EMPTY_RECORD } from '@/services/health/record/stored';
import type { Life } from '@/types/person';

/** `now` is when the record was last looked at, so that selectors need no clock. */
type HealthState = Omit<Life, 'feedback'>;

const initialState: HealthState = { record: EMPTY_RECORD, facts: [], now: '' };

const slice = createSlice({
  name: 'health',
  initialState,
  reducers: {
    lifeChanged: (state, { payload }: PayloadAction<Partial<HealthState>>) =>
      Object.assign(state, payload),
  },
});

export const healthReducer = slice.reducer;
export const { lifeChanged } = slice.actions;
