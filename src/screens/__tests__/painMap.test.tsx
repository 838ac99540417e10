import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { trigger } from 'react-native-haptic-feedback';

import { toFigure, visibleBox, WHOLE_BODY } from '@/services/figure/camera';
import { CLOSE_UP, closeUpBox } from '@/services/figure/closeUp';
import { areaAt } from '@/services/figure/hitTest';
import { resumeAccount } from '@/store/auth';

import { device, press, relaunch } from '../../../test/app';
import { failWrites } from '../../../test/faults';
import {
  anchorIn,
  denySigns,
  describePain,
  gesture,
  markPain,
  openMap,
  tapAt,
  tapBody,
} from '../../../test/map';
import { readHistory } from '../../../test/record';

const chips = () =>
  screen
    .queryAllByRole('button', { name: /^Edit / })
    .map((chip) => chip.props.accessibilityLabel.slice(5));
const stored = async () => (await resumeAccount()).store.dispatch(readHistory());
const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

test('check 1: three-region limit', async () => {
  await openMap();
  await markPain('neck', 'left');
  await markPain('knee-front', 'right');
  await markPain('lower-back', 'centre');
  await tapBody('wrist', 'left');

  expect(screen.getByText('Maximum three regions; remove one first')).toBeOnTheScreen();
  expect(chips()).toEqual([
    'Left neck · 5',
    'Right kneecap · 5',
    'Lower back, centre · 5',
  ]);
});

test('check 3: link detection', async () => {
  await openMap();
  await markPain('neck', 'left');
  await markPain('shoulder', 'left');
  await press('Analyse');

  expect(await screen.findByText('Neck and shoulder, same side')).toBeOnTheScreen();
});

test('a left and a right knee keep their own values, and have no link', async () => {
  await openMap();
  await markPain('knee-front', 'left', { intensity: 7, type: 'Sharp' });
  await markPain('knee-front', 'right', { intensity: 3 });
  expect(chips()).toEqual(['Left kneecap · 7', 'Right kneecap · 3']);
  expect(trigger).toHaveBeenCalledWith('impactMedium');

  await press('Analyse');
  expect(await screen.findByText('No link found')).toBeOnTheScreen();
});

test('a tap in the close-up moves the mark to a neighbour', async () => {
  await openMap();
  await tapBody('knee-front', 'left');
  const box = closeUpBox('front', { regionCode: 'knee-front', side: 'left' });
  await tapAt(
    'close-up-tap',
    anchorIn('front', { regionCode: 'knee-inner', side: 'left' }, box, CLOSE_UP.width)
  );

  expect(screen.getByText('Inner side of your left knee')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Middle' })).toBeNull();
});

test('a tap on a number opens its pain, even where the disc lies over a neighbour', async () => {
  const knee = { regionCode: 'knee-inner', side: 'left' };
  const frame = { width: 350, height: 560 };
  const box = visibleBox(WHOLE_BODY, frame);
  const { x, y } = anchorIn('front', knee, box, frame.width);
  const rim = { x: x + 9, y };
  expect(areaAt('front', toFigure([rim.x, rim.y], box, frame), 1).site).not.toEqual(knee);
  await openMap();
  await markPain('knee-inner', 'left');

  await tapAt('body-map-tap', rim);

  expect(
    screen.getByText('Dull ache in the inner side of your left knee')
  ).toBeOnTheScreen();
});

test('a swipe turns the body, and a mark on the hidden side is pointed out', async () => {
  await openMap();
  await markPain('chest', 'left');
  await gesture('body-map-pan', [
    { state: State.BEGAN },
    { state: State.ACTIVE, translationX: 30 },
    { state: State.END, translationX: 90 },
  ]);

  expect(screen.getByRole('radio', { name: 'Back' })).toBeChecked();
  await press('1 on the front');
  expect(screen.getByRole('radio', { name: 'Front' })).toBeChecked();
});

test('keeps further qualities, where it travels, own words and a long note', async () => {
  const note = 'Crème <b>&" brûlée '.repeat(80).slice(0, 1500);
  await openMap();
  await tapBody('neck', 'left');
  await describePain({ type: 'Burning' });
  await press('Turning the head', 'checkbox');
  await press('Something else');
  await type('In your own words', ' my violin ');
  await press('Add more detail');
  await press('Tingling', 'checkbox');
  await type('Note', 'x'.repeat(4001));
  await press('Next');
  expect(await screen.findByText(/A note can hold 4000 letters/)).toBeOnTheScreen();
  await type('Note', note);
  await press('Show where it travels');
  await tapBody('forearm', 'left', 'travel-map');
  await press('Done');
  await press('Next');
  await denySigns();

  expect((await stored())[0].map).toMatchObject([
    {
      painType: 'burning',
      triggers: ['turning-head', 'my violin'],
      qualities: ['tingling'],
      travelsTo: [{ regionCode: 'forearm', side: 'left' }],
      note,
    },
  ]);
});

test('search fills in only what was said, and has a kind word for a tooth', async () => {
  await openMap();
  await press('Search');
  await type('Say where it hurts', 'toothache');
  expect(screen.getByText(/dentist/)).toBeOnTheScreen();

  await type('Say where it hurts', 'Tennis elbow');
  await press('Outer elbow');
  expect(screen.getByText('Which side is it on?')).toBeOnTheScreen();
  await press('Both', 'radio');
  expect(screen.queryByRole('button', { name: /chosen/ })).toBeNull();
  await describePain();
  await press('Nothing special');
  await denySigns();
  expect(chips()).toEqual(['Outer elbow, both sides · 5']);
});

test('an unfinished pain survives the app being killed', async () => {
  await openMap();
  await tapBody('hip', 'right');
  await press(/^Stiff/);
  await press(/^6 of 10/);
  await relaunch();
  await press('Map your pain');
  await press(/^Deep inside/);
  await press('1 year');
  await press('Nothing special');
  await denySigns();

  expect((await stored())[0].map).toMatchObject([
    { regionCode: 'hip', painType: 'stiff', intensity: 6, durationWeeks: 52 },
  ]);
});

test('an unfinished pain that cannot be written says so, and can still be saved', async () => {
  await openMap();
  failWrites((name) => name.endsWith('drafts'));
  await tapBody('calf', 'left');
  await describePain();
  expect(await screen.findByText(/will be lost if the app closes/)).toBeOnTheScreen();

  await press('Nothing special');
  await denySigns();
  expect(chips()).toEqual(['Left calf · 5']);
});

test('a failed save says so, and keeps what was entered', async () => {
  await openMap();
  await tapBody('calf', 'left');
  await describePain();
  await press('Nothing special');
  device.beforeWrite = (name) => {
    if (name.endsWith('.sqlite')) {
      throw new Error('disk full');
    }
  };
  while (!screen.queryByText(/could not be saved/)) {
    await press('None of these');
  }
  expect(chips()).toEqual([]);

  device.beforeWrite = () => {};
  await denySigns();
  expect(chips()).toEqual(['Left calf · 5']);
});

test('a chip can be edited, removed and brought back', async () => {
  await openMap();
  await markPain('heel', 'left');
  await press('Edit Left heel · 5');
  await press(/^Strength/);
  await press(/^8 of 10/);
  await press('Save: I made a mistake before');
  await denySigns();
  await press('Remove Left heel');
  await screen.findByText('Removed');
  expect(await stored()).toEqual([]);

  await press('Left heel removed. Undo');
  await screen.findByText('Left heel · 8');
  expect(await stored()).toHaveLength(1);
});

test('the free tier offers the unlock for a second region, and then saves it', async () => {
  await openMap({ unlocked: false });
  await markPain('neck', 'left');
  await markPain('shoulder', 'left');
  expect((await stored())[0].map).toHaveLength(1);

  await press('Unlock three places');
  await press('Unlock for free');
  expect(await screen.findByText('Left shoulder · 5')).toBeOnTheScreen();
});
