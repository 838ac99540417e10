import {
  PAIN_GROUPS,
  PERSON_GROUPS,
  type SignGroup,
  type SignNode,
} from '@/config/health/signGroups';
import { SIGNS } from '@/config/health/signs';
import { LIMB } from '@/config/health/zones';
import { placePhrase } from '@/services/pain/places';
import { PERSON_SIGN_IDS, type Answers, type SignId } from '@/types/health';
import type { Pain } from '@/types/pain';
import type { SignItem, SignList } from '@/types/question';
import type { Place } from '@/types/region';
import { capitalise, listOf } from '@/utils/text';

export const placeOf = ({ regionCode, side }: Place): Place => ({ regionCode, side });

const MAX_ITEMS = 6;
const MAX_NAMED = 3;
const PERSON_SIGNS = new Set<SignId>(PERSON_SIGN_IDS);

export const isPersonSign = (sign: SignId) => PERSON_SIGNS.has(sign);

const offered = ({ sign, only }: SignNode, pain: Pain, answers: Answers) =>
  SIGNS[sign].shown(pain, answers) &&
  (only !== 'limbs' || LIMB.regions.has(pain.regionCode)) &&
  (only !== 'after-birth' || !answers.pregnant);

type Filter = (node: SignNode) => boolean;

const itemsOf = (nodes: SignNode[], keep: Filter): (SignItem & { sign: SignId })[] =>
  nodes.filter(keep).map(({ sign, followUps = [] }) => ({
    key: sign,
    sign,
    label: SIGNS[sign].label,
    followUps: itemsOf(followUps, keep),
  }));

function groupItem(
  { key, lead, summary }: SignGroup,
  items: ReturnType<typeof itemsOf>
): SignItem {
  const shorts = items.map(({ sign }) => SIGNS[sign].short);
  // A comma keeps the last part apart from an "or" inside the others.
  const named = shorts.some((short) => short.includes(' or '))
    ? listOf(shorts, ', or').replace(' ,', ',')
    : listOf(shorts, 'or');
  const label = (items.length > MAX_NAMED && summary) || capitalise(lead + named);
  return { key, label, followUps: items };
}

/** One item for each group, giving signs a line of their own while `limit` leaves room. */
function groupedItems(groups: SignGroup[], keep: Filter, limit: number): SignItem[] {
  const filled = groups
    .map((group) => ({ group, items: itemsOf(group.signs, keep) }))
    .filter(({ items }) => items.length > 0);
  let room = Math.max(0, limit - filled.length);
  const parted = filled.map(({ group, items }) => {
    const apart = items
      .filter(({ sign }) => group.apart?.includes(sign))
      .slice(0, Math.min(room, items.length - 1));
    room -= apart.length;
    return { group, apart, rest: items.filter((item) => !apart.includes(item)) };
  });
  return parted.flatMap(({ group, apart, rest }) => {
    if (rest.length - 1 > room) {
      return [groupItem(group, rest), ...apart];
    }
    room -= rest.length - 1;
    return [...rest, ...apart];
  });
}

const painList = (pain: Pain, answers: Answers, limit: number): SignList => ({
  about: 'pain',
  title: `Is any of this true of the pain in ${placePhrase(pain)}?`,
  place: placeOf(pain),
  items: groupedItems(PAIN_GROUPS, (node) => offered(node, pain, answers), limit),
});

function personList(pain: Pain, keep: Filter, limit: number): SignList {
  const items = groupedItems(PERSON_GROUPS, keep, limit);
  const title =
    items.length === 1 ? 'Is this true as well?' : 'Do you have any of these as well?';
  return { about: 'person', title, place: placeOf(pain), items };
}

const offeredForAny =
  (pains: readonly Pain[], answers: Answers): Filter =>
  (node) =>
    pains.some((pain) => offered(node, pain, answers));

/**
 * The lists that end the descriptor sheet: one about the pain, then one about the person.
 * The second leaves out what the entry's `earlier` pains asked, and may then be absent.
 */
export function signLists(pain: Pain, answers: Answers, earlier: readonly Pain[] = []) {
  const asked = offeredForAny(earlier, answers);
  const unasked: Filter = (node) => offered(node, pain, answers) && !asked(node);
  return [
    painList(pain, answers, MAX_ITEMS),
    personList(pain, unasked, MAX_ITEMS),
  ].filter(({ items }) => items.length > 0);
}

/** The check-in's signs, grouped tightly to share one screen with the six red flags. */
export function checkInLists(pains: readonly Pain[], answers: Answers): SignList[] {
  const [first] = pains;
  return first
    ? [
        personList(first, offeredForAny(pains, answers), 0),
        ...pains.map((pain) => painList(pain, answers, 0)),
      ]
    : [];
}

/** Every sign that these items can store, follow-ups included. */
export const signsIn = (items: readonly SignItem[]): SignId[] =>
  items.flatMap(({ sign, followUps }) => [
    ...(sign ? [sign] : []),
    ...signsIn(followUps),
  ]);

/** Whether changed answers (a pregnancy, say) bring signs that these pains were never asked. */
export const bringsNewSigns = (before: Answers, after: Answers, pains: readonly Pain[]) =>
  pains.some((pain) =>
    Object.values(SIGNS).some(({ shown }) => shown(pain, after) && !shown(pain, before))
  );
