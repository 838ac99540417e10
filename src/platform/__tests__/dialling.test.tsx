import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { saveAnswers } from '@/store/slices/health';

import { launch, press, signedInStore } from '../../../test/app';

// Follows RCTLinkingManager.mm and IntentModule.kt in react-native: with no dialler, both reject.
test('a tablet that cannot dial says so, and keeps the number in view', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL: tel:999'));
  const { dispatch } = await signedInStore();
  await dispatch(saveAnswers({ age: 50, fever: true, 'fever-very-unwell': true }));
  launch();
  await press('Call 999 now');
  expect(await screen.findByText(/cannot make the call/)).toBeOnTheScreen();

  await press('Call 999 now');
  expect(Linking.openURL.mock.calls).toEqual([['tel:999'], ['tel:999']]);
  expect(screen.queryByText(/cannot make the call/)).toBeNull();
});
