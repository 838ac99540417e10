import type { AxiosInstance } from 'axios';

import { createBilling } from '@/platform/billing';
import { createCatalogueCache } from '@/platform/catalogue';
import { ACCOUNT_MIGRATIONS } from '@/platform/database/migrations';
import { openDatabase } from '@/platform/database/open';
import { forgetDeletedPains } from '@/platform/database/tables/deletedPains';
import { accountSecrets } from '@/platform/secrets/account';
import { changeSlot, fileOf } from '@/platform/slots';
import { uniqueBy } from '@/utils/collections';

import { createStore } from './createStore';
import { readRecord } from './readRecord';
import { loadUser, selectUnlocked, updateUser } from './slices/account';
import { loadLife, selectRecord } from './slices/health';
import { changeLife } from './slices/health/changeLife';
import { loadProgramme } from './slices/programme';
import type { AppThunk, RootState } from './types';

/** Each account has its own file, secrets and store, so none can see another's data. */
export async function openSlot(slot: string, userId: string, backend: AxiosInstance) {
  const db = await openDatabase(fileOf(slot), ACCOUNT_MIGRATIONS);
  const secrets = accountSecrets(slot);
  const closeFiles = () => Promise.allSettled([secrets.close(), db.close()]);
  try {
    const extra = {
      userId,
      db,
      backend,
      secrets,
      billing: createBilling(secrets),
      now: () => new Date(),
      ...createCatalogueCache(),
    };
    const record = await readRecord(extra);
    // A pain that was removed as a slip is now past its Undo. On a full disk this can wait.
    await forgetDeletedPains(db).catch(() => undefined);
    const { store, persistor } = await createStore(extra);
    await Promise.all(
      [loadUser(), loadLife(record), loadProgramme()].map((load) => store.dispatch(load))
    );
    return {
      store,
      async close() {
        persistor.pause();
        await persistor.flush();
        await closeFiles();
      },
    };
  } catch (error) {
    await closeFiles();
    throw error;
  }
}

function keepWarningsOf(before: RootState) {
  const { flags, checkInOwed } = selectRecord(before);
  return changeLife(({ record }) => ({
    record: {
      ...record,
      flags: uniqueBy([...record.flags, ...flags], ({ id }) => id),
      checkInOwed: record.checkInOwed || checkInOwed,
    },
  }));
}

/** What `lay` stores takes the account's place once it has opened. Warnings and the unlock stay. */
export const replaceAccount =
  (lay: (slot: string) => Promise<void>): AppThunk =>
  (_, getState, { userId, backend }) =>
    changeSlot(userId, async (slot) => {
      await lay(slot);
      const { store, close } = await openSlot(slot, userId, backend);
      try {
        await store.dispatch(updateUser({ unlocked: selectUnlocked(getState()) }));
        await store.dispatch(keepWarningsOf(getState()));
      } finally {
        await close();
      }
    });
