import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { putUser, readUser } from '@/platform/database/tables/user';
import type { User } from '@/types/user';

import type { AppThunk, RootState } from '../types';

interface AccountState {
  user: User | null;
  tokenRefused: boolean;
  /** How many open screens must not be interrupted by a return to Welcome. */
  holds: number;
}

const initialState: AccountState = { user: null, tokenRefused: false, holds: 0 };

const slice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    userSaved(state, { payload }: PayloadAction<User>) {
      state.user = payload;
    },
    tokenRefused(state) {
      state.tokenRefused = true;
    },
    holdsChanged(state, { payload }: PayloadAction<1 | -1>) {
      state.holds += payload;
    },
  },
});

export const accountReducer = slice.reducer;
export const { userSaved, tokenRefused, holdsChanged } = slice.actions;

export function selectUser({ account }: RootState) {
  if (!account.user) {
    throw new Error('The account is not loaded');
  }
  return account.user;
}
export const selectUnlocked = (state: RootState) => selectUser(state).unlocked;
export const selectPhase = (state: RootState) => selectUser(state).phase;
export const selectMustSignOut = ({ account }: RootState) =>
  account.tokenRefused && account.holds === 0;

export const loadUser =
  (): AppThunk =>
  async (dispatch, _, { db, userId, now }) => {
    let user = await readUser(db);
    if (!user) {
      user = {
        id: userId,
        authSubject: userId,
        createdAt: now().toISOString(),
        phase: 'relief',
        unlocked: false,
        reliefSince: null,
        reliefEntryId: null,
      };
      await db.write([putUser(user)]);
    }
    dispatch(userSaved(user));
  };

export const updateUser =
  (change: Partial<User>): AppThunk =>
  async (dispatch, getState, { db }) => {
    await db.write([putUser({ ...selectUser(getState()), ...change })]);
    dispatch(userSaved({ ...selectUser(getState()), ...change }));
  };
