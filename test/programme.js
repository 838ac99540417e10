// Lays down a programme and its sessions with the app's own thunks.
import { submitFeedback } from '../src/store/slices/feedback';
import { acceptDraft, prepareDraft } from '../src/store/slices/generation';
import { checkIn, selectCheckInDue } from '../src/store/slices/health';
import {
  recordExercise,
  selectSessionExercises,
  startSession,
} from '../src/store/slices/session';
import { signedInStore } from './app';
import { answerQuestionnaire } from './health';
import { aPain } from './pain';
import { mapPains } from './record';

const painIn = (regionCode, more) => aPain({ regionCode, ...more });

/** Someone who has answered the questionnaire and mapped these pains. */
async function storeWithPain({ pains = [painIn('lower-back')], answers, unlocked } = {}) {
  const store = await signedInStore({ unlocked });
  await answerQuestionnaire(store, answers);
  await store.dispatch(mapPains(pains));
  return store;
}

async function storeWithProgramme(person) {
  const store = await storeWithPain(person);
  await store.dispatch(prepareDraft());
  await store.dispatch(acceptDraft());
  return store;
}

/** Starts a session. `outcomeAt(index)` gives each outcome, or nothing to stop there. */
async function playSession(store, outcomeAt = () => 'completed') {
  if (selectCheckInDue(store.getState(), new Date())) {
    await store.dispatch(checkIn());
  }
  await store.dispatch(startSession());
  for (const [index, { id }] of selectSessionExercises(store.getState()).entries()) {
    if (outcomeAt(index)) {
      await store.dispatch(recordExercise({ exerciseId: id, outcome: outcomeAt(index) }));
    }
  }
}

const giveFeedback = (store, answers = {}) =>
  store.dispatch(
    submitFeedback({ painNow: 4, effort: 'right', hurtExerciseIds: [], ...answers })
  );

export { giveFeedback, painIn, playSession, storeWithPain, storeWithProgramme };
