import NetInfo from '@react-native-community/netinfo';
import { display } from '@sayem314/react-native-keep-awake';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';

import { putProgramme } from '@/platform/database/tables/programme';
import { resumeAccount } from '@/store/auth';
import { selectActiveProgramme } from '@/store/slices/programme';
import { selectSession } from '@/store/slices/session';

import {
  backend,
  device,
  launch,
  press,
  relaunch,
  setClock,
  settle,
} from '../../../test/app';
import { storeWithProgramme } from '../../../test/programme';

const OFFLINE = 'Video needs internet';
const hidden = { includeHiddenElements: true };

let videoStatus;
let appListeners;

/** Opens the player. A `dose` goes to the first exercise, as one that the catalogue has dropped. */
async function openPlayer(dose) {
  const store = await storeWithProgramme();
  const programme = selectActiveProgramme(store.getState());
  const [first, ...rest] = programme.exercises;
  const exercises = [
    { ...first, ...(dose && { ...dose, movementId: 'dropped' }) },
    ...rest,
  ];
  await store.dispatch((_, __, { db }) =>
    db.write([putProgramme({ ...programme, exercises })])
  );
  launch();
  await press('Start session');
  await screen.findByRole('heading', { name: /^Exercise 1 of/ });
  return exercises;
}

const LONG_STRETCH = { kind: 'stretch', sets: 1, reps: 1, holdSec: 30, eachSide: true };

async function wait(seconds) {
  jest.setSystemTime(Date.now() + seconds * 1000);
  await settle(250);
}

const moveApp = (state) =>
  act(async () => [...appListeners].forEach((listener) => listener(state)));
const timerShows = (name) => screen.findByRole('timer', { name });
const storedSession = async () => selectSession((await resumeAccount()).store.getState());

beforeEach(() => {
  setClock(Date.now());
  trigger.mockClear();
  NetInfo.setConnected(true);
  appListeners = new Set();
  AppState.addEventListener.mockImplementation((_, listener) => {
    appListeners.add(listener);
    return { remove: () => appListeners.delete(listener) };
  });
  // A fixed address spares each test a render; the server's own tests cover that.
  videoStatus = 200;
  backend.intercept = (request, response, pass) =>
    request.url.startsWith('/video/')
      ? response
          .writeHead(videoStatus)
          .end(JSON.stringify({ url: `${request.url}/clip.mp4` }))
      : pass();
});

test('check 7: offline video', async () => {
  NetInfo.setConnected(false);
  backend.intercept = undefined;
  const [first] = await openPlayer();
  expect(screen.getByText(OFFLINE)).toBeOnTheScreen();
  first.steps.forEach((step) => expect(screen.getByText(step)).toBeOnTheScreen());
  expect(await screen.findByTestId('picture', hidden)).toBeOnTheScreen();
  expect(screen.queryByTestId('video', hidden)).toBeNull();

  await press('Start');
  await wait(2);
  await timerShows('3 sec');
  expect(NetInfo.settings.reachabilityShouldRun()).toBe(false);
});

test('the video comes back with the network, silent, and leaves music playing', async () => {
  NetInfo.setConnected(false);
  const [first] = await openPlayer();
  await act(async () => NetInfo.setConnected(true));
  const video = await screen.findByTestId('video', hidden);
  expect(screen.queryByText(OFFLINE)).toBeNull();
  expect(video.props).toMatchObject({
    source: { uri: `${device.backendUrl}/video/${first.videoId}/clip.mp4` },
    repeat: true,
    paused: false,
    muted: true,
    disableFocus: true,
    mixWithOthers: 'mix',
  });
  fireEvent(video, 'readyForDisplay');
  expect(screen.queryByTestId('picture', hidden)).toBeNull();
});

test('a refused or broken stream offers a retry', async () => {
  videoStatus = 503;
  await openPlayer();
  await screen.findByText('Video did not play');

  videoStatus = 200;
  await press('Retry');
  fireEvent(await screen.findByTestId('video', hidden), 'error');
  expect(await screen.findByTestId('picture', hidden)).toBeOnTheScreen();
  await press('Retry');
  expect(await screen.findByTestId('video', hidden)).toBeOnTheScreen();
});

test('with reduced motion the picture stays still until asked', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
  await openPlayer();
  expect((await screen.findByTestId('video', hidden)).props.paused).toBe(true);
  await press('Play the picture');
  expect(screen.getByTestId('video', hidden).props.paused).toBe(false);
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);
});

test('before the start, a plain count is said once', async () => {
  await openPlayer({
    kind: 'mobility',
    sets: 1,
    reps: 8,
    holdSec: undefined,
    eachSide: false,
  });
  expect(await timerShows('8 times')).toBeOnTheScreen();
  expect(screen.queryByText('8 times')).toBeNull();
});

test('leaving the app 10 seconds into a hold pauses it there', async () => {
  await openPlayer(LONG_STRETCH);
  await press('Start');
  await wait(15);
  await timerShows('20 sec');
  await moveApp('background');
  await wait(300);
  await moveApp('active');
  expect(screen.getByText('Paused')).toBeOnTheScreen();
  await timerShows('20 sec');

  await press('Resume');
  await wait(4);
  await timerShows('16 sec');
});

test('each side gets a full hold, a cue to switch, and a haptic at the end', async () => {
  await openPlayer(LONG_STRETCH);
  await press('Start');
  await wait(5 + 30);
  await screen.findByText('Switch sides');
  await wait(5);
  await timerShows('30 sec');
  expect(screen.getByText('Other side')).toBeOnTheScreen();
  await wait(29);
  await timerShows('1 sec');
  const endings = () =>
    trigger.mock.calls.filter(([kind]) => kind === 'notificationSuccess');
  expect(endings()).toHaveLength(0);
  await wait(1);
  await screen.findByText('Well done');
  expect(endings()).toHaveLength(1);
});

test('the screen stays on, and a 401 waits, until the player closes', async () => {
  await openPlayer();
  expect(display.keptAwake).toBe(true);
  backend.intercept = (_, response) => response.writeHead(401).end('{}');
  await moveApp('active');
  await settle(200);
  await press('Next');
  await screen.findByRole('heading', { name: /^Exercise 2 of/ });

  await press('Back');
  await screen.findByRole('button', { name: 'Continue with Google' });
  expect(display.keptAwake).toBe(false);
});

test('killed after exercise 3, it resumes at 4 and remembers each outcome', async () => {
  const [done, skipped, hurt, fourth] = await openPlayer();
  await press('Next');
  await screen.findByRole('heading', { name: skipped.title });
  await press('Skip');
  await screen.findByRole('heading', { name: hurt.title });
  await press('This hurts');
  await press('Stop this exercise');
  await screen.findByRole('heading', { name: fourth.title });

  await relaunch();
  await press('Resume session');
  await screen.findByRole('heading', { name: /^Exercise 4 of/ });
  expect(await storedSession()).toMatchObject({
    completedExerciseIds: [done.id],
    skippedExerciseIds: [skipped.id],
    hurtExerciseIds: [hurt.id],
  });
});

test('"This hurts" stops the timer at once, and a slip of the finger records nothing', async () => {
  await openPlayer();
  await press('Start');
  await press('This hurts');
  await wait(60);
  await press('It is fine, go back');
  expect(screen.getByText('Paused')).toBeOnTheScreen();
  await timerShows('5 sec');
  expect((await storedSession()).hurtExerciseIds).toEqual([]);
});

test('a failed save says so and stays on the exercise', async () => {
  await openPlayer();
  device.beforeWrite = () => {
    throw new Error('disk full');
  };
  await press('Next');
  await screen.findByText(/could not be saved/);
  device.beforeWrite = () => {};
  await press('Next');
  await screen.findByRole('heading', { name: /^Exercise 2 of/ });
});

test('"Something new or worse?" records the hurt and opens the check-in', async () => {
  const [first] = await openPlayer();
  await press('This hurts');
  await press('Something new or worse?');
  await screen.findByText('Is any of this new, or worse?');
  expect(display.keptAwake).toBe(false);
  expect((await storedSession()).hurtExerciseIds).toEqual([first.id]);

  await press('None of these');
  await press('Resume session');
  await screen.findByRole('heading', { name: /^Exercise 2 of/ });
});

test('Previous goes back to an exercise that was skipped, and loses no tick', async () => {
  const [first, second] = await openPlayer();
  const at = (number) =>
    screen.findByRole('heading', { name: new RegExp(`^Exercise ${number} of`) });
  expect(screen.queryByRole('button', { name: 'Previous' })).toBeNull();
  for (const [control, number] of [
    ['Next', 2],
    ['Skip', 3],
    ['Previous', 2],
    ['Previous', 1],
    ['Skip', 2],
  ]) {
    await press(control);
    await at(number);
  }
  expect(screen.getByText('You skipped this one.')).toBeOnTheScreen();
  await press('Next');
  await at(3);

  await press('Finish here');
  await press('Finish');
  await screen.findByText('How is your pain now?');
  expect(await storedSession()).toMatchObject({
    status: 'done',
    completedExerciseIds: [first.id, second.id],
    skippedExerciseIds: [],
  });
});
