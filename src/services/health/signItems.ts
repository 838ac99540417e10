import { STAND_APART, type SignGroup, type SignNode } from '@/config/health/signGroups';
import { SIGNS } from '@/config/health/signs';
import type { SignItem } from '@/types/question';
import type { SignId } from '@/types/sign';
import { capitalise } from '@/utils/text';

import type { SignsToAsk } from './worthAsking';

const MAX_ITEMS = 6;

type Leaf = Exclude<SignNode, SignGroup>;

const isGroup = (node: SignNode) => typeof node === 'object' && 'parts' in node;
const signOf = (leaf: Leaf) => (typeof leaf === 'string' ? leaf : leaf.sign);
const leavesOf = (nodes: SignNode[]): Leaf[] =>
  nodes.flatMap((node) => (isGroup(node) ? leavesOf(node.parts) : [node]));

/** A group that is left with one sign gives way to it. */
const pruned = (nodes: SignNode[], keep: (sign: SignId) => boolean): SignNode[] =>
  nodes.flatMap((node) => {
    if (!isGroup(node)) {
      return keep(signOf(node)) ? [node] : [];
    }
    const parts = pruned(node.parts, keep);
    return parts.length > 1 ? [{ ...node, parts }] : parts;
  });

function withOwnLine(nodes: SignNode[], sign: SignId) {
  return nodes.flatMap((node) => [
    ...pruned([node], (other) => other !== sign),
    ...leavesOf([node]).filter((leaf) => signOf(leaf) === sign),
  ]);
}

/** While there is room, the gravest signs get their own line, then groups are spelt out. */
function spread(nodes: SignNode[], limit: number) {
  const ifRoom = (longer: SignNode[], list: SignNode[]) =>
    longer.length <= limit ? longer : list;
  const parted = STAND_APART.reduce(
    (list, sign) => ifRoom(withOwnLine(list, sign), list),
    nodes
  );
  return parted.filter(isGroup).reduce(
    (list, group) =>
      ifRoom(
        list.flatMap((node) => (node === group ? group.parts : [node])),
        list
      ),
    parted
  );
}

const hintOf = ({ parts }: SignGroup): string =>
  parts
    .map((part) =>
      isGroup(part) ? part.short ?? hintOf(part) : SIGNS[signOf(part)].short
    )
    .join(', ');

const signItem = (
  sign: SignId,
  followUps: SignItem[] = [],
  label = SIGNS[sign].label
): SignItem => ({ key: sign, sign, label, followUps });

/** The list for the signs in `first`. A tick opens those of its follow-ups that are in `later`. */
export function signItems(
  nodes: SignNode[],
  first: SignsToAsk,
  later = first,
  limit = MAX_ITEMS
): SignItem[] {
  return spread(
    pruned(nodes, (sign) => first.sign.has(sign)),
    limit
  ).map((node) => {
    if (isGroup(node)) {
      const { key, label, parts } = node;
      return {
        key,
        label,
        hint: capitalise(hintOf(node)),
        followUps: signItems(parts, first, later),
      };
    }
    const sign = signOf(node);
    const newness = later.newness.has(sign) ? [signItem('new-or-worse')] : [];
    const { followUps = [], label } = typeof node === 'string' ? {} : node;
    return signItem(
      sign,
      [...signItems(followUps, later, later, MAX_ITEMS - newness.length), ...newness],
      label
    );
  });
}

/** Every sign that these items can store, follow-ups included. */
export const signsIn = (items: readonly SignItem[]): SignId[] =>
  items.flatMap(({ sign, followUps }) => [
    ...(sign ? [sign] : []),
    ...signsIn(followUps),
  ]);
