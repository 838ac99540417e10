import { createStore, promisifyRequest, type UseStore } from 'idb-keyval';

export const browserStore = (name: string) => createStore(name, name);

/** Chromium reports an ordinary write before it reaches the disk. */
export const durably = (store: UseStore, change: (table: IDBObjectStore) => void) =>
  store('readonly', ({ name, transaction: { db } }) => {
    const transaction = db.transaction(name, 'readwrite', { durability: 'strict' });
    try {
      change(transaction.objectStore(name));
    } catch (error) {
      // Or the first half of the change would be committed.
      transaction.abort();
      throw error;
    }
    return promisifyRequest(transaction);
  });

export const putDurably = (store: UseStore, key: string, value: unknown) =>
  durably(store, (table) => table.put(value, key));

export const deleteDurably = (store: UseStore, key: string) =>
  durably(store, (table) => table.delete(key));
