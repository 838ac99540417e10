import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { Button, Screen, Text } from '@/components/common';
import { CheckInForm } from '@/components/health/CheckInForm';
import { MeasureCard } from '@/components/health/MeasureCard';
import { QuestionFlow } from '@/components/health/QuestionFlow';
import { useAppDispatch } from '@/hooks/store';
import { useAppStore } from '@/hooks/useAppStore';
import { adviceAfter, stepsAfter } from '@/services/health/record/afterCheckIn';
import {
  askForCheckIn,
  selectBlocked,
  selectLife,
  selectMeasures,
  selectUrgency,
} from '@/store/slices/health';
import type { Measure } from '@/types/finding';
import type { Step } from '@/types/question';

/** The ticks, then any questions that they open, then any advice that they bring. */
export function CheckInScreen() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const [before] = useState(() => selectMeasures(store.getState()));
  const [asking, setAsking] = useState<{ steps: Step[]; reported: boolean }>();
  const [advice, setAdvice] = useState<Measure[]>();

  // However it was opened, going back leaves it owed. The form reports a failing disk.
  useEffect(() => {
    dispatch(askForCheckIn()).catch(() => undefined);
  }, [dispatch]);

  function advise(reported: boolean) {
    const state = store.getState();
    if (selectBlocked(state)) {
      return navigation.dispatch(
        reported ? StackActions.replace('Doctor') : StackActions.pop()
      );
    }
    const news = reported ? adviceAfter(before, selectMeasures(state)) : [];
    return news.length > 0 ? setAdvice(news) : navigation.goBack();
  }

  function ask(reported: boolean) {
    const state = store.getState();
    const steps = stepsAfter(selectLife(state), selectUrgency(state), reported);
    return steps.length > 0 ? setAsking({ steps, reported }) : advise(reported);
  }

  if (advice) {
    return (
      <Screen title="Before you exercise">
        <Text>This follows from what you just told us.</Text>
        {advice.map((measure) => (
          <MeasureCard key={measure.code} measure={measure} />
        ))}
        <Button label="I have read this" onPress={navigation.goBack} />
      </Screen>
    );
  }
  return asking ? (
    <QuestionFlow
      title="Your health"
      steps={asking.steps}
      onDone={(flagged) => advise(flagged || asking.reported)}
    />
  ) : (
    <CheckInForm onDone={ask} />
  );
}
