import type { Ticked } from '@/types/healthRecord';
import type { SignItem } from '@/types/question';
import { unique } from '@/utils/collections';
import { PlainError } from '@/utils/errors';

/** This item says of the sign above it that it is new. */
const NEW = 'new-or-worse';

/** One sign can stand under two items, so a tick is known by the way to it. */
export const tickPath = (path: string, item: SignItem) => `${path}/${item.key}`;

export const anyTicked = (items: SignItem[], path: string, ticks: string[]) =>
  items.some((item) => ticks.includes(tickPath(path, item)));

/** The items that are ticked and in view, each with the way to it. */
export const tickedItems = (
  items: SignItem[],
  path: string,
  ticks: string[]
): (SignItem & { tick: string })[] =>
  items.flatMap((item) => {
    const tick = tickPath(path, item);
    return ticks.includes(tick)
      ? [{ ...item, tick }, ...tickedItems(item.followUps, tick, ticks)]
      : [];
  });

export function tickedSigns(items: SignItem[], path: string, ticks: string[]): Ticked {
  const ticked = tickedItems(items, path, ticks).filter(({ sign }) => sign !== NEW);
  const signsOf = (some: SignItem[]) => unique(some.flatMap(({ sign }) => sign ?? []));
  return {
    signs: signsOf(ticked),
    newSigns: signsOf(ticked.filter(({ tick }) => ticks.includes(`${tick}/${NEW}`))),
  };
}

/** A ticked group is never taken as a no. */
export function checkGroups(items: SignItem[], path: string, ticks: string[]) {
  const open = tickedItems(items, path, ticks).find(
    ({ sign, followUps, tick }) => !sign && !anyTicked(followUps, tick, ticks)
  );
  if (open) {
    throw new PlainError(`Tick which one you mean under “${open.label}”, or untick it.`);
  }
}

/** The ticks that show these signs. */
export const ticksFor = (items: SignItem[], path: string, ticked: Ticked): string[] =>
  items.flatMap((item) => {
    const tick = tickPath(path, item);
    const below = ticksFor(item.followUps, tick, ticked);
    if (!item.sign) {
      return below.length > 0 ? [tick, ...below] : [];
    }
    const age = ticked.newSigns.includes(item.sign) ? [`${tick}/${NEW}`] : [];
    return ticked.signs.includes(item.sign) ? [tick, ...age, ...below] : [];
  });
