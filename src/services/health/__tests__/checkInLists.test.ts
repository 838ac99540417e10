import fc from 'fast-check';

import { placeKey } from '@/services/pain/places';
import { RED_FLAG_IDS } from '@/types/health';
import { isPersonSign } from '@/types/sign';

import { checkInLists } from '../checkInLists';
import { signLists, signsIn } from '../signLists';
import { RUNS, anyPerson } from './people';

const keyOf = (sign, place) => (isPersonSign(sign) ? sign : `${sign}@${placeKey(place)}`);
const keysIn = (items) =>
  items.flatMap(({ sign, place, followUps }) =>
    [sign ? keyOf(sign, place) : [], keysIn(followUps)].flat()
  );

test('a check-in opens with at most 14 boxes, and holds every sign that the sheets ask', () => {
  const ABOUT_THE_START = ['new-or-worse', 'more-training', 'usual-attack'];
  fc.assert(
    fc.property(anyPerson, ({ answers, pains }) => {
      const items = checkInLists(pains, answers).flatMap((list) => list.items);
      const inSheets = pains.flatMap((pain, index) =>
        signLists(pain, answers, pains.slice(0, index))
          .flatMap((list) => signsIn(list.items))
          .filter((sign) => !ABOUT_THE_START.includes(sign))
          .map((sign) => keyOf(sign, pain))
      );
      expect(RED_FLAG_IDS.length + items.length).toBeLessThanOrEqual(14);
      expect(keysIn(items)).toEqual(expect.arrayContaining(inSheets));
    }),
    RUNS
  );
});
