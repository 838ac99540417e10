import { act, fireEvent, screen } from '@testing-library/react-native';

import { launch, press, settle, signedInStore } from '../../../test/app';
import { reopened } from '../../../test/faults';
import { describePain, openMap, tapBody } from '../../../test/map';
import { storeWithPain, storeWithProgramme } from '../../../test/programme';
import { readHistory } from '../../../test/record';

/** Both taps arrive before the screen is drawn again, as on a busy phone. */
async function pressTwice(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
  await settle();
}

const see = (name) => screen.findByRole('heading', { name });

test('one screen opens, and Back closes one', async () => {
  await storeWithPain();
  launch();
  await pressTwice('Settings');
  await pressTwice('Pain history');
  await pressTwice('Back');
  await see('Settings');
  await press('Back');
  expect(await see('Today')).toBeOnTheScreen();
});

test('the last button of the sheet makes one entry', async () => {
  await openMap();
  await tapBody('wrist', 'left');
  await describePain();
  await pressTwice('Nothing special');
  while (screen.queryByText('None of these')) {
    await pressTwice('None of these');
  }
  const entries = await (await signedInStore()).dispatch(readHistory());
  expect(entries).toMatchObject([{ map: [{ regionCode: 'wrist' }] }]);
});

test('Analyse, Regenerate, Accept, Start and Skip each count once', async () => {
  await storeWithPain();
  launch();
  await press('Pain Map');
  await pressTwice('Analyse');
  await screen.findByText(/^Chosen by|this device chose/);
  await pressTwice(/^Regenerate/);
  await screen.findByText('Regenerate (2)');
  await pressTwice('Accept');
  await pressTwice('Start session');
  await pressTwice('Skip');
  await screen.findByText('Exercise 2 of 8');
  expect((await reopened()).programme).toMatchObject({
    regenerations: { count: 1 },
    session: { skippedExerciseIds: [expect.any(Number)] },
  });
});

describe('Back, while a check-in is being saved,', () => {
  async function answerAndLeave(button) {
    const controls = [button, 'Back'].map((name) => screen.getByRole('button', { name }));
    await act(async () => controls.forEach((control) => fireEvent.press(control)));
    await settle();
  }

  beforeEach(async () => {
    await storeWithProgramme();
    launch();
    await press('Measures');
    await press('Something new or worse?');
    await screen.findByText('None of these');
  });

  test('closes only the check-in', async () => {
    await answerAndLeave('None of these');
    await press('Back');
    expect(await see('Today')).toBeOnTheScreen();
  });

  test('still shows the warning, over the screen before', async () => {
    await press(/pee or poo/, 'checkbox');
    await answerAndLeave('Continue');
    await see('Get help now');
    await press('Back');
    await press('Back');
    expect(await see('Today')).toBeOnTheScreen();
  });
});
