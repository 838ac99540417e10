import { device, setClock, signedInStore } from '../../../test/app';
import {
  giveFeedback,
  painIn,
  playSession,
  storeWithPain,
  storeWithProgramme,
} from '../../../test/programme';
import { dailyRows, EASED } from '../../../test/progress';
import { deleteNewestFact, mapPains, markPain, readHistory } from '../../../test/record';
import { selectPhase } from '../slices/account';
import { askForCheckIn, checkIn, saveAnswers, selectPains } from '../slices/health';
import { correctFact, deleteFacts, removePain, saveScores } from '../slices/pain';
import { selectCurrentPain } from '../slices/programme';
import { fetchReadiness, moveToPrevention } from '../slices/progress';
import { reviewProgramme, startSession } from '../slices/session';

const painsOf = (store) => selectPains(store.getState());
const score = (store, ...scores) =>
  store.dispatch(
    saveScores(
      scores.map((one, index) => ({ painId: painsOf(store)[index].id, score: one }))
    )
  );

beforeEach(() => setClock('2027-02-01T09:00'));

describe('someone whose pain has eased', () => {
  async function eased() {
    const pains = [painIn('knee-front', { intensity: 7 }), painIn('shoulder')];
    const store = await storeWithProgramme({ pains, unlocked: true });
    setClock('2027-02-20T09:00');
    await store.dispatch((_, __, { db }) => db.write(dailyRows(EASED)));
    return signedInStore();
  }

  async function inPrevention() {
    const store = await eased();
    await store.dispatch(moveToPrevention());
    setClock('2027-02-21T09:00');
    return store;
  }

  test('stays in prevention after removing a healed place, or adding a pain of 2', async () => {
    const store = await inPrevention();
    await store.dispatch(removePain(painsOf(store)[1].id));
    await store.dispatch(markPain(painIn('wrist', { intensity: 2 })));
    expect(selectPhase(store.getState())).toBe('prevention');
  });

  test('returns to relief with a 7 beside a healed 0, unless that is undone or corrected', async () => {
    const store = await inPrevention();
    const phase = async () => selectPhase((await signedInStore()).getState());
    await score(store, 0, 0);
    const { undo } = await store.dispatch(markPain(painIn('wrist', { intensity: 7 })));
    expect(await phase()).toBe('relief');
    await store.dispatch(undo);
    expect(await phase()).toBe('prevention');

    await score(store, 8);
    setClock('2027-02-25T09:00');
    await score(store, 1);
    expect(await phase()).toBe('relief');
    const [, wrong] = await store.dispatch(readHistory());
    await store.dispatch(correctFact({ ...wrong.told[0].fact, score: 2 }));
    expect(await phase()).toBe('prevention');
  });

  test('waits while the newest score is 4, and counts afresh after a new 8', async () => {
    const store = await eased();
    const readiness = () => store.dispatch(fetchReadiness());
    expect(await readiness()).toMatchObject({ ready: true });
    await score(store, 4, 1);
    expect(await readiness()).toMatchObject({ ready: false, sessionsToGo: 0 });
    await store.dispatch(markPain(painIn('wrist', { intensity: 8 })));
    expect(await readiness()).toMatchObject({ ready: false, sessionsToGo: 10 });
  });
});

test('a knee last scored 9 is spared, even once it has left the map', async () => {
  const store = await storeWithProgramme({
    pains: [painIn('knee-front', { intensity: 4 })],
  });
  const unsafe = () =>
    store
      .getState()
      .programme.active.exercises.filter(({ contraRegions }) =>
        contraRegions.includes('knee-front')
      );
  expect(unsafe()).not.toEqual([]);
  await score(store, 9);
  await store.dispatch(mapPains([painIn('shoulder')]));
  await store.dispatch(reviewProgramme());
  expect(unsafe()).toEqual([]);
});

test('no session starts while a check-in is owed, also after a restart', async () => {
  await (await storeWithProgramme()).dispatch(askForCheckIn());
  const store = await signedInStore();
  await expect(store.dispatch(startSession())).rejects.toThrow(/quick check/);
  await store.dispatch(checkIn());
  await expect(store.dispatch(startSession())).resolves.toBeUndefined();
});

test('with every pain removed there is no pain now', async () => {
  const store = await storeWithProgramme();
  await playSession(store);
  await giveFeedback(store);
  setClock('2027-02-02T09:00');
  await store.dispatch(mapPains([]));
  expect(selectCurrentPain((await signedInStore()).getState())).toBeUndefined();
});

test('a pain from years ago opens as it was, and outlives its first entry', async () => {
  const store = await storeWithPain({ pains: [painIn('heel', { note: 'First steps' })] });
  setClock('2027-03-01T09:00');
  await score(store, 3);
  setClock('2030-03-01T09:00');
  const later = await signedInStore();
  const heel = { regionCode: 'heel', onset: '2027-01-11', intensity: 3 };
  expect(painsOf(later)).toMatchObject([{ ...heel, note: 'First steps' }]);
  const [, first] = await later.dispatch(readHistory());
  await later.dispatch(deleteFacts([first.told[0].fact]));
  expect(painsOf(await signedInStore())).toMatchObject([heel]);
});

test('typed words go with their entry, whatever was flagged or planned from it', async () => {
  const pain = painIn('calf', { triggers: ['my trombone'], note: 'The trombone again' });
  const store = await storeWithProgramme({ pains: [pain] });
  await store.dispatch(saveAnswers({ fever: true }));
  await store.dispatch(deleteNewestFact());
  const stored = [...device.keychain.values(), ...device.disk.values()];
  expect(stored.filter((value) => Buffer.from(value).includes('trombone'))).toHaveLength(
    0
  );
});

test('a record that would not be read again is never written', async () => {
  const store = await storeWithPain();
  const before = new Map(device.keychain);
  await expect(store.dispatch(saveAnswers({ age: 7 }))).rejects.toThrow(/18 or over/);
  expect(device.keychain).toEqual(before);
});
