import { Screen } from '@/components/common';

export function PlayerScreen() {
  return <Screen title="Player">{null}</Screen>;
}
