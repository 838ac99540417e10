import { act, screen } from '@testing-library/react-native';

import { updateUser } from '@/store/slices/account';
import { checkIn, saveAnswers } from '@/store/slices/health';

import {
  backend,
  device,
  launch,
  press,
  relaunch,
  setClock,
  signedInStore,
} from '../../../test/app';
import { answerQuestionnaire } from '../../../test/health';
import {
  giveFeedback,
  painIn,
  playSession,
  storeWithPain,
  storeWithProgramme,
} from '../../../test/programme';

const EMPTY = 'No programme yet — map your pain';
const see = (text) => screen.findByText(text);
const button = (name) => screen.queryByRole('button', { name });
const stored = async () => (await signedInStore()).getState().programme;

async function analyse() {
  launch();
  await press('Pain Map');
  await press('Analyse');
}

async function rate(pain, effort) {
  await press('Tell us how it went');
  await press(new RegExp(`^${pain} of 10`));
  await press(new RegExp(`^${effort}`));
}

test('check 4: programme generation', async () => {
  await storeWithPain({ pains: [painIn('neck'), painIn('shoulder')], unlocked: true });
  await analyse();
  await see(/Chosen by our built-in planner/);
  await press('Accept');
  await see("Today's session");

  const { exercises } = (await stored()).active;
  expect(exercises.length).toBeGreaterThanOrEqual(6);
  expect(exercises.length).toBeLessThanOrEqual(10);
  exercises.forEach(({ title, regionCodes }, index) => {
    expect(screen.getByText(`${index + 1}. ${title}`)).toBeOnTheScreen();
    expect(regionCodes.some((code) => ['neck', 'shoulder'].includes(code))).toBe(true);
  });
});

test('check 5: AI fallback', async () => {
  await storeWithPain();
  const asked = new Promise((resolve) => {
    backend.intercept = (request, _, pass) =>
      request.url === '/programme/rank' ? resolve() : pass();
  });
  launch();
  await press('Pain Map');
  await screen.findByRole('button', { name: 'Analyse' });
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  await press('Analyse');
  await act(() => asked);

  await act(() => jest.advanceTimersByTimeAsync(14_900));
  expect(screen.getByText(/Still working/)).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(100));
  jest.useRealTimers();
  await see('8 exercises for you');
  expect(screen.getByText(/this device chose/)).toBeOnTheScreen();
});

test('check 6: intensity rises', async () => {
  await playSession(await storeWithProgramme());
  launch();
  await screen.findByLabelText('Level 2 of 5');
  await rate(4, 'Too easy');
  await press('Nothing hurt, save');

  await see('Up to level 3');
  for (const tile of ['Level 3 of 5', 'Pain now: 4 of 10', 'Streak: 1 day']) {
    expect(screen.getByLabelText(tile)).toBeOnTheScreen();
  }
  expect(screen.getAllByText('Done')).toHaveLength(8);
  expect((await stored()).active.exercises.every(({ level }) => level === 3)).toBe(true);
});

test('check 10: empty state', async () => {
  await answerQuestionnaire(await signedInStore());
  launch();
  await see(EMPTY);
  ['Pain Map', 'Measures', 'Report', 'Settings'].forEach((name) =>
    expect(button(name)).toBeOnTheScreen()
  );
  await press('Map your pain');
  await see('Where does it hurt?');
});

test('Regenerate counts down to nothing', async () => {
  await storeWithPain();
  await analyse();
  for (const left of [3, 2, 1]) {
    await see(/exercises for you/);
    await press(`Regenerate (${left}) left today`);
  }
  await see(/regenerated three times today/);
  expect(button(/^Regenerate \(0\)/)).toBeDisabled();
});

test("a free user's second programme offers the unlock, and the first stays", async () => {
  const { active } = (await storeWithProgramme()).getState().programme;
  await analyse();
  await see(/exercises for you/);
  await press('Accept');

  await screen.findByRole('button', { name: /Restore/ });
  expect((await stored()).active).toEqual(active);
});

test('a feedback that cannot be saved says so, and keeps the answers', async () => {
  await playSession(await storeWithProgramme(), (index) =>
    index ? 'completed' : 'hurt'
  );
  launch();
  await rate(3, 'Too hard');
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(1);

  device.beforeWrite = (name) => {
    if (name.endsWith('.sqlite')) throw new Error('disk full');
  };
  await press('Save');
  await see(/could not be saved/);
  device.beforeWrite = () => {};
  await press('Save');
  await press('None of these');
  await see('Down to level 1');
});

test('the person is told which exercise took the place of one that hurt twice', async () => {
  const store = await storeWithProgramme();
  const [{ id, title }] = store.getState().programme.active.exercises;
  await playSession(store);
  await giveFeedback(store, { hurtExerciseIds: [id] });
  await playSession(store);
  launch();
  await rate(4, 'About right');
  await press(title, 'checkbox');
  await press('Save');

  await see(new RegExp(`"${title}" hurt twice, so ".+" takes its place`));
});

test('pain 2 above the start lowers the level and leads to the check-in', async () => {
  await playSession(await storeWithProgramme());
  launch();
  await rate(7, 'About right');
  await press('Nothing hurt, save');
  await press('None of these');
  await see('Down to level 1');
});

test('sciatica that gains a bladder change in week three stops the programme', async () => {
  setClock('2027-02-01T09:00');
  const travelsTo = [{ regionCode: 'calf', side: 'left' }];
  const store = await storeWithProgramme({
    pains: [painIn('lower-back', { painType: 'radiating', travelsTo })],
  });
  setClock('2027-02-09T09:00');
  await store.dispatch(checkIn());
  await playSession(store);
  await giveFeedback(store);

  setClock('2027-02-17T09:00');
  launch();
  await press('Start session');
  await press(/trouble passing or holding/, 'checkbox');
  await press('Continue');
  await see('Get help now');
  expect(screen.getAllByText(/emergency/i).length).toBeGreaterThan(0);

  await relaunch();
  await screen.findByRole('button', { name: 'Why exercise is paused' });
  expect(button(/session/)).toBeNull();
  expect(screen.queryByText("Today's session")).toBeNull();
});

test('in prevention the session is upkeep, and a score of 4 suggests a new map', async () => {
  const store = await storeWithProgramme({ unlocked: true });
  await store.dispatch(updateUser({ phase: 'prevention' }));
  await playSession(store);
  await giveFeedback(store, { painNow: 4 });
  launch();

  await see('Upkeep session is done');
  expect(screen.getByText(/Your pain seems to be back/)).toBeOnTheScreen();
});

test('the weekly check-in leads straight on to the session', async () => {
  setClock('2027-02-01T09:00');
  await storeWithProgramme();
  setClock('2027-02-09T09:00');
  launch();
  await press('Start session');
  await press('None of these');
  expect(await see(/^Exercise 1 of/)).toBeOnTheScreen();
});

test('an operation reported during a programme takes it back to level 1', async () => {
  const store = await storeWithProgramme();
  await store.dispatch(saveAnswers({ 'recent-surgery': true }));
  launch();
  expect(await screen.findByLabelText('Level 1 of 5')).toBeOnTheScreen();
  expect(screen.getByText(/surgeon's plan comes first/)).toBeOnTheScreen();
});
