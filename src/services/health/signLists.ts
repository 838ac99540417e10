import { PAIN_SIGNS, PERSON_SIGNS } from '@/config/health/signGroups';
import { placePhrase } from '@/services/pain/places';
import { isPersonSign, type Answers } from '@/types/health';
import type { Pain } from '@/types/pain';
import type { SignList } from '@/types/question';
import type { Place } from '@/types/region';

import { signItems, signsIn } from './signItems';
import { signsWorthAsking, type SignsToAsk } from './worthAsking';

export { isPersonSign, signsIn };

export const placeOf = ({ regionCode, side }: Place): Place => ({ regionCode, side });

const merged = (...some: SignsToAsk[]): SignsToAsk => ({
  sign: new Set(some.flatMap(({ sign }) => [...sign])),
  newness: new Set(some.flatMap(({ newness }) => [...newness])),
});

/**
 * The lists that end the descriptor sheet: one about the pain, then one about the person.
 * The second leaves out what the entry's `earlier` pains asked, and may then be absent.
 */
export function signLists(
  pain: Pain,
  answers: Answers,
  earlier: readonly Pain[] = []
): SignList[] {
  const worth = signsWorthAsking([pain, ...earlier], answers);
  const own = merged(...worth.pains.slice(0, 1));
  // Signs that only matter after an injury wait under that item.
  const uninjured = merged(...signsWorthAsking([pain], answers, 'after-injury').pains);
  uninjured.sign.add('after-injury');
  const unasked = merged(worth.person);
  if (earlier.length > 0) {
    signsWorthAsking(earlier, answers).person.sign.forEach((sign) =>
      unasked.sign.delete(sign)
    );
  }
  const aboutPerson = signItems(PERSON_SIGNS, unasked, merged(worth.person, own));
  const lists: SignList[] = [
    {
      about: 'pain',
      title: `Is any of this true of the pain in ${placePhrase(pain)}?`,
      place: placeOf(pain),
      items: signItems(PAIN_SIGNS, uninjured, own),
    },
    {
      about: 'person',
      title:
        aboutPerson.length === 1
          ? 'Is this true as well?'
          : 'Do you have any of these as well?',
      place: placeOf(pain),
      items: aboutPerson,
    },
  ];
  return lists.filter(({ items }) => items.length > 0);
}

/** The check-in's signs, grouped tightly to share one screen with the six red flags. */
export function checkInLists(pains: readonly Pain[], answers: Answers): SignList[] {
  const [first] = pains;
  const { person } = signsWorthAsking(pains, answers);
  return first
    ? [
        {
          about: 'person',
          title: 'How you feel',
          place: placeOf(first),
          items: signItems(PERSON_SIGNS, person, person, 0),
        },
        ...pains.flatMap((pain) => signLists(pain, answers).slice(0, 1)),
      ]
    : [];
}

/** Whether changed answers (a pregnancy, say) bring signs that these pains were never asked. */
export function bringsNewSigns(before: Answers, after: Answers, pains: readonly Pain[]) {
  const signsFor = (answers: Answers) => {
    const worth = signsWorthAsking(pains, answers);
    return merged(worth.person, ...worth.pains).sign;
  };
  if (pains.length === 0) {
    return false;
  }
  const asked = signsFor(before);
  return [...signsFor(after)].some((sign) => !asked.has(sign));
}
