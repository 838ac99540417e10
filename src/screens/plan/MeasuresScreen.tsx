import { useNavigation } from '@react-navigation/native';

import { Group, Row, Screen } from '@/components/common';
import { DeeperQuestions } from '@/components/health/DeeperQuestions';
import { EmergencyCall } from '@/components/health/EmergencyCall';
import { InDoubt } from '@/components/health/InDoubt';
import { MeasureCard } from '@/components/health/MeasureCard';
import { ClearedMeasures, DismissedMeasures } from '@/components/health/PastMeasures';
import { PausedNotice } from '@/components/health/PausedNotice';
import { PatternCards } from '@/components/patterns/PatternCards';
import { MeasureList } from '@/components/plan/MeasureList';
import { Unread } from '@/components/plan/Unread';
import { useAppSelector } from '@/hooks/store';
import { usePlan } from '@/hooks/usePlan';
import { selectDismissed, selectMeasures } from '@/store/slices/health';

export function MeasuresScreen() {
  const navigation = useNavigation();
  const { standing, ...reading } = usePlan();
  const fromRules = useAppSelector(selectMeasures);
  const dismissed = useAppSelector(selectDismissed);
  return (
    <Screen
      title="Measures"
      help="These are next steps worked out from your own answers, with the most urgent first. They are not a diagnosis. A card that you dismiss comes back if what is behind it gets worse."
    >
      <EmergencyCall />
      <InDoubt />
      <PausedNotice />
      <Unread {...reading} />
      {standing ? (
        <MeasureList standing={standing} />
      ) : (
        // A plan that cannot be read must not hide the advice.
        reading.error &&
        fromRules.map((measure) => <MeasureCard key={measure.code} measure={measure} />)
      )}
      <PatternCards />
      <Group>
        <Row
          icon="flag-outline"
          label="Your plan and goals"
          onPress={() => navigation.navigate('Plan', undefined, { pop: true })}
        />
      </Group>
      <DeeperQuestions />
      <Group title="Your answers">
        <Row
          icon="clipboard-text-outline"
          label="Review or change my answers"
          onPress={() => navigation.navigate('Answers')}
        />
        <Row
          icon="alert-circle-outline"
          label="Something new or worse?"
          onPress={() => navigation.navigate('CheckIn')}
        />
      </Group>
      <DismissedMeasures measures={[...(standing?.dismissed ?? []), ...dismissed]} />
      <ClearedMeasures />
    </Screen>
  );
}
