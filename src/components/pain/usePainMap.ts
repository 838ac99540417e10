import { useState } from 'react';

import type { Tint } from '@/constants/colours';
import { MESSAGES } from '@/constants/messages';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useAction } from '@/hooks/useAction';
import { bestView } from '@/services/figure/areas';
import { startDraft } from '@/services/pain/draft';
import { isFull } from '@/services/pain/entry';
import { placeLabel } from '@/services/pain/places';
import { selectUnlocked } from '@/store/slices/account';
import { draftChanged } from '@/store/slices/drafts';
import { saveAnswers, selectAnswers, selectPains } from '@/store/slices/health';
import type { SavedChange } from '@/store/slices/pain';
import type { Point } from '@/types/drawing';
import { MAX_PAINS, type Pain } from '@/types/pain';
import type { StatedPain } from '@/types/painDraft';
import { listOf } from '@/utils/text';

import { usePainSlots } from './usePainSlots';

export const PAIN_DRAFT = 'pain';

interface Message {
  text: string;
  tint: Tint;
  action?: { label: string; onPress(): void };
}

export type OnSaved = (replaced: readonly Pain[], undo: SavedChange['undo']) => void;

/** What is on the map, and what a tap on a place or a chip does. */
export function usePainMap() {
  const dispatch = useAppDispatch();
  const pains = useAppSelector(selectPains);
  const unlocked = useAppSelector(selectUnlocked);
  const moreHurts = useAppSelector((state) => selectAnswers(state)['other-areas']);
  const [view, setView] = useState(() => bestView(pains));
  const [message, setMessage] = useState<Message>();
  const { run, error } = useAction();
  const { slots, remove, forgetRemoved } = usePainSlots(pains, (task) => {
    setMessage(undefined);
    return run(task);
  });

  const noteMore = {
    label: 'Note that more places hurt',
    onPress: () =>
      run(async () => {
        await dispatch(saveAnswers({ 'other-areas': true }));
        setMessage({ text: 'Noted in your health answers.', tint: 'go' });
      }),
  };

  function open(stated: StatedPain, point?: Point): void {
    const draft = startDraft(pains, stated, view, point);
    if (isFull(pains) && !draft.editing) {
      // With no side stated, the one pain in that region is the one that is meant.
      const [meant, another] = pains.filter(
        (pain) => pain.regionCode === stated.regionCode
      );
      return meant && !another && !stated.side
        ? open({ ...stated, side: meant.side })
        : setMessage({
            text: MESSAGES.regionLimit,
            tint: 'caution',
            action: moreHurts ? undefined : noteMore,
          });
    }
    setMessage(undefined);
    setView(draft.view);
    dispatch(draftChanged({ name: PAIN_DRAFT, value: draft }));
  }

  const onSaved: OnSaved = (replaced, undo) => {
    forgetRemoved();
    if (replaced.length > 0) {
      const onPress = () => run(() => dispatch(undo).then(() => setMessage(undefined)));
      setMessage({
        text: `${listOf(replaced.map(placeLabel))} replaced`,
        tint: 'neutral',
        action: { label: 'Undo', onPress },
      });
    }
  };

  const limit = unlocked ? MAX_PAINS : Math.max(1, pains.length);
  return { pains, slots, limit, view, setView, message, error, open, remove, onSaved };
}
