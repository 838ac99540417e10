import { useNavigation } from '@react-navigation/native';

import { Row } from '@/components/common';
import { bookingTitle } from '@/services/plan/words';
import type { Appointment } from '@/types/plan';

export function BookingRow({ booking, today }: { booking: Appointment; today: string }) {
  const navigation = useNavigation();
  const { clinician, day } = booking;
  return (
    <Row
      icon="calendar-check-outline"
      label={bookingTitle(booking, today)}
      value={
        day && day < today ? 'How did it go?' : 'Your report and questions are ready'
      }
      onPress={() => navigation.navigate('Visit', { clinician })}
    />
  );
}
