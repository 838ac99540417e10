import { Screen } from '@/components/common';

export function SettingsScreen() {
  return <Screen title="Settings">{null}</Screen>;
}
