import { configureStore } from '@reduxjs/toolkit';
import {
  createMigrate,
  persistReducer,
  persistStore,
  type PersistedState,
} from 'redux-persist';

import type { Database } from '@/platform/database/types';
import { pickBy } from '@/utils/collections';

import { api } from './api';
import { rootReducer } from './reducer';
import { draftsWritten } from './slices/account';
import type { Extra } from './types';

/** Version 1 kept an owed check-in and an emptied map here. `upgradeAccount` has moved them. */
const withoutMapState = (state?: PersistedState & { drafts?: Record<string, unknown> }) =>
  state && {
    ...state,
    drafts: pickBy(state.drafts ?? {}, (name) => !name.startsWith('map-')),
  };

/** Preferences and drafts are kept by redux-persist. Thunks save everything else. */
export async function createStore(extra: Extra) {
  // Read here, as redux-persist answers a failed read by overwriting what was stored.
  const stored = await extra.secrets.get('drafts');
  const storage = {
    getItem: async () => stored,
    // After a failure, the next change writes all of it again.
    async setItem(_: string, value: string): Promise<void> {
      const [{ status }] = await Promise.allSettled([extra.secrets.set('drafts', value)]);
      store.dispatch(draftsWritten({ failed: status === 'rejected' }));
    },
    removeItem: () => extra.secrets.remove('drafts'),
  };
  const db: Database = {
    ...extra.db,
    async write(statements) {
      await extra.db.write(statements);
      store.dispatch(api.util.invalidateTags(['Stored']));
    },
  };
  const store = configureStore({
    reducer: persistReducer(
      {
        key: 'drafts',
        version: 2,
        migrate: createMigrate({ 2: withoutMapState }),
        storage,
        timeout: 0,
        whitelist: ['drafts', 'preferences'],
      },
      rootReducer
    ),
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: { ...extra, db } },
        serializableCheck: false,
        immutableCheck: false,
      }).concat(api.middleware),
    // The default would show a query's result a frame late.
    enhancers: (defaults) => defaults({ autoBatch: { type: 'tick' } }),
    // The browser extension would show health data to whoever has it installed.
    devTools: false,
  });
  const persistor = await new Promise<ReturnType<typeof persistStore>>((resolve) => {
    const created = persistStore(store, null, () => resolve(created));
  });
  return { store, persistor };
}
