import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Button, Group, Inline, Row, Text } from '@/components/common';
import { stripOf } from '@/components/health/strips';
import { usePlan } from '@/hooks/usePlan';
import { useToday } from '@/hooks/useToday';
import { activeGoals } from '@/services/plan/goals';
import type { PlanStanding } from '@/services/plan/standing';
import { bookedVisits, bookingWith } from '@/services/plan/visits';
import { SPACE } from '@/theme';

import { BookingRow } from './BookingRow';
import { HabitTick } from './HabitTick';
import { PlanQuestion } from './PlanQuestion';
import { Unread } from './Unread';

/** A visit that is not booked yet or, while there is nothing to tick, the first home measure. */
const advisedIn = ({ measures, plan, habits }: PlanStanding) =>
  measures.find(({ visit }) =>
    visit ? !bookingWith(plan, visit) : habits.every(({ hold }) => hold)
  );

/** What to tick today, the next visit, and any question that has come due. */
export function TodaysPlan() {
  const navigation = useNavigation();
  const { date } = useToday();
  const { standing, ...reading } = usePlan();
  if (!standing) {
    return <Unread {...reading} />;
  }
  const { plan, habits, measures, paused } = standing;
  const bookings = bookedVisits(plan);
  const advised = advisedIn(standing);
  const hasGoal = activeGoals(plan).length > 0;
  const inUse = hasGoal || plan.habits.length + plan.appointments.length > 0;

  if (paused) {
    return (
      habits.length + bookings.length > 0 && (
        <Group>
          <Row
            icon="pause-circle-outline"
            label="Your plan is on hold"
            value={
              bookings.length > 0
                ? 'Do not wait for the visit that you have booked.'
                : 'It carries on once you have been seen.'
            }
          />
        </Group>
      )
    );
  }
  return (
    (inUse || advised !== undefined) && (
      <>
        <Group>
          <Inline wrap style={styles.head}>
            <Text variant="label" heading={2}>
              Your plan
            </Text>
            <Button
              variant="link"
              label="All measures"
              onPress={() => navigation.navigate('Measures')}
            />
          </Inline>
          {habits.map((habit) => (
            <View key={habit.id} style={styles.inset}>
              <HabitTick
                habit={habit}
                day={date}
                how={
                  measures.find(
                    ({ code, findings }) =>
                      code === habit.code || findings[0]?.habit === habit.label
                  )?.steps[0]
                }
              />
            </View>
          ))}
          {bookings.map((booking) => (
            <BookingRow
              key={booking.id}
              booking={booking}
              measures={measures}
              today={date}
            />
          ))}
          {advised && (
            <Row
              icon={stripOf(advised).icon}
              label={advised.title}
              value={stripOf(advised).label}
              onPress={() => navigation.navigate('Measures')}
            />
          )}
          {inUse && (
            <Row
              icon="flag-outline"
              label={
                hasGoal ? 'Goals, and the whole plan' : 'Set a goal, or change the plan'
              }
              onPress={() => navigation.navigate('Plan')}
            />
          )}
        </Group>
        <PlanQuestion standing={standing} today={date} />
      </>
    )
  );
}

const styles = StyleSheet.create({
  head: {
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.xs,
  },
  inset: { paddingHorizontal: SPACE.l },
});
