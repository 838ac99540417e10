import { useState } from 'react';

import { Button, Card, CheckRow, Notice, Screen, Text } from '@/components/common';
import { RED_FLAG_TICKS } from '@/config/checkIn';
import { QUESTIONS } from '@/config/health/questions';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useAction } from '@/hooks/useAction';
import { checkInSections } from '@/services/health/record/checkIn';
import { anyTicked, tickedSigns } from '@/services/health/record/ticks';
import {
  checkIn,
  selectAnswers,
  selectAnswersToReconfirm,
  selectSignedPains,
} from '@/store/slices/health';
import { RED_FLAG_IDS, type Answers, type RedFlagId } from '@/types/health';
import { toggled } from '@/utils/collections';
import { PlainError } from '@/utils/errors';

import { RadioRow } from './RadioRow';
import { SignChecklist } from './SignChecklist';

const STILL_TRUE = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

/** The red flags and the signs for this person's places, on one screen. */
export function CheckInForm({ onDone }: { onDone(reported: boolean): void }) {
  const dispatch = useAppDispatch();
  const answers = useAppSelector(selectAnswers);
  const sections = checkInSections(useAppSelector(selectSignedPains), answers);
  const dated = useAppSelector(selectAnswersToReconfirm);
  const [redFlags, setRedFlags] = useState<RedFlagId[]>([]);
  const [ticks, setTicks] = useState<string[]>([]);
  const [reconfirmed, setReconfirmed] = useState<Answers>({});
  const { run, busy, error } = useAction();
  const reported =
    redFlags.length > 0 ||
    sections.some(({ items, title }) => anyTicked(items, title, ticks));

  async function submit() {
    if (dated.some((id) => reconfirmed[id] === undefined)) {
      throw new PlainError('First answer the questions under “Is this still true?”.');
    }
    const signs = sections.flatMap(({ items, title, place }) =>
      tickedSigns(items, title, ticks).map((sign) => ({ ...place, sign }))
    );
    const raised = await dispatch(checkIn({ redFlags, signs, reconfirmed }));
    onDone(reported || raised);
  }

  return (
    <Screen
      look="guided"
      title="Quick check"
      help="Warning signs can appear weeks after a pain begins, so we ask again from time to time. Tick only what is new, or has got worse, since we last asked."
    >
      {dated.length > 0 && (
        <Card>
          <Text variant="section" heading={2}>
            Is this still true?
          </Text>
          {dated.map((id) => (
            <RadioRow
              key={id}
              label={QUESTIONS[id].label}
              choices={STILL_TRUE}
              value={reconfirmed[id]}
              onChange={(value) => setReconfirmed({ ...reconfirmed, [id]: value })}
            />
          ))}
        </Card>
      )}
      <Text variant="title" heading={2} centred>
        Is any of this new, or worse?
      </Text>
      <Card>
        {RED_FLAG_IDS.map((id) => (
          <CheckRow
            key={id}
            label={RED_FLAG_TICKS[id]}
            checked={redFlags.includes(id)}
            onChange={() => setRedFlags(toggled(redFlags, id))}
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
            ticks={ticks}
            onToggle={(tick) => setTicks(toggled(ticks, tick))}
          />
        </Card>
      ))}
      {/* Not a footer: nobody should deny what they have not scrolled past. */}
      <Notice tint="danger">{error}</Notice>
      <Button
        label={reported ? 'Continue' : 'None of these'}
        busy={busy}
        onPress={() => run(submit)}
      />
    </Screen>
  );
}
