import { screen } from '@testing-library/react-native';

import { selectAnswers, selectBlocked, selectPains } from '@/store/slices/health';

import { press, relaunch, setClock, settle, signedInStore } from '../../../../test/app';
import { describePain, markPain, openMap, tapBody } from '../../../../test/map';

const stored = async (select) => select((await signedInStore()).getState());
const box = (name) => screen.findByRole('checkbox', { name });

async function reachSigns(regionCode, answers, side = 'left') {
  await tapBody(regionCode, side);
  await describePain(answers);
  await press('Nothing special');
}

it('takes one tap for each list, and asks about the person only once', async () => {
  await openMap();
  await reachSigns('knee-inner');
  await press('None of these');
  await press('None of these');
  await screen.findByText('Left inner knee · 5');
  await reachSigns('knee-inner', {}, 'right');
  await press('None of these');
  expect(await screen.findByText('Right inner knee · 5')).toBeOnTheScreen();
});

it('asks about the person again for a pain that is marked days later', async () => {
  setClock('2027-02-01T09:00');
  await openMap();
  await markPain('neck', 'left');
  setClock('2027-02-04T09:00');
  await reachSigns('upper-arm');
  await press('None of these');
  await press(/weak, numb or clumsy/, 'checkbox');
  await press(/my face droops/, 'checkbox');
  expect(await screen.findByRole('button', { name: /^Call \d+ now/ })).toBeOnTheScreen();
});

it('asks about the pill beside the signs when it matters, and lets a yes be taken back', async () => {
  await openMap();
  await reachSigns('calf', { duration: 'A few days' });
  await press('None of these');
  await press(/the pill/, 'checkbox');
  await settle();
  expect(await stored(selectBlocked)).toBe(true);

  await press(/the pill/, 'checkbox');
  await press('None of these');
  await screen.findByText('Left calf · 5');
  expect(await stored(selectBlocked)).toBe(false);
  expect(await stored(selectAnswers)).toMatchObject({
    oestrogen: false,
    'long-travel': false,
  });
});

it('calls for help at the tick, and keeps the sign and its pain if the sheet is closed', async () => {
  await openMap();
  await reachSigns('groin', { duration: 'Since today' });
  await press(/keep that part still/, 'checkbox');
  await press('Continue');
  await screen.findByText(/Tick which one you mean/);

  await press(/looks or feels different/, 'checkbox');
  await press(/out of the blue/, 'checkbox');
  await screen.findByRole('button', { name: /^Call \d+ now/ });
  await press('Close');
  await screen.findByText('Call the emergency number now');
  expect(screen.queryByText(/will not be saved/)).toBeNull();
  expect(await stored(selectPains)).toMatchObject([{ signs: ['sudden-severe'] }]);
});

it('keeps ticks through Back and a restart, and takes back an urgent one that is unticked', async () => {
  await openMap();
  await reachSigns('calf');
  await press(/looks or feels different/, 'checkbox');
  await press('It is swollen', 'checkbox');
  await press('Back');
  await relaunch();
  await press('Pain Map');
  await press('Nothing special');
  expect(await box('It is swollen')).toBeChecked();
  expect(await stored(selectBlocked)).toBe(true);

  await press('It is swollen', 'checkbox');
  await settle();
  expect(await stored(selectBlocked)).toBe(false);
});

it('shows a pain’s saved signs when its score is edited, and keeps them', async () => {
  await openMap();
  await reachSigns('knee-front', { duration: '2 years' });
  await press(/followed a/, 'checkbox');
  await press('Continue');
  await press('None of these');
  for (const name of [
    /^Edit Left kneecap/,
    /^Strength/,
    /^4 of 10/,
    'Save: it has changed',
  ]) {
    await press(name);
  }
  expect(await box(/followed a/)).toBeChecked();
  await press('Continue');
  await press('None of these');
  await screen.findByText('Left kneecap · 4');
  expect(await stored(selectPains)).toMatchObject([{ signs: ['after-injury'] }]);
});
