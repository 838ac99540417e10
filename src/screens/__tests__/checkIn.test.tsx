import { screen } from '@testing-library/react-native';

import {
  saveAnswers,
  selectAnswers,
  selectBlocked,
  selectPains,
} from '@/store/slices/health';

import { launch, press, setClock, settle, signedInStore } from '../../../test/app';
import { answerQuestionnaire } from '../../../test/health';
import { painIn, storeWithProgramme } from '../../../test/programme';

const stored = async (select) => select((await signedInStore()).getState());
const heading = (name) => screen.findByRole('heading', { name });

async function checkInOnDay8(...pains) {
  setClock('2027-02-01T09:00');
  await storeWithProgramme({ pains, unlocked: true });
  setClock('2027-02-09T09:00');
  launch();
  await press('Start session');
}

test('an injury and a worsening on day 8 are asked about, and advised on before any exercise', async () => {
  await checkInOnDay8(painIn('lower-back', { durationWeeks: 4, intensity: 4 }));
  await press(/injured it/, 'checkbox');
  await screen.findByRole('checkbox', { name: /fast crash/ });
  await press(/getting worse/, 'checkbox');
  await press('Continue');
  await press('None of these');
  await heading('Before you exercise');
  expect(screen.getByText(/the new injury/)).toBeVisible();
  await press('I have read this');
  await settle();
  expect(screen.queryByText(/^Exercise 1 of/)).toBeNull();
});

test('a sign is ticked once and then placed, and a question that it opens is asked', async () => {
  await checkInOnDay8(
    painIn('neck'),
    painIn('calf', { side: 'right', durationWeeks: 3, intensity: 4 })
  );
  await press(/getting worse/, 'checkbox');
  await press(/right calf/, 'checkbox');
  await press('Continue');
  await press(/journey of over four hours/, 'checkbox');
  await press('Continue');
  await heading('Get this checked first');
  expect((await stored(selectPains)).map(({ signs }) => signs)).toEqual([
    [],
    ['getting-worse'],
  ]);
});

test('with no pain mapped, the check-in still has the signs about the person', async () => {
  await answerQuestionnaire(await signedInStore());
  launch();
  await press('Measures');
  await press('Something new or worse?');
  await press(/my face droops/, 'checkbox');
  await press('Continue');
  expect(await heading('Get help now')).toBeVisible();
});

describe('after thoughts of self-harm', () => {
  async function openWayBack(answer) {
    const store = await storeWithProgramme();
    await store.dispatch(
      saveAnswers({ 'phq-interest': 3, 'phq-mood': 3, 'self-harm': answer })
    );
    launch();
    await press('Why exercise is paused');
    await heading('You are not alone');
    await press(/I have talked/, 'checkbox');
    expect(screen.queryByText(/^(Gone|Same|Worse)$/)).toBeNull();
  }

  test('someone who has support and can stay safe goes back to exercise', async () => {
    await openWayBack('unsafe');
    await press(/I have support/);
    await press('Go back to my exercises');
    await screen.findByText('Exercise is no longer paused');
    expect(await stored(selectAnswers)).toMatchObject({ 'self-harm': 'thoughts' });

    const store = await signedInStore();
    await store.dispatch(saveAnswers({ 'self-harm': 'unsafe' }));
    expect(selectBlocked(store.getState())).toBe(true);
  });

  test('someone who no longer feels safe is offered the call', async () => {
    await openWayBack('thoughts');
    await press('I do not feel safe');
    await settle();
    expect(screen.getAllByRole('button', { name: 'Call 999 now' })).not.toEqual([]);
    expect(await stored(selectAnswers)).toMatchObject({ 'self-harm': 'unsafe' });
  });
});
