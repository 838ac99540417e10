import fc from 'fast-check';
import moment from 'moment';

import { backend, setClock } from '../../../test/app';
import { restore, savedPart, snapshot } from '../../../test/faults';
import { giveFeedback, storeWithProgramme } from '../../../test/programme';
import { resumeAccount } from '../auth';
import { declineFeedback } from '../slices/feedback';
import { acceptDraft, prepareDraft } from '../slices/generation';
import { checkIn, selectCheckInDue } from '../slices/health';
import { selectUnratedSession } from '../slices/programme';
import { leaveOutExercise } from '../slices/programmeEdits';
import {
  finishSession,
  recordExercise,
  reviewProgramme,
  selectCurrentExercise,
  startSession,
} from '../slices/session';

/** One person's app, and their own memory of what they did in each session. */
class Life {
  memory = [];

  async open() {
    Object.assign(this, await resumeAccount());
  }

  get state() {
    return this.store.getState();
  }

  async start(kind) {
    if (selectCheckInDue(this.state, new Date())) {
      await this.store.dispatch(checkIn({ redFlags: [], signs: [] }));
    }
    await this.store.dispatch(startSession(kind));
  }

  async play(outcome, stepsBack = 0) {
    const { session } = this.state.programme;
    const current = selectCurrentExercise(this.state);
    const exercise =
      current && session.exercises[session.exercises.indexOf(current) - stepsBack];
    if (exercise) {
      await this.store.dispatch(recordExercise({ exerciseId: exercise.id, outcome }));
      const { id, date } = this.state.programme.session;
      this.memory.push({ id, date, exercise, outcome });
    }
  }
}

const wait = (amount, unit) => setClock(moment().add(amount, unit).valueOf());

const STEPS = {
  start: (life) => life.start('daily'),
  'start and do one': (life) => life.start('daily').then(() => life.play('completed')),
  'start gently': (life) => life.start('gentle'),
  do: (life) => life.play('completed'),
  'do the rest': async (life) => {
    while (selectCurrentExercise(life.state)) await life.play('completed');
  },
  skip: (life) => life.play('skipped'),
  hurt: (life) => life.play('hurt'),
  'go back and skip': (life) => life.play('skipped', 1),
  'go back and hurt': (life) => life.play('hurt', 1),
  'finish here': ({ store }) => store.dispatch(finishSession()),
  leave: ({ store }) => store.dispatch(reviewProgramme()),
  'leave one out': ({ store, state }) =>
    store.dispatch(
      leaveOutExercise({ of: 'active', ...state.programme.active.exercises[0] })
    ),
  rate: ({ store, state }) =>
    giveFeedback(store, {
      effort: 'easy',
      hurtExerciseIds: selectUnratedSession(state)?.hurtExerciseIds,
    }),
  decline: ({ store }) => store.dispatch(declineFeedback()),
  'nearly midnight': () =>
    setClock(moment().add(9, 'minutes').hour(23).minute(52).valueOf()),
  'ten minutes': () => wait(10, 'minutes'),
  'two days': () => wait(2, 'days'),
  accept: ({ store }) =>
    store.dispatch(prepareDraft()).then(() => store.dispatch(acceptDraft())),
  restart: async (life) => {
    const before = savedPart(life.state).programme;
    await life.close();
    await life.open();
    expect(savedPart(life.state).programme).toEqual(before);
  },
};

test('no walk through the daily loop throws, or loses what was done or hurt', async () => {
  setClock('2027-02-01T09:00');
  await storeWithProgramme({ unlocked: true });
  backend.intercept = (request) => request.destroy();
  const firstDay = snapshot();
  const walks = fc.array(fc.constantFrom(...Object.keys(STEPS)), {
    maxLength: 80,
    size: 'max',
  });
  let remembered = 0;

  await fc.assert(
    fc.asyncProperty(walks, async (steps) => {
      restore(firstDay);
      setClock('2027-02-01T09:00');
      const life = new Life();
      await life.open();
      for (const step of [...steps, 'two days', 'leave', 'restart']) {
        await STEPS[step](life);
      }

      const rows = await life.store.dispatch((_, __, { db }) =>
        db.read('SELECT *, date IN (SELECT id FROM StreakDay) AS inStreak FROM Session')
      );
      await life.close();
      const hurtIn = {};
      for (const { id, date, exercise, outcome } of life.memory) {
        const row = rows.find((one) => one.id === id);
        if (outcome === 'completed') {
          expect(row).toMatchObject({ date, status: 'done', inStreak: 1 });
          expect(JSON.parse(row.completedExerciseIds)).toContain(exercise.id);
        } else if (outcome === 'hurt') {
          expect(JSON.parse(row.hurtExerciseIds)).toContain(exercise.id);
          (hurtIn[exercise.movementId] ??= new Set()).add(id);
        }
      }
      expect(life.state.programme.hurts).toEqual(
        Object.fromEntries(
          Object.entries(hurtIn).map(([movement, ids]) => [movement, ids.size])
        )
      );
      remembered += life.memory.length;
    }),
    { numRuns: 40 }
  );
  expect(remembered).toBeGreaterThan(200);
}, 120_000);
