// A whole journey as a list of saves, and the means to break the device under it.
import { resumeAccount } from '../src/store/auth';
import { submitFeedback } from '../src/store/slices/feedback';
import {
  acceptDraft,
  prepareDraft,
  regenerateDraft,
} from '../src/store/slices/generation';
import {
  checkIn,
  confirmClearance,
  dismissMeasure,
  saveAnswers,
  selectFlags,
  selectMeasures,
} from '../src/store/slices/health';
import {
  recordExercise,
  selectCurrentExercise,
  selectSessionExercises,
  startSession,
} from '../src/store/slices/session';
import { purchaseUnlock } from '../src/store/slices/unlock';
import { healthRecordSchema } from '../src/types/healthRecord';
import { device } from './device';
import { answerQuestionnaire } from './health';
import { aPain } from './pain';
import { deleteNewestFact, mapPains, markPain } from './record';

const BACK = aPain({ note: 'Worse après ski <b>&</b>', triggers: ['sitting'] });
const CALF = aPain({ regionCode: 'calf', intensity: 3 });

const step = (name, thunkFor) => [
  name,
  (store) => store.dispatch(thunkFor(store.getState())),
];
const exercise = (outcome) =>
  step(`an exercise, ${outcome}`, (state) =>
    recordExercise({ exerciseId: selectCurrentExercise(state).id, outcome })
  );

/** Pairs of a name and `run(store)`. Each is one thing that the person saves. */
const JOURNEY = [
  ['the answers', (store) => answerQuestionnaire(store)],
  step('a changed answer', () => saveAnswers({ sleep: 'poor' })),
  step('the unlock', () => purchaseUnlock('test-unlock')),
  step('an urgent sign', () => markPain(CALF, ['swollen', 'hot-or-red'])),
  step('deleting that entry', () => deleteNewestFact()),
  step('the clearance', (state) =>
    confirmClearance({
      flagIds: selectFlags(state).map(({ id }) => id),
      examined: true,
      fresh: {},
    })
  ),
  step('a pain', () => mapPains([BACK])),
  step('a dismissal', (state) => dismissMeasure(selectMeasures(state).at(-1))),
  step('a draft', () => prepareDraft()),
  step('another draft', () => regenerateDraft()),
  step('the programme', () => acceptDraft()),
  step('a check-in', () => checkIn()),
  step('a session', () => startSession()),
  exercise('skipped'),
  exercise('hurt'),
  ...Array(6).fill(exercise('completed')),
  step('the feedback', (state) =>
    submitFeedback({
      painNow: 3,
      effort: 'easy',
      hurtExerciseIds: [selectSessionExercises(state)[1].id],
    })
  ),
];

const snapshot = () => ({
  disk: new Map(device.disk),
  keychain: new Map(device.keychain),
});

/** Puts the device back as it was at a snapshot, in working order. */
const restore = ({ disk, keychain }) =>
  Object.assign(device, {
    disk: new Map(disk),
    keychain: new Map(keychain),
    beforeWrite() {},
  });

/** The part of the state that thunks report as saved. */
const savedPart = ({ account, health, programme }) =>
  JSON.parse(
    JSON.stringify({
      user: account.user,
      record: healthRecordSchema.parse(health.record),
      facts: health.facts,
      programme: { ...programme, news: undefined },
    })
  );

/** What a new start would find, or null when nobody is signed in. */
async function reopened() {
  const account = await resumeAccount();
  await account?.close();
  return account && savedPart(account.store.getState());
}

/** Makes each write fail for which `fails(name)` is true. */
function failWrites(fails = () => true) {
  device.beforeWrite = (name) => {
    if (fails(name)) {
      throw new Error('No space left on device');
    }
  };
}

const mendWrites = () => failWrites(() => false);

/** The names of all that is stored for any account. */
const personalData = () => [
  ...[...device.disk.keys()].filter((name) => !/^(install|catalogue)/.test(name)),
  ...device.keychain.keys(),
];

export {
  failWrites,
  JOURNEY,
  mendWrites,
  personalData,
  reopened,
  restore,
  savedPart,
  snapshot,
};
