import { Screen } from '@/components/common';

export function TodayScreen() {
  return <Screen title="Today">{null}</Screen>;
}
