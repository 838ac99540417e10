import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { MESSAGES } from '@/constants/messages';
import { putUser, readUser } from '@/platform/database/tables/user';
import type { Statement } from '@/platform/database/types';
import { noRoom } from '@/platform/failures';
import type { User } from '@/types/user';
import { createQueue } from '@/utils/queue';

import type { AppThunk, RootState } from '../types';

interface AccountState {
  user: User | null;
  tokenRefused: boolean;
  /** How many open screens and saves must not be interrupted by a return to Welcome. */
  holds: number;
  /** The last write of the drafts and preferences failed. */
  draftsUnsaved: boolean;
}

const initialState: AccountState = {
  user: null,
  tokenRefused: false,
  holds: 0,
  draftsUnsaved: false,
};

const slice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    userSaved(state, { payload }: PayloadAction<User>) {
      state.user = payload;
    },
    tokenRefused(state, { payload }: PayloadAction<boolean>) {
      state.tokenRefused = payload;
    },
    holdsChanged(state, { payload }: PayloadAction<1 | -1>) {
      state.holds += payload;
    },
    draftsWritten(state, { payload }: PayloadAction<{ failed: boolean }>) {
      state.draftsUnsaved = payload.failed;
    },
  },
});

export const accountReducer = slice.reducer;
const { userSaved } = slice.actions;
export const { tokenRefused, holdsChanged, draftsWritten } = slice.actions;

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
export const selectDraftsError = ({ account }: RootState) =>
  account.draftsUnsaved ? MESSAGES.draftsUnsaved : undefined;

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
        preventionSince: null,
        reliefSince: null,
        reliefEntryId: null,
      };
      await db.write([putUser(user)]).catch(noRoom);
    }
    dispatch(userSaved(user));
  };

const inTurn = createQueue();

/** Each change starts from the last one's result, and shares its transaction with `others`. */
export const changeUser =
  (change: (user: User) => User, others: Statement[] = []): AppThunk =>
  (dispatch, getState, { db }) =>
    inTurn(async () => {
      const user = change(selectUser(getState()));
      await db.write([...others, putUser(user)]);
      dispatch(userSaved(user));
    });

export const updateUser = (change: Partial<User>) =>
  changeUser((user) => ({ ...user, ...change }));
