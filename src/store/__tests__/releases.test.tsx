import { screen } from '@testing-library/react-native';
import initSqlJs from 'sql.js';

import { backend, device, launch, press, setClock } from '../../../test/app';
import { reopened, restore, snapshot } from '../../../test/faults';
import {
  FULL_PAIN,
  installRelease,
  RECORDED_AT,
  recordRelease,
} from '../../../test/release';
import { resumeAccount } from '../auth';
import { selectBlocked, selectPains } from '../slices/health';
import { preventionApi } from '../slices/prevention';
import { selectCurrentExercise, selectSessionExercises } from '../slices/session';
import { readHistory } from '../../../test/record';

if (process.env.RECORD_RELEASE) {
  test('records the release', () => recordRelease(process.env.RECORD_RELEASE));
}

/** A file's schema, and each table's rows. */
async function contentsOf(fileName) {
  const db = new (await initSqlJs()).Database(device.disk.get(fileName).slice());
  const rows = (sql) =>
    db
      .exec(sql)
      .flatMap(({ columns, values }) =>
        values.map((row) => Object.fromEntries(columns.map((name, i) => [name, row[i]])))
      );
  const schema = rows('SELECT type, name, sql FROM sqlite_master ORDER BY name').map(
    (row) => ({ ...row, sql: row.sql?.replace(/\s+/g, ' ') })
  );
  const tables = schema
    .filter(({ type }) => type === 'table')
    .map(({ name }) => [name, rows(`SELECT * FROM ${name}`)]);
  db.close();
  return { schema, tables: Object.fromEntries(tables) };
}

/** If it differs from an upgraded file's, a released migration was edited. Append one instead. */
async function schemaOfNewInstall(name) {
  device.disk.delete(name);
  await reopened();
  return (await contentsOf(name)).schema;
}

let file;
let secrets;

function install(version) {
  setClock(RECORDED_AT);
  backend.intercept = (request) => request.destroy();
  ({ file, secrets } = installRelease(version));
}

describe('what 1.0.0 stored', () => {
  beforeEach(() => install('1.0.0'));

  test('keeps every row, in the tables that a new install gets', async () => {
    const before = await contentsOf(file);
    expect(Object.values(before.tables)).not.toContainEqual([]);
    await reopened();
    const after = await contentsOf(file);
    // Its maps have become dated facts, which the next test reads.
    const { Programme, PainEntry } = after.tables;
    const withPains = Programme.map((row) => ({
      ...row,
      pains: PainEntry.find(({ id }) => id === row.painEntryId).entries,
    }));
    expect({ ...after.tables, Programme: withPains }).toMatchObject({
      ...before.tables,
      Programme: before.tables.Programme.map((row) => ({
        ...row,
        painEntryId: `for-${row.id}`,
      })),
      PainEntry,
    });

    expect(await schemaOfNewInstall(file)).toEqual(after.schema);
  });

  test('is read whole', async () => {
    const { store } = await resumeAccount();
    const state = store.getState();
    const record = JSON.parse(secrets[`${state.account.user.id}.health`]);
    expect(state.health.record.answers).toEqual(record.answers);
    expect(state.health.record.flags.flatMap(({ rules }) => Object.keys(rules))).toEqual(
      record.flags.map(({ finding }) => finding.code)
    );
    expect(Object.keys(state.health.record.dismissals)).toEqual(
      Object.keys(record.dismissals)
    );
    expect(state.health.record.clearances[0].cards.map(({ reason }) => reason)).toEqual(
      record.clearances[0].findings.map(({ reason }) => reason)
    );
    expect(selectBlocked(state)).toBe(true);
    expect(state).toMatchObject({
      account: { user: { phase: 'prevention', unlocked: true } },
      health: { record: { clearances: [{ examined: true }] } },
      preferences: { haptics: false },
      programme: {
        draft: { status: 'draft' },
        feedback: [{ painNow: 3, effort: 'easy' }],
        streakDays: [{ date: '2026-03-10', streak: 1 }],
        regenerations: { count: 2 },
      },
    });
    expect(Object.values(state.programme.hurts)).toEqual([1]);
    expect(selectCurrentExercise(state)).toBe(selectSessionExercises(state)[3]);
    expect(await store.dispatch(readHistory())).toMatchObject([
      { map: [{ regionCode: 'lower-back' }, FULL_PAIN] },
      { map: [{ note: 'Worse après ski <b>&</b>' }] },
    ]);
    const { result } = await store
      .dispatch(preventionApi.endpoints.prevention.initiate())
      .unwrap();
    expect(result.answers).toEqual({ work: ['sitting'] });
  });

  test('opens the same after a kill before any write of the upgrade', async () => {
    const kills = [];
    device.beforeWrite = () => kills.push(snapshot());
    const whole = await reopened();
    expect(kills.length).toBeGreaterThanOrEqual(4);
    for (const kill of [...kills]) {
      restore(kill);
      expect(await reopened()).toEqual(whole);
    }
  });

  test('moves an owed check-in and an emptied map out of the drafts', async () => {
    const key = Object.keys(secrets).find((name) => name.endsWith('.drafts'));
    const { id } = (await contentsOf(file)).tables.PainEntry.at(-1);
    const drafts = JSON.stringify({ 'map-check-in-owed': true, 'map-wiped-entry': id });
    device.keychain.set(key, JSON.stringify({ ...JSON.parse(secrets[key]), drafts }));
    await reopened();
    const state = (await resumeAccount()).store.getState();
    expect([selectPains(state), state.health.record.checkInOwed]).toEqual([[], true]);
    expect([...device.keychain.values()].join()).not.toMatch(/map-|Kneeling/);
  });

  test('opens on Today, still paused, with the unfinished pain waiting', async () => {
    launch();
    await screen.findByRole('button', { name: 'Why exercise is paused' });
    await press('Pain Map');
    expect(await screen.findByRole('button', { name: /^4 of 10/ })).toBeOnTheScreen();
  });
});

describe('what 1.1.0 stored', () => {
  beforeEach(() => install('1.1.0'));

  test('keeps every row, in the tables that a new install gets', async () => {
    const before = await contentsOf(file);
    expect(Object.values(before.tables)).not.toContainEqual([]);
    await reopened();
    const after = await contentsOf(file);
    expect(after.tables).toMatchObject(before.tables);
    expect(await schemaOfNewInstall(file)).toEqual(after.schema);
  });

  test('is read whole', async () => {
    const state = (await resumeAccount()).store.getState();
    expect(state.health.record).toEqual(
      JSON.parse(secrets[`${state.account.user.id}.health`])
    );
    expect(selectBlocked(state)).toBe(true);
    expect(selectPains(state)).toMatchObject([
      { regionCode: 'lower-back', intensity: 2 },
      { ...FULL_PAIN, told: 'kneecap-pain' },
    ]);
    expect(selectCurrentExercise(state)).toBe(selectSessionExercises(state)[3]);
    expect(state).toMatchObject({
      drafts: { pain: { step: 'intensity' } },
      preferences: { haptics: false },
    });
  });
});
