import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { QuestionFlow } from '@/components/health/QuestionFlow';
import { QUESTIONNAIRE } from '@/config/health/steps';
import { useAppStore } from '@/hooks/useAppStore';
import { selectUrgency } from '@/store/slices/health';

export function QuestionnaireScreen() {
  const navigation = useNavigation();
  const store = useAppStore();
  // The app may have been closed in the middle of an emergency.
  useEffect(() => {
    if (selectUrgency(store.getState()) === 'emergency') {
      navigation.navigate('Doctor');
    }
  }, [navigation, store]);

  return (
    <QuestionFlow
      title="Your health"
      steps={QUESTIONNAIRE}
      resume
      onDone={(flagged) => {
        navigation.reset({
          routes: [{ name: 'Tabs' }, { name: 'PainMap', params: { firstRun: true } }],
        });
        if (flagged) {
          navigation.navigate('Doctor');
        }
      }}
    />
  );
}
