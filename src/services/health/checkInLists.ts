import { CHECK_IN_PAIN_SIGNS, CHECK_IN_PERSON_SIGNS } from '@/config/health/signGroups';
import { placeKey, placeTitle } from '@/services/pain/places';
import { RED_FLAG_IDS, type Answers } from '@/types/health';
import type { Pain } from '@/types/pain';
import type { SignItem, SignList } from '@/types/question';

import { signItems } from './signItems';
import { placeOf } from './signLists';
import { merged, signsForPain, signsWorthAsking, type SignsToAsk } from './worthAsking';

/** What 14 boxes leave beside the red flags. */
const ROOM = 14 - RED_FLAG_IDS.length;

/** The check-in asks only about what is new or worse, so no item asks that again. */
const allNew = (...some: SignsToAsk[]): SignsToAsk => ({
  ...merged(...some),
  newness: new Set(),
});

/** The items that this pain is asked, each to be stored with it. */
const storedWith = (pain: Pain, toAsk: SignsToAsk, items: SignItem[]): SignItem[] =>
  items
    .map((item) => ({
      ...item,
      place: placeOf(pain),
      followUps: storedWith(pain, toAsk, item.followUps),
    }))
    .filter(({ sign, followUps }) =>
      sign ? toAsk.sign.has(sign) : followUps.length > 0
    );

function painItems(pains: readonly Pain[], answers: Answers) {
  const each = pains.map((pain) => ({ pain, ...signsForPain(pain, answers) }));
  const askWhere = (item: SignItem): SignItem[] => {
    const { key, label, sign, followUps } = item;
    if (!sign) {
      return [{ ...item, followUps: followUps.flatMap(askWhere) }];
    }
    const places = each
      .filter(({ first }) => first.sign.has(sign))
      .flatMap(({ pain, later }) =>
        storedWith(pain, later, [
          pains.length > 1
            ? { ...item, key: placeKey(pain), label: placeTitle(pain) }
            : item,
        ])
      );
    return pains.length > 1
      ? [{ key, label, prompt: 'Where?', followUps: places }]
      : places;
  };
  return signItems(
    CHECK_IN_PAIN_SIGNS,
    allNew(...each.map(({ first }) => first)),
    allNew(...each.map(({ later }) => later)),
    CHECK_IN_PAIN_SIGNS.length
  ).flatMap(askWhere);
}

/** The person's signs, with or without a pain. Then each sign of a pain once, and where. */
export function checkInLists(pains: readonly Pain[], answers: Answers): SignList[] {
  const [first, second] = pains;
  const person = allNew(signsWorthAsking(pains, answers).person);
  const aboutPains = painItems(pains, answers);
  const lists: SignList[] = [
    {
      about: 'person',
      title: 'How you feel',
      items: signItems(CHECK_IN_PERSON_SIGNS, person, person, ROOM - aboutPains.length),
    },
    {
      about: 'pain',
      title: first && !second ? placeTitle(first) : 'Any of your pains',
      items: aboutPains,
    },
  ];
  return lists.filter(({ items }) => items.length > 0);
}
