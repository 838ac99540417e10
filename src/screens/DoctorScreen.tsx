import { useNavigation } from '@react-navigation/native';

import {
  Button,
  EmptyState,
  Group,
  Notice,
  Row,
  Screen,
  Text,
} from '@/components/common';
import { ClearanceForm } from '@/components/health/ClearanceForm';
import { EmergencyCall } from '@/components/health/EmergencyCall';
import { InDoubt } from '@/components/health/InDoubt';
import { MeasureCard } from '@/components/health/MeasureCard';
import { pauseWords } from '@/components/health/pauseWords';
import { SeenSince } from '@/components/health/SeenSince';
import { WrongAnswer } from '@/components/health/WrongAnswer';
import { URGENCY_WORDS } from '@/config/health/urgency';
import { useAppSelector } from '@/hooks/store';
import { openFollowUps } from '@/services/health/record/openQuestions';
import { blocks, highestUrgency } from '@/services/health/urgency';
import {
  selectAnswers,
  selectCausesInDoubt,
  selectFlags,
  selectIsFirstRun,
  selectMeasures,
  selectQuestionnaireDone,
} from '@/store/slices/health';
import { uncapitalise } from '@/utils/text';

export function DoctorScreen() {
  const navigation = useNavigation();
  const flags = useAppSelector(selectFlags);
  const done = useAppSelector(selectQuestionnaireDone);
  const ids = openFollowUps(useAppSelector(selectAnswers));
  const urgent = useAppSelector(selectMeasures).filter(({ urgency }) => blocks(urgency));
  const inDoubt = useAppSelector(selectCausesInDoubt).length > 0;
  const emergency = urgent[0]?.urgency === 'emergency';
  const words = pauseWords(urgent, useAppSelector(selectIsFirstRun));

  if (urgent.length === 0) {
    return (
      <Screen title="You can carry on">
        <EmptyState
          icon="check-circle-outline"
          title="Exercise is no longer paused"
          message="Start gently. If anything is new or gets worse, stop and tell us from the Today screen."
          action={{ label: 'Continue', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  if (flags.length === 0 && inDoubt) {
    return (
      <Screen title="One more question">
        <Text>You told us this a while ago. With your pain now, it matters.</Text>
        <InDoubt />
        <Notice>{`If it is still true: ${uncapitalise(
          URGENCY_WORDS[highestUrgency(urgent)].action
        )}. Exercise is paused until you answer.`}</Notice>
      </Screen>
    );
  }
  return (
    <Screen
      title={words.title}
      help={words.help}
      scrollKey={urgent[0]?.urgency}
      footer={
        !done && (
          <Button
            variant={emergency ? 'link' : 'filled'}
            label="Carry on with the questions"
            onPress={navigation.goBack}
          />
        )
      }
    >
      <EmergencyCall />
      <InDoubt />
      <SeenSince flags={flags} />
      {done && !emergency && ids.length > 0 && (
        <Notice
          action={{
            label: 'Answer now',
            onPress: () => navigation.navigate('Question', { ids }),
          }}
        >
          A little more detail will show how soon you should be seen.
        </Notice>
      )}
      {urgent.map((measure) => (
        <MeasureCard key={measure.code} measure={measure} />
      ))}
      <Text tone="secondary">{words.paused}</Text>
      <ClearanceForm key={flags.map(({ id }) => id).join()} flags={flags} />
      <WrongAnswer flags={flags} />
      <Group title="In the meantime">
        {done && (
          <Row
            icon="human"
            label="Mark my pain on the map"
            onPress={() => navigation.navigate('PainMap', undefined, { pop: true })}
          />
        )}
        <Row
          icon="clipboard-pulse-outline"
          label="See my measures"
          onPress={() => navigation.navigate('Measures', undefined, { pop: true })}
        />
        <Row
          icon="file-pdf-box"
          label="Make a PDF for the doctor"
          onPress={() => navigation.navigate('Report')}
        />
      </Group>
    </Screen>
  );
}
