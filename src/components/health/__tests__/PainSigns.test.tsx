import { render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { painIn } from '@/services/health/record/__tests__/support';
import { selectBlocked } from '@/store/slices/health';
import type { Pain } from '@/types/pain';

import { press, signedInStore } from '../../../../test/app';
import { answerQuestionnaire } from '../../../../test/health';
import { PainSigns } from '../PainSigns';

async function open(pain: Pain, otherPains: Pain[] = []) {
  const store = await signedInStore();
  await answerQuestionnaire(store);
  const onDone = jest.fn();
  render(
    <Provider store={store}>
      <PainSigns pain={pain} otherPains={otherPains} onDone={onDone} />
    </Provider>
  );
  return { onDone, blocked: () => selectBlocked(store.getState()) };
}

it('takes one tap for each list when nothing applies', async () => {
  const { onDone } = await open(painIn('knee-inner'));
  await press('None of these');
  await press('None of these');
  expect(onDone.mock.calls).toEqual([[[], false]]);
});

it('does not ask about the person again for a second pain', async () => {
  const { onDone } = await open(painIn('knee-inner', { side: 'right' }), [
    painIn('knee-inner'),
  ]);
  await press('None of these');
  expect(onDone).toHaveBeenCalledWith([], false);
});

it('words a list of one sign as one question', async () => {
  const { onDone } = await open(painIn('knee-back'), [painIn('foot')]);
  await press('None of these');
  await screen.findByText('Is this true as well?');
  await press('No');
  expect(onDone).toHaveBeenCalledWith([], false);
});

it('ends at once on an emergency, and never takes a ticked group as a no', async () => {
  const { onDone } = await open(painIn('groin', { durationWeeks: 0 }));
  await press(/keep that part still/, 'checkbox');
  await press('Continue');
  await screen.findByText(/Tick which one you mean/);
  await press(/out of the blue/, 'checkbox');
  await press('Continue');
  expect(onDone).toHaveBeenCalledWith(['sudden-severe'], true);
});

it('saves an urgent sign while it asks what could be worse, and lets it be taken back', async () => {
  const { onDone, blocked } = await open(painIn('calf'));
  await press(/looks or feels different/, 'checkbox');
  await press('It is swollen', 'checkbox');
  await press(/hot to touch/, 'checkbox');
  await press('Continue');
  await screen.findByText('Do you have any of these as well?');
  expect([onDone.mock.calls, blocked()]).toEqual([[], true]);

  await press('Previous question');
  await press(/looks or feels different/, 'checkbox');
  await press('None of these');
  await screen.findByText('Do you have any of these as well?');
  expect(blocked()).toBe(false);
});
