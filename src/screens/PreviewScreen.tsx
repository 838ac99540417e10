import { Screen } from '@/components/common';

export function PreviewScreen() {
  return <Screen title="Preview">{null}</Screen>;
}
