import { useNavigation } from '@react-navigation/native';

import { Group, Row } from '@/components/common';
import { pastVisits } from '@/services/plan/visits';
import { visitTitle, goalRecord, habitRecord, resultWords } from '@/services/plan/words';
import type { Plan } from '@/types/plan';

const endedOf = <T extends { endedAt: unknown }>(items: T[]) =>
  items.filter(({ endedAt }) => endedAt).reverse();

/** The visits, measures and goals that are over, the newest first. */
export function PlanHistory({ plan, today }: { plan: Plan; today: string }) {
  const navigation = useNavigation();
  const rows = [
    ...pastVisits(plan, today).map((visit) => (
      <Row
        key={visit.id}
        icon="doctor"
        label={visitTitle(visit, today)}
        value={resultWords(visit) || undefined}
        onPress={() =>
          navigation.navigate('VisitDone', { clinician: visit.clinician, id: visit.id })
        }
      />
    )),
    ...endedOf(plan.habits).map((habit) => (
      <Row
        key={habit.id}
        icon="home-heart"
        label={habit.label}
        value={habitRecord(habit, today)}
      />
    )),
    ...endedOf(plan.goals).map((goal) => (
      <Row
        key={goal.id}
        icon="flag-outline"
        label={goal.activity}
        value={goalRecord(goal)}
      />
    )),
  ];
  return rows.length > 0 && <Group title="So far">{rows}</Group>;
}
