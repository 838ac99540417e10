import type { SignId } from '@/types/health';
import type { SignItem } from '@/types/question';
import { PlainError } from '@/utils/errors';

/** One sign can stand under two items, so a tick is known by the way to it. */
export const tickPath = (path: string, item: SignItem) => `${path}/${item.key}`;

export const anyTicked = (items: SignItem[], path: string, ticks: string[]) =>
  items.some((item) => ticks.includes(tickPath(path, item)));

/** The signs that are ticked and in view. A ticked group is never taken as a no. */
export const tickedSigns = (items: SignItem[], path: string, ticks: string[]): SignId[] =>
  items.flatMap((item) => {
    const tick = tickPath(path, item);
    if (!ticks.includes(tick)) {
      return [];
    }
    const below = tickedSigns(item.followUps, tick, ticks);
    if (!item.sign && below.length === 0) {
      throw new PlainError(
        `Tick which one you mean under “${item.label}”, or untick it.`
      );
    }
    return item.sign ? [item.sign, ...below] : below;
  });
