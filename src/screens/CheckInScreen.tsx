import { Screen } from '@/components/common';

export function CheckInScreen() {
  return <Screen title="CheckIn">{null}</Screen>;
}
