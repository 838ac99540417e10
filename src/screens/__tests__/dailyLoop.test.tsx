import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { doseText } from '@/services/programme/dose';
import { acceptDraft, prepareDraft } from '@/store/slices/generation';

import {
  backend,
  launch,
  press,
  relaunch,
  setClock,
  signedInStore,
} from '../../../test/app';
import {
  giveFeedback,
  painIn,
  playSession,
  storeWithProgramme,
} from '../../../test/programme';
import { mapPains } from '../../../test/record';

const see = (text) => screen.findByText(text);
const stored = async () => (await signedInStore()).getState().programme;
const rows = async (table) =>
  (await signedInStore()).dispatch((_, __, { db }) =>
    db.read(`SELECT * FROM ${table} ORDER BY seq`)
  );

async function pressEach(...names) {
  for (const name of names) {
    await press(name);
  }
}

beforeEach(() => {
  setClock('2027-02-01T09:00');
  backend.intercept = (request, response, pass) =>
    request.url.startsWith('/video/') ? response.writeHead(404).end('{}') : pass();
});

test('skipping every exercise leads to Today, with the session skipped', async () => {
  const { exercises } = (await storeWithProgramme()).getState().programme.active;
  launch();
  await press('Start session');
  for (const { title } of exercises) {
    await screen.findByRole('heading', { name: title });
    await press('Skip');
  }
  expect(await see("Today's session was skipped")).toBeOnTheScreen();
});

test('a session that was left is kept under its day, and its feedback is dated and optional', async () => {
  await playSession(await storeWithProgramme(), (index) => index < 5 && 'completed');
  setClock('2027-02-11T18:00');
  launch();
  await press('Tell us how it went');
  await see('How was your pain after the session on Monday 1 February?');
  await press('No feedback this time');
  await see("Today's session");
  await relaunch();
  await see("Today's session");

  expect(screen.queryByText('Tell us how it went')).toBeNull();
  expect((await stored()).session).toMatchObject({
    date: '2027-02-01',
    status: 'done',
    completedExerciseIds: { length: 5 },
  });
  expect(await rows('SessionFeedback')).toEqual([]);
});

test.each([
  ['10 after a start of 9', 9, undefined, 'completed', 10, 'About right', /very strong/],
  ["5 after yesterday's 1", 5, 1, 'completed', 5, 'Too easy', /higher than last time/],
  ['a stop for pain', 5, undefined, 'hurt', 5, 'About right', /right to stop/],
])(
  '%s gets fitting words and the check-in',
  async (_, intensity, last, first, now, effort, words) => {
    const store = await storeWithProgramme({
      pains: [painIn('knee-front', { intensity, durationWeeks: 40 })],
    });
    if (last) {
      await playSession(store);
      await giveFeedback(store, { painNow: last });
    }
    setClock('2027-02-02T09:00');
    await playSession(store, (index) => (index ? 'completed' : first));
    launch();
    await pressEach(
      'Tell us how it went',
      new RegExp(`^${now} of 10`),
      new RegExp(`^${effort}`),
      /save$/i
    );
    await press('None of these');

    expect(await see(words)).toBeOnTheScreen();
    expect(screen.queryByText(/Well done|has not risen/)).toBeNull();
  }
);

test('a hurt and its feedback outlive the programme', async () => {
  const store = await storeWithProgramme({ unlocked: true });
  const [sore] = store.getState().programme.active.exercises;
  await playSession(store, (index) => (index ? 'completed' : 'hurt'));
  await store.dispatch(prepareDraft());
  await store.dispatch(acceptDraft());
  launch();
  await pressEach('Tell us how it went', /^4 of 10/, /^About right/);
  expect(screen.getByRole('checkbox', { name: sore.title })).toBeChecked();
  await pressEach('Save', 'None of these');

  const { active, hurts, feedback } = await stored();
  expect(active.exercises.map(({ movementId }) => movementId)).not.toContain(
    sore.movementId
  );
  expect(hurts).toEqual({ [sore.movementId]: 1 });
  expect(feedback).toMatchObject([{ hurtExerciseIds: [sore.id] }]);
});

test('the day stays done, at the doses that were done, after a new level and a look at a second go', async () => {
  const store = await storeWithProgramme();
  const doses = store.getState().programme.active.exercises.map(doseText);
  await playSession(store);
  await giveFeedback(store, { effort: 'easy' });
  launch();
  await press('Do it again');
  await see(/^Exercise 1 of/);
  await press('Back');
  await see("Today's session is done");
  await relaunch();
  await see("Today's session is done");

  expect(screen.getAllByText('Done')).toHaveLength(doses.length);
  const shown = screen.getAllByText(/^\d+ (times|holds|breaths|sets)/);
  expect(shown.map(({ props }) => props.children)).toEqual(doses);
});

test("a new place stays on offer after another session, and Today names the programme's", async () => {
  const store = await storeWithProgramme({ unlocked: true });
  await store.dispatch(mapPains([painIn('lower-back'), painIn('wrist')]));
  setClock('2027-02-02T09:00');
  await playSession(store);
  await giveFeedback(store);
  launch();

  await see(/exercises for the left side of your lower back, about/);
  expect(screen.getByText('See new exercises')).toBeOnTheScreen();
});

test("the system's Back goes one step back in the feedback", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await playSession(await storeWithProgramme());
  launch();
  await pressEach('Tell us how it went', /^3 of 10/, /^Too hard/);
  await act(async () => listen.mock.calls.findLast(([, back]) => back()));
  await see('How was the effort?');
  await pressEach(/^About right/, 'Nothing hurt, save');
  await see("Today's session is done");

  expect((await stored()).feedback).toMatchObject([{ painNow: 3, effort: 'right' }]);
});

test('a free user swaps one exercise and leaves three out, and still has six', async () => {
  const { exercises } = (await storeWithProgramme()).getState().programme.active;
  const open = ({ title }) => press(new RegExp(`^\\d+\\. ${title}`));
  launch();
  await open(exercises[0]);
  await press('Swap');
  fireEvent.changeText(await screen.findByLabelText('Search exercises'), '<zzz>');
  await see(/none like that/);
  fireEvent.changeText(screen.getByLabelText('Search exercises'), 'seated Clams');
  await pressEach(/^Seated clam/, 'Use this one');
  await see(/^\d+\. Seated clam/);
  const unwanted = exercises.slice(0, -4);
  for (const exercise of unwanted.slice(1)) {
    await open(exercise);
    await press('Leave this out');
    await waitFor(() => expect(screen.queryByText('Leave this out')).toBeNull());
  }
  await relaunch();
  await see(/^6 exercises for/);

  const store = await signedInStore();
  await store.dispatch(prepareDraft());
  const { active, draft } = store.getState().programme;
  const titles = [...active.exercises, ...draft.exercises].map(({ title }) => title);
  expect(titles).toContain('Seated clam');
  expect(unwanted.filter(({ title }) => titles.includes(title))).toEqual([]);
});
