import { useRef, useState } from 'react';
import { View } from 'react-native';

import { Button, Notice, Prompt, SheetPage } from '@/components/common';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useAction } from '@/hooks/useAction';
import { useAppStore } from '@/hooks/useAppStore';
import { cannotWait, urgencyOfSigns } from '@/services/health/record/signs';
import { anyTicked, tickedSigns } from '@/services/health/record/ticks';
import { placeOf, signLists, signsIn } from '@/services/health/signLists';
import { blocks } from '@/services/health/urgency';
import {
  correctSigns,
  recordSigns,
  selectAnswers,
  selectPresent,
  selectRecord,
} from '@/store/slices/health';
import type { SignId } from '@/types/health';
import type { Pain } from '@/types/pain';
import { toggled, unique } from '@/utils/collections';

import { SignChecklist } from './SignChecklist';

interface Props {
  pain: Pain;
  /** The entry's other pains: what they asked about the person is not asked again. */
  otherPains: readonly Pain[];
  onDone(signs: SignId[], urgent: boolean): void;
}

/** The safety lists that end the descriptor sheet. */
export function PainSigns({ pain, otherPains, onDone }: Props) {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const lists = signLists(pain, useAppSelector(selectAnswers), otherPains);
  const [index, setIndex] = useState(0);
  const [ticks, setTicks] = useState<string[]>([]);
  const savedEarly = useRef<SignId[]>([]);
  const { run, busy, error } = useAction();

  async function advance() {
    const signs = unique(
      lists
        .slice(0, index + 1)
        .flatMap(({ items, about }) => tickedSigns(items, about, ticks))
    );
    const takenBack = savedEarly.current.filter((sign) => !signs.includes(sign));
    if (takenBack.length > 0) {
      await dispatch(correctSigns(takenBack.map((sign) => ({ ...placeOf(pain), sign }))));
      savedEarly.current = [];
    }

    const record = selectRecord(store.getState());
    const { now } = selectPresent(store.getState());
    const report = { pain, signs, otherPains };
    const urgent = signs.length > 0 && blocks(urgencyOfSigns(record, report, now));
    const unasked = lists.slice(index + 1).flatMap(({ items }) => signsIn(items));
    if (unasked.length === 0 || (urgent && cannotWait(record, report, unasked, now))) {
      return onDone(signs, urgent);
    }
    if (urgent) {
      // Closing the sheet on the next list must not lose the flag.
      await dispatch(recordSigns(pain, signs, otherPains));
      savedEarly.current = signs;
    }
    setIndex(index + 1);
  }

  const list = lists[index];
  if (!list) {
    return null;
  }
  const denial = list.items.length === 1 ? 'No' : 'None of these';
  return (
    <SheetPage key={index}>
      <Prompt question={list.title} variant="section" />
      <View>
        <SignChecklist
          items={list.items}
          path={list.about}
          ticks={ticks}
          onToggle={(tick) => setTicks(toggled(ticks, tick))}
        />
      </View>
      {/* Not a footer: nobody should deny what they have not scrolled past. */}
      <Notice tint="danger">{error}</Notice>
      <Button
        label={anyTicked(list.items, list.about, ticks) ? 'Continue' : denial}
        busy={busy}
        onPress={() => run(advance)}
      />
      {index > 0 && (
        <Button
          variant="link"
          label="Previous question"
          onPress={() => setIndex(index - 1)}
        />
      )}
    </SheetPage>
  );
}
