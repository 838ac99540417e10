import { screen } from '@testing-library/react-native';

import { selectAnswers } from '@/store/slices/health';

import { launch, press, signedInStore } from '../../../../test/app';
import { answerQuestionnaire } from '../../../../test/health';
import { denySigns, tapBody } from '../../../../test/map';
import { aPain } from '../../../../test/pain';
import { mapPains } from '../../../../test/record';

async function openMapWith(regions, options) {
  const store = await signedInStore(options);
  await answerQuestionnaire(store);
  const pain = { side: 'left', intensity: 4, durationWeeks: 6 };
  await store.dispatch(
    mapPains(regions.map((regionCode) => aPain({ ...pain, regionCode })))
  );
  launch();
  await press('Pain Map');
  await screen.findByText('Where does it hurt?');
}

const chips = () =>
  screen
    .getAllByRole('button', { name: /^Edit |removed/ })
    .map(({ props }) => props.accessibilityLabel);

test('a removed pain keeps its place in the row, and each has its own Undo', async () => {
  await openMapWith(['neck', 'hip', 'heel'], { unlocked: true });
  await press('Remove Left neck');
  await screen.findByLabelText('Left neck removed. Undo');
  await press('Remove Left hip');
  await screen.findByLabelText('Left hip removed. Undo');
  expect(chips()).toEqual([
    'Left neck removed. Undo',
    'Left hip removed. Undo',
    'Edit Left heel · 4',
  ]);

  await press('Left neck removed. Undo');
  await screen.findByText('Left neck · 4');
  await press('Left hip removed. Undo');
  await screen.findByText('Left hip · 4');
  expect(chips()).toEqual([
    'Edit Left neck · 4',
    'Edit Left hip · 4',
    'Edit Left heel · 4',
  ]);

  await tapBody('wrist', 'left');
  await press('Note that more places hurt');
  await screen.findByText('Noted in your health answers.');
  expect(selectAnswers((await signedInStore()).getState())['other-areas']).toBe(true);
});

test('a free user hears of the limit at the tap, and can undo keeping only the new pain', async () => {
  await openMapWith(['neck']);
  expect(screen.getByText('1 of 1 place')).toBeOnTheScreen();
  await tapBody('wrist', 'left');
  expect(screen.getByText(/The free version keeps one place/)).toBeOnTheScreen();

  for (const name of [
    /^Dull/,
    /^5 of 10/,
    /^Like .* neck, .*about 6 weeks/,
    'Nothing special',
  ]) {
    await press(name);
  }
  await denySigns();
  await press('Keep only this one: left wrist');
  await screen.findByText('Left neck replaced');
  expect(chips()).toEqual(['Edit Left wrist · 5']);

  await press('Undo');
  await screen.findByText('Left neck · 4');
  expect(chips()).toEqual(['Edit Left neck · 4']);
});
