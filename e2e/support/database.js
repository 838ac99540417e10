const initSqlJs = require('sql.js');

/** Everything in one of the app's IndexedDB stores, `databases` or `secrets`, by key. */
async function readStore(page, name) {
  const entries = await page.evaluate(async (store) => {
    const done = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const db = await done(indexedDB.open(store));
    const table = db.transaction(store).objectStore(store);
    const [keys, values] = await Promise.all([
      done(table.getAllKeys()),
      done(table.getAll()),
    ]);
    db.close();
    return keys.map((key, i) => [
      key,
      (values[i].data ? new Uint8Array(values[i].data) : values[i]).toBase64(),
    ]);
  }, name);
  const values = {};
  for (const [key, bytes] of entries) {
    // A file's later blocks have a number after its name.
    const whole = key.replace(/ \d+$/, '');
    values[whole] = Buffer.concat([
      values[whole] ?? Buffer.of(),
      Buffer.from(bytes, 'base64'),
    ]);
  }
  return values;
}

/** Lets `change` work on the account's SQLite file, as a sql.js database, then reloads. */
async function editDatabase(page, change) {
  const [name, bytes] = Object.entries(await readStore(page, 'databases')).find(([key]) =>
    key.startsWith('account-')
  );
  const db = new (await initSqlJs()).Database(new Uint8Array(bytes));
  change(db, name.replace('account-', ''));
  await page.evaluate(
    ([key, file]) =>
      new Promise((resolve) => {
        indexedDB.open('databases').onsuccess = ({ target }) => {
          const transaction = target.result.transaction('databases', 'readwrite');
          const files = transaction.objectStore('databases');
          files.delete(IDBKeyRange.bound(key, `${key} ~`));
          files.put(Uint8Array.fromBase64(file), key);
          transaction.oncomplete = () => resolve();
        };
      }),
    [name, Buffer.from(db.export()).toString('base64')]
  );
  await page.reload();
}

module.exports = { editDatabase, readStore };
