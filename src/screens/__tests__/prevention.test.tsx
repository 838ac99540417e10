import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';

import { updateUser } from '@/store/slices/account';
import { preventionApi, saveCauseAnswers } from '@/store/slices/prevention';

import { device, launch, press, relaunch, setClock } from '../../../test/app';
import { readPdf } from '../../../test/pdf';
import { painIn, storeWithPain } from '../../../test/programme';
import { deleteNewestFact, mapPains } from '../../../test/record';

async function inPrevention(person = {}) {
  const store = await storeWithPain({ unlocked: true, ...person });
  await store.dispatch(
    updateUser({ phase: 'prevention', preventionSince: new Date().toISOString() })
  );
  return store;
}

async function openTab(start = launch) {
  await start();
  await press(/Prevention/, 'tab');
}

async function pressEach(...names) {
  for (const name of names) {
    await press(name);
  }
}

const diagramOf = (name) => screen.findByLabelText(new RegExp(`^Muscle chains: ${name}`));
const NONE = 'None of these';
const SKIP = 'Skip this check';

test('sees the chains at once, from every pain ever recorded', async () => {
  const store = await inPrevention({
    pains: [painIn('wrist', { intensity: 9, triggers: ['gripping'] })],
  });
  await store.dispatch(
    mapPains([painIn('wrist', { intensity: 3, triggers: ['typing', '"], x'] })])
  );
  setClock(Date.now() + 86_400_000);
  await store.dispatch(mapPains([painIn('heel', { intensity: 1 })]));
  await openTab();
  expect(await diagramOf('Front arm chain')).toBeTruthy();
  expect(
    screen.getByText('Your pain was worse with gripping and typing or writing.')
  ).toBeTruthy();

  await press('Back chain', 'radio');
  expect(await diagramOf('Back chain')).toBeTruthy();
  expect(screen.getByText(/Hamstrings/)).toBeTruthy();
  expect(screen.getByText(/support your left heel/)).toBeTruthy();
});

test('carries on with the questions after a kill and a failed save', async () => {
  const store = await inPrevention({ pains: [painIn('knee-front')] });
  await openTab();
  await diagramOf('Front chain');
  await pressEach('Answer the questions', NONE);
  await press('Running or long walks', 'checkbox');

  await openTab(relaunch);
  await pressEach('Carry on with the questions', 'Continue', 'Nothing that I know of');
  await press('Hip or knee', 'checkbox');
  await pressEach('Continue', 'It varies', SKIP, SKIP, SKIP, SKIP);
  device.beforeWrite = (name) => {
    if (name.endsWith('.sqlite')) {
      throw new Error('disk full');
    }
  };
  await press(/^I wobble/);
  await screen.findByText(/could not be saved/);
  device.beforeWrite = () => {};
  await press(/^I wobble/);
  expect(await diagramOf('Side chain')).toBeTruthy();

  await openTab(relaunch);
  expect(
    await screen.findByText('You said that you run or take long walks.')
  ).toBeTruthy();
  expect(screen.getByText('Answer again')).toBeTruthy();
  expect(
    (await store.dispatch(preventionApi.endpoints.prevention.initiate()).unwrap()).result
  ).toMatchObject({
    answers: { sport: ['running'], 'neck-turn': [], 'one-leg': ['limited'] },
    chainIds: ['side-line', 'front-line', 'back-diagonal'],
  });
});

test('closes the questions half-way, resumes there, and is advised on failed checks', async () => {
  await inPrevention({ pains: [painIn('neck')] });
  await openTab();
  await pressEach('Answer the questions', NONE, NONE, 'Nothing that I know of', NONE);
  await pressEach('Back', 'Close and finish later', 'Carry on with the questions');
  await pressEach('On my back', SKIP, SKIP, SKIP, /^It is hard/, /^I wobble/);

  expect(await screen.findByText(/Standing up was hard.*falls check/)).toBeTruthy();
  expect(screen.queryByText(/Nothing in your answers stands out/)).toBeNull();
});

test('is not asked to stand on one leg at 85', async () => {
  await inPrevention({ answers: { age: 85 } });
  await openTab();
  await pressEach('Answer the questions', NONE, NONE, 'Nothing that I know of', NONE);
  await pressEach('On my back', SKIP, SKIP, SKIP, SKIP);
  expect(await screen.findByText(/Nothing in your answers stands out/)).toBeTruthy();
});

test('still reads and shares a result without the unlock', async () => {
  const shareSheet = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction' });
  const store = await inPrevention({ unlocked: false });
  await store.dispatch(saveCauseAnswers({ work: ['sitting'] }));
  await openTab();
  await screen.findByText('Long spells of sitting');
  await press('Share diagram as PDF');
  await waitFor(() => expect(shareSheet).toHaveBeenCalled());
  const file = device.disk.get(shareSheet.mock.calls[0][0].url.replace('file://', ''));
  expect(readPdf(file).text).toMatch(
    /Back chain.*Front.*lower back.*Erector spinae.*Long spells of sitting.*Sitting for hours/
  );

  await press('Answer again');
  expect(await screen.findByRole('button', { name: /^Unlock for/ })).toBeTruthy();
});

test('is told of a return to relief, and can still look at the chains', async () => {
  const store = await inPrevention();
  await store.dispatch(mapPains([painIn('lower-back', { intensity: 4 })]));
  await openTab();
  await screen.findByText(/we are back to easing it/);
  expect(screen.queryByLabelText(/^Muscle chains/)).toBeNull();
  await press('Show my muscle chains');
  expect(await diagramOf('Back chain')).toBeTruthy();
  expect(screen.queryByText('Answer the questions')).toBeNull();
});

test('is sent to the map when every pain has been deleted', async () => {
  const store = await inPrevention();
  await store.dispatch(deleteNewestFact());
  await openTab();
  expect(await screen.findByRole('button', { name: 'Open the pain map' })).toBeTruthy();
});
