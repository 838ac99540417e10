import moment from 'moment';

import { Button, Card, Inline, Notice, Pill, Text } from '@/components/common';
import { daysToReview } from '@/services/plan/habits';
import type { PlannedHabit } from '@/services/plan/standing';
import { dayPhrase, habitRecord } from '@/services/plan/words';
import { stopHabit, tickHabit } from '@/store/slices/plan/habits';
import { addDays, dayOf } from '@/utils/dates';

import { HOLD_WORDS } from './HabitTick';
import { usePlanAction } from './usePlanAction';

/** One habit with its last week, where a forgotten or mistaken tick is put right. */
export function HabitCard({ habit, today }: { habit: PlannedHabit; today: string }) {
  const { save, error } = usePlanAction();
  const { id, label, days, hold, startedAt } = habit;
  const week = Array.from({ length: 7 }, (_, nth) => addDays(today, nth - 6)).filter(
    (day) => day >= dayOf(startedAt)
  );
  const reviewDay = addDays(today, Math.max(0, daysToReview(habit, today)));
  return (
    <Card>
      <Text variant="section" heading={3}>
        {label}
      </Text>
      <Text tone="secondary">
        {habitRecord(habit, today)}.{' '}
        {hold
          ? HOLD_WORDS[hold]
          : `Its review is ${dayPhrase(reviewDay, today)}. Tap a day to tick it.`}
      </Text>
      {!hold && (
        <Inline wrap role="group" aria-label={`Days done: ${label}`}>
          {week.map((day) => (
            <Pill
              key={day}
              role="checkbox"
              label={day === today ? 'Today' : moment(day).format('ddd')}
              selected={days.includes(day)}
              onPress={() => save(tickHabit(id, day, !days.includes(day)))}
            />
          ))}
        </Inline>
      )}
      <Inline>
        <Button
          variant="link"
          label="Take out of my plan"
          spokenLabel={`Take out of my plan: ${label}`}
          onPress={() => save(stopHabit(id))}
        />
      </Inline>
      <Notice tint="danger">{error}</Notice>
    </Card>
  );
}
