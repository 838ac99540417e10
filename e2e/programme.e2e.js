const { once } = require('node:events');
const http = require('node:http');

const initSqlJs = require('sql.js');

const {
  control,
  openApp,
  readStore,
  see,
  signIn,
  startServer,
  tap,
} = require('./support');
const { completeQuestionnaire } = require('./support/health');
const {
  forgiveFailedRequests,
  inspector,
  LOOKS,
  openMap,
  openToday,
  playSession,
} = require('./support/journey');
const { markPain } = require('./support/pain');

async function storedExercises(page) {
  const [, file] = Object.entries(await readStore(page, 'databases')).find(([name]) =>
    name.startsWith('account-')
  );
  const db = new (await initSqlJs()).Database(file);
  return JSON.parse(
    db.exec("SELECT exercises FROM Programme WHERE status = 'active'")[0].values[0][0]
  );
}

test('check 4: programme generation', async () => {
  const page = await openToday();
  const exercises = await storedExercises(page);
  const listed = await page.getByRole('heading', { name: /^\d+\. / }).allTextContents();

  expect(listed).toEqual(exercises.map(({ title }, index) => `${index + 1}. ${title}`));
  expect(listed.length).toBeGreaterThanOrEqual(6);
  expect(listed.length).toBeLessThanOrEqual(10);
  expect(
    exercises.filter(({ regionCodes }) => !regionCodes.includes('lower-back'))
  ).toEqual([]);
});

test('check 5: AI fallback', async () => {
  const silentModel = http.createServer(() => {});
  await once(silentModel.listen(0, '127.0.0.1'), 'listening');
  const server = await startServer({
    MODEL_URL: `http://127.0.0.1:${silentModel.address().port}/v1`,
  });
  try {
    const page = await openMap({ url: server.url });
    await markPain(page);
    await tap(page, 'Analyse');
    await see(page, /Still working/);
    await see(page, '8 exercises for you');
    await see(page, /this device chose/);
    await tap(page, 'Accept');
    await control(page, 'Start session').waitFor();
    expect(await storedExercises(page)).toHaveLength(8);
    forgiveFailedRequests(page);
  } finally {
    await server.stop();
    silentModel.closeAllConnections();
    silentModel.close();
  }
});

test('offline, the fallback comes at once, and feedback is saved', async () => {
  const page = await openMap();
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);
  await markPain(page);
  await tap(page, 'Analyse');
  await see(page, /this device chose/);
  await tap(page, 'Accept');
  await playSession(page);
  for (const name of [/^5 of 10/, /^About right/, 'Nothing hurt, save']) {
    await tap(page, name);
  }
  await page.getByLabel('Streak: 1 day').waitFor();
  forgiveFailedRequests(page);
});

test('check 6: intensity rises', async () => {
  const page = await openToday();
  await page.getByLabel('Level 2 of 5').waitFor();
  await playSession(page);
  for (const name of [/^4 of 10/, /^Too easy/, 'Nothing hurt, save']) {
    await tap(page, name);
  }
  await page.getByLabel('Level 3 of 5').waitFor();
  expect((await storedExercises(page)).filter(({ level }) => level !== 3)).toEqual([]);
});

test('check 10: empty state', async () => {
  const page = await openApp();
  await signIn(page);
  await completeQuestionnaire(page);
  await tap(page, 'Later');
  await see(page, 'No programme yet — map your pain');
  expect(await control(page, 'Map your pain').isVisible()).toBe(true);
});

test('check 11: data deletion', async () => {
  const page = await openToday({ unlocked: true });
  expect(Object.keys(await readStore(page, 'secrets'))).toHaveLength(4);
  await tap(page, 'Report');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap(page, 'Create PDF'),
  ]);
  for (const name of ['Back', 'Settings', 'Delete all data', 'Delete everything']) {
    await tap(page, name);
  }
  await control(page, 'Continue with Google').waitFor();

  expect(await readStore(page, 'secrets')).toEqual({});
  expect(
    Object.keys(await readStore(page, 'databases')).filter((name) => name !== 'catalogue')
  ).toEqual([]);
  expect(
    await page.evaluate(
      (url) =>
        fetch(url).then(
          () => 'kept',
          () => 'gone'
        ),
      download.url()
    )
  ).toBe('gone');
  expect(await page.evaluate(() => localStorage.length + sessionStorage.length)).toBe(0);
  forgiveFailedRequests(page);
  await signIn(page);
  await see(page, 'How old are you?');
});

test('sciatica that gains a bladder change in week three stops the programme', async () => {
  const page = await openMap({ clock: '2027-02-01T09:00' });
  await markPain(page, { type: 'Radiating' });
  await tap(page, 'Analyse');
  await tap(page, 'Accept');
  await control(page, 'Start session').waitFor();
  await page.clock.setSystemTime(new Date('2027-02-17T09:00'));
  await page.reload();
  await tap(page, 'Start session');
  await tap(page, /trouble passing or holding/, 'checkbox');
  await tap(page, 'Continue');
  await see(page, 'Get help now');
  await control(page, /^Call 999/).waitFor();

  await page.reload();
  await control(page, 'Why exercise is paused').waitFor();
  expect(await control(page, /session/).count()).toBe(0);
});

test.each(LOOKS)('the daily loop can be used by all: %s', async (look, options) => {
  const page = await openMap(options);
  const { faults, visit } = inspector(page, look);
  await visit('today-empty', 'Later');
  await tap(page, 'Map your pain');
  await markPain(page, { regionCode: 'knee-inner', duration: '1 year' });
  await markPain(page, { regionCode: 'hip' });
  await visit('locked');
  await visit('unlock', 'Unlock three places');
  await visit('preview', 'Back', 'Leave this one out', 'Analyse');
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 700);
  await visit('preview-list');
  await visit('today', 'Accept');
  await playSession(page);
  await visit('feedback-pain');
  await visit('feedback-effort', /^3 of 10/);
  await visit('feedback-hurt', /^Too easy/);
  await visit('today-done', 'Nothing hurt, save');
  expect(faults).toEqual([]);
});
