import { createSelector } from '@reduxjs/toolkit';

import { findingsFor } from '@/services/health/assess';
import { excludedTags } from '@/services/health/exclusions';
import { answersToReconfirm, isCheckInDue } from '@/services/health/record/checkIn';
import { measuresOf } from '@/services/health/record/measures';
import {
  inputOf,
  watchedPains,
  withSigns,
  type Present,
} from '@/services/health/record/record';
import { flagReport } from '@/services/health/record/report';
import type { HealthRecord } from '@/types/healthRecord';

import type { RootState } from '../../types';

export const selectRecord = (state: RootState) => state.health.record;
export const selectAnswers = (state: RootState) => selectRecord(state).answers;
export const selectFlags = (state: RootState) => selectRecord(state).flags;
export const selectClearances = (state: RootState) => selectRecord(state).clearances;
export const selectQuestionnaireDone = (state: RootState) =>
  selectRecord(state).completedAt !== null;

/** The entry and the programme as they stand at `now`. */
export function presentAt(
  state: Pick<RootState, 'pain' | 'programme'>,
  record: HealthRecord,
  now: Date
): Present {
  const { active, feedback } = state.programme;
  return {
    now,
    pains: watchedPains(record, state.pain.latest, active?.pains ?? [], now),
    feedback: feedback.filter(({ programmeId }) => programmeId === active?.id),
  };
}

export const selectPresent = createSelector(
  [
    (state: RootState) => state.pain,
    (state: RootState) => state.programme,
    (state: RootState) => state.health,
  ],
  (pain, programme, { record, time }) =>
    presentAt({ pain, programme }, record, new Date(time))
);

/** The pains on the map or in the programme, as they stand today, with their signs. */
export const selectSignedPains = createSelector(
  [selectRecord, selectPresent],
  (record, { pains }) => withSigns(record, pains)
);

const selectAssessment = createSelector(
  [selectRecord, selectPresent],
  (record, present) => measuresOf(record, findingsFor(inputOf(record, present)))
);

/** The one rule under every screen: while true, no programme is made or played. */
export const selectBlocked = (state: RootState) => selectAssessment(state).blocked;
export const selectUrgency = (state: RootState) => selectAssessment(state).urgency;
/** Most urgent first, without those dismissed or cleared. */
export const selectMeasures = (state: RootState) => selectAssessment(state).measures;
export const selectDismissed = (state: RootState) => selectAssessment(state).dismissed;

export function selectCheckInDue(state: RootState, now = selectPresent(state).now) {
  const { pains, feedback } = selectPresent(state);
  // No check-in could ever come after a feedback that a wrong clock dated in the future.
  const past = feedback.filter(({ createdAt }) => createdAt <= now.toISOString());
  return isCheckInDue(selectRecord(state), { pains, feedback: past, now });
}

export const selectAnswersToReconfirm = createSelector(
  [selectRecord, selectPresent],
  (record, { now }) => answersToReconfirm(record, now)
);

export const selectExcludedTags = createSelector(
  [selectAnswers, selectSignedPains],
  excludedTags
);

export const selectFlagReport = createSelector([selectRecord], flagReport);
