import { nanoid } from '@reduxjs/toolkit';

import { dropFromPlan, putAppointment } from '@/platform/database/tables/plan';
import { questionsFor } from '@/services/plan/questions';
import type { PlanStanding } from '@/services/plan/standing';
import { aboutOf, bookingWith, findingsWith } from '@/services/plan/visits';
import type { Appointment, Clinician, VisitStory } from '@/types/plan';
import type { Stamp } from '@/types/time';
import { daysBetween } from '@/utils/dates';

import { changePlan, withId } from './standing';

function newBooking(
  clinician: Clinician,
  { measures, person }: PlanStanding,
  now: Stamp
): Appointment {
  const findings = findingsWith(measures, clinician);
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
  changePlan((standing, now) =>
    bookingWith(standing.plan, clinician)
      ? []
      : [putAppointment(newBooking(clinician, standing, now))]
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
  changePlan((standing, now) => {
    const { plan, measures, person } = standing;
    const booking = bookingWith(plan, clinician) ?? newBooking(clinician, standing, now);
    // Told days later, the visit cannot have covered what may have come up since.
    const about =
      daysBetween(story.day, now) > 1
        ? booking.about
        : aboutOf(findingsWith(measures, clinician), person, booking.about);
    return [putAppointment({ ...booking, ...story, about, doneAt: now })];
  });

export const deleteVisit = (id: string) =>
  changePlan(() => [dropFromPlan('Appointment', id)]);
