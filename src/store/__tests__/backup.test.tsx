import fs from 'node:fs';
import path from 'node:path';

import { seal, unseal } from '@/platform/backup/seal';
import { dumpOf } from '@/platform/database/dump';
import { openFile } from '@/platform/database/file';

import { device, setClock, signedInStore } from '../../../test/app';
import { openBackup, PASSPHRASE, saveBackup } from '../../../test/backup';
import {
  failWrites,
  mendWrites,
  personalData,
  reopened,
  restore,
  snapshot,
} from '../../../test/faults';
import { storeWithPain } from '../../../test/programme';
import { installRelease, RECORDED_AT } from '../../../test/release';
import { chooseBackup } from '../backup';
import { deleteAllData, resumeAccount, signOut } from '../auth';
import {
  askForCheckIn,
  confirmClearance,
  saveAnswers,
  selectBlocked,
  selectFlags,
} from '../slices/health';
import { refreshUnlock } from '../slices/unlock';

const FIXTURES = path.join(__dirname, '../../../test/fixtures');
const backupOf = (version) => path.join(FIXTURES, version, 'account.painbackup');
const RELEASES = fs
  .readdirSync(FIXTURES)
  .filter((version) => fs.existsSync(backupOf(version)));

/** All that a new start finds, apart from whose it is and the unlock. */
async function records() {
  const { user, record } = await reopened();
  const files = personalData().filter((name) => name.endsWith('.sqlite'));
  expect(files).toHaveLength(1);
  const db = await openFile(path.basename(files[0], '.sqlite'));
  await db.write([['UPDATE User SET unlocked = 0']]);
  const { store, close } = await resumeAccount();
  const { drafts, preferences } = store.getState();
  await close();
  const all = { record, drafts, preferences, database: await dumpOf(db) };
  return JSON.parse(JSON.stringify(all).replaceAll(user.id, 'me'));
}

async function newPhone(options) {
  Object.assign(device, { disk: new Map(), keychain: new Map() });
  return signedInStore(options);
}

const contentsOf = async (file) => JSON.parse(await unseal(file, PASSPHRASE));
const sealed = (contents) => seal(JSON.stringify(contents), PASSPHRASE);

/** A phone with a few records, and the backup of a full account. */
async function twoSides() {
  installRelease('1.0.0');
  const [saved, file] = [await records(), await saveBackup()];
  await newPhone();
  await storeWithPain();
  return { file, saved, own: await records() };
}

beforeEach(() => setClock(RECORDED_AT));

// 1.0.0 had no backups. Its account was put in one, so that the migrations have work to do.
test.each(RELEASES)(
  'the backup of %s opens as its files do, under any account',
  async (version) => {
    const credentials = JSON.parse(installRelease(version).secrets.credentials);
    const saved = await records();
    await deleteAllData();
    device.keychain.set(
      'credentials',
      JSON.stringify({ ...credentials, authSubject: 'another-account' })
    );
    await openBackup(
      fs.readFileSync(backupOf(version)),
      ` ${PASSPHRASE.normalize('NFD')} `
    );
    expect(await records()).toEqual(saved);
  }
);

test('it shows no record, and carries no token or unlock', async () => {
  await storeWithPain({ unlocked: true });
  const { token } = JSON.parse(device.keychain.get('credentials'));
  const file = await saveBackup();
  expect(String(file)).not.toContain('lower-back');
  expect(await saveBackup()).not.toEqual(file);
  const contents = await contentsOf(file);
  expect(JSON.stringify(contents)).not.toMatch(new RegExp(`${token}|test-unlock`));
  const { columns, rows } = contents.database.tables.find(({ name }) => name === 'User');
  expect(rows[0][columns.indexOf('unlocked')]).toBe(0);
  await signOut();
  expect(personalData().join()).not.toContain('painbackup');

  for (const unlocked of [false, true]) {
    await newPhone({ unlocked });
    await openBackup(file);
    expect((await reopened()).user.unlocked).toBe(unlocked);
    expect(await (await resumeAccount()).store.dispatch(refreshUnlock())).toBe(unlocked);
  }
});

test('it lifts no flag and no owed check-in, and a clearance still does its part', async () => {
  await storeWithPain();
  const file = await saveBackup();
  const before = await signedInStore();
  await before.dispatch(saveAnswers({ 'weight-loss': true }));
  await before.dispatch(askForCheckIn());
  await openBackup(file);
  await openBackup(await saveBackup());

  const { store } = await resumeAccount();
  expect(selectFlags(store.getState())).toEqual(selectFlags(before.getState()));
  expect(selectBlocked(store.getState())).toBe(true);
  expect(store.getState().health.record.checkInOwed).toBe(true);
  const flagIds = selectFlags(store.getState()).map(({ id }) => id);
  await store.dispatch(confirmClearance({ flagIds, examined: true, fresh: {} }));
  expect(selectBlocked(store.getState())).toBe(false);
});

test('a kill before any write leaves one side whole, and nothing that a deletion misses', async () => {
  const { file, saved, own } = await twoSides();
  const kills = [];
  device.beforeWrite = () => kills.push(snapshot());
  await openBackup(file);
  await reopened();

  let sides = '';
  for (const kill of [...kills]) {
    restore(kill);
    const found = await records();
    expect([own, saved]).toContainEqual(found);
    sides += found.preferences.haptics ? 'own ' : 'saved ';
    restore(kill);
    await deleteAllData();
    expect(personalData()).toEqual([]);
  }
  expect(sides).toMatch(/^(own ){5,}(saved ){2,}$/);
});

test('a disk that fills part-way changes nothing, and keeps no half copy', async () => {
  const { file, own } = await twoSides();
  let writes = 0;
  failWrites((name) => name.endsWith('.2.health') && ++writes === 2);
  await expect(openBackup(file)).rejects.toThrow('No space');
  expect(personalData().join()).not.toContain('.2.');
  mendWrites();
  expect(await records()).toEqual(own);
});

test('a bad file or passphrase is named, and changes nothing', async () => {
  const { file, own } = await twoSides();
  const contents = await contentsOf(file);
  const withByte = (at) => file.map((byte, index) => (index === at ? byte + 1 : byte));
  for (const [message, bytes, passphrase] of [
    [/not this backup’s passphrase/, file, PASSPHRASE.toUpperCase()],
    [/not this backup’s passphrase/, file, ''],
    [/not a backup/, new Uint8Array(0)],
    [/not a backup/, withByte(0)],
    [/cut off/, file.subarray(0, 10)],
    [/cut off/, file.subarray(0, -1)],
    [/damaged/, withByte(500)],
    [/too large/, new Uint8Array(64e6 + 1)],
    [/newer version/, withByte(10)],
    [
      /newer version/,
      await sealed({ ...contents, database: { version: 99, tables: [] } }),
    ],
    [
      /newer version/,
      await sealed({ ...contents, secrets: { health: '{"version":99}', drafts: null } }),
    ],
  ]) {
    await expect(openBackup(bytes, passphrase)).rejects.toThrow(message);
  }
  expect(await records()).toEqual(own);
});

test('the picker: closed, a drive that is offline, and one that tells no size', async () => {
  expect(await chooseBackup()).toBeNull();
  device.picked = { size: 100 };
  await expect(chooseBackup()).rejects.toThrow('offline');
  device.picked = { size: null, bytes: new Uint8Array(64e6 + 1) };
  await expect(chooseBackup()).rejects.toThrow(/too large/);
  expect(personalData()).toEqual([]);
});
