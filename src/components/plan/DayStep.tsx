import { useState } from 'react';

import { Button, Notice, Prompt, Screen } from '@/components/common';
import { DayPicker } from '@/components/common/DayPicker';
import { dateWords } from '@/utils/dates';

interface Props {
  question: string;
  first: string;
  min?: string;
  max?: string;
  error?: string | null;
  /** The label of a way on with no day. */
  skip?: string;
  onChoose(day: string): void;
  onClose(): void;
}

/** A page that asks for the day of a visit. */
export function DayStep({
  question,
  first,
  error,
  skip,
  onChoose,
  onClose,
  ...limits
}: Props) {
  const [day, setDay] = useState(first);
  return (
    <Screen
      look="guided"
      title="Your visit"
      onBack={onClose}
      footer={
        <>
          <Notice tint="danger">{error}</Notice>
          <Button label={`Choose ${dateWords(day)}`} onPress={() => onChoose(day)} />
        </>
      }
    >
      <Prompt question={question} />
      <DayPicker value={day} onChange={setDay} {...limits} />
      {skip && <Button variant="link" label={skip} onPress={onClose} />}
    </Screen>
  );
}
