import { Screen } from '@/components/common';

export function DoctorScreen() {
  return <Screen title="Doctor">{null}</Screen>;
}
