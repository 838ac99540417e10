import { useNavigation } from '@react-navigation/native';

import { Button, EmptyState, Group, Notice, Row, Screen } from '@/components/common';
import { DeeperQuestions } from '@/components/health/DeeperQuestions';
import { EmergencyCall } from '@/components/health/EmergencyCall';
import { MeasureCard } from '@/components/health/MeasureCard';
import { ClearedMeasures, DismissedMeasures } from '@/components/health/PastMeasures';
import { PausedNotice } from '@/components/health/PausedNotice';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useAction } from '@/hooks/useAction';
import { blocks } from '@/services/health/urgency';
import { dismissMeasure, selectMeasures } from '@/store/slices/health';

export function MeasuresScreen() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const measures = useAppSelector(selectMeasures);
  const { run, error } = useAction();
  return (
    <Screen
      title="Measures"
      help="These are next steps worked out from your own answers, with the most urgent first. They are not a diagnosis. A card that you dismiss comes back if the answer behind it changes."
      footer={error && <Notice tint="danger">{error}</Notice>}
    >
      <EmergencyCall />
      <PausedNotice />
      {measures.map((measure) => (
        <MeasureCard key={measure.code} measure={measure}>
          {!blocks(measure.urgency) && (
            <Button
              variant="link"
              label="Dismiss"
              spokenLabel={`Dismiss: ${measure.title}`}
              onPress={() => run(() => dispatch(dismissMeasure(measure)))}
            />
          )}
        </MeasureCard>
      ))}
      {measures.length === 0 && (
        <EmptyState
          icon="shield-check-outline"
          title="Nothing extra to do just now"
          message="If your pain or your health changes, update your answers and look again."
        />
      )}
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
      <DismissedMeasures />
      <ClearedMeasures />
    </Screen>
  );
}
