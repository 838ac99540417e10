import { buildCatalogue } from '@/services/catalogue/build';

import { backend, device, signedInStore } from '../../../test/app';
import { storeWithProgramme } from '../../../test/programme';
import { refreshCatalogue } from '../slices/catalogue';
import { selectSessionExercises, startSession } from '../slices/session';

const bundled = buildCatalogue();
const NEWER = '9000-0123abcd';
const newer = {
  ...bundled,
  version: NEWER,
  exercises: bundled.exercises.map((exercise) => ({ ...exercise, feel: 'Reworded.' })),
};

const serve = (handle) => {
  backend.intercept = (request, response, pass) =>
    request.url.startsWith('/catalogue') ? handle(response, request) : pass();
};
const json = (body) => (response) => response.end(JSON.stringify(body));

/** The version in use now, and after a restart. */
async function versions(store) {
  const again = await signedInStore();
  const found = await Promise.all([
    store.dispatch((_, __, extra) => extra.catalogue()),
    again.dispatch((_, __, extra) => extra.catalogue()),
    again.dispatch((_, __, extra) => extra.catalogueMeta()),
  ]);
  return [...new Set(found.map(({ version }) => version))];
}

test('it starts on the bundled copy, which the backend finds current', async () => {
  const store = await signedInStore();
  await store.dispatch(refreshCatalogue());
  expect(await store.dispatch((_, __, extra) => extra.catalogueMeta())).toEqual({
    version: bundled.version,
    downloadedAt: null,
  });
});

test('a newer edition is kept, and reaches the active programme unbroken', async () => {
  const store = await storeWithProgramme();
  const ids = store.getState().programme.active.exercises.map(({ id }) => id);
  serve(json(newer));
  await store.dispatch(refreshCatalogue());
  await store.dispatch(startSession());

  expect(await versions(store)).toEqual([NEWER]);
  expect(selectSessionExercises(store.getState())).toMatchObject(
    ids.map((id) => ({ id, feel: 'Reworded.' }))
  );
});

test.each([
  ['is cut off', (response) => response.end(JSON.stringify(newer).slice(0, 500_000))],
  ['never arrives', (_, request) => request.destroy()],
  ['is rubbish', json({ version: NEWER, exercises: 'soon' })],
  ['has lost exercises', json({ ...newer, exercises: newer.exercises.slice(10) })],
  ['has lost its demonstrations', json({ ...newer, demos: {} })],
  [
    'does not fit on the disk',
    (response) => {
      device.beforeWrite = () => {
        throw new Error('disk full');
      };
      json(newer)(response);
    },
  ],
])('a download that %s changes nothing', async (_, handle) => {
  const store = await signedInStore();
  serve(handle);
  await expect(store.dispatch(refreshCatalogue())).rejects.toThrow();
  device.beforeWrite = () => {};
  expect(await versions(store)).toEqual([bundled.version]);
});

test('an older edition from the backend is ignored', async () => {
  const store = await signedInStore();
  serve(json({ ...newer, version: '1-0123abcd' }));
  await store.dispatch(refreshCatalogue());
  expect(await versions(store)).toEqual([bundled.version]);
});

test('a damaged cache file gives way to the bundled copy, then to a download', async () => {
  const store = await signedInStore();
  device.disk.set('catalogue.sqlite', new Uint8Array(4096).fill(7));
  expect(await versions(store)).toEqual([bundled.version]);

  serve(json(newer));
  await store.dispatch(refreshCatalogue());
  expect(await versions(store)).toEqual([NEWER]);
});
