import { text } from 'node:stream/consumers';

import { assessCase } from '../../../scripts/assessCases';
import { backend, device, setClock, signedInStore } from '../../../test/app';
import {
  giveFeedback,
  painIn,
  playSession,
  storeWithPain,
  storeWithProgramme,
} from '../../../test/programme';
import { acceptDraft, prepareDraft, regenerateDraft } from '../slices/generation';
import { checkIn, saveAnswers, selectAnswers } from '../slices/health';
import { recordExercise, selectCurrentExercise, startSession } from '../slices/session';
import { mapPains } from '../../../test/record';

const stateOf = (store) => store.getState().programme;
const restarted = async () => stateOf(await signedInStore());
const movements = ({ exercises }) => exercises.map(({ movementId }) => movementId);
const rows = (store, table) =>
  store.dispatch((_, __, { db }) => db.read(`SELECT * FROM ${table} ORDER BY seq`));
const onRank = (handle) => {
  backend.intercept = (request, response, pass) =>
    request.url === '/programme/rank' ? handle(request, response, pass) : pass();
};
const fillDisk = () => {
  device.beforeWrite = () => {
    throw new Error('disk full');
  };
};

describe('making a programme', () => {
  test('the rank request holds no name, e-mail, free text or health answer', async () => {
    const store = await storeWithPain({
      answers: { age: 77, osteoporosis: true },
      pains: [painIn('neck', { note: 'Ada, ada@example.com', triggers: ['knitting'] })],
    });
    let sent;
    onRank(async (request, response) => {
      sent = JSON.parse(await text(request));
      response.end();
    });
    await store.dispatch(prepareDraft());

    expect(sent).toEqual({
      pains: [{ regionCode: 'neck', side: 'left', painType: 'dull', intensity: 5 }],
      level: 2,
      exerciseIds: expect.any(Array),
    });
    expect(sent.exerciseIds.every(Number.isInteger)).toBe(true);
  });

  test.each([
    ['is down', (request) => request.destroy()],
    ['refuses', (_, response) => response.writeHead(502).end('{"error":"No"}')],
    ['answers with a web page', (_, response) => response.end('<html>Log in</html>')],
    ['answers in another shape', (_, response) => response.end('{"exerciseIds":"1"}')],
    [
      'names only unknown exercises',
      (_, response) => response.end('{"exerciseIds":[9999],"source":"model"}'),
    ],
  ])('a backend that %s gives the fallback at once', async (_, handle) => {
    const store = await storeWithPain();
    onRank(handle);
    await store.dispatch(prepareDraft());

    expect(stateOf(store).draft.source).toBe('fallback');
    expect(stateOf(store).draft.exercises).toHaveLength(8);
  });

  test('an unchanged entry keeps its draft, and a new answer does not', async () => {
    const store = await storeWithPain();
    await store.dispatch(prepareDraft());
    const { draft } = stateOf(store);
    await store.dispatch(prepareDraft());
    expect((await restarted()).draft).toEqual(draft);

    await store.dispatch(saveAnswers({ 'recent-surgery': true }));
    await expect(store.dispatch(acceptDraft())).rejects.toThrow(/have changed/);
    await store.dispatch(prepareDraft());
    expect(stateOf(store).draft.intensityLevel).toBe(1);
  });

  test('three regenerations a day, whatever the restarts, entries and clock', async () => {
    setClock('2027-03-10T12:00');
    let store = await storeWithPain();
    await store.dispatch(prepareDraft());
    for (let count = 1; count <= 3; count++) {
      const before = movements(stateOf(store).draft).sort();
      await Promise.all([1, 2].map(() => store.dispatch(regenerateDraft())));
      expect(movements(stateOf(store).draft).sort()).not.toEqual(before);
      expect(stateOf(store).draft.regenerationsToday).toBe(count);
    }

    store = await signedInStore();
    await store.dispatch(mapPains([painIn('neck')]));
    await store.dispatch(prepareDraft());
    await expect(store.dispatch(regenerateDraft())).rejects.toThrow(/three times a day/);
    setClock('2027-03-09T12:00');
    await expect(store.dispatch(regenerateDraft())).rejects.toThrow(/three times a day/);
    setClock('2027-03-11T00:01');
    await store.dispatch(regenerateDraft());
    expect(stateOf(store).draft.regenerationsToday).toBe(1);
  });

  test('the free tier accepts one programme', async () => {
    const store = await storeWithProgramme();
    await store.dispatch(prepareDraft());
    await expect(store.dispatch(acceptDraft())).rejects.toThrow(/Unlock/);
  });

  test('a second programme archives the first and closes its session, once', async () => {
    const store = await storeWithProgramme({ unlocked: true });
    await playSession(store, (index) => index === 0 && 'skipped');
    await store.dispatch(prepareDraft());
    await Promise.all([1, 2].map(() => store.dispatch(acceptDraft())));

    const statuses = async (table) => (await rows(store, table)).map((row) => row.status);
    expect(await statuses('Programme')).toEqual(['archived', 'active']);
    expect(await statuses('Session')).toEqual(['skipped']);
  });
});

describe('while a red flag stands', () => {
  test('nothing makes, accepts or plays a programme', async () => {
    const store = await storeWithProgramme({ unlocked: true });
    await store.dispatch(startSession());
    const { id } = selectCurrentExercise(store.getState());
    await store.dispatch(prepareDraft());
    await store.dispatch(saveAnswers({ fever: true }));

    for (const thunk of [
      prepareDraft(),
      regenerateDraft(),
      acceptDraft(),
      startSession(),
      recordExercise({ exerciseId: id, outcome: 'completed' }),
    ]) {
      await expect(store.dispatch(thunk)).rejects.toThrow(/paused/);
    }
  });

  test('a ranking that was already on its way is dropped', async () => {
    const store = await storeWithPain();
    onRank((_, __, pass) => store.dispatch(saveAnswers({ fever: true })).then(pass));

    await expect(store.dispatch(prepareDraft())).rejects.toThrow(/paused/);
    expect(await rows(store, 'Programme')).toEqual([]);
  });
});

describe('sessions and feedback', () => {
  test('killed after exercise 3, it resumes at exercise 4', async () => {
    await playSession(await storeWithProgramme(), (index) => index < 3 && 'completed');
    const store = await signedInStore();
    await store.dispatch(startSession());

    expect(selectCurrentExercise(store.getState())).toEqual(
      stateOf(store).active.exercises[3]
    );
    expect(await rows(store, 'Session')).toHaveLength(1);
  });

  test('a new answer takes floor and balance work out before the next session', async () => {
    const store = await storeWithProgramme();
    const unsteady = () =>
      stateOf(store).active.exercises.filter(
        ({ tags }) => tags.includes('floor') || tags.includes('unsupported-balance')
      );
    const { length } = unsteady();
    await store.dispatch(saveAnswers({ 'floor-difficult': true }));
    await store.dispatch(startSession());

    expect(length).toBeGreaterThan(0);
    expect(unsteady()).toEqual([]);
    expect(stateOf(store).news.swaps).toHaveLength(length);
  });

  test('a double tap on Save raises the level once', async () => {
    const store = await storeWithProgramme();
    await playSession(store);
    await Promise.all([1, 2].map(() => giveFeedback(store, { effort: 'easy' })));

    expect((await restarted()).active.intensityLevel).toBe(3);
    expect(await rows(store, 'SessionFeedback')).toHaveLength(1);
  });

  test('a feedback that cannot be saved changes nothing', async () => {
    const store = await storeWithProgramme();
    await playSession(store);
    const before = stateOf(store);
    fillDisk();

    await expect(giveFeedback(store, { effort: 'easy' })).rejects.toThrow();
    expect(stateOf(store)).toBe(before);
  });

  test('what hurt twice, at two levels, stays out of later programmes too', async () => {
    let store = await storeWithProgramme({ unlocked: true });
    const [sore] = movements(stateOf(store).active);
    for (const effort of ['easy', 'right']) {
      await playSession(store);
      const { id } = stateOf(store).active.exercises.find((e) => e.movementId === sore);
      await giveFeedback(store, { effort, hurtExerciseIds: [id] });
      store = await signedInStore();
    }
    await store.dispatch(prepareDraft());

    expect(stateOf(store).active.exercises).toHaveLength(8);
    expect(movements(stateOf(store).active)).not.toContain(sore);
    expect(movements(stateOf(store).draft)).not.toContain(sore);
  });

  test('with nothing completed there is no streak and no higher level', async () => {
    const store = await storeWithProgramme();
    await playSession(store, (index) => (index === 0 ? 'hurt' : 'skipped'));
    await giveFeedback(store, { effort: 'easy' });

    expect(await restarted()).toMatchObject({
      session: { status: 'skipped' },
      streakDays: [],
      active: { intensityLevel: 2 },
    });
  });
});

test('a new programme keeps the level that was earned, for the same pain only', async () => {
  const store = await storeWithProgramme({ unlocked: true });
  for (const effort of ['easy', 'easy']) {
    await playSession(store);
    await giveFeedback(store, { effort });
  }
  const levels = [];
  for (const pain of [
    painIn('lower-back', { intensity: 3 }),
    painIn('lower-back', { intensity: 7 }),
    painIn('neck'),
  ]) {
    await store.dispatch(mapPains([pain]));
    await store.dispatch(prepareDraft());
    levels.push(stateOf(store).draft.intensityLevel);
  }
  expect(levels).toEqual([4, 1, 2]);
});

test('a pulled calf stays at level 1 for two weeks, however easy that is', async () => {
  setClock('2027-02-01T09:00');
  const calf = painIn('calf', {
    painType: 'pulling',
    durationWeeks: 0,
    began: 'suddenly',
  });
  let store = await storeWithProgramme({ pains: [calf] });
  await playSession(store);
  await giveFeedback(store, { effort: 'easy' });
  expect(stateOf(store).news.level).toEqual({ from: 1, to: 1, why: 'healing' });

  setClock('2027-02-15T09:00');
  store = await signedInStore();
  await store.dispatch(checkIn({ redFlags: [], signs: [] }));
  await playSession(store);
  await giveFeedback(store, { effort: 'easy' });
  expect(stateOf(store).active.intensityLevel).toBe(2);
  expect(movements(stateOf(store).active)).toContain('heel-raise');
});

test('assess gives the programme that the app makes offline, and none while blocked', async () => {
  const pains = [painIn('lower-back', { painType: 'radiating', triggers: ['sitting'] })];
  const store = await storeWithPain({ pains, answers: { 'hip-replaced': true } });
  onRank((request) => request.destroy());
  await store.dispatch(prepareDraft());
  const { intensityLevel, exercises } = stateOf(store).draft;
  const answers = selectAnswers(store.getState());

  expect(assessCase({ answers, pains }).programme).toMatchObject({
    level: intensityLevel,
    exerciseIds: exercises.map(({ id }) => id),
  });
  expect(assessCase({ answers: { fever: true }, pains }).programme).toBeNull();
});
