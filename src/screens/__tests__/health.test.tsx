import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { QUESTIONS } from '@/config/health/questions';
import { painIn } from '@/services/health/record/__tests__/support';
import { resumeAccount } from '@/store/auth';
import { saveAnswers, selectAnswers, selectBlocked } from '@/store/slices/health';
import type { RootState } from '@/store/types';

import { device, launch, press, relaunch, signedInStore } from '../../../test/app';
import { answerQuestionnaire } from '../../../test/health';
import { deleteNewestFact, mapPains, markPain } from '../../../test/record';

const DOCTOR = 'See a doctor before starting';
const FEVER = { fever: true, 'fever-back-pain': true, 'fever-very-unwell': false };

const storedState = async () => (await resumeAccount())?.store.getState() as RootState;

async function answer(question: RegExp, choice: string | RegExp) {
  await screen.findByRole('heading', { name: question });
  await press(choice);
}

async function giveAge(age: string) {
  fireEvent.changeText(await screen.findByLabelText('Age in years'), age);
  await press('Continue');
}

describe('the questionnaire', () => {
  it('takes a healthy person to the map in 14 taps, across a kill', async () => {
    await signedInStore();
    launch();
    await giveAge('71');
    for (const question of [/at night/, /fever/, /numbness/]) {
      await answer(question, 'No');
    }
    await relaunch();
    for (const question of [/pee or poo/, /hard fall/, /lost weight/]) {
      await answer(question, 'No');
    }
    for (const list of [/have any of these/, /apply to you/, /true for you/]) {
      await answer(list, 'None of these');
    }
    for (const id of ['activity', 'job-posture', 'sleep'] as const) {
      const question = QUESTIONS[id];
      await press(
        new RegExp(`^${question.kind === 'choice' && question.choices[1]?.label}`)
      );
    }
    await screen.findByRole('button', { name: 'Analyse' });
    const state = await storedState();
    expect(selectAnswers(state)).toMatchObject({ age: 71, fever: false, sleep: 'fair' });
    expect(selectBlocked(state)).toBe(false);
  });

  it('refuses an empty or too low age, and keeps an answer that could not be saved', async () => {
    await signedInStore();
    launch();
    await press('Continue');
    await screen.findByText('Enter your age in years.');
    await giveAge('12');
    await screen.findByText(/aged 18 or over/);
    device.beforeWrite = () => {
      throw new Error('Disk full');
    };
    await giveAge('60');
    await screen.findByText(/could not be saved/);
    device.beforeWrite = () => undefined;
    await press('Continue');
    expect(await screen.findByText(/constant pain at night/)).toBeVisible();
  });

  it('offers the emergency call as soon as a bladder change comes with back pain', async () => {
    const store = await signedInStore();
    await store.dispatch(
      saveAnswers({ age: 50, 'night-pain': false, fever: false, numbness: false })
    );
    launch();
    await answer(/pee or poo/, 'Yes');
    await answer(/back or leg pain/, 'Yes');
    await press('Call 999 now');
    expect(Linking.openURL).toHaveBeenCalledWith('tel:999');
    await relaunch();
    await screen.findByRole('button', { name: 'Call 999 now' });
  });

  it('lifts the block when the person puts a mistaken yes right', async () => {
    const store = await signedInStore();
    await store.dispatch(saveAnswers({ age: 50 }));
    launch();
    await answer(/at night/, 'Yes');
    await answer(/back or neck/, 'No');
    await press('I answered wrongly');
    await press(/constant pain at night/);
    await answer(/at night/, 'No');
    await press('Yes, it was a mistake');
    await press('Continue');
    expect(await screen.findByText(/Do you have a fever/)).toBeVisible();
    expect(selectBlocked(await storedState())).toBe(false);
  });
});

/** Someone who has finished the questions and marked their back, on Today. */
async function withBackPain(answers = {}) {
  const store = await signedInStore();
  await answerQuestionnaire(store, answers);
  await store.dispatch(mapPains([painIn('lower-back')]));
  return store;
}

async function confirmClearance() {
  await press(/medical clearance/, 'checkbox');
  await press('Confirm clearance');
  await screen.findByText('Exercise is no longer paused');
  await press('Continue');
}

describe('the block', () => {
  it('check 2: red-flag block', async () => {
    await withBackPain();
    launch();
    await press('Measures');
    await press('Review or change my answers');
    await press(/Do you have a fever/);
    await answer(/Do you have a fever/, 'Yes');
    await answer(/fever with back pain/, 'Yes');
    await answer(/confused/, 'No');
    await screen.findByRole('heading', { name: DOCTOR });
    expect(screen.getByRole('button', { name: 'Confirm clearance' })).toBeDisabled();
    await press('Mark my pain on the map');
    expect(await screen.findByRole('button', { name: 'Analyse' })).toBeDisabled();

    await relaunch();
    await press('Why exercise is paused');
    await confirmClearance();
    expect(selectBlocked(await storedState())).toBe(false);
  });

  it('comes back for a bladder change after a cleared fever, and outlives the entry', async () => {
    await withBackPain(FEVER);
    launch();
    await press('Why exercise is paused');
    await confirmClearance();
    await press('Measures');
    await screen.findByText(/^Cleared on/);
    await press('Something new or worse?');
    await press(/pee or poo/, 'checkbox');
    await press('Continue');
    await screen.findByRole('button', { name: 'Call 999 now' });

    screen.unmount();
    const store = await signedInStore();
    await store.dispatch(deleteNewestFact());
    launch();
    await press('Why exercise is paused');
    await press(/has examined me/, 'checkbox');
    await press('Confirm clearance');
    await screen.findByText('Please answer each question first.');
    await press('Gone', 'radio');
    await press('Confirm clearance');
    await screen.findByText('Exercise is no longer paused');
  });

  it('loses no change among several at once', async () => {
    const store = await withBackPain();
    const [, { raised }] = await Promise.all([
      store.dispatch(saveAnswers({ smoker: true })),
      store.dispatch(markPain(painIn('calf'), ['swollen', 'hot-or-red'])),
      store.dispatch(saveAnswers({ sleep: 'poor' })),
    ]);
    const state = await storedState();
    expect(selectAnswers(state)).toMatchObject({ smoker: true, sleep: 'poor' });
    expect([raised, selectBlocked(state)]).toEqual([true, true]);
  });

  it('still says what to do when the flag cannot be saved', async () => {
    const store = await withBackPain();
    device.beforeWrite = () => {
      throw new Error('Disk full');
    };
    await expect(store.dispatch(saveAnswers({ 'bladder-change': true }))).rejects.toThrow(
      /^Call the emergency number now.*could not be saved/
    );
  });
});

it('a dismissed measure stays hidden after a restart, and can be restored', async () => {
  await withBackPain({ sleep: 'poor' });
  launch();
  await press('Measures');
  await press(/^Dismiss:.*sleep/i);
  await relaunch();
  await press('Measures');
  await press(/^Restore:.*sleep/i);
  expect(await screen.findByRole('button', { name: /^Dismiss:.*sleep/i })).toBeVisible();
});
