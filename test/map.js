import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { areasOf, bestView } from '../src/services/figure/areas';
import { visibleBox, WHOLE_BODY } from '../src/services/figure/camera';
import { capitalise } from '../src/utils/text';
import { launch, press, settle, signedInStore } from './app';
import { answerQuestionnaire } from './health';

export async function openMap({ answers, ...options } = { unlocked: true }) {
  await answerQuestionnaire(await signedInStore(options), answers);
  launch();
  await press('Map your pain');
  await screen.findByText('Where does it hurt?');
}

export const gesture = (testID, events) =>
  act(async () => fireGestureHandler(getByGestureTestId(testID), events));

export const tapAt = (testID, at) =>
  gesture(
    testID,
    [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, ...at }))
  );

/** Where a site's anchor is in a frame that shows `box`. */
export function anchorIn(view, site, box, size) {
  const [x, y] = areasOf(view, site)[0].anchor;
  return { x: ((x - box[0]) * size) / box[2], y: ((y - box[1]) * size) / box[2] };
}

/** Turns the body as needed, and taps the site. */
export async function tapBody(regionCode, side, map = 'body-map') {
  const view = bestView([{ regionCode, side }]);
  await act(async () =>
    fireEvent.press(screen.getAllByRole('radio', { name: capitalise(view) }).pop())
  );
  const frame = { width: 350, height: 560 };
  await tapAt(
    `${map}-tap`,
    anchorIn(view, { regionCode, side }, visibleBox(WHOLE_BODY, frame), frame.width)
  );
}

/** Answers the sheet as far as its triggers. */
export async function describePain({
  type = 'Dull',
  intensity = 5,
  duration = '3 weeks',
} = {}) {
  await press(new RegExp(`^${type}`));
  await press(new RegExp(`^${intensity} of 10`));
  await press(/^Deep inside/);
  await press(duration);
}

const DENIAL = /^(None of these|No)$/;

export async function denySigns() {
  do {
    await press(DENIAL);
    await settle();
  } while (
    screen.queryAllByLabelText('Describe your pain').length > 0 &&
    screen.queryByText(DENIAL)
  );
}

export async function markPain(regionCode, side, answers) {
  await tapBody(regionCode, side);
  await describePain(answers);
  await press('Nothing special');
  await denySigns();
}
