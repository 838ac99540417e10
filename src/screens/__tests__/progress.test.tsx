import { screen } from '@testing-library/react-native';

import { selectUser, updateUser } from '@/store/slices/account';
import { fetchReadiness, moveToPrevention } from '@/store/slices/progress';

import { device, launch, press, setClock, signedInStore } from '../../../test/app';
import { answerQuestionnaire } from '../../../test/health';
import { aPain } from '../../../test/pain';
import {
  giveFeedback,
  playSession,
  storeWithPain,
  storeWithProgramme,
} from '../../../test/programme';
import { dailyRows, daysAgo, EASED, mapRows, sessionRows } from '../../../test/progress';
import { mapPains } from '../../../test/record';

const MOVE = 'Move to prevention';
const see = (text) => screen.findByText(text);
const seeImage = (name) => screen.findByRole('img', { name });
const moveButton = () => screen.queryByRole('button', { name: MOVE });
const storedUser = async () => selectUser((await signedInStore()).getState());

/** The store of someone who mapped a pain 25 days ago, and these rows of history. */
async function personWith(rows, options) {
  const now = Date.now();
  setClock(daysAgo(25));
  const store = await storeWithPain(options);
  setClock(now);
  await store.dispatch((_, __, { db }) => db.write(rows));
  return signedInStore();
}

async function openProgress() {
  launch();
  await press('Progress', 'tab');
}

test('check 9: prevention switch', async () => {
  await personWith(dailyRows(EASED), { unlocked: true });
  await openProgress();
  await press(MOVE);

  expect(await seeImage(/^Muscle chains/)).toBeOnTheScreen();
  await press('Progress', 'tab');
  await see('Pain over time');
  expect(moveButton()).toBeNull();
  expect((await storedUser()).phase).toBe('prevention');
});

test('a free user is offered the unlock, keeps the card, and moves once it is bought', async () => {
  const store = await personWith(dailyRows(EASED));
  await expect(store.dispatch(moveToPrevention())).rejects.toThrow('not open');
  await openProgress();
  await press(MOVE);
  await see('Move on to prevention');
  await press('Back');

  await press(MOVE);
  await press(/^Unlock for/);
  await press(MOVE);
  expect(await seeImage(/^Muscle chains/)).toBeOnTheScreen();
});

test('a skipped session is not the tenth, and both tabs say what is missing', async () => {
  const skipped = sessionRows('skipped', daysAgo(20), undefined, 'skipped');
  await personWith([...skipped, ...dailyRows(EASED.slice(1))], { unlocked: true });
  await openProgress();
  await see('9 done, 1 to go.');
  await see('Done. Your last 7 scores average 1.6.');
  await press('Prevention', 'tab');
  await see('9 done, 1 to go.');
  expect(moveButton()).toBeNull();
});

test('after a relapse, ten new sessions lead back to prevention', async () => {
  setClock('2027-02-01T09:00');
  const store = await storeWithProgramme({ unlocked: true });
  await store.dispatch((_, __, { db }) => db.write(dailyRows(EASED)));
  setClock('2027-02-01T09:30');
  await store.dispatch(
    updateUser({ phase: 'prevention', preventionSince: new Date().toISOString() })
  );
  await store.dispatch(mapPains([aPain({ intensity: 4 })]));
  setClock('2027-02-01T10:00');
  for (let sessionsToGo = 10; sessionsToGo > 0; sessionsToGo--) {
    expect(await store.dispatch(fetchReadiness())).toMatchObject({
      sessionsToGo,
      ready: false,
    });
    await playSession(store);
    await giveFeedback(store, { painNow: 2 });
  }
  await store.dispatch(moveToPrevention());
  expect(await storedUser()).toMatchObject({ phase: 'prevention', reliefEntryId: null });
});

test('a red flag holds the card back', async () => {
  const pains = [aPain({ intensity: 10, durationWeeks: 0 })];
  await personWith(dailyRows(EASED), { unlocked: true, pains });
  await openProgress();
  await see(/Prevention has to wait/);
  expect(moveButton()).toBeNull();
});

test('a switch that cannot be saved says so, and works on the next try', async () => {
  await personWith(dailyRows(EASED), { unlocked: true });
  await openProgress();
  device.beforeWrite = () => {
    throw new Error('Disk full');
  };
  await press(MOVE);
  await see(/could not be saved/);
  device.beforeWrite = () => {};
  await press(MOVE);
  expect(await seeImage(/^Muscle chains/)).toBeOnTheScreen();
});

test('looks at 30 days, 7 days and all of the history', async () => {
  setClock('2027-01-06T12:00');
  await personWith([...mapRows(daysAgo(100), 8), ...dailyRows(EASED)]);
  await openProgress();

  await see('Better: 6 to 1');
  await seeImage('Chart of your pain from 8 Dec to 6 Jan: After exercise');
  await seeImage('This week: 2 sessions');
  await seeImage('Last week: 7 sessions');

  await press('7 days', 'radio');
  await see('From 6 sessions.');
  await press('All', 'radio');
  await seeImage('Chart of your pain from 28 Sep to 6 Jan: After exercise');
  expect(await see('8 of 10')).toBeOnTheScreen();
});

test('shows what was saved while another tab was open', async () => {
  const store = await personWith([]);
  await openProgress();
  await see('Scored on 1 day.');
  await press('Today', 'tab');
  await store.dispatch((_, __, { db }) => db.write(sessionRows('new', new Date(), 3)));
  await press('Progress', 'tab');
  await see('3 of 10');
  await seeImage('This week: 1 session');
  expect(await see('1 done, 9 to go.')).toBeOnTheScreen();
});

test('after a week off it says so, and leads to the history and the report', async () => {
  setClock('2027-01-06T12:00');
  await personWith([]);
  setClock('2027-01-13T12:00');
  await openProgress();
  await press('7 days', 'radio');
  await see(/No pain scores in this time/);
  await press(/^Pain history/);
  await screen.findByRole('heading', { name: /history/i });
  await press('Back');
  await press(/^Report/);
  expect(await screen.findByRole('button', { name: 'Create PDF' })).toBeOnTheScreen();
});

test('with nothing recorded it leads to the pain map', async () => {
  await answerQuestionnaire(await signedInStore());
  await openProgress();
  await see('Nothing to show yet');
  await press('Map your pain');
  expect(await screen.findByRole('radio', { name: 'Front' })).toBeOnTheScreen();
});
