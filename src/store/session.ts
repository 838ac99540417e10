import { z } from 'zod';

import { exchangeIdToken, fetchServerConfig, signedInBackend } from '@/platform/backend';
import { createBilling } from '@/platform/billing';
import { createCatalogueCache } from '@/platform/catalogue';
import { claimStorage } from '@/platform/claimStorage';
import { eraseFile } from '@/platform/database/file';
import { ACCOUNT_MIGRATIONS } from '@/platform/database/migrations';
import { openDatabase } from '@/platform/database/open';
import { noRoom } from '@/platform/failures';
import { removeReports } from '@/platform/reportFiles';
import { secrets } from '@/platform/secrets';
import { accountSecrets, eraseSecrets } from '@/platform/secrets/account';
import { identity } from '@/platform/signIn';
import { credentialsSchema, type Credentials } from '@/types/auth';
import { PlainError } from '@/utils/errors';
import { createQueue } from '@/utils/queue';

import { createStore } from './createStore';
import { readRecord } from './readRecord';
import { loadUser, tokenRefused } from './slices/account';
import { loadLife } from './slices/health';
import { loadProgramme } from './slices/programme';

const CREDENTIALS = 'credentials';
const NOT_DELETED = 'Some of your data could not be deleted yet. Please try again.';

/** `deleting` marks a deletion that has begun, so that the next start finishes it. */
const storedSchema = credentialsSchema.extend({ deleting: z.boolean().optional() });

const keep = (credentials: z.infer<typeof storedSchema>) =>
  secrets.set(CREDENTIALS, JSON.stringify(credentials));

async function storedCredentials() {
  await claimStorage();
  const stored = await secrets.get(CREDENTIALS);
  return stored ? storedSchema.parse(JSON.parse(stored)) : null;
}

const fileOf = (userId: string) => `account-${userId}`;

/** Keeps the data. It reads nothing, so it works when the account will not open. */
export async function signOut() {
  await claimStorage();
  await removeReports();
  await secrets.remove(CREDENTIALS);
  // Signing out must work offline too.
  identity.forget().catch(() => undefined);
}

/** For an account that is not open. Each step can be run again. */
export async function deleteAllData() {
  const stored = await storedCredentials();
  if (!stored) {
    return;
  }
  // A full disk must not prevent a deletion.
  await keep({ ...stored, deleting: true }).catch(() => undefined);
  try {
    await eraseFile(fileOf(stored.authSubject));
    await eraseSecrets(stored.authSubject);
    await signOut();
  } catch {
    throw new PlainError(NOT_DELETED);
  }
}

/** Each account has its own file, secrets and store, so none can see another's data. */
async function openSession(first: Credentials) {
  let { token } = first;
  const userId = first.authSubject;
  const db = await openDatabase(fileOf(userId), ACCOUNT_MIGRATIONS);
  const own = accountSecrets(userId);
  const closeFiles = () => Promise.allSettled([own.close(), db.close()]);
  try {
    const backend = signedInBackend(
      () => token,
      (): unknown => store.dispatch(tokenRefused(true))
    );
    const extra = {
      userId,
      db,
      backend,
      secrets: own,
      billing: createBilling(own),
      now: () => new Date(),
      ...createCatalogueCache(),
    };
    const record = await readRecord(extra);
    const { store, persistor } = await createStore(extra);
    await Promise.all(
      [loadUser(), loadLife(record), loadProgramme()].map((load) => store.dispatch(load))
    );

    // A renewal that arrives late must not sign the person in again.
    const inTurn = createQueue();
    let open = true;
    const end = (step?: () => Promise<void>) =>
      inTurn(async () => {
        if (open) {
          await step?.();
          open = false;
          persistor.pause();
          await persistor.flush();
          await closeFiles();
        }
      });
    return {
      store,
      async renewToken() {
        const renewed = credentialsSchema.parse((await backend.post('/auth/renew')).data);
        if (renewed.authSubject !== userId) {
          throw new Error('The renewal names another account');
        }
        token = renewed.token;
        await inTurn(async () => open && keep(renewed));
      },
      /** If it fails, the session stays open and whole. */
      signOut: () => end(signOut),
      /** Waits for the saves under way, and refuses later ones. */
      close: () => end(),
    };
  } catch (error) {
    await closeFiles();
    throw error;
  }
}

export type Session = Awaited<ReturnType<typeof openSession>>;

/** Null when nobody is signed in. It needs no network. */
export async function resumeSession() {
  const stored = await storedCredentials();
  if (stored?.deleting) {
    await deleteAllData();
    return null;
  }
  return stored && openSession(stored);
}

/** False when the person backs out of Google's screen. */
export async function signIn() {
  const idToken = await identity.getIdToken(await fetchServerConfig());
  if (idToken) {
    await keep(await exchangeIdToken(idToken)).catch(noRoom);
  }
  return idToken !== null;
}
