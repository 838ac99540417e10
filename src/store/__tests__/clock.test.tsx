import { setClock, signedInStore } from '../../../test/app';
import {
  giveFeedback,
  painIn,
  playSession,
  storeWithProgramme,
} from '../../../test/programme';
import { acceptDraft, prepareDraft } from '../slices/generation';
import {
  checkIn,
  reviewHealth,
  saveAnswers,
  selectBlocked,
  selectCheckInDue,
  selectPerson,
} from '../slices/health';
import { selectCurrentPain } from '../slices/programme';
import { mapPains, markPain } from '../../../test/record';

const TODAY = '2026-03-10T10:00:00Z';
const nothingNew = () => checkIn();
const isDue = (store) => selectCheckInDue(store.getState(), new Date());

beforeEach(() => setClock(TODAY));

describe.each([
  ['back', '2025-03-10T10:00:00Z'],
  ['forward', '2027-03-10T10:00:00Z'],
])('with the clock set %s a year', (_, wrong) => {
  async function restartAt(time) {
    setClock(time);
    const store = await signedInStore();
    await store.dispatch(reviewHealth());
    return store;
  }

  test('a flag stands', async () => {
    const store = await storeWithProgramme();
    await store.dispatch(saveAnswers({ 'bladder-change': true }));
    expect(selectBlocked((await restartAt(wrong)).getState())).toBe(true);
    expect(selectBlocked((await restartAt(TODAY)).getState())).toBe(true);
  });

  test('a new pain replaces no other, and shows once its date has come', async () => {
    await storeWithProgramme();
    await (await restartAt(wrong)).dispatch(markPain(painIn('calf')));
    const regionsAt = async (time) =>
      selectPerson((await restartAt(time)).getState())
        .pains.map((pain) => pain.regionCode)
        .sort();
    expect(await regionsAt(TODAY)).toEqual(
      wrong < TODAY ? ['calf', 'lower-back'] : ['lower-back']
    );
    expect(await regionsAt('2027-03-11T10:00:00Z')).toEqual(['calf', 'lower-back']);
  });

  test('one check-in after a bad day is enough, then and once it is put right', async () => {
    let store = await storeWithProgramme();
    for (const time of [wrong, TODAY]) {
      await playSession(store);
      await giveFeedback(store, { painNow: 7 });
      store = await restartAt(time);
      expect(isDue(store)).toBe(true);
      await store.dispatch(nothingNew());
      expect(isDue(store)).toBe(false);
    }
  });

  test('the rules read the feedback of this programme, and of no other', async () => {
    await storeWithProgramme({ unlocked: true });
    let store = await restartAt(wrong);
    await playSession(store);
    await giveFeedback(store, { painNow: 6 });
    expect(selectPerson(store.getState()).feedback).toMatchObject([{ painNow: 6 }]);
    // A year back, the pain has not been marked yet.
    expect(selectCurrentPain(store.getState())).toBe(wrong < TODAY ? undefined : 6);

    store = await restartAt(TODAY);
    expect(selectPerson(store.getState()).feedback).toHaveLength(wrong < TODAY ? 1 : 0);
    expect(selectCurrentPain(store.getState())).toBe(5);
    await store.dispatch(mapPains([painIn('calf', { intensity: 4 })]));
    expect(selectCurrentPain(store.getState())).toBe(4);
    await store.dispatch(prepareDraft());
    await store.dispatch(acceptDraft());
    expect(selectPerson(store.getState()).feedback).toEqual([]);
  });
});
