import { Screen } from '@/components/common';

export function ProgressScreen() {
  return <Screen title="Progress">{null}</Screen>;
}
