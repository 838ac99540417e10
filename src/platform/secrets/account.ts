import { createQueue } from '@/utils/queue';

import { secrets } from '.';
import type { Secrets } from './types';

const KEYS = ['drafts', 'test-receipt', 'health'] as const;

export interface AccountSecrets extends Secrets<(typeof KEYS)[number]> {
  /** Waits for the saves under way. A later one fails, so it cannot bring deleted data back. */
  close(): Promise<void>;
}

const named = (userId: string, key: string) => `${userId}.${key}`;

/** One account's share of the encrypted storage. */
export function accountSecrets(userId: string): AccountSecrets {
  const inTurn = createQueue();
  let closed = false;
  return {
    get: (key) => inTurn(() => secrets.get(named(userId, key))),
    set: (key, value) =>
      inTurn(() =>
        closed
          ? Promise.reject(new Error('The account is closed'))
          : secrets.set(named(userId, key), value)
      ),
    remove: (key) => inTurn(() => secrets.remove(named(userId, key))),
    close: () =>
      inTurn(async () => {
        closed = true;
      }),
  };
}

/** The health record goes last, so that nothing outlives its flags. */
export async function eraseSecrets(userId: string) {
  for (const key of KEYS) {
    await secrets.remove(named(userId, key));
  }
}
