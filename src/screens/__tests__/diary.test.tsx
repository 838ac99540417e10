import { fireEvent, screen } from '@testing-library/react-native';

import { selectPains } from '@/store/slices/health';
import { saveScores } from '@/store/slices/pain';

import {
  launch,
  press,
  relaunch,
  setClock,
  settle,
  signedInStore,
} from '../../../test/app';
import { failWrites, mendWrites } from '../../../test/faults';
import {
  giveFeedback,
  painIn,
  playSession,
  storeWithPain,
  storeWithProgramme,
} from '../../../test/programme';
import { readHistory } from '../../../test/record';

const SAVE = 'Nothing new. Save';
const SCIATICA = painIn('lower-back', {
  travelsTo: ['calf', 'foot'].map((regionCode) => ({ regionCode, side: 'left' })),
});

const see = (text) => screen.findByText(text);
const score = (key, place = 'lower back') =>
  press(new RegExp(`^${key}\\b.*: Left ${place}`), 'radio');
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const storedPains = async () => selectPains((await signedInStore()).getState());

async function openHistory() {
  await press('Progress', 'tab');
  await press(/^Pain history/);
}

/** Someone who marked their pains on 1 March, opening the app two days later. */
async function twoDaysAfter(lay, person) {
  setClock('2027-03-01T09:00');
  await lay(person);
  setClock('2027-03-03T19:00');
  launch();
}

test('three pains take five taps from Today, and the two maps can be compared', async () => {
  await twoDaysAfter(storeWithPain, {
    unlocked: true,
    pains: ['lower-back', 'hip', 'neck'].map((code) => painIn(code)),
  });
  await press('How is it now?');
  await score(3);
  await score(5, 'hip');
  await score('Gone', 'neck');
  await press(SAVE);
  await see('Down 2 in 2 days');
  expect((await storedPains()).map(({ intensity }) => intensity)).toEqual([3, 5]);

  await openHistory();
  await press('Compare two maps');
  await press(/Today, 19:00/);
  await press(/^1 March/, 'radio');
  await press(/1 Mar 2027, 09:00/);
  for (const text of ['Better', 'Was 5 of 10, then 3 of 10', 'Same', 'Gone']) {
    await see(text);
  }
});

test('yesterday takes a score, travel, tags and a note, and a failed save loses none', async () => {
  await twoDaysAfter(storeWithPain, { pains: [SCIATICA] });
  await press('How is it now?');
  await score(4);
  await press('Slept badly', 'checkbox');
  await press('Change the day or time');
  await press(/^2 March/, 'radio');
  await press('Morning');
  await press(/^Travels to your foot/);
  await press('Calf', 'radio');
  await press('My own');
  type('A tag of your own', 'Gardening');
  await press('Note');
  type('A note on the day', 'x'.repeat(4001));
  await press(SAVE);
  await see(/A note can hold/);
  type('A note on the day', 'Dug the beds');
  failWrites(() => true);
  await press(SAVE);
  await see(/could not be saved/);
  mendWrites();
  await press(SAVE);

  await see('Scored yesterday');
  await press('Progress', 'tab');
  await see(/It reached your foot. Now it stops at your calf/);
  await press(/^Pain history/);
  await press('2 March, Tuesday. Left lower back · 4', 'radio');
  await see('Yesterday, 08:00');
  await see('Slept badly · Gardening');
  await see('Dug the beds');

  await press('Change tags or note');
  await press('Slept badly', 'checkbox');
  await press('A bad day', 'checkbox');
  await press('Save');
  expect(await see('A bad day · Gardening')).toBeOnTheScreen();
});

test('something new leads to the check-in, with or without a score', async () => {
  await twoDaysAfter(storeWithPain);
  await press('Bad day, or something new?');
  await press('Yes, something is new');
  expect(await screen.findByRole('button', { name: 'None of these' })).toBeOnTheScreen();
});

test('a bad day gives comfort and a free gentler session, and is followed up', async () => {
  await twoDaysAfter(storeWithProgramme, { pains: [SCIATICA] });
  await press('Bad day, or something new?');
  await score(7);
  await press(SAVE);
  do {
    await press(/^(None of these|No)$/);
    await settle();
  } while (!screen.queryByText('What eases it now'));
  await press('Start a gentler session');
  await screen.findByRole('heading', { name: /^Exercise 1 of/ });

  setClock('2027-03-04T19:00');
  await relaunch();
  await see('You had a bad day yesterday. Has it eased?');
  await press('Score it now');
  await score(4);
  await press(SAVE);
  expect(await see(/has eased from 7 to 4/)).toBeOnTheScreen();
});

test('a bad day during a pause still gives comfort, and no session', async () => {
  await twoDaysAfter(storeWithPain, {
    answers: { 'weight-loss': true, 'weight-loss-spine': false, 'blood-thinners': true },
  });
  await press('Bad day, or something new?');
  await score(6);
  await press(SAVE);
  await see('While you wait to be seen');
  await see(/^Do not take ibuprofen/);
  expect(screen.queryByText('Start a gentler session')).toBeNull();
});

test('a description, a time, an ending and a session score are each put right, down to the last row', async () => {
  await twoDaysAfter(async () => {
    const store = await storeWithProgramme({ pains: [SCIATICA] });
    await playSession(store);
    await giveFeedback(store, { painNow: 4 });
    setClock('2027-03-03T09:00');
    await store.dispatch(
      saveScores([{ painId: selectPains(store.getState())[0].id, ended: true }])
    );
  });
  await openHistory();
  await press(/Today, 09:00/);
  await press('Delete it: Left lower back · gone');
  await press('Delete');

  await press(/^1 March/, 'radio');
  await press('Correct it: After exercise · 4');
  await press(/^2 of 10/);
  await press('Save correction');
  await see('After exercise · 2');

  await press(/1 Mar 2027, 09:00/);
  await press('Correct it: Left lower back · 5');
  await score(6);
  await press('Right', 'radio');
  await press('Sharp', 'radio');
  await press('Save correction');
  await press(/Right lower back · 6/);
  await press('Change the day or time');
  await press('Evening');
  await see('1 Mar 2027, 18:00');
  expect(await storedPains()).toMatchObject([
    {
      side: 'right',
      painType: 'sharp',
      intensity: 6,
      travelsTo: [{ side: 'right' }, { side: 'right' }],
    },
  ]);

  await press(/1 Mar 2027, 18:00/);
  await press('Delete this map');
  await press('Delete');
  await screen.findByRole('button', { name: 'Map your pain' });
  expect(await (await signedInStore()).dispatch(readHistory())).toEqual([]);
});
