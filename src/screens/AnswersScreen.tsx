import { Screen } from '@/components/common';

export function AnswersScreen() {
  return <Screen title="Answers">{null}</Screen>;
}
