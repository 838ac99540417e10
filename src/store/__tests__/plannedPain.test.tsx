import { readPatternEntries } from '@/platform/database/tables/patternEntries';
import { readPlan } from '@/platform/database/tables/plan';

import { setClock, signedInStore } from '../../../test/app';
import { painIn, storeWithProgramme } from '../../../test/programme';
import { selectLife, selectPains } from '../slices/health';
import { deleteFacts, removePain, saveScores } from '../slices/pain';
import { savePatternFacts } from '../slices/patterns';
import { addHabit } from '../slices/plan/habits';
import { bookVisit } from '../slices/plan/visits';

/** A back and a heel, with a visit for both. The heel has a pattern and a habit. */
async function withPlannedHeel() {
  setClock('2027-02-01T09:00');
  const pains = ['lower-back', 'heel'].map((code) => painIn(code, { durationWeeks: 20 }));
  const store = await storeWithProgramme({ pains, unlocked: true });
  const [back, { id: painId }] = selectPains(store.getState());
  await store.dispatch(savePatternFacts(painId, { told: 'plantar-heel' }));
  await store.dispatch(addHabit({ code: 'heel-care', label: 'Shoes', painId }));
  await store.dispatch(addHabit({ code: 'improve-sleep', label: 'Sleep' }));
  await store.dispatch(bookVisit('physiotherapist'));
  return { store, painId, back };
}

const stored = (store) =>
  store.dispatch(async (_, __, { db }) =>
    JSON.stringify([await readPlan(db), await readPatternEntries(db)])
  );

test('a deleted pain leaves nothing in the patterns or the plan, and takes nothing else', async () => {
  const { store, painId, back } = await withPlannedHeel();
  const facts = selectLife(store.getState()).facts.filter((one) => one.painId === painId);
  await store.dispatch(deleteFacts(facts));
  const left = await stored(store);
  expect(left).not.toContain(painId);
  expect(left).toContain(back.id);
  expect(left).toContain('Sleep');
});

test('a slip keeps them while it can be undone, and no longer', async () => {
  const { store, painId } = await withPlannedHeel();
  await store.dispatch(removePain(painId));
  expect(await stored(store)).toContain('plantar-heel');
  expect(await stored(await signedInStore())).not.toContain(painId);
});

test('a pain that has gone keeps its story', async () => {
  const { store, painId } = await withPlannedHeel();
  await store.dispatch(saveScores([{ painId, ended: true }]));
  expect(await stored(await signedInStore())).toMatch(/Shoes.*plantar-heel/);
});

test('a habit that a card and a pattern both offer joins the plan once', async () => {
  const { store, painId } = await withPlannedHeel();
  await store.dispatch(
    addHabit({ code: 'pattern:plantar-heel', label: 'Shoes', painId })
  );
  expect((await stored(store)).match(/Shoes/g)).toHaveLength(1);
});
