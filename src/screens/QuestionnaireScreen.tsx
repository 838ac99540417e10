import { useNavigation } from '@react-navigation/native';

import { QuestionFlow } from '@/components/health/QuestionFlow';
import { QUESTIONNAIRE } from '@/config/health/steps';

export function QuestionnaireScreen() {
  const navigation = useNavigation();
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
