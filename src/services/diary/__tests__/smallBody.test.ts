import { COLOURS } from '@/constants/colours';
import { PLACES } from '@/services/pain/places';

import { aPain } from '../../../../test/pain';
import { drawPains } from '../smallBody';

test('no score is cut off by the edge of the small body', () => {
  const cut = PLACES.filter((place) => {
    const { drawing } = drawPains([aPain(place)], COLOURS.light, {
      width: 224,
      height: 150,
    });
    const [left, top, width, height] = drawing.box;
    const { cx, cy, r } = drawing.shapes[0].shapes.at(-2);
    return !(
      cx - r >= left &&
      cy - r >= top &&
      cx + r <= left + width &&
      cy + r <= top + height
    );
  });
  expect(cut).toEqual([]);
});
