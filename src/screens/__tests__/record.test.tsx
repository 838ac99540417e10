import { screen } from '@testing-library/react-native';

import { confirmClearance, selectCheckInDue, selectFlags } from '@/store/slices/health';

import {
  backend,
  device,
  launch,
  press,
  setClock,
  settle,
  signedInStore,
} from '../../../test/app';
import { describePain, tapBody } from '../../../test/map';
import { storeWithPain, storeWithProgramme } from '../../../test/programme';

const isOwed = async () => selectCheckInDue((await signedInStore()).getState());
const callButton = () => screen.findByRole('button', { name: /^Call \d+ now/ });

beforeEach(() => setClock('2027-02-01T09:00'));

test('an emergency tick calls for help while another question waits', async () => {
  await storeWithProgramme({ answers: { 'recent-surgery': true } });
  setClock('2027-06-01T09:00');
  launch();
  await press('Start session');
  await screen.findByText('Is this still true?');
  await press(/faint/i, 'checkbox');
  await press(/^I feel faint/, 'checkbox');
  await callButton();
  await press('Continue');
  expect(await screen.findByText('Call the emergency number now')).toBeOnTheScreen();
});

test('a 401 at the start waits while an emergency stands', async () => {
  await storeWithPain({ answers: { 'bladder-change': true, 'bladder-back-pain': true } });
  backend.intercept = (request, response, pass) =>
    request.url === '/auth/renew' ? response.writeHead(401).end() : pass();
  launch();
  await callButton();
  await settle(300);
  expect(await callButton()).toBeOnTheScreen();
});

test('a check-in that is left with Back stays owed, and asks a question that was added', async () => {
  await storeWithProgramme();
  const [key, text] = [...device.keychain].find(([name]) => name.endsWith('.health'));
  device.keychain.set(key, text.replace('"sleep":"good"', '"smoker":false'));
  launch();
  await press('Start session');
  await press('Back');
  expect(await isOwed()).toBe(true);

  await press('Start session');
  await press('None of these');
  await press(/^Badly/);
  await settle();
  expect(await isOwed()).toBe(false);
});

test('an old fever is asked again before it makes a new back pain urgent', async () => {
  const store = await storeWithPain({ pains: [], answers: { fever: true } });
  const flagIds = selectFlags(store.getState()).map(({ id }) => id);
  await store.dispatch(confirmClearance({ flagIds, examined: false, fresh: {} }));
  setClock('2027-02-21T09:00');
  launch();
  await press('Map your pain');
  await tapBody('lower-back', 'left');
  await describePain({ duration: 'Since today' });
  for (const name of ['Nothing special', 'None of these', 'None of these']) {
    await press(name);
  }
  await screen.findByText('Is this still true?');
  await press('No', 'radio');
  expect(await screen.findByText('Exercise is no longer paused')).toBeOnTheScreen();
});

test('raising a mood answer from the list of answers asks about self-harm', async () => {
  await storeWithPain({ answers: { 'phq-interest': 0, 'phq-mood': 1 } });
  launch();
  await press('Settings');
  await press('Change health answers');
  await press(/interest or pleasure/);
  await press(/^Nearly every day/);
  expect(await screen.findByText(/thoughts of harming yourself/)).toBeOnTheScreen();
});

test('optional answers can be deleted', async () => {
  await storeWithPain({ answers: { 'phq-interest': 0, 'phq-mood': 1 } });
  launch();
  for (const name of [
    'Settings',
    'Change health answers',
    'Delete these answers',
    'Delete',
  ]) {
    await press(name);
  }
  await settle();
  expect([...device.keychain.values()].join()).not.toContain('phq-');
});
