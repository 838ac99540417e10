import { exchangeIdToken, fetchServerConfig, signedInBackend } from '@/platform/backend';
import { createBilling } from '@/platform/billing';
import { createCatalogueCache } from '@/platform/catalogue';
import { claimStorage } from '@/platform/claimStorage';
import { ACCOUNT_MIGRATIONS } from '@/platform/database/migrations';
import { openDatabase } from '@/platform/database/open';
import { removeReports } from '@/platform/reportFiles';
import { secrets } from '@/platform/secrets';
import { accountSecrets } from '@/platform/secrets/account';
import { identity } from '@/platform/signIn';
import { credentialsSchema, type Credentials } from '@/types/auth';

import { createStore } from './createStore';
import { loadUser, tokenRefused } from './slices/account';
import { loadHealth } from './slices/health';
import { loadPain } from './slices/pain';
import { loadProgramme } from './slices/programme';

const CREDENTIALS = 'credentials';

const keep = (credentials: Credentials) =>
  secrets.set(CREDENTIALS, JSON.stringify(credentials));

/** Each account has its own file, secrets and store, so none can see another's data. */
async function openSession(first: Credentials) {
  let credentials = first;
  let open = true;
  const userId = first.authSubject;
  const db = await openDatabase(`account-${userId}`, ACCOUNT_MIGRATIONS);
  try {
    const own = accountSecrets(userId);
    const backend = signedInBackend(
      () => credentials.token,
      () => store.dispatch(tokenRefused())
    );
    const { store, persistor } = await createStore({
      userId,
      db,
      backend,
      secrets: own,
      billing: createBilling(own),
      now: () => new Date(),
      ...createCatalogueCache(),
    });
    await Promise.all(
      [loadUser, loadHealth, loadPain, loadProgramme].map((load) =>
        store.dispatch(load())
      )
    );

    const leave = async () => {
      open = false;
      await removeReports();
      await secrets.remove(CREDENTIALS);
      // Signing out must work offline too.
      identity.forget().catch(() => undefined);
    };
    return {
      store,
      async renewToken() {
        credentials = credentialsSchema.parse((await backend.post('/auth/renew')).data);
        if (open) {
          await keep(credentials);
        }
      },
      async signOut() {
        await persistor.flush();
        await leave();
        await db.close();
      },
      // The sign-out comes last: after a kill part-way, the person can see what is left.
      async deleteAllData() {
        await db.erase();
        await own.erase();
        await leave();
      },
    };
  } catch (error) {
    await db.close();
    throw error;
  }
}

export type Session = Awaited<ReturnType<typeof openSession>>;

/** Null when nobody is signed in. It needs no network. */
export async function resumeSession() {
  await claimStorage();
  const stored = await secrets.get(CREDENTIALS);
  return stored ? openSession(credentialsSchema.parse(JSON.parse(stored))) : null;
}

/** False when the person backs out of Google's screen. */
export async function signIn() {
  const idToken = await identity.getIdToken(await fetchServerConfig());
  if (idToken) {
    await keep(await exchangeIdToken(idToken));
  }
  return idToken !== null;
}
