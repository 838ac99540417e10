import { Screen } from '@/components/common';

export function QuestionnaireScreen() {
  return <Screen title="Questionnaire">{null}</Screen>;
}
