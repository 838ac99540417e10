import { createStore, promisifyRequest, type UseStore } from 'idb-keyval';

export const browserStore = (name: string) => createStore(name, name);

/** Chromium reports an ordinary write before it reaches the disk. */
export const putDurably = (store: UseStore, key: string, value: unknown) =>
  store('readonly', ({ name, transaction: { db } }) => {
    const transaction = db.transaction(name, 'readwrite', { durability: 'strict' });
    transaction.objectStore(name).put(value, key);
    return promisifyRequest(transaction);
  });
