import { screen } from '@testing-library/react-native';

import { launch, press, setClock } from '../../../test/app';
import { describePain, markPain, openMap, tapBody } from '../../../test/map';
import {
  giveFeedback,
  painIn,
  playSession,
  storeWithProgramme,
} from '../../../test/programme';
import { mapPains } from '../../../test/record';

test('after an urgent sign in a second region, a free user is not asked the signs again', async () => {
  await openMap({ unlocked: false });
  await markPain('knee-inner', 'right');
  await tapBody('calf', 'left');
  await describePain({ duration: 'A few days' });
  await press('Nothing special');
  await press(/looks or feels different/, 'checkbox');
  await press('It is swollen', 'checkbox');
  await press('Continue');
  await press('Mark my pain on the map');

  await press('Leave this one out');
  expect(screen.getByText(/^Analyse is off/)).toBeOnTheScreen();
});

test('a pain that is called a mistake, but left on the map, says why the pause stays', async () => {
  await openMap();
  await markPain('knee-front', 'left', { intensity: 9, duration: 'A few days' });
  await press('I answered wrongly');
  await press(/^The pain in/);
  await press('Yes, it was a mistake');

  expect(await screen.findByText(/this pain still needs checking/)).toBeOnTheScreen();
});

test('a radiating pain offers to show where it travels', async () => {
  await openMap();
  await tapBody('lower-back', 'left');
  await describePain({ type: 'Radiating' });
  await press('Show where it travels');

  expect(screen.getByText('Where does it travel?')).toBeOnTheScreen();
});

test('a free user learns before Accept that a second programme is paid, and keeps the first', async () => {
  await storeWithProgramme();
  launch();
  await press('Pain Map');
  await press('Analyse');
  await press('Keep my programme');

  expect(await screen.findByText('Start session')).toBeOnTheScreen();
});

test.each([
  ['much worse', painIn('lower-back', { intensity: 6 }), true],
  ['in a new place', painIn('neck', { intensity: 1 }), true],
  ['much the same', painIn('lower-back', { intensity: 2 }), false],
])('Today weighs a newer map that is %s', async (_, pain, offered) => {
  setClock('2027-03-01T08:00');
  const store = await storeWithProgramme();
  await playSession(store);
  await giveFeedback(store, { painNow: 1 });
  setClock('2027-03-01T20:00');
  await store.dispatch(mapPains([pain]));
  launch();
  await screen.findByText('Do it again');

  expect(screen.queryByText('See new exercises') !== null).toBe(offered);
});
