import { movementsOf } from '@/services/programme/hurts';
import {
  highestIntensity,
  isSafe,
  summaryOf,
  type Needs,
} from '@/services/programme/needs';
import { needsFor, startingLevel } from '@/services/programme/person';
import type { Programme } from '@/types/programme';
import { PlainError } from '@/utils/errors';

import type { RootState } from '../types';
import { selectBlocked, selectPains } from './health';
import { selectLastFeedback, selectLastTried } from './programme';
import { needsOf, personOf, refuseIfBlocked } from './programmeSteps';

/** What a programme for the map starts from. */
export function basisOf(state: RootState) {
  refuseIfBlocked(state);
  const mapped = selectPains(state);
  if (mapped.length === 0) {
    throw new PlainError('Map your pain first.');
  }
  const pains = summaryOf(mapped);
  const person = personOf(state);
  const { active, draft } = state.programme;
  const earned = active && selectLastFeedback(state) ? active : undefined;
  const needs = needsFor(
    person,
    pains,
    startingLevel({ ...person, pains: mapped }, earned)
  );
  return {
    pains,
    startPain: highestIntensity(pains),
    intensityLevel: needs.level,
    leftOut: (draft ?? active)?.leftOut ?? [],
    shapedBy: needs.pains
      .map(({ pattern, triggers, isHealing }) => [pattern, triggers, isHealing])
      .join(' '),
  };
}

/** A fresh list also does without whatever hurt in the last session. */
export function draftNeedsOf(state: RootState): Needs {
  const needs = needsOf(state, basisOf(state));
  const session = selectLastTried(state);
  const feedback = selectLastFeedback(state);
  const said = feedback?.sessionId === session?.id ? feedback : session;
  const sore = session?.exercises.filter(({ id }) => said?.hurtExerciseIds.includes(id));
  return { ...needs, avoid: movementsOf(sore ?? []).concat(needs.avoid ?? []) };
}

/** Whether a draft still suits the map and answers. */
export function fits(draft: Programme, state: RootState) {
  const basis = basisOf(state);
  const needs = draftNeedsOf(state);
  return (
    draft.intensityLevel === basis.intensityLevel &&
    draft.shapedBy === basis.shapedBy &&
    JSON.stringify(draft.pains) === JSON.stringify(basis.pains) &&
    draft.exercises.every((exercise) => isSafe(exercise, needs))
  );
}

export function selectFittingDraft(state: RootState) {
  const { draft } = state.programme;
  return draft &&
    selectPains(state).length > 0 &&
    !selectBlocked(state) &&
    fits(draft, state)
    ? draft
    : null;
}
