import { useNavigation } from '@react-navigation/native';

import { Button, Notice, Pill } from '@/components/common';
import { MeasureCard } from '@/components/health/MeasureCard';
import { blocks } from '@/services/health/urgency';
import { habitFor, offerOf } from '@/services/plan/habits';
import type { PlanStanding } from '@/services/plan/standing';
import { bookingWith } from '@/services/plan/visits';
import { dayPhrase } from '@/services/plan/words';
import { dismissMeasure } from '@/store/slices/health';
import { bookVisit } from '@/store/slices/plan/visits';
import type { Measure } from '@/types/finding';
import { clinicianSchema } from '@/types/plan';

import { AddToPlan } from './AddToPlan';
import { usePlanAction } from './usePlanAction';

/** A measure's card, with what can be done about it. */
export function PlannedMeasure({
  measure,
  standing,
}: {
  measure: Measure;
  standing: PlanStanding;
}) {
  const navigation = useNavigation();
  const { save, error } = usePlanAction();
  const { plan, person, paused } = standing;
  const offer = offerOf(measure, person);
  const habit = habitFor(plan, offer ?? measure);
  const clinician = paused ? undefined : clinicianSchema.safeParse(measure.visit).data;
  const booking = bookingWith(plan, clinician);
  const isTakenUp = booking !== undefined || habit?.endedAt === null;

  const named = (label: string) => ({ label, spokenLabel: `${label}: ${measure.title}` });
  const open = (screen: 'Visit' | 'VisitDone') => () =>
    clinician && navigation.navigate(screen, { clinician });
  const status = booking
    ? `Booked ${
        booking.day ? dayPhrase(booking.day, person.now).replace(/^(on )?/, 'for ') : ''
      }`.trim()
    : habit?.endedAt
    ? 'Tried before'
    : undefined;

  return (
    <>
      <MeasureCard measure={measure} status={status}>
        {offer && <AddToPlan offer={offer} small />}
        {clinician && (
          <>
            {booking ? (
              <Pill {...named('Get ready')} onPress={open('Visit')} />
            ) : (
              <Pill
                {...named('I have booked')}
                onPress={() => save(bookVisit(clinician), open('Visit'))}
              />
            )}
            <Pill {...named('I have been')} onPress={open('VisitDone')} />
          </>
        )}
        {!blocks(measure.urgency) && !isTakenUp && (
          <Button
            variant="link"
            {...named('Dismiss')}
            onPress={() => save(dismissMeasure(measure))}
          />
        )}
      </MeasureCard>
      <Notice tint="danger">{error}</Notice>
    </>
  );
}
