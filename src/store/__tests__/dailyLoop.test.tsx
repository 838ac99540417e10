import initSqlJs from 'sql.js';

import { localDay, streakOn } from '@/services/programme/days';

import { device, setClock, signedInStore } from '../../../test/app';
import {
  giveFeedback,
  playSession,
  storeWithPain,
  storeWithProgramme,
} from '../../../test/programme';
import { installRelease } from '../../../test/release';
import { resumeAccount } from '../auth';
import { correctFeedback, deleteFeedback } from '../slices/feedback';
import { selectUnratedSession } from '../slices/programme';
import { recordExercise, selectCurrentExercise, startSession } from '../slices/session';

const stateOf = (store) => store.getState().programme;
const restarted = async () => stateOf(await signedInStore());

async function completeTheRest(store) {
  for (let next; (next = selectCurrentExercise(store.getState())); ) {
    await store.dispatch(recordExercise({ exerciseId: next.id, outcome: 'completed' }));
  }
}

beforeEach(() => setClock('2027-02-01T09:00'));

test('a session over midnight extends the streak, and leaves the new day to do', async () => {
  const store = await storeWithProgramme();
  for (const day of [1, 2, 3]) {
    setClock(`2027-02-0${day}T10:00`);
    await playSession(store);
  }
  setClock('2027-02-04T23:52');
  await playSession(store, (index) => index < 4 && 'completed');
  setClock('2027-02-05T00:02');
  await completeTheRest(store);

  const { streakDays, session } = await restarted();
  expect(streakOn(streakDays, localDay(new Date()))).toBe(4);
  expect(session).toMatchObject({ status: 'done', date: '2027-02-04' });
});

test('feedback that comes ten days late is dated when its session was played', async () => {
  const store = await storeWithProgramme();
  await playSession(store);
  setClock('2027-02-11T18:00');
  await giveFeedback(store);

  expect((await restarted()).feedback[0].createdAt).toMatch(
    /^2027-02-01T09:00.*[+-]\d\d:\d\d$/
  );
});

describe('a feedback that was wrong', () => {
  async function twoFeedbacks() {
    const store = await storeWithProgramme();
    await playSession(store);
    await giveFeedback(store, { effort: 'easy' });
    await playSession(store);
    const [{ id }] = stateOf(store).active.exercises;
    await giveFeedback(store, { effort: 'easy', painNow: 7, hurtExerciseIds: [id] });
    setClock('2027-02-03T09:00');
    return [store, ...stateOf(store).feedback];
  }

  test('is corrected under its own date, and the newest sets the level again', async () => {
    const [store, older, newest] = await twoFeedbacks();
    expect(stateOf(store).active.intensityLevel).toBe(2);
    await store.dispatch(correctFeedback(newest.id, 3));
    await store.dispatch(correctFeedback(older.id, 8));
    await expect(store.dispatch(correctFeedback(older.id, 11))).rejects.toThrow();

    expect(await restarted()).toMatchObject({
      active: { intensityLevel: 4 },
      feedback: [
        { ...older, painNow: 8 },
        { ...newest, painNow: 3 },
      ],
    });
  });

  test('is deleted with its level change and its hurt, and is not asked for again', async () => {
    const [store, older, newest] = await twoFeedbacks();
    await store.dispatch(deleteFeedback(newest.id));

    const { active, feedback, hurts, session } = await restarted();
    expect([active.intensityLevel, feedback, session.status]).toEqual([
      3,
      [older],
      'done',
    ]);
    expect(Object.values(hurts)).toEqual([0]);
    expect(selectUnratedSession(store.getState())).toBeNull();
  });
});

test.each([
  ['a programme', storeWithProgramme],
  ['no programme', storeWithPain],
])('a gentle session is free with %s, and changes no level', async (_, prepare) => {
  const store = await prepare();
  const { active } = stateOf(store);
  await store.dispatch(startSession('gentle'));
  await completeTheRest(store);
  await giveFeedback(store, { effort: 'easy' });

  const after = await restarted();
  expect(after).toMatchObject({ active, feedback: [], streakDays: [{ streak: 1 }] });
  expect(after.session.exercises.map(({ level, kind }) => `${level} ${kind}`)).toEqual(
    Array(4).fill(expect.stringMatching(/^1 (breathing|mobility)$/))
  );
});

test('a hurt that release 1.0 had not yet counted is counted on upgrading', async () => {
  const { file } = installRelease('1.0.0');
  const db = new (await initSqlJs()).Database(device.disk.get(file));
  db.run(`UPDATE Session SET hurtExerciseIds = json_array(exerciseIds ->> 3)
    WHERE status = 'in_progress'`);
  db.run('DELETE FROM HurtMovement');
  device.disk.set(file, db.export());

  const { session, hurts } = stateOf((await resumeAccount()).store);
  expect(hurts).toEqual({ [session.exercises[3].movementId]: 1 });
});
