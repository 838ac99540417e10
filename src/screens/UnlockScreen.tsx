import { Screen } from '@/components/common';

export function UnlockScreen() {
  return <Screen title="Unlock">{null}</Screen>;
}
