import { fireEvent, screen } from '@testing-library/react-native';

import { saveAnswers } from '@/store/slices/health';
import { addGoal } from '@/store/slices/plan/goals';
import { addHabit } from '@/store/slices/plan/habits';
import { bookVisit, finishVisit } from '@/store/slices/plan/visits';
import { createReport } from '@/store/slices/report';

import {
  device,
  launch,
  press,
  relaunch,
  setClock,
  signedInStore,
} from '../../../test/app';
import { failWrites, mendWrites } from '../../../test/faults';
import { answerQuestionnaire } from '../../../test/health';
import { aPain } from '../../../test/pain';
import { readPdf } from '../../../test/pdf';
import { makePlan } from '../../../test/plan';
import { storeWithProgramme } from '../../../test/programme';
import { markPain } from '../../../test/record';

const SLEEP = 'My sleep routine';
const WALK = { code: 'pace-lasting-back', label: 'A steady walk' };
const tick = (checked: boolean) =>
  screen.findByRole('checkbox', { name: new RegExp(SLEEP), checked });

async function withLastingBackPain() {
  setClock('2027-01-04T10:00');
  const store = await signedInStore();
  await answerQuestionnaire(store, { sleep: 'poor' });
  await store.dispatch(markPain(aPain({ durationWeeks: 17 })));
  return store;
}

test('a home measure is ticked, reviewed after two weeks, and swapped for the next', async () => {
  await withLastingBackPain();
  launch();
  await press('All measures');
  await press(`Add to my plan: ${SLEEP}`);
  await press('Back');
  await tick(false);
  failWrites();
  await press(new RegExp(SLEEP), 'checkbox');
  await screen.findByText(/could not be saved/);
  mendWrites();
  for (const checked of [true, false, true]) {
    await press(new RegExp(SLEEP), 'checkbox');
    await tick(checked);
  }

  setClock('2027-01-18T10:00');
  await relaunch();
  await screen.findByText('You ticked it on 1 of the last 14 days.');
  await press('Not yet');
  await press(/^So-so/);
  await screen.findByText(/From “Badly” to “So-so”/);
  await press(`Swap for: ${WALK.label}`);
  await screen.findByRole('checkbox', { name: /steady walk/ });
  await press(/change the plan/);
  expect(await screen.findByText('Had not helped. Ticked on 1 of 15 days')).toBeVisible();
});

test('a visit goes from advised to booked to done, and can be taken back', async () => {
  await withLastingBackPain();
  launch();
  await press('All measures');
  await press(/^I have booked/);
  await press(/^7 January/, 'radio');
  await press('Choose 7 Jan 2027');
  expect(await screen.findAllByRole('button', { name: /^Remove:/ })).toHaveLength(3);
  await press('Add the question');
  await screen.findByText('Write your question first.');

  setClock('2027-01-08T10:00');
  await relaunch();
  await press(/Physio yesterday/);
  await press('I have been');
  await press('Exercises to do', 'checkbox');
  fireEvent.changeText(screen.getByLabelText(/Anything else/), 'Walk daily');
  await press('Save');
  await press('All measures');
  await screen.findByRole('heading', { name: 'Do the exercises that you were given' });
  expect(screen.queryByText('See a physiotherapist')).toBeNull();

  await press('Your plan and goals');
  await press(/Physio yesterday/);
  await screen.findByDisplayValue('Walk daily');
  await press('Delete this visit');
  await press('Delete');
  await press('Add a measure');
  await screen.findByRole('heading', { name: 'See a physiotherapist' });
});

test('the plan keeps its limits, and is on hold during a pause', async () => {
  const store = await withLastingBackPain();
  const add = (code: string) => store.dispatch(addHabit({ code, label: code }));
  await Promise.all(['a', 'a', 'b', 'c'].map(add));
  await expect(add('d')).rejects.toThrow('holds three');
  await Promise.all(['Swim', 'Run'].map((goal) => store.dispatch(addGoal(goal, 3))));
  await expect(store.dispatch(addGoal('Ski', 3))).rejects.toThrow('two goals');
  await store.dispatch(bookVisit('physiotherapist'));

  setClock('2027-01-20T10:00');
  await store.dispatch(saveAnswers({ 'weight-loss': true }));
  launch();
  await screen.findByText('Do not wait for the visit that you have booked.');
  expect(screen.queryByText(/steady walk|Swim/)).toBeNull();
});

test('the report has the pattern and the plan, and keeps a question on mood to itself', async () => {
  const store = await withLastingBackPain();
  await store.dispatch(
    saveAnswers({ 'gad-nervous': 3, 'gad-worry': 3, 'kidney-disease': true })
  );
  await makePlan(store);
  const report = async (withMood: boolean) => {
    const { uri } = await store.dispatch(createReport({ withMood }));
    return readPdf(device.disk.get(uri.replace('file://', '')));
  };
  const { text } = await report(false);
  for (const words of [
    /History: ?Kidney disease/,
    /it fits: Persistent low back pain/,
    /Dig the <b>garden<\/b> ?: ability 3 of 10 on 4 Jan 2027/,
    /Two short walks ?: Helped/,
    /Physiotherapist, 4 Jan 2027. Exercises to do/,
    /What do you think is causing this/,
  ]) {
    expect(text).toMatch(words);
  }
  expect(text).toContain('Go slowly');
  expect(text).not.toMatch(/worry/i);
  expect((await report(true)).text).toContain('What help is there for worry?');
});

test('a worsening pain holds its habit, and a visit from before it does not answer it', async () => {
  const store = await withLastingBackPain();
  await store.dispatch(addHabit(WALK));
  await store.dispatch(markPain(aPain({ durationWeeks: 17 }), ['getting-worse']));
  await store.dispatch(
    finishVisit('doctor', { day: '2026-12-30', results: [], note: '' })
  );
  launch();
  await screen.findByText(/On hold while the pain is getting worse/);
  expect(screen.getByText('Book a visit with your doctor')).toBeVisible();
});

test('someone who was told to rest is reminded beside Start, for two weeks', async () => {
  setClock('2027-01-04T10:00');
  const store = await storeWithProgramme();
  await store.dispatch(
    finishVisit('doctor', { day: '2027-01-04', results: ['rest'], note: '' })
  );
  launch();
  await screen.findByText('You were told to rest it.');
  setClock('2027-01-18T10:00');
  await relaunch();
  await screen.findByText('Your plan');
  expect(screen.queryByText(/told to rest/)).toBeNull();
});
