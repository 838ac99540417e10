import { Screen } from '@/components/common';

export function CauseQuestionsScreen() {
  return <Screen title="CauseQuestions">{null}</Screen>;
}
