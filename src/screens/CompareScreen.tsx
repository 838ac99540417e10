import { Screen } from '@/components/common';

export function CompareScreen() {
  return <Screen title="Compare">{null}</Screen>;
}
