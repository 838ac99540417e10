import { useState } from 'react';
import { View } from 'react-native';

import { Button, Notice, Prompt, SheetPage } from '@/components/common';
import { useAppSelector } from '@/hooks/store';
import { useAction } from '@/hooks/useAction';
import {
  anyTicked,
  checkGroups,
  tickedSigns,
  ticksFor,
} from '@/services/health/record/ticks';
import { signLists, signsIn } from '@/services/health/signLists';
import { selectAnswers } from '@/store/slices/health';
import type { SignAnswers, Ticked } from '@/types/healthRecord';
import type { Pain } from '@/types/pain';
import { toggled, unique } from '@/utils/collections';

import { EmergencyCall } from './EmergencyCall';
import { SignChecklist } from './SignChecklist';

interface Props {
  pain: Pain;
  /** The map's other pains: what they asked about the person is not asked again. */
  otherPains: readonly Pain[];
  /** Gives what is ticked at the start. */
  ticked(): Ticked;
  /** What is ticked so far is an emergency. */
  isEmergency: boolean;
  onChange(answers: SignAnswers): void;
  onDone(answers: SignAnswers): void;
}

/** The safety lists that end the descriptor sheet. */
export function PainSigns(props: Props) {
  const { pain, otherPains, ticked, isEmergency, onChange, onDone } = props;
  const lists = signLists(pain, useAppSelector(selectAnswers), otherPains);
  const [index, setIndex] = useState(0);
  const [ticks, setTicks] = useState(() =>
    lists.flatMap(({ items, about }) => ticksFor(items, about, ticked()))
  );
  const { run, busy, error } = useAction();

  function answersOf(chosen: string[]): SignAnswers {
    const each = lists.map(({ items, about }) => tickedSigns(items, about, chosen));
    return {
      signs: unique(each.flatMap(({ signs }) => signs)),
      newSigns: unique(each.flatMap(({ newSigns }) => newSigns)),
      asked: lists.slice(0, index + 1).flatMap(({ items }) => signsIn(items)),
    };
  }

  function toggle(tick: string) {
    setTicks(toggled(ticks, tick));
    onChange(answersOf(toggled(ticks, tick)));
  }

  const list = lists[index];
  if (!list) {
    return null;
  }
  const advance = async () => {
    if (!isEmergency) {
      checkGroups(list.items, list.about, ticks);
    }
    return isEmergency || index === lists.length - 1
      ? onDone(answersOf(ticks))
      : setIndex(index + 1);
  };
  const denial = list.items.length === 1 ? 'No' : 'None of these';
  return (
    <SheetPage key={index} footer={isEmergency && <EmergencyCall />}>
      <Prompt question={list.title} variant="section" />
      <View>
        <SignChecklist
          items={list.items}
          path={list.about}
          ticks={ticks}
          onToggle={toggle}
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
