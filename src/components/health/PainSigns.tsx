import { Fragment, useState } from 'react';
import { View } from 'react-native';

import { Button, Notice, Prompt, SheetPage, Text } from '@/components/common';
import { useAppSelector } from '@/hooks/store';
import { useAction } from '@/hooks/useAction';
import { painsJustAsked } from '@/services/health/record/asking';
import {
  anyTicked,
  checkGroups,
  tickedSigns,
  ticksFor,
} from '@/services/health/record/ticks';
import { signLists, signsIn } from '@/services/health/signLists';
import { samePlace } from '@/services/pain/places';
import { selectLife, selectPains } from '@/store/slices/health';
import type { SignAnswers, Ticked } from '@/types/healthRecord';
import type { Pain } from '@/types/pain';
import { toggled, unique } from '@/utils/collections';
import { stampOf } from '@/utils/dates';

import { EmergencyCall } from './EmergencyCall';
import { FurtherQuestions } from './FurtherQuestions';
import { SignChecklist } from './SignChecklist';
import { useFurtherQuestions } from './useFurtherQuestions';

interface Props {
  pain: Pain;
  otherPains: readonly Pain[];
  /** Gives what is ticked at the start. */
  ticked(): Ticked;
  /** What is ticked so far is an emergency. */
  isEmergency: boolean;
  onChange(answers: SignAnswers): void;
  onDone(answers: SignAnswers): void;
}

/** The safety lists that end the descriptor sheet: a page each, or one for a sitting's later pains. */
export function PainSigns(props: Props) {
  const { pain, otherPains, ticked, isEmergency, onChange, onDone } = props;
  const life = useAppSelector(selectLife);
  const isOther = (one: Pain) => otherPains.some((other) => samePlace(one, other));
  const [pages] = useState(() => {
    const justAsked = painsJustAsked({ ...life, now: stampOf(new Date()) }).filter(
      isOther
    );
    const all = signLists(pain, life.record.answers, otherPains, justAsked);
    return justAsked.length > 0 ? [all] : all.map((list) => [list]);
  });
  const [index, setIndex] = useState(0);
  const [ticks, setTicks] = useState(() =>
    pages.flat().flatMap(({ items, about }) => ticksFor(items, about, ticked()))
  );
  const { run, busy, error } = useAction();

  function answersOf(chosen: string[]): SignAnswers {
    const each = pages
      .flat()
      .map(({ items, about }) => tickedSigns(items, about, chosen));
    return {
      signs: unique(each.flatMap(({ signs }) => signs)),
      newSigns: unique(each.flatMap(({ newSigns }) => newSigns)),
      asked: pages
        .slice(0, index + 1)
        .flat()
        .flatMap(({ items }) => signsIn(items)),
    };
  }

  const lists = pages[index] ?? [];
  const isLast = index === pages.length - 1;
  const further = useFurtherQuestions(
    isLast ? { ...pain, ...answersOf(ticks) } : undefined,
    useAppSelector(selectPains).filter(isOther)
  );

  function toggle(tick: string) {
    setTicks(toggled(ticks, tick));
    onChange(answersOf(toggled(ticks, tick)));
  }

  async function advance() {
    if (!isEmergency) {
      lists.forEach(({ items, about }) => checkGroups(items, about, ticks));
      await further.finish();
    }
    return isEmergency || isLast ? onDone(answersOf(ticks)) : setIndex(index + 1);
  }

  const boxes = lists.flatMap(({ items }) => items).length + further.ids.length;
  const denial = boxes === 1 ? 'No' : 'None of these';
  const saidYes =
    lists.some(({ items, about }) => anyTicked(items, about, ticks)) ||
    further.ids.some((id) => further.given[id]);
  return (
    <SheetPage key={index} footer={isEmergency && <EmergencyCall />}>
      {lists.map(({ about, title, items }, position) => (
        <Fragment key={about}>
          {position === 0 ? (
            <Prompt question={title} variant="section" />
          ) : (
            <Text variant="label" heading={3}>
              {title}
            </Text>
          )}
          <View>
            <SignChecklist items={items} path={about} ticks={ticks} onToggle={toggle} />
          </View>
        </Fragment>
      ))}
      <FurtherQuestions
        ids={further.ids}
        answers={further.given}
        onAnswer={(change) => {
          // If this save fails, the one on Continue says so.
          further.answer(change).catch(() => undefined);
          onChange(answersOf(ticks));
        }}
      />
      {/* Not a footer: nobody should deny what they have not scrolled past. */}
      <Notice tint="danger">{error}</Notice>
      <Button
        label={saidYes ? 'Continue' : denial}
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
