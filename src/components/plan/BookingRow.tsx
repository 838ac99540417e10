import { useNavigation } from '@react-navigation/native';

import { Row } from '@/components/common';
import { findingsWith } from '@/services/plan/visits';
import { visitTitle } from '@/services/plan/words';
import type { Measure } from '@/types/finding';
import type { Appointment } from '@/types/plan';

interface Props {
  booking: Appointment;
  measures: Measure[];
  today: string;
}

function noteOn({ booking: { clinician, day, about }, measures, today }: Props) {
  if (day && day < today) {
    return 'How did it go?';
  }
  const hasWorsened = findingsWith(measures, clinician).some(
    ({ code, worsening }) => worsening && !about.codes.includes(code)
  );
  return hasWorsened && day !== today
    ? 'You have got worse since you booked. Ask to be seen sooner.'
    : 'Your report and questions are ready';
}

export function BookingRow(props: Props) {
  const { booking, today } = props;
  const navigation = useNavigation();
  return (
    <Row
      icon="calendar-check-outline"
      label={visitTitle(booking, today)}
      value={noteOn(props)}
      onPress={() => navigation.navigate('Visit', { clinician: booking.clinician })}
    />
  );
}
