import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { EMPTY_RECORD } from '@/services/health/record/record';

/** `time` is when the record was last looked at, so that selectors need no clock. */
const initialState = { record: EMPTY_RECORD, time: 0 };

const slice = createSlice({
  name: 'health',
  initialState,
  reducers: {
    recordChanged: (_, { payload }: PayloadAction<typeof initialState>) => payload,
  },
});

export const healthReducer = slice.reducer;
export const { recordChanged } = slice.actions;
