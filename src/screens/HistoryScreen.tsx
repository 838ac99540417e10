import { Screen } from '@/components/common';

export function HistoryScreen() {
  return <Screen title="History">{null}</Screen>;
}
