import { z } from 'zod';

import { MESSAGES } from '@/constants/messages';
import { exchangeIdToken, fetchServerConfig, signedInBackend } from '@/platform/backend';
import { claimStorage } from '@/platform/claimStorage';
import { eraseDevice } from '@/platform/eraseDevice';
import { noRoom } from '@/platform/failures';
import { removeSharedFiles } from '@/platform/sharedFiles';
import { secrets } from '@/platform/secrets';
import { identity } from '@/platform/signIn';
import { eraseSlots, slotInUse } from '@/platform/slots';
import { credentialsSchema, type Credentials } from '@/types/auth';
import { PlainError } from '@/utils/errors';
import { createQueue } from '@/utils/queue';

import { openSlot, replaceAccount } from './openSlot';
import { tokenRefused } from './slices/account';

const CREDENTIALS = 'credentials';
const NOT_DELETED = 'Some of your data could not be deleted yet. Please try again.';

/** `deleting` marks a deletion that has begun, so that the next start finishes it. */
const storedSchema = credentialsSchema.extend({ deleting: z.boolean().optional() });

const keep = (credentials: z.infer<typeof storedSchema>) =>
  secrets.set(CREDENTIALS, JSON.stringify(credentials));

async function storedCredentials() {
  await claimStorage();
  try {
    const stored = await secrets.get(CREDENTIALS);
    return stored ? storedSchema.parse(JSON.parse(stored)) : null;
  } catch {
    throw new PlainError(MESSAGES.keystoreFailed);
  }
}

/** Keeps the data. It reads nothing, so it works when the account will not open. */
export async function signOut() {
  await claimStorage();
  await removeSharedFiles();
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
    await eraseSlots(stored.authSubject);
    await signOut();
  } catch {
    throw new PlainError(NOT_DELETED);
  }
}

/** The last way out: with a failed keystore, nothing can tell one account from another. */
export async function resetApp() {
  await removeSharedFiles();
  await eraseDevice();
}

async function openAccount(first: Credentials) {
  let { token } = first;
  const userId = first.authSubject;
  const backend = signedInBackend(
    () => token,
    (): unknown => store.dispatch(tokenRefused(true))
  );
  const { store, close } = await openSlot(await slotInUse(userId), userId, backend);

  // A renewal that arrives late must not sign the person in again.
  const inTurn = createQueue();
  let open = true;
  const end = (step?: () => Promise<void>) =>
    inTurn(async () => {
      if (open) {
        await step?.();
        open = false;
        await close();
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
    /** If either of these fails, the account stays open and whole. */
    signOut: () => end(signOut),
    replaceData: (lay: (slot: string) => Promise<void>) =>
      end(() => store.dispatch(replaceAccount(lay))),
    /** Waits for the saves under way, and refuses later ones. */
    close: () => end(),
  };
}

export type OpenAccount = Awaited<ReturnType<typeof openAccount>>;

/** Null when nobody is signed in. It needs no network. */
export async function resumeAccount() {
  const stored = await storedCredentials();
  if (stored?.deleting) {
    await deleteAllData();
    return null;
  }
  return stored && openAccount(stored);
}

/** False when the person backs out of Google's screen. */
export async function signIn() {
  const idToken = await identity.getIdToken(await fetchServerConfig());
  if (idToken) {
    await keep(await exchangeIdToken(idToken)).catch(noRoom);
  }
  return idToken !== null;
}
