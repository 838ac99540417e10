import { nanoid } from '@reduxjs/toolkit';

import { dropFromPlan, putAppointment } from '@/platform/database/tables/plan';
import { questionsFor } from '@/services/plan/questions';
import { aboutOf, bookingWith, findingsWith } from '@/services/plan/visits';
import type { Finding } from '@/types/finding';
import type { Person } from '@/types/person';
import type { Appointment, Clinician, VisitStory } from '@/types/plan';
import type { Stamp } from '@/types/time';
import { daysBetween } from '@/utils/dates';

import { changePlan, withId } from './standing';

function newBooking(
  clinician: Clinician,
  findings: Finding[],
  person: Person,
  now: Stamp
): Appointment {
  return {
    id: nanoid(),
    clinician,
    day: null,
    bookedAt: now,
    doneAt: null,
    about: aboutOf(findings, person),
    questions: questionsFor(clinician, findings, person),
    results: [],
    note: '',
  };
}

export const bookVisit = (clinician: Clinician) =>
  changePlan(({ plan, measures, person }, now) =>
    bookingWith(plan, clinician)
      ? []
      : [
          putAppointment(
            newBooking(clinician, findingsWith(measures, clinician), person, now)
          ),
        ]
  );

export const changeVisit = (
  id: string,
  change: Partial<Pick<Appointment, keyof VisitStory | 'questions'>>
) =>
  changePlan(({ plan }) =>
    withId(plan.appointments, id).map((visit) => putAppointment({ ...visit, ...change }))
  );

/** Closes the booking with that clinician, or records a visit that was never booked here. */
export const finishVisit = (clinician: Clinician, story: VisitStory) =>
  changePlan(({ plan, measures, person }, now) => {
    // Told days later, the visit cannot have covered what may have come up since.
    const isLate = daysBetween(story.day, now) > 1;
    const findings = findingsWith(measures, clinician).filter(
      ({ worsening }) => !(isLate && worsening)
    );
    const booking =
      bookingWith(plan, clinician) ?? newBooking(clinician, findings, person, now);
    const about = isLate ? booking.about : aboutOf(findings, person, booking.about);
    return [putAppointment({ ...booking, ...story, about, doneAt: now })];
  });

export const deleteVisit = (id: string) =>
  changePlan(() => [dropFromPlan('Appointment', id)]);
