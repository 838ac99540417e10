import { Screen } from '@/components/common';

export function MeasuresScreen() {
  return <Screen title="Measures">{null}</Screen>;
}
