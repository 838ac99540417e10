import { screen } from '@testing-library/react-native';

import { saveAnswers, selectPains } from '@/store/slices/health';
import { saveScores } from '@/store/slices/pain';
import { savePatternFacts } from '@/store/slices/patterns';

import {
  device,
  launch,
  press,
  relaunch,
  setClock,
  signedInStore,
} from '../../../test/app';
import { answerQuestionnaire } from '../../../test/health';
import { aPain } from '../../../test/pain';
import { markPain } from '../../../test/record';

const see = (text) => screen.findByText(text);
const SHOULDER = aPain({
  regionCode: 'shoulder',
  durationWeeks: 17,
  triggers: ['reaching'],
});

async function storeWith(pain, answers) {
  const store = await signedInStore();
  await answerQuestionnaire(store, answers);
  await store.dispatch(markPain(pain));
  return store;
}

async function analyse(start = launch) {
  await start();
  await press('Pain Map');
  await press('Analyse');
}

test('the questions change what it may be, can be taken back, and are kept', async () => {
  await storeWith(SHOULDER);
  await analyse();
  await see('Overloaded shoulder tendons');
  await press(/^Narrow it down/);
  await see(/too stiff to go right up/);
  await press('Not sure');
  await see(/though it goes right up with help/);
  await press('Back');
  await see(/too stiff to go right up/);
  await press('Yes');
  await see(/though it goes right up with help/);
  await press('No');
  await see('Your shoulder stays stiff even with help');
  await see(/1 to 3 years in all/);

  await analyse(relaunch);
  await see('A shoulder joint that has tightened');
  expect(screen.queryByText('Narrow it down')).toBeNull();
  await press(/Pain like this is often/);
  await press('Answer the questions again');
  await press('Skip the questions');
  await see('Overloaded shoulder tendons');
});

test('what a clinician said leads, until it is taken back', async () => {
  await storeWith(SHOULDER);
  await analyse();
  await press(/Pain like this is often/);
  await press('Add what a clinician said');
  await press(/^Acromioclavicular/);
  await see('A clinician said it is');
  await see('Avoid reaching across your chest, and push-ups');
  expect(screen.queryByText('It could also be')).toBeNull();
  await press('Change what the clinician said');
  await press('No one has given it a name');
  await see('Overloaded shoulder tendons');
});

test('a clinician’s word does not carry over to a later spell of pain', async () => {
  setClock('2026-03-02T10:00:00Z');
  const store = await storeWith(SHOULDER);
  const pain = () => selectPains(store.getState())[0];
  await store.dispatch(savePatternFacts(pain().id, { told: 'frozen-shoulder' }));
  setClock('2026-03-09T10:00:00Z');
  await store.dispatch(markPain({ ...SHOULDER, painType: 'stiff' }));
  expect(pain().told).toBe('frozen-shoulder');
  await store.dispatch(saveScores([{ painId: pain().id, ended: true }]));
  setClock('2026-11-02T10:00:00Z');
  await store.dispatch(markPain(SHOULDER));
  expect(pain().told).toBeUndefined();
});

test('pain relief warns at once, and suggests only after its questions', async () => {
  await storeWith(SHOULDER, { 'heart-disease': true });
  await analyse();
  await press(/Pain like this is often/);
  await press(/^Pain relief/);
  await see('You said that you have a heart condition.');
  expect(screen.queryByText('Paracetamol')).toBeNull();
  await press('Start the check');
  await press('None of these');
  await see('And any of this?');
  await press('None of these');
  await see('May suit you');
  await see('Paracetamol');
  await see('Check with a pharmacist');
});

test('a failed save is shown, and the question stays', async () => {
  await storeWith(SHOULDER);
  await analyse();
  await see(/^Chosen by/);
  await press(/^Narrow it down/);
  await see(/too stiff to go right up/);
  device.beforeWrite = () => {
    throw new Error('Disk full');
  };
  await press('Yes');
  await see(/could not be saved/);
  await see(/too stiff to go right up/);
});

test('from Measures, what helps most joins the plan', async () => {
  await storeWith(SHOULDER);
  launch();
  await press('Measures');
  await press(/Pain like this is often/);
  await press('Add to my plan: Keep heavy tasks below shoulder height');
  await press(/^In your plan: Keep heavy tasks/);
  await see('Keep heavy tasks below shoulder height');
});

test('no pattern shows beside an urgent card', async () => {
  await storeWith(SHOULDER);
  launch();
  await press('Measures');
  await see('What it may be');
  screen.unmount();

  await (await signedInStore()).dispatch(saveAnswers({ fever: true }));
  launch();
  await press('See measures');
  await see('Review or change my answers');
  expect(screen.queryByText('What it may be')).toBeNull();
});
