import { useState } from 'react';

import { useAppDispatch } from '@/hooks/store';
import type { useAction } from '@/hooks/useAction';
import { isFull } from '@/services/pain/entry';
import { removePain, type SavedChange } from '@/store/slices/pain';
import type { TrackedPain } from '@/types/painFact';

export interface Slot {
  pain: TrackedPain;
  /** It has been removed, and this brings it back. */
  undo?(): void;
}

type Removed = Pick<SavedChange, 'undo'> & { pain: TrackedPain; at: number };

/** A removed pain keeps its slot, so no other chip slides under the finger that removed it. */
export function usePainSlots(
  pains: readonly TrackedPain[],
  run: ReturnType<typeof useAction>['run']
) {
  const dispatch = useAppDispatch();
  const [removed, setRemoved] = useState<Removed[]>([]);

  const slots = pains.map((pain): Slot => ({ pain }));
  const gone = removed.filter(
    ({ pain }) => !isFull(pains) && pains.every(({ id }) => id !== pain.id)
  );
  for (const { pain, undo, at } of gone) {
    slots.splice(at, 0, { pain, undo: () => run(() => dispatch(undo)) });
  }

  return {
    slots,
    remove: (pain: TrackedPain) =>
      run(async () => {
        const at = slots.findIndex((slot) => slot.pain === pain);
        const { undo } = await dispatch(removePain(pain.id));
        setRemoved([...gone, { pain, undo, at }].sort((a, b) => a.at - b.at));
      }),
    forgetRemoved: () => setRemoved([]),
  };
}
