import { Screen } from '@/components/common';

export function ReportScreen() {
  return <Screen title="Report">{null}</Screen>;
}
