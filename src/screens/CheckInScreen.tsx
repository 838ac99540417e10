import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { CheckInForm } from '@/components/health/CheckInForm';
import { useAppDispatch } from '@/hooks/store';
import { useAppStore } from '@/hooks/useAppStore';
import { openSteps } from '@/services/health/record/openQuestions';
import {
  askForCheckIn,
  selectAnswers,
  selectBlocked,
  selectUrgency,
} from '@/store/slices/health';

export function CheckInScreen() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const store = useAppStore();

  // However it was opened, going back leaves it owed. The form reports a failing disk.
  useEffect(() => void dispatch(askForCheckIn()).catch(() => undefined), [dispatch]);

  function onwards(reported: boolean) {
    const state = store.getState();
    const flagged = selectBlocked(state) && reported;
    const steps = openSteps(selectAnswers(state));
    if (steps.length > 0 && selectUrgency(state) !== 'emergency') {
      return StackActions.replace('Question', { steps, flagged });
    }
    return flagged ? StackActions.replace('Doctor') : StackActions.pop();
  }

  return <CheckInForm onDone={(reported) => navigation.dispatch(onwards(reported))} />;
}
