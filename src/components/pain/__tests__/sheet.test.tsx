import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, Modal, ScrollView } from 'react-native';

import { press } from '../../../../test/app';
import { denySigns, describePain, openMap, tapBody } from '../../../../test/map';

// The preset's text is so large that every footer would scroll.
Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } });

test('a pain can be all over a joint, feel two ways, be constant and have a beginning', async () => {
  await openMap();
  await tapBody('knee-inner', 'left');
  await press('All over', 'checkbox');
  await press('More than one');
  await press(/^Burning/);
  await press('Numb', 'checkbox');
  for (const name of ['Next', /^6 of 10/, /^Deep inside/, '3 weeks', 'Add more detail']) {
    await press(name);
  }
  for (const name of ['Comes and goes', 'Constant', 'Gradually']) {
    await press(name, 'checkbox');
  }
  await press('Next');
  await denySigns();

  await press('Edit Left knee, all over · 6');
  expect(
    screen.getByText('Burning pain in the whole of your left knee')
  ).toBeOnTheScreen();
  expect(
    screen.getByText('Also feels: Numb\nOver time: Constant\nBegan: Gradually')
  ).toBeOnTheScreen();
});

test('a long note is refused beside Next, and leaving asks without opening a modal', async () => {
  await openMap();
  await tapBody('neck', 'left');
  await describePain();
  await press('Add more detail');
  const note = 'x'.repeat(4001);
  await act(async () => fireEvent.changeText(screen.getByLabelText('Note'), note));
  await press('Next');
  let around = await screen.findByText(/A note can hold 4000 letters/);
  while ((around = around.parent)) {
    expect(around.type).not.toBe(ScrollView);
  }

  await press('Close');
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
  await press('Carry on');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue(note);
  await press('Close');
  await press('Discard');
  await tapBody('neck', 'left');
  expect(screen.queryByRole('button', { name: /chosen/ })).toBeNull();
});
