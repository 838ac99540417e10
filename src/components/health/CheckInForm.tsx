import { useState } from 'react';

import { Button, Card, CheckRow, Notice, Screen, Text } from '@/components/common';
import { RED_FLAG_TICKS } from '@/config/checkIn';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useAction } from '@/hooks/useAction';
import { checkInLists } from '@/services/health/checkInLists';
import { causeKey } from '@/services/health/record/causes';
import type { CheckIn } from '@/services/health/record/checkIn';
import { anyTicked, checkGroups, tickedItems } from '@/services/health/record/ticks';
import { samePlace } from '@/services/pain/places';
import { newId } from '@/store/newId';
import {
  checkIn,
  selectCausesToReconfirm,
  selectPerson,
  selectUrgency,
} from '@/store/slices/health';
import { RED_FLAG_IDS, type RedFlagId } from '@/types/health';
import { toggled } from '@/utils/collections';
import { PlainError } from '@/utils/errors';

import { EmergencyCall } from './EmergencyCall';
import { SignChecklist } from './SignChecklist';
import { StillTrue } from './StillTrue';

interface Form {
  redFlags: RedFlagId[];
  ticks: string[];
  stillTrue: Record<string, boolean>;
}

/** The red flags and the signs for this person's places, on one screen. */
export function CheckInForm({ onDone }: { onDone(reported: boolean): void }) {
  const dispatch = useAppDispatch();
  // Each tick is saved at once, so the questions are kept as they were at the start.
  const [{ pains, answers }] = useState(useAppSelector(selectPerson));
  const [dated] = useState(useAppSelector(selectCausesToReconfirm));
  const isEmergency = useAppSelector(selectUrgency) === 'emergency';
  const [formId] = useState(newId);
  const [form, setForm] = useState<Form>({ redFlags: [], ticks: [], stillTrue: {} });
  const { run, busy, error } = useAction();
  const [sections] = useState(() => checkInLists(pains, answers));
  const ticked =
    form.redFlags.length > 0 ||
    sections.some(({ items, title }) => anyTicked(items, title, form.ticks));

  const toCheckIn = ({ redFlags, ticks, stillTrue }: Form): CheckIn => ({
    formId,
    redFlags,
    signs: sections
      .flatMap(({ items, title }) => tickedItems(items, title, ticks))
      .flatMap(({ sign, place }) =>
        sign
          ? { sign, painId: pains.find((pain) => !place || samePlace(pain, place))?.id }
          : []
      ),
    reconfirmed: dated.flatMap((cause) => {
      const isTrue = stillTrue[causeKey(cause)];
      return isTrue === undefined ? [] : { cause, isTrue };
    }),
  });

  function change(part: Partial<Form>) {
    const next = { ...form, ...part };
    setForm(next);
    // If this save fails, the one on Continue says so.
    dispatch(checkIn({ ...toCheckIn(next), isUnfinished: true })).catch(() => undefined);
  }

  async function submit() {
    const whole = toCheckIn(form);
    const isOpen = whole.reconfirmed?.length !== dated.length;
    if (!isEmergency) {
      sections.forEach(({ items, title }) => checkGroups(items, title, form.ticks));
    }
    const raised = await dispatch(checkIn({ ...whole, isUnfinished: isOpen }));
    if (isOpen && !isEmergency) {
      throw new PlainError('First answer the questions under “Is this still true?”.');
    }
    onDone(ticked || raised || Object.values(form.stillTrue).includes(true));
  }

  return (
    <Screen
      look="guided"
      title="Quick check"
      help="Warning signs can appear weeks after a pain begins, so we ask again from time to time. Tick only what is new, or has got worse, since we last asked."
      pinFooter
      footer={
        isEmergency && (
          <Card>
            <EmergencyCall />
          </Card>
        )
      }
    >
      <StillTrue
        causes={dated}
        answers={form.stillTrue}
        onAnswer={(cause, isTrue) =>
          change({ stillTrue: { ...form.stillTrue, [causeKey(cause)]: isTrue } })
        }
      />
      <Text variant="title" heading={2} centred>
        Is any of this new, or worse?
      </Text>
      <Card>
        {RED_FLAG_IDS.map((id) => (
          <CheckRow
            key={id}
            label={RED_FLAG_TICKS[id]}
            checked={form.redFlags.includes(id)}
            onChange={() => change({ redFlags: toggled(form.redFlags, id) })}
          />
        ))}
      </Card>
      {sections.map(({ title, items }) => (
        <Card key={title}>
          <Text variant="section" heading={3}>
            {title}
          </Text>
          <SignChecklist
            items={items}
            path={title}
            ticks={form.ticks}
            onToggle={(tick) => change({ ticks: toggled(form.ticks, tick) })}
          />
        </Card>
      ))}
      {/* Not a footer: nobody should deny what they have not scrolled past. */}
      <Notice tint="danger">{error}</Notice>
      <Button
        label={ticked ? 'Continue' : 'None of these'}
        busy={busy}
        onPress={() => run(submit)}
      />
    </Screen>
  );
}
