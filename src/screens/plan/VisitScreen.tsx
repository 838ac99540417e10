import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import { Button, Group, Loading, Row, Screen } from '@/components/common';
import { ConfirmDelete } from '@/components/common/ConfirmDelete';
import { PausedNotice } from '@/components/health/PausedNotice';
import { DayStep } from '@/components/plan/DayStep';
import { usePlanAction } from '@/components/plan/usePlanAction';
import { VisitQuestions } from '@/components/plan/VisitQuestions';
import { withPlan, type PlanProps } from '@/components/plan/withPlan';
import { useAppDispatch } from '@/hooks/store';
import { bookingWith } from '@/services/plan/visits';
import { visitTitle } from '@/services/plan/words';
import { changeVisit, deleteVisit } from '@/store/slices/plan/visits';
import type { Appointment, Clinician } from '@/types/plan';

const TITLE = 'Your visit';

/** A booked visit: its day, the report, and the questions to take. */
function Booking({ booking, today }: { booking: Appointment; today: string }) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { save, error } = usePlanAction();
  const { id, clinician, day } = booking;
  const [doing, setDoing] = useState<'day' | 'cancel' | null>(day ? null : 'day');
  const close = () => setDoing(null);

  if (doing === 'day') {
    return (
      <DayStep
        question="When is it?"
        first={day && day > today ? day : today}
        min={today}
        error={error}
        skip={day ? undefined : 'I do not know yet'}
        onChoose={(chosen) => save(changeVisit(id, { day: chosen }), close)}
        onClose={close}
      />
    );
  }
  return (
    <Screen
      title={TITLE}
      scrollKey={id}
      footer={
        day && day <= today ? (
          <Button
            label="I have been"
            onPress={() => navigation.navigate('VisitDone', { clinician })}
          />
        ) : (
          <Button label="Done" onPress={navigation.goBack} />
        )
      }
    >
      <PausedNotice />
      <Group>
        <Row
          icon="calendar-check-outline"
          label={visitTitle(booking, today)}
          value={day ? 'Change the day' : 'Add the day'}
          onPress={() => setDoing('day')}
        />
        <Row
          icon="file-pdf-box"
          label="Take your report"
          value="It has your pain, what you have tried, and these questions"
          onPress={() => navigation.navigate('Report')}
        />
      </Group>
      <VisitQuestions booking={booking} />
      {!(day && day <= today) && (
        <Button
          variant="link"
          label="I have been"
          onPress={() => navigation.navigate('VisitDone', { clinician })}
        />
      )}
      <Button
        variant="link"
        label="It is no longer booked"
        onPress={() => setDoing('cancel')}
      />
      {doing === 'cancel' && (
        <ConfirmDelete
          title="Remove this visit?"
          message="Its questions go too. This does not cancel it with the clinic."
          label="Remove it"
          onDelete={() => dispatch(deleteVisit(id)).then(navigation.goBack)}
          onClose={close}
        />
      )}
    </Screen>
  );
}

type Props = StaticScreenProps<{ clinician: Clinician }>;

export const VisitScreen = withPlan<Props>(
  TITLE,
  ({ route, standing, today }: Props & PlanProps) => {
    const booking = bookingWith(standing.plan, route.params.clinician);
    return booking ? (
      <Booking booking={booking} today={today} />
    ) : (
      <Screen title={TITLE}>
        <Loading label="Opening your visit" />
      </Screen>
    );
  }
);
