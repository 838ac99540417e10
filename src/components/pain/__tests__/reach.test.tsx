import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { descriptorId } from '@/services/pain/descriptors';
import { startDraft } from '@/services/pain/draft';
import { REGION_CODES } from '@/types/region';

import { Question } from '../sheet/Question';
import { useSheetForm } from '../sheet/useSheetForm';

function FirstStep({ start, onDraft }) {
  const form = useSheetForm(start, onDraft);
  return <Question step="type" form={form} go={(_, answers) => form.change(answers)} />;
}

test("the sheet's sides and types reach each of the 960 descriptors, and no other", () => {
  const reached = new Set();
  const onDraft = ({ values }) =>
    values.side && values.painType && reached.add(descriptorId(values));
  for (const regionCode of REGION_CODES) {
    render(
      <FirstStep start={startDraft([], { regionCode }, 'front')} onDraft={onDraft} />,
      { wrapper: GestureHandlerRootView }
    );
    const sides = screen.queryAllByRole('radio');
    for (const side of sides.length > 0 ? sides : [null]) {
      side && fireEvent.press(side);
      screen.getAllByLabelText(/^\w+, /).forEach((type) => fireEvent.press(type));
    }
    screen.unmount();
  }
  expect(reached.size).toBe(960);
});
