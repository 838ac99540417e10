import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { backend, device, launch, press, relaunch, setClock } from '../../../test/app';
import { PASSPHRASE } from '../../../test/backup';
import { personalData } from '../../../test/faults';
import { storeWithPain } from '../../../test/programme';

const OFFER = 'Keep your records safe';
const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
const today = () => screen.findByRole('heading', { name: 'Today' });

test('it goes out by the share sheet, and asks before it replaces anything', async () => {
  const shareSheet = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction' });
  await storeWithPain();
  launch();
  await press('Settings');
  await press(/^Save a backup/);
  await type('Choose a passphrase', 'too short');
  await press('Save backup');
  await screen.findByText(/at least 12 characters/);
  await type('Choose a passphrase', PASSPHRASE);
  await press('Save backup');
  await screen.findByText('The two do not match.');
  await type('Type it again', PASSPHRASE);
  await press('Save backup');
  await screen.findByText(/Your backup is made/);
  device.picked = {
    bytes: device.disk.get(shareSheet.mock.lastCall[0].url.replace('file://', '')),
  };

  await press('Back');
  await press('Vibrate on taps', 'switch');
  await press('Open a backup');
  await press('Choose the file');
  await type('Passphrase', 'something else');
  await press('Open backup');
  await screen.findByText(/not this backup’s passphrase.*Nothing was changed/);
  await type('Passphrase', PASSPHRASE);
  await press('Open backup');
  await press('Keep what I have');
  expect(personalData().join()).not.toContain('.slot');
  await press('Open backup');
  await press('Replace everything');
  await today();
  await press('Settings');
  expect(screen.getByRole('switch', { name: 'Vibrate on taps' })).toBeChecked();
});

test.each(['No, thanks', 'Save a backup'])(
  'it is offered once, after a month: %s',
  async (answer) => {
    setClock('2027-03-01T12:00:00Z');
    await storeWithPain();
    backend.intercept = (request) => request.destroy();
    setClock('2027-03-29T12:00:00Z');
    launch();
    await today();
    expect(screen.queryByText(OFFER)).toBeNull();

    setClock('2027-04-01T12:00:00Z');
    await relaunch();
    await screen.findByText(OFFER);
    await press(answer);
    await relaunch();
    await today();
    expect(screen.queryByText(OFFER)).toBeNull();
  }
);
