import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface Preferences {
  haptics: boolean;
  /** The daily reminder's local time, as "18:30". */
  reminder?: string;
  backupOffered?: boolean;
}

const initialState: Preferences = { haptics: true };

const slice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    hapticsSwitched(state, { payload }: PayloadAction<boolean>) {
      state.haptics = payload;
    },
    reminderChanged(state, { payload }: PayloadAction<string | undefined>) {
      state.reminder = payload;
    },
    backupOffered(state) {
      state.backupOffered = true;
    },
  },
});

export const preferencesReducer = slice.reducer;
export const { backupOffered, hapticsSwitched, reminderChanged } = slice.actions;
