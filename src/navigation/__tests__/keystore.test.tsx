import { screen } from '@testing-library/react-native';

import { device, launch, press } from '../../../test/app';
import { personalData } from '../../../test/faults';
import { storeWithPain } from '../../../test/programme';

// Follows the patched RNEncryptedStorageModule.java: all but `clear` rejects until that has run.
test('a keystore that has lost its key can be reset, after a question', async () => {
  await storeWithPain();
  const lost = device.keychain.get('credentials');
  device.beforeRead = device.beforeWrite = (name) => {
    if (!name.endsWith('.sqlite') && device.keychain.get('credentials') === lost) {
      throw new Error('Could not initialize SharedPreferences');
    }
  };
  launch();
  await press('Sign out');
  await press('Reset the app');
  expect(screen.getByText(/All that anyone has entered/)).toBeOnTheScreen();
  await press('Delete everything');
  await screen.findByRole('button', { name: 'Continue with Google' });
  expect(personalData()).toEqual([]);
});
