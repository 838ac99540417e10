import { Screen } from '@/components/common';

export function FeedbackScreen() {
  return <Screen title="Feedback">{null}</Screen>;
}
