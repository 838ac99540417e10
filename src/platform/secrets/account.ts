import { createQueue } from '@/utils/queue';

import { secrets } from '.';
import type { Secrets } from './types';

const KEYS = ['health', 'drafts', 'test-receipt'] as const;

export interface AccountSecrets extends Secrets<(typeof KEYS)[number]> {
  erase(): Promise<void>;
}

/** One account's share of the encrypted storage. */
export function accountSecrets(userId: string): AccountSecrets {
  const inTurn = createQueue();
  let erased = false;
  const named = (key: string) => `${userId}.${key}`;
  return {
    get: (key) => inTurn(() => secrets.get(named(key))),
    // A save that was still on its way must not bring deleted data back.
    set: (key, value) =>
      inTurn(async () => (erased ? undefined : secrets.set(named(key), value))),
    remove: (key) => inTurn(() => secrets.remove(named(key))),
    erase: () =>
      inTurn(async () => {
        await Promise.all(KEYS.map((key) => secrets.remove(named(key))));
        erased = true;
      }),
  };
}
