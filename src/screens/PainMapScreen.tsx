import { Screen } from '@/components/common';

export function PainMapScreen() {
  return <Screen title="PainMap">{null}</Screen>;
}
