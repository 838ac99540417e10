import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { saveAnswers } from '@/store/slices/health';

import {
  device,
  launch,
  press,
  relaunch,
  setClock,
  settle,
  signedInStore,
} from '../../../test/app';
import { answerQuestionnaire } from '../../../test/health';

const SWITCH = /^Daily reminder/;
const scheduled = () => [...device.notifications.scheduled.values()];
const expectTimes = (...times) =>
  waitFor(() =>
    expect(scheduled().map(({ trigger }) => trigger.timestamp)).toEqual(
      times.map(Date.parse)
    )
  );

async function switchOn() {
  setClock('2027-03-04T12:00:00');
  await answerQuestionnaire(await signedInStore());
  launch();
  await press('Settings');
  expect(scheduled()).toEqual([]);
  await press(SWITCH, 'switch');
}

test('there is one, daily at the chosen time, with no word of health', async () => {
  await switchOn();
  await expectTimes('2027-03-05T10:00:00');
  await press(/^Time/);
  const wheel = screen.UNSAFE_getByType('DateTimePicker');
  fireEvent(wheel, 'valueChange', {}, new Date('2027-03-04T18:30:00'));
  await relaunch();
  await press('Settings');
  expect(screen.getByText('6:30 pm')).toBeOnTheScreen();
  await expectTimes('2027-03-04T18:30:00');
  const [{ title, body, trigger }] = scheduled();
  expect(trigger).toMatchObject({ repeatFrequency: 1, repeatInterval: 1 });
  expect(title + body).not.toMatch(/pain|exercis|session|health|programme/i);

  await press(SWITCH, 'switch');
  await expectTimes();
});

test.each([
  ['signing out', [/^Sign out/]],
  ['deleting all data', ['Delete all data', 'Delete everything']],
])('%s stops it', async (_, buttons) => {
  await switchOn();
  await expectTimes('2027-03-05T10:00:00');
  for (const button of buttons) {
    await press(button);
  }
  await expectTimes();
});

test('it is silent during a pause, and stays switched on', async () => {
  await switchOn();
  await settle();
  screen.unmount();
  await (await signedInStore()).dispatch(saveAnswers({ 'weight-loss': true }));
  launch();
  await expectTimes();
  await press('Settings');
  expect(
    screen.getByRole('switch', { name: /Silent while exercise is paused/ })
  ).toBeChecked();
});

test('the switch is off while the phone refuses notifications', async () => {
  await switchOn();
  device.notifications.allowed = false;
  await relaunch();
  await press('Settings');
  expect(screen.getByRole('switch', { name: SWITCH })).not.toBeChecked();

  await press(SWITCH, 'switch');
  await press('Open phone settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(screen.getByRole('switch', { name: SWITCH })).not.toBeChecked();
});
