import { Screen } from '@/components/common';

export function PreventionScreen() {
  return <Screen title="Prevention">{null}</Screen>;
}
