import { useState } from 'react';

import { MESSAGES } from '@/constants/messages';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useAction } from '@/hooks/useAction';
import { bestView } from '@/services/figure/areas';
import { startDraft } from '@/services/pain/draft';
import { isFull } from '@/services/pain/entry';
import { placeLabel } from '@/services/pain/places';
import type { PlaceMatch } from '@/services/pain/search';
import { draftChanged } from '@/store/slices/drafts';
import { selectPains } from '@/store/slices/health';
import { removePain } from '@/store/slices/pain';
import type { Point } from '@/types/drawing';
import type { TrackedPain } from '@/types/painFact';

export const PAIN_DRAFT = 'pain';

interface Message {
  text: string;
  action?: { label: string; onPress(): void };
}

/** What is on the map, and what a tap on a place or a chip does. */
export function usePainMap() {
  const dispatch = useAppDispatch();
  const pains = useAppSelector(selectPains);
  const [view, setView] = useState(() => bestView(pains));
  const [message, setMessage] = useState<Message>();
  const { run, error } = useAction();

  function open(stated: PlaceMatch, point?: Point): void {
    const draft = startDraft(pains, stated, view, point);
    // With no side stated, a marked region may still be the one that is meant.
    const marked =
      draft.editing ??
      (stated.side
        ? undefined
        : pains.find((pain) => pain.regionCode === stated.regionCode));
    if (isFull(pains) && !draft.editing) {
      return marked
        ? open({ ...stated, side: marked.side })
        : setMessage({ text: MESSAGES.regionLimit });
    }
    setMessage(undefined);
    setView(draft.view);
    dispatch(draftChanged({ name: PAIN_DRAFT, value: draft }));
  }

  const remove = (pain: TrackedPain) =>
    run(async () => {
      const { undo } = await dispatch(removePain(pain.id));
      setMessage({
        text: `${placeLabel(pain)} removed`,
        action: {
          label: 'Undo',
          onPress: () => run(() => dispatch(undo).then(() => setMessage(undefined))),
        },
      });
    });

  return {
    pains,
    view,
    setView,
    message,
    error,
    open,
    remove,
    clearMessage: () => setMessage(undefined),
  };
}
