import { StackActions, useNavigation } from '@react-navigation/native';

import { CheckInForm } from '@/components/health/CheckInForm';
import { useAppStore } from '@/hooks/useAppStore';
import { openFollowUps } from '@/services/health/record/answers';
import { selectAnswers, selectBlocked, selectUrgency } from '@/store/slices/health';

export function CheckInScreen() {
  const navigation = useNavigation();
  const store = useAppStore();

  function onwards(reported: boolean) {
    const state = store.getState();
    const ids = openFollowUps(selectAnswers(state));
    if (selectBlocked(state) && reported) {
      return ids.length > 0 && selectUrgency(state) !== 'emergency'
        ? StackActions.replace('Question', { ids })
        : StackActions.replace('Doctor');
    }
    return StackActions.pop();
  }

  return <CheckInForm onDone={(reported) => navigation.dispatch(onwards(reported))} />;
}
