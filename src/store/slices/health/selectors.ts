import { createSelector } from '@reduxjs/toolkit';

import { excludedTags } from '@/services/health/exclusions';
import { causesToReconfirm, isCheckInDue } from '@/services/health/record/checkInDue';
import { personNow } from '@/services/health/record/person';
import { flagReport } from '@/services/health/record/report';
import { standingOf } from '@/services/health/record/standing';
import { overlaps } from '@/services/pain/places';
import type { Life } from '@/types/person';
import { daysBetween, stampOf } from '@/utils/dates';

import type { RootState } from '../../types';

export const selectRecord = (state: RootState) => state.health.record;
export const selectAnswers = (state: RootState) => selectRecord(state).answers;
export const selectFlags = (state: RootState) => selectRecord(state).flags;
export const selectClearances = (state: RootState) => selectRecord(state).clearances;
export const selectQuestionnaireDone = (state: RootState) =>
  selectRecord(state).completedAt !== null;

/** The day of the first questions, before any programme. */
export function selectIsFirstRun({ health: { record, now }, programme }: RootState) {
  return !programme.active && daysBetween(record.completedAt ?? now, now) < 1;
}

export const selectLife = createSelector(
  [
    (state: RootState) => state.health,
    (state: RootState) => state.programme.feedback,
    (state: RootState) => state.programme.active?.id,
  ],
  (health, feedback, activeId): Life => ({
    ...health,
    feedback: feedback.filter(({ programmeId }) => programmeId === activeId),
  })
);

export const selectPerson = createSelector([selectLife], personNow);

/** The pains on the map, as they stand today, with their signs. */
export const selectPains = (state: RootState) => selectPerson(state).pains;

/** Those, then any that has left the map while the programme still exercises its place. */
export const selectExercisedPains = createSelector(
  [selectPerson, (state: RootState) => state.programme.active?.pains],
  ({ pains, endedPains }, exercised = []) => [
    ...pains,
    ...endedPains.filter(
      (ended) =>
        exercised.some((place) => overlaps(place, ended)) &&
        !pains.some((pain) => overlaps(pain, ended))
    ),
  ]
);

const selectStanding = createSelector([selectLife, selectPerson], standingOf);

/** The one rule under every screen: while true, no programme is made or played. */
export const selectBlocked = (state: RootState) => selectStanding(state).blocked;
export const selectUrgency = (state: RootState) => selectStanding(state).urgency;
/** Most urgent first, without those dismissed or cleared. */
export const selectMeasures = (state: RootState) => selectStanding(state).measures;
export const selectDismissed = (state: RootState) => selectStanding(state).dismissed;
export const selectIsDismissed = (state: RootState) => selectStanding(state).isDismissed;
export const selectCausesInDoubt = (state: RootState) => selectStanding(state).inDoubt;

export const selectCausesToReconfirm = createSelector(
  [selectLife, selectStanding],
  causesToReconfirm
);

/** A screen may have been open since the record was last looked at, so it takes the time. */
export const selectCheckInDue = (state: RootState, now?: Date) =>
  now
    ? isCheckInDue({ ...selectLife(state), now: stampOf(now) })
    : isCheckInDue(selectLife(state), selectCausesToReconfirm(state));

export const selectExcludedTags = createSelector(
  [selectPerson, selectExercisedPains],
  ({ answers, signs }, pains) => excludedTags(answers, pains, signs)
);

export const selectFlagReport = createSelector([selectRecord], flagReport);
