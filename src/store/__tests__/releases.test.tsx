import { screen } from '@testing-library/react-native';
import initSqlJs from 'sql.js';

import { backend, device, launch, press, setClock } from '../../../test/app';
import { reopened } from '../../../test/faults';
import {
  FULL_PAIN,
  installRelease,
  RECORDED_AT,
  recordRelease,
} from '../../../test/release';
import { resumeSession } from '../session';
import { selectBlocked } from '../slices/health';
import { fetchPainEntries } from '../slices/pain';
import { preventionApi } from '../slices/prevention';
import { selectCurrentExercise, selectSessionExercises } from '../slices/session';

if (process.env.RECORD_RELEASE) {
  test('records the release', () => recordRelease(process.env.RECORD_RELEASE));
}

/** A file's schema, and each table's rows. */
async function contentsOf(file) {
  const db = new (await initSqlJs()).Database(device.disk.get(file).slice());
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

describe('what 1.0.0 stored', () => {
  let file;
  let secrets;

  beforeEach(() => {
    setClock(RECORDED_AT);
    backend.intercept = (request) => request.destroy();
    ({ file, secrets } = installRelease('1.0.0'));
  });

  test('keeps every row, in the tables that a new install gets', async () => {
    const before = await contentsOf(file);
    expect(Object.values(before.tables)).not.toContainEqual([]);
    await reopened();
    const after = await contentsOf(file);
    expect(after.tables).toMatchObject(before.tables);

    // If this differs, a released migration was edited. Append a new one instead.
    device.disk.delete(file);
    await reopened();
    expect((await contentsOf(file)).schema).toEqual(after.schema);
  });

  test('is read whole', async () => {
    const { store } = await resumeSession();
    const state = store.getState();
    // A descriptor's id follows from its pain, so the record need not keep it.
    const record = JSON.parse(secrets[`${state.account.user.id}.health`], (key, value) =>
      key === 'descriptorId' ? undefined : value
    );
    expect(state.health.record).toMatchObject({ ...record, version: expect.any(Number) });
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
    expect(await store.dispatch(fetchPainEntries(9))).toMatchObject([
      { entries: [{ regionCode: 'lower-back' }, FULL_PAIN] },
      { entries: [{ note: 'Worse après ski <b>&</b>' }] },
    ]);
    const { result } = await store
      .dispatch(preventionApi.endpoints.prevention.initiate())
      .unwrap();
    expect(result.answers).toEqual({ work: ['sitting'] });
  });

  test('opens on Today, still paused, with the unfinished pain waiting', async () => {
    launch();
    await screen.findByRole('button', { name: 'Why exercise is paused' });
    await press('Pain Map');
    expect(await screen.findByRole('button', { name: /^4 of 10/ })).toBeOnTheScreen();
  });
});
