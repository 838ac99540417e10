import { get } from 'idb-keyval';

import { createQueue } from '@/utils/queue';

import { browserStore, deleteDurably, putDurably } from '../browserStore.web';
import type { Secrets } from './types';

interface Sealed {
  key: CryptoKey;
  iv: Uint8Array<ArrayBuffer>;
  data: ArrayBuffer;
}

const CIPHER = 'AES-GCM';
const store = browserStore('secrets');
const inTurn = createQueue();

// Each value has its own key, which no script can export and which goes when the value does.
export const secrets: Secrets = {
  get: (name) =>
    inTurn(async () => {
      const sealed = await get<Sealed>(name, store);
      if (!sealed) {
        return null;
      }
      const { key, iv, data } = sealed;
      return new TextDecoder().decode(
        await crypto.subtle.decrypt({ name: CIPHER, iv }, key, data)
      );
    }),
  set: (name, value) =>
    inTurn(async () => {
      const key = await crypto.subtle.generateKey({ name: CIPHER, length: 256 }, false, [
        'encrypt',
        'decrypt',
      ]);
      const iv = crypto.getRandomValues(new Uint8Array(12));
      const data = await crypto.subtle.encrypt(
        { name: CIPHER, iv },
        key,
        new TextEncoder().encode(value)
      );
      await putDurably(store, name, { key, iv, data } satisfies Sealed);
    }),
  remove: (name) => inTurn(() => deleteDurably(store, name)),
};
