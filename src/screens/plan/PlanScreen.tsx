import { useNavigation } from '@react-navigation/native';

import { Button, Group, Screen, Text } from '@/components/common';
import { PausedNotice } from '@/components/health/PausedNotice';
import { BookingRow } from '@/components/plan/BookingRow';
import { GoalCard } from '@/components/plan/GoalCard';
import { HabitCard } from '@/components/plan/HabitCard';
import { PlanHistory } from '@/components/plan/PlanHistory';
import { withPlan, type PlanProps } from '@/components/plan/withPlan';
import { activeGoals } from '@/services/plan/goals';
import { bookedVisits } from '@/services/plan/visits';
import { MAX_GOALS, MAX_HABITS } from '@/types/plan';

const TITLE = 'Your plan';

function WholePlan({ standing: { plan, habits, measures, paused }, today }: PlanProps) {
  const navigation = useNavigation();
  const goals = activeGoals(plan);
  const bookings = bookedVisits(plan);
  return (
    <Screen
      title={TITLE}
      help="Your plan holds up to three things to do each day, your visits, and one or two activities that you want back. Every two weeks we ask how they are going. It all goes into your report."
    >
      <PausedNotice />
      <Text variant="label" heading={2}>
        What you want back
      </Text>
      {goals.map((goal) => (
        <GoalCard key={goal.id} goal={goal} paused={paused} />
      ))}
      {goals.length < MAX_GOALS && (
        <Button
          variant={goals.length === 0 ? 'filled' : 'outline'}
          icon="flag-outline"
          label={goals.length === 0 ? 'Set a goal' : 'Set a second goal'}
          disabled={paused}
          onPress={() => navigation.navigate('Goal')}
        />
      )}
      <Text variant="label" heading={2}>
        Each day
      </Text>
      {habits.map((habit) => (
        <HabitCard key={habit.id} habit={habit} today={today} />
      ))}
      {habits.length < MAX_HABITS && (
        <Button
          variant="outline"
          icon="plus"
          label="Add a measure"
          disabled={paused}
          onPress={() => navigation.navigate('Measures', undefined, { pop: true })}
        />
      )}
      {bookings.length > 0 && (
        <Group title="Booked">
          {bookings.map((booking) => (
            <BookingRow
              key={booking.id}
              booking={booking}
              measures={measures}
              today={today}
            />
          ))}
        </Group>
      )}
      <PlanHistory plan={plan} today={today} />
    </Screen>
  );
}

export const PlanScreen = withPlan<{}>(TITLE, WholePlan);
