import moment from 'moment';
import { useState } from 'react';

import { Inline, Pill, Sheet, SheetBar, SheetPage, Text } from '@/components/common';
import { DayPicker } from '@/components/common/DayPicker';
import { useToday } from '@/hooks/useToday';
import type { Stamp } from '@/types/time';
import { stampOf } from '@/utils/dates';

const TIMES = {
  Night: '03:00',
  Morning: '08:00',
  Midday: '13:00',
  Evening: '18:00',
  Bedtime: '22:00',
};

export const stampAt = (day: string, time = TIMES.Evening) =>
  stampOf(moment(`${day}T${time}`).toDate());

interface Props {
  /** The day to start from. */
  day: string;
  /** With no stamp, it is now. */
  onChoose(at?: Stamp): void;
  onClose(): void;
}

/** A past day and a time of it. Nobody remembers the minute. */
export function WhenSheet({ day: start, onChoose, onClose }: Props) {
  const today = useToday().date;
  const [day, setDay] = useState(start);
  const past = Object.entries(TIMES).filter(([, time]) =>
    moment().isAfter(stampAt(day, time))
  );
  return (
    <Sheet label="When was it?" onBack={onClose}>
      <SheetBar onClose={onClose}>
        <Text variant="section" heading={2} centred>
          When was it?
        </Text>
      </SheetBar>
      <SheetPage
        footer={
          <>
            <Text variant="strong">At what time of that day?</Text>
            <Inline wrap gap="xs">
              {past.map(([name, time]) => (
                <Pill
                  key={name}
                  label={name}
                  onPress={() => onChoose(stampAt(day, time))}
                />
              ))}
              {day === today && <Pill label="Now" onPress={() => onChoose()} />}
            </Inline>
          </>
        }
      >
        <DayPicker value={day} max={today} onChange={setDay} />
      </SheetPage>
    </Sheet>
  );
}
