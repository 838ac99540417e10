import { Screen } from '@/components/common';

export function PrivacyScreen() {
  return <Screen title="Privacy">{null}</Screen>;
}
