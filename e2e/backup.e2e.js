const fs = require('node:fs');

const initSqlJs = require('sql.js');

const { historyOf } = require('../bench/history.ts');
const {
  audit,
  control,
  editDatabase,
  openApp,
  readStore,
  see,
  shoot,
  signIn,
  tap,
} = require('./support');
const { completeQuestionnaire } = require('./support/health');

const PASSPHRASE = 'après-ski in Łódź';

const type = (page, label, text) => page.getByLabel(label, { exact: true }).fill(text);

/** The rows of each account file in that profile, and each health record. */
async function recordsIn(page) {
  await control(page, 'Today', 'heading').waitFor();
  const SQL = await initSqlJs();
  const files = Object.entries(await readStore(page, 'databases'))
    .filter(([name]) => name.startsWith('account-'))
    .map(([, bytes]) => {
      const db = new SQL.Database(new Uint8Array(bytes));
      const [{ values }] = db.exec("SELECT name FROM sqlite_master WHERE type = 'table'");
      return values.sort().map(([name]) => [name, db.exec(`SELECT * FROM ${name}`)]);
    });
  const health = await page.evaluate(async () => {
    const done = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const db = await done(indexedDB.open('secrets'));
    const secrets = () => db.transaction('secrets').objectStore('secrets');
    const names = (await done(secrets().getAllKeys())).filter((name) =>
      /health$/.test(name)
    );
    return Promise.all(
      names.map(async (name) => {
        const { key, iv, data } = await done(secrets().get(name));
        return new TextDecoder().decode(
          await crypto.subtle.decrypt({ name: 'AES-GCM', iv }, key, data)
        );
      })
    );
  });
  return JSON.stringify({ files, health });
}

async function choose(page, buffer, button = 'Choose the file') {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tap(page, button),
  ]);
  await chooser.setFiles({ name: 'mine.painbackup', mimeType: 'text/plain', buffer });
}

async function open(page, passphrase = PASSPHRASE) {
  await type(page, 'Passphrase', passphrase);
  await tap(page, 'Open backup');
}

/** Stops the tab dead inside that write after a tap, and opens the app in a new one. */
async function killAtWrite(page, count, button) {
  await page.evaluate((last) => {
    const writes = new Set();
    for (const name of ['put', 'delete']) {
      const write = IDBObjectStore.prototype[name];
      IDBObjectStore.prototype[name] = function (...args) {
        const request = write.apply(this, args);
        // eslint-disable-next-line no-alert -- It holds the script, so the write never ends.
        return writes.add(this.transaction).size === last ? window.alert() : request;
      };
    }
  }, count);
  const stopped = page.waitForEvent('dialog');
  tap(page, button).catch(() => undefined);
  await stopped;
  const next = await page.context().newPage();
  await page.close();
  await next.goto(page.url());
  return next;
}

test('ten years open equal in another profile, and a kill loses neither side', async () => {
  const old = await openApp();
  await signIn(old);
  await completeQuestionnaire(old, { age: 71, diabetes: true });
  await editDatabase(old, (db, userId) =>
    [['BEGIN'], ...historyOf(userId, 3652), ['COMMIT']].forEach((step) => db.run(...step))
  );
  const saved = await recordsIn(old);
  await tap(old, 'Settings');
  await tap(old, /^Save a backup/);
  await type(old, 'Choose a passphrase', PASSPHRASE);
  await type(old, 'Type it again', PASSPHRASE);
  const [download] = await Promise.all([
    old.waitForEvent('download'),
    tap(old, 'Save backup'),
  ]);
  const file = fs.readFileSync(await download.path());
  expect(file.length).toBeGreaterThan(2e6);

  let page = await openApp();
  await signIn(page);
  await completeQuestionnaire(page);
  await page.reload();
  const sides = new Map([
    [await recordsIn(page), 'own'],
    [saved, 'saved'],
  ]);
  const found = [];
  // The seventh write is the backup's rows.
  for (let write = 7; found.at(-1) !== 'saved' && write < 20; write += 2) {
    await tap(page, 'Settings');
    await tap(page, 'Open a backup');
    await choose(page, file);
    await open(page);
    page = await killAtWrite(page, write, 'Replace everything');
    found.push(sides.get(await recordsIn(page)));
    expect(found).not.toContain(undefined);
  }
  expect(found.join()).toMatch(/^(own,){2,}saved$/);
});

test('a first run opens a phone’s backup, after a cut-off file and a wrong passphrase', async () => {
  const file = fs.readFileSync(
    require.resolve('../test/fixtures/1.0.0/account.painbackup')
  );
  const page = await openApp({ width: 320, height: 568, colorScheme: 'dark' });
  async function look(name, words) {
    await see(page, words);
    expect(await audit(page)).toEqual([]);
    await shoot(page, `backup-${name}`);
  }
  await signIn(page);
  await tap(page, 'Open a backup');
  await choose(page, file.subarray(0, 9000));
  await look('cut-off', 'cut off or damaged');
  await choose(page, file);
  await open(page, 'a guess');
  await look('wrong', 'not this backup’s passphrase');
  await open(page);
  await control(page, 'Why exercise is paused').waitFor();

  await tap(page, 'Settings');
  await see(page, 'Free version');
  await tap(page, /^Save a backup/);
  await tap(page, 'Save backup');
  await look('save', 'at least 12 characters');
});
