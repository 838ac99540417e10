import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState = { haptics: true };

const slice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    hapticsSwitched(state, { payload }: PayloadAction<boolean>) {
      state.haptics = payload;
    },
  },
});

export const preferencesReducer = slice.reducer;
export const { hapticsSwitched } = slice.actions;
