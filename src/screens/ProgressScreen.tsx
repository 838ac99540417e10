import { Screen } from '@/components/common';
import { PreventionGate } from '@/components/progress/PreventionGate';

export function ProgressScreen() {
  return (
    <Screen title="Progress">
      <PreventionGate />
    </Screen>
  );
}
