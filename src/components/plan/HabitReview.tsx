import { useNavigation } from '@react-navigation/native';

import { Button, Card, Inline, Notice, Pill, Text } from '@/components/common';
import { TapShield } from '@/components/common/TapShield';
import { OUTCOME_WORDS } from '@/config/plan/words';
import {
  REVIEW_DAYS,
  daysKeptTo,
  isWorthKeeping,
  openReview,
} from '@/services/plan/habits';
import type { PlanStanding } from '@/services/plan/standing';
import { changeWords, verdictOn } from '@/services/plan/words';
import { addHabit, keepHabit, reviewHabit, stopHabit } from '@/store/slices/plan/habits';
import type { Habit, Outcome } from '@/types/plan';
import { keysOf } from '@/utils/collections';
import { dayOf, daysBetween } from '@/utils/dates';

import { usePlanAction } from './usePlanAction';

interface Props {
  habit: Habit;
  standing: PlanStanding;
  today: string;
}

/** Did it help? Then the answer or the score behind it is asked again. Then: keep it, or the next? */
export function HabitReview({ habit, standing: { person, next }, today }: Props) {
  const navigation = useNavigation();
  const { save, error } = usePlanAction();
  const { id, label, answerId, painId, startedAt } = habit;
  const review = openReview(habit);
  const weeks = Math.floor(daysBetween(startedAt, today) / 7);

  function askAgain() {
    const pain = person.pains.find((one) => one.id === painId);
    if (answerId) {
      navigation.navigate('Question', { ids: [answerId] });
    } else if (pain && dayOf(pain.scoredAt) !== today) {
      navigation.navigate('QuickScore');
    }
  }
  const reply = (outcome: Outcome) => save(reviewHabit(id, outcome), askAgain);
  const keep = isWorthKeeping(habit) || !next;
  const change = changeWords(habit, person);

  return (
    <Card
      strip={{
        tint: 'info',
        icon: 'calendar-refresh-outline',
        label: `${weeks} weeks on`,
      }}
    >
      <Text variant="section" heading={2}>
        {review ? label : `Did “${label}” help?`}
      </Text>
      {review ? (
        <>
          {change && <Text tone="secondary">{change}</Text>}
          <Text aria-live="polite">{verdictOn(habit)}</Text>
          <Button
            variant={keep ? 'filled' : 'outline'}
            label="Keep it"
            onPress={() => save(keepHabit(id))}
          />
          {next && (
            <Button
              variant={keep ? 'outline' : 'filled'}
              label={`Swap for: ${next.label}`}
              onPress={() => save(addHabit(next, id))}
            />
          )}
          <Inline wrap gap="xl">
            <Button variant="link" label="Stop it" onPress={() => save(stopHabit(id))} />
            <Button
              variant="link"
              label="Change my reply"
              onPress={() => save(reviewHabit(id))}
            />
          </Inline>
        </>
      ) : (
        <>
          <Text tone="secondary">
            You ticked it on {daysKeptTo(habit, today)} of the last {REVIEW_DAYS} days.
          </Text>
          <Inline wrap>
            {keysOf(OUTCOME_WORDS).map((outcome) => (
              <Pill
                key={outcome}
                label={OUTCOME_WORDS[outcome].reply}
                onPress={() => reply(outcome)}
              />
            ))}
          </Inline>
        </>
      )}
      <Notice tint="danger">{error}</Notice>
      <TapShield key={review?.at} />
    </Card>
  );
}
