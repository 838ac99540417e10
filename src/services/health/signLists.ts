import { PAIN_SIGNS, PERSON_SIGNS } from '@/config/health/signGroups';
import { placePhrase } from '@/services/pain/places';
import type { Answers } from '@/types/health';
import type { Pain } from '@/types/pain';
import type { SignList } from '@/types/question';
import type { Place } from '@/types/region';
import { isPersonSign } from '@/types/sign';

import { signItems, signsIn } from './signItems';
import { merged, signsForPain, signsWorthAsking } from './worthAsking';

export { isPersonSign, signsIn };

export const placeOf = ({ regionCode, side }: Place): Place => ({ regionCode, side });

/**
 * The lists that end the descriptor sheet: one about the pain, then one about the person.
 * The second leaves out what the `justAsked` pains asked, and may then be absent.
 */
export function signLists(
  pain: Pain,
  answers: Answers,
  others: readonly Pain[] = [],
  justAsked = others
): SignList[] {
  const { first, later } = signsForPain(pain, answers);
  const { person } = signsWorthAsking([pain, ...others], answers);
  const unasked = merged(person);
  if (justAsked.length > 0) {
    signsWorthAsking(justAsked, answers).person.sign.forEach((sign) =>
      unasked.sign.delete(sign)
    );
  }
  const aboutPerson = signItems(PERSON_SIGNS, unasked, merged(person, later));
  const lists: SignList[] = [
    {
      about: 'pain',
      title: `Is any of this true of the pain in ${placePhrase(pain)}?`,
      items: signItems(PAIN_SIGNS, first, later),
    },
    {
      about: 'person',
      title:
        aboutPerson.length === 1
          ? 'Is this true as well?'
          : 'Do you have any of these as well?',
      items: aboutPerson,
    },
  ];
  return lists.filter(({ items }) => items.length > 0);
}

/** Whether changed answers (a pregnancy, say) bring signs that these pains were never asked. */
export function bringsNewSigns(before: Answers, after: Answers, pains: readonly Pain[]) {
  if (pains.length === 0) {
    return false;
  }
  const signsFor = (answers: Answers) => {
    const worth = signsWorthAsking(pains, answers);
    return merged(worth.person, worth.pain).sign;
  };
  const asked = signsFor(before);
  return [...signsFor(after)].some((sign) => !asked.has(sign));
}
