import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  backend,
  device,
  launch,
  press,
  relaunch,
  signedInStore,
} from '../../../test/app';

const CONTINUE = 'Continue with Google';
const signedIn = () => screen.findByText(/How old are you/);

test('asks for the tick, signs in, and stays signed in with the backend down', async () => {
  launch();
  await press(CONTINUE);
  expect(screen.getByText('Please tick the box first.')).toBeOnTheScreen();

  await press(/18 or older/, 'checkbox');
  await press(CONTINUE);
  await signedIn();
  expect(JSON.parse(device.keychain.get('credentials')).authSubject).not.toContain('@');

  backend.intercept = (request) => request.destroy();
  await relaunch();
  await signedIn();
});

test('a first sign-in with no backend offers to try again', async () => {
  backend.intercept = (request) => request.destroy();
  launch();
  await press(/18 or older/, 'checkbox');
  await press(CONTINUE);
  expect(await screen.findByText(/could not sign you in/)).toBeOnTheScreen();

  backend.intercept = undefined;
  await press('Try again');
  await signedIn();
});

test('a reinstall wipes what the iOS keychain kept, and shows Welcome', async () => {
  await signedInStore({ unlocked: true });
  device.disk.clear();
  launch();
  expect(await screen.findByRole('button', { name: CONTINUE })).toBeOnTheScreen();
  expect(device.keychain.size).toBe(0);
});

test('the privacy policy is the operator’s page, or else the app’s summary', async () => {
  launch();
  await press('Privacy policy');
  expect(screen.getByText(/may pass these to a language model/)).toBeOnTheScreen();
  await press('Back');
  expect(screen.getByText(/language model .* may rank your exercises/)).toBeOnTheScreen();

  const config = { mode: 'local', privacyUrl: 'https://example.org/privacy' };
  backend.intercept = (_, response) => response.end(JSON.stringify(config));
  await relaunch();
  await screen.findByText(/This is a local run/);
  await press('Privacy policy');
  expect(Linking.openURL).toHaveBeenCalledWith(config.privacyUrl);
});
