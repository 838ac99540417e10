import { useNavigation } from '@react-navigation/native';

import { Card, EmptyState, Group, Row, Screen } from '@/components/common';
import { PainOverTime } from '@/components/progress/PainOverTime';
import { PreventionGate } from '@/components/progress/PreventionGate';
import { WeeklySessions } from '@/components/progress/WeeklySessions';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/hooks/useToday';
import { selectLife } from '@/store/slices/health';
import { selectActiveProgramme } from '@/store/slices/programme';

export function ProgressScreen() {
  const navigation = useNavigation();
  const { date } = useToday();
  const hasBegun = useAppSelector((state) =>
    Boolean(selectLife(state).facts[0] ?? selectActiveProgramme(state))
  );

  if (!hasBegun) {
    return (
      <Screen title="Progress">
        <Card>
          <EmptyState
            icon="chart-line"
            title="Nothing to show yet"
            message="Map your pain, then score it each day. You will see here how your pain changes."
            action={{
              label: 'Map your pain',
              onPress: () => navigation.navigate('PainMap'),
            }}
          />
        </Card>
      </Screen>
    );
  }
  return (
    <Screen title="Progress">
      <PreventionGate>
        <PainOverTime today={date} />
        <Group>
          <Row
            icon="calendar-month-outline"
            label="Pain history"
            value="A calendar of every day"
            onPress={() => navigation.navigate('History')}
          />
        </Group>
        <WeeklySessions today={date} />
      </PreventionGate>
      <Group>
        <Row
          icon="file-document-outline"
          label="Report"
          value="A PDF for your doctor or therapist"
          onPress={() => navigation.navigate('Report')}
        />
      </Group>
    </Screen>
  );
}
