import { combineReducers } from '@reduxjs/toolkit';

import { api } from './api';
import { accountReducer } from './slices/account';
import { draftsReducer } from './slices/drafts';
import { healthReducer } from './slices/health';
import { preferencesReducer } from './slices/preferences';
import { programmeReducer } from './slices/programme';

export const rootReducer = combineReducers({
  [api.reducerPath]: api.reducer,
  account: accountReducer,
  drafts: draftsReducer,
  health: healthReducer,
  preferences: preferencesReducer,
  programme: programmeReducer,
});
